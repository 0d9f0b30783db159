import type { Repositories } from '../../src/storage/repositories';
import {
  createStorageFixture,
  getWordCounts,
  learnWord,
  startKeyboard,
} from '../support/createStorageFixture';

function listNextWords(storage: Repositories, limit = 5): string[] {
  return storage.learning.findAssociations('我', limit).map(row => row.next);
}

test('recording writes nothing until the typing pauses', async () => {
  const { app, device } = await createStorageFixture();
  const keyboard = startKeyboard(device);
  const onWrite = jest.fn();
  device.fileSystem.subscribe(onWrite);

  learnWord(keyboard, '你好');
  device.scheduler.advanceTime(1000);
  learnWord(keyboard, '你好');
  device.scheduler.advanceTime(1000);
  expect(onWrite).not.toHaveBeenCalled();

  device.scheduler.advanceTime(500);
  expect(getWordCounts(app)).toEqual({ 你好: 2 });
});

test('a lookup adds up the shared, private and pending counts', async () => {
  const { app, device } = await createStorageFixture();
  learnWord(app, '你好');
  const keyboard = startKeyboard(device, false);
  learnWord(keyboard, '你好');
  device.scheduler.advanceTime(2000);
  keyboard.learning.recordWord({
    codeSpace: 'pinyin',
    code: 'ni hao',
    text: '你好',
    isSelected: true,
  });

  const time = device.scheduler.getTime();
  expect(keyboard.learning.findWords('pinyin', 'ni hao')).toEqual([
    {
      codeSpace: 'pinyin',
      code: 'ni hao',
      text: '你好',
      count: 3,
      lastUsed: time,
      lastSelected: time,
    },
  ]);
});

test('associations rank by count, ties by most recent use', async () => {
  const { device } = await createStorageFixture();
  const keyboard = startKeyboard(device);

  for (const next of '是是想要在有也') {
    keyboard.learning.recordAssociation('我', next);
  }

  expect(listNextWords(keyboard)).toEqual(['是', '也', '有', '在', '要']);
});

test('a pending use lifts an association from far down the stored ranking', async () => {
  const { app, device } = await createStorageFixture();
  for (let index = 0; index < 200; index++) {
    app.learning.recordAssociation('我', `word${Math.floor(index / 2)}`);
  }
  const keyboard = startKeyboard(device);

  keyboard.learning.recordAssociation('我', 'word0');

  expect(listNextWords(keyboard, 2)).toEqual(['word0', 'word99']);
});

test('forgetting removes the word in every code space and its associations', async () => {
  const { app, device } = await createStorageFixture();
  learnWord(app, '我', 'wo');
  app.learnedWords.addWord({ codeSpace: 'wubi86', code: 'q', text: '我' });
  app.learning.recordAssociation('我', '是');
  app.learning.recordAssociation('是', '我');
  app.learning.recordAssociation('是', '的');
  const keyboard = startKeyboard(device);

  keyboard.learning.forgetWord('我');
  expect(getWordCounts(keyboard)).toEqual({});
  keyboard.close();

  expect(app.learnedWords.countWords()).toBe(0);
  expect(app.learning.listRecentAssociations(9)).toMatchObject([
    { next: '的' },
  ]);
});

test('a word forgotten without Full Access restarts from zero', async () => {
  const { app, device } = await createStorageFixture();
  [1, 2, 3].forEach(() => learnWord(app, '你好'));
  const keyboard = startKeyboard(device, false);
  keyboard.learning.forgetWord('你好');
  learnWord(keyboard, '你好');
  keyboard.close();
  expect(getWordCounts(startKeyboard(device, false))).toEqual({ 你好: 1 });

  startKeyboard(device, true).close();

  expect(getWordCounts(app)).toEqual({ 你好: 1 });
});

test('clearing in the app also clears what the keyboard learned privately', async () => {
  const { app, device } = await createStorageFixture();
  const keyboard = startKeyboard(device, false);
  learnWord(keyboard, '你好');
  learnWord(keyboard, '拟好');
  keyboard.close();
  device.scheduler.advanceTime(1000);

  app.learnedWords.clearWords();
  keyboard.open({ hasFullAccess: false });
  learnWord(keyboard, '你好');

  expect(getWordCounts(keyboard)).toEqual({ 你好: 1 });
});

test('learning continues after a clear and a clock that was set back', async () => {
  const { app, device } = await createStorageFixture();
  app.learnedWords.clearWords();
  jest.spyOn(device.scheduler, 'getTime').mockReturnValue(1000);
  const keyboard = startKeyboard(device);

  learnWord(keyboard, '你好');
  keyboard.close();

  expect(getWordCounts(app)).toEqual({ 你好: 1 });
});

test('past 50,000 words the least recently used are dropped', async () => {
  const { app, device } = await createStorageFixture();
  const keyboard = startKeyboard(device);

  for (let index = 0; index < 50_002; index++) {
    learnWord(keyboard, `word${index}`, `code${index}`);
  }
  keyboard.close();

  expect(app.learnedWords.countWords()).toBe(50_000);
  expect(app.learning.findWords('pinyin', 'code1')).toEqual([]);
  expect(app.learning.findWords('pinyin', 'code2')).toHaveLength(1);
}, 60_000);

test.each([
  ['好', ['你好']],
  ['NiH', ['你好']],
  ['phone', ['iPhone']],
  ['%', []],
  ['', ['iPhone', '你好']],
])('searching "%s" finds %j', async (searchText, expected) => {
  const { app } = await createStorageFixture();
  learnWord(app, '你好');
  app.learnedWords.addWord({
    codeSpace: 'english',
    code: 'iphone',
    text: 'iPhone',
  });

  const words = app.learnedWords.searchWords(searchText, 10);

  expect(words.map(word => word.text)).toEqual(expected);
});

test('characters are counted by local date and scheme', async () => {
  const { app, device } = await createStorageFixture();
  const getTime = jest.spyOn(device.scheduler, 'getTime');
  const keyboard = startKeyboard(device);
  getTime.mockReturnValue(new Date(2026, 11, 31, 23, 59).getTime());
  keyboard.statistics.recordCharacters('pinyin', 2);
  keyboard.statistics.recordCharacters('english', 5);
  getTime.mockReturnValue(new Date(2027, 0, 1, 0, 1).getTime());
  keyboard.statistics.recordCharacters('pinyin', 3);

  keyboard.close();

  expect(app.statistics.listDailyStats()).toEqual([
    {
      date: '2026-12-31',
      characterCount: 7,
      schemeCounts: { pinyin: 2, english: 5 },
    },
    { date: '2027-01-01', characterCount: 3, schemeCounts: { pinyin: 3 } },
  ]);
});
