export const onboarding = {
  welcomeTitle: 'Remember everyone you meet',
  welcomeMessage:
    'Add faces and names in seconds, then practise for two minutes a day.',
  language: 'Language',
  continue: 'Continue',
  start: 'Get started',
  storageTitle: 'Everything stays on this phone',
  offlineTitle: 'No account, no ads',
  offlineMessage: 'Every feature works offline.',
  facesTitle: 'Photos are processed here',
  facesMessage: 'Faces are located for cropping, never identified.',
  backupTitle: 'Not in cloud backups',
  backupMessage:
    'If you lose this phone or delete the app, your people and photos go with it.',
} as const;
