import {
  NOT_FOUND,
  ROOT_NODE,
  SYLLABLE_SEPARATOR,
  UNKNOWN_WORD_ID,
  convertCostToProbability,
  convertProbabilityToCost,
} from '../../../lexicon/format';
import type { Lexicon } from '../../../lexicon/Lexicon';
import type { LearnedWord } from '../../../storage/models';
import type { LearningRepository } from '../../../storage/repositories';
import type { Word } from '../../InputEngine';
import type { History, LanguageModel } from '../LanguageModel';

import { RecentAssociations } from './RecentAssociations';

/** The rows that are read at the start. An older word is found only when its code is the whole input. */
const LOADED_WORD_COUNT = 600;
/** An older word of more syllables is not looked up, which keeps the query off most keys of a sentence. */
const MAX_UNLOADED_SYLLABLE_COUNT = 6;
/** The words are read again when learning has added this many, which bounds the heap. */
const MAX_WORD_COUNT = 2000;

/** A word's unigram probability grows by `COUNT_WEIGHT` × its count ÷ (all counts + `COUNT_PRIOR`). */
const COUNT_WEIGHT = 0.1;
const COUNT_PRIOR = 1000;
/** An explicit selection counts as this many more uses. */
const SELECTION_COUNT = 3;

interface LearnedScore {
  cost: number;
  /** How much less that is than the model's cost. */
  gain: number;
  /** True when neither the model nor the user has put the word after the previous one. */
  isBackoff: boolean;
}

export interface RecentWord extends Word {
  /** The id of the text in the language model, once `entryCost` is known. */
  wordId: number;
  count: number;
  /** 0 when the user never preferred it to the first candidate; otherwise greater for a later selection. */
  selectionOrder: number;
  /** The cost of its lexicon entry: `Infinity` when it has none, and null until it is first needed. */
  entryCost: number | null;
}

interface TrieNode {
  words: RecentWord[];
  hasChildren: boolean;
}

/** The user's recent words in a syllable trie, kept in step with the repository. */
export class LearnedWords {
  private nodes: TrieNode[] = [];
  /** Keyed by parent node × syllable count + syllable id. */
  private readonly children = new Map<number, number>();
  private readonly texts = new Set<string>();
  private associations: RecentAssociations;
  private hasUnloadedWords = false;
  private totalCount = 0;
  private lastSelectionOrder = 0;

  constructor(
    private readonly repository: LearningRepository,
    private readonly codeSpace: string,
    private readonly lexicon: Lexicon,
    private readonly model: LanguageModel,
  ) {
    this.associations = new RecentAssociations(repository, model);
    this.loadWords();
  }

  isEmpty(): boolean {
    return this.texts.size === 0;
  }

  hasText(text: string): boolean {
    return this.texts.has(text);
  }

  findChild(node: number, syllableId: number): number {
    return (
      this.children.get(node * this.lexicon.syllables.length + syllableId) ??
      NOT_FOUND
    );
  }

  hasChildren(node: number): boolean {
    return this.nodes[node].hasChildren;
  }

  getWords(node: number): readonly RecentWord[] {
    return this.nodes[node].words;
  }

  /** Scores `word` after `history`, with the user's own counts added to the model's probability. */
  scoreWord(history: History, word: RecentWord): LearnedScore {
    const { model } = this;
    const entryCost = word.entryCost ?? this.resolveEntry(word);
    const contextCost = model.getContextCost(history, word.wordId);
    const backoffCost = model.getBackoffCost(history);
    const count = word.count + (word.selectionOrder > 0 ? SELECTION_COUNT : 0);
    const pairProbability = this.associations.getProbability(
      history.wordId,
      word.text,
    );
    const modelCost = entryCost + contextCost;
    const cost = convertProbabilityToCost(
      convertCostToProbability(modelCost) +
        (convertCostToProbability(backoffCost) * COUNT_WEIGHT * count) /
          (this.totalCount + COUNT_PRIOR) +
        pairProbability,
    );
    return {
      cost,
      gain: modelCost - cost,
      isBackoff: contextCost === backoffCost && pairProbability === 0,
    };
  }

  /** The stored words with this code. It queries the repository only when that may hold words that are not loaded. */
  findStoredWords(code: string): readonly RecentWord[] {
    const syllableIds = this.listSyllableIds(code);
    const node = syllableIds.reduce(
      (parent, id) => this.findChild(parent, id),
      ROOT_NODE,
    );
    const recentWords = node === NOT_FOUND ? [] : this.nodes[node].words;
    if (
      !this.hasUnloadedWords ||
      syllableIds.length > MAX_UNLOADED_SYLLABLE_COUNT
    ) {
      return recentWords;
    }
    return this.repository
      .findWords(this.codeSpace, code)
      .map(
        row =>
          recentWords.find(({ text }) => text === row.text) ?? convertRow(row),
      );
  }

  recordWord({ text, code }: Word, isSelected: boolean): void {
    const { codeSpace } = this;
    const word =
      this.findStoredWords(code).find(stored => stored.text === text) ??
      convertRow({ text, code, count: 0, lastSelected: 0 });
    this.addWord(word);
    this.repository.recordWord({ codeSpace, code, text, isSelected });
    word.count++;
    this.totalCount++;
    if (isSelected) {
      word.selectionOrder = ++this.lastSelectionOrder;
    }
    if (this.nodes.length + this.texts.size > MAX_WORD_COUNT * 2) {
      this.loadWords();
    }
  }

  /** Mirrors an association that the session stores. */
  noteAssociation(previous: string, next: string): void {
    this.associations.addAssociation(previous, next, 1);
  }

  /** Also forgets the parts that were used only to build `text`, which would otherwise build it again. */
  forgetText(text: string): void {
    const parts = this.nodes
      .flatMap(node => node.words)
      .filter(word => word.count === 1 && text.includes(word.text));
    new Set([text, ...parts.map(word => word.text)]).forEach(each =>
      this.repository.forgetWord(each),
    );
    this.associations = new RecentAssociations(this.repository, this.model);
    this.loadWords();
  }

  private loadWords(): void {
    this.nodes = [{ words: [], hasChildren: false }];
    this.children.clear();
    this.texts.clear();
    this.totalCount = 0;
    const rows = this.repository.listRecentWords(
      this.codeSpace,
      LOADED_WORD_COUNT,
    );
    this.hasUnloadedWords = rows.length === LOADED_WORD_COUNT;
    rows.forEach(row => this.addWord(convertRow(row)));
  }

  private listSyllableIds(code: string): number[] {
    return code
      .split(SYLLABLE_SEPARATOR)
      .map(syllable => this.lexicon.findSyllableId(syllable));
  }

  /** Does nothing for a word that is in the trie already, or whose code the lexicon cannot spell. */
  private addWord(word: RecentWord): void {
    const syllableIds = this.listSyllableIds(word.code);
    if (syllableIds.includes(NOT_FOUND)) {
      return;
    }
    let node = ROOT_NODE;
    for (const syllableId of syllableIds) {
      let child = this.findChild(node, syllableId);
      if (child === NOT_FOUND) {
        child = this.nodes.push({ words: [], hasChildren: false }) - 1;
        this.children.set(
          node * this.lexicon.syllables.length + syllableId,
          child,
        );
        this.nodes[node].hasChildren = true;
      }
      node = child;
    }
    const { words } = this.nodes[node];
    if (words.includes(word)) {
      return;
    }
    words.push(word);
    this.texts.add(word.text);
    this.totalCount += word.count;
    this.lastSelectionOrder = Math.max(
      this.lastSelectionOrder,
      word.selectionOrder,
    );
  }

  private resolveEntry(word: RecentWord): number {
    const { lexicon, model } = this;
    const { start, end } = lexicon.findEntries(word.code);
    word.entryCost = Infinity;
    for (let entry = start; entry < end; entry++) {
      if (lexicon.hasText(entry, word.text)) {
        word.wordId = lexicon.getWordId(entry);
        word.entryCost =
          lexicon === model.lexicon
            ? model.getEntryUnigramCost(entry)
            : lexicon.getCost(entry);
        break;
      }
    }
    return word.entryCost;
  }
}

function convertRow({
  text,
  code,
  count,
  lastSelected,
}: Pick<LearnedWord, 'text' | 'code' | 'count' | 'lastSelected'>): RecentWord {
  return {
    text,
    code,
    wordId: UNKNOWN_WORD_ID,
    count,
    selectionOrder: lastSelected,
    entryCost: null,
  };
}
