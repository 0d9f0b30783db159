import { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import { runSteps } from '../../lexicon/steps';
import type { FuzzyPair } from '../../storage/models';
import type { LearningRepository } from '../../storage/repositories';
import type { InputEngine } from '../InputEngine';
import { PhoneticEngine } from './PhoneticEngine';
import { getPinyinLexicon } from './pinyinLexicon';
import { DOUBLE_PINYIN_PROFILE, NINE_KEY_PROFILE } from './searchProfiles';
import { compileSpellings } from './spellings/compileSpellings';
import { listFullPinyinSpellings } from './spellings/fullPinyin';
import { createFuzzySyllableLister } from './spellings/fuzzySyllables';
import { listNineKeySpellings } from './spellings/nineKey';
import { NineKeyNotation } from './spellings/NineKeyNotation';
import type { Spelling } from './spellings/Spelling';
import {
  createZiranmaNotation,
  listZiranmaSpellings,
} from './spellings/ziranma';

/** The built-in Pinyin schemes share what they learn. */
const PINYIN_CODE_SPACE = 'pinyin';

export interface PinyinEngineOptions {
  lexicons: LexiconCatalog;
  learning: LearningRepository;
  spelling: 'full' | 'nineKey' | 'ziranma';
  fuzzyPairs: readonly FuzzyPair[];
  /** Has no effect on nine-key, whose keys are large. */
  correctsTypos: boolean;
}

function createSpellingTable(spellings: readonly Spelling[]): Lexicon {
  return new Lexicon(
    runSteps(compileSpellings(spellings)).buffer,
    'spelling table',
  );
}

export function createPinyinEngine({
  lexicons,
  learning,
  spelling,
  fuzzyPairs,
  correctsTypos,
}: PinyinEngineOptions): InputEngine {
  const listFuzzySyllables = createFuzzySyllableLister(fuzzyPairs);
  const lexicon = getPinyinLexicon(lexicons);
  const common = { lexicons, lexicon, learning, codeSpace: PINYIN_CODE_SPACE };
  switch (spelling) {
    case 'full':
      return new PhoneticEngine({
        ...common,
        spellingTable: createSpellingTable(
          listFullPinyinSpellings(listFuzzySyllables),
        ),
        correctsTypos,
      });
    case 'ziranma':
      return new PhoneticEngine({
        ...common,
        spellingTable: createSpellingTable(
          listZiranmaSpellings(listFuzzySyllables),
        ),
        profile: DOUBLE_PINYIN_PROFILE,
        notation: createZiranmaNotation(listFuzzySyllables),
        correctsTypos,
      });
    case 'nineKey': {
      const spellingTable = createSpellingTable(
        listNineKeySpellings(listFuzzySyllables),
      );
      return new PhoneticEngine({
        ...common,
        spellingTable,
        profile: NINE_KEY_PROFILE,
        notation: new NineKeyNotation(
          lexicon,
          spellingTable,
          listFuzzySyllables,
        ),
      });
    }
  }
}
