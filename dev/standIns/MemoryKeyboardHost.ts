import { Emitter, type Unsubscribe } from '../../src/services/Emitter';
import type { HostState, KeyboardHost } from '../../src/services/KeyboardHost';
import { Store } from '../../src/services/Store';

const DEFAULT_HOST_STATE: HostState = {
  colorScheme: 'light',
  language: 'en',
  prefersReducedMotion: false,
  isVisible: true,
  width: 390,
  isLandscape: false,
  isTablet: false,
  hasFullAccess: true,
  needsGlobeKey: true,
  isScreenReaderEnabled: false,
  emojiVersion: 15,
};

/** A host whose state the caller sets, and which records what the keyboard requests. */
export class MemoryKeyboardHost
  extends Store<HostState>
  implements KeyboardHost
{
  readonly requests = new Store({
    height: 0,
    backgroundColor: 'transparent',
    isReady: false,
    switchCount: 0,
  });
  private readonly memoryWarnings = new Emitter();

  constructor(state: Partial<HostState> = {}) {
    super({ ...DEFAULT_HOST_STATE, ...state });
  }

  setHeight(height: number): void {
    this.requests.setState({ height });
  }

  setBackgroundColor(backgroundColor: string): void {
    this.requests.setState({ backgroundColor });
  }

  notifyReady(): void {
    this.requests.setState({ isReady: true });
  }

  switchToNextKeyboard(): void {
    this.requests.setState({
      switchCount: this.requests.getState().switchCount + 1,
    });
  }

  hideKeyboard(): void {
    this.setState({ isVisible: false });
  }

  subscribeToMemoryWarning(listener: () => void): Unsubscribe {
    return this.memoryWarnings.subscribe(listener);
  }

  emitMemoryWarning(): void {
    this.memoryWarnings.emit();
  }
}
