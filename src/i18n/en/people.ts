export const people = {
  emptyTitle: 'No people yet',
  emptyMessage:
    'Start with a group photo or a list. Everything stays on this phone.',
  swapCards: 'Swap cards',
  add: {
    title: 'Add people',
    photos: 'From photos',
    photosHint: 'Pick the faces in a group shot',
    screenshot: 'From list screenshot',
    screenshotHint: 'A roster or attendee list you may use',
    contacts: 'From contacts',
    contactsHint: 'You choose who comes across',
    scan: 'Scan QR card',
    scanHint: 'Swap cards in person',
    manual: 'Add manually',
    manualHint: 'Just a name is enough',
  },
  views: {
    all: 'All',
    events: 'Events',
    box: 'By box',
  },
} as const;
