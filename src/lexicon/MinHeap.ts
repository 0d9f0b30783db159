/** A binary heap that pops the item with the lowest `compare` order first. */
export class MinHeap<Item> {
  private readonly items: Item[] = [];

  constructor(private readonly compare: (left: Item, right: Item) => number) {}

  push(item: Item): void {
    const { items, compare } = this;
    let index = items.length;
    while (index > 0) {
      const parent = (index - 1) >> 1;
      if (compare(items[parent], item) <= 0) {
        break;
      }
      items[index] = items[parent];
      index = parent;
    }
    items[index] = item;
  }

  pop(): Item | undefined {
    const { items, compare } = this;
    const first = items[0];
    const last = items.pop();
    const count = items.length;
    if (last === undefined || count === 0) {
      return last;
    }
    let index = 0;
    for (let child = 1; child < count; child = index * 2 + 1) {
      if (child + 1 < count && compare(items[child + 1], items[child]) < 0) {
        child++;
      }
      if (compare(last, items[child]) <= 0) {
        break;
      }
      items[index] = items[child];
      index = child;
    }
    items[index] = last;
    return first;
  }
}
