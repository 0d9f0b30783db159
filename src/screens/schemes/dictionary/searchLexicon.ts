import { getSyllableLetters } from '../../../engine/imported/getSyllableLetters';
import { findLowerBound } from '../../../lexicon/findLowerBound';
import { ROOT_NODE, SYLLABLE_SEPARATOR } from '../../../lexicon/format';
import type { IndexRange, Lexicon } from '../../../lexicon/Lexicon';
import type { Steps } from '../../../lexicon/steps';

export const MAX_MATCH_COUNT = 1000;

/** Characters searched between two pauses. */
const SCAN_CHUNK_LENGTH = 16384;

/** Entry indexes. An exact match equals the query; a partial one extends it. */
interface Matches {
  exact: number[];
  partial: number[];
}

export interface LetterSection {
  letter: string;
  firstEntryIndex: number;
}

function addRange(indexes: number[], { start, end }: IndexRange): void {
  for (
    let index = start;
    index < end && indexes.length < MAX_MATCH_COUNT;
    index++
  ) {
    indexes.push(index);
  }
}

/** A syllable matches as it is written and without its tone, so `nihao` finds `nǐ hǎo` and `ni3 hao3`. */
function* findSyllableMatches(
  lexicon: Lexicon,
  keys: string,
  matches: Matches,
): Steps<void> {
  const { nodeChildStarts, nodeSymbols } = lexicon.sections;
  const { syllables } = lexicon;

  function* visitNode(
    node: number,
    prefix: string,
    remainingKeys: string,
  ): Steps<void> {
    for (
      let child = nodeChildStarts[node];
      child < nodeChildStarts[node + 1];
      child++
    ) {
      const syllable = syllables[nodeSymbols[child]];
      const code = prefix + syllable;
      for (const form of new Set([
        syllable.toLowerCase(),
        getSyllableLetters(syllable),
      ])) {
        if (form === remainingKeys) {
          addRange(matches.exact, lexicon.getNodeEntries(child));
        }
        if (form.startsWith(remainingKeys)) {
          addRange(matches.partial, lexicon.findPrefixEntries(code));
        } else if (form !== '' && remainingKeys.startsWith(form)) {
          yield* visitNode(
            child,
            code + SYLLABLE_SEPARATOR,
            remainingKeys.slice(form.length),
          );
        }
      }
      yield;
    }
  }

  yield* visitNode(ROOT_NODE, '', keys);
}

/** Scans the packed text of all entries, which needs no index and creates no strings. */
function* findTextMatches(
  lexicon: Lexicon,
  text: string,
  matches: Matches,
): Steps<void> {
  const { textCharacters, textStarts } = lexicon.sections;
  const [firstUnit, ...otherUnits] = text
    .split('')
    .map(unit => unit.charCodeAt(0));
  for (
    let start = 0;
    start < textCharacters.length;
    start += SCAN_CHUNK_LENGTH
  ) {
    const chunk = textCharacters.subarray(start, start + SCAN_CHUNK_LENGTH);
    for (
      let index = chunk.indexOf(firstUnit);
      index >= 0;
      index = chunk.indexOf(firstUnit, index + 1)
    ) {
      const offset = start + index;
      if (
        otherUnits.every(
          (unit, distance) => textCharacters[offset + 1 + distance] === unit,
        )
      ) {
        const entryIndex =
          findLowerBound(textStarts, 0, textStarts.length, offset + 1) - 1;
        const entryEnd = textStarts[entryIndex + 1];
        const isExact = entryEnd - textStarts[entryIndex] === text.length;
        if (offset + text.length <= entryEnd) {
          addRange(isExact ? matches.exact : matches.partial, {
            start: entryIndex,
            end: entryIndex + 1,
          });
        }
      }
    }
    yield;
  }
}

/**
 * Returns up to `MAX_MATCH_COUNT` entries whose code starts with `query` or whose text contains one of `textForms`,
 * exact matches first, then the commonest.
 */
export function* searchLexicon(
  lexicon: Lexicon,
  query: string,
  textForms: readonly string[],
): Steps<number[]> {
  const matches: Matches = { exact: [], partial: [] };
  const keys = query.toLowerCase().replace(/\s/g, '');
  if (lexicon.syllables.length > 0) {
    yield* findSyllableMatches(
      lexicon,
      keys.replace(/(?!^)['’]/g, ''),
      matches,
    );
  } else {
    addRange(matches.exact, lexicon.findEntries(keys));
    addRange(matches.partial, lexicon.findPrefixEntries(keys));
  }
  for (const text of new Set(textForms)) {
    yield* findTextMatches(lexicon, text, matches);
  }
  const sortByCost = (indexes: number[]) =>
    indexes.sort(
      (left, right) => lexicon.getCost(left) - lexicon.getCost(right),
    );
  return [
    ...new Set([...sortByCost(matches.exact), ...sortByCost(matches.partial)]),
  ].slice(0, MAX_MATCH_COUNT);
}

/** The letters that codes start with, in the order of the entries. */
export function listLetterSections(lexicon: Lexicon): LetterSection[] {
  const { nodeChildStarts, nodeEntryStarts, nodeSymbols } = lexicon.sections;
  const sections: LetterSection[] = [];
  for (
    let node = nodeChildStarts[ROOT_NODE];
    node < nodeChildStarts[ROOT_NODE + 1];
    node++
  ) {
    const symbol = nodeSymbols[node];
    const [letter] = lexicon.syllables[symbol] ?? String.fromCharCode(symbol);
    if (/[a-z]/.test(letter) && letter !== sections.at(-1)?.letter) {
      sections.push({ letter, firstEntryIndex: nodeEntryStarts[node] });
    }
  }
  return sections;
}
