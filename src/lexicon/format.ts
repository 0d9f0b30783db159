// The container of every compiled dictionary. docs/dictionaries.md describes the layout.

/** The ASCII bytes `TQLX`, read as a little-endian integer. */
export const MAGIC_NUMBER = 0x584c5154;
export const FORMAT_VERSION = 1;

/** The header's 32-bit fields: magic number, version, file length in bytes, section count. */
export const HEADER_FIELD_COUNT = 4;
/** A section descriptor's 32-bit fields: byte offset, element count, bytes an element. */
export const DESCRIPTOR_FIELD_COUNT = 3;
export const FIELD_BYTE_COUNT = 4;

/** In file order. A file may end before the last name; the remaining sections are then empty. */
export const SECTION_NAMES = [
  'syllableCharacters',
  'nodeSymbols',
  'nodeChildStarts',
  'nodeEntryStarts',
  'nodeEntryCounts',
  'nodeBestCosts',
  'entryCosts',
  'entryWordIds',
  'textStarts',
  'textCharacters',
  'textHashSlots',
  'wordEntries',
  'wordCosts',
  'wordBackoffCosts',
  'bigramStarts',
  'bigrams',
  'contextStarts',
  'contexts',
  'trigramStarts',
  'trigrams',
  'nodeWordStarts',
  'wordVectorIndexes',
  'historyVectors',
  'followingVectors',
] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type UintArray = Uint8Array | Uint16Array | Uint32Array;
export type Sections = Record<SectionName, UintArray>;

export const SYLLABLE_SEPARATOR = ' ';
export const ROOT_NODE = 0;
/** The result of a search for a node or a symbol that does not exist. */
export const NOT_FOUND = -1;
/** The word id of an entry that the language model lacks. */
export const UNKNOWN_WORD_ID = 0;

/** Cost units in a factor of ten of probability. */
export const COST_PER_DECADE = 25;

export function convertProbabilityToCost(probability: number): number {
  return Math.round(-COST_PER_DECADE * Math.log10(probability));
}

export function convertCostToProbability(cost: number): number {
  return 10 ** (-cost / COST_PER_DECADE);
}

export function getArrayConstructor(elementByteCount: number) {
  if (elementByteCount === 1) {
    return Uint8Array;
  }
  return elementByteCount === 2 ? Uint16Array : Uint32Array;
}

export function decodeText(
  characters: UintArray,
  start: number,
  end: number,
): string {
  let text = '';
  for (let index = start; index < end; index++) {
    text += String.fromCharCode(characters[index]);
  }
  return text;
}

/** The first slot to probe for `text` in a hash table of `slotCount` slots (FNV-1a). */
export function getTextSlot(text: string, slotCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) % slotCount;
}
