import { groupBy } from '@debei/core/collections';
import { dateToRemindOf, LONGEST_LEAD, whoToRemind } from '@debei/core/reminders';
import { plus } from '@debei/core/time';
import { chore } from '../accounts/write';
import type { EventNotice } from '../events/notices';
import { notify } from '../notices/notify';

/** Nothing is scheduled ahead, so there is nothing to adjust when events and answers change. */
export const reminderJob = chore('reminders', 1, async (tx) => {
  const { stores, now } = tx;
  const events = await stores.reminders.candidates({ from: now, to: plus(now, LONGEST_LEAD) });
  const dates = events.flatMap((event) => {
    const date = dateToRemindOf(event, now);
    return date ? { ...date, eventId: event.id } : [];
  });
  const answers = await stores.answers.since(dates);
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  const due = dates.flatMap((date) => {
    const { eventId, dueAt, startAt } = date;
    const userIds = whoToRemind(answersTo.get(eventId) ?? [], date);
    return userIds.map((userId) => ({ eventId, userId, dueAt, startAt }));
  });

  const unsent = groupBy(await stores.reminders.claim(due), ({ eventId }) => eventId);
  for (const { eventId, occurrenceDate } of dates) {
    const userIds = unsent.get(eventId)?.map(({ userId }) => userId) ?? [];
    notify<EventNotice>(tx, userIds, { kind: 'reminder', eventId, occurrenceDate });
  }
  await stores.reminders.removeStartedBefore(plus(now, -LONGEST_LEAD));
});
