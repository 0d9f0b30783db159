import { NOT_FOUND } from '../../../lexicon/format';
import { isInitialState, type Arc, type State } from '../lattice/latticeTypes';
import { createPath, type Path } from './paths';
import type { WordReader } from './WordReader';

/** An arc, and how many of the paths to its start have been extended by it. */
interface Source {
  arc: Arc;
  /** The rank, among the paths to `arc.previous`, of the next one to take. */
  rank: number;
  /** The cost of the best path through `arc`, and of the next one to take. */
  bestCost: number;
  nextCost: number;
}

/**
 * The paths of distinct text that end with one of some arcs, best first. They are found on demand, and each state keeps
 * its own list, so a key pays only for the words that it adds.
 */
export class PathList {
  private readonly sources: Source[] = [];
  private readonly paths: Path[] = [];
  /** The source that gave the latest path; its `nextCost` is out of date. */
  private takenIndex = NOT_FOUND;

  constructor(private readonly reader: WordReader) {}

  /** `endCost` is added to each path through `arcs`. Arcs whose best path costs `maxCost` or more are left out. */
  addArcs(arcs: readonly Arc[], endCost: number, maxCost: number): void {
    for (
      let index = 0, count = arcs.length;
      index < count && arcs[index].cost + endCost < maxCost;
      index++
    ) {
      const arc = arcs[index];
      const bestCost = arc.cost + endCost;
      this.sources.push({ arc, rank: 0, bestCost, nextCost: bestCost });
    }
  }

  /** Returns the path at `rank`, or null when there are fewer. */
  getPath(rank: number): Path | null {
    const { paths } = this;
    while (paths.length <= rank) {
      const source = this.findBestSource();
      if (source === null) {
        return null;
      }
      const { arc, nextCost } = source;
      const path = createPath(
        this.getStatePath(arc.previous, source.rank++),
        arc,
        this.reader.readWord(arc),
        nextCost,
      );
      const { text } = path;
      let index = paths.length - 1;
      while (index >= 0 && paths[index].text !== text) {
        index--;
      }
      if (index < 0) {
        paths.push(path);
      }
    }
    return paths[rank];
  }

  private findBestSource(): Source | null {
    const { sources, takenIndex } = this;
    if (takenIndex !== NOT_FOUND) {
      const taken = sources[takenIndex];
      const { previous } = taken.arc;
      const path = this.getStatePath(previous, taken.rank);
      taken.nextCost =
        path === null ? Infinity : taken.bestCost + path.cost - previous.cost;
    }
    let bestIndex = NOT_FOUND;
    for (
      let index = 0, count = sources.length, bestCost = Infinity;
      index < count;
      index++
    ) {
      if (sources[index].nextCost < bestCost) {
        bestCost = sources[index].nextCost;
        bestIndex = index;
      }
    }
    this.takenIndex = bestIndex;
    return bestIndex === NOT_FOUND ? null : sources[bestIndex];
  }

  private getStatePath(state: State, rank: number): Path | null {
    if (state.paths === null) {
      if (isInitialState(state)) {
        return null;
      }
      state.paths = new PathList(this.reader);
      state.paths.addArcs(state.arcs, 0, Infinity);
    }
    return state.paths.getPath(rank);
  }
}
