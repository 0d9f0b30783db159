/** Secrets that the app and the keyboard share, on this device only. */
export interface Keychain {
  /** Resolves to null when `alias` has no secret; rejects when the keychain is unreadable. */
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, secret: string): Promise<void>;
  deleteSecret(alias: string): Promise<void>;
}
