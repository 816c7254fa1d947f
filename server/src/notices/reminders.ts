import { groupBy } from '@debei/core/collections';
import { dateToRemindOf, LONGEST_LEAD, whoToRemind } from '@debei/core/reminders';
import { plus } from '@debei/core/time';
import type { Job } from '../jobs/jobs';
import { notify } from './notify';

/** Nothing is scheduled ahead, so there is nothing to adjust when events and answers change. */
export const reminderJob: Job = {
  name: 'reminders',
  everyMinutes: 1,
  async run(ctx) {
    const { stores, clock } = ctx;
    const now = clock.now();
    const events = await stores.reminders.candidates({ from: now, to: plus(now, LONGEST_LEAD) });
    const dates = events.flatMap((event) => {
      const date = dateToRemindOf(event, now);
      return date ? { ...date, eventId: event.id } : [];
    });
    const rsvps = await stores.rsvps.ofEvents(dates.map(({ eventId }) => eventId));
    const rsvpsOf = groupBy(rsvps, ({ eventId }) => eventId);
    const due = dates.flatMap((date) => {
      const { eventId, dueAt, startAt } = date;
      const userIds = whoToRemind(rsvpsOf.get(eventId) ?? [], date);
      return userIds.map((userId) => ({ eventId, userId, dueAt, startAt }));
    });

    const unsent = groupBy(await stores.reminders.claim(due), ({ eventId }) => eventId);
    for (const { eventId, occurrenceDate } of dates) {
      const userIds = unsent.get(eventId)?.map(({ userId }) => userId) ?? [];
      await notify(ctx, userIds, { kind: 'reminder', eventId, occurrenceDate });
    }
    await stores.reminders.removeStartedBefore(plus(now, -LONGEST_LEAD));
  },
};
