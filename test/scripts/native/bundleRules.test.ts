import {
  listCompanionSources,
  listDevelopmentSources,
} from '../../../scripts/native/bundleRules';

test('a stand-in is a development source', () => {
  expect(listDevelopmentSources(['src/a.ts', 'dev/standIns/b.ts'])).toEqual([
    'dev/standIns/b.ts',
  ]);
});

test.each([
  ['src/screens/home/HomeScreen.tsx', 'src/screens/home/HomeScreen.tsx'],
  ['node_modules/joi/dist/joi-browser.min.js', 'joi'],
  ['node_modules/react-native-reanimated/a.js', 'react-native-reanimated'],
  [
    'node_modules/react-native-background-timer/index.js',
    'react-native-background-timer',
  ],
])('the iOS keyboard must not hold %s', (path, expected) => {
  expect(listCompanionSources([path], 'ios')).toEqual([expected]);
});

test('the Android keyboard may hold only the native libraries that it links', () => {
  const paths = [
    'node_modules/react-native-background-timer/index.js',
    'node_modules/react-native-keychain/src/index.ts',
  ];

  expect(listCompanionSources(paths, 'android')).toEqual([
    'react-native-keychain',
  ]);
});
