import { createTouchFixture } from './createTouchFixture';

const createChordFixture = () =>
  createTouchFixture({ layoutName: 'orthogonal', acceptsChords: true });

test('a chord resolves when the last thumb lifts, with the start and end key of each thumb', () => {
  const { press, slideTo, lift, listEvents } = createChordFixture();

  press('d');
  press('k');
  slideTo('d', 'f');
  slideTo('d', 'g');
  lift('d');
  expect(listEvents()).toEqual([]);
  lift('k');

  expect(listEvents()).toEqual(['chord dgk']);
});

test('one key types its letter', () => {
  const { press, lift, listEvents } = createChordFixture();

  press('f');
  lift('f');

  expect(listEvents()).toEqual(['f']);
});

test('sliding back removes the end key', () => {
  const { press, slideTo, lift, listEvents } = createChordFixture();

  press('f');
  press('k');
  slideTo('f', 'g');
  slideTo('f', 'f');
  lift('f', 'k');

  expect(listEvents()).toEqual(['chord fk']);
});

test('a thumb that rolls just past the border of its key has not slid', () => {
  const { press, moveBy, lift, listEvents } = createChordFixture();

  press('f', { x: 16 });
  moveBy('f', { x: 8 });
  lift('f');

  expect(listEvents()).toEqual(['f']);
});

test('a thumb that crosses the middle ends on its own half', () => {
  const { press, slideTo, lift, listEvents } = createChordFixture();

  press('f');
  slideTo('f', 'j');
  lift('f');

  expect(listEvents()).toEqual(['chord fg']);
});

test('both thumbs sliding up is a chord and no two-finger slide', () => {
  const { press, slideTo, lift, listEvents } = createChordFixture();

  press('f');
  press('j');
  slideTo('f', 'r');
  slideTo('j', 'u');
  lift('f', 'j');

  expect(listEvents()).toEqual(['chord fjru']);
});

test('two fingers on one half can slide the Buffer open', () => {
  const { press, moveBy, lift, listEvents } = createChordFixture();

  press('x');
  press('v');
  moveBy('x', { y: -60 });
  moveBy('v', { y: -60 });
  lift('x', 'v');

  expect(listEvents()).toEqual(['slideUp']);
});

test('a thumb that lands again before the other lifts starts the next chord', () => {
  const { press, lift, listEvents } = createChordFixture();

  press('f');
  press('k');
  lift('f');
  press('d');
  lift('k');
  press('l');
  lift('d', 'l');

  expect(listEvents()).toEqual(['chord fk', 'chord dl']);
});

test('Space that overlaps a chord comes after it', () => {
  const { press, lift, listEvents } = createChordFixture();

  press('f');
  press('k');
  lift('k');
  press('space');
  lift('space', 'f');

  expect(listEvents()).toEqual(['chord fk', 'space']);
});

test('a cancelled chord types nothing', () => {
  const { tracker, press, lift, listEvents } = createChordFixture();

  press('f');
  press('k');
  tracker.cancelTouches();
  lift('f', 'k');

  expect(listEvents()).toEqual([]);
});

test('the orthogonal layout types overlapping taps as letters in other schemes', () => {
  const { press, lift, listEvents } = createTouchFixture({
    layoutName: 'orthogonal',
  });

  press('f');
  press('k');
  lift('f', 'k');

  expect(listEvents()).toEqual(['f', 'k']);
});
