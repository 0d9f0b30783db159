export interface PackedItem {
  index: number;
  /** In columns. */
  span: number;
}

/** Packs items, in order, into rows of equal columns. An item spans the columns that its width needs. */
export function packRows(
  itemWidths: readonly number[],
  rowWidth: number,
  columnCount: number,
): PackedItem[][] {
  const rows: PackedItem[][] = [];
  let freeColumnCount = 0;
  itemWidths.forEach((width, index) => {
    const span = Math.min(
      columnCount,
      Math.ceil((width * columnCount) / rowWidth),
    );
    if (span > freeColumnCount) {
      rows.push([]);
      freeColumnCount = columnCount;
    }
    rows[rows.length - 1].push({ index, span });
    freeColumnCount -= span;
  });
  return rows;
}
