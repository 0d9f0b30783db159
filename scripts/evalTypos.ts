import { createPinyinEngine } from '../src/engine/pinyin/createPinyinEngine';
import { LexiconCatalog } from '../src/lexicon/LexiconCatalog';
import { MemoryLearningRepository } from './hermes/MemoryLearningRepository';
import { readBundledFile } from './support/bundledFiles';
import { readEvaluationRows, runCommand } from './support/commandLine';
import { createRandom } from './support/createRandom';
import { TYPO_KINDS } from './typos/addTypos';

const SEED = 1;

// Adds each kind of typo to rows of `text<TAB>full Pinyin`, and prints how often the text is the first candidate.
runCommand(async () => {
  const [path] = process.argv.slice(2);
  if (path === undefined) {
    throw new Error('usage: npx tsx scripts/evalTypos.ts FILE');
  }
  const rows = readEvaluationRows(path);
  const lexicons = new LexiconCatalog({
    mapBundledFile: readBundledFile,
    mapFile: readBundledFile,
  });
  for (const [typo, addTypo] of Object.entries(TYPO_KINDS)) {
    const [top1Percent, uncorrectedTop1Percent] = [true, false].map(
      correctsTypos => {
        const learning = new MemoryLearningRepository();
        const engine = createPinyinEngine({
          lexicons,
          learning,
          spelling: 'full',
          fuzzyPairs: [],
          correctsTypos,
        });
        const random = createRandom(SEED);
        const correctRows = rows.filter(({ expectedText, keys }) => {
          const { candidates } = engine.decode({
            ...addTypo(keys, random),
            lockedSpellings: [],
            context: '',
          });
          return candidates.next().value?.text === expectedText;
        });
        return Math.round((1000 * correctRows.length) / rows.length) / 10;
      },
    );
    console.log(JSON.stringify({ typo, top1Percent, uncorrectedTop1Percent }));
  }
});
