import { LexiconWriter } from '../../../lexicon/LexiconWriter';
import { forEachIndex, type Steps } from '../../../lexicon/steps';
import { SPELLING_KINDS, type Spelling } from './Spelling';

/** A spelling table is a lexicon whose codes are keys, whose texts are syllables and whose costs are kinds. */
export function* compileSpellings(
  spellings: readonly Spelling[],
): Steps<Uint8Array<ArrayBuffer>> {
  const writer = new LexiconWriter({ codeKind: 'characters' });
  yield* forEachIndex(spellings.length, index => {
    const { keys, syllable, kind } = spellings[index];
    writer.addEntry(keys, syllable, SPELLING_KINDS.indexOf(kind));
  });
  return yield* writer.compile();
}
