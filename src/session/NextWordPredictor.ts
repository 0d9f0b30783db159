import type { LearningRepository } from '../storage/repositories';
import type { CandidateItem } from './sessionState';

const PREDICTION_COUNT = 5;

/** The language model conditions on two words. */
const CONTEXT_WORD_COUNT = 2;

interface Prediction extends CandidateItem {
  /** `text` in the dictionary's script. */
  word: string;
}

interface PredictorDependencies {
  learning: LearningRepository;
  predictBuiltinWords(context: string, limit: number): string[];
  convertWord(word: string): string;
}

/** Follows the run of words that the user has just committed, and suggests the next one. */
export class NextWordPredictor {
  predictions: readonly Prediction[] = [];
  private recentWords: readonly string[] = [];

  constructor(private readonly dependencies: PredictorDependencies) {}

  getPreviousWord(): string | null {
    return this.recentWords.at(-1) ?? null;
  }

  getContext(): string {
    return this.recentWords.join('');
  }

  appendWords(words: readonly string[], canLearn: boolean): void {
    for (const word of words) {
      const previousWord = this.getPreviousWord();
      if (canLearn && previousWord !== null) {
        this.dependencies.learning.recordAssociation(previousWord, word);
      }
      this.recentWords = [...this.recentWords, word].slice(-CONTEXT_WORD_COUNT);
    }
    this.updatePredictions();
  }

  resetWords(): void {
    this.recentWords = [];
    this.predictions = [];
  }

  updatePredictions(): void {
    const previousWord = this.getPreviousWord();
    if (previousWord === null) {
      return;
    }
    const { learning, predictBuiltinWords, convertWord } = this.dependencies;
    const learnedWords = learning
      .findAssociations(previousWord, PREDICTION_COUNT)
      .map(association => association.next);
    const builtinWords =
      learnedWords.length < PREDICTION_COUNT
        ? predictBuiltinWords(this.getContext(), PREDICTION_COUNT)
        : [];
    this.predictions = [...new Set([...learnedWords, ...builtinWords])]
      .slice(0, PREDICTION_COUNT)
      .map(word => ({
        word,
        text: convertWord(word),
        comment: '',
        isLearned: learnedWords.includes(word),
      }));
  }
}
