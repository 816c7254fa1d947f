/** Text as it is stored and measured. */
export const tidy = (text: string): string => text.trim().normalize('NFC');

/** Code points after trimming and NFC: the one measure for forms and the server. */
export const lengthOf = (text: string): number => [...tidy(text)].length;

/** Cuts to `max` code points, the ellipsis included. */
export function shorten(text: string, max: number): string {
  const points = [...tidy(text)];
  if (points.length <= max) return points.join('');
  const kept = points.slice(0, max - 1).join('');
  return `${kept.trimEnd()}…`;
}

/** "Alte Werft · 1,2 km", without the parts that are unknown. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "Guest 504" keeps its number, which is all that tells it from other guests. */
export const firstName = (displayName: string): string =>
  /^\S+(\s\d+$)?/.exec(tidy(displayName))?.[0] ?? '';

/** One spelling for comparing: no case or accents, ü, ue and u alike, ß as ss. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[‘’‚]/g, "'")
    .replace(/([aou])e+/g, '$1');

/**
 * What `matchesSearch` looks in. Folding drops the e of "Kinoevent" along with that of "Buehne",
 * so such texts are kept a second time, split before the e, for a search for "event".
 */
export function searchText(...fields: (string | null | undefined)[]): string {
  const text = fields.filter(Boolean).join(' ');
  const split = text.replace(/([aouäöü])(?=[eéèê])/gi, '$1 ');
  return fold(split === text ? text : `${text} ${split}`);
}

export const searchWords = (query: string): string[] =>
  fold(query)
    .split(/[\s,]+/)
    .filter(Boolean);

/** Every word must occur, in any order. No character is a wildcard. */
export const matchesSearch = (text: string, words: readonly string[]): boolean =>
  words.every((word) => text.includes(word));
