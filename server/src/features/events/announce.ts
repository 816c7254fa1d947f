import { answersOn, isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { comingOccurrences, type Occurrence } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { notify } from '../notices/notify';
import { loadSights } from './access';
import type { Cancellation } from './cancellation-notice';
import type { SavedChange } from './changes';
import type { EventNotice } from './notices';

function noticesFor(
  { before, after, answers }: SavedChange,
  now: Instant,
): [EventNotice | Cancellation, string[]][] {
  if (answers.length === 0 || before.status !== 'active') return [];
  const eventId = after.id;
  const dates = comingOccurrences(before, now);
  if (after.status === 'cancelled') {
    if (!dates[0]) return [];
    const { title, allDay, recurrence } = before;
    const facts = { title, allDay, startAt: dates[0].startAt, series: recurrence === 'weekly' };
    return [
      [{ kind: 'cancelled', eventId, ...facts }, distinct(answers.map(({ userId }) => userId))],
    ];
  }

  const attending = ({ occurrenceDate }: Occurrence): string[] =>
    [...answersOn(answers, occurrenceDate)]
      .filter(([, answer]) => isAttending(answer))
      .map(([userId]) => userId);
  const perDate =
    (kind: 'skipped' | 'restored') =>
    (date: Occurrence): [EventNotice | Cancellation, string[]] => [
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

/** Queues the notices of saved changes, for those who still see each event. */
export async function announceChanges(tx: Write, changes: readonly SavedChange[]): Promise<void> {
  const notices = changes.flatMap((change) => noticesFor(change, tx.now));
  const isSeen = await loadSights(
    tx.stores,
    changes.map(({ after }) => after),
    notices.flatMap(([{ eventId }, userIds]) => userIds.map((userId) => ({ eventId, userId }))),
  );
  for (const [notice, userIds] of notices)
    notify(
      tx,
      userIds.filter((userId) => isSeen({ eventId: notice.eventId, userId })),
      notice,
    );
}
