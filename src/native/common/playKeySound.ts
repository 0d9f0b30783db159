import type { KeySoundKind } from '../../services/Feedback';
import NativeKeySound from '../specs/NativeKeySound';

export function playKeySound(kind: KeySoundKind): void {
  NativeKeySound.playKeySound(kind);
}
