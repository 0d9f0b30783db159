import { useState } from 'react';

/**
 * The state of a sheet that shows one item. `item` outlives `isOpen`, so that the content stays while the sheet
 * slides away, and `key` changes with each opening, so that a form starts afresh.
 */
export function useItemSheet<Item>() {
  const [sheet, setSheet] = useState<{
    item: Item;
    key: number;
    isOpen: boolean;
  } | null>(null);
  return {
    sheet,
    openSheet: (item: Item) =>
      setSheet(previous => ({
        item,
        key: (previous?.key ?? 0) + 1,
        isOpen: true,
      })),
    closeSheet: () =>
      setSheet(previous => previous && { ...previous, isOpen: false }),
  };
}
