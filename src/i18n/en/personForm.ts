export const personForm = {
  addTitle: 'Add a person',
  editTitle: 'Edit person',
  name: 'Name',
  altName: 'Alternate name',
  altNamePlaceholder: 'Nickname or other name',
  pinyin: 'Pinyin',
  pinyinPlaceholder: 'Filled in for Chinese names',
  note: 'Note',
  notePlaceholder: 'What will help you remember?',
  showNote: 'Show note in practice',
  saved: 'Saved {{name}}',
  duplicateMessage:
    'Someone with this name is already saved. Saving adds another person.',
  duplicateEditMessage: 'Someone else has this name too.',
} as const;
