const expo = require('jest-expo/jest-preset');

// A zone with daylight saving, so that no test passes only because of UTC.
process.env.TZ = 'America/New_York';

const setup = '<rootDir>/__tests__/support/setup.js';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/{logic,build}/*.test.js'],
      transform: expo.transform,
      setupFilesAfterEnv: [setup],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/screens/*.test.jsx'],
      setupFilesAfterEnv: [
        setup,
        '<rootDir>/__tests__/support/setupScreens.js',
      ],
    },
    {
      displayName: 'device',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/device/*.test.js'],
    },
  ],
};
