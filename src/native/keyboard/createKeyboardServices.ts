import type { KeyboardServices } from '../../services/Services';
import { createCommonServices } from '../common/createCommonServices';
import { createImageExporter } from '../common/createImageExporter';
import { playKeySound } from '../common/playKeySound';
import { translationMethods } from '../common/translationMethods';
import NativeKeyboardHost from '../specs/NativeKeyboardHost';
import NativeTextProxy from '../specs/NativeTextProxy';
import { createKeyboardHost } from './createKeyboardHost';
import { HostTextProxy } from './HostTextProxy';
import {
  GlobeControl,
  PasteControl,
  playHaptic,
  scheduler,
} from './platformServices';

async function rejectLanguageChange(language: string): Promise<void> {
  throw new Error(
    `Translator: language ${language} can be downloaded or removed only in the companion app`,
  );
}

export function createKeyboardServices(): KeyboardServices {
  // The proxy starts first, so that the field is known when the keyboard becomes visible.
  const textProxy = new HostTextProxy(NativeTextProxy);
  const host = createKeyboardHost(NativeKeyboardHost);
  return {
    ...createCommonServices(),
    textProxy,
    host,
    scheduler,
    GlobeControl,
    PasteControl,
    feedback: {
      playKeySound,
      playHaptic(kind) {
        // Without Full Access, each call would try and fail to start the haptic engine.
        if (host.getState().hasFullAccess) {
          playHaptic(kind);
        }
      },
    },
    translator: {
      ...translationMethods,
      downloadLanguage: rejectLanguageChange,
      removeLanguage: rejectLanguageChange,
    },
    imageExporter: createImageExporter({ canRequestPermission: false }),
  };
}
