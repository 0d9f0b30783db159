import numberPad from '../../../keyboards/numberPad.json';
import numbers from '../../../keyboards/numbers.json';
import orthogonal from '../../../keyboards/orthogonal.json';
import standard from '../../../keyboards/standard.json';
import t9 from '../../../keyboards/t9.json';
import type { LayoutId, LayoutKey } from '../../storage/models';
import {
  isOutputKey,
  type Key,
  type KeyDefinition,
  type Layout,
  type LayoutDefinition,
  type PageId,
  type VariantName,
} from './Layout';

export type LayoutName = LayoutId | Exclude<PageId, 'letters'>;

// TypeScript widens the JSON's key types to `string`.
const DEFINITIONS = { standard, t9, orthogonal, numbers, numberPad } as Record<
  LayoutName,
  LayoutDefinition
>;

/** Up to this many extra keys fit into the letter rows; more get a row of their own. */
const MAX_INLINE_EXTRA_KEY_COUNT = 3;
/** The home row has a free column, so it takes the first extra key. */
const EXTRA_KEY_ROW_ORDER = [1, 2, 0];

interface LayoutOptions {
  /** Later variants override earlier ones. */
  variants?: readonly VariantName[];
  customKeys?: readonly LayoutKey[];
  /** An imported scheme's keys outside a-z. */
  extraKeys?: string;
}

function buildKey(
  { variants, ...base }: KeyDefinition,
  variantNames: readonly VariantName[] = [],
): Key {
  const definition = variantNames.reduce(
    (merged, name) => ({ ...merged, ...variants?.[name] }),
    base,
  );
  const { type = 'character', output = '' } = definition;
  return {
    id: isOutputKey({ type }) ? (base.output ?? output) : type,
    type,
    output,
    label: output,
    swipeOutput: '',
    alternates: [],
    width: 1,
    offset: 0,
    rowSpan: 1,
    ...definition,
  };
}

function applyCustomKey(key: Key, customKey: LayoutKey | undefined): Key {
  if (customKey === undefined || key.type !== 'character') {
    return key;
  }
  const { label, output, swipeOutput } = customKey;
  return {
    ...key,
    type: output.length === 1 ? 'character' : 'text',
    label,
    output,
    swipeOutput,
    alternates: output === key.output ? key.alternates : [],
  };
}

function appendToRow(row: Key[], extraKey: Key): Key[] {
  const index = row.filter(key => key.type !== 'delete').length;
  return [...row.slice(0, index), extraKey, ...row.slice(index)].map(key => ({
    ...key,
    offset: 0,
  }));
}

function addExtraKeys(
  rows: Key[][],
  extraKeys: string,
  columnCount: number,
): Key[][] {
  const keys = rows.flat();
  const missingKeys = [...new Set(extraKeys)]
    .filter(
      output =>
        !keys.some(key => key.type === 'character' && key.output === output),
    )
    .map(output => ({
      ...buildKey({ output }),
      id: keys.some(key => key.id === output) ? `extra${output}` : output,
    }));
  const topRow =
    missingKeys.length > MAX_INLINE_EXTRA_KEY_COUNT
      ? missingKeys.splice(0, columnCount)
      : [];
  const extendedRows = [...rows];
  missingKeys.forEach((key, index) => {
    const rowIndex = EXTRA_KEY_ROW_ORDER[index % EXTRA_KEY_ROW_ORDER.length];
    extendedRows[rowIndex] = appendToRow(extendedRows[rowIndex], key);
  });
  return topRow.length === 0
    ? extendedRows
    : [
        topRow.map(key => ({ ...key, width: columnCount / topRow.length })),
        ...extendedRows,
      ];
}

/** Without `extraKeys`, `rows[row][col]` is the key that a `LayoutKey` with that `row` and `col` replaces. */
export function buildLayout(
  name: LayoutName,
  { variants, customKeys = [], extraKeys = '' }: LayoutOptions = {},
): Layout {
  const { columnCount, rows } = DEFINITIONS[name];
  const customizedRows = rows.map((definitions, row) =>
    definitions.map((definition, col) =>
      applyCustomKey(
        buildKey(definition, variants),
        customKeys.find(key => key.row === row && key.col === col),
      ),
    ),
  );
  return {
    columnCount,
    rows: addExtraKeys(customizedRows, extraKeys, columnCount),
  };
}
