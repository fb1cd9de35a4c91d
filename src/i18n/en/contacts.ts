export const contacts = {
  title: 'From contacts',
  continue: 'Continue',
  explanation: {
    title: 'Add people you already know',
    message: 'Your phone will ask whether Namewell may read your contacts.',
    choiceTitle: 'You choose who',
    choiceMessage: 'Only those you pick are added.',
    fieldsTitle: 'Only names and photos',
    fieldsMessage: 'No numbers or addresses are kept.',
    readOnlyTitle: 'Nothing is changed',
    readOnlyMessage: 'Your contacts stay as they are.',
  },
  deniedTitle: 'Contacts access is off',
  deniedMessage:
    'Nothing was read. To choose people from your contacts, allow access in Settings.',
  failedTitle: "Couldn't read your contacts",
  failedMessage: 'Nothing was changed. Try again in a moment.',
  emptyTitle: 'No contacts to show',
  emptyMessage: 'The address book on this phone is empty.',
  addManually: 'Add manually',
  limited:
    'Namewell sees only the contacts you shared. To share more, open Settings and tap Contacts.',
  nameless_one:
    '{{count}} contact has no name. Name it in Contacts to import it.',
  nameless_other:
    '{{count}} contacts have no name. Name them in Contacts to import them.',
  search: 'Search contacts',
  searchPlaceholder: 'Name or pinyin',
  noMatchTitle: 'No matching contacts',
  noMatchMessage: 'Check the spelling, or try part of the name.',
  shownCount_one: '{{count}} contact',
  shownCount_other: '{{count}} contacts',
  selectedCount: '{{count}} selected (max {{maxCount}})',
  limitReached: 'Limit of {{maxCount}} selected',
  selectAll: 'Select all',
  clear: 'Clear',
  alreadyAdded: 'Already added',
  namesake: 'Same name as someone you saved',
  selectedNamesakes_one: '{{count}} has the same name as someone you saved',
  selectedNamesakes_other: '{{count}} have the same name as someone you saved',
  nameTooLong: 'The name is over {{maxLength}} characters',
  import_one: 'Import {{count}} person',
  import_other: 'Import {{count}} people',
  importing: 'Importing',
  progress: '{{processedCount}} of {{totalCount}}',
  added_one: '{{count}} person added',
  added_other: '{{count}} people added',
  ready: "They're in People, ready to practise.",
  noneAdded: 'Nothing was changed.',
  skipped_one:
    '{{count}} contact was skipped because it changed in your address book.',
  skipped_other:
    '{{count}} contacts were skipped because they changed in your address book.',
  unreadablePhotos_one:
    "Couldn't read {{count}} photo. The name was imported, and you can add a photo later.",
  unreadablePhotos_other:
    "Couldn't read {{count}} photos. The names were imported, and you can add photos later.",
} as const;
