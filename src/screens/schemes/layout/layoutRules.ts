import { buildLayout } from '../../../keyboard/layout/buildLayout';
import type { KeyContent } from '../../../storage/keyContentSchema';
import type { LayoutId, LayoutKey } from '../../../storage/models';

/** The outputs from which schemes build their codes. */
const CODE_OUTPUT = /^[a-z2-9]$/;

function listOutputs(
  layoutId: LayoutId,
  customKeys: readonly LayoutKey[],
): string[] {
  return buildLayout(layoutId, { customKeys })
    .rows.flat()
    .filter(key => key.type === 'character')
    .map(key => key.output);
}

/** Returns the letters, or the nine-key digits, that no key would type with `customKeys`. */
export function findMissingOutputs(
  layoutId: LayoutId,
  customKeys: readonly LayoutKey[],
): string[] {
  const outputs = new Set(listOutputs(layoutId, customKeys));
  return listOutputs(layoutId, []).filter(
    output => CODE_OUTPUT.test(output) && !outputs.has(output),
  );
}

function hasSamePosition(first: LayoutKey, second: LayoutKey): boolean {
  return first.row === second.row && first.col === second.col;
}

function hasSameContent(first: KeyContent, second: KeyContent): boolean {
  return (
    first.label === second.label &&
    first.output === second.output &&
    first.swipeOutput === second.swipeOutput
  );
}

export function areLayoutsEqual(
  first: readonly LayoutKey[],
  second: readonly LayoutKey[],
): boolean {
  return (
    first.length === second.length &&
    first.every(key =>
      second.some(
        other => hasSamePosition(key, other) && hasSameContent(key, other),
      ),
    )
  );
}

/** Returns `customKeys` with `key` set. A key equal to `defaultContent` needs no entry. */
export function setCustomKey(
  customKeys: readonly LayoutKey[],
  key: LayoutKey,
  defaultContent: KeyContent,
): LayoutKey[] {
  const otherKeys = customKeys.filter(other => !hasSamePosition(key, other));
  return hasSameContent(key, defaultContent) ? otherKeys : [...otherKeys, key];
}
