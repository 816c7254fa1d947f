/** One notice for each person, however many dates of a series a file changed. */
import { answersOn, isAttending } from '@debei/core/answers';
import { ensure, groupBy } from '@debei/core/collections';
import { comingOccurrences } from '@debei/core/recurrence';
import { isSameTime } from '@debei/core/series';
import { addDays, type Day, type Instant } from '@debei/core/time';
import { isSamePlace } from '@debei/core/whereabouts';
import type { Write } from '../../../platform/write';
import { announceChanges } from '../../events/announce';
import type { SavedChange } from '../../events/changes';
import { notify } from '../../notices/notify';
import type { DatesChanged } from '../notices';
import { dateIn } from './dates';

type Change = SavedChange & { renamed: ReadonlyMap<Day, Day | null> };

interface DateNews {
  /** The date's name before the change, which is the one in `answers`. */
  day: Day;
  what: 'off' | 'moved' | 'back';
  startAt: Instant;
}

function newsOf({ before, after, renamed }: Change, now: Instant): DateNews[] {
  return comingOccurrences({ ...before, skippedDates: [] }, now).flatMap(
    ({ occurrenceDate: day }): DateNews | [] => {
      const name = renamed.has(day) ? renamed.get(day) : day;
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
function isPlain({ before, after, renamed, shift }: Change, news: DateNews[]): boolean {
  if ([...renamed].some(([day, name]) => name !== addDays(day, shift))) return false;
  const hasNewPattern = !isSameTime(before, after) || !isSamePlace(before, after);
  return hasNewPattern ? news.every(({ what }) => what === 'moved') : news.length <= 1;
}

export async function announceImported(tx: Write, changes: Change[]): Promise<void> {
  const plain = changes.filter((change) => {
    const { before, after, answers } = change;
    if (
      [before, after].some(({ recurrence, status }) => recurrence === 'none' || status !== 'active')
    )
      return true;
    const news = newsOf(change, tx.now);
    if (isPlain(change, news)) return true;

    const concerning = new Map<string, DateNews[]>();
    for (const item of news)
      for (const [userId, answer] of answersOn(answers, item.day))
        if (isAttending(answer)) ensure(concerning, userId, () => []).push(item);
    for (const readers of groupBy(concerning, ([, own]) =>
      own.map(({ day }) => day).join(),
    ).values()) {
      const starts = (what: DateNews['what']): Instant[] =>
        (readers[0]?.[1] ?? []).filter((item) => item.what === what).map(({ startAt }) => startAt);
      const notice: DatesChanged = {
        kind: 'datesChanged',
        eventId: after.id,
        off: starts('off'),
        moved: starts('moved'),
        back: starts('back'),
      };
      notify(
        tx,
        readers.map(([userId]) => userId),
        notice,
      );
    }
    return false;
  });
  await announceChanges(tx, plain);
}
