import type { Candidate } from '../../InputEngine';
import type { LearnedWords } from '../learning/LearnedWords';
import type { PathRanking } from './PathRanking';
import type { Path } from './paths';

/** The candidates of one input, without duplicate text: `leadingPaths`, then the rest of the ranking. */
export class CandidateIterator implements Iterator<Candidate> {
  private readonly texts = new Set<string>();
  private index = 0;

  /** All of `leadingPaths` but the last, which is the ranking's best path, are the user's earlier selections. */
  constructor(
    private readonly leadingPaths: readonly Path[],
    private readonly ranking: PathRanking,
    private readonly learnedWords: LearnedWords,
  ) {}

  next(): IteratorResult<Candidate> {
    const { leadingPaths, ranking, texts } = this;
    for (;;) {
      const path =
        this.index < leadingPaths.length
          ? leadingPaths[this.index]
          : ranking.findNextPath();
      if (path === null) {
        return { done: true, value: undefined };
      }
      const { text, words } = path;
      const isSelected = ++this.index < leadingPaths.length;
      if (!texts.has(text)) {
        texts.add(text);
        const isLearned = isSelected || this.learnedWords.hasText(text);
        return {
          done: false,
          value: {
            text,
            comment: '',
            keyCount: ranking.keyCount,
            words,
            isLearned,
          },
        };
      }
    }
  }
}
