import {
  BOUNDARY_WORD_ID,
  FIRST_WORD_ID,
} from '../../../src/engine/pinyin/modelFormat';
import { UNKNOWN_WORD_ID, type Sections } from '../../../src/lexicon/format';
import { Lexicon } from '../../../src/lexicon/Lexicon';
import { LexiconWriter } from '../../../src/lexicon/LexiconWriter';
import { runSteps } from '../../../src/lexicon/steps';
import type { BackoffModel } from './BackoffModel';
import {
  encodeBackoffWeight,
  encodeProbability,
  packNgrams,
  type NumberedReading,
} from './packNgrams';
import type { PackedVectors } from './packVectors';
import type { Vocabulary } from './Vocabulary';

function writeLexicon(
  vocabulary: Vocabulary,
  textFrequencies: Float64Array,
  getWordId: (word: number) => number,
  modelSections?: Partial<Sections>,
): Uint8Array<ArrayBuffer> {
  const writer = new LexiconWriter({
    codeKind: 'syllables',
    indexesText: true,
  });
  vocabulary.readings.forEach((readings, word) => {
    for (const [code, probability] of readings) {
      const cost = encodeProbability(textFrequencies[word] * probability);
      writer.addEntry(code, vocabulary.texts[word], cost, getWordId(word));
    }
  });
  return runSteps(writer.compile(modelSections));
}

/**
 * Numbers the entries in the order of their trie nodes, so that the words of sibling nodes have consecutive ids,
 * and within a node by unigram cost.
 */
function numberWords(
  draft: Lexicon,
  vocabulary: Vocabulary,
  model: BackoffModel,
) {
  const nodeCount = draft.sections.nodeSymbols.length;
  const wordCount = FIRST_WORD_ID + draft.entryCount;
  const nodeWordStarts = new Uint32Array(nodeCount + 1).fill(wordCount);
  const wordEntries = new Uint32Array(wordCount);
  const wordCosts = new Uint8Array(wordCount);
  const wordBackoffCosts = new Uint8Array(wordCount).fill(
    encodeBackoffWeight(1),
  );
  const readings: NumberedReading[][] = vocabulary.texts.map(() => []);
  const addWord = (word: number, wordId: number, probability: number) => {
    readings[word].push({ wordId, probability });
    wordCosts[wordId] = encodeProbability(
      model.unigramProbabilities[word] * probability,
    );
    wordBackoffCosts[wordId] = encodeBackoffWeight(
      model.unigramBackoffWeights[word],
    );
  };

  addWord(BOUNDARY_WORD_ID, BOUNDARY_WORD_ID, 1);
  let wordId = FIRST_WORD_ID;
  for (let node = 0; node < nodeCount; node++) {
    nodeWordStarts[node] = wordId;
    const { start, end } = draft.getNodeEntries(node);
    const entries = Array.from({ length: end - start }, (_, offset) => {
      const entry = start + offset;
      const word = draft.getWordId(entry);
      const probability =
        vocabulary.readings[word].get(draft.getCode(entry)) ?? 0;
      const unigramProbability = model.unigramProbabilities[word] * probability;
      return { entry, word, probability, unigramProbability };
    });
    entries.sort(
      (left, right) => right.unigramProbability - left.unigramProbability,
    );
    for (const { entry, word, probability } of entries) {
      wordEntries[wordId] = entry;
      addWord(word, wordId++, probability);
    }
  }
  for (const wordReadings of readings) {
    wordReadings.sort((left, right) => right.probability - left.probability);
  }
  return {
    readings,
    sections: { nodeWordStarts, wordEntries, wordCosts, wordBackoffCosts },
  };
}

export function compilePinyinLexicon(
  vocabulary: Vocabulary,
  model: BackoffModel,
  textFrequencies: Float64Array,
  { vectorIndexes, ...vectors }: PackedVectors,
): Uint8Array {
  // Word ids follow the trie's layout, so a draft is compiled first, with the vocabulary's ids in their place.
  const draftBytes = writeLexicon(vocabulary, textFrequencies, word => word);
  const draft = new Lexicon(draftBytes.buffer, 'draft');
  const { readings, sections } = numberWords(draft, vocabulary, model);
  const wordCount = sections.wordCosts.length;
  const wordVectorIndexes = new Uint32Array(wordCount);
  readings.forEach((wordReadings, word) =>
    wordReadings.forEach(({ wordId }) => {
      wordVectorIndexes[wordId] = vectorIndexes[word];
    }),
  );
  return writeLexicon(
    vocabulary,
    textFrequencies,
    word => readings[word][0]?.wordId ?? UNKNOWN_WORD_ID,
    {
      ...sections,
      ...packNgrams(model, readings, wordCount),
      wordVectorIndexes,
      ...vectors,
    },
  );
}
