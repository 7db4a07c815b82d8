const expoPreset = require('jest-expo/jest-preset');

// The users' time zone, with both clock changes. Override it with TEST_TIME_ZONE.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/London';

const [ignoredPackagesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/e2e/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
      transformIgnorePatterns: [
        ignoredPackagesPattern.replace('(?!(', '(?!(@noble|'),
        ...otherIgnorePatterns,
      ],
    },
    {
      displayName: 'e2e',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/e2e/**/*.test.js'],
      // Functions passed to page.evaluate run in the browser, so they must need no Babel helpers.
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
  ],
};
