import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Unsubscribe } from '../../services/Emitter';
import type { Point } from '../layout/keyGeometry';
import type { TouchTracker } from './TouchTracker';

interface Finger {
  id: number;
  position: Point;
  pagePoint: Point;
}

/**
 * Feeds React Native's responder events to the tracker. Android sends every finger to the first finger's view, with
 * locations that are right for the first touch only, so all positions come from page coordinates.
 */
export class TouchResponder {
  /** The page position of the keys' top left corner. */
  private origin: Point | null = null;
  private endedFingers: Finger[] = [];
  private barTouchListener: ((pagePoint: Point) => void) | null = null;
  private lastBarTouchTime: number | null = null;

  readonly handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { touches, changedTouches } }) => {
      // Otherwise an earlier finger is still down, and only the responder was released.
      if (touches.length <= changedTouches.length) {
        const [touch] = changedTouches;
        this.setOrigin({
          x: touch.pageX - touch.locationX,
          y: touch.pageY - touch.locationY,
        });
        this.cancelTouches();
      }
      // Keeps a native ancestor from intercepting the touches.
      return true;
    },
    onResponderStart: event => {
      this.applyEnds();
      this.listFingers(event).forEach(finger => this.beginTouch(finger, event));
    },
    onResponderMove: event => this.moveTouches(event),
    // A cancelled touch also sends this event, directly before `onResponderTerminate`, so an end waits for a microtask.
    onResponderEnd: event => {
      this.queueEnds(event);
      Promise.resolve().then(() => this.applyEnds());
    },
    onResponderRelease: () => this.applyEnds(),
    onResponderTerminate: () => this.cancelTouches(),
    // Fabric releases the responder when any finger lifts, so the other fingers send only these. The tracker ignores a repeat.
    onTouchMove: event => this.moveTouches(event),
    onTouchEnd: event => {
      // The touch must not also press a view that replaces the keys.
      event.preventDefault();
      this.queueEnds(event);
      this.applyEnds();
    },
    onTouchCancel: () => this.cancelTouches(),
  };

  constructor(private readonly tracker: TouchTracker) {}

  setOrigin(origin: Point): void {
    this.origin = origin;
  }

  /** `listener` gets each finger that lands above the keys while another finger is down. */
  subscribeToBarTouches(listener: (pagePoint: Point) => void): Unsubscribe {
    this.barTouchListener = listener;
    return () => {
      this.barTouchListener = null;
    };
  }

  /** For a finger that lands on a key while another view is the responder, which may be gone before it lifts. */
  tapAtTouchDown(event: GestureResponderEvent): void {
    this.listFingers(event).forEach(finger => {
      this.beginTouch(finger, event);
      this.tracker.endTouch(finger.id, finger.position);
    });
  }

  private beginTouch(
    { id, position, pagePoint }: Finger,
    { nativeEvent: { timestamp } }: GestureResponderEvent,
  ): void {
    if (position.y >= 0) {
      this.tracker.beginTouch(id, position);
    } else if (timestamp !== this.lastBarTouchTime) {
      // iOS repeats an event for each view that its fingers landed on.
      this.lastBarTouchTime = timestamp;
      this.barTouchListener?.(pagePoint);
    }
  }

  private moveTouches(event: GestureResponderEvent): void {
    this.applyEnds();
    this.listFingers(event).forEach(({ id, position }) =>
      this.tracker.moveTouch(id, position),
    );
  }

  private queueEnds(event: GestureResponderEvent): void {
    this.applyEnds();
    this.endedFingers = this.listFingers(event);
  }

  private applyEnds(): void {
    this.endedFingers
      .splice(0)
      .forEach(({ id, position }) => this.tracker.endTouch(id, position));
  }

  private cancelTouches(): void {
    this.endedFingers = [];
    this.tracker.cancelTouches();
  }

  private listFingers({ nativeEvent }: GestureResponderEvent): Finger[] {
    const { origin } = this;
    if (origin === null) {
      return [];
    }
    return Array.from(
      nativeEvent.changedTouches,
      ({ identifier, pageX, pageY }) => ({
        id: Number(identifier),
        position: { x: pageX - origin.x, y: pageY - origin.y },
        pagePoint: { x: pageX, y: pageY },
      }),
    );
  }
}
