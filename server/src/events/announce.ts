import { answersOn, isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { comingOccurrences, type Occurrence } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Context } from '../context';
import { notify, type Notice } from '../notices/notify';
import { whoSees } from './access';
import type { SavedChange } from './changes';
import { markEventStale } from './live-updates';

function noticesFor({ before, after, rsvps }: SavedChange, now: Instant): [Notice, string[]][] {
  const dates =
    rsvps.length > 0 && before.status === 'active' ? comingOccurrences(before, now) : [];
  if (!dates[0]) return [];
  const eventId = after.id;
  if (after.status === 'cancelled') {
    const series = before.recurrence === 'weekly';
    const notice: Notice = {
      kind: 'cancelled',
      eventId,
      title: before.title,
      startAt: dates[0].startAt,
      series,
    };
    return [[notice, distinct(rsvps.map(({ userId }) => userId))]];
  }

  const attending = ({ occurrenceDate }: Occurrence): string[] =>
    [...answersOn(rsvps, occurrenceDate)]
      .filter(([, answer]) => isAttending(answer))
      .map(([userId]) => userId);
  const skipped = dates.filter((date) => after.skippedDates.includes(date.occurrenceDate));
  const notices = skipped.map((date): [Notice, string[]] => [
    { kind: 'skipped', eventId, occurrenceDate: date.occurrenceDate },
    attending(date),
  ]);

  const unmoved = [...skipped, ...comingOccurrences(after, now)];
  const moved = dates.filter(
    ({ startAt, endAt }) =>
      !unmoved.some((date) => date.startAt === startAt && date.endAt === endAt),
  );
  const place = before.placeId !== after.placeId || before.freeAddress !== after.freeAddress;
  if (place || moved.length > 0) {
    const userIds = distinct((place ? dates : moved).flatMap(attending));
    notices.push([{ kind: 'moved', eventId, time: moved.length > 0, place }, userIds]);
  }
  return notices;
}

/** Notifies those whom saved changes concern. The admin command has no `live`. */
export async function announceChanges(
  ctx: Pick<Context, 'stores' | 'jobs' | 'clock'> & Partial<Pick<Context, 'live'>>,
  changes: readonly SavedChange[],
  actorId: string | null,
): Promise<void> {
  const { stores, clock, live } = ctx;
  for (const change of changes) {
    for (const [notice, userIds] of noticesFor(change, clock.now())) {
      const others = userIds.filter((id) => id !== actorId);
      await notify(ctx, await whoSees(stores, change.after, others), notice);
    }
    if (!live) continue;
    const { before, after, rsvps } = change;
    const answered = after.visibility === 'public' ? rsvps.map(({ userId }) => userId) : [];
    await markEventStale({ stores, live }, after, answered);
    // Those who just lost sight of it need to drop it from their screens.
    if (before.visibility !== after.visibility || before.groupId !== after.groupId) {
      await markEventStale({ stores, live }, before);
    }
  }
}
