import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageExporter } from '../../services/ImageExporter';

/** From Android 10, adding an image needs no permission. */
const LAST_API_LEVEL_WITH_STORAGE_PERMISSION = 28;

const IOS_PERMISSION_ERROR_CODES: unknown[] = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

interface ImageExporterOptions {
  /** False in the keyboard: Android's permission dialog needs an Activity. */
  canRequestPermission: boolean;
}

async function hasStorageAccess(canRequestPermission: boolean) {
  if (
    Platform.OS !== 'android' ||
    Platform.Version > LAST_API_LEVEL_WITH_STORAGE_PERMISSION
  ) {
    return true;
  }
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE;
  return canRequestPermission
    ? (await PermissionsAndroid.request(permission)) === 'granted'
    : PermissionsAndroid.check(permission);
}

function isPermissionError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    IOS_PERMISSION_ERROR_CODES.includes(error.code)
  );
}

export function createImageExporter({
  canRequestPermission,
}: ImageExporterOptions): ImageExporter {
  return {
    // Rendering the layer does not depend on the window, which an iOS keyboard does not own.
    captureView: view =>
      captureRef(view, { format: 'png', useRenderInContext: true }),
    async saveToPhotos(imageUri) {
      if (!(await hasStorageAccess(canRequestPermission))) {
        return 'permissionDenied';
      }
      try {
        await CameraRoll.saveAsset(imageUri, { type: 'photo' });
        return 'saved';
      } catch (error) {
        if (isPermissionError(error)) {
          return 'permissionDenied';
        }
        throw error;
      }
    },
  };
}
