import { RARE_ENTRY_COST } from '../../engine/imported/importedFiles';
import { SPELLING_KINDS } from '../../engine/pinyin/spellings/Spelling';
import type { LexiconWriter } from '../../lexicon/LexiconWriter';
import type { Steps } from '../../lexicon/steps';
import type { DictEntry } from '../DictEntry';
import type { ImportTask } from '../ImportTask';
import { isSingleCharacter } from '../isSingleCharacter';
import { createSpeller } from '../rime/algebra/createSpeller';
import type { SchemePlan } from '../SchemePlan';
import type { EntryDatabase } from './EntryDatabase';

// A cost is logarithmic, so that the costs of a sentence's words add up, and fine enough to tell any two usual
// weights apart. Each demotion adds a tier, within which the weights keep their order.
const MAX_LOG_WEIGHT = 25;
const COST_PER_LOG_WEIGHT = 5e6;
const TIER_COST = 2 * MAX_LOG_WEIGHT * COST_PER_LOG_WEIGHT;

/** CJK Extension A, and the supplementary ideographic planes. */
const EXTENSION_CHARACTER = /[\u3400-\u4dbf\ud840-\ud8bf]/;

function convertWeightToCost(weight: number): number {
  const logWeight = Math.max(
    -MAX_LOG_WEIGHT,
    Math.min(Math.asinh(weight), MAX_LOG_WEIGHT),
  );
  return Math.round((MAX_LOG_WEIGHT - logWeight) * COST_PER_LOG_WEIGHT);
}

/** A table has no syllables to spell at run time, so its algebra becomes further entries. */
export function addTableEntries(
  task: ImportTask,
  database: EntryDatabase,
  writer: LexiconWriter,
  { algebra, ranking }: SchemePlan,
  sortsByWeight: boolean,
): Promise<void> {
  const spellCode = createSpeller(algebra);

  function* addEntries(entries: readonly DictEntry[]): Steps<void> {
    for (const { code, text, weight } of entries) {
      const isRare =
        ranking.putsRareCharactersLast && EXTENSION_CHARACTER.test(text);
      const isDemoted =
        !isRare && ranking.putsCharactersFirst && !isSingleCharacter(text);
      const cost =
        convertWeightToCost(sortsByWeight ? weight : 0) +
        (isDemoted ? TIER_COST : 0) +
        (isRare ? RARE_ENTRY_COST : 0);
      if (algebra.length === 0) {
        writer.addEntry(code, text, cost);
        continue;
      }
      for (const [keys, kind] of yield* spellCode(code)) {
        writer.addEntry(
          keys,
          text,
          cost + SPELLING_KINDS.indexOf(kind) * TIER_COST,
        );
      }
    }
  }

  return database.forEachBatch(task, entries =>
    task.runSteps(addEntries(entries)),
  );
}
