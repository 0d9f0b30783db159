export type HapticKind = 'key' | 'selection' | 'success' | 'failure';

export type KeySoundKind = 'character' | 'delete' | 'modifier';

/** Implementations follow the system settings; callers check the user's settings. */
export interface Feedback {
  playHaptic(kind: HapticKind): void;
  playKeySound(kind: KeySoundKind): void;
}
