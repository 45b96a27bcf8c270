const expoPreset = require('jest-expo/jest-preset');

process.env.TZ = 'Australia/Melbourne';

// Jest loads CommonJS, so packages that ship only ES modules go through Babel.
const ES_MODULE_PACKAGES = [
  '@noble',
  '@exodus',
  '@rnmapbox',
  '@shopify',
  '@mapbox',
  'uuid',
  'd3-',
  'internmap',
  'ensure-string',
];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  testTimeout: 60_000,
  // Each screen test file loads the whole app, so a long-lived worker keeps growing.
  workerIdleMemoryLimit: '2GB',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
