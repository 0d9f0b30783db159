import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { createImageExporter } from '../../../src/native/common/createImageExporter';

jest.mock('react-native-view-shot', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { PERMISSIONS: {}, check: jest.fn(), request: jest.fn() },
}));

function saveImage(platform: object, canRequestPermission = true) {
  Object.assign(Platform, platform);
  return createImageExporter({ canRequestPermission }).saveToPhotos('a.png');
}

beforeEach(() => jest.resetAllMocks());

test('an iOS denial is a result, not an error', async () => {
  jest
    .mocked(CameraRoll.saveAsset)
    .mockRejectedValue({ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' });

  await expect(saveImage({ OS: 'ios' })).resolves.toBe('permissionDenied');
});

test('any other failure rejects', async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValue(new Error('disk full'));

  await expect(saveImage({ OS: 'ios' })).rejects.toThrow('disk full');
});

test('Android 10 saves without asking', async () => {
  await expect(saveImage({ OS: 'android', Version: 29 })).resolves.toBe(
    'saved',
  );
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('the app asks on Android 9', async () => {
  jest.mocked(PermissionsAndroid.request).mockResolvedValue('granted');

  await expect(saveImage({ OS: 'android', Version: 28 })).resolves.toBe(
    'saved',
  );
});

test('the keyboard reports a missing permission on Android 9 without asking', async () => {
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

  await expect(saveImage({ OS: 'android', Version: 28 }, false)).resolves.toBe(
    'permissionDenied',
  );
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});
