/** One notice for each person, however many dates of a series a file changed. */
import { ensure, groupBy } from '@debei/core/collections';
import { comingOccurrences } from '@debei/core/recurrence';
import { isSameTime } from '@debei/core/series';
import { addDays, dayOf, type Day, type Instant } from '@debei/core/time';
import { isSamePlace } from '@debei/core/whereabouts';
import type { Write } from '../../../platform/write';
import { announceChanges } from '../../events/announce';
import type { SavedChange } from '../../events/changes';
import type { AboutEvent } from '../../events/event-notice';
import { concernedOn, whoHears, type Change, type Told } from '../../events/who-hears';
import type { DatesChanged } from '../notices';
import { dateIn } from './dates';

interface DateNews {
  /** The date's name before the change, which is the one in `answers`. */
  day: Day;
  what: 'off' | 'moved' | 'back';
  startAt: Instant;
}

function newsOf({ before, after, renamed }: SavedChange, now: Instant): DateNews[] {
  return comingOccurrences({ ...before, skippedDates: [] }, now).flatMap(
    ({ occurrenceDate: day }): DateNews | [] => {
      const name = renamed?.has(day) ? renamed.get(day) : day;
      const [was, is] = [dateIn(before, day), name ? dateIn(after, name) : null];
      if (!is?.isOn) return was?.isOn ? { day, what: 'off', startAt: was.startAt } : [];
      if (!was?.isOn) return { day, what: 'back', startAt: is.startAt };
      return isSameTime(was, is) && isSamePlace(was.where, is.where)
        ? []
        : { day, what: 'moved', startAt: is.startAt };
    },
  );
}

/** One date, or all dates alike: what a host can do in one step, and the usual notices say. */
function isPlain({ before, after, renamed, shift }: SavedChange, news: DateNews[]): boolean {
  if ([...(renamed ?? [])].some(([day, name]) => name !== addDays(day, shift))) return false;
  const hasNewPattern = !isSameTime(before, after) || !isSamePlace(before, after);
  return hasNewPattern ? news.every(({ what }) => what === 'moved') : news.length <= 1;
}

function noticeOf(eventId: string, news: readonly DateNews[]): DatesChanged {
  const starts = (what: DateNews['what']): Instant[] =>
    news.filter((item) => item.what === what).map(({ startAt }) => startAt);
  return {
    kind: 'datesChanged',
    eventId,
    off: starts('off'),
    moved: starts('moved'),
    back: starts('back'),
  };
}

function whoHearsOfImport(change: Change, now: Instant): Told<AboutEvent>[] {
  const { before, after } = change;
  if (
    [before, after].some(({ recurrence, status }) => recurrence === 'none' || status !== 'active')
  )
    return whoHears(change, now);
  const news = newsOf(change, now);
  if (isPlain(change, news)) return whoHears(change, now);
  if (news.length === 0) return [];

  const concerning = new Map<string, DateNews[]>();
  for (const item of news) {
    const isNewDay = item.what === 'moved' && dayOf(item.startAt) !== item.day;
    for (const userId of concernedOn(change, item.day, isNewDay))
      ensure(concerning, userId, () => []).push(item);
  }
  const alike = groupBy(concerning, ([, own]) => own.map(({ day }) => day).join());
  return [
    { notice: noticeOf(after.id, news), userIds: [] },
    ...[...alike.values()].map((readers): Told<DatesChanged> => ({
      notice: noticeOf(after.id, readers[0]?.[1] ?? []),
      userIds: readers.map(([userId]) => userId),
      isPersonal: true,
    })),
  ];
}

export const announceImported = (tx: Write, changes: SavedChange[]): Promise<void> =>
  announceChanges(tx, changes, whoHearsOfImport);
