import fc from 'fast-check';
import { openAppStorage } from '../../src/storage/openAppStorage';
import {
  createStorageFixture,
  getTotalCharacterCount,
  getWordCounts,
  learnWord,
  startKeyboard,
} from '../support/createStorageFixture';
import { createTestDevice, type TestDevice } from '../support/createTestDevice';

function typeGreeting(device: TestDevice, hasFullAccess: boolean): void {
  const keyboard = startKeyboard(device, hasFullAccess);
  learnWord(keyboard, '你好');
  keyboard.statistics.recordCharacters('pinyin', 2);
  keyboard.close();
}

test('with a read-only App Group, a word and the scheme survive a restart', async () => {
  const { device } = await createStorageFixture();
  const takeGroupSnapshot = () =>
    device.fileSystem.takeSnapshot(path => path.startsWith('/group'));
  const snapshot = takeGroupSnapshot();
  const keyboard = startKeyboard(device, false);
  learnWord(keyboard, '南墙', 'nan qiang');
  keyboard.settings.updateSettings({ currentSchemeId: 'wubi86' });
  keyboard.close();

  const restarted = startKeyboard(device, false);

  expect(getWordCounts(restarted)).toEqual({ 南墙: 1 });
  expect(restarted.settings.getState().currentSchemeId).toBe('wubi86');
  expect(takeGroupSnapshot()).toEqual(snapshot);
});

test('a keyboard without Full Access learns before the app has ever run', async () => {
  const device = await createTestDevice();

  typeGreeting(device, false);

  expect(getWordCounts(startKeyboard(device, false))).toEqual({ 你好: 1 });
});

test('counts add up across Full Access granted, revoked and granted', async () => {
  const { app, device } = await createStorageFixture();

  [false, true, false].forEach(hasFullAccess =>
    typeGreeting(device, hasFullAccess),
  );
  expect(getWordCounts(app)).toEqual({ 你好: 2 });
  expect(getWordCounts(startKeyboard(device, false))).toEqual({ 你好: 3 });

  typeGreeting(device, true);
  expect(getWordCounts(app)).toEqual({ 你好: 4 });
  expect(getTotalCharacterCount(app)).toBe(8);
});

test('Full Access that is lost while the keyboard shows loses nothing', async () => {
  const { device } = await createStorageFixture();
  const keyboard = startKeyboard(device, true);
  learnWord(keyboard, '你好');

  device.setFullAccess(false);
  keyboard.close();

  expect(getWordCounts(startKeyboard(device, false))).toEqual({ 你好: 1 });
});

test('a large private database merges in the background, not on show', async () => {
  const { app, device } = await createStorageFixture();
  const keyboard = startKeyboard(device, false);
  for (let index = 0; index < 2000; index++) {
    learnWord(keyboard, `word${index}`);
  }
  keyboard.close();

  startKeyboard(device, true);
  expect(app.learnedWords.countWords()).toBe(0);

  device.scheduler.advanceTime(5000);
  expect(app.learnedWords.countWords()).toBe(2000);
  expect(device.scheduler.getTimerCount()).toBe(0);
});

test.each([true, false])(
  'a merge that stops at any write counts once (next start with Full Access: %s)',
  async hasFullAccess => {
    const interruptedTotals = new Set<number>();
    let isInterrupted = true;
    for (let writeCount = 0; isInterrupted; writeCount++) {
      const { app, device } = await createStorageFixture();
      typeGreeting(device, true);
      typeGreeting(device, false);
      const keyboard = startKeyboard(device, true);
      const onWrite = jest.fn();
      device.fileSystem.subscribe(onWrite);
      device.fileSystem.failWritesAfter(writeCount);
      keyboard.close();
      isInterrupted = onWrite.mock.calls.length === writeCount;
      device.fileSystem.clearFaults();
      interruptedTotals.add(getTotalCharacterCount(app));

      const restarted = startKeyboard(device, hasFullAccess);
      expect(getWordCounts(restarted)).toEqual({ 你好: 2 });
      restarted.close();
      startKeyboard(device, true).close();

      expect([getWordCounts(app), getTotalCharacterCount(app)]).toEqual([
        { 你好: 2 },
        4,
      ]);
      app.close();
    }
    expect([...interruptedTotals]).toEqual([2, 4]);
  },
  60_000,
);

test('any sequence of uses, forgets and access changes gives the counts of a plain map', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'learn',
      'learn',
      'learn',
      'forget',
      'pause',
      'grant',
      'revoke',
      'deleteInApp',
      'clearInApp',
    ),
    text: fc.constantFrom('甲', '乙', '丙'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
      async steps => {
        const device = await createTestDevice();
        const app = openAppStorage(device.app);
        const expected = new Map<string, number>();
        let hasFullAccess = false;
        let keyboard = startKeyboard(device, hasFullAccess);
        for (const { action, text } of steps) {
          device.scheduler.advanceTime(action === 'pause' ? 2000 : 10);
          if (action === 'learn') {
            learnWord(keyboard, text);
            expected.set(text, (expected.get(text) ?? 0) + 1);
          } else if (action === 'forget') {
            keyboard.learning.forgetWord(text);
            expected.delete(text);
          } else if (action !== 'pause') {
            keyboard.close();
            if (action === 'deleteInApp') {
              app.learnedWords.deleteWord(text);
              expected.delete(text);
            } else if (action === 'clearInApp') {
              app.learnedWords.clearWords();
              expected.clear();
            } else {
              hasFullAccess = action === 'grant';
            }
            keyboard = startKeyboard(device, hasFullAccess);
          }
          expect(getWordCounts(keyboard)).toEqual(Object.fromEntries(expected));
        }
        keyboard.close();
        app.close();
      },
    ),
    { seed: 1, numRuns: 60 },
  );
}, 60_000);
