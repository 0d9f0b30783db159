import type { LearningRepository } from '../../../storage/repositories';
import type { LanguageModel } from '../LanguageModel';
import { FIRST_WORD_ID } from '../modelFormat';

const LOADED_ASSOCIATION_COUNT = 600;
/** The associations are read again when learning has added this many, which bounds the heap. */
const MAX_ASSOCIATION_COUNT = 3000;

/** A word's probability grows by `WEIGHT` × its count after a word ÷ (all counts after that word + `PRIOR`). */
const WEIGHT = 0.15;
const PRIOR = 5;
/** Taken off each count: a pair that was typed once, perhaps by mistake, says little. */
const DISCOUNT = 0.85;

interface Followers {
  counts: Map<string, number>;
  totalCount: number;
}

/** Which words the user has recently typed after which. */
export class RecentAssociations {
  private readonly followersByText = new Map<string, Followers>();
  private associationCount = 0;
  private lastWordId = 0;
  private lastFollowers: Followers | undefined;

  constructor(
    private readonly repository: LearningRepository,
    private readonly model: LanguageModel,
  ) {
    this.loadAssociations();
  }

  getProbability(previousWordId: number, text: string): number {
    if (previousWordId !== this.lastWordId) {
      this.lastWordId = previousWordId;
      this.lastFollowers =
        previousWordId < FIRST_WORD_ID
          ? undefined
          : this.followersByText.get(this.model.getWordText(previousWordId));
    }
    const followers = this.lastFollowers;
    return followers === undefined
      ? 0
      : (WEIGHT * Math.max(0, (followers.counts.get(text) ?? 0) - DISCOUNT)) /
          (followers.totalCount + PRIOR);
  }

  addAssociation(previous: string, next: string, count: number): void {
    if (this.associationCount >= MAX_ASSOCIATION_COUNT) {
      this.loadAssociations();
    }
    const followers = this.followersByText.get(previous) ?? {
      counts: new Map(),
      totalCount: 0,
    };
    const oldCount = followers.counts.get(next) ?? 0;
    followers.counts.set(next, oldCount + count);
    followers.totalCount += count;
    this.followersByText.set(previous, followers);
    this.associationCount += oldCount === 0 ? 1 : 0;
    this.lastWordId = 0;
    this.lastFollowers = undefined;
  }

  private loadAssociations(): void {
    this.followersByText.clear();
    this.associationCount = 0;
    for (const {
      previous,
      next,
      count,
    } of this.repository.listRecentAssociations(LOADED_ASSOCIATION_COUNT)) {
      this.addAssociation(previous, next, count);
    }
  }
}
