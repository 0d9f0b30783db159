import fc from 'fast-check';
import { createTouchFixture } from './createTouchFixture';

test('a finger that lifts just over the next key types the key that it landed on', () => {
  const { press, moveBy, lift, listEvents } = createTouchFixture();

  press('a', { x: 14 });
  moveBy('a', { x: 12 });
  lift('a');

  expect(listEvents()).toEqual(['a']);
});

test.each([
  ['the lift', false],
  ['the touch-down', true],
])(
  'a lift and a touch-down in one frame type in order when %s is delivered first',
  (_first, isTouchDownFirst) => {
    const { press, lift, listEvents } = createTouchFixture();

    press('a');
    if (isTouchDownFirst) {
      press('b');
      lift('a');
    } else {
      lift('a');
      press('b');
    }
    lift('b');

    expect(listEvents()).toEqual(['a', 'b']);
  },
);

test('nested touches type in touch-down order, with no swipe although both thumbs roll upward', () => {
  const { press, moveBy, lift, listEvents } = createTouchFixture();

  press('j');
  press('s');
  moveBy('j', { y: -26 });
  moveBy('s', { y: -26 });
  lift('s', 'j');

  expect(listEvents()).toEqual(['j', 's']);
});

test('three overlapping fingers that lift in reverse type in touch-down order', () => {
  const { press, lift, listEvents } = createTouchFixture();

  ['t', 'h', 'space'].forEach(keyId => press(keyId));
  lift('space', 'h', 't');

  expect(listEvents()).toEqual(['t', 'h', 'space']);
});

test('a touch-down that is delivered twice types once', () => {
  const { tracker, getKeyCenter, listEvents } = createTouchFixture();

  tracker.beginTouch(1, getKeyCenter('a'));
  tracker.beginTouch(1, getKeyCenter('a'));
  tracker.endTouch(1, getKeyCenter('a'));

  expect(listEvents()).toEqual(['a']);
});

test('a tap reports where it landed, in key pitches from the centre', () => {
  const { press, lift, events } = createTouchFixture();

  press('g', { x: 9.75, y: -13.5 });
  lift('g');

  expect(events).toMatchObject([{ touchOffset: { x: 0.25, y: -0.25 } }]);
});

test('a deliberate slide to another key types that key', () => {
  const { press, slideTo, lift, listEvents } = createTouchFixture();

  press('a');
  slideTo('a', 'd');
  lift('a');

  expect(listEvents()).toEqual(['d']);
});

test('a cancelled touch types nothing and leaves no timer', () => {
  const { tracker, scheduler, press, lift, listEvents } = createTouchFixture();

  press('a');
  tracker.cancelTouches();
  lift('a');

  expect(listEvents()).toEqual([]);
  expect(scheduler.getTimerCount()).toBe(0);
});

test('Return keeps the behaviour that it had at touch-down', () => {
  const { press, lift, mode, events } = createTouchFixture();

  mode.returnBehavior = 'endBlock';
  press('return');
  mode.returnBehavior = 'send';
  lift('return');

  expect(events).toMatchObject([{ returnBehavior: 'endBlock' }]);
});

test('sliding off Return cancels it', () => {
  const { press, moveBy, lift, listEvents } = createTouchFixture();

  press('return');
  moveBy('return', { y: -60 });
  lift('return');

  expect(listEvents()).toEqual([]);
});

test('Delete acts at touch-down, after the letter that is still down', () => {
  const { press, listEvents } = createTouchFixture();

  press('a');
  press('delete');

  expect(listEvents()).toEqual(['a', 'delete']);
});

test('Delete repeats while held and stops when lifted', () => {
  const { press, lift, scheduler, listEvents } = createTouchFixture();

  press('delete');
  scheduler.advanceTime(500);
  lift('delete');
  scheduler.advanceTime(1000);

  expect(listEvents()).toEqual(['delete', 'deleteRepeat', 'deleteRepeat']);
});

test('another key stops the repeat of a held Delete', () => {
  const { press, lift, scheduler, listEvents } = createTouchFixture();

  press('delete');
  press('a');
  lift('a');
  scheduler.advanceTime(1000);

  expect(listEvents()).toEqual(['delete', 'a']);
});

test('letters typed while Shift is down are marked as shifted', () => {
  const { press, lift, events } = createTouchFixture();

  press('shift');
  press('o');
  lift('o', 'shift');
  press('k');
  lift('k');

  expect(events.slice(1)).toMatchObject([
    { isShiftHeld: true },
    { isShiftHeld: false },
  ]);
});

test('10,000 overlapping taps at 15 keys a second are typed in order, none as a gesture', () => {
  const { tracker, scheduler, keys, listEvents } = createTouchFixture();
  const typedKeys = keys.filter(key =>
    ['character', 'space', 'delete', 'return'].includes(key.type),
  );
  const createRange = (min: number, max: number) => fc.integer({ min, max });
  const taps = fc.sample(
    fc.record({
      key: fc.constantFrom(...typedKeys),
      percentX: createRange(1, 99),
      percentY: createRange(1, 99),
      jitterMs: createRange(-30, 30),
      durationMs: createRange(30, 190),
      rollX: createRange(-15, 15),
      rollY: createRange(-15, 15),
    }),
    { numRuns: 10_000, seed: 15, unbiased: true },
  );
  const timeline = taps.flatMap((tap, index) => {
    // Platforms reuse the identifiers of lifted fingers.
    const id = index % 5;
    const { cell } = tap.key;
    const start = {
      x: cell.left + (cell.width * tap.percentX) / 100,
      y: cell.top + (cell.height * tap.percentY) / 100,
    };
    const end = { x: start.x + tap.rollX, y: start.y + tap.rollY };
    const time = 100 + (index * 1000) / 15 + tap.jitterMs;
    return [
      { time, run: () => tracker.beginTouch(id, start) },
      {
        time: time + tap.durationMs / 2,
        run: () => tracker.moveTouch(id, end),
      },
      { time: time + tap.durationMs, run: () => tracker.endTouch(id, end) },
    ];
  });

  let currentTime = 0;
  for (const { time, run } of timeline.sort(
    (first, second) => first.time - second.time,
  )) {
    scheduler.advanceTime(time - currentTime);
    currentTime = time;
    run();
  }

  expect(listEvents()).toEqual(taps.map(tap => tap.key.id));
});
