import { ImportRefusal } from './rows';

/** Signs where no word has them, as in "FrŸhschoppen", "K”ln" and "Straáe". */
const GARBLED =
  /[\x80-\x9fŸ]|\p{L}[§‚]|\p{Ll}[ŠŽ]|š\p{Lu}|\p{L}[„”†™€]\p{L}|[†™]\p{L}{3}|…ff|Ð(?!\p{L})|[^\P{L}aeiouAEIOUÁ-ý][šŠŽ]|(?:[ao]|ei|Fu)á|Ã[¤¶¼©]/u;
/** Beside one of these, an odd sign is a typo. */
const INTACT = /[äöüß“]/;
const LONGEST_WORD = 40;

/** Such words must not reach the catalogue. */
export function refuseGarbled(text: string): void {
  const at = INTACT.test(text) ? -1 : text.search(GARBLED);
  if (at < 0) return;
  const words = text.slice(Math.max(0, at - LONGEST_WORD), at + LONGEST_WORD).split(/[\s;:,"]/);
  const example = words.find((word) => GARBLED.test(word));
  throw new ImportRefusal('encoding', example?.replace(/\p{Cc}/gu, '?'));
}
