import { useMemo } from 'react';
import type { Feedback, KeySoundKind } from '../services/Feedback';
import { useKeyboardRuntime } from './KeyboardRuntime';

export interface KeyboardFeedback extends Pick<Feedback, 'playHaptic'> {
  /** The haptic and the sound of a key press. */
  playKeyPress(sound: KeySoundKind): void;
}

/** Plays only the feedback that the user's settings allow. The result keeps its identity. */
export function useFeedback(): KeyboardFeedback {
  const { services, storage } = useKeyboardRuntime();
  return useMemo(() => {
    const playHaptic: Feedback['playHaptic'] = kind => {
      if (storage.settings.getState().haptics) {
        services.feedback.playHaptic(kind);
      }
    };
    return {
      playHaptic,
      playKeyPress(sound) {
        playHaptic('key');
        if (storage.settings.getState().keySound) {
          services.feedback.playKeySound(sound);
        }
      },
    };
  }, [services, storage]);
}
