import type { Lexicon } from '../../lexicon/Lexicon';
import type { LearnedWord, UserPhrase } from '../../storage/models';
import type { LearningRepository } from '../../storage/repositories';
import type { Candidate, Selection } from '../InputEngine';
import { createPhraseCandidate } from '../mixed/candidateSequences';
import { UserPhraseIndex } from '../mixed/UserPhraseIndex';
import type { TableOptions } from './TableOptions';

/** In a table without a maximum length, shorter codes than this count as short codes. */
const DEFAULT_FULL_CODE_LENGTH = 3;

export interface CodeTableSources {
  lexicon: Lexicon;
  learning: LearningRepository;
  /** The `LearnedWord.codeSpace` of this table. */
  codeSpace: string;
  userPhrases: readonly UserPhrase[];
  options: TableOptions;
}

function createWordCandidate(text: string, code: string): Candidate {
  return {
    text,
    comment: '',
    keyCount: code.length,
    words: [{ text, code }],
    isLearned: false,
  };
}

/** A table's entries together with the user's phrases and learned words. Its lists may repeat a text. */
export class CodeTable {
  private readonly phrases: UserPhraseIndex;

  constructor(private readonly sources: CodeTableSources) {
    this.phrases = new UserPhraseIndex(sources.userPhrases);
  }

  /** The user's phrases, then words by their latest selection, then the common entries with exactly this code. */
  findMatches(code: string): Candidate[] {
    const learnedCandidates = this.findLearnedWords(code).map(word => ({
      ...createWordCandidate(word.text, code),
      isLearned: true,
    }));
    return [
      ...this.phrases
        .findTexts(code)
        .map(text => createPhraseCandidate(text, code)),
      ...learnedCandidates,
      ...this.findEntryTexts(code, this.sources.options.rareEntryCost).map(
        text => createWordCandidate(text, code),
      ),
    ];
  }

  /** The entries whose code starts with `keys` and whose cost is below `costLimit`, best first, each with its remaining keys as the comment. */
  *completeCode(
    keys: string,
    costLimit = Infinity,
  ): Generator<Candidate, void> {
    const { lexicon, options } = this.sources;
    if (!options.offersCompletions) {
      yield* this.findEntryTexts(keys, costLimit).map(text =>
        createWordCandidate(text, keys),
      );
      return;
    }
    for (const entryIndex of lexicon.completePrefix(keys)) {
      if (lexicon.getCost(entryIndex) >= costLimit) {
        return;
      }
      const code = lexicon.getCode(entryIndex);
      yield {
        ...createWordCandidate(lexicon.getText(entryIndex), code),
        comment: options.formatCode(code.slice(keys.length)),
        keyCount: keys.length,
      };
    }
  }

  hasEntry(code: string, text: string): boolean {
    return this.findEntryTexts(code).includes(text);
  }

  /** Whether `keys` is a complete code of full length, so that `nextKey` belongs to the next code. */
  isCodeFinished(keys: string, nextKey: string): boolean {
    const longerCode = keys + nextKey;
    return (
      keys.length === this.sources.options.maxCodeLength &&
      this.countMatches(keys) > 0 &&
      this.countMatches(longerCode) === 0 &&
      !this.hasLongerCode(longerCode)
    );
  }

  shouldAutoCommit(keys: string): boolean {
    const { autoSelect, autoSelectPattern, maxCodeLength } =
      this.sources.options;
    return (
      autoSelect &&
      (autoSelectPattern?.test(keys) ?? keys.length >= maxCodeLength) &&
      this.countMatches(keys) === 1 &&
      !this.hasLongerCode(keys)
    );
  }

  /** Records a choice among the matches of a full code, or a phrase that the user built from parts. */
  learnSelections(selections: readonly Selection[]): void {
    const words = selections.flatMap(({ candidate }) => candidate.words);
    const code = selections.map(({ keys }) => keys).join('');
    const isChoice = selections.length > 1 || selections[0].isExplicit;
    if (
      isChoice &&
      this.isFullCode(code) &&
      words.map(word => word.code).join('') === code
    ) {
      this.sources.learning.recordWord({
        codeSpace: this.sources.codeSpace,
        code,
        text: words.map(word => word.text).join(''),
        isSelected: true,
      });
    }
  }

  forgetCandidate({ words }: Candidate): void {
    this.sources.learning.forgetWord(words.map(word => word.text).join(''));
  }

  /** Typists select short codes without looking, so learning never changes their order. */
  isFullCode(code: string): boolean {
    const { maxCodeLength } = this.sources.options;
    return code.length >= (maxCodeLength || DEFAULT_FULL_CODE_LENGTH);
  }

  private findLearnedWords(code: string): LearnedWord[] {
    const { learning, codeSpace } = this.sources;
    return this.isFullCode(code)
      ? learning
          .findWords(codeSpace, code)
          .sort((left, right) => right.lastSelected - left.lastSelected)
      : [];
  }

  private findEntryTexts(code: string, costLimit = Infinity): string[] {
    const { lexicon } = this.sources;
    const { start, end } = lexicon.findEntries(code);
    const texts: string[] = [];
    for (
      let index = start;
      index < end && lexicon.getCost(index) < costLimit;
      index++
    ) {
      texts.push(lexicon.getText(index));
    }
    return texts;
  }

  private countMatches(code: string): number {
    return new Set([
      ...this.findMatches(code).map(candidate => candidate.text),
      ...this.findEntryTexts(code),
    ]).size;
  }

  private hasLongerCode(keys: string): boolean {
    const { lexicon } = this.sources;
    return (
      lexicon.findPrefixEntries(keys).end > lexicon.findEntries(keys).end ||
      this.phrases.hasLongerCode(keys)
    );
  }
}
