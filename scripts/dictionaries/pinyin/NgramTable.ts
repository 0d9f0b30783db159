const WORD_ID_LIMIT = 2 ** 20;
const CAPACITY = 2 ** 22;
const SLOT_COUNT = 2 ** 23;

export const NO_NGRAM = -1;

/**
 * The n-grams of one order, numbered by insertion. A bigram's context is a word id; a trigram's is a bigram's index.
 * A hash table over typed arrays, because a `Map` of millions of keys is several times slower.
 */
export class NgramTable {
  count = 0;
  readonly contexts = new Int32Array(CAPACITY);
  readonly words = new Int32Array(CAPACITY);
  readonly probabilities = new Float64Array(CAPACITY);
  readonly backoffWeights = new Float64Array(CAPACITY).fill(1);
  private readonly slots = new Int32Array(SLOT_COUNT).fill(NO_NGRAM);

  findNgram(context: number, word: number): number {
    return this.slots[this.findSlot(context, word)];
  }

  /** Returns the n-gram's index, whether or not it is new. */
  addNgram(context: number, word: number): number {
    const slot = this.findSlot(context, word);
    if (this.slots[slot] === NO_NGRAM) {
      if (this.count === CAPACITY || word >= WORD_ID_LIMIT) {
        throw new RangeError(
          `addNgram: no room for word ${word} at count ${this.count}`,
        );
      }
      this.contexts[this.count] = context;
      this.words[this.count] = word;
      this.slots[slot] = this.count++;
    }
    return this.slots[slot];
  }

  private findSlot(context: number, word: number): number {
    const hash = Math.imul(context, 0x9e3779b1) ^ Math.imul(word, 0x85ebca6b);
    let slot = (hash ^ (hash >>> 15)) & (SLOT_COUNT - 1);
    for (;;) {
      const index = this.slots[slot];
      if (
        index === NO_NGRAM ||
        (this.contexts[index] === context && this.words[index] === word)
      ) {
        return slot;
      }
      slot = (slot + 1) & (SLOT_COUNT - 1);
    }
  }
}
