import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../../services/Keychain';

const ACCOUNT_NAME = 'apiKey';

/**
 * Items go to the first `keychain-access-groups` entitlement, which the app and the keyboard
 * share. Naming that group here would need the signing team's prefix.
 */
export const keychain: Keychain = {
  async getSecret(alias) {
    const credentials = await getGenericPassword({ service: alias });
    return credentials ? credentials.password : null;
  },
  async setSecret(alias, secret) {
    await setGenericPassword(ACCOUNT_NAME, secret, {
      service: alias,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret(alias) {
    await resetGenericPassword({ service: alias });
  },
};
