const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset');

/** Dependencies that ship only ES modules, or whose React Native build is one. */
const ES_MODULE_PACKAGES =
  'd3-|internmap|p-timeout|async-mutex|firebase|@firebase|@shopify/flash-list|nativewind|uuid|i18n-js|make-plural|react-error-boundary|@hookform';

const transformIgnorePatterns = expoIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
);
const transform = { '\\.m?[jt]sx?$': 'babel-jest' };

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

// A `.test.ts` file runs in plain Node. A `.test.tsx` file runs with React Native.
module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform,
      transformIgnorePatterns: [
        `/node_modules/(?!(${ES_MODULE_PACKAGES.replace('firebase|@firebase|', '')}))`,
      ],
    },
    createNativeProject('ios', ['<rootDir>/**/*.test.tsx']),
    createNativeProject('android', [
      '<rootDir>/index.test.tsx',
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/src/adapters/**/*.test.tsx',
    ]),
  ],
};
