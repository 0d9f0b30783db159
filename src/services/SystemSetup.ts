import type { Unsubscribe } from './Emitter';

export type SetupState = 'on' | 'off' | 'unconfirmed';

export interface SetupStatus {
  keyboardEnabled: SetupState;
  /** Whether ours is the current keyboard. iOS knows this only while a text field has the focus. */
  keyboardSelected: SetupState;
  /** Always `on` on Android. */
  fullAccess: SetupState;
}

export interface SystemSetup {
  getStatus(): Promise<SetupStatus>;
  openKeyboardSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Shows Android's input method picker. iOS has no equivalent and does nothing. */
  showKeyboardPicker(): void;
  /** Calls `listener` when the app returns to the foreground or the current keyboard changes. */
  subscribeToChange(listener: () => void): Unsubscribe;
}
