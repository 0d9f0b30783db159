import type { Keychain } from '../../src/services/Keychain';
import type { KeyValueFile } from '../../src/services/KeyValueDriver';

/** Keeps secrets unencrypted in `file`, so that they survive a reload of the preview. Use test keys only. */
export class MemoryKeychain implements Keychain {
  isUnreadable = false;

  constructor(private readonly file: KeyValueFile) {}

  async getSecret(alias: string): Promise<string | null> {
    if (this.isUnreadable) {
      throw new Error(`getSecret: the keychain is unreadable for ${alias}`);
    }
    return this.file.getString(alias) || null;
  }

  async setSecret(alias: string, secret: string): Promise<void> {
    this.file.setString(alias, secret);
  }

  async deleteSecret(alias: string): Promise<void> {
    this.file.setString(alias, '');
  }
}
