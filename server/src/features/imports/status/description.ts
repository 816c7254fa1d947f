/** What the sentences of a description say about the event's status. */
import type { Day } from '@debei/core/time';
import { wordKey, wordsOf } from '../words';
import {
  ANY_MARK,
  isConditional,
  LONGEST_PHRASE,
  meaningOf,
  namesDay,
  SEPARATORS,
  type Meaning,
  type Statement,
} from './phrases';

export interface Subject {
  title: string;
  day: Day;
  /** Its words are about all its dates, of which `day` is only the first. */
  isSeries?: boolean;
  /** It lasts several days, as an exhibition does. */
  isRun: boolean;
}

/** A line after a colon, or in lower case, goes on with the one before. So does an answer. */
const SENTENCE_END =
  /(?<![:,\n])\n+(?!\n|(?!abgesagt(?! werden))\p{Ll})|(?<=\p{Ll}!) |(?<=\p{L}{3}|\d{4})(?<!evtl|ggf)\.(?: |$)|(?<=\d\.) (?=D(?:ie|as|er) )/u;
const NEXT_CLAUSE = /(?<!tag|woch)[,;?]| (?:und|da|weil|wegen|wg|aufgrund|bis|and)\b/;
const LATE_CONDITION = /^(\?|[,( ]+(wenn|falls|sofern|sollten?|if)\b|[( –-]+(nur )?bei\b)/i;
/** "Fällt das Konzert aus, gibt es das Geld zurück" is an if. */
const VERB_FIRST = /^(wird|muss|fällt|entfällt|findet|kann|ist) (d(er|ie|as)|ein|unser).*,/i;
/** German capitalises its nouns, so a cause ends with one. */
const CAUSE =
  /(?:[Ww]egen|WEGEN|[Aa]uf ?[Gg]rund|[Mm]angels)(?:(?: \p{Ll}+){0,3} \p{Lu}[\p{L}-]+)(?: (?:de[rs]|im|in der|von)(?: \p{Ll}+)? \p{Lu}[\p{L}-]+)*|[Aa]us \p{L}+ Gründen|\p{L}+bedingt|^(?:Da|Weil) [^,]+,|due to .*/gu;
const DATE =
  /(?:(?:am|vom|für den) )?(?:(?:\p{L}+tag|mittwoch),? (?:de[mn] )?)?\d\d?\. ?(?:\d\d?\.?(?:\d\d(?!\d))?|\p{L}+)(?: ?20\d\d)?(?: um [\d:.]+ uhr)?/iu;
const ROUTE =
  /(?<=verlegt|verschoben|postponed|neuer termin).*|\b(?:vo[mn]|auf|ins?|nach) .*(?= verlegt| verschoben)/giu;
/** What a description calls its event, or an item of its programme. "Der Strom fällt aus" begins a story. */
const EVENT_NOUN =
  /(?<!\p{L})\p{L}*?(veranstaltung|vorstellung|termin|event|konzert|concert|show|tour|lesung|führung|wanderung|vortrag|workshop|party|festival|fest|markt|kurs|treffen|probe|training|turnier|abend)(?!\p{L})/iu;
const THE_WHOLE = /^(veranstaltung|vorstellung|aufführung|termin|event)$/i;
const A_PERFORMANCE = /^(konzert|concert|show|tour)$/i;
/** All that a sentence holds besides its subject, date and cause, if it tells only the status. */
const PLAIN_WORDS = new Set(
  wordsOf(`der die das den diese dieser dieses diesen unser unsere wir es ihnen euch bei uns ist wird wurde
    muss müssen musste kann werden worden leider daher deshalb somit nun ersatzlos endgültig komplett
    gesamte heutige geplante mitteilen dass achtung wichtig wichtiger hinweis info update status
    abgesagt absage absagen storniert entfällt entfallen fällt ausfällt ausfallen aus findet nicht
    statt stattfinden stattfindet verschoben verlegt neuer ausverkauft ausgebucht bereits annulé
    annulée the this is has been unfortunately cancelled canceled postponed sold out`),
);
/** Under a heading such as "Anmeldung" or "Workshop", a word alone is about that. */
const MAY_BE_A_VALUE = /^([Ee]ntfällt|[Aa]usverkauft|[Aa]usgebucht|Absagen?)$/;
const ALARMING = /leider|abgesagt|cancell?ed|postponed/i;

/** The subject's noun stands for the whole event, and not for an item of its programme. */
function isWholeEvent([noun, kind = '']: RegExpExecArray, title: string): boolean {
  if (THE_WHOLE.test(noun) || wordKey(title).includes(wordKey(noun))) return true;
  return noun === kind && A_PERFORMANCE.test(noun) && !EVENT_NOUN.test(title);
}

function meaningIn(sentence: string, isOpening: boolean, subject: Subject): Meaning | undefined {
  const { title, day, isSeries, isRun } = subject;
  const text = sentence.replace(`${title} `, 'Veranstaltung ');
  const mark = ANY_MARK.exec(text);
  if (!mark || VERB_FIRST.test(text) || wordKey(sentence) === wordKey(title)) return undefined;
  const end = mark.index + mark[0].length;
  const [part = ''] = text.slice(mark.index).split(SEPARATORS);
  const [rest = ''] = part.slice(mark[0].length).split(NEXT_CLAUSE);
  const clause = (text.slice(0, end) + rest).replace(CAUSE, '').replace(/ +/g, ' ').trim();
  if (isConditional(clause) || LATE_CONDITION.test(text.slice(end + rest.length))) return undefined;

  const meaning = meaningOf(clause, day);
  const isAboutDay = namesDay(clause, day);
  if (!meaning || (!mark.groups?.moved && isAboutDay === false && !/update|stand/i.test(clause)))
    return isSeries && isAboutDay === false && !mark.groups?.soldOut ? 'unclear' : undefined;

  const core = clause.replace(ROUTE, '').replace(DATE, '');
  const noun = EVENT_NOUN.exec(core);
  const naming = noun ? ['von', 'mit', ...wordsOf(title)] : [];
  const isPlain = wordsOf(core.replace(EVENT_NOUN, '')).every(
    (word) => PLAIN_WORDS.has(word) || naming.includes(word),
  );
  const isOwn = isOpening || (noun ? isWholeEvent(noun, title) : !MAY_BE_A_VALUE.test(clause));
  if (meaning === 'stands' || meaning === 'soldOut') return isPlain && isOwn ? meaning : undefined;
  const mayMeanOneDate = isSeries
    ? isAboutDay !== undefined || !isOpening
    : isRun && isAboutDay && meaning === 'cancelled';
  if (isPlain && isOwn && !mayMeanOneDate) return meaning;
  return noun || ALARMING.test(clause) ? 'unclear' : undefined;
}

export const statementsIn = (description: string, subject: Subject): Statement[] =>
  description
    .split(SENTENCE_END)
    .map((sentence) =>
      sentence
        .trim()
        .replace(/\s+/g, ' ')
        .slice(0, 2 * LONGEST_PHRASE),
    )
    .map((words, index) => ({ words, meaning: meaningIn(words, index === 0, subject) }));
