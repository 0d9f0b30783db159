import { getKeyHalf, type ThumbStroke } from '../../engine/chord/chordKeys';
import type { CancelTimer } from '../../services/Scheduler';
import { Store } from '../../services/Store';
import {
  findNearestKey,
  type Point,
  type PositionedKey,
} from '../layout/keyGeometry';
import type { KeyType } from '../layout/Layout';
import type { AlternatesMenu } from './alternates';
import { ChordTouches } from './ChordTouches';
import { startDeleteRepeat } from './deleteRepeat';
import type { TouchDependencies, TouchLayout } from './KeyEvent';
import { canJoinTwoFingerGesture, KeyTouch, type TouchPhase } from './KeyTouch';
import { detectTwoFingerGesture } from './twoFingerGesture';

/** These act at touch-down, so that an overlapping touch meets their result. */
const IMMEDIATE_KEY_TYPES: readonly KeyType[] = [
  'delete',
  'shift',
  'letters',
  'numbers',
  'numberPad',
];
/** These are covered by controls of their own. */
const COVERED_KEY_TYPES: readonly KeyType[] = ['globe', 'spellings'];

/** A tapped key and its preview stay this long, so that a very short tap is visible and the candidates are drawn first. */
const RELEASE_DISPLAY_DELAY_MS = 50;

const NO_KEYS: TouchLayout = { keys: [], width: 0, acceptsChords: false };

interface TouchState {
  pressedKeyIds: readonly string[];
  /** The key of the latest finger that is still to act, and what lifting it will do. */
  activeKey: PositionedKey | null;
  phase: TouchPhase;
  menu: AlternatesMenu | null;
  alternateIndex: number;
  strokes: readonly ThumbStroke[];
}

/** Turns the fingers on the keys into `KeyEvent`s. Positions are relative to the keys' area. */
export class TouchTracker {
  readonly state: Store<TouchState>;
  private layout = NO_KEYS;
  /** In touch-down order. Two wait together only while they could become a two-finger gesture. */
  private pendingTouches: KeyTouch[] = [];
  /** Keys that have acted and are still down, by touch id. */
  private readonly heldKeys = new Map<number, PositionedKey>();
  private readonly chord: ChordTouches;
  private shiftTouchId: number | null = null;
  private cancelPublish: CancelTimer | null = null;
  private cancelRepeat: CancelTimer | null = null;

  constructor(private readonly dependencies: TouchDependencies) {
    this.chord = new ChordTouches(dependencies.emitEvent);
    this.state = new Store(this.computeState());
  }

  setLayout(layout: TouchLayout): void {
    this.layout = layout;
  }

  /** A panel has replaced the keys. */
  removeLayout(): void {
    this.layout = NO_KEYS;
    this.cancelTouches();
  }

  beginTouch(id: number, position: Point): void {
    if (this.hasTouch(id) || this.layout.keys.length === 0) {
      return;
    }
    const key = findNearestKey(this.layout.keys, position);
    if (COVERED_KEY_TYPES.includes(key.type)) {
      return;
    }
    this.cancelRepeat?.();
    this.dependencies.emitEvent({ type: 'touchDown', key });
    if (this.isChordKey(key)) {
      this.beginChordTouch(id, key, position);
    } else {
      this.chord.finish();
      this.beginKeyTouch(id, key, position);
    }
    this.publishState();
  }

  moveTouch(id: number, position: Point): void {
    this.applyMove(id, position);
    this.publishState();
  }

  /** A lift is reported twice; the repeat must not cut the release display short. */
  endTouch(id: number, position: Point): void {
    if (!this.hasTouch(id)) {
      return;
    }
    this.applyMove(id, position);
    this.chord.liftThumb(id);
    if (this.heldKeys.get(id)?.type === 'delete') {
      this.cancelRepeat?.();
    }
    if (id === this.shiftTouchId) {
      this.shiftTouchId = null;
    }
    this.heldKeys.delete(id);
    const index = this.findTouchIndex(id);
    const isTap = this.pendingTouches[index]?.phase === 'tap';
    this.finishKeyTouches(index + 1);
    if (isTap) {
      this.cancelPublish?.();
      this.cancelPublish = this.dependencies.scheduler.startTimer(
        () => this.publishState(),
        RELEASE_DISPLAY_DELAY_MS,
      );
    } else {
      this.publishState();
    }
  }

  /** Acts on every finger as if it had lifted where it is. */
  finishTouches(): void {
    this.chord.finish();
    this.finishKeyTouches();
    this.publishState();
  }

  /** Types nothing. */
  cancelTouches(): void {
    this.cancelRepeat?.();
    this.chord.cancel();
    this.heldKeys.clear();
    this.shiftTouchId = null;
    this.pendingTouches.splice(0).forEach(touch => touch.cancel());
    this.publishState();
  }

  private hasTouch(id: number): boolean {
    return (
      this.heldKeys.has(id) ||
      this.chord.hasTouch(id) ||
      this.findTouchIndex(id) >= 0
    );
  }

  private isChordKey(key: PositionedKey): boolean {
    return (
      this.layout.acceptsChords &&
      getKeyHalf(key.id) !== null &&
      this.dependencies.getMode().shift === 'off' &&
      !this.isShiftHeld()
    );
  }

  private isShiftHeld(): boolean {
    return this.shiftTouchId !== null;
  }

  private findTouchIndex(id: number): number {
    return this.pendingTouches.findIndex(touch => touch.id === id);
  }

  private beginChordTouch(
    id: number,
    key: PositionedKey,
    position: Point,
  ): void {
    const thumb = this.chord.takeThumbBeside(key);
    if (thumb === null) {
      this.finishKeyTouches();
      this.chord.addThumb(id, key, position);
    } else {
      this.beginKeyTouch(thumb.id, thumb.startKey, thumb.position);
      this.beginKeyTouch(id, key, position);
    }
  }

  private beginKeyTouch(id: number, key: PositionedKey, position: Point): void {
    const previous = this.pendingTouches[this.pendingTouches.length - 1];
    const isPaired =
      previous?.phase === 'tap' &&
      canJoinTwoFingerGesture(previous.key) &&
      canJoinTwoFingerGesture(key);
    this.finishKeyTouches(this.pendingTouches.length - (isPaired ? 1 : 0));
    if (IMMEDIATE_KEY_TYPES.includes(key.type)) {
      this.pressImmediateKey(id, key);
      return;
    }
    this.pendingTouches.push(
      new KeyTouch(id, key, position, this.layout, this.dependencies, () =>
        this.publishState(),
      ),
    );
    if (isPaired) {
      this.pendingTouches.forEach(touch => touch.resetGesture());
    }
  }

  private pressImmediateKey(id: number, key: PositionedKey): void {
    const { scheduler, emitEvent } = this.dependencies;
    this.heldKeys.set(id, key);
    // While composing, the Shift key is the syllable separator and modifies nothing.
    if (key.type === 'shift' && !this.dependencies.getMode().isComposing) {
      this.shiftTouchId = id;
    }
    if (key.type === 'delete') {
      this.cancelRepeat = startDeleteRepeat(scheduler, () =>
        emitEvent({ type: 'deleteRepeat' }),
      );
    }
    emitEvent({ type: 'tap', key });
  }

  private applyMove(id: number, position: Point): void {
    this.chord.moveThumb(id, position, this.layout.keys);
    const touch = this.pendingTouches[this.findTouchIndex(id)];
    if (touch === undefined) {
      return;
    }
    if (this.pendingTouches.length === 1) {
      touch.moveTo(position);
      return;
    }
    touch.position = position;
    const gesture = detectTwoFingerGesture(
      this.pendingTouches[0],
      this.pendingTouches[1],
    );
    if (gesture !== null) {
      this.cancelTouches();
      this.dependencies.emitEvent({ type: gesture });
    }
  }

  /** Finishes the oldest touches, which keeps the typed order equal to the touch-down order. */
  private finishKeyTouches(touchCount = this.pendingTouches.length): void {
    if (touchCount > 0) {
      this.pendingTouches
        .splice(0, touchCount)
        .forEach(touch => touch.finish(this.isShiftHeld()));
      this.pendingTouches[0]?.resetGesture();
    }
  }

  private computeState(): TouchState {
    const touches = this.pendingTouches.filter(touch => touch.phase !== 'none');
    const activeTouch = touches[touches.length - 1];
    return {
      pressedKeyIds: [
        ...this.heldKeys.values(),
        ...touches.map(touch => touch.key),
      ].map(key => key.id),
      activeKey: activeTouch?.key ?? null,
      phase: activeTouch?.phase ?? 'none',
      menu: activeTouch?.menu ?? null,
      alternateIndex: activeTouch?.alternateIndex ?? -1,
      strokes: this.chord.strokes,
    };
  }

  private publishState(): void {
    this.cancelPublish?.();
    this.state.setState(this.computeState());
  }
}
