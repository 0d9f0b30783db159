import fc from 'fast-check';
import { NOT_FOUND } from '../../src/lexicon/format';
import { Lexicon, type IndexRange } from '../../src/lexicon/Lexicon';
import { LexiconCatalog } from '../../src/lexicon/LexiconCatalog';
import { LexiconWriter } from '../../src/lexicon/LexiconWriter';
import {
  compileLexicon,
  compileLexiconFile,
  type LexiconRow,
} from '../support/compileLexicon';

const ROWS: LexiconRow[] = [
  ['wqvb', '你好', 30],
  ['wq', '你', 10],
  ['wq', '低', 40],
  ['w', '人', 20],
  ['a', '工', 50],
  ['wqiy', '你', 35],
];

function listTexts(lexicon: Lexicon, { start, end }: IndexRange): string[] {
  return Array.from({ length: end - start }, (_, offset) =>
    lexicon.getText(start + offset),
  );
}

describe('lookup', () => {
  const lexicon = compileLexicon(ROWS, {
    codeKind: 'characters',
    indexesText: true,
  });

  test('an exact code gives its entries by cost', () => {
    expect(listTexts(lexicon, lexicon.findEntries('wq'))).toEqual(['你', '低']);
  });

  test('a missing code gives no node and no entry', () => {
    expect(lexicon.findNode('wz')).toBe(NOT_FOUND);
    expect(listTexts(lexicon, lexicon.findEntries('wz'))).toEqual([]);
    expect(listTexts(lexicon, lexicon.findPrefixEntries('wz'))).toEqual([]);
    expect([...lexicon.completePrefix('wz')]).toEqual([]);
  });

  test('a prefix gives its entries in code order', () => {
    expect(listTexts(lexicon, lexicon.findPrefixEntries('wq')).join()).toBe(
      '你,低,你,你好',
    );
  });

  test('completion orders a prefix by cost', () => {
    const codes = [...lexicon.completePrefix('w')].map(entry =>
      lexicon.getCode(entry),
    );
    expect(codes).toEqual(['wq', 'w', 'wqvb', 'wqiy', 'wq']);
  });

  test('a text gives its codes by cost', () => {
    const codes = lexicon
      .findEntriesByText('你')
      .map(entry => lexicon.getCode(entry));
    expect(codes).toEqual(['wq', 'wqiy']);
  });
});

describe('writing', () => {
  test('syllable codes match whole syllables only', () => {
    const lexicon = compileLexicon(
      [
        ['xian', '先', 1],
        ['xi an', '西安', 2],
      ],
      { codeKind: 'syllables' },
    );
    expect(lexicon.syllables).toEqual(['an', 'xi', 'xian']);
    expect(listTexts(lexicon, lexicon.findPrefixEntries('xi'))).toEqual([
      '西安',
    ]);
    expect(lexicon.getCode(0)).toBe('xi an');
  });

  test('a duplicate row keeps its lowest cost', () => {
    const lexicon = compileLexicon([
      ['a', '工', 9],
      ['a', '工', 4],
    ]);
    expect([lexicon.entryCount, lexicon.getCost(0)]).toEqual([1, 4]);
  });

  test('a negative cost is refused', () => {
    const writer = new LexiconWriter({ codeKind: 'characters' });
    expect(() => writer.addEntry('a', '工', -1)).toThrow('cost -1');
  });

  test('any rows are read back by code, then cost, then insertion order', () => {
    const rowArbitrary = fc.tuple(
      fc.stringOf(fc.constantFrom('a', 'b', '中', '𠮷'), { minLength: 1 }),
      fc.fullUnicodeString(),
      fc.oneof(fc.nat(3), fc.nat()),
    );
    const rowsArbitrary = fc.uniqueArray(rowArbitrary, {
      selector: ([code, text]) => `${code}\t${text}`,
      size: 'medium',
    });
    const property = fc.property(rowsArbitrary, rows => {
      const lexicon = compileLexicon(rows);
      const actual = Array.from({ length: lexicon.entryCount }, (_, entry) => [
        lexicon.getCode(entry),
        lexicon.getText(entry),
        lexicon.getCost(entry),
      ]);
      const expected = [...rows].sort((left, right) =>
        left[0] === right[0] ? left[2] - right[2] : left[0] < right[0] ? -1 : 1,
      );
      expect(actual).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('damaged files', () => {
  test.each([3, 100, 290])('a file cut to %i bytes is truncated', length => {
    const buffer = compileLexiconFile(ROWS).slice(0, length);
    expect(() => new Lexicon(buffer, 'a.lexicon')).toThrow(
      `Lexicon a.lexicon is truncated: ${length} bytes`,
    );
  });

  test.each([
    [0, 7, 'is not a lexicon file'],
    [1, 7, 'has format version 7, expected 1'],
    [8, 100000, 'has a section outside the file'],
  ])('header field %i set to %i: %s', (fieldIndex, value, message) => {
    const buffer = compileLexiconFile(ROWS);
    new Uint32Array(buffer)[fieldIndex] = value;
    expect(() => new Lexicon(buffer, 'a.lexicon')).toThrow(message);
  });
});

describe('LexiconCatalog', () => {
  test('maps a file once, and again after eight other imported files', () => {
    const mapFile = jest.fn(() => compileLexiconFile(ROWS));
    const catalog = new LexiconCatalog({ mapFile, mapBundledFile: mapFile });
    const first = catalog.getImported('/first');
    expect(catalog.getImported('/first')).toBe(first);

    for (let index = 0; index < 8; index++) {
      catalog.getImported(`/other${index}`);
    }

    expect(catalog.getImported('/first')).not.toBe(first);
  });
});
