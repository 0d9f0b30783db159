import type { Keychain } from '../../services/Keychain';
import NativeSecretStore from '../specs/NativeSecretStoreAndroid';

/**
 * react-native-keychain caches its entries for one process, so the keyboard's process would
 * keep sending a key that the app has replaced or deleted.
 */
export const keychain: Keychain = NativeSecretStore;
