/** How organisers say that an event is off or sold out: in a cell, the title or the description. */
import type { Day } from '@debei/core/time';
import { reason, type EventDetails } from './rows';

const OFF = String.raw`abgesagt|absage|storniert|cancell?ed|annulée?|entf(?:ä|ae)llt|f(?:ä|ae)llt(?: \p{L}+){0,2} aus|findet(?: leider)? nicht statt`;
const LATER = String.raw`verschoben|verlegt(?= auf)|postponed`;
const FULL = String.raw`ausverkauft|ausgebucht|sold out`;
const MARK = String.raw`(?<!\p{L})(?:(?<cancelled>${OFF})|(?<postponed>${LATER})|(?<soldOut>${FULL}))(?!\p{L})`;

const ANYWHERE = new RegExp(MARK, 'iu');
/** A phrase that says nothing else. "Weihnachten fällt aus" is a play, and "entfällt bei Regen" an if. */
const ALONE = new RegExp(
  String.raw`^(?:(?:leider|achtung|d(?:ie|as|er)|diese[sr]?|veranstaltung|konzert|vorstellung|termin|ist|wurde|wird|muss|krankheitsbedingt) )*${MARK}(?: werden| leider|,? (?:wegen|wg|aufgrund|auf|aus|bis|due|to|until)\b.*)?$`,
  'iu',
);
const SHOUTED = /^(?:ABGESAGT|ENTFÄLLT|FÄLLT AUS|VERSCHOBEN|AUSVERKAUFT|CANCELL?ED)(?= )/;
const TRAILING = / (?:abgesagt|entfällt|fällt leider aus|ausverkauft)$/i;
const SEPARATORS = /(\s*(?:(?::(?!\d\d)|[|()[\]*+!]|(?<!\S)[-–—/]+(?!\S))\s*)+)/;
const CONDITION = /\b(nicht(?! statt)|not|kein\w*|bei|falls|wenn|if|fast|evtl)\b/i;
const LONGEST_PHRASE = 200;

type Mark = 'cancelled' | 'postponed' | 'soldOut';
const MARKS: Mark[] = ['cancelled', 'postponed', 'soldOut'];

/** Whether a status cell says something that this file understands. */
export const isMarked = (cell: string): boolean => ANYWHERE.test(cell.slice(0, LONGEST_PHRASE));

/** "Verschoben vom 5.1." and "verschoben auf" this very day stand at the new date already. */
function standsAtNewDate(phrase: string, day: Day): boolean {
  const [, date, month] = /\b(?:auf|to)\D{1,20}(\d\d?)\.? ?(\d\d?)?/i.exec(phrase) ?? [];
  if (!date)
    return /\b(vom?|from|ins?|nach)\b/i.test(phrase) && !/herbst|früh|sommer|jahr/i.test(phrase);
  return (
    Number(date) === Number(day.slice(8)) && (!month || Number(month) === Number(day.slice(5, 7)))
  );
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

/** Applies what `phrases`, and the first words of the description, say about the date on `day`. */
export function withStatus<Details extends EventDetails>(
  details: Details,
  phrases: string[],
  day: Day,
): Details {
  const opening = details.description?.slice(0, LONGEST_PHRASE).split(/\n|(?<=\p{L})\.(?: |$)/u)[0];
  const announced = opening?.split(SEPARATORS).find((part) => /\p{L}/u.test(part)) ?? '';
  const marks = [...phrases, ALONE.test(announced) ? announced : '']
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
