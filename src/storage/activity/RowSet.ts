import type { ActivityTable } from './activityTables';

const KEY_SEPARATOR = '\u0000';

/** Rows of one activity table in memory, combined by key as `upsertRows` combines them in SQL. */
export class RowSet<Row extends object> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly table: ActivityTable<Row>) {}

  get size(): number {
    return this.rows.size;
  }

  add(row: Row): void {
    const key = this.getKey(row);
    const existing = this.rows.get(key);
    this.rows.set(key, existing ? this.combineRows(existing, row) : row);
  }

  addAll(rows: readonly Row[]): this {
    rows.forEach(row => this.add(row));
    return this;
  }

  has(row: Row): boolean {
    return this.rows.has(this.getKey(row));
  }

  listRows(): Row[] {
    return Array.from(this.rows.values());
  }

  deleteRows(isDeleted: (row: Row) => boolean): void {
    this.rows.forEach((row, key) => {
      if (isDeleted(row)) {
        this.rows.delete(key);
      }
    });
  }

  clear(): void {
    this.rows.clear();
  }

  private getKey(row: Row): string {
    return this.table.keyColumns.map(column => row[column]).join(KEY_SEPARATOR);
  }

  private combineRows(first: Row, second: Row): Row {
    const numbers: Record<string, number> = {};
    for (const column of this.table.sumColumns) {
      numbers[column] = Number(first[column]) + Number(second[column]);
    }
    for (const column of this.table.maxColumns) {
      numbers[column] = Math.max(Number(first[column]), Number(second[column]));
    }
    return { ...first, ...numbers };
  }
}
