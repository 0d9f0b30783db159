import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { PINYIN_FILE_NAME } from '../src/engine/pinyin/pinyinLexicon';
import { buildEmojiLexicon } from './dictionaries/emoji';
import {
  buildEnglishBigramLexicon,
  buildEnglishLexicon,
} from './dictionaries/english/buildEnglishLexicons';
import { buildPinyinLexicon } from './dictionaries/pinyin/buildPinyinLexicon';
import { buildScriptLexicon } from './dictionaries/script';
import { buildWubiLexicon } from './dictionaries/wubi';

const OUTPUT_DIRECTORY = 'dict';

const BUILDERS: Record<string, (sourceDirectory: string) => Uint8Array> = {
  [PINYIN_FILE_NAME]: buildPinyinLexicon,
  'wubi86.lexicon': buildWubiLexicon,
  'script.lexicon': buildScriptLexicon,
  'emoji.lexicon': buildEmojiLexicon,
  'english.lexicon': buildEnglishLexicon,
  'english-bigrams.lexicon': buildEnglishBigramLexicon,
};

const { values, positionals } = parseArgs({
  options: { sources: { type: 'string' } },
  allowPositionals: true,
});
const fileNames = positionals.length > 0 ? positionals : Object.keys(BUILDERS);
if (
  values.sources === undefined ||
  fileNames.some(name => !(name in BUILDERS))
) {
  console.error(
    `Usage: npm run build:dictionaries -- --sources DIRECTORY [${Object.keys(BUILDERS).join(' | ')}]...`,
  );
  process.exit(2);
}

for (const fileName of fileNames) {
  const bytes = BUILDERS[fileName](values.sources);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(`${fileName}: ${bytes.length} bytes`);
}
