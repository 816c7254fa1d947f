import { ensure } from '../collections';
import type { EntrySet } from './entry-set';

// A word's entries lie in a chain of ever larger chunks. Arrays would take thrice the memory.
const PREVIOUS = 0;
const ROOM = 1;
const LENGTH = 2;
const ENTRIES = 3;
const NONE = -1;
const ROOM_RANGE = { first: 3, most: 500 };

/** Words that share a key. Searching them as one text is several times quicker. */
interface Shelf {
  words: string[];
  text: string | null;
}

/**
 * Which entries have which words. A needle is any part of a word, and can ask with a space for its
 * start (" jazz"), its end ("markt ") or both.
 */
export class WordIndex {
  private readonly latestChunks = new Map<string, number>();
  private readonly shelves = new Map<string, Shelf>();
  private chunks = new Int32Array(1024);
  private used = 0;

  /** A needle is looked for only in the words that have its keys. */
  constructor(private readonly keysOf: (text: string) => string[]) {}

  add(word: string, entry: number): void {
    let chunk = this.latestChunks.get(word) ?? this.addWord(word);
    let length = this.chunks[chunk + LENGTH] ?? 0;
    if (length > 0 && this.chunks[chunk + ENTRIES + length - 1] === entry) return;
    if (length === this.chunks[chunk + ROOM]) {
      chunk = this.addChunk(word, chunk, Math.min(length * 2, ROOM_RANGE.most));
      length = 0;
    }
    this.chunks[chunk + ENTRIES + length] = entry;
    this.chunks[chunk + LENGTH] = length + 1;
  }

  has(word: string): boolean {
    return this.latestChunks.has(word);
  }

  /** How many entries have the word. */
  countOf(word: string): number {
    let count = 0;
    for (const chunk of this.chunksOf(word)) count += this.chunks[chunk + LENGTH] ?? 0;
    return count;
  }

  /** Adds the entries with a word that holds one of the needles. */
  collect(needles: readonly string[], found: EntrySet): EntrySet {
    const { chunks } = this;
    for (const word of needles.flatMap((needle) => this.wordsWith(needle))) {
      for (const chunk of this.chunksOf(word)) {
        const end = chunk + ENTRIES + (chunks[chunk + LENGTH] ?? 0);
        for (let at = chunk + ENTRIES; at < end; at++) found.add(chunks[at] ?? 0);
      }
    }
    return found;
  }

  private chunksOf(word: string): number[] {
    const chain: number[] = [];
    let chunk = this.latestChunks.get(word) ?? NONE;
    for (; chunk !== NONE; chunk = this.chunks[chunk + PREVIOUS] ?? NONE) chain.push(chunk);
    return chain;
  }

  private wordsWith(needle: string): string[] {
    if (needle.startsWith(' ') && needle.endsWith(' ')) return [needle.trim()];
    const [shelf] = this.keysOf(needle)
      .map((key) => this.shelves.get(key) ?? { words: [], text: '' })
      .sort((a, b) => a.words.length - b.words.length);
    const text = shelf ? (shelf.text ??= ` ${shelf.words.join(' ')} `) : '';
    const words: string[] = [];
    for (let at = text.indexOf(needle); at >= 0;) {
      const end = text.indexOf(' ', at + 1);
      words.push(text.slice(text.lastIndexOf(' ', at) + 1, end));
      at = text.indexOf(needle, end);
    }
    return words;
  }

  private addWord(cutOut: string): number {
    // A word that was cut out of a description would keep all of it in memory.
    const word = [...cutOut].join('');
    for (const key of this.keysOf(` ${word} `)) {
      const shelf = ensure(this.shelves, key, (): Shelf => ({ words: [], text: null }));
      shelf.words.push(word);
      shelf.text = null;
    }
    return this.addChunk(word, NONE, ROOM_RANGE.first);
  }

  private addChunk(word: string, previous: number, room: number): number {
    const chunk = this.used;
    this.used += ENTRIES + room;
    if (this.used > this.chunks.length) {
      const larger = new Int32Array(this.chunks.length * 2);
      larger.set(this.chunks);
      this.chunks = larger;
    }
    this.chunks[chunk + PREVIOUS] = previous;
    this.chunks[chunk + ROOM] = room;
    this.latestChunks.set(word, chunk);
    return chunk;
  }
}
