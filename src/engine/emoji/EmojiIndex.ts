import { NOT_FOUND } from '../../lexicon/format';
import type { IndexRange, Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import {
  createScriptConverter,
  type ScriptConverter,
} from '../script/createScriptConverter';
import {
  EMOJI_CODE_PREFIXES,
  EMOJI_FILE_NAME,
  encodeEmojiVersion,
  type EmojiCategory,
} from './emojiFormat';

const { category, skinTones, keyword, fragment } = EMOJI_CODE_PREFIXES;

/** Reads the emoji that a system font of `emojiVersion` draws. */
export class EmojiIndex {
  private readonly lexicon: Lexicon;
  private readonly simplifier: ScriptConverter;
  private readonly maxVersion: number;

  constructor(lexicons: LexiconCatalog, emojiVersion: number) {
    this.lexicon = lexicons.getBundled(EMOJI_FILE_NAME);
    this.simplifier = createScriptConverter(lexicons, {
      script: 'simplified',
      traditionalRegion: 'taiwan',
    });
    this.maxVersion = encodeEmojiVersion(emojiVersion);
  }

  listCategory(name: EmojiCategory): string[] {
    return this.listEmoji(category + name);
  }

  hasSkinTones(emoji: string): boolean {
    return this.listEmoji(skinTones + emoji, 1).length > 0;
  }

  /** `skinTone` 0, and a tone that `emoji` lacks, give `emoji` itself. */
  applySkinTone(emoji: string, skinTone: number): string {
    return this.listEmoji(skinTones + emoji)[skinTone - 1] ?? emoji;
  }

  /** The emoji whose name or keyword is exactly `text`, in lowercase or Simplified; names first. */
  findByKeyword(text: string, limit: number): string[] {
    return this.listEmoji(keyword + text, limit);
  }

  /** Exact keywords first. Each word of `query` must start a keyword or, in Chinese, occur in one. */
  searchEmoji(query: string, limit: number): string[] {
    const text = this.simplifier.convertWord(query.trim().toLowerCase());
    if (text === '') {
      return [];
    }
    const [firstTerm, ...otherTerms] = text.split(/\s+/);
    // One letter matches thousands of keywords and narrows the results little.
    const filters = otherTerms
      .filter(term => !/^[a-z]$/.test(term))
      .map(term => this.collectMatches(term));
    const results = new Set(this.findByKeyword(text, limit));
    for (const emoji of this.matchTerm(firstTerm)) {
      if (results.size >= limit) {
        break;
      }
      if (filters.every(filter => filter.has(emoji))) {
        results.add(emoji);
      }
    }
    return [...results];
  }

  /** The same emoji as `matchTerm`, without the cost of ranking them. */
  private collectMatches(term: string): Set<string> {
    return new Set(
      [keyword, fragment].flatMap(prefix =>
        this.readEmoji(this.lexicon.findPrefixEntries(prefix + term)),
      ),
    );
  }

  private *matchTerm(term: string): Generator<string, void> {
    yield* this.listEmoji(keyword + term);
    yield* this.listEmoji(fragment + term);
    for (const prefix of [keyword, fragment]) {
      for (const entryIndex of this.lexicon.completePrefix(prefix + term)) {
        if (this.isDrawable(entryIndex)) {
          yield this.lexicon.getText(entryIndex);
        }
      }
    }
  }

  private listEmoji(code: string, limit?: number): string[] {
    const node = this.lexicon.findNode(code);
    return node === NOT_FOUND
      ? []
      : this.readEmoji(this.lexicon.getNodeEntries(node), limit);
  }

  private readEmoji({ start, end }: IndexRange, limit = Infinity): string[] {
    const emoji: string[] = [];
    for (let index = start; index < end && emoji.length < limit; index++) {
      if (this.isDrawable(index)) {
        emoji.push(this.lexicon.getText(index));
      }
    }
    return emoji;
  }

  private isDrawable(entryIndex: number): boolean {
    return this.lexicon.getWordId(entryIndex) <= this.maxVersion;
  }
}
