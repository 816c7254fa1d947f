/** How organisers say that an event is off or sold out: in a cell, the title or the description. */
import type { Day } from '@debei/core/time';
import { reason, type EventDetails } from './rows';
import { monthNamed, wordsOf } from './words';

const OFF = String.raw`abgesagt|absage|storniert|cancell?ed|annulée?|entf(?:ä|ae)llt|f(?:ä|ae)llt(?: \p{L}+){0,4} aus|muss(?: \p{L}+){0,4} (?:aus|ent)fallen|findet(?: leider)?(?: wegen \p{L}+)?(?: leider)? nicht statt`;
const LATER = String.raw`verschoben|verlegt(?= auf)|postponed|neuer termin(?=:? (?:am )?\d)`;
const FULL = String.raw`ausverkauft|ausgebucht|sold out`;
const MARK = String.raw`(?<!\p{L})(?:(?<cancelled>${OFF})|(?<postponed>${LATER})|(?<soldOut>${FULL}))(?!\p{L})`;

const LEAD_IN = String.raw`(?:(?:leider|achtung|d(?:ie|as|er)|diese[sr]?|unsere?|veranstaltung|konzert|vorstellung|termin|ist|wurde|wird|muss|(?:krankheits|wetter|witterungs)bedingt) )*`;
const CAUSE = String.raw`(?:(?:wegen|aufgrund)(?: \p{L}+){1,3} ${LEAD_IN})?`;
const SEQUEL = String.raw`(?: werden)?(?: leider)?(?:,? (?:wegen|wg|aufgrund|auf|aus|bis|vom .* auf|in den|due|to|until)\b.*)?[.!]*$`;

const ANYWHERE = new RegExp(MARK, 'iu');
/** A phrase that says nothing else. "Weihnachten fällt aus" is a play, and "entfällt bei Regen" an if. */
const ALONE = new RegExp(`^${LEAD_IN}${CAUSE}${MARK}${SEQUEL}`, 'iu');
const SHOUTED =
  /^["„]?(?:ABGESAGT|Abgesagt(?! \p{Ll})|ENTFÄLLT|FÄLLT AUS|VERSCHOBEN|AUSVERKAUFT|CANCELL?ED)["“]?[ -]|(?<=\p{Ll}) FÄLLT AUS!*$/u;
const TRAILING = new RegExp(
  String.raw`(?<!nicht|fast|regen|wetter),? (?:(?:ist|wurde|wird|leider) )*(?:abgesagt|entfällt|fällt leider aus|fällt wegen .* aus|fällt aus(?= wegen)|verschoben|ausverkauft)${SEQUEL}`,
  'iu',
);
const SEPARATORS =
  /(\s*(?:(?::(?!\d\d)|[|()[\]*+!]|\p{Extended_Pictographic}\uFE0F?|(?<!\S)[-–—/]+(?!\S))\s*)+)/u;
/** What a description calls its event. "Der Strom fällt aus" begins a story. */
const EVENT_NOUN =
  /(?<!\p{L})\p{L}*(?:veranstaltung|konzert|lesung|führung|wanderung|vortrag|fest|markt|kurs|treffen|probe|training|turnier|abend)(?!\p{L})/iu;
const CONDITION = /\b(nicht(?! statt)|not|kein\w*|bei|falls|wenn|if|fast|evtl)\b/i;
const LONGEST_PHRASE = 200;

type Mark = 'cancelled' | 'postponed' | 'soldOut';
const MARKS: Mark[] = ['cancelled', 'postponed', 'soldOut'];

/** Whether a status cell says something that this file understands. */
export const isMarked = (cell: string): boolean => ANYWHERE.test(cell.slice(0, LONGEST_PHRASE));

/** "Verschoben vom 5.1.", "auf 20 Uhr", "in den Saal" and "auf" this very day leave the date as it is. */
function standsAtNewDate(phrase: string, day: Day): boolean {
  const [, word, target = ''] =
    /\b(auf|to|ins?|nach|termin)\b(.*)/i.exec(phrase.slice(phrase.search(ANYWHERE))) ?? [];
  if (!word) return /\b(vom?|from)\b/i.test(phrase) && !/\bauf\b/i.test(phrase);
  if (/^ \d\d?(:\d\d|(\.\d\d)? ?uhr)/i.test(target)) return true;
  const [, date, digits] = /(?<!\d)(\d\d?)(?!\d)(?:\. ?(\d\d?)(?!\d))?/.exec(target) ?? [];
  const month = digits ?? wordsOf(target.replace(/\d/g, '')).map(monthNamed).find(Boolean);
  const named = [/\b20\d\d\b/.exec(target)?.[0], month, date];
  if (!month && !date)
    return /^(in|nach)/i.test(word) && !/herbst|früh|sommer|winter|jahr/i.test(target);
  return day.split('-').every((part, index) => Number(named[index] ?? part) === Number(part));
}

function markOf(phrase: string, day: Day): Mark | undefined {
  const groups = ANYWHERE.exec(phrase)?.groups;
  const mark = MARKS.find((each) => groups?.[each]);
  if (CONDITION.test(phrase.replace(/\b(wegen|aufgrund|da|due)\b.*/i, ''))) return undefined;
  return mark === 'postponed' && standsAtNewDate(phrase, day) ? undefined : mark;
}

/** The title without what it says about the event's status, and those words. */
export function splitTitle(written: string): [title: string, phrase: string] {
  if (written.length > 2 * LONGEST_PHRASE || !ANYWHERE.test(written)) return [written, ''];
  const parts = written.split(SEPARATORS);
  const at = parts.findIndex((part, index) => index % 2 === 0 && ALONE.test(part.trim()));
  const phrase = parts[at] ?? (SHOUTED.exec(written) ?? TRAILING.exec(written))?.[0] ?? '';
  const rest =
    at < 0
      ? written.replace(phrase, '')
      : `${parts.slice(0, Math.max(0, at - 1)).join('')} ${parts.slice(at + 2).join('')}`;
  return [rest.trim() || written, phrase];
}

export const isMarkedPrivate = (title: string): boolean =>
  /[([](privat|private|intern|geschlossene gesellschaft)[)\]]/i.test(title);

/** The first words of a description, if all they tell is the event's status. */
export function announcedIn(description: string, title: string): string {
  const [opening = ''] = description.slice(0, LONGEST_PHRASE).split(/\n|(?<=\p{L}{3})\.(?: |$)/u);
  const phrase = (opening.split(SEPARATORS).find((part) => /\p{L}/u.test(part)) ?? '')
    .replace(`${title} `, 'Veranstaltung ')
    .replace(EVENT_NOUN, 'Veranstaltung');
  return phrase !== title && ALONE.test(phrase) ? phrase : '';
}

/** Applies what `phrases`, and the first words of the description, say about the date on `day`. */
export function withStatus<Details extends EventDetails>(
  details: Details,
  phrases: string[],
  day: Day,
): Details {
  const marks = [...phrases, announcedIn(details.description ?? '', details.title)]
    .filter(Boolean)
    .map((phrase) => markOf(phrase.slice(0, LONGEST_PHRASE), day));
  if (!marks.some(Boolean)) return details;
  const isPostponed = marks.includes('postponed');
  return {
    ...details,
    cancelled: details.cancelled || isPostponed || marks.includes('cancelled'),
    admission: marks.includes('soldOut')
      ? { ...details.admission, soldOut: true }
      : details.admission,
    remarks: isPostponed ? [...details.remarks, reason('postponed')] : details.remarks,
  };
}
