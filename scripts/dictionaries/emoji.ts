import {
  EMOJI_CATEGORIES,
  EMOJI_CODE_PREFIXES,
  encodeEmojiVersion,
} from '../../src/engine/emoji/emojiFormat';
import { ConversionTable } from '../../src/engine/script/ConversionTable';
import {
  SCRIPT_FILE_NAME,
  SCRIPT_TABLE_PREFIXES,
} from '../../src/engine/script/scriptTables';
import { Lexicon } from '../../src/lexicon/Lexicon';
import { LexiconWriter } from '../../src/lexicon/LexiconWriter';
import { runSteps } from '../../src/lexicon/steps';
import { buildScriptLexicon } from './script';
import { readPackageFile } from './sourceFiles';

interface SourceEmoji {
  emoji: string;
  label: string;
  version: number;
  tags?: string[];
  /** Absent for the regional indicator letters. */
  group?: number;
  order?: number;
  /** An array when several people have different tones. */
  tone?: number | number[];
  skins?: SourceEmoji[];
}

/** Its names are loose (你好 for the Vulcan salute), so only the search uses them, except for the popular emoji. */
const SECONDARY_LOCALE = 'zh-hant';
const LOCALES = ['en', 'zh', SECONDARY_LOCALE];
/** Skin tone and hair swatches, which are not typed on their own. */
const COMPONENT_GROUP = 2;
/** A name that contains the keyword ranks by its length, up to this; all of them precede the mere keywords. */
const MAX_NAME_RANK = 6;
const HAN_TEXT = /^\p{Script=Han}+$/u;

const FLAG_PREFIX = /^(?:flag|旗子?)[:：]\s*/;
const VARIATION_SELECTOR = /\ufe0f/g;

/** The source has no frequencies. A model-labelled estimate of the most used emoji, most used first. */
const POPULAR_EMOJI = Array.from(
  '😂❤🤣👍😭🙏😘🥰😍😊🎉😁😄🥺😅🔥🤗😆🤔👏😉🙂😎👌💪😢😳🥳🙄😋😱😡😴🌹🎂🎁👋🤝✅💯⭐☀🌙🐶🐱🐷☕🍺🍚🚗✈🏠💰',
);

const UNNAMED_RANK = POPULAR_EMOJI.length + MAX_NAME_RANK + 1;

const { category, skinTones, keyword, fragment } = EMOJI_CODE_PREFIXES;

function readEmoji(locale: string): SourceEmoji[] {
  const all: SourceEmoji[] = JSON.parse(
    readPackageFile(`emojibase-data/${locale}/data.json`),
  );
  return all
    .filter(({ group }) => group !== undefined && group !== COMPONENT_GROUP)
    .sort((left, right) => (left.order ?? 0) - (right.order ?? 0));
}

function listFragments(term: string): string[] {
  // A search for 开心 must not find 不开心.
  if (term.startsWith('不')) {
    return [];
  }
  return HAN_TEXT.test(term)
    ? Array.from(term.slice(1), (_, index) => term.slice(index + 1))
    : term.split(/[\s:：,“”()-]+/).filter(word => word !== '' && word !== term);
}

/** The emoji that `term` names comes first, then the popular ones, then those with `term` in a short name. */
function rankTerm(
  term: string,
  name: string,
  emoji: string,
  isPrimary: boolean,
): number {
  if (term === name && isPrimary) {
    return 0;
  }
  const popularIndex = POPULAR_EMOJI.indexOf(
    emoji.replace(VARIATION_SELECTOR, ''),
  );
  if (popularIndex >= 0) {
    return 1 + popularIndex;
  }
  const nameLength = HAN_TEXT.test(name) ? name.length : name.split(' ').length;
  return name.includes(term)
    ? POPULAR_EMOJI.length + Math.min(nameLength, MAX_NAME_RANK)
    : UNNAMED_RANK;
}

export function buildEmojiLexicon(): Uint8Array {
  const writer = new LexiconWriter({ codeKind: 'characters' });
  const addEmoji = (
    code: string,
    { emoji, version }: SourceEmoji,
    cost: number,
  ) => writer.addEntry(code, emoji, cost, encodeEmojiVersion(version));

  readEmoji('en').forEach((emoji, index) => {
    const { group = 0, skins = [] } = emoji;
    addEmoji(
      category + EMOJI_CATEGORIES[group > COMPONENT_GROUP ? group - 1 : group],
      emoji,
      index,
    );
    for (const skin of skins) {
      if (typeof skin.tone === 'number') {
        addEmoji(skinTones + emoji.emoji, skin, skin.tone);
      }
    }
  });

  const toSimplified = new ConversionTable(
    new Lexicon(buildScriptLexicon().buffer, SCRIPT_FILE_NAME),
    SCRIPT_TABLE_PREFIXES.toSimplified,
  );
  const normalizeTerm = (term: string) =>
    toSimplified.convertWords([term.toLowerCase()]);
  for (const locale of LOCALES) {
    readEmoji(locale).forEach((emoji, index, all) => {
      const name = normalizeTerm(emoji.label).replace(FLAG_PREFIX, '');
      for (const term of [name, ...(emoji.tags ?? []).map(normalizeTerm)]) {
        const rank = rankTerm(
          term,
          name,
          emoji.emoji,
          locale !== SECONDARY_LOCALE,
        );
        const cost = rank * all.length + index;
        // One character is too vague to offer an obscure emoji for (毛 is a keyword of the llama).
        const isVague =
          locale === SECONDARY_LOCALE
            ? rank > POPULAR_EMOJI.length
            : term.length === 1 && rank === UNNAMED_RANK;
        addEmoji((isVague ? fragment : keyword) + term, emoji, cost);
        listFragments(term).forEach(part =>
          addEmoji(fragment + part, emoji, cost),
        );
      }
    });
  }
  return runSteps(writer.compile());
}
