import type { KeyboardRuntime } from '../../src/keyboard/KeyboardRuntime';
import type { HttpRequest } from '../../src/services/HttpTransport';
import type { AppServices } from '../../src/services/Services';
import type { Store } from '../../src/services/Store';
import type { AppStorage } from '../../src/storage/repositories';
import type { MemoryFileSystem } from '../standIns/MemoryFileSystem';
import type { PreviewControls, SystemEvent } from './controls';

/** What the phone page offers the control panel and the browser tests, as `window.preview`. */
export interface PreviewApi {
  controls: Store<PreviewControls>;
  systemLog: Store<{ events: readonly SystemEvent[] }>;
  httpRequests: readonly HttpRequest[];
  fileSystem: MemoryFileSystem;
  appServices: AppServices;
  keyboard: KeyboardRuntime;
  /** Opens another connection to the companion app's storage, for sample data. */
  openStorage(): AppStorage;
  /** Resolves once the simulated disk is stored in the browser. */
  saveData(): Promise<void>;
  clearData(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
