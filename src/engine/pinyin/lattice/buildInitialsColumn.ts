import { SEPARATOR_KEY } from '../../InputEngine';
import type { Edge } from '../graph/graphTypes';
import type { SpellingNode } from '../graph/SpellingTrie';
import { FIRST_WORD_ID } from '../modelFormat';
import type { ColumnBuilder } from './ColumnBuilder';
import { EMPTY_COLUMN, type Column } from './latticeTypes';

const INITIAL_PENALTY = 1;
const MIN_INITIAL_COUNT = 2;
const MAX_KEY_COUNT = 10;
/** No arc costs less than this reference, so only the matches of a single word go on. */
const MIN_REFERENCE_COST = -Number.MAX_VALUE;

function listInitialEdges(keys: string, root: SpellingNode): Edge[] {
  const edges: Edge[] = [];
  for (let index = 0; index < keys.length; index++) {
    const syllables = root
      .getChildren()
      .get(keys.charCodeAt(index))
      ?.groups.find(({ kind }) => kind === 'abbreviation')?.syllables;
    if (syllables !== undefined) {
      edges.push({
        start: 0,
        syllables,
        penalty: INITIAL_PENALTY,
        isExact: true,
        keyCount: index + 1,
      });
    } else if (keys[index] !== SEPARATOR_KEY) {
      return [];
    }
  }
  return edges;
}

/** Returns the column of all words whose initials are `keys`. */
export function buildInitialsColumn(
  syllableBuilder: ColumnBuilder,
  completionBuilder: ColumnBuilder,
  initialColumn: Column,
  keys: string,
  root: SpellingNode,
): Column {
  const edges = keys.length > MAX_KEY_COUNT ? [] : listInitialEdges(keys, root);
  if (edges.length < MIN_INITIAL_COUNT) {
    return EMPTY_COLUMN;
  }
  return edges.reduce((column, edge, index) => {
    const isLast = index === edges.length - 1;
    // Without context the words rank by frequency alone, which needs no arcs.
    const needsArcs = isLast && initialColumn.states[0].wordId >= FIRST_WORD_ID;
    return (isLast ? completionBuilder : syllableBuilder).buildColumn(
      [edge],
      [column],
      needsArcs ? Infinity : MIN_REFERENCE_COST,
    );
  }, initialColumn);
}
