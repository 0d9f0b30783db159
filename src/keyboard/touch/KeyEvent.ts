import type { TouchOffset } from '../../engine/InputEngine';
import type { Scheduler } from '../../services/Scheduler';
import type { ModeState, ReturnBehavior } from '../../session/sessionState';
import type { PositionedKey } from '../layout/keyGeometry';
import type { Key } from '../layout/Layout';

export type TwoFingerGesture = 'slideUp' | 'slideDown' | 'pinch';

export interface TapEvent {
  type: 'tap';
  key: Key;
  touchOffset?: TouchOffset;
  /** As it was at touch-down. */
  returnBehavior?: ReturnBehavior;
  isShiftHeld?: boolean;
}

/** What touches mean. Events that type text are emitted in touch-down order. */
export type KeyEvent =
  | { type: 'touchDown'; key: Key }
  | TapEvent
  | { type: 'swipe' | 'alternate'; text: string }
  | { type: 'longPress'; key: Key }
  | { type: 'deleteRepeat' }
  | { type: 'capsLock' }
  | { type: 'spaceStep'; direction: 1 | -1 }
  | { type: 'spaceDragEnd' }
  | { type: 'chord'; keys: readonly string[] }
  | { type: TwoFingerGesture };

/** The keys under the fingers. */
export interface TouchLayout {
  keys: readonly PositionedKey[];
  width: number;
  acceptsChords: boolean;
}

export interface TouchDependencies {
  scheduler: Scheduler;
  getMode(): Pick<ModeState, 'isComposing' | 'shift' | 'returnBehavior'>;
  emitEvent(event: KeyEvent): void;
}
