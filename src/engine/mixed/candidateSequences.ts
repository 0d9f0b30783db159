import type { Candidate } from '../InputEngine';

// These are plain iterators: a generator that wraps another one costs several times as much in Hermes.

const END: IteratorReturnResult<undefined> = { done: true, value: undefined };

/** Calls `readCandidate` until it returns null, and skips each candidate whose text has already appeared. */
export function createSequence(
  readCandidate: () => Candidate | null,
): Iterator<Candidate> {
  const texts = new Set<string>();
  return {
    next() {
      for (let value = readCandidate(); value; value = readCandidate()) {
        if (!texts.has(value.text)) {
          texts.add(value.text);
          return { done: false, value };
        }
      }
      return END;
    },
  };
}

export function readNext(source: Iterator<Candidate>): Candidate | null {
  const result = source.next();
  return result.done ? null : result.value;
}

export function readCandidates(
  source: Iterator<Candidate>,
  maxCount: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  while (candidates.length < maxCount) {
    const candidate = readNext(source);
    if (candidate === null) {
      break;
    }
    candidates.push(candidate);
  }
  return candidates;
}

/** Puts back the `leading` candidates that were read from `source`. No text can repeat, so none is compared. */
export function restoreCandidates(
  leading: readonly Candidate[],
  source: Iterator<Candidate>,
): Iterator<Candidate> {
  const leadingCount = leading.length;
  let index = 0;
  return {
    next: () =>
      index < leadingCount
        ? { done: false, value: leading[index++] }
        : source.next(),
  };
}

export function prependCandidates(
  leading: readonly Candidate[],
  source: Iterator<Candidate>,
): Iterator<Candidate> {
  let index = 0;
  return createSequence(() => leading[index++] ?? readNext(source));
}

/** A candidate that is inserted as it is: it has no words to convert or to learn. */
export function createLiteralCandidate(text: string, keys: string): Candidate {
  return {
    text,
    comment: '',
    keyCount: keys.length,
    words: [],
    isLearned: false,
  };
}

export function createPhraseCandidate(text: string, keys: string): Candidate {
  return { ...createLiteralCandidate(text, keys), isUserPhrase: true };
}
