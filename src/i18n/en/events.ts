export const events = {
  create: 'Create event',
  join: 'Join event',
  createShort: 'Create',
  joinShort: 'Join',
  editTitle: 'Edit event',
  active: 'Active',
  emptyTitle: 'No events yet',
  emptyMessage: 'Join one, and the cards you scan there stay together.',
  name: 'Event name',
  namePlaceholder: 'For example, Spring Offsite',
  date: 'Date',
  activeHint:
    'Cards you scan go into this event from the day before until the day after.',
  saved: 'Saved {{name}}',
  joined: 'Joined {{name}}',
  code: {
    title: 'Event code',
    qrLabel: 'QR code for {{name}}',
    hint: 'Others join by scanning this or typing the code. It holds no people.',
  },
  typed: {
    tab: 'Type code',
    instead: 'Type the code instead',
    codeHint: 'The 8 characters under the QR code',
    defaultName: 'Event {{code}}',
    hint: "A typed code carries no name or date. Scanning the event's QR code later fills them in.",
    wrongLength: 'A code has 8 letters and digits',
    ambiguousCharacter: 'Codes never contain 0, O, 1 or I',
  },
  scanned: {
    title: 'Join this event?',
    hint: "Point the camera at the event's QR code",
    alreadyJoined: "You've already joined this event as {{name}}.",
    fillsIn:
      'This replaces the name and date of {{name}}, which you joined by code.',
  },
  detail: {
    addPerson: 'Add a person',
    emptyTitle: 'No one here yet',
    emptyMessage: 'Swap cards as you meet people, or add them yourself.',
    provisional:
      "Joined by code. Scan the event's QR code to fill in its name and date.",
  },
  delete: {
    label: 'Delete event',
    title: 'Delete this event?',
    message: 'The people you met there stay saved, with their progress.',
    done: 'Deleted {{name}}',
  },
} as const;
