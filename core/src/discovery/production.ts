import { wordsIn } from '../search/words';
import type { Listable } from './listing';

/** What tells one showing from the next: "(Premiere)", "| 16:45 Uhr", "am 3.5." */
const OF_ONE_SHOWING =
  /premiere|derni[eè]re|wiederaufnahme|zusatz(?:termin|vorstellung|show|konzert)|ausverkauft|(?:\b[au]m )?\b\d\d?(?:[:.]\d\d?(?:\.\d{0,4})?(?: uhr)?| uhr)/gi;

/** Equal for the showings of one production: the same title at the same venue. */
export const productionOf = ({ title, placeId, freeAddress, organiser }: Listable): string =>
  `${wordsIn(title.replace(OF_ONE_SHOWING, '')).join('') || title} ${placeId ?? freeAddress ?? organiser}`;
