// A zone with daylight saving, so that date tests cover the transitions.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  'expo',
  '@expo',
  'standard-navigation',
  'react-error-boundary',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    modulePathIgnorePatterns: ['<rootDir>/output/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120000,
};
