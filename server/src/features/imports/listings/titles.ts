/** Whether two titles name the same thing. */
import { wordKey, wordsOf } from '../words';

/** What one programme adds to a name and the next leaves out. Folded. */
const PADDING = new Set(
  'der die das den dem ein eine und mit von im in am auf the and with live konzert concert tour show band'.split(
    ' ',
  ),
);
const SHORTEST_MISSPELT = 4;
const SHORTEST_RESPELT = 8;
const LONGEST_SLIP = 2;

export function tellingWords(title: string): string[] {
  const words = wordsOf(title);
  const telling = words.filter((word) => !PADDING.has(word) && !/^20\d\d$/.test(word));
  return [...new Set(telling.length > 0 ? telling : words)].sort();
}

/** A letter or two in one spot. "Teil 1" and "Teil 2" differ by more than a slip. */
function differBySlip(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  if (shorter < SHORTEST_MISSPELT || /\d/.test(a + b)) return false;
  let [head, tail] = [0, 0];
  while (head < shorter && a[head] === b[head]) head++;
  while (head + tail < shorter && a.at(-1 - tail) === b.at(-1 - tail)) tail++;
  return Math.max(a.length, b.length) - head - tail <= LONGEST_SLIP && head + tail > LONGEST_SLIP;
}

export const isSameTitle = (a: string, b: string): boolean =>
  wordKey(a) === wordKey(b) || (tellingWords(a).join() || a) === (tellingWords(b).join() || b);

/** One says all that the other does, give or take a slip of the finger. */
export function isSimilarTitle(a: string, b: string): boolean {
  if (isSameTitle(a, b)) return true;
  const [shorter = [], longer = []] = [a, b].map(tellingWords).sort((x, y) => x.length - y.length);
  return (
    shorter.length > 0 &&
    shorter.every((word) => longer.some((other) => word === other || differBySlip(word, other)))
  );
}

function isWithinEdits(a: string, b: string, edits: number): boolean {
  if (a === b) return true;
  if (edits === 0 || Math.abs(a.length - b.length) > edits) return false;
  let head = 0;
  while (a[head] === b[head]) head++;
  const without = (ofA: number, ofB: number): boolean =>
    isWithinEdits(a.slice(head + ofA), b.slice(head + ofB), edits - 1);
  return without(1, 1) || without(1, 0) || without(0, 1);
}

/** Of two `wordKey`s: a letter or two anywhere in a long title, and the same numbers. */
export const isRespelt = (a: string, b: string): boolean =>
  a.length >= SHORTEST_RESPELT &&
  isWithinEdits(a, b, LONGEST_SLIP) &&
  a.replace(/\D/g, '') === b.replace(/\D/g, '');
