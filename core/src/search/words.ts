/** How texts and queries become words. All words are folded. */
import { fold, searchText } from '../text';
import type { Category, PlaceType } from '../vocabulary';
import type { LetterRuns } from './letter-runs';

const WORD = /[\p{L}\p{N}]+/gu;
const SYMBOL = /[^\s\p{L}\p{N}]/gu;
/** "AC/DC", "Rock'n'Roll" */
const CHAIN = /\b[a-z\d]+(?:[-/.'&·][a-z\d]+)+/g;

/** Letters of names that have no accent to drop: "Søren", "Łukasz", "Yıldız". */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'a', œ: 'o' };
const inPlainLetters = (folded: string): string =>
  folded.replace(/[øłđıæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

export const wordsIn = (text: string): string[] => inPlainLetters(fold(text)).match(WORD) ?? [];

export const withStreetInFull = (word: string): string =>
  word.endsWith('str') ? `${word}asse` : word;

/** A chain counts as one word too. */
function findableWords(folded: string): string[] {
  const text = inPlainLetters(folded);
  const chains = (text.match(CHAIN) ?? []).map((chain) => chain.replace(SYMBOL, ''));
  return chains.concat(text.match(WORD) ?? []).map(withStreetInFull);
}

const FILLERS = new Set(wordsIn('in im am bei mit und für der die das at and for the'));

/** The words by which a description is found. */
export const proseWords = (text: string): string[] =>
  findableWords(fold(text)).filter((word) => !FILLERS.has(word));

/** Those that folding changes in more than their case. */
export const unusualWords = (text: string): string[] =>
  (text.match(WORD) ?? []).filter((word) => /[^a-z\d]|[aou]e/i.test(word));

/** A word that was cut out of a description would keep all of it in memory. */
export const detached = (word: string): string => [...word].join('');

/** A name with either word of a pair is also found by the other. */
const SHORT_FORMS = wordsIn(`St Sankt, Hbf Hauptbahnhof, Bhf Bahnhof, Pl Platz, Dr Doktor,
  ev evangelische, kath katholische, VHS Volkshochschule, JUZ Jugendzentrum, FFW Feuerwehr,
  DGH Dorfgemeinschaftshaus, SB Saarbrücken, SLS Saarlouis, IGB Ingbert, WND Wendel, MZG Merzig,
  NK Neunkirchen, VK Völklingen`);
const OTHER_FORM = new Map(SHORT_FORMS.map((word, index) => [word, SHORT_FORMS[index ^ 1]]));

/** What each category and type of place is called, in both languages. */
export const KIND_NAMES: Record<Category | PlaceType, string> = {
  concert: 'Konzert Musik Livemusik concert music',
  festival: 'Festival Fest',
  sport: 'Sport',
  theatre: 'Theater theatre',
  nightlife: 'Nachtleben Party nightlife',
  games: 'Spiele games',
  food: 'Essen food',
  culture: 'Kultur culture',
  sports_field: 'Sportplatz sports field pitch',
  restaurant: 'Restaurant Gaststätte',
  cinema: 'Kino cinema',
  club: 'Club Disco',
  bar: 'Bar Kneipe pub',
  other: '',
};

/** The words by which a title, a venue or an address is found. */
export function nameWords(names: readonly (string | null | undefined)[]): string[] {
  const text = searchText(...names);
  const words: string[] = text.match(SYMBOL) ?? [];
  for (const word of findableWords(text)) {
    words.push(word);
    const other = OTHER_FORM.get(word);
    if (other) words.push(other);
  }
  return words;
}

/** Fillers count only in a query with no other words, and punctuation only in one with none. */
export function queryWords(query: string): string[] {
  const words = wordsIn(query);
  const telling = words.filter((word) => !FILLERS.has(word));
  if (telling.length > 0) return telling;
  return words.length > 0 ? words : (fold(query).match(SYMBOL) ?? []);
}

const PLURALS: [RegExp, string][] = [
  [/[ens]$/, ''],
  [/e[ns]$/, ''],
  // "Lieder", "Bücher", "Häuser", "Lichter"
  [/([dfhns]|ht)er$/, '$1'],
  [/ies$/, 'y'],
  [/een$/, 'eum'],
];

/** What a word would be if it were a plural. Folding has taken care of "Märkte". */
export const singularsOf = (word: string): string[] =>
  PLURALS.map(([ending, singular]) => word.replace(ending, singular)).filter(
    (singular) => singular !== word && singular.length > 2,
  );

/** Each possible word that differs by one letter more, less or other, or by two that changed places. */
export function slipsOf(word: string, runs: LetterRuns): string[] {
  const slips: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail, rest] = [word.slice(0, at), word.slice(at), word.slice(at + 1)];
    slips.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const end of [tail, rest])
      for (const letter of runs.between(head, end)) slips.push(head + letter + end);
  }
  return slips;
}

/** Finds the same slips inside longer words. */
export function slipPattern(word: string): RegExp {
  const slips = [...word].flatMap((letter, at, letters) => {
    const [head, [next = '', ...others]] = [letters.slice(0, at).join(''), letters.slice(at + 1)];
    const rest = others.join('');
    return [`${head}(?:\\S|\\S${letter})??${next}${rest}`, head + next + letter + rest];
  });
  return new RegExp(slips.join('|'), 'g');
}

/** A folded word, or the end of one, as one of the texts writes it, though not in capitals throughout. */
export function spellingOf(word: string, texts: readonly (string | null | undefined)[]): string {
  const isIt = (each: string): boolean =>
    Math.abs(each.length - word.length) < 3 && inPlainLetters(fold(each)) === word;
  const endsOf = (each: string): string[] =>
    [0, -1, 1].map((more) => each.slice(-word.length - more));
  const words = texts.join(' ').match(WORD) ?? [];
  const written = words.find(isIt) ?? words.flatMap(endsOf).find(isIt) ?? word;
  return written.charAt(0) + written.slice(1).toLowerCase();
}
