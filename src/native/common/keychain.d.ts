import type { Keychain } from '../../services/Keychain';

// Metro resolves this module to keychain.ios.ts or keychain.android.ts.

export const keychain: Keychain;
