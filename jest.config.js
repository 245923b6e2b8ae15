const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@reduxjs/toolkit',
  '@hookform',
  '@standard-schema',
  'immer',
  'react-redux',
  'standard-navigation',
  'toastify-react-native',
];

const sharedConfig = {
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
    },
  ],
};
