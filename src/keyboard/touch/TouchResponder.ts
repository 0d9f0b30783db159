import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from 'react-native';
import type { Point } from '../layout/keyGeometry';
import type { TouchTracker } from './TouchTracker';

/**
 * Feeds React Native's responder events to the tracker. Android sends every finger to the first finger's view, with
 * locations that are right for the first touch only, so all positions come from page coordinates.
 */
export class TouchResponder {
  /** The page position of the keys' top left corner. */
  private origin: Point | null = null;

  readonly handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => {
      const [touch] = nativeEvent.changedTouches;
      this.setOrigin({
        x: touch.pageX - touch.locationX,
        y: touch.pageY - touch.locationY,
      });
      this.tracker.cancelTouches();
      // Keeps a native ancestor from intercepting the touches.
      return true;
    },
    onResponderStart: event =>
      this.forEachTouch(event, (id, position) => this.beginTouch(id, position)),
    onResponderMove: event =>
      this.forEachTouch(event, (id, position) =>
        this.tracker.moveTouch(id, position),
      ),
    onResponderEnd: event => this.handleEnd(event),
    onResponderTerminate: () => this.tracker.cancelTouches(),
  };

  constructor(private readonly tracker: TouchTracker) {}

  setOrigin(origin: Point): void {
    this.origin = origin;
  }

  /** For a finger that lands on a key while another view is the responder, which may be gone before it lifts. */
  tapAtTouchDown(event: GestureResponderEvent): void {
    this.forEachTouch(event, (id, position) => {
      this.beginTouch(id, position);
      this.tracker.endTouch(id, position);
    });
  }

  private beginTouch(id: number, position: Point): void {
    // A further finger on the bar is reported here too.
    if (position.y >= 0) {
      this.tracker.beginTouch(id, position);
    }
  }

  private handleEnd(event: GestureResponderEvent): void {
    this.forEachTouch(event, (id, position) =>
      this.tracker.endTouch(id, position),
    );
  }

  private forEachTouch(
    { nativeEvent }: GestureResponderEvent,
    callback: (id: number, position: Point) => void,
  ): void {
    const { origin } = this;
    if (origin !== null) {
      nativeEvent.changedTouches.forEach(
        ({ identifier, pageX, pageY }: NativeTouchEvent) =>
          callback(Number(identifier), {
            x: pageX - origin.x,
            y: pageY - origin.y,
          }),
      );
    }
  }
}
