import type { Candidate, Word } from '../../InputEngine';
import {
  findPreferredWords,
  type PreferredWord,
} from '../learning/findPreferredWords';
import type { LearnedWords } from '../learning/LearnedWords';
import type { PathRanking } from './PathRanking';
import type { Path } from './paths';
import type { WordReader } from './WordReader';

/** Later sentences would only push the words, with which the user can fix the first one, out of sight. */
const MAX_SENTENCE_COUNT = 5;

/** The candidates of one input, without duplicate text: the user's earlier selections, then the ranking. */
export class CandidateIterator implements Iterator<Candidate> {
  /** The path and the words of the first candidate; null when there is none. */
  readonly first: { path: Path; words: readonly Word[] } | null = null;
  private readonly preferredWords: PreferredWord[] = [];
  private readonly texts = new Set<string>();
  private sentenceCount = 0;

  constructor(
    private readonly ranking: PathRanking,
    private readonly reader: WordReader,
    private readonly learnedWords: LearnedWords,
  ) {
    const { bestPath, endColumns } = ranking;
    if (bestPath === null) {
      return;
    }
    const words = reader.readWords(bestPath);
    if (!learnedWords.isEmpty()) {
      this.preferredWords = findPreferredWords(
        learnedWords,
        endColumns,
        bestPath,
        words,
      );
    }
    const [preferred] = this.preferredWords;
    this.first =
      preferred === undefined
        ? { path: bestPath, words }
        : { path: preferred.path, words: [preferred.word] };
  }

  next(): IteratorResult<Candidate> {
    for (;;) {
      const preferred = this.preferredWords.shift();
      const words =
        preferred === undefined ? this.readNextWords() : [preferred.word];
      if (words === null) {
        return { done: true, value: undefined };
      }
      let text = '';
      let isLearned = preferred !== undefined;
      for (let index = 0, count = words.length; index < count; index++) {
        text += words[index].text;
        isLearned ||= count === 1 && this.learnedWords.hasText(text);
      }
      if (
        !this.texts.has(text) &&
        (words.length === 1 || ++this.sentenceCount <= MAX_SENTENCE_COUNT)
      ) {
        this.texts.add(text);
        const { keyCount } = this.ranking;
        return {
          done: false,
          value: { text, comment: '', keyCount, words, isLearned },
        };
      }
    }
  }

  private readNextWords(): readonly Word[] | null {
    const path = this.ranking.findNextPath();
    return path === null ? null : this.reader.readWords(path);
  }
}
