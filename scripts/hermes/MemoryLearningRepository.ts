import type { LearnedAssociation, LearnedWord } from '../../src/storage/models';
import type {
  LearningRepository,
  WordUse,
} from '../../src/storage/repositories';

/** Rows by a lookup key and by last use. Like an index, it reads only the rows that a query returns. */
class RowIndex<Row extends { count: number; lastUsed: number }> {
  private readonly groups = new Map<string, Row[]>();
  /** One element a use, oldest first. */
  private readonly uses: Row[] = [];

  findRows(key: string): Row[] {
    return this.groups.get(key) ?? [];
  }

  listRecentRows(limit: number): Row[] {
    const rows = new Set<Row>();
    for (
      let index = this.uses.length - 1;
      index >= 0 && rows.size < limit;
      index -= 1
    ) {
      rows.add(this.uses[index]);
    }
    return Array.from(rows);
  }

  recordUse(key: string, newRow: Row, isSameRow: (row: Row) => boolean): Row {
    const group = this.findRows(key);
    const row = group.find(isSameRow) ?? newRow;
    if (row === newRow) {
      this.groups.set(key, [...group, row]);
    }
    row.count += 1;
    row.lastUsed = Date.now();
    this.uses.push(row);
    return row;
  }
}

/** Stands in for SQLite, which the Hermes VM cannot load. The storage benchmark times the real queries. */
export class MemoryLearningRepository implements LearningRepository {
  private readonly wordsByCodeSpace = new Map<string, RowIndex<LearnedWord>>();
  private readonly associations = new RowIndex<LearnedAssociation>();

  listRecentWords(codeSpace: string, limit: number): LearnedWord[] {
    return this.getWords(codeSpace).listRecentRows(limit);
  }

  findWords(codeSpace: string, code: string): LearnedWord[] {
    return this.getWords(codeSpace).findRows(code);
  }

  listRecentAssociations(limit: number): LearnedAssociation[] {
    return this.associations.listRecentRows(limit);
  }

  findAssociations(previous: string, limit: number): LearnedAssociation[] {
    return [...this.associations.findRows(previous)]
      .sort(
        (left, right) =>
          right.count - left.count || right.lastUsed - left.lastUsed,
      )
      .slice(0, limit);
  }

  recordWord({ codeSpace, code, text, isSelected }: WordUse): void {
    const newWord = {
      codeSpace,
      code,
      text,
      count: 0,
      lastUsed: 0,
      lastSelected: 0,
    };
    const word = this.getWords(codeSpace).recordUse(
      code,
      newWord,
      row => row.text === text,
    );
    if (isSelected) {
      word.lastSelected = word.lastUsed;
    }
  }

  recordAssociation(previous: string, next: string): void {
    this.associations.recordUse(
      previous,
      { previous, next, count: 0, lastUsed: 0 },
      row => row.next === next,
    );
  }

  forgetWord(text: string): void {
    throw new Error(
      `forgetWord: no benchmark forgets a word, got text ${text}`,
    );
  }

  private getWords(codeSpace: string): RowIndex<LearnedWord> {
    const words =
      this.wordsByCodeSpace.get(codeSpace) ?? new RowIndex<LearnedWord>();
    this.wordsByCodeSpace.set(codeSpace, words);
    return words;
  }
}
