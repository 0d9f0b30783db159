import {
  createPhraseEncoder,
  type EncoderRule,
  type PhraseEncoder,
} from '../../../engine/table/encodePhrase';
import { ImportError } from '../../ImportError';
import { MAX_RULE_COUNT, MAX_ENCODED_CHARACTER_COUNT } from '../../limits';
import { translateWholePattern } from '../algebra/translatePattern';
import {
  getList,
  getNumber,
  getString,
  getStrings,
  type ConfigNode,
} from '../config/ConfigNode';
import { CharacterCodes } from './CharacterCodes';

interface RowEncoder {
  characterCodes: CharacterCodes;
  /** Empty when a character has no code or no rule covers the length. */
  encodeText(text: string): string[];
}

/** librime's limit on the codes of one phrase. */
const MAX_COMBINATION_COUNT = 32;

function readEncoderRules(header: ConfigNode): EncoderRule[] {
  return getList(header, 'encoder/rules').map(rule => {
    const length = getNumber(rule, 'length_equal');
    return {
      minLength: length || getNumber(rule, 'length_in_range/@0'),
      maxLength: length || getNumber(rule, 'length_in_range/@1'),
      formula: getString(rule, 'formula'),
    };
  });
}

function createCodeJoiner(
  header: ConfigNode,
  joinsSyllables: boolean,
): PhraseEncoder {
  const rules = readEncoderRules(header);
  if (rules.length === 0) {
    return codes => (joinsSyllables ? codes.join(' ') : null);
  }
  try {
    return createPhraseEncoder(rules, getString(header, 'encoder/tail_anchor'));
  } catch {
    const formulas = rules.map(({ formula }) => formula).join(', ');
    throw new ImportError('invalidRule', formulas);
  }
}

/** The combination with this index, in which the choice for the last character varies fastest. */
function selectCodes(choices: readonly (readonly string[])[], index: number) {
  const codes = new Array<string>(choices.length);
  let remainder = index;
  for (let position = choices.length - 1; position >= 0; position--) {
    const { length } = choices[position];
    codes[position] = choices[position][remainder % length];
    remainder = Math.floor(remainder / length);
  }
  return codes;
}

/** Encodes by the header's formulas or, without them and when `joinsSyllables`, by joining the readings. */
export function createRowEncoder(
  header: ConfigNode,
  joinsSyllables: boolean,
): RowEncoder {
  const patterns = getStrings(header, 'encoder/exclude_patterns');
  if (
    patterns.length + getList(header, 'encoder/rules').length >
    MAX_RULE_COUNT
  ) {
    throw new ImportError('algebraTooLarge');
  }
  const exclusions = patterns.map(
    pattern => new RegExp(translateWholePattern(pattern)),
  );
  const characterCodes = new CharacterCodes(code =>
    exclusions.some(exclusion => exclusion.test(code)),
  );
  const joinCodes = createCodeJoiner(header, joinsSyllables);

  function encodeText(text: string): string[] {
    const choices: (readonly string[])[] = [];
    let combinationCount = 1;
    for (const character of text) {
      const codes = characterCodes.getCodes(character);
      combinationCount *= codes.length;
      if (
        choices.push(codes) > MAX_ENCODED_CHARACTER_COUNT ||
        codes.length === 0
      ) {
        return [];
      }
    }
    const results: string[] = [];
    const count = Math.min(combinationCount, MAX_COMBINATION_COUNT);
    for (let index = 0; index < count; index++) {
      const code = joinCodes(selectCodes(choices, index));
      if (code !== null && !results.includes(code)) {
        results.push(code);
      }
    }
    return results;
  }

  return { characterCodes, encodeText };
}
