import type { InputEngine } from '../../../src/engine/InputEngine';
import {
  createStorageFixture,
  startKeyboard,
} from '../../support/createStorageFixture';
import { createEngineFixture, decodeKeys } from './createEngineFixture';

async function createLearningFixture() {
  const { learning } = startKeyboard((await createStorageFixture()).device);
  return { learning, engine: createEngineFixture({ learning }) };
}

/** Selects `texts` one after another and commits them. */
function commitTexts(
  engine: InputEngine,
  keys: string,
  ...texts: string[]
): void {
  const selections = texts.map(text => {
    const { candidates } = decodeKeys(engine, keys, { candidateCount: 500 });
    const index = candidates.findIndex(candidate => candidate.text === text);
    const candidate = candidates[index];
    const selection = {
      keys: keys.slice(0, candidate.keyCount),
      candidate,
      isExplicit: index > 0,
    };
    keys = keys.slice(candidate.keyCount);
    return selection;
  });
  engine.learnCommit({ previousWord: null, selections });
}

test.each([
  ['shi', '狮'],
  ['bj', '笔记'],
  ['w', '喂'],
  ['tashiwodepengyou', '她是我的朋友'],
])(
  'after %s, the selection %s is first next time and after a restart',
  async (keys, text) => {
    const { engine, learning } = await createLearningFixture();

    commitTexts(engine, keys, text);

    expect(decodeKeys(engine, keys).candidates[0]).toMatchObject({
      text,
      isLearned: true,
    });
    expect(decodeKeys(createEngineFixture({ learning }), keys).texts[0]).toBe(
      text,
    );
  },
);

test('the latest selection wins', async () => {
  const { engine } = await createLearningFixture();
  commitTexts(engine, 'shi', '狮');
  commitTexts(engine, 'shi', '是');
  expect(decodeKeys(engine, 'shi').texts.slice(0, 2)).toEqual(['是', '狮']);
});

test('a selection does not take over a neighbouring spelling', async () => {
  const { engine } = await createLearningFixture();
  commitTexts(engine, 'ni', '泥');
  expect(decodeKeys(engine, 'mi').texts[0]).toBe('米');
});

test('a phrase built from parts is a word in sentences, by initials and on nine-key', async () => {
  const { engine, learning } = await createLearningFixture();

  commitTexts(engine, 'luoyixuan', '骆', '翊', '暄');

  expect(decodeKeys(engine, 'woshiluoyixuan').texts[0]).toBe('我是骆翊暄');
  expect(decodeKeys(engine, 'lyx').texts[0]).toBe('骆翊暄');
  expect(
    decodeKeys(
      createEngineFixture({ learning, spelling: 'nineKey' }),
      '586949826',
    ).texts[0],
  ).toBe('骆翊暄');
});

test('a forgotten phrase is gone, also after a restart', async () => {
  const { engine, learning } = await createLearningFixture();
  const originalTexts = decodeKeys(engine, 'chifanle').texts;
  commitTexts(engine, 'chifanle', '吃', '烦', '了');

  engine.forgetCandidate(decodeKeys(engine, 'chifanle').candidates[0]);

  expect(decodeKeys(engine, 'chifanle').texts).toEqual(originalTexts);
  expect(
    decodeKeys(createEngineFixture({ learning }), 'chifanle').texts,
  ).toEqual(originalTexts);
});

test('a phrase that is no longer among the recent words is still found', async () => {
  const { engine, learning } = await createLearningFixture();
  commitTexts(engine, 'luoyixuan', '骆', '翊', '暄');
  jest
    .spyOn(learning, 'listRecentWords')
    .mockImplementation((codeSpace, limit) =>
      Array.from({ length: limit }, (_, index) => ({
        codeSpace,
        code: 'de',
        text: String(index),
        count: 1,
        lastUsed: 1,
        lastSelected: 0,
      })),
    );

  expect(
    decodeKeys(createEngineFixture({ learning }), 'luoyixuan').texts[0],
  ).toBe('骆翊暄');
});

test('typing queries no words while all of them are in memory', async () => {
  const { engine, learning } = await createLearningFixture();
  commitTexts(engine, 'shi', '狮');
  const findWords = jest.spyOn(learning, 'findWords');

  decodeKeys(engine, 'shizi');

  expect(findWords).not.toHaveBeenCalled();
});

test('a stored code with an unknown syllable is ignored', async () => {
  const { learning } = await createLearningFixture();
  learning.recordWord({
    codeSpace: 'pinyin',
    code: 'ni xyz',
    text: '你某',
    isSelected: true,
  });
  expect(decodeKeys(createEngineFixture({ learning }), 'nihao').texts[0]).toBe(
    '你好',
  );
});
