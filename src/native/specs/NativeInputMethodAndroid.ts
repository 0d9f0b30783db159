import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `kind` is a `HapticKind`. */
  playHaptic(kind: string): void;
  showKeyboardPicker(): void;
  /** Resolves to an empty string when the clipboard holds no text or a sensitive clip. */
  readClipboardText(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InputMethodAndroid');
