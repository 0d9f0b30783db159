import type { ModeState } from '../../session/sessionState';
import type { Key } from '../layout/Layout';

/** While composing syllables, Shift and the nine-key `1` separate them. */
export function isSeparatorKey(
  key: Key,
  { isComposing, scheme }: ModeState,
): boolean {
  if (!isComposing) {
    return false;
  }
  if (key.type === 'symbols') {
    return key.output === '1';
  }
  return (
    key.type === 'shift' &&
    (scheme.kind === 'pinyin' ||
      scheme.kind === 'wubiPinyin' ||
      scheme.importDetails?.engineKind === 'phonetic')
  );
}
