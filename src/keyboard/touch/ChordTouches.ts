import {
  getChordKeys,
  getKeyHalf,
  type ThumbStroke,
} from '../../engine/chord/chordKeys';
import {
  findNearestKey,
  getOvershoot,
  type Point,
  type PositionedKey,
} from '../layout/keyGeometry';
import type { KeyEvent } from './KeyEvent';

/** A thumb that rolls this far past its key's border, in points, is still on the key. */
const KEY_BORDER_TOLERANCE = 7;

const NO_STROKES: readonly ThumbStroke[] = [];

interface Thumb {
  id: number;
  startKey: PositionedKey;
  endKey: PositionedKey;
  position: Point;
  isDown: boolean;
}

/** The thumbs of one chord: at most one on each half of the keys. */
export class ChordTouches {
  /** Keeps its identity until a key changes. */
  strokes = NO_STROKES;
  private thumbs: Thumb[] = [];

  constructor(private readonly emitEvent: (event: KeyEvent) => void) {}

  hasTouch(id: number): boolean {
    return this.findThumb(id) !== undefined;
  }

  /** Two fingers on one half are no chord. If `key` makes that so, removes and returns the first finger. */
  takeThumbBeside(key: PositionedKey): Thumb | null {
    if (this.thumbs.length !== 1 || !this.isHalfInUse(key)) {
      return null;
    }
    const [thumb] = this.thumbs;
    this.cancel();
    return thumb;
  }

  addThumb(id: number, key: PositionedKey, position: Point): void {
    if (this.isHalfInUse(key)) {
      this.finish();
    }
    this.setThumbs([
      ...this.thumbs,
      { id, startKey: key, endKey: key, position, isDown: true },
    ]);
  }

  moveThumb(id: number, position: Point, keys: readonly PositionedKey[]): void {
    const thumb = this.findThumb(id);
    if (thumb === undefined) {
      return;
    }
    thumb.position = position;
    const overshoot = getOvershoot(thumb.endKey.cell, position);
    if (Math.max(overshoot.x, overshoot.y) <= KEY_BORDER_TOLERANCE) {
      return;
    }
    const half = getKeyHalf(thumb.startKey.id);
    const endKey = findNearestKey(
      keys.filter(key => getKeyHalf(key.id) === half),
      position,
    );
    if (endKey !== thumb.endKey) {
      thumb.endKey = endKey;
      this.setThumbs(this.thumbs);
    }
  }

  liftThumb(id: number): void {
    const thumb = this.findThumb(id);
    if (thumb !== undefined) {
      thumb.isDown = false;
      if (!this.thumbs.some(other => other.isDown)) {
        this.finish();
      }
    }
  }

  finish(): void {
    if (this.thumbs.length === 0) {
      return;
    }
    const keys = getChordKeys(this.strokes);
    const { startKey } = this.thumbs[0];
    this.cancel();
    this.emitEvent(
      keys.length === 1
        ? { type: 'tap', key: startKey }
        : { type: 'chord', keys },
    );
  }

  cancel(): void {
    this.thumbs = [];
    this.strokes = NO_STROKES;
  }

  private findThumb(id: number): Thumb | undefined {
    return this.thumbs.find(thumb => thumb.isDown && thumb.id === id);
  }

  private isHalfInUse(key: PositionedKey): boolean {
    return this.thumbs.some(
      thumb => getKeyHalf(thumb.startKey.id) === getKeyHalf(key.id),
    );
  }

  private setThumbs(thumbs: Thumb[]): void {
    this.thumbs = thumbs;
    this.strokes = thumbs.map(({ startKey, endKey }) => ({
      startKey: startKey.id,
      endKey: endKey.id,
    }));
  }
}
