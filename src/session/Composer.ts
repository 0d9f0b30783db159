import {
  MAX_COMPOSITION_KEY_COUNT,
  SEPARATOR_KEY,
  type Candidate,
  type DecodeResult,
  type InputEngine,
  type Selection,
  type TouchOffset,
} from '../engine/InputEngine';
import { joinWordTexts } from '../engine/mixed/joinWordTexts';
import { CandidateList } from './CandidateList';
import { KeySequence } from './KeySequence';
import { EMPTY_COMPOSITION, type CompositionState } from './sessionState';
import { truncateSentence } from './truncateSentence';

/** Enough to fill the candidate bar of a phone. */
export const FIRST_PAGE_SIZE = 8;

interface ComposerOutput {
  /** The end of the text before the composition. */
  getContext(): string;
  /** Inserts the selections followed by `rawText`. Returns false when the target refuses the text. */
  commitText(selections: readonly Selection[], rawText: string): boolean;
}

interface Decoding {
  result: DecodeResult;
  candidates: CandidateList;
  highlightedIndex: number;
}

/** One composition over any engine. When the output refuses a commit, the composition stays. */
export class Composer {
  private readonly sequence = new KeySequence();
  private decoding: Decoding | null = null;

  constructor(
    private readonly engine: InputEngine,
    private readonly output: ComposerOutput,
  ) {}

  isComposing(): boolean {
    return this.decoding !== null;
  }

  getKeysBeforeCaret(): string {
    return this.sequence.getKeysBeforeCaret();
  }

  acceptsKey(key: string): boolean {
    return this.engine.acceptsKey(key, this.getKeysBeforeCaret());
  }

  typeKey(key: string, touchOffset: TouchOffset | null): void {
    // The keys that a partial selection leaves are part of a sentence, not a code of their own.
    if (
      this.isComposing() &&
      this.sequence.getSelections().length === 0 &&
      this.engine.shouldCommitBefore(key, this.sequence.getRemainingKeys()) &&
      !this.commitAll()
    ) {
      return;
    }
    if (
      this.sequence.getKeyCount() >= MAX_COMPOSITION_KEY_COUNT &&
      !this.commitLeadingWords()
    ) {
      return;
    }
    if (this.acceptsKey(key)) {
      this.sequence.insertKey(key, touchOffset);
      this.decodeKeys();
    }
    if (this.decoding?.result.shouldAutoCommit) {
      this.selectCandidate(0);
    }
  }

  deleteBackward(): void {
    this.sequence.deleteBackward();
    this.decodeKeys();
  }

  selectCandidate(index: number): void {
    const candidate = this.decoding?.candidates.items[index];
    if (candidate === undefined) {
      return;
    }
    const selection = this.createSelection(candidate, index > 0);
    if (selection.keys === this.sequence.getRemainingKeys()) {
      this.commitSelections([selection], '');
    } else {
      this.sequence.addSelection(selection);
      this.decodeKeys();
    }
  }

  /** Space: selects the highlighted candidate, or commits the letters when there is none. */
  selectHighlighted(): void {
    if (this.decoding?.candidates.items.length === 0) {
      this.commitRawText();
    } else if (this.decoding) {
      this.selectCandidate(this.decoding.highlightedIndex);
    }
  }

  /** Commits the highlighted candidate, then the letters that it leaves. Returns false when the composition stays. */
  commitAll(): boolean {
    this.selectHighlighted();
    return (
      this.decoding === null ||
      (this.sequence.getSelections().length > 0 && this.commitRawText())
    );
  }

  commitRawText(): boolean {
    return (
      this.decoding === null ||
      this.commitSelections([], this.decoding.result.rawText)
    );
  }

  forgetCandidate(index: number): void {
    const candidate = this.decoding?.candidates.items[index];
    if (candidate !== undefined) {
      this.engine.forgetCandidate(candidate);
      this.decodeKeys();
    }
  }

  highlightCandidate(index: number): void {
    this.loadCandidates(index + FIRST_PAGE_SIZE);
    if (this.decoding) {
      this.decoding.highlightedIndex = Math.max(
        0,
        Math.min(index, this.decoding.candidates.items.length - 1),
      );
    }
  }

  loadCandidates(candidateCount: number): void {
    this.decoding?.candidates.loadItems(candidateCount);
  }

  setCaretIndex(caretIndex: number): void {
    this.sequence.setCaretIndex(caretIndex);
  }

  lockSpelling(spelling: string): void {
    if (this.decoding?.result.spellingChoices.includes(spelling)) {
      this.sequence.lockSpelling(spelling);
      this.decodeKeys();
    }
  }

  clearKeys(): void {
    this.sequence.keepLastKeys(0);
    this.decoding = null;
  }

  getState(): CompositionState {
    if (this.decoding === null) {
      return EMPTY_COMPOSITION;
    }
    const { result, candidates, highlightedIndex } = this.decoding;
    return {
      selectedText: this.sequence
        .getSelections()
        .reduce((text, { candidate }) => text + candidate.text, ''),
      keyLabels: result.keyLabels,
      caretIndex: this.sequence.getCaretIndex(),
      candidateKind: 'conversion',
      candidates: candidates.items,
      hasMoreCandidates: candidates.hasMore,
      highlightedIndex: candidates.items.length > 0 ? highlightedIndex : -1,
      spellingChoices: result.spellingChoices,
    };
  }

  /** The selection also consumes the separators after the candidate, since no composition starts with one. */
  private createSelection(
    candidate: Candidate,
    isExplicit: boolean,
  ): Selection {
    const keys = this.sequence.getRemainingKeys();
    let keyCount = candidate.keyCount;
    while (
      keys[keyCount] === SEPARATOR_KEY &&
      !this.engine.acceptsKey(SEPARATOR_KEY, '')
    ) {
      keyCount += 1;
    }
    return { keys: keys.slice(0, keyCount), candidate, isExplicit };
  }

  /** At the key limit: commits the start of the first candidate and keeps the remaining keys. */
  private commitLeadingWords(): boolean {
    const sentence = this.decoding?.candidates.items[0];
    if (!this.decoding || sentence === undefined) {
      return this.commitRawText();
    }
    const selection = this.createSelection(
      truncateSentence(sentence, this.decoding.result.keyLabels),
      false,
    );
    return this.commitSelections(
      [selection],
      '',
      this.sequence.getRemainingKeys().length - selection.keys.length,
    );
  }

  private commitSelections(
    lastSelections: readonly Selection[],
    rawText: string,
    keptKeyCount = 0,
  ): boolean {
    const isAccepted = this.output.commitText(
      [...this.sequence.getSelections(), ...lastSelections],
      rawText,
    );
    if (isAccepted) {
      this.sequence.keepLastKeys(keptKeyCount);
      this.decodeKeys();
    }
    return isAccepted;
  }

  private decodeKeys(): void {
    const keys = this.sequence.getRemainingKeys();
    if (keys === '') {
      this.clearKeys();
      return;
    }
    const result = this.engine.decode({
      keys,
      selectedKeys: this.sequence.getSelectedKeys(),
      touchOffsets: this.sequence.getRemainingTouchOffsets(),
      lockedSpellings: this.sequence.getLockedSpellings(),
      context: this.sequence
        .getSelections()
        .reduce(
          (text, { candidate }) => text + joinWordTexts(candidate.words),
          this.output.getContext(),
        ),
    });
    const candidates = new CandidateList(result.candidates);
    candidates.loadItems(FIRST_PAGE_SIZE);
    this.decoding = { result, candidates, highlightedIndex: 0 };
  }
}
