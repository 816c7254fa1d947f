/** Some entries of a search index, as one bit for each. */
export class EntrySet {
  private readonly bits: Int32Array;

  constructor(entries: number) {
    this.bits = new Int32Array(Math.ceil(entries / 32));
  }

  add(entry: number): void {
    this.bits[entry >> 5] = (this.bits[entry >> 5] ?? 0) | (1 << entry);
  }

  has(entry: number): boolean {
    return ((this.bits[entry >> 5] ?? 0) & (1 << entry)) !== 0;
  }

  addAll({ bits: others }: EntrySet): void {
    const { bits } = this;
    for (let at = 0; at < bits.length; at++) bits[at] = (bits[at] ?? 0) | (others[at] ?? 0);
  }

  keepOnly({ bits: others }: EntrySet): this {
    const { bits } = this;
    for (let at = 0; at < bits.length; at++) bits[at] = (bits[at] ?? 0) & (others[at] ?? 0);
    return this;
  }

  /** The first entries that pass the test, at most `limit` of them. */
  first(limit: number, passes: (entry: number) => boolean = () => true): number[] {
    const { bits } = this;
    const entries: number[] = [];
    for (let at = 0; at < bits.length; at++) {
      for (let left = bits[at] ?? 0; left !== 0; left &= left - 1) {
        const entry = at * 32 + 31 - Math.clz32(left & -left);
        if (passes(entry) && entries.push(entry) === limit) return entries;
      }
    }
    return entries;
  }
}
