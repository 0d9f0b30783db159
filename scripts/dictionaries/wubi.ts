import { WUBI_RARE_ENTRY_COST } from '../../src/engine/table/wubiCodes';
import { convertProbabilityToCost } from '../../src/lexicon/format';
import { LexiconWriter } from '../../src/lexicon/LexiconWriter';
import { runSteps } from '../../src/lexicon/steps';
import { parseRows, readVerifiedFile } from './sourceFiles';

/** From the Debian package rime-data-wubi. */
const SOURCE_PATH = '/usr/share/rime-data/wubi86.dict.yaml';
const SOURCE_SHA256 =
  '6114f05f1c54c0fc110d7089473e594b3fe623bce39c67371cb4c80f0203f431';

/** The 6,763 characters of GB 2312, the set for which Wubi 86 was designed. */
function listCommonCharacters(): Set<string> {
  const bytes: number[] = [];
  for (let lead = 0xb0; lead <= 0xf7; lead++) {
    for (let trail = 0xa1; trail <= 0xfe; trail++) {
      bytes.push(lead, trail);
    }
  }
  return new Set(new TextDecoder('gbk').decode(Uint8Array.from(bytes)));
}

export function buildWubiLexicon(): Uint8Array {
  const source = readVerifiedFile(SOURCE_PATH, SOURCE_SHA256).toString();
  const rows = parseRows(source.split('\n...\n')[1], '\t')
    .map(([text, code, weight]) => ({ text, code, weight: Number(weight) }))
    // The source keeps symbols under z, which is the Pinyin lookup key.
    .filter(({ code }) => !code.startsWith('z'))
    .sort((left, right) => right.weight - left.weight);
  const commonCharacters = listCommonCharacters();
  const writer = new LexiconWriter({
    codeKind: 'characters',
    indexesText: true,
  });
  for (const { text, code, weight } of rows) {
    const isRare = Array.from(text).length === 1 && !commonCharacters.has(text);
    const cost = convertProbabilityToCost((weight + 1) / (rows[0].weight + 1));
    writer.addEntry(code, text, cost + (isRare ? WUBI_RARE_ENTRY_COST : 0));
  }
  return runSteps(writer.compile());
}
