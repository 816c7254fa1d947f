import type { EntrySet } from './entry-set';

// A list is a chain of ever larger chunks of 16-bit numbers; arrays would take five times the
// memory. Larger numbers come in two halves, and the entries of a chunk share their upper half.
const PREVIOUS_UPPER = 0;
const PREVIOUS_LOWER = 1;
const ENTRIES_UPPER = 2;
const ROOM = 3;
const LENGTH = 4;
const ENTRIES = 5;
const ROOM_RANGE = { first: 3, most: 500 };

/** No chunk starts here. */
export const EMPTY = 0;

/** Very many lists of rising entries. Each is known by where its latest chunk starts. */
export class EntryLists {
  private chunks = new Uint16Array(1024);
  private used = EMPTY + 1;

  /** Gives the number by which the list is known from now on. */
  add(list: number, entry: number): number {
    const { chunks } = this;
    const length = chunks[list + LENGTH] ?? 0;
    if (list !== EMPTY && chunks[list + ENTRIES_UPPER] === entry >> 16) {
      if (chunks[list + ENTRIES + length - 1] === (entry & 0xffff)) return list;
      if (length !== chunks[list + ROOM]) {
        chunks[list + ENTRIES + length] = entry;
        chunks[list + LENGTH] = length + 1;
        return list;
      }
    }
    return this.addChunk(list, entry, Math.min(ROOM_RANGE.first + length * 2, ROOM_RANGE.most));
  }

  lengthOf(list: number): number {
    let length = 0;
    for (let chunk = list; chunk !== EMPTY; chunk = this.before(chunk))
      length += this.chunks[chunk + LENGTH] ?? 0;
    return length;
  }

  copy(list: number, into: EntrySet): void {
    const { chunks } = this;
    for (let chunk = list; chunk !== EMPTY; chunk = this.before(chunk)) {
      const upper = (chunks[chunk + ENTRIES_UPPER] ?? 0) << 16;
      const end = chunk + ENTRIES + (chunks[chunk + LENGTH] ?? 0);
      for (let at = chunk + ENTRIES; at < end; at++) into.add(upper | (chunks[at] ?? 0));
    }
  }

  private before(chunk: number): number {
    const { chunks } = this;
    return ((chunks[chunk + PREVIOUS_UPPER] ?? 0) << 16) | (chunks[chunk + PREVIOUS_LOWER] ?? 0);
  }

  private addChunk(previous: number, entry: number, room: number): number {
    const chunk = this.used;
    this.used += ENTRIES + room;
    if (this.used > this.chunks.length) {
      const larger = new Uint16Array(Math.ceil(this.used * 1.2));
      larger.set(this.chunks);
      this.chunks = larger;
    }
    this.chunks.set([previous >> 16, previous, entry >> 16, room, 1, entry], chunk);
    return chunk;
  }
}
