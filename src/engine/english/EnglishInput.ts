import type { FieldTraits } from '../../services/TextProxy';
import type { TouchOffset } from '../InputEngine';
import type { TextTarget } from '../TextTarget';
import {
  EnglishSuggester,
  NO_SUGGESTIONS,
  type EnglishSources,
  type Suggestions,
} from './EnglishSuggester';
import { canAssistTyping, canLearn, isCapitalExpected } from './fieldRules';
import {
  adjustSpace,
  restoreAddressStart,
  type Correction,
  type LastEdit,
} from './lastEdit';
import { replaceTextBefore } from './replaceTextBefore';
import {
  isSentenceStart,
  isWordContinued,
  parseWordContext,
} from './wordContext';

const LETTER = /^[A-Za-z]$/;
const WORD_ENDING = /^[ .,!?;:)"]$/;

/** `unedited` words were pasted or already there, and are neither corrected nor learned. */
type WordState = 'unedited' | 'edited' | 'corrected' | 'reverted';

/** English typing. Letters go straight into the target, and the current word is read back from it. */
export class EnglishInput {
  private readonly suggester: EnglishSuggester;
  private readonly correctsTypos: boolean;
  private lastEdit: LastEdit = { kind: 'other' };
  private wordState: WordState = 'unedited';
  /** Of the last letters of the current word. */
  private touchOffsets: (TouchOffset | null)[] = [];
  private cache: { key: string; suggestions: Suggestions } | null = null;

  constructor(sources: EnglishSources) {
    this.suggester = new EnglishSuggester(sources);
    this.correctsTypos = sources.correctsTypos ?? true;
  }

  typeCharacter(
    target: TextTarget,
    field: FieldTraits,
    character: string,
    touchOffset?: TouchOffset,
  ): void {
    const { lastEdit } = this;
    const isAssisted = canAssistTyping(field);
    const spaceEdit = isAssisted
      ? adjustSpace(target, lastEdit, character)
      : null;
    this.lastEdit = spaceEdit ?? { kind: 'other' };
    if (!isAssisted) {
      target.insertText(character);
    } else if (spaceEdit === null) {
      restoreAddressStart(target, lastEdit, character);
      if (WORD_ENDING.test(character)) {
        this.endWord(target, field, character);
      } else {
        target.insertText(character);
      }
      if (LETTER.test(character)) {
        this.wordState = 'edited';
        this.touchOffsets.push(touchOffset ?? null);
      }
    }
    this.cache = null;
  }

  /** Directly after a correction, restores the typed word instead. */
  deleteBackward(target: TextTarget, field: FieldTraits): void {
    const { lastEdit, touchOffsets, wordState } = this;
    this.reset();
    if (
      lastEdit.kind === 'correction' &&
      canAssistTyping(field) &&
      replaceTextBefore(
        target,
        lastEdit.text + lastEdit.ending,
        lastEdit.typedText,
      )
    ) {
      this.wordState = 'reverted';
      return;
    }
    target.deleteBackward();
    this.touchOffsets = touchOffsets.slice(0, -1);
    if (this.touchOffsets.length > 0) {
      this.wordState = wordState;
    }
  }

  /** Corrects and learns the current word, as a space would. */
  finishWord(target: TextTarget, field: FieldTraits): void {
    if (canAssistTyping(field)) {
      this.applyCorrection(target, field);
      this.learnCurrentWord(target, field);
    }
    this.reset();
  }

  getSuggestions(target: TextTarget, field: FieldTraits): Suggestions {
    if (!canAssistTyping(field) || isWordContinued(target.getTextAfter())) {
      this.cache = null;
      return NO_SUGGESTIONS;
    }
    const textBefore = target.getTextBefore();
    if (this.cache?.key !== textBefore) {
      this.cache = {
        key: textBefore,
        suggestions: this.buildSuggestions(textBefore),
      };
    }
    return this.cache.suggestions;
  }

  selectSuggestion(
    target: TextTarget,
    field: FieldTraits,
    index: number,
  ): void {
    const suggestion = this.getSuggestions(target, field).candidates[index];
    if (suggestion === undefined) {
      return;
    }
    const { word, previousWord } = parseWordContext(target.getTextBefore());
    const hasSpaceAfter = target.getTextAfter().startsWith(' ');
    this.reset();
    if (
      !replaceTextBefore(
        target,
        word,
        suggestion.text + (hasSpaceAfter ? '' : ' '),
      )
    ) {
      return;
    }
    if (hasSpaceAfter) {
      target.moveCaret(1);
    } else {
      this.lastEdit = { kind: 'automaticSpace' };
    }
    if (
      canLearn(field) &&
      suggestion.word !== null &&
      !suggestion.word.includes(' ')
    ) {
      this.suggester.learnWord(suggestion.word, previousWord, true);
    }
  }

  /** `index` refers to the latest result of `getSuggestions`. */
  forgetSuggestion(index: number): void {
    const word = this.cache?.suggestions.candidates[index]?.word;
    if (word) {
      this.suggester.forgetWord(word);
      this.cache = null;
    }
  }

  shouldCapitalize(target: TextTarget, field: FieldTraits): boolean {
    return isCapitalExpected(target, field);
  }

  /** Call when anything else changes the text or moves the caret. */
  reset(): void {
    this.lastEdit = { kind: 'other' };
    this.wordState = 'unedited';
    this.touchOffsets = [];
    this.cache = null;
  }

  private endWord(
    target: TextTarget,
    field: FieldTraits,
    ending: string,
  ): void {
    const correction = this.applyCorrection(target, field);
    // Until a space follows, the word may still turn out to be part of an address.
    if (ending === ' ') {
      this.learnCurrentWord(target, field);
      this.reset();
      this.lastEdit = { kind: 'space' };
    }
    target.insertText(ending);
    if (correction !== null) {
      this.lastEdit = { kind: 'correction', ...correction, ending };
    }
  }

  private applyCorrection(
    target: TextTarget,
    field: FieldTraits,
  ): Pick<Correction, 'typedText' | 'text'> | null {
    const { candidates, correctionIndex } = this.getSuggestions(target, field);
    if (correctionIndex < 0) {
      return null;
    }
    const typedText = parseWordContext(target.getTextBefore()).word;
    const { text } = candidates[correctionIndex];
    this.wordState = 'corrected';
    return replaceTextBefore(target, typedText, text)
      ? { typedText, text }
      : null;
  }

  /** A corrected word is not learned, since the next key may revert it. */
  private learnCurrentWord(target: TextTarget, field: FieldTraits): void {
    const { word, previousWord } = parseWordContext(target.getTextBefore());
    const isTyped =
      this.wordState === 'edited' &&
      this.touchOffsets.length >= word.replace(/\W/g, '').length;
    const isReverted = this.wordState === 'reverted';
    if (
      (isTyped || isReverted) &&
      word !== '' &&
      canLearn(field) &&
      !isWordContinued(target.getTextAfter())
    ) {
      this.suggester.learnWord(
        word.replace('’', "'"),
        previousWord,
        isReverted,
      );
    }
  }

  private buildSuggestions(textBefore: string): Suggestions {
    const { word, punctuation, previousWord, isAfterSpace } =
      parseWordContext(textBefore);
    if (isAfterSpace && previousWord !== '') {
      return this.suggester.predictWords(previousWord);
    }
    if (word === '' || punctuation !== '') {
      return NO_SUGGESTIONS;
    }
    const letterCount = word.replace(/\W/g, '').length;
    return this.suggester.suggestWords(
      {
        text: word.replace('’', "'"),
        previousWord,
        isSentenceStart: isSentenceStart(textBefore.slice(0, -word.length)),
        touchOffsets:
          this.touchOffsets.length === letterCount ? this.touchOffsets : [],
      },
      this.correctsTypos && this.wordState === 'edited',
    );
  }
}
