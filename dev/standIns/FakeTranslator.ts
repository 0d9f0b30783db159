import type { Scheduler } from '../../src/services/Scheduler';
import type {
  LanguagePair,
  PairAvailability,
  Translator,
} from '../../src/services/Translator';
import { getReferencePair } from '../../src/translation/languages';

export const TRANSLATOR_MODES = [
  'ready',
  'notDownloaded',
  'failed',
  'slow',
  'deviceUnsupported',
] as const;

export type TranslatorMode = (typeof TRANSLATOR_MODES)[number];

const DEFAULT_LANGUAGES = ['zh-Hans', 'en', 'ja'];
const UNSUPPORTED_LANGUAGES = ['uk'];
const DOWNLOAD_DURATION_MS = 1500;
const SLOW_DURATION_MS = 8000;

/**
 * Translates `text` to `[target] text`. `notDownloaded` starts with no language; `failed` rejects
 * translations and downloads; `slow` delays both.
 */
export class FakeTranslator implements Translator {
  private mode: TranslatorMode = 'ready';
  private readyLanguages = new Set(DEFAULT_LANGUAGES);
  private readonly downloadingLanguages = new Set<string>();

  constructor(private readonly scheduler: Scheduler) {}

  setMode(mode: TranslatorMode): void {
    if (mode !== this.mode) {
      this.mode = mode;
      this.readyLanguages = new Set(
        mode === 'notDownloaded' ? [] : DEFAULT_LANGUAGES,
      );
    }
  }

  async getAvailability(pair: LanguagePair): Promise<PairAvailability> {
    const languages = [pair.source, pair.target];
    if (this.mode === 'deviceUnsupported') {
      return 'deviceUnsupported';
    }
    if (languages.some(language => UNSUPPORTED_LANGUAGES.includes(language))) {
      return 'unsupported';
    }
    const missing = languages.filter(tag => !this.readyLanguages.has(tag));
    if (missing.length === 0) {
      return 'ready';
    }
    return missing.every(language => this.downloadingLanguages.has(language))
      ? 'downloading'
      : 'notDownloaded';
  }

  /** Like the system prompt, this downloads both sides of the language's reference pair. */
  async downloadLanguage(language: string): Promise<void> {
    if (this.mode === 'failed') {
      throw new Error(`downloadLanguage: ${language} failed in mode failed`);
    }
    for (const tag of Object.values(getReferencePair(language))) {
      this.downloadingLanguages.add(tag);
      this.scheduler.startTimer(
        () => {
          this.downloadingLanguages.delete(tag);
          this.readyLanguages.add(tag);
        },
        this.mode === 'slow' ? SLOW_DURATION_MS : DOWNLOAD_DURATION_MS,
      );
    }
  }

  async removeLanguage(language: string): Promise<void> {
    this.readyLanguages.delete(language);
  }

  async translateText(text: string, pair: LanguagePair): Promise<string> {
    if (this.mode === 'failed') {
      throw new Error('translateText: failed in mode failed');
    }
    if (this.mode === 'slow') {
      await new Promise<void>(resolve =>
        this.scheduler.startTimer(resolve, SLOW_DURATION_MS),
      );
    }
    return `[${pair.target}] ${text}`;
  }
}
