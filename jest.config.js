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
  // Loading SQLite, the dictionaries and React Native can exceed the default 5 s on a busy machine.
  testTimeout: 120_000,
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
      // Metro bundles this source too. The worklets plugin misses the gesture callbacks of the CommonJS build.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transformIgnorePatterns,
    },
  ],
};
