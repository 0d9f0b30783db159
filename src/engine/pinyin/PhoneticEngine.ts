import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { LearningRepository } from '../../storage/repositories';
import {
  SEPARATOR_KEY,
  type Candidate,
  type Commit,
  type DecodeInput,
  type DecodeResult,
  type InputEngine,
} from '../InputEngine';
import { CandidateIterator } from './candidates/CandidateIterator';
import { PathRanking } from './candidates/PathRanking';
import { listSyllableEnds } from './candidates/paths';
import { WordReader } from './candidates/WordReader';
import type { SpellingLock } from './graph/graphTypes';
import { SpellingTrie } from './graph/SpellingTrie';
import { LanguageModel } from './LanguageModel';
import { EntryScorer } from './lattice/EntryScorer';
import { Lattice } from './lattice/Lattice';
import type { Column, SearchResources } from './lattice/latticeTypes';
import { RangeScorer } from './lattice/RangeScorer';
import { findSelectedPaths } from './learning/findSelectedPaths';
import { learnCommit } from './learning/learnCommit';
import { LearnedWords } from './learning/LearnedWords';
import { PLAIN_NOTATION, skipSeparators, type Notation } from './Notation';
import { getPinyinLexicon } from './pinyinLexicon';
import { LETTER_PROFILE, type SearchProfile } from './searchProfiles';

const LETTER_PATTERN = /^[a-z]$/;

export interface PhoneticEngineOptions {
  lexicons: LexiconCatalog;
  /** A lexicon of syllable codes: the built-in one or an imported one. */
  lexicon: Lexicon;
  /** The result of `compileSpellings`. */
  spellingTable: Lexicon;
  learning: LearningRepository;
  codeSpace: string;
  profile?: SearchProfile;
  notation?: Notation;
  correctsTypos?: boolean;
}

/** The sentence decoder of every phonetic scheme. */
export class PhoneticEngine implements InputEngine {
  private readonly resources: SearchResources;
  private readonly trie: SpellingTrie;
  private readonly lattice: Lattice;
  private readonly reader: WordReader;
  private readonly notation: Notation;

  constructor({
    lexicons,
    lexicon,
    spellingTable,
    learning,
    codeSpace,
    profile = LETTER_PROFILE,
    notation = PLAIN_NOTATION,
    correctsTypos = false,
  }: PhoneticEngineOptions) {
    const model = new LanguageModel(getPinyinLexicon(lexicons));
    this.resources = {
      lexicon,
      model,
      scorer:
        lexicon === model.lexicon
          ? new RangeScorer(model)
          : new EntryScorer(lexicon, model),
      learnedWords: new LearnedWords(learning, codeSpace, lexicon, model),
      profile,
    };
    this.trie = new SpellingTrie(spellingTable, lexicon);
    this.lattice = new Lattice(this.resources, this.trie, correctsTypos);
    this.reader = new WordReader(lexicon);
    this.notation = notation;
  }

  acceptsKey(key: string, keys: string): boolean {
    if (key === SEPARATOR_KEY) {
      return keys !== '' && !keys.endsWith(SEPARATOR_KEY);
    }
    // A tone digit or a `;` continues a syllable, but by itself it is text.
    const canStart =
      keys !== '' ||
      LETTER_PATTERN.test(key) ||
      this.trie.getRoot().getChildren().has(key.charCodeAt(0));
    return canStart && this.trie.hasKey(key);
  }

  shouldCommitBefore(): boolean {
    return false;
  }

  decode(input: DecodeInput): DecodeResult {
    const { resources, lattice } = this;
    const { learnedWords } = resources;
    const { keys, touchOffsets } = input;
    // The lattice keeps the offsets until the next call, so it gets a copy.
    lattice.setInput(
      {
        keys,
        touchOffsets: touchOffsets.concat(),
        locks: this.listLocks(input),
      },
      input.context,
    );
    const { endColumns, keyCount } = this.findEnd(keys);
    const ranking = new PathRanking(
      resources,
      lattice,
      this.reader,
      endColumns,
      keyCount,
    );
    const { bestPath } = ranking;
    let paths = bestPath === null ? [] : [bestPath];
    if (bestPath !== null && !learnedWords.isEmpty()) {
      paths = findSelectedPaths(learnedWords, endColumns, bestPath).concat(
        bestPath,
      );
    }
    const { keyLabels, rawText, spellingChoices } = this.notation.describeInput(
      input,
      {
        keyCharacters: lattice.graph.keys,
        syllableEnds:
          paths.length > 1 ? listSyllableEnds(paths[0]) : ranking.syllableEnds,
        words: paths[0]?.words ?? [],
      },
    );
    const candidates = new CandidateIterator(paths, ranking, learnedWords);
    return {
      keyLabels,
      rawText,
      spellingChoices,
      candidates,
      shouldAutoCommit: false,
    };
  }

  learnCommit(commit: Commit): void {
    learnCommit(this.resources.learnedWords, commit);
    this.lattice.clearColumns();
  }

  forgetCandidate({ words }: Candidate): void {
    this.resources.learnedWords.forgetText(
      words.map(word => word.text).join(''),
    );
    this.lattice.clearColumns();
  }

  /** Finds the columns after the last key that can be read; the keys after it stay in the composition. */
  private findEnd(keys: string): { endColumns: Column[]; keyCount: number } {
    const { resources, lattice } = this;
    for (let keyCount = keys.length; keyCount > 0; keyCount--) {
      const endColumns = [
        lattice.getColumn(keyCount),
        lattice.getCompletionColumn(keyCount),
      ];
      if (
        resources.profile.searchesInitials &&
        !lattice.startsWithExactWord(keyCount)
      ) {
        endColumns.push(lattice.buildInitialsColumn(keys.slice(0, keyCount)));
      }
      if (endColumns.some(({ states }) => states.length > 0)) {
        return { endColumns, keyCount };
      }
    }
    return { endColumns: [], keyCount: 0 };
  }

  private listLocks({
    keys,
    lockedSpellings,
  }: DecodeInput): SpellingLock[] | null {
    if (lockedSpellings.length === 0) {
      return null;
    }
    const locks: SpellingLock[] = [];
    let start = 0;
    for (const spelling of lockedSpellings) {
      start = skipSeparators(keys, start);
      const lock = {
        spelling,
        start,
        syllables: this.notation.findLockedSyllables?.(spelling) ?? [],
      };
      for (const end = start + spelling.length; start < end; start++) {
        locks[start] = lock;
      }
    }
    return locks;
  }
}
