import type { HostState, KeyboardHost } from '../../services/KeyboardHost';
import { Store } from '../../services/Store';
import type { Spec } from '../specs/NativeKeyboardHost';

/** In effect until the host's first event, which arrives before the keyboard becomes visible. */
const INITIAL_STATE: HostState = {
  isVisible: false,
  width: 390,
  isLandscape: false,
  isTablet: false,
  hasFullAccess: false,
  needsGlobeKey: true,
  isScreenReaderEnabled: false,
  emojiVersion: 0,
  colorScheme: 'light',
  language: 'en',
  prefersReducedMotion: false,
};

export function createKeyboardHost(nativeModule: Spec): KeyboardHost {
  const store = new Store(INITIAL_STATE);
  nativeModule.onStateChange(state => store.setState(state));
  nativeModule.startObserving();
  return {
    getState: () => store.getState(),
    subscribe: listener => store.subscribe(listener),
    setHeight: height => nativeModule.setHeight(height),
    setBackgroundColor: color =>
      nativeModule.setBackgroundColor(parseInt(color.slice(1), 16)),
    notifyReady: () => nativeModule.notifyReady(),
    switchToNextKeyboard: () => nativeModule.switchToNextKeyboard(),
    hideKeyboard: () => nativeModule.hideKeyboard(),
    subscribeToMemoryWarning(listener) {
      const subscription = nativeModule.onMemoryWarning(listener);
      return () => subscription.remove();
    },
  };
}
