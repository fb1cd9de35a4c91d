export const you = {
  sections: {
    general: 'General',
    reminder: 'Reminder',
    data: 'Data and privacy',
  },
  language: 'Language',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  reminder: {
    toggle: 'Daily reminder',
    hint: 'Only when something is due',
    time: 'Time',
    denied: 'Notifications off in Settings',
  },
  notification: {
    title: 'Time for a little practice',
    body_one: '{{count}} card is due.',
    body_other: '{{count}} cards are due.',
  },
  stats: 'Anonymous stats',
  export: {
    title: 'Export text',
    hint: "No photos. It can't restore the app.",
    empty: 'Nothing to export',
    failed: "Couldn't export, try again",
  },
  exportFile: {
    title: 'Namewell export, {{date}}',
    notice:
      'This file is for reading. It holds no photos and cannot restore the app.',
    people: 'People ({{total}})',
    packs: 'Packs ({{total}})',
    picture: '(picture)',
    labels: {
      name: 'Name: ',
      altName: 'Alternate name: ',
      pinyin: 'Pinyin: ',
      event: 'Event: ',
      tags: 'Tags: ',
      note: 'Note: ',
      pack: 'Pack: ',
      prompt: 'Prompt: ',
      answer: 'Answer: ',
    },
    listSeparator: ', ',
  },
  privacy: {
    title: 'About privacy',
    heading: 'Your people stay with you',
    summary: 'No account, no ads and no server.',
    sections: {
      storage: 'On this phone',
      sharing: 'What can leave it',
    },
    facts: {
      stored: {
        title: 'What is stored',
        message:
          "People, photos, notes, packs, events, your card and your progress, in the app's private storage. Saved photos hold no location data.",
      },
      backup: {
        title: 'The only copy is here',
        message:
          'Nothing goes into cloud backups. If you lose this phone or delete the app, your data goes with it. A direct phone-to-phone transfer may bring it along.',
      },
      faces: {
        title: 'Faces are found, not identified',
        message:
          'Face detection only locates faces to help you crop. It identifies no one and keeps no biometric template. Photos and screenshots are read on this phone.',
      },
      contacts: {
        title: 'Contacts are never changed',
        message:
          'They are read only after you choose From contacts and allow it. Only the people you pick are copied.',
      },
      shared: {
        title: 'What you choose to share',
        message:
          'Your QR card holds your own name, note and optional photo, never the people you saved. An export holds text only. Reminders show a count, never a name.',
      },
      diagnostics: {
        title: 'Diagnostics',
        message:
          "Google's ML Kit, which finds faces and reads text and codes, may send Google basic diagnostics such as device model, an installation ID and speed. They hold no photos, text or results. The Anonymous stats switch doesn't stop them.",
      },
      stats: {
        title: 'Anonymous stats are not sent',
        message:
          'They list recent actions, such as “card rated”, with no names or notes. The list stays in memory and is dropped when the app closes or you switch it off.',
      },
    },
    version: 'Namewell {{version}}',
  },
  deleteAll: {
    title: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      "Every person, photo, pack and event, your card, progress and settings will be removed from this phone. This can't be undone.",
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: "Couldn't delete, try again",
  },
} as const;
