import type { BufferController } from '../buffer/BufferController';
import type { TouchOffset } from '../engine/InputEngine';
import type { ReadableStore } from '../services/Store';
import type {
  CompositionState,
  ModeState,
  ReturnBehavior,
} from './sessionState';

export interface KeyboardSession {
  readonly composition: ReadableStore<CompositionState>;
  readonly mode: ReadableStore<ModeState>;
  readonly buffer: BufferController;
  /** A character key: composes when the engine accepts it, else commits first. Applies Shift and, in Chinese schemes, maps ASCII punctuation to Chinese (`,` to `，`; `.` stays after a digit). Nine-key: `1` is the separator. */
  typeCharacter(character: string, touchOffset?: TouchOffset): void;
  /** Commits the composition, then inserts `text` literally (symbols, digits, emoji). */
  typeText(text: string): void;
  /** Inserts both and leaves the caret between them. */
  typePair(opening: string, closing: string): void;
  /** A resolved chord's output: letters compose as one syllable with fixed boundaries; other text is inserted. */
  typeChord(output: string): void;
  typeSpace(): void;
  /** A repeat stops at the end of the composition that was present at the first press. */
  deleteBackward(options?: { isRepeat: boolean }): void;
  /** `behavior` is `mode.returnBehavior` as it was at touch-down. */
  pressReturn(behavior?: ReturnBehavior): void;
  setShift(shift: ModeState['shift']): void;
  moveCaret(graphemeCount: number): void;
  selectCandidate(index: number): void;
  highlightCandidate(index: number): void;
  forgetCandidate(index: number): void;
  /** Loads candidates until `candidateCount` are present or none remain. */
  loadCandidates(candidateCount: number): void;
  dismissSuggestions(): void;
  setCompositionCaret(caretIndex: number): void;
  lockSpelling(spelling: string): void;
  clearComposition(): void;
  selectScheme(schemeId: string): void;
  toggleEnglish(): void;
  /** These three commit the composition first and do nothing in a secure field. */
  openBuffer(): void;
  closeBuffer(): void;
  importField(): void;
  /** While a search is active, typing goes to `mode.searchText`. */
  startSearch(): void;
  endSearch(): void;
  /** Inserts into the field or the Buffer while a search is active. */
  insertSearchResult(text: string): void;
}
