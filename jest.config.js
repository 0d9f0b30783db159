const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-[^/]*',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'views',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transformIgnorePatterns,
    },
  ],
};
