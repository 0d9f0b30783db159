import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createCommonStandIns } from '../../dev/standIns/createCommonStandIns';
import { ZipArchiveReader } from '../../dev/standIns/ZipArchiveReader';
import { readBundledFile } from '../../scripts/support/bundledFiles';
import { createAppRoot } from '../../src/createAppRoot';
import type { Environment } from '../../src/services/Environment';
import type { AppServices } from '../../src/services/Services';
import { Store } from '../../src/services/Store';
import type { TestDevice } from './createTestDevice';

// The libraries' own Jest stand-ins for their native halves.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList draws only the rows that fit, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

/** Renders the whole companion app on `device`, in English, with a keyboard that has Full Access. */
export async function renderCompanionApp(
  device: TestDevice,
  overrides: Partial<AppServices> = {},
) {
  const services: AppServices = {
    ...device.app,
    ...createCommonStandIns(device, readBundledFile),
    platform: 'ios',
    environment: new Store<Environment>({
      colorScheme: 'light',
      language: 'en',
      prefersReducedMotion: true,
    }),
    systemSetup: {
      getStatus: async () => ({
        keyboardEnabled: 'on',
        keyboardSelected: 'on',
        fullAccess: 'on',
      }),
      openKeyboardSettings: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
      showKeyboardPicker: jest.fn(),
      subscribeToChange: () => () => {},
    },
    fileSystem: device.fileSystem,
    archiveReader: new ZipArchiveReader(device.fileSystem),
    documentPicker: {
      pickFile: async () => null,
      exportFile: async () => false,
    },
    imageExporter: {
      captureView: async () => 'file:///card.png',
      saveToPhotos: async () => 'saved',
    },
    imageSharer: { shareImage: jest.fn(async () => {}) },
    ...overrides,
  };
  const AppRoot = createAppRoot(services);
  render(<AppRoot />);
  await act(async () => {});
  return services;
}

/** Presses, in order, the last visible element with each of `texts`. */
export async function pressTexts(...texts: string[]): Promise<void> {
  for (const text of texts) {
    // A handler's promise is not awaited, since it may wait for the next press.
    await act(async () => {
      fireEvent.press(screen.getAllByText(text).at(-1)!);
    });
  }
}
