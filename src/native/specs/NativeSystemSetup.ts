import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeSetupState = 'on' | 'off' | 'unconfirmed';

export type NativeSetupStatus = {
  keyboardEnabled: NativeSetupState;
  keyboardSelected: NativeSetupState;
  fullAccess: NativeSetupState;
};

export interface Spec extends TurboModule {
  getStatus(): Promise<NativeSetupStatus>;
  openKeyboardSettings(): Promise<void>;
  showKeyboardPicker(): void;
  /** Shows the download prompt on iOS and the translation settings on Android, which has no prompt. */
  downloadLanguagePair(source: string, target: string): Promise<void>;
  openTranslationSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemSetupModule');
