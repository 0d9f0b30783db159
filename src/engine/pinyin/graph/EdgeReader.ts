import type { SearchProfile } from '../searchProfiles';
import type { SpellingKind } from '../spellings/Spelling';
import { OMITTED_KEY_PENALTY } from './corrections';
import type { Cursor, Edge, Vertex } from './graphTypes';

const FUZZY_PENALTY = 40;
/** For a misspelling that a spelling table lists. */
const LISTED_CORRECTION_PENALTY = 50;
/** For an abbreviation where no whole syllable ends: whoever abbreviates one syllable abbreviates the next. */
const REPEATED_ABBREVIATION_PENALTY = 20;
/** Every typist passes through `zh`, which must show 这 and 中 beside the words with the initials z and h. */
const FIRST_ABBREVIATION_BONUS = 12;
/** For a correction of keys that may just be unfinished. */
const EARLY_CORRECTION_PENALTY = 25;

/** Keeps `edges` sorted by penalty. */
function insertEdge(edges: Edge[], edge: Edge): void {
  if (edge.syllables.length > 0) {
    let index = edges.length;
    for (; index > 0 && edges[index - 1].penalty > edge.penalty; index--) {
      edges[index] = edges[index - 1];
    }
    edges[index] = edge;
  }
}

/** Reads the syllables that a vertex's cursors spell, each with its penalty. */
export class EdgeReader {
  constructor(
    private readonly vertices: readonly Vertex[],
    private readonly profile: SearchProfile,
  ) {}

  /** The syllables that end at `vertex`, after `keyCount` keys. */
  readEdges(
    { cursors, isSuspect, correctsKeySequence }: Vertex,
    keyCount: number,
  ): Edge[] {
    const edges: Edge[] = [];
    for (const cursor of cursors) {
      const { start, node } = cursor;
      if (cursor.penalty > 0) {
        this.addCorrectedEdge(edges, cursor, 0, keyCount);
        continue;
      }
      for (const { kind, syllables } of node.groups) {
        if (isSuspect || kind !== 'abbreviation') {
          const penalty = this.getPenalty(kind, start);
          insertEdge(edges, {
            start,
            syllables,
            penalty,
            isExact: kind === 'normal' || kind === 'fuzzy',
            keyCount,
          });
        }
      }
      if (correctsKeySequence && !node.isAbbreviation) {
        const syllables = node.getNextKeyCompletions();
        insertEdge(edges, {
          start,
          syllables,
          penalty: OMITTED_KEY_PENALTY,
          isExact: false,
          keyCount,
        });
      }
    }
    return edges;
  }

  /** The syllables that are unfinished at `vertex`, and the corrections that `vertex.edges` leaves to them. */
  readCompletionEdges(vertex: Vertex): Edge[] {
    const { cursors, isSuspect, keyCount } = vertex;
    const { completionPenalty, completionPenaltyPerKey } = this.profile;
    const maxPenalty = Math.min(
      completionPenalty,
      completionPenaltyPerKey * keyCount,
    );
    const offersCorrections =
      vertex.correctsKeySequence && vertex.edges.length === 0;
    const edges: Edge[] = [];
    for (const cursor of cursors) {
      const { start, node } = cursor;
      if (cursor.penalty === 0) {
        const abbreviationPenalty = node.isAbbreviation
          ? this.getPenalty('abbreviation', start)
          : Infinity;
        const hasEqualEdge = isSuspect && abbreviationPenalty <= maxPenalty;
        if (!hasEqualEdge) {
          const penalty = Math.min(abbreviationPenalty, maxPenalty);
          insertEdge(edges, {
            start,
            syllables: node.getCompletions(),
            penalty,
            isExact: false,
            keyCount,
          });
        }
      } else if (offersCorrections && start > 0) {
        this.addCorrectedEdge(
          edges,
          cursor,
          EARLY_CORRECTION_PENALTY,
          keyCount,
        );
      }
    }
    return edges;
  }

  private addCorrectedEdge(
    edges: Edge[],
    { start, node, penalty }: Cursor,
    extraPenalty: number,
    keyCount: number,
  ): void {
    const group = node.groups[0];
    if (group?.kind === 'normal') {
      insertEdge(edges, {
        start,
        syllables: group.syllables,
        penalty: penalty + extraPenalty,
        isExact: false,
        keyCount,
      });
    }
  }

  private getPenalty(kind: SpellingKind, start: number): number {
    switch (kind) {
      case 'normal':
        return 0;
      case 'fuzzy':
        return FUZZY_PENALTY;
      case 'correction':
        return LISTED_CORRECTION_PENALTY;
      case 'abbreviation':
        if (start === 0) {
          return this.profile.abbreviationPenalty - FIRST_ABBREVIATION_BONUS;
        }
        return this.vertices[start].edges[0].isExact
          ? this.profile.abbreviationPenalty
          : REPEATED_ABBREVIATION_PENALTY;
    }
  }
}
