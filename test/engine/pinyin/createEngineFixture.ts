import { readBundledFile } from '../../../scripts/support/bundledFiles';
import type {
  Candidate,
  DecodeInput,
  InputEngine,
} from '../../../src/engine/InputEngine';
import {
  createPinyinEngine,
  type PinyinEngineOptions,
} from '../../../src/engine/pinyin/createPinyinEngine';
import { LexiconCatalog } from '../../../src/lexicon/LexiconCatalog';
import { MemoryLearningRepository } from '../../../scripts/hermes/MemoryLearningRepository';

export const lexicons = new LexiconCatalog({
  mapBundledFile: readBundledFile,
  mapFile: readBundledFile,
});

/** Decodes `keys` and reads up to `candidateCount` candidates. */
export function decodeKeys(
  engine: InputEngine,
  keys: string,
  {
    candidateCount = 20,
    ...input
  }: Partial<DecodeInput> & { candidateCount?: number } = {},
) {
  const result = engine.decode({
    keys,
    touchOffsets: [],
    lockedSpellings: [],
    context: '',
    ...input,
  });
  const candidates: Candidate[] = [];
  for (
    let next = result.candidates.next();
    !next.done;
    next = result.candidates.next()
  ) {
    if (candidates.push(next.value) === candidateCount) {
      break;
    }
  }
  return {
    ...result,
    candidates,
    texts: candidates.map(({ text }) => text),
    composition: result.keyLabels.join(''),
  };
}

/** An engine over the bundled lexicon, with a fresh install's options. */
export function createEngineFixture(
  options: Partial<PinyinEngineOptions> = {},
): InputEngine {
  return createPinyinEngine({
    lexicons,
    learning: new MemoryLearningRepository(),
    spelling: 'full',
    fuzzyPairs: [],
    correctsTypos: true,
    ...options,
  });
}
