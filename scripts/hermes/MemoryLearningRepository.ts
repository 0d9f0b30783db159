import type { LearnedAssociation, LearnedWord } from '../../src/storage/models';
import type {
  LearningRepository,
  WordUse,
} from '../../src/storage/repositories';

/** Rows by a lookup key, in order of last use. */
class RowIndex<Row extends { count: number; lastUsed: number }> {
  private readonly groups = new Map<string, Row[]>();
  private readonly rowsByUse = new Set<Row>();

  findRows(key: string): Row[] {
    return this.groups.get(key) ?? [];
  }

  listRecentRows(): Row[] {
    return Array.from(this.rowsByUse).reverse();
  }

  recordUse(key: string, newRow: Row, isSameRow: (row: Row) => boolean): Row {
    const group = this.findRows(key);
    const row = group.find(isSameRow) ?? newRow;
    if (row === newRow) {
      this.groups.set(key, [...group, row]);
    }
    row.count += 1;
    row.lastUsed = Date.now();
    this.rowsByUse.delete(row);
    this.rowsByUse.add(row);
    return row;
  }
}

/** Stands in for SQLite, which the Hermes VM cannot load. The storage benchmark times the real queries. */
export class MemoryLearningRepository implements LearningRepository {
  private readonly words = new RowIndex<LearnedWord>();
  private readonly associations = new RowIndex<LearnedAssociation>();

  listRecentWords(codeSpace: string, limit: number): LearnedWord[] {
    return this.words
      .listRecentRows()
      .filter(word => word.codeSpace === codeSpace)
      .slice(0, limit);
  }

  findWords(codeSpace: string, code: string): LearnedWord[] {
    return this.words.findRows(`${codeSpace}\t${code}`);
  }

  listRecentAssociations(limit: number): LearnedAssociation[] {
    return this.associations.listRecentRows().slice(0, limit);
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
    const word = this.words.recordUse(
      `${codeSpace}\t${code}`,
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
}
