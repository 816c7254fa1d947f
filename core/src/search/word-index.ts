import { ensure } from '../collections';
import type { EntrySet } from './entry-set';

/** A link to the word's chunk before, then its entries. Arrays would take thrice the memory. */
const CHUNK = 8;

/**
 * Which entries have which words. Words are kept between spaces, so that a needle can ask for
 * their start (" jazz"), their end ("markt ") or both.
 */
export class WordIndex {
  /** Where in `chunks` each word's latest entry is. */
  private readonly latest = new Map<string, number>();
  private readonly wordsByKey = new Map<string, string[]>();
  private chunks = new Int32Array(128 * CHUNK);
  private used = 0;

  /** A needle is looked for only in the words that have its keys. */
  constructor(private readonly keysOf: (text: string) => string[]) {}

  add(word: string, entry: number): void {
    const padded = ` ${word} `;
    let at = this.latest.get(padded) ?? -1;
    if (at < 0)
      for (const key of this.keysOf(padded)) ensure(this.wordsByKey, key, () => []).push(padded);
    else if (this.chunks[at] === entry) return;
    if ((at + 1) % CHUNK === 0) at = this.chunkAfter(at);
    this.chunks[++at] = entry;
    this.latest.set(padded, at);
  }

  has(word: string): boolean {
    return this.latest.has(` ${word} `);
  }

  /** Adds the entries with a word that holds one of the needles. */
  collect(needles: readonly string[], found: EntrySet): EntrySet {
    const { chunks } = this;
    for (const needle of needles) {
      const [fewest = []] = this.keysOf(needle)
        .map((key) => this.wordsByKey.get(key) ?? [])
        .sort((a, b) => a.length - b.length);
      for (const word of fewest) {
        let at = word.includes(needle) ? (this.latest.get(word) ?? -1) : -1;
        while (at >= 0) {
          found.add(chunks[at] ?? 0);
          if (--at % CHUNK === 0) at = chunks[at] ?? -1;
        }
      }
    }
    return found;
  }

  private chunkAfter(previous: number): number {
    const start = this.used;
    if (start === this.chunks.length) {
      const larger = new Int32Array(start * 2);
      larger.set(this.chunks);
      this.chunks = larger;
    }
    this.used += CHUNK;
    this.chunks[start] = previous;
    return start;
  }
}
