import {
  MAX_REWRITTEN_LENGTH,
  compileRewrite,
} from '../../../engine/imported/rewriteRules';
import {
  SPELLING_KINDS,
  type SpellingKind,
} from '../../../engine/pinyin/spellings/Spelling';
import type { Steps } from '../../../lexicon/steps';
import { ImportError } from '../../ImportError';
import {
  MAX_DERIVED_SPELLING_COUNT,
  MAX_SPELLINGS_PER_CODE,
} from '../../limits';
import type { AlgebraRule } from './parseRules';

/** The kind of each way to type one code, by its keys. */
export type Spellings = Map<string, SpellingKind>;

type Speller = (code: string) => Steps<Spellings>;

/** Rule applications between two pauses. */
const STEP_SIZE = 200;

function hasLowerPriority(kind: SpellingKind, other: SpellingKind): boolean {
  return SPELLING_KINDS.indexOf(kind) > SPELLING_KINDS.indexOf(other);
}

/** When two rules give the same keys, the kind of higher priority is kept. An erased spelling has no keys. */
function addSpelling(spellings: Spellings, keys: string, kind: SpellingKind) {
  const existingKind = spellings.get(keys);
  if (
    keys !== '' &&
    (existingKind === undefined || hasLowerPriority(existingKind, kind))
  ) {
    spellings.set(keys, kind);
  }
  if (
    spellings.size > MAX_SPELLINGS_PER_CODE ||
    keys.length > MAX_REWRITTEN_LENGTH
  ) {
    throw new ImportError('algebraTooLarge');
  }
}

/** Applies `rules` in order to one syllable or table code at a time, and throws when their output exceeds the spelling limits. */
export function createSpeller(rules: readonly AlgebraRule[]): Speller {
  const operations = rules.map(({ rewrite, derivedKind }) => ({
    rewriteKeys: compileRewrite(rewrite),
    derivedKind,
  }));
  let applicationCount = 0;
  let derivedCount = 0;

  return function* spellCode(code) {
    const spellings: Spellings = new Map([[code, 'normal']]);
    for (const { rewriteKeys, derivedKind } of operations) {
      const changes: [keys: string, newKeys: string, kind: SpellingKind][] = [];
      spellings.forEach((kind, keys) => {
        const newKeys = rewriteKeys(keys);
        if (newKeys !== keys) {
          changes.push([keys, newKeys, kind]);
        }
      });
      if (derivedKind === null) {
        changes.forEach(([keys]) => spellings.delete(keys));
      }
      for (const [, newKeys, kind] of changes) {
        const newKind = derivedKind ?? kind;
        addSpelling(
          spellings,
          newKeys,
          hasLowerPriority(kind, newKind) ? kind : newKind,
        );
      }
      applicationCount += spellings.size + 1;
      if (applicationCount >= STEP_SIZE) {
        applicationCount = 0;
        yield;
      }
    }
    derivedCount += Math.max(0, spellings.size - 1);
    if (derivedCount > MAX_DERIVED_SPELLING_COUNT) {
      throw new ImportError('algebraTooLarge');
    }
    return spellings;
  };
}
