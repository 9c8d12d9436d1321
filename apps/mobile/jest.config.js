// The acceptance checks and the tests of platform-dependent behaviour run under both presets.
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/tests/acceptance/*.test.js',
  '<rootDir>/tests/*/device/*.test.js',
  '<rootDir>/tests/integration/navigation/hardwareBack.test.js',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['<rootDir>/tests/support/hermesIntl.js', 'react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.js']),
    createProject('android', ANDROID_TEST_PATTERNS),
  ],
  globalSetup: '<rootDir>/tests/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.mjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};
