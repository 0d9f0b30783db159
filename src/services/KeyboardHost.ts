import type { Environment } from './Environment';
import type { Unsubscribe } from './Emitter';
import type { ReadableStore } from './Store';

export interface HostState extends Environment {
  isVisible: boolean;
  /** Width available to the keys, in points, after the safe-area insets. */
  width: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** Always true on Android. */
  hasFullAccess: boolean;
  needsGlobeKey: boolean;
  isScreenReaderEnabled: boolean;
  /** The newest Unicode Emoji version that the system font draws, such as 15.1. */
  emojiVersion: number;
}

/** The iOS input view controller or the Android input method service. */
export interface KeyboardHost extends ReadableStore<HostState> {
  /** Sets the keyboard's height in points, excluding the system's bottom inset. */
  setHeight(height: number): void;
  /** Fills the system insets around the keys, such as Android's navigation bar. `color` is `#RRGGBB`. */
  setBackgroundColor(color: string): void;
  /** Reports the first rendered frame, so that the host removes its fallback keys. */
  notifyReady(): void;
  switchToNextKeyboard(): void;
  hideKeyboard(): void;
  subscribeToMemoryWarning(listener: () => void): Unsubscribe;
}
