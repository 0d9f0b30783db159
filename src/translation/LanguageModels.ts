import type { CancelTimer, Scheduler } from '../services/Scheduler';
import { Store } from '../services/Store';
import type { Translator } from '../services/Translator';
import type { TranslationModelState } from '../storage/models';
import type { TranslationModelRepository } from '../storage/repositories';
import { getReferencePair, TRANSLATION_LANGUAGES } from './languages';
import { getPairState, type PairState } from './requestTranslation';

const POLL_INTERVAL_MS = 2000;

const MODEL_STATES: Record<PairState, TranslationModelState> = {
  ready: 'ready',
  notDownloaded: 'notDownloaded',
  downloading: 'downloading',
  unsupported: 'unsupported',
  deviceUnsupported: 'unsupported',
  translationFailed: 'failed',
};

interface LanguageModelsState {
  isDeviceUnsupported: boolean;
  /** By language. The saved states are used until the first check ends; a fresh install has none. */
  modelStates: Readonly<Partial<Record<string, TranslationModelState>>>;
}

interface LanguageModelsOptions {
  translator: Translator;
  repository: TranslationModelRepository;
  scheduler: Scheduler;
}

/** Tracks and downloads the system's translation models for the companion app. */
export class LanguageModels {
  readonly state: Store<LanguageModelsState>;
  private readonly promptedLanguages = new Set<string>();
  /** iOS reports no progress, so a requested language is polled until it is ready. */
  private readonly requestedLanguages = new Set<string>();
  private cancelPoll: CancelTimer | null = null;
  private checkId = 0;
  private isWatching = false;

  constructor(private readonly options: LanguageModelsOptions) {
    const saved = options.repository.listModels();
    this.state = new Store<LanguageModelsState>({
      isDeviceUnsupported: false,
      modelStates: Object.fromEntries(
        saved.map(({ language, state }) => [language, state]),
      ),
    });
  }

  startWatching(): Promise<void> {
    this.isWatching = true;
    return this.checkModels();
  }

  stopWatching(): void {
    this.isWatching = false;
    this.cancelPoll?.();
  }

  async checkModels(): Promise<void> {
    const { translator, scheduler } = this.options;
    const checkId = ++this.checkId;
    this.cancelPoll?.();
    const pairStates = await Promise.all(
      TRANSLATION_LANGUAGES.map(language =>
        getPairState(translator, getReferencePair(language)),
      ),
    );
    if (checkId !== this.checkId) {
      return;
    }
    this.state.setState({
      isDeviceUnsupported: pairStates.includes('deviceUnsupported'),
    });
    TRANSLATION_LANGUAGES.forEach((language, index) =>
      this.applyPairState(language, pairStates[index]),
    );
    const isDownloadPossible =
      this.requestedLanguages.size > 0 || pairStates.includes('downloading');
    if (this.isWatching && isDownloadPossible) {
      this.cancelPoll = scheduler.startTimer(
        () => this.checkModels(),
        POLL_INTERVAL_MS,
      );
    }
  }

  async downloadLanguage(language: string): Promise<void> {
    this.promptedLanguages.add(language);
    this.setModelState(language, 'downloading');
    try {
      await this.options.translator.downloadLanguage(language);
      this.requestedLanguages.add(language);
    } catch {
      this.setModelState(language, 'failed');
    }
    this.promptedLanguages.delete(language);
    await this.checkModels();
  }

  /** Rejects when the system's settings cannot be opened. */
  async removeLanguage(language: string): Promise<void> {
    await this.options.translator.removeLanguage(language);
    await this.checkModels();
  }

  private applyPairState(language: string, pairState: PairState): void {
    // The system reports a failed or still prompting download as not downloaded.
    const keepsState =
      pairState === 'notDownloaded' &&
      (this.promptedLanguages.has(language) ||
        this.state.getState().modelStates[language] === 'failed');
    if (!keepsState) {
      this.setModelState(language, MODEL_STATES[pairState]);
    }
    if (pairState === 'ready') {
      this.requestedLanguages.delete(language);
    }
  }

  private setModelState(language: string, state: TranslationModelState): void {
    const { modelStates } = this.state.getState();
    if (modelStates[language] === state) {
      return;
    }
    this.state.setState({ modelStates: { ...modelStates, [language]: state } });
    try {
      this.options.repository.saveModel({ language, state });
    } catch {
      // The row only caches the system's state, which the next check reads again.
    }
  }
}
