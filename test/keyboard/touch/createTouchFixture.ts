import {
  buildLayout,
  type LayoutName,
} from '../../../src/keyboard/layout/buildLayout';
import {
  getCenter,
  positionKeys,
  type Point,
} from '../../../src/keyboard/layout/keyGeometry';
import type {
  KeyEvent,
  TouchDependencies,
} from '../../../src/keyboard/touch/KeyEvent';
import { TouchTracker } from '../../../src/keyboard/touch/TouchTracker';
import { ManualScheduler } from '../../support/ManualScheduler';

const KEYS_AREA = { keysWidth: 390, keysHeight: 216, columnGap: 6, rowGap: 10 };

function describeEvent(event: KeyEvent): string {
  switch (event.type) {
    case 'tap':
      return event.key.id;
    case 'swipe':
    case 'alternate':
      return `${event.type} ${event.text}`;
    case 'spaceStep':
      return `step ${event.direction}`;
    case 'chord':
      return `chord ${event.keys.join('')}`;
    default:
      return event.type;
  }
}

/** A tracker over a 390 pt keyboard. A finger is named after the key that it lands on. */
export function createTouchFixture({
  layoutName = 'standard' as LayoutName,
  acceptsChords = false,
} = {}) {
  const scheduler = new ManualScheduler();
  const keys = positionKeys(buildLayout(layoutName), KEYS_AREA);
  const mode: ReturnType<TouchDependencies['getMode']> = {
    isComposing: false,
    shift: 'off',
    returnBehavior: 'send',
  };
  const events: KeyEvent[] = [];
  const tracker = new TouchTracker({
    scheduler,
    getMode: () => mode,
    emitEvent: event => {
      if (event.type !== 'touchDown') {
        events.push(event);
      }
    },
  });
  tracker.setLayout({ keys, width: KEYS_AREA.keysWidth, acceptsChords });
  const fingers = new Map<string, { id: number; position: Point }>();
  let nextId = 0;

  const getKeyCenter = (keyId: string) =>
    getCenter(keys.find(key => key.id === keyId)!.cell);

  function moveTo(name: string, position: Point) {
    const finger = fingers.get(name)!;
    finger.position = position;
    tracker.moveTouch(finger.id, position);
  }

  return {
    tracker,
    scheduler,
    keys,
    mode,
    events,
    getKeyCenter,
    moveTo,
    press(keyId: string, { x = 0, y = 0, name = keyId } = {}) {
      const center = getKeyCenter(keyId);
      const finger = {
        id: nextId++,
        position: { x: center.x + x, y: center.y + y },
      };
      fingers.set(name, finger);
      tracker.beginTouch(finger.id, finger.position);
    },
    moveBy(name: string, { x = 0, y = 0 }) {
      const { position } = fingers.get(name)!;
      moveTo(name, { x: position.x + x, y: position.y + y });
    },
    slideTo: (name: string, keyId: string) => moveTo(name, getKeyCenter(keyId)),
    lift(...names: string[]) {
      names
        .map(name => fingers.get(name)!)
        .forEach(({ id, position }) => tracker.endTouch(id, position));
    },
    listEvents: () => events.map(describeEvent),
  };
}
