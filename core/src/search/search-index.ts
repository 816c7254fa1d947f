/** The catalogue's search. Every word of a query must be found, in any order. */
import { distinct, ensure } from '../collections';
import type { Category, PlaceType } from '../vocabulary';
import { EntrySet } from './entry-set';
import { WordIndex } from './word-index';
import {
  detached,
  KIND_NAMES,
  nameWords,
  proseWords,
  queryWords,
  singularsOf,
  slipPattern,
  spellingOf,
  unusualWords,
  withStreetInFull,
  wordsIn,
} from './words';

export interface Searchable {
  id: string;
  /** Found by any part of a word, since German joins them: "fest" is in "Straßenfest". */
  names: (string | null | undefined)[];
  /** These and the description are found by the starts of their words. */
  kinds: (Category | PlaceType)[];
  description: string | null;
}

export interface Matches {
  has(entry: number): boolean;
  /** Null if there are more than `most`. */
  ids(most: number): string[] | null;
  /** What was searched for instead, because nothing has the words as they were typed. */
  corrected?: string;
}

type Named = Pick<Searchable, 'names' | 'kinds'>;

/** What an entry stands for, if that is still on offer. */
type OnOffer = (id: string, entry: number) => Named | undefined;

/** Shorter words would be found in too many others, and are one slip from too many. */
const TELLING = { inName: 3, inProse: 4, withSlip: 4 };

/** Numbers have no spelling, and trying every slip in an endless word would hold up others. */
const NO_WORD = /\d|.{40}/;

/** On its way to a name: "zu" does not ask for every description with that word. */
const JUST_BEGUN = /^[a-z]{1,2}$/;

/** Each run of three characters, and a word's initial. */
function keysOfName(text: string): string[] {
  const keys = text.startsWith(' ') ? [text.slice(0, 2)] : [];
  for (let at = 3; at <= text.length; at++) keys.push(text.slice(at - 3, at));
  return keys;
}

/** Only grows: whatever changes is added again, and its old entry is no longer asked about. */
export class SearchIndex {
  private readonly ids: string[] = [];
  private readonly names = new WordIndex(keysOfName);
  private readonly prose = new WordIndex((text) => [text.slice(0, TELLING.inProse + 1)]);

  /** How descriptions write those of their words that folding changes: "Müller". */
  private readonly spellings = new Map<string, string>();

  get size(): number {
    return this.ids.length;
  }

  /** Gives the number of the new entry. */
  add({ id, names, kinds, description }: Searchable): number {
    const entry = this.ids.push(id) - 1;
    for (const word of nameWords(names)) this.names.add(word, entry);
    const prose = [...kinds.map((kind) => KIND_NAMES[kind]), description].join(' ');
    const known = this.prose.size;
    for (const word of proseWords(prose)) this.prose.add(word, entry);
    if (this.prose.size > known)
      for (const written of unusualWords(prose))
        ensure(this.spellings, wordsIn(written).join(''), () => detached(written));
    return entry;
  }

  /** Undefined for an empty query. With `onOffer`, it forgives one slip in a word that nothing has. */
  find(query = '', onOffer?: OnOffer): Matches | undefined {
    const typed = queryWords(query);
    if (typed.length === 0) return undefined;
    const found = typed.map((word, index) => {
      const entries = JUST_BEGUN.test(typed.join(' '))
        ? this.names.collect([` ${word}`], new EntrySet(this.size))
        : this.entriesWith(word, typed[index - 1]);
      return (onOffer && this.correct(word, entries, onOffer)) ?? { entries, spelling: undefined };
    });
    const all = found.map(({ entries }) => entries).reduce((kept, next) => kept.keepOnly(next));
    const isCorrected = found.some(({ spelling }) => spelling) && all.first(1).length > 0;
    return {
      has: (entry) => all.has(entry),
      ids: (most) => {
        const entries = all.first(most + 1);
        return entries.length > most ? null : distinct(entries.map((entry) => this.ids[entry]));
      },
      corrected: isCorrected
        ? typed.map((word, index) => found[index]?.spelling ?? spellingOf(word, [query])).join(' ')
        : undefined,
    };
  }

  private entriesWith(word: string, wordBefore = ''): EntrySet {
    const { names, prose } = this;
    const singulars = singularsOf(word);
    const whole = (each: string): string => ` ${each} `;
    const found = new EntrySet(this.size);
    // The "up" of "stand up" starts no word in "Standup".
    names.collect(word.length < TELLING.inName ? [` ${word}`, wordBefore + word] : [word], found);
    // "Feste" asks for a "Stadtfest", but "Essen" not for a "Messe".
    names.collect(
      singulars.map((each) => (each.replace(/e$/, '').length > 3 ? `${each} ` : whole(each))),
      found,
    );
    prose.collect(
      [word.length < TELLING.inProse ? whole(word) : ` ${word}`, ...singulars.map(whole)],
      found,
    );

    // "openair" for "Open Air"
    const named = (each: string): EntrySet => names.collect([whole(each)], new EntrySet(this.size));
    for (const joined of [withStreetInFull(word), ...singulars]) {
      for (let at = 1; at < joined.length; at++) {
        const [head, tail] = [joined.slice(0, at), joined.slice(at)];
        if (names.has(head) && names.has(tail)) found.addAll(named(head).keepOnly(named(tail)));
      }
    }
    return found;
  }

  /** The likeliest word that is one slip away, if nothing on offer has the word itself. */
  private correct(
    word: string,
    asTyped: EntrySet,
    onOffer: OnOffer,
  ): { entries: EntrySet; spelling: string } | undefined {
    const offered = (entry: number): Named | undefined => onOffer(this.ids[entry] ?? '', entry);
    const sampleOf = (entries: EntrySet): Named | undefined =>
      entries.first(1, (entry) => offered(entry) !== undefined).map(offered)[0];
    if (word.length < TELLING.withSlip || NO_WORD.test(word) || sampleOf(asTyped)) return undefined;

    for (const slip of this.oneSlipFrom(word)) {
      const entries = this.entriesWith(slip);
      const sample = sampleOf(entries);
      if (!sample) continue;
      const kinds = sample.kinds.map((kind) => KIND_NAMES[kind]);
      const spelling = spellingOf(slip, [...sample.names, ...kinds, this.spellings.get(slip)]);
      return { entries, spelling };
    }
    return undefined;
  }

  /** Whole words, the most common first, and then parts of names: "flomarkt" in "Nachtflohmarkt". */
  private *oneSlipFrom(word: string): Generator<string> {
    const { names, prose } = this;
    const countOf = (slip: string): number => names.countOf(slip) + prose.countOf(slip);
    const forms = [word, ...singularsOf(word).filter(({ length }) => length > TELLING.withSlip)];
    for (const form of forms) {
      const known = [...names.wordsLike(form), ...prose.wordsLike(form)];
      yield* distinct(known).sort((a, b) => countOf(b) - countOf(a));
    }
    for (const form of forms.filter(({ length }) => length > 2 * TELLING.inName)) {
      // One slip spares what comes before the middle letter, or what comes after it.
      const middle = form.length >> 1;
      const halves = [form.slice(0, middle), form.slice(middle + 1)];
      const similar = halves.flatMap((half) => names.wordsWith(half)).join(' ');
      if (similar) yield* distinct(similar.match(slipPattern(form)) ?? []);
    }
  }
}
