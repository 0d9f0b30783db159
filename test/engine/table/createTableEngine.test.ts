import { createTableEngine } from '../../../src/engine/table/createTableEngine';
import {
  DEFAULT_TABLE_OPTIONS,
  type TableOptions,
} from '../../../src/engine/table/TableOptions';
import { compileLexicon } from '../../support/compileLexicon';
import { createStorageFixture } from '../../support/createStorageFixture';

const LEXICON = compileLexicon([
  ['a', '日', 1],
  ['ab', '明', 2],
  ['b', '月', 1],
  ['bb', '朋', 3],
  [';d', '、', 1],
]);

async function createFixture(options: Partial<TableOptions>) {
  const { app } = await createStorageFixture();
  const engine = createTableEngine({
    lexicon: LEXICON,
    learning: app.learning,
    codeSpace: 'fixture',
    userPhrases: [],
    options: { ...DEFAULT_TABLE_OPTIONS, ...options },
  });
  function decodeKeys(keys: string) {
    const result = engine.decode({
      keys,
      touchOffsets: [],
      lockedSpellings: [],
      context: '',
    });
    const candidates = Array.from({
      [Symbol.iterator]: () => result.candidates,
    });
    return { ...result, candidates, texts: candidates.map(({ text }) => text) };
  }
  return { engine, decodeKeys };
}

test('a key of the alphabet that is no initial only continues a code', async () => {
  const { engine } = await createFixture({ alphabet: 'ab;', initials: 'ab' });
  expect([engine.acceptsKey(';', ''), engine.acceptsKey(';', 'a')]).toEqual([
    false,
    true,
  ]);
});

test('completions can be turned off', async () => {
  const { decodeKeys } = await createFixture({ offersCompletions: false });
  expect(decodeKeys('a').texts).toEqual(['日']);
});

test('formatCode applies to the remaining keys', async () => {
  const { decodeKeys } = await createFixture({
    formatCode: code => code.replace('b', '月'),
  });
  expect(decodeKeys('a').candidates[1]).toMatchObject({
    text: '明',
    comment: '月',
  });
});

test('autoSelectPattern replaces the length condition', async () => {
  const { decodeKeys } = await createFixture({
    maxCodeLength: 4,
    autoSelect: true,
    autoSelectPattern: /^;.$/,
  });
  expect([';d', 'ab'].map(keys => decodeKeys(keys).shouldAutoCommit)).toEqual([
    true,
    false,
  ]);
});

test('a sentence of the fewest codes precedes the matches of leading codes', async () => {
  const { decodeKeys } = await createFixture({ makesSentences: true });
  expect(decodeKeys('abbb').candidates).toMatchObject([
    { text: '明朋', keyCount: 4 },
    { text: '明', keyCount: 2 },
    { text: '日', keyCount: 1 },
  ]);
});

test('a separator forces a boundary between codes', async () => {
  const { decodeKeys } = await createFixture({ makesSentences: true });
  expect(decodeKeys("a'b").texts[0]).toBe('日月');
});

test('a phrase built from parts becomes a word', async () => {
  const { engine, decodeKeys } = await createFixture({ makesSentences: true });
  const selections = ['a', 'b', 'b'].map(keys => ({
    keys,
    candidate: decodeKeys(keys).candidates[0],
    isExplicit: false,
  }));
  engine.learnCommit({ previousWord: null, selections });
  expect(decodeKeys('abb').candidates[0]).toMatchObject({
    text: '日月月',
    isLearned: true,
  });
});
