import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeHostState = {
  isVisible: boolean;
  width: number;
  isLandscape: boolean;
  isTablet: boolean;
  hasFullAccess: boolean;
  needsGlobeKey: boolean;
  isScreenReaderEnabled: boolean;
  emojiVersion: number;
  colorScheme: 'light' | 'dark';
  language: 'en' | 'zh-Hans' | 'zh-Hant';
  prefersReducedMotion: boolean;
};

export interface Spec extends TurboModule {
  /** Emits the current state, then each change. */
  startObserving(): void;
  setHeight(height: number): void;
  /** `rgb` is 0xRRGGBB. */
  setBackgroundColor(rgb: number): void;
  notifyReady(): void;
  switchToNextKeyboard(): void;
  hideKeyboard(): void;
  readonly onStateChange: CodegenTypes.EventEmitter<NativeHostState>;
  readonly onMemoryWarning: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyboardHostModule');
