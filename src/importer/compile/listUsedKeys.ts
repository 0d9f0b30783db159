import { ROOT_NODE } from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import { forEachIndex, type Steps } from '../../lexicon/steps';

export interface UsedKeys {
  anywhere: ReadonlySet<string>;
  atStart: ReadonlySet<string>;
}

/** The keys in the codes of a lexicon whose codes are characters. */
export function* listUsedKeys(lexicon: Lexicon): Steps<UsedKeys> {
  const { nodeSymbols, nodeChildStarts } = lexicon.sections;
  const convertToKeys = (symbols: Iterable<number>) =>
    new Set(Array.from(symbols, symbol => String.fromCharCode(symbol)));
  const symbols = new Set<number>();
  yield* forEachIndex(nodeSymbols.length, node =>
    symbols.add(nodeSymbols[node]),
  );
  return {
    anywhere: convertToKeys(symbols),
    atStart: convertToKeys(
      nodeSymbols.subarray(
        nodeChildStarts[ROOT_NODE],
        nodeChildStarts[ROOT_NODE + 1],
      ),
    ),
  };
}
