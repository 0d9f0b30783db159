import { SEPARATOR_KEY } from '../InputEngine';
import type { Rewrite } from './rewriteRules';

/** One character a key; the last key takes the rest, since a format may change the length. */
function splitIntoKeyLabels(text: string, keyCount: number): string[] {
  const characters = Array.from(text);
  return Array.from({ length: keyCount }, (_, index) =>
    characters
      .slice(index, index === keyCount - 1 ? undefined : index + 1)
      .join(''),
  );
}

/** Formats each syllable of `keys`. A syllable ends before a separator, or where its label ends with a space. */
export function formatKeyLabels(
  keys: string,
  keyLabels: readonly string[],
  formatSyllable: Rewrite,
): string[] {
  const labels: string[] = [];
  for (let index = 0; index < keys.length; index++) {
    const hasSpace = keyLabels[index].endsWith(' ');
    const isLastKey =
      index + 1 === keys.length || keys[index + 1] === SEPARATOR_KEY;
    if (keys[index] === SEPARATOR_KEY) {
      labels.push(keyLabels[index]);
    } else if (hasSpace || isLastKey) {
      const syllable = keys.slice(labels.length, index + 1);
      labels.push(
        ...splitIntoKeyLabels(formatSyllable(syllable), syllable.length),
      );
      labels[index] += hasSpace ? ' ' : '';
    }
  }
  return labels;
}
