module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testEnvironment: 'node',
  transform: {
    '\\.ts$': ['babel-jest', { caller: { isServer: true, platform: 'web' } }],
  },
  globalSetup: '<rootDir>/test/e2e/globalSetup.ts',
  globalTeardown: '<rootDir>/test/e2e/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/test/e2e/setup.ts'],
  maxWorkers: 2,
  testTimeout: 240000,
};
