/** For which of a source's listed dates a file speaks: those that it would name if they were still on. */
import { atLocal, DAY, dayOf, effectiveEnd, msOf, type Instant } from '@debei/core/time';
import { END_OF_TIME } from '@debei/core/recurrence';
import { groupBy } from '@debei/core/collections';
import type { EventContent } from '../read';
import type { FileEvent } from '../rows';
import type { SourceRow } from '../tables';
import { wordKey } from '../words';
import type { ListedDate } from './dates';
import { isSimilarTitle } from './titles';

const REUSABLE_UID = /^http|^\D*\d{1,3}(@.*)?$/;
const SMALLEST_CAP = 5;
const LONG_RUNNING = 3 * DAY;
/** Dropping so many at once is ordinary, however small the source. */
const ORDINARY_LOSS = 5;

export const entryCountOf = ({ rows, rejections }: EventContent): number =>
  rows.length + rejections.length;

const lastStartOf = ({ recurrence, recurrenceUntil, startAt }: FileEvent): Instant =>
  recurrence === 'none' ? startAt : recurrenceUntil ? atLocal(recurrenceUntil) : END_OF_TIME;
export const monthOf = (instant: Instant): string => dayOf(instant).slice(0, 7);

/** A feed of "the next 30" has as many entries as before, or was cut to a round number. */
function isCapped(content: EventContent, { entryCount: before }: SourceRow): boolean {
  const count = entryCountOf(content);
  const isRound = count % 10 === 0 && before - count > 1;
  return count >= SMALLEST_CAP && (count === before || isRound) && !content.openRules;
}

function reachOf(content: EventContent, source: SourceRow): (date: ListedDate) => boolean {
  const last = content.rows.map(lastStartOf).sort().at(-1);
  if (source.address)
    return last && isCapped(content, source) ? ({ startAt }) => startAt < last : () => true;
  if (!last) return () => false;

  // February's programme names an exhibition that opened in November, and says nothing of January.
  const brief = content.rows.filter(
    (row) => msOf(effectiveEnd(row)) - msOf(row.startAt) <= LONG_RUNNING,
  );
  const [from, to] = [
    monthOf(brief.map(({ startAt }) => startAt).sort()[0] ?? last),
    monthOf(last),
  ];
  return ({ startAt, listing: { values } }) => {
    // A calendar would hold a series that runs in its months, whenever that ends.
    const isWhole = content.format === 'calendar' && values.recurrence === 'weekly';
    return monthOf(startAt) >= from && monthOf(isWhole ? values.startAt : startAt) <= to;
  };
}

export function coverageOf(
  content: EventContent,
  source: SourceRow,
  now: Instant,
): (date: ListedDate) => boolean {
  if (content.remarks.some(({ code }) => code === 'partlyRead')) return () => false;
  const isInReach = reachOf(content, source);
  const byUid = groupBy(content.rows, ({ uid }) => uid);
  // An entry speaks for all its dates. Next month's table may count its rows from 1 again.
  const hasItsEntry = ({ uid, title }: ListedDate): boolean => {
    const row = uid ? byUid.get(uid)?.[0] : undefined;
    if (!row || (content.format !== 'calendar' && /^\d{1,3}$/.test(uid ?? ''))) return false;
    return !REUSABLE_UID.test(uid ?? '') || isSimilarTitle(row.title, title);
  };
  // A row that could not be read is still there.
  const unread = new Set(
    content.rejections.flatMap(({ outcome, title }) =>
      outcome === 'refused' ? wordKey(title) : [],
    ),
  );
  return (date) =>
    date.startAt > now && !unread.has(date.titleKey) && (isInReach(date) || hasItsEntry(date));
}

/** A loss that looks more like a broken export than like a changed programme. */
export const needsCurator = (dropped: number, listed: number, isEmpty: boolean): boolean =>
  dropped > 0 && (isEmpty || (dropped > ORDINARY_LOSS && dropped > listed / 2));
