/** Weighs what a status cell, the title and the description say about one date. */
import { DAY, dayOf, HOUR, msOf, type Timed } from '@debei/core/time';
import { reason, type EventDetails } from '../rows';
import { plainText } from '../values';
import { statementsIn, type Subject } from './description';
import {
  ANY_MARK,
  LONGEST_PHRASE,
  meaningOf,
  namesDay,
  type Meaning,
  type Statement,
} from './phrases';
import { datedAsides, mayEndInStatus } from './title';

interface Words extends Pick<Subject, 'isSeries'> {
  times: Timed;
  /** Status cells, and what was split off the title. */
  phrases: string[];
  /** Descriptions and notes as the file has them, since the event keeps only their beginning. */
  texts: string[];
}

const REPLACEMENT = /(?:nachhol|ersatz)(?:termin|konzert)|neuer termin/i;
const REPLACEMENT_DATE = new RegExp(
  String.raw`(?:${REPLACEMENT.source})(?! für)\D{1,30}(\d\d?\..*)`,
  'i',
);
const LONGEST_DAY = DAY + HOUR;
const BYGONE = /\b(wurde|musste)\b/i;
const NEW_VENUE = /neuer? (?:\p{L}*ort|location|spielstätte)\b(?! und)/iu;

/** Whether a status cell says something that this file understands. */
export const isMarked = (cell: string): boolean => ANY_MARK.test(cell.slice(0, LONGEST_PHRASE));

function describedIn(texts: string[], subject: Subject): Statement[] {
  const all = texts.flatMap((text) => statementsIn(plainText(text, 'description'), subject));
  // The date that makes up for a cancelled one often keeps its text.
  const isReplacement =
    REPLACEMENT.test(subject.title) ||
    all.some(({ words }) => namesDay(REPLACEMENT_DATE.exec(words)?.[1] ?? '', subject.day));
  if (!isReplacement) return all;
  const again = all.find(({ words, meaning }) => meaning === 'cancelled' && !BYGONE.test(words));
  return [{ words: again?.words ?? subject.title, meaning: again ? 'unclear' : 'stands' }];
}

export function withStatus<Details extends EventDetails>(
  details: Details,
  { phrases, texts, times: { startAt, endAt }, isSeries }: Words,
): Details {
  const { title, description } = details;
  const isRun = msOf(endAt ?? startAt) - msOf(startAt) > LONGEST_DAY;
  const subject = { title, day: dayOf(startAt), isSeries, isRun };
  const statements: Statement[] = phrases.filter(Boolean).map((phrase) => ({
    words: phrase.trim(),
    meaning: meaningOf(phrase.slice(0, LONGEST_PHRASE), subject.day),
  }));
  for (const aside of datedAsides(title)) statements.push(...statementsIn(aside, subject));
  if (mayEndInStatus(title)) statements.push({ words: title, meaning: 'unclear' });
  if ([description ?? '', ...texts].some((text) => ANY_MARK.test(text)))
    statements.push(...describedIn(texts, subject).filter(({ meaning }) => meaning));
  if (statements.length === 0) return details;
  if (NEW_VENUE.test(`${title} ${description}`))
    statements.push({ words: title, meaning: 'stands' });

  const saying = (wanted: Meaning) => statements.find(({ meaning }) => meaning === wanted);
  const unexplainedMove = saying('stands') || saying('postponed') ? undefined : saying('moved');
  const isPostponed = Boolean(saying('postponed') ?? unexplainedMove);
  const isCancelled = details.cancelled || Boolean(saying('cancelled'));
  // "Verlegt" alone may also mean another hall.
  const doubt = isPostponed
    ? /verlegt/i.test(unexplainedMove?.words ?? '') && unexplainedMove
    : !saying('stands') && saying('unclear');
  return {
    ...details,
    cancelled: isCancelled || isPostponed,
    admission: saying('soldOut') ? { ...details.admission, soldOut: true } : details.admission,
    remarks: details.remarks.concat(
      isPostponed ? reason('postponed') : [],
      doubt && !isCancelled ? reason('unclear', doubt.words) : [],
    ),
  };
}
