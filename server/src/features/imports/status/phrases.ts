/** The words by which organisers say that an event is off, moved or sold out, and what they mean. */
import type { Day } from '@debei/core/time';
import { monthNamed, wordsOf } from '../words';

const BETWEEN = String.raw`(?: [\p{L}\d.]+){0,8}?`;
const OFF = String.raw`abgesagt|absagen?|storniert|cancell?ed|annulée?|(?:ent|aus)f(?:ä|ae)llt|f(?:ä|ae)llt${BETWEEN} aus(?! \p{L}+ gründen)|muss${BETWEEN} (?:aus|ent)fallen|findet${BETWEEN} nicht statt|nicht stattfinde[nt]`;
const LATER = String.raw`verschoben|verlegt|postponed|neuer termin(?=:? (?:am )?\d)`;
const FULL = String.raw`ausverkauft|ausgebucht|sold out`;
export const MARK = String.raw`(?<!\p{L})(?:(?<cancelled>${OFF})|(?<moved>${LATER})|(?<soldOut>${FULL}))(?!\p{L})`;
export const ANY_MARK = new RegExp(MARK, 'iu');

export const SEPARATORS =
  /(\s*(?:(?::(?!\d\d|(?<=[Tt]ermin:|TERMIN:) \d)|[|()[\]*+!]|\p{Extended_Pictographic}\uFE0F?|(?<!\S)[-–—/]+(?!\S))\s*)+)/u;
export const LONGEST_PHRASE = 200;

const CAUSE = /\b(wegen|wg|aufgrund|da|weil|due)\b.*/i;
const CONDITION =
  /\b(nicht(?! statt)|not|nie|kein\w*|bei(?! uns)|falls|falle|wenn|sofern|sollten?|dann|sonst|if|fast|evtl|eventuell|ggf|k(ann|önnte)(?!.* nicht statt))\b/i;
const DESTINATION = /\b(?:auf(?! de[mr]\b| grund)|(?<!due )to|until|neuer termin)\b/i;
const DIRECTION = /\b(?:in d(?:ie|as|en)|ins|nach|zu[mr]|(?<=ver\w+ )in)\b/i;
const ORIGIN = /\b(?:vo[mn]|from|statt|ursprünglich)\b/i;
const ONLY_A_DETAIL = /^(\w*ort|location|raum|saal)\b/i;
const CLOCK = /\d\d?(:\d\d|(\.\d\d)? ?uhr)/gi;
const SOME_TIME =
  /\b(herbst|frühjahr|frühling|sommer|winter|jahr|monat|woche|saison|spielzeit|zeit(punkt)?|termin|datum|weiteres|später|ostern|pfingsten|weihnachten|morgen|mittwoch|\w*tag|date|notice|next)\b/i;

/** `stands`: moved, but not from this date. `moved` says no more than that. */
export type Meaning = 'cancelled' | 'postponed' | 'soldOut' | 'stands' | 'moved' | 'unclear';

export interface Statement {
  words: string;
  meaning: Meaning | undefined;
}

export const isConditional = (phrase: string): boolean => CONDITION.test(phrase.replace(CAUSE, ''));

/** Whether the first date in `text`, or its month or year alone, fits `day`. Undefined without one. */
export function namesDay(text: string, day: Day): boolean | undefined {
  const dated = text.replace(CLOCK, '');
  const [, date, digits] = /(?<!\d)(\d\d?)\. ?(\d\d?(?!\d))?/.exec(dated) ?? [];
  const month = digits ?? wordsOf(dated.replace(/\d/g, '')).map(monthNamed).find(Boolean);
  const named = /(20\d\d)-(\d\d)-(\d\d)/.exec(dated)?.slice(1) ?? [
    /\b20\d\d\b/.exec(dated)?.[0],
    month,
    date ?? (month && /\b\d\d?(?!\d)/.exec(dated)?.[0]),
  ];
  if (!named.some(Boolean)) return undefined;
  return day.split('-').every((part, index) => Number(named[index] ?? part) === Number(part));
}

/** "Vom 5.1.", "auf 20 Uhr", "in die Garage" and "auf" this very day leave the date as it is. */
function meaningOfMove(phrase: string, day: Day): Meaning | undefined {
  if (ONLY_A_DETAIL.test(phrase)) return 'stands';
  const at = (DESTINATION.exec(phrase) ?? DIRECTION.exec(phrase))?.index ?? phrase.length;
  const [target = ''] = phrase.slice(at).replace(CAUSE, '').split(ORIGIN);
  const [isFromDay, isToDay] = [namesDay(phrase.slice(0, at), day), namesDay(target, day)];
  if (isToDay) return 'stands';
  if (isToDay === false || SOME_TIME.test(target))
    return isFromDay === false ? undefined : 'postponed';
  if (target) return 'stands';
  if (isFromDay) return 'postponed';
  if (ORIGIN.test(phrase.replace(CAUSE, ''))) return 'stands';
  return isFromDay === false ? undefined : 'moved';
}

/** What a phrase about the event means for its date on `day`. */
export function meaningOf(phrase: string, day: Day): Meaning | undefined {
  const { cancelled, moved, soldOut } = ANY_MARK.exec(phrase)?.groups ?? {};
  if (isConditional(phrase)) return undefined;
  if (moved) return meaningOfMove(phrase, day);
  if (cancelled) return 'cancelled';
  return soldOut ? 'soldOut' : undefined;
}
