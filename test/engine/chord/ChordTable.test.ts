import { checkChordKeys } from '../../../src/engine/chord/checkChordKeys';
import {
  CHORD_KEY_ROWS,
  getChordId,
  getKeyHalf,
} from '../../../src/engine/chord/chordKeys';
import { parseChordOutput } from '../../../src/engine/chord/chordOutput';
import {
  CHORD_SCHEME_IDS,
  getChordScheme,
} from '../../../src/engine/chord/chordSchemes';
import { createChordTable } from '../../../src/engine/chord/ChordTable';
import { listSchemeChords } from '../../../src/engine/chord/listSchemeChords';
import { PINYIN_SYLLABLES } from '../../../src/engine/pinyin/spellings/syllables';
import { getZiranmaCodes } from '../../../src/engine/pinyin/spellings/ziranma';
import { createSessionFixture } from '../../support/createSessionFixture';

const table = createChordTable('naturalCode', []);

function countStepsBetween(keys: string): number {
  const rows = CHORD_KEY_ROWS.map(({ left, right }) => left + right);
  const [start, end = start] = Array.from(keys, key => {
    const row = rows.findIndex(rowKeys => rowKeys.includes(key));
    return { row, column: rows[row].indexOf(key) };
  });
  return Math.abs(start.row - end.row) + Math.abs(start.column - end.column);
}

describe.each(CHORD_SCHEME_IDS)('%s', id => {
  const scheme = getChordScheme(id);
  const chords = listSchemeChords(scheme);

  test("every syllable has a chord that types the syllable's Ziranma code", () => {
    const schemeTable = createChordTable(id, []);
    const outputs = new Set(
      chords.map(({ keys }) => schemeTable.resolveChord(keys)),
    );
    expect(
      PINYIN_SYLLABLES.filter(
        syllable => !outputs.has(getZiranmaCodes(syllable)[0]),
      ),
    ).toEqual([]);
  });

  test('no two chords share keys or an output', () => {
    expect(new Set(chords.map(({ keys }) => getChordId(keys))).size).toBe(
      chords.length,
    );
    expect(new Set(chords.map(({ output }) => output)).size).toBe(
      chords.length,
    );
  });

  test('every slide goes to an adjacent key', () => {
    const gestures = [...scheme.initials, ...scheme.finals];
    expect(
      gestures.filter(
        ({ keys }) => countStepsBetween(keys) !== keys.length - 1,
      ),
    ).toEqual([]);
  });

  test('one thumb has the initials and the other the finals', () => {
    const halves = [scheme.initials, scheme.finals].map(gestures => [
      ...new Set(gestures.flatMap(({ keys }) => Array.from(keys, getKeyHalf))),
    ]);
    expect(halves).toEqual(
      id === 'naturalCode' ? [['left'], ['right']] : [['right'], ['left']],
    );
  });
});

test.each([
  ['d,', 'de'],
  ['si', 'ui'],
  ['kgf', 'hk'],
  ['wej', 'an'],
  ['rtui', 'lv'],
  ['fi', null],
  ['fg', null],
  ['d', null],
])('the keys %s resolve to %s', (keys, expected) => {
  expect(table.resolveChord(Array.from(keys))).toBe(expected);
});

test('the preview names the initial, the final and the syllable', () => {
  expect(table.getPreview(['g', 'y'])).toEqual({
    left: { keys: ['g'], sound: 'g' },
    right: { keys: ['y'], sound: 'uai' },
    result: 'guai',
  });
});

test('the preview of one key is its letter', () => {
  expect(table.getPreview(['e']).result).toBe('e');
});

test('a held key leaves its slides and the finals of its initial reachable', () => {
  const keys = table.getReachableKeys([{ startKey: 'w', endKey: 'w' }]);
  expect([...keys].sort().join('')).toBe("'ehjklopuw");
});

test("a user's mapping overrides a chord", () => {
  const userTable = createChordTable('naturalCode', [
    { keys: [',', 'd'], output: '好的' },
  ]);
  expect(userTable.resolveChord(['d', ','])).toBe('好的');
});

test("a user's slide of one thumb is reachable", () => {
  const userTable = createChordTable('naturalCode', [
    { keys: ['q', 'z'], output: '收到' },
  ]);
  expect(
    userTable.getReachableKeys([{ startKey: 'q', endKey: 'q' }]),
  ).toContain('z');
});

test.each([
  ['q', 'tooFewKeys'],
  ['qwe', 'unplayable'],
  ['q1', 'unplayable'],
  ['qp', 'alreadyMapped'],
  ['qwop', null],
])('the keys %s are checked as %s', (keys, expected) => {
  expect(checkChordKeys(Array.from(keys), [{ keys: ['p', 'q'] }])).toBe(
    expected,
  );
});

test.each([
  ['zhuang', 'vd'],
  ['lü', 'lv'],
  ['谢谢', '谢谢'],
])('the output %s is stored as %s', (text, expected) => {
  expect(parseChordOutput(text)).toBe(expected);
});

describe('syllable boundaries', () => {
  async function listCandidates(chords: string[]) {
    const { session, getCandidateTexts } = await createSessionFixture({
      schemeId: 'chord',
    });
    chords.forEach(keys =>
      session.typeChord(table.resolveChord(Array.from(keys)) ?? ''),
    );
    return getCandidateTexts(200);
  }

  test('the chord xian is never 西安', async () => {
    const texts = await listCandidates(['xm']);
    expect(texts).toContain('先');
    expect(texts).not.toContain('西安');
  });

  test('the chords xi and an are 西安', async () => {
    expect((await listCandidates(['xi', 'wej']))[0]).toBe('西安');
  });
});
