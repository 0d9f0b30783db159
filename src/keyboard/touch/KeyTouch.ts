import type { TouchOffset } from '../../engine/InputEngine';
import type { CancelTimer } from '../../services/Scheduler';
import type { ReturnBehavior } from '../../session/sessionState';
import {
  findNearestKey,
  getOvershoot,
  getTouchOffset,
  type Point,
  type PositionedKey,
} from '../layout/keyGeometry';
import { isOutputKey, type Key } from '../layout/Layout';
import {
  getAlternateIndex,
  listAlternates,
  positionAlternates,
  type AlternatesMenu,
} from './alternates';
import type { TouchDependencies, TouchLayout } from './KeyEvent';

export const LONG_PRESS_DELAY_MS = 420;

// In points. A thumb rolls up to about 15 during a fast tap.
const MIN_SWIPE_DISTANCE = 22;
const MIN_DRAG_DISTANCE = 20;
const MIN_SLIDE_OFF_DISTANCE = 20;
const MIN_MENU_MOVE_DISTANCE = 8;
const CARET_STEP_DISTANCE = 10;
const CANDIDATE_STEP_DISTANCE = 28;

/** What lifting the finger does. `none` follows a slide off the key or a long press that has already acted. */
export type TouchPhase = 'tap' | 'swipe' | 'alternates' | 'drag' | 'none';

export function canJoinTwoFingerGesture(key: Key): boolean {
  return isOutputKey(key) || key.type === 'space';
}

/** One finger on a key that acts when the finger lifts. */
export class KeyTouch {
  phase: TouchPhase = 'tap';
  /** Where distances are measured from. */
  origin: Point;
  menu: AlternatesMenu | null = null;
  /** -1 while the finger is below the menu's key, which cancels. */
  alternateIndex = -1;
  private touchOffset: TouchOffset;
  private readonly returnBehavior: ReturnBehavior;
  private cancelLongPress: CancelTimer;

  constructor(
    readonly id: number,
    public key: PositionedKey,
    public position: Point,
    private readonly layout: TouchLayout,
    private readonly dependencies: TouchDependencies,
    private readonly onLongPress: () => void,
  ) {
    this.origin = position;
    this.touchOffset = getTouchOffset(key, position);
    this.returnBehavior = dependencies.getMode().returnBehavior;
    this.cancelLongPress = this.startLongPressTimer();
  }

  /** Called when another finger lands or lifts: what this one did before is no part of a gesture. */
  resetGesture(): void {
    this.cancelLongPress();
    this.origin = this.position;
  }

  moveTo(position: Point): void {
    this.position = position;
    if (this.menu !== null) {
      this.selectAlternate(this.menu);
    } else if (this.key.type === 'space') {
      this.dragSpace();
    } else if (this.phase !== 'none') {
      this.trackKey();
    }
  }

  finish(isShiftHeld: boolean): void {
    this.cancel();
    const { key, touchOffset, returnBehavior, menu, alternateIndex } = this;
    const { emitEvent } = this.dependencies;
    if (this.phase === 'tap') {
      emitEvent({ type: 'tap', key, touchOffset, returnBehavior, isShiftHeld });
    } else if (this.phase === 'swipe') {
      emitEvent({ type: 'swipe', text: key.swipeOutput });
    } else if (this.phase === 'drag') {
      emitEvent({ type: 'spaceDragEnd' });
    } else if (menu !== null && alternateIndex >= 0) {
      emitEvent({ type: 'alternate', text: menu.options[alternateIndex] });
    }
  }

  cancel(): void {
    this.cancelLongPress();
  }

  private startLongPressTimer(): CancelTimer {
    return this.dependencies.scheduler.startTimer(
      () => this.handleLongPress(),
      LONG_PRESS_DELAY_MS,
    );
  }

  private handleLongPress(): void {
    const options = listAlternates(
      this.key,
      this.dependencies.getMode().shift !== 'off',
    );
    if (options.length > 0) {
      this.phase = 'alternates';
      this.origin = this.position;
      this.menu = positionAlternates(this.key, options, this.layout.width);
      this.alternateIndex = this.menu.defaultIndex;
    } else if (this.key.type === 'language') {
      this.phase = 'none';
    } else {
      return;
    }
    this.dependencies.emitEvent({ type: 'longPress', key: this.key });
    this.onLongPress();
  }

  private selectAlternate(menu: AlternatesMenu): void {
    const { position, origin, key } = this;
    if (position.y > key.cell.top + key.cell.height + MIN_SLIDE_OFF_DISTANCE) {
      this.alternateIndex = -1;
    } else if (Math.abs(position.x - origin.x) < MIN_MENU_MOVE_DISTANCE) {
      this.alternateIndex = menu.defaultIndex;
    } else {
      this.alternateIndex = getAlternateIndex(menu, position.x);
    }
  }

  private dragSpace(): void {
    const { emitEvent, getMode } = this.dependencies;
    const stepDistance = getMode().isComposing
      ? CANDIDATE_STEP_DISTANCE
      : CARET_STEP_DISTANCE;
    for (;;) {
      const deltaX = this.position.x - this.origin.x;
      const distance = this.phase === 'drag' ? stepDistance : MIN_DRAG_DISTANCE;
      if (Math.abs(deltaX) < distance) {
        return;
      }
      const direction = deltaX < 0 ? -1 : 1;
      this.phase = 'drag';
      this.origin = { ...this.origin, x: this.origin.x + direction * distance };
      emitEvent({ type: 'spaceStep', direction });
    }
  }

  private trackKey(): void {
    const { position, origin, key } = this;
    const rise = origin.y - position.y;
    const isSwipe =
      key.swipeOutput !== '' &&
      rise >= MIN_SWIPE_DISTANCE &&
      rise > Math.abs(position.x - origin.x);
    this.phase = isSwipe ? 'swipe' : 'tap';
    if (isSwipe) {
      this.cancelLongPress();
      return;
    }
    const overshoot = getOvershoot(key.cell, position);
    if (isOutputKey(key)) {
      if (overshoot.x > MIN_SLIDE_OFF_DISTANCE) {
        this.retargetKey();
      }
    } else if (Math.max(overshoot.x, overshoot.y) > MIN_SLIDE_OFF_DISTANCE) {
      this.phase = 'none';
      this.cancelLongPress();
    }
  }

  /** A deliberate slide corrects the key. The user then sees which key it is, so the position is no typo evidence. */
  private retargetKey(): void {
    const key = findNearestKey(this.layout.keys, this.position);
    if (key !== this.key && isOutputKey(key)) {
      this.key = key;
      this.touchOffset = { x: 0, y: 0 };
      this.resetGesture();
      this.cancelLongPress = this.startLongPressTimer();
    }
  }
}
