import type { Sections, UintArray } from './format';
import { STEP_SIZE, forEachIndex, type Steps } from './steps';
import { UintList } from './UintList';

/** What `getSymbol` returns past the end of a code; it sorts before every symbol. */
export const END_OF_CODE = -1;

const MAX_COST = 0xffffffff;

/** Entries sorted by code, then by cost. */
interface SortedEntries {
  costs: UintArray;
  getSymbol(entryIndex: number, depth: number): number;
}

/** Returns the first entry of `start`..`end` whose symbol at `depth` is greater than `symbol`. */
function findGroupEnd(
  entries: SortedEntries,
  start: number,
  end: number,
  depth: number,
  symbol: number,
): number {
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (entries.getSymbol(middle, depth) <= symbol) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}

/** Numbers the nodes breadth first, so that the children of a node are consecutive. */
export function* buildTrie(entries: SortedEntries): Steps<Partial<Sections>> {
  const symbols = new UintList(2);
  const childStarts = new UintList(4);
  const entryStarts = new UintList(4);
  const entryCounts = new UintList(4);
  const subtreeEnds = new UintList(4);
  const addNode = (symbol: number, start: number, end: number) => {
    symbols.push(symbol);
    entryStarts.push(start);
    subtreeEnds.push(end);
  };

  addNode(0, 0, entries.costs.length);
  let depth = 0;
  let levelEnd = 1;
  let iterationCount = 0;
  for (let node = 0; node < symbols.length; node++) {
    if (node === levelEnd) {
      depth++;
      levelEnd = symbols.length;
    }
    const start = entryStarts.values[node];
    const end = subtreeEnds.values[node];
    let childStart = findGroupEnd(entries, start, end, depth, END_OF_CODE);
    entryCounts.push(childStart - start);
    childStarts.push(symbols.length);
    do {
      if (childStart < end) {
        const symbol = entries.getSymbol(childStart, depth);
        const childEnd = findGroupEnd(entries, childStart, end, depth, symbol);
        addNode(symbol, childStart, childEnd);
        childStart = childEnd;
      }
      if (++iterationCount % (STEP_SIZE / 4) === 0) {
        yield;
      }
    } while (childStart < end);
  }
  childStarts.push(symbols.length);

  const bestCosts = new Uint32Array(symbols.length);
  yield* forEachIndex(symbols.length, reverseIndex => {
    const node = symbols.length - 1 - reverseIndex;
    let bestCost =
      entryCounts.values[node] > 0
        ? entries.costs[entryStarts.values[node]]
        : MAX_COST;
    const childEnd = childStarts.values[node + 1];
    for (let child = childStarts.values[node]; child < childEnd; child++) {
      bestCost = Math.min(bestCost, bestCosts[child]);
    }
    bestCosts[node] = bestCost;
  });

  return {
    nodeSymbols: symbols.toArray(),
    nodeChildStarts: childStarts.toArray(),
    nodeEntryStarts: entryStarts.toArray(),
    nodeEntryCounts: entryCounts.toArray(),
    nodeBestCosts: bestCosts,
  };
}
