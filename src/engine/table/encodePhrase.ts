export interface EncoderRule {
  /** The range of phrase lengths, in characters, to which `formula` applies. */
  minLength: number;
  maxLength: number;
  /**
   * Rime's notation: pairs such as `AaAbZa`, in which the capital selects a character and the small letter one of its
   * keys. A to T count from the start, Z down to U from the end.
   */
  formula: string;
}

/** Returns null when no rule covers the number of characters. */
export type PhraseEncoder = (
  characterCodes: readonly string[],
) => string | null;

/** A negative index counts from the end. */
interface KeyReference {
  characterIndex: number;
  keyIndex: number;
}

const FORMULA_PATTERN = /^(?:[A-Z][a-z])+$/;
const LETTER_COUNT = 26;
const FORWARD_LETTER_COUNT = 20;

function parseIndex(letter: string): number {
  const index = letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0);
  return index < FORWARD_LETTER_COUNT ? index : index - LETTER_COUNT;
}

function parseFormula(formula: string): KeyReference[] {
  if (!FORMULA_PATTERN.test(formula)) {
    throw new RangeError(
      `createPhraseEncoder: formula "${formula}" is not a sequence of pairs such as Aa`,
    );
  }
  return Array.from({ length: formula.length / 2 }, (_, pairIndex) => ({
    characterIndex: parseIndex(formula[2 * pairIndex]),
    keyIndex: parseIndex(formula[2 * pairIndex + 1]),
  }));
}

/** The index after the last key of the part that holds key `keyIndex`, or after the last part. */
function findPartEnd(parts: readonly string[], keyIndex: number): number {
  let end = 0;
  for (const part of parts) {
    end += part.length;
    if (end > keyIndex) {
      break;
    }
  }
  return end;
}

function applyFormula(
  references: readonly KeyReference[],
  characterParts: readonly (readonly string[])[],
): string {
  let code = '';
  let lastCharacterIndex = -1;
  let lastKeyIndex = -1;
  let lastReference: KeyReference | null = null;
  for (const reference of references) {
    const countsCharactersBackward = reference.characterIndex < 0;
    const characterIndex = countsCharactersBackward
      ? characterParts.length + reference.characterIndex
      : reference.characterIndex;
    const parts: readonly string[] | undefined = characterParts[characterIndex];
    if (
      parts === undefined ||
      (countsCharactersBackward && characterIndex < lastCharacterIndex)
    ) {
      continue;
    }
    const nextKeyIndex =
      characterIndex === lastCharacterIndex ? lastKeyIndex + 1 : 0;
    const keyIndex =
      reference.keyIndex < 0
        ? findPartEnd(parts, nextKeyIndex) + reference.keyIndex
        : reference.keyIndex;
    const isRepeatedPair =
      reference.characterIndex === lastReference?.characterIndex &&
      reference.keyIndex === lastReference.keyIndex;
    // Counting from the end of a short code can reach a key that the formula has already taken.
    const isKeyTaken =
      (countsCharactersBackward || reference.keyIndex < 0) &&
      keyIndex < nextKeyIndex &&
      !isRepeatedPair;
    const key = parts.join('').charAt(keyIndex);
    if (key !== '' && !isKeyTaken) {
      code += key;
      lastCharacterIndex = characterIndex;
      lastKeyIndex = keyIndex;
      lastReference = reference;
    }
  }
  return code;
}

/**
 * Derives a phrase's code from its characters' codes. `tailAnchor` divides a character's code into parts, and a key
 * index that counts from the end then refers to the end of the current part.
 */
export function createPhraseEncoder(
  rules: readonly EncoderRule[],
  tailAnchor = '',
): PhraseEncoder {
  const parsedRules = rules.map(rule => ({
    ...rule,
    references: parseFormula(rule.formula),
  }));
  return characterCodes => {
    const characterParts = characterCodes.map(code =>
      tailAnchor === '' ? [code] : code.split(tailAnchor),
    );
    const { length } = characterCodes;
    for (const { minLength, maxLength, references } of parsedRules) {
      const code =
        length >= minLength && length <= maxLength
          ? applyFormula(references, characterParts)
          : '';
      if (code !== '') {
        return code;
      }
    }
    return null;
  };
}
