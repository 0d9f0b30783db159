/** BCP 47 tags, such as `zh-Hans` and `en`. */
export interface LanguagePair {
  source: string;
  target: string;
}

/** `deviceUnsupported`: this device has no on-device translation at all. */
export type PairAvailability =
  | 'ready'
  | 'notDownloaded'
  | 'downloading'
  | 'unsupported'
  | 'deviceUnsupported';

/** The system's on-device translation. No implementation sends text over the network. */
export interface Translator {
  getAvailability(pair: LanguagePair): Promise<PairAvailability>;
  /** Shows the system's download prompt. The download may still be running when this resolves. Companion app only. */
  downloadLanguage(language: string): Promise<void>;
  /** Opens the system settings in which the user removes the model. Companion app only. */
  removeLanguage(language: string): Promise<void>;
  translateText(text: string, pair: LanguagePair): Promise<string>;
}
