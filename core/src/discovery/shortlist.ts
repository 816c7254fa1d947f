/** One page out of items that are offered in any order: the first `limit` after a cursor. */
export class Shortlist<Key, Item extends Key> {
  /** Holds one more than the page, which tells whether another follows. */
  private readonly kept: Item[] = [];

  constructor(
    private readonly compare: (a: Key, b: Key) => number,
    private readonly limit: number,
    private readonly after: Key | null,
  ) {}

  /** Whether enough items come before this key that it, and all behind it, can be passed over. */
  isFullBefore(key: Key): boolean {
    const last = this.kept.length > this.limit && this.kept[this.limit];
    return last ? this.compare(last, key) < 0 : false;
  }

  offer(item: Item): void {
    if (this.isFullBefore(item) || (this.after && this.compare(item, this.after) <= 0)) return;
    const { kept } = this;
    let index = Math.min(kept.length, this.limit);
    for (; index > 0 && this.compare(item, kept[index - 1] as Item) < 0; index--) {
      kept[index] = kept[index - 1] as Item;
    }
    kept[index] = item;
  }

  page(cursorAfter: (last: Item) => string): { items: Item[]; nextCursor: string | null } {
    const items = this.kept.slice(0, this.limit);
    const last = this.kept.length > this.limit && items.at(-1);
    return { items, nextCursor: last ? cursorAfter(last) : null };
  }
}
