import { ensure } from '../collections';
import { EMPTY, EntryLists } from './entry-lists';
import type { EntrySet } from './entry-set';
import { LetterRuns } from './letter-runs';
import { detached, slipsOf } from './words';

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
  private readonly lists = new EntryLists();
  private readonly listOf = new Map<string, number>();
  private readonly shelves = new Map<string, Shelf>();
  private readonly runs = new LetterRuns();

  /** A needle is looked for only in the words that have its keys. */
  constructor(private readonly keysOf: (text: string) => string[]) {}

  get size(): number {
    return this.listOf.size;
  }

  add(word: string, entry: number): void {
    const list = this.listOf.get(word) ?? EMPTY;
    const longer = this.lists.add(list, entry);
    if (longer !== list) this.listOf.set(list === EMPTY ? this.shelve(word) : word, longer);
  }

  has(word: string): boolean {
    return this.listOf.has(word);
  }

  /** Its words that are one slip away. */
  wordsLike(word: string): string[] {
    return slipsOf(word, this.runs).filter((slip) => this.has(slip));
  }

  /** How many entries have the word. */
  countOf(word: string): number {
    return this.lists.lengthOf(this.listOf.get(word) ?? EMPTY);
  }

  /** Adds the entries with a word that holds one of the needles. */
  collect(needles: readonly string[], found: EntrySet): EntrySet {
    for (const needle of needles)
      for (const word of this.wordsWith(needle))
        this.lists.copy(this.listOf.get(word) ?? EMPTY, found);
    return found;
  }

  wordsWith(needle: string): string[] {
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

  private shelve(cutOut: string): string {
    const word = detached(cutOut);
    this.runs.add(word);
    for (const key of this.keysOf(` ${word} `)) {
      const shelf = ensure(this.shelves, key, (): Shelf => ({ words: [], text: null }));
      shelf.words.push(word);
      shelf.text = null;
    }
    return word;
  }
}
