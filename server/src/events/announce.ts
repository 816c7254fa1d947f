import { answersOn, isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { comingOccurrences, type Occurrence } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Context } from '../context';
import type { Notice } from '../notices/notice';
import { notify } from '../notices/notify';
import { whoSees } from './access';
import type { SavedChange } from './changes';
import { markEventStale } from './live-updates';

function noticesFor({ before, after, rsvps }: SavedChange, now: Instant): [Notice, string[]][] {
  if (rsvps.length === 0 || before.status !== 'active') return [];
  const eventId = after.id;
  const dates = comingOccurrences(before, now);
  if (after.status === 'cancelled') {
    if (!dates[0]) return [];
    const { title, allDay, recurrence } = before;
    const facts = { title, allDay, startAt: dates[0].startAt, series: recurrence === 'weekly' };
    return [
      [{ kind: 'cancelled', eventId, ...facts }, distinct(rsvps.map(({ userId }) => userId))],
    ];
  }

  const attending = ({ occurrenceDate }: Occurrence): string[] =>
    [...answersOn(rsvps, occurrenceDate)]
      .filter(([, answer]) => isAttending(answer))
      .map(([userId]) => userId);
  const perDate =
    (kind: 'skipped' | 'restored') =>
    (date: Occurrence): [Notice, string[]] => [
      { kind, eventId, occurrenceDate: date.occurrenceDate },
      attending(date),
    ];
  const remaining = comingOccurrences(after, now);
  const skipped = dates.filter((date) => after.skippedDates.includes(date.occurrenceDate));
  const restored = remaining.filter((date) => before.skippedDates.includes(date.occurrenceDate));
  const notices = [...skipped.map(perDate('skipped')), ...restored.map(perDate('restored'))];

  const unmoved = [...skipped, ...remaining];
  const lost = dates.filter(
    ({ startAt, endAt }) =>
      !unmoved.some((date) => date.startAt === startAt && date.endAt === endAt),
  );
  const time =
    lost.length > 0 && (before.startAt !== after.startAt || before.endAt !== after.endAt);
  const place = before.placeId !== after.placeId || before.freeAddress !== after.freeAddress;
  if (time || place) {
    const userIds = distinct((place ? dates : lost).flatMap(attending));
    notices.push([{ kind: 'moved', eventId, time, place }, userIds]);
  }
  if (!time) notices.push([{ kind: 'shortened', eventId }, distinct(lost.flatMap(attending))]);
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
