import type { Lexicon } from '../../lexicon/Lexicon';
import type { InputEngine } from '../InputEngine';
import { addPinyinLookup } from '../table/addPinyinLookup';
import { REVERSE_LOOKUP_PREFIX } from './ImportedOptions';

/** Adds Wubi 86's Pinyin lookup to an imported table. The table keeps its own codes with that prefix, such as `zzbd`. */
export function addReverseLookup(
  tableEngine: InputEngine,
  pinyinEngine: InputEngine,
  lexicon: Lexicon,
): InputEngine {
  const lookupEngine = addPinyinLookup(tableEngine, pinyinEngine, lexicon);

  function selectEngine(keys: string): InputEngine {
    const { start, end } = lexicon.findPrefixEntries(keys);
    return start < end ? tableEngine : lookupEngine;
  }

  return {
    acceptsKey: (key, keys) =>
      keys + key === REVERSE_LOOKUP_PREFIX ||
      selectEngine(keys + key).acceptsKey(key, keys),
    shouldCommitBefore: (key, keys) =>
      selectEngine(keys).shouldCommitBefore(key, keys),
    decode: input =>
      selectEngine((input.selectedKeys ?? '') + input.keys).decode(input),
    learnCommit(commit) {
      const keys = commit.selections.map(selection => selection.keys).join('');
      selectEngine(keys).learnCommit(commit);
    },
    forgetCandidate: candidate => lookupEngine.forgetCandidate(candidate),
  };
}
