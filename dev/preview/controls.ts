import type {
  ColorScheme,
  Language,
  PlatformName,
} from '../../src/services/Environment';
import type { SetupState } from '../../src/services/SystemSetup';
import type { HttpMode } from '../standIns/FakeHttpTransport';
import type { TranslatorMode } from '../standIns/FakeTranslator';

/** The state of the simulated phone. The control panel and the browser tests set it. */
export interface PreviewControls {
  app: 'host' | 'companion';
  platform: PlatformName;
  colorScheme: ColorScheme;
  language: Language;
  prefersReducedMotion: boolean;
  keyboardEnabled: SetupState;
  hasFullAccess: boolean;
  /** False makes the companion app see Full Access as `unconfirmed`. */
  isFullAccessConfirmed: boolean;
  needsGlobeKey: boolean;
  isScreenReaderEnabled: boolean;
  hasPhotoPermission: boolean;
  translatorMode: TranslatorMode;
  httpMode: HttpMode;
  clipboardText: string;
}

export const DEFAULT_CONTROLS: PreviewControls = {
  app: 'host',
  platform: 'ios',
  colorScheme: 'light',
  language: 'en',
  prefersReducedMotion: false,
  keyboardEnabled: 'on',
  hasFullAccess: true,
  isFullAccessConfirmed: true,
  needsGlobeKey: true,
  isScreenReaderEnabled: false,
  hasPhotoPermission: true,
  translatorMode: 'ready',
  httpMode: 'success',
  clipboardText: '明天下午三点在 3 号会议室开会。',
};

/** What the app asked of the simulated system. */
export type SystemEvent =
  | 'readClipboard'
  | 'savePhoto'
  | 'shareImage'
  | 'openKeyboardSettings'
  | 'openAppSettings'
  | 'showKeyboardPicker'
  | 'switchKeyboard';
