import fc from 'fast-check';
import { MemoryLearningRepository } from '../../../scripts/hermes/MemoryLearningRepository';
import { PhoneticEngine } from '../../../src/engine/pinyin/PhoneticEngine';
import { compileSpellings } from '../../../src/engine/pinyin/spellings/compileSpellings';
import type { Spelling } from '../../../src/engine/pinyin/spellings/Spelling';
import { Lexicon } from '../../../src/lexicon/Lexicon';
import { runSteps } from '../../../src/lexicon/steps';
import { compileLexicon } from '../../support/compileLexicon';
import {
  createEngineFixture,
  decodeKeys,
  lexicons,
} from './createEngineFixture';

describe('over a lexicon and spellings of its own', () => {
  const lexicon = compileLexicon(
    [
      ['nei5', '你', 60],
      ['nei4', '尼', 110],
      ['lei5', '李', 90],
      ['hou2', '好', 60],
      ['hou6', '號', 80],
      ['nei5 hou2', '你好', 90],
    ],
    { codeKind: 'syllables' },
  );
  const spellings = lexicon.syllables.flatMap((syllable): Spelling[] => [
    { keys: syllable, syllable, kind: 'normal' },
    { keys: syllable.slice(0, -1), syllable, kind: 'normal' },
    { keys: syllable[0], syllable, kind: 'abbreviation' },
  ]);
  spellings.push({ keys: 'lei', syllable: 'nei5', kind: 'fuzzy' });
  const engine = new PhoneticEngine({
    lexicons,
    lexicon,
    spellingTable: new Lexicon(
      runSteps(compileSpellings(spellings)).buffer,
      'spellings',
    ),
    learning: new MemoryLearningRepository(),
    codeSpace: 'jyutping',
  });

  test.each([
    ['neihou', ['你好', '你', '尼']],
    ['nei4hou6', ['尼號', '尼', '你']],
    ['nh', ['你好', '你', '尼']],
    ['neiho', ['你好', '你', '尼']],
    ['lei', ['李', '你']],
  ])('%s gives %j', (keys, texts) => {
    expect(decodeKeys(engine, keys).texts).toEqual(texts);
  });

  test('a tone digit continues a composition but does not start one', () => {
    expect([
      engine.acceptsKey('5', 'nei'),
      engine.acceptsKey('5', ''),
      engine.acceptsKey('9', 'nei'),
    ]).toEqual([true, false, false]);
  });

  test('keys that start no spelling give no candidate', () => {
    expect(decodeKeys(engine, 'uu')).toMatchObject({
      texts: [],
      rawText: 'uu',
      composition: 'uu',
    });
  });
});

const LETTER_PIECES = [
  ..."abcdefghijklmnopqrstuvwxyz'",
  'ni',
  'hao',
  'zhong',
  'xian',
  'de',
  'shi',
  'guo',
  'an',
];

describe.each([
  ['full', LETTER_PIECES],
  ['ziranma', LETTER_PIECES],
  ['nineKey', [..."23456789'"]],
] as const)('%s, for any keys', (spelling, pieces) => {
  const options = { spelling, fuzzyPairs: ['z-zh', 'an-ang'] } as const;
  const engine = createEngineFixture(options);
  const keysArbitrary = fc.stringOf(fc.constantFrom(...pieces), {
    minLength: 1,
    maxLength: 16,
  });

  test('labels every key and gives distinct candidates within the keys', () => {
    const property = fc.property(keysArbitrary, keys => {
      const { keyLabels, rawText, candidates, texts } = decodeKeys(
        engine,
        keys,
      );
      expect(keyLabels.map(label => typeof label)).toEqual(
        Array.from(keys, () => 'string'),
      );
      expect(rawText).toMatch(new RegExp(`^[a-z']{${keys.length}}$`));
      expect(new Set(texts).size).toBe(texts.length);
      for (const { text, keyCount, words } of candidates) {
        expect(keyCount >= 1 && keyCount <= keys.length).toBe(true);
        expect(words.map(word => word.text).join('')).toBe(text);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('gives the same result whatever was typed and deleted before', () => {
    const property = fc.property(
      keysArbitrary,
      keysArbitrary,
      (keys, deletedKeys) => {
        decodeKeys(engine, keys + deletedKeys);
        expect(decodeKeys(engine, keys)).toEqual(
          decodeKeys(createEngineFixture(options), keys),
        );
      },
    );
    fc.assert(property, { seed: 2, numRuns: 100 });
  });
});
