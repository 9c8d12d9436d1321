function createProject(platform, testPathIgnorePatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    testPathIgnorePatterns,
    setupFiles: ['<rootDir>/tests/support/hermesIntl.js', 'react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // The services import nothing from React Native, so one project is enough for them.
    createProject('android', ['<rootDir>/tests/(unit|integration)/services/']),
  ],
  globalSetup: '<rootDir>/tests/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.mjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};
