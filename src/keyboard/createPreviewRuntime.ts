import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { HostState, KeyboardHost } from '../services/KeyboardHost';
import type { AppServices } from '../services/Services';
import { Store } from '../services/Store';
import { createSession } from '../session/createSession';
import { MemoryTextProxy } from '../session/MemoryTextProxy';
import type { Repositories } from '../storage/repositories';
import type { Settings, SettingsStore } from '../storage/settings';
import type { KeyboardRuntime } from './KeyboardRuntime';

/** Every supported system draws this Unicode Emoji version. */
const BASELINE_EMOJI_VERSION = 11;

/** The companion app's view stands in for the system, so there is nothing to resize, switch or hide. */
class PreviewHost extends Store<HostState> implements KeyboardHost {
  setHeight(): void {}
  setBackgroundColor(): void {}
  notifyReady(): void {}
  switchToNextKeyboard(): void {}
  hideKeyboard(): void {}
  subscribeToMemoryWarning() {
    return () => {};
  }
}

/** Choices made on the preview last only as long as it does. */
class PreviewSettings extends Store<Settings> implements SettingsStore {
  updateSettings(patch: Partial<Settings>): void {
    this.setState(patch);
  }
}

/**
 * The real keyboard inside the companion app: it types into memory, with learning, statistics, globe and tools off.
 * Its session is not started. `schemeId` is usable even when that scheme is inactive.
 */
export function createPreviewRuntime(
  services: AppServices,
  appStorage: Repositories,
  lexicons: LexiconCatalog,
  schemeId: string | undefined,
) {
  const textProxy = new MemoryTextProxy({ allowsLearning: false });
  const host = new PreviewHost({
    ...services.environment.getState(),
    isVisible: true,
    width: 0,
    isLandscape: false,
    isTablet: false,
    hasFullAccess: true,
    needsGlobeKey: false,
    isScreenReaderEnabled: false,
    emojiVersion: BASELINE_EMOJI_VERSION,
  });
  const storage = {
    ...appStorage,
    settings: new PreviewSettings(appStorage.settings.getState()),
  };
  const listSchemes = () =>
    appStorage.schemes
      .listSchemes()
      .map(scheme =>
        scheme.id === schemeId ? { ...scheme, active: true } : scheme,
      );
  const session = createSession({
    ...services,
    textProxy,
    lexicons,
    storage: {
      ...storage,
      schemes: { listSchemes },
      statistics: { recordCharacters() {} },
    },
    getEmojiVersion: () => BASELINE_EMOJI_VERSION,
  });
  const runtime: KeyboardRuntime = {
    session,
    tools: null,
    storage,
    lexicons,
    services: {
      ...services,
      host,
      GlobeControl: () => null,
      PasteControl: () => null,
    },
  };
  return { runtime, host, textProxy };
}
