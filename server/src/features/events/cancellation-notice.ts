import { byId, distinct } from '@debei/core/collections';
import { dayOf, effectiveEnd } from '@debei/core/time';
import { dateWording } from '@debei/core/wording';
import { noticeKind } from '../notices/notice';
import { loadSights } from './access';
import { spotWording, type AboutEvent, type NoticeFacts } from './event-notice';
import type { Slot } from './move-notice';
import { TEXTS } from './notice-texts';
import { NOWHERE } from './whereabouts';

/** It carries its facts along, for the event may be deleted before it goes out. */
export interface Cancellation extends AboutEvent, Partial<Slot> {
  kind: 'cancelled' | 'withdrawn';
  title: string;
  startAt: Slot['startAt'];
  allDay: boolean;
  series: boolean;
  /** No day had been picked. */
  poll?: boolean;
  reason?: string | null;
  /** Whose words these are. */
  hostId?: string | null;
}

type Facts = Pick<NoticeFacts, 'spotInWords'> &
  Partial<Pick<NoticeFacts, 'event'>> & { isHostSuspended?: boolean };

/** A cancellation reaches everyone, whatever they have muted. */
export const cancellationNotice = noticeKind<Cancellation, Facts>({
  switch: null,
  icon: 'cancelled',
  mail: 'always',
  async gather(ctx, all) {
    const events = byId(
      await ctx.stores.events.byIds(distinct(all.map(({ notice }) => notice.eventId))),
    );
    const pairs = all.map(({ userId, notice: { eventId } }) => ({ eventId, userId }));
    const isSeen = await loadSights(ctx.stores, [...events.values()], pairs);
    const hosts = byId(
      await ctx.stores.users.people(distinct(all.map(({ notice }) => notice.hostId))),
    );
    const spotInWords = spotWording(ctx);
    return ({ userId, notice: { eventId, hostId } }) => {
      if (hosts.get(hostId ?? '')?.suspendedAt) return { spotInWords, isHostSuspended: true };
      const event = events.get(eventId);
      return event && !isSeen({ eventId, userId }) ? null : { event, spotInWords };
    };
  },
  word(told, { event, spotInWords, isHostSuspended, blockedIds, locale }) {
    if (event?.status === 'active' || blockedIds.includes(told.hostId ?? '')) return null;
    // Guests must still learn that it is off, but read none of a suspended host's words.
    const notice = isHostSuspended
      ? { ...told, title: TEXTS[locale].unnamedPlan, reason: null, freeAddress: null }
      : told;
    const { startAt, endAt = null, allDay, series, reason } = notice;
    const texts = TEXTS[locale];
    const { longDate, timeRange } = dateWording(locale);
    const title = texts.cancelled(notice.title);
    const link = event
      ? { path: `/events/${event.id}` }
      : { path: '/calendar', button: texts.viewCalendar };
    const words = { title, subject: title, quote: reason, ...link };
    if (notice.poll) return { ...words, body: texts.cancelledPoll };
    return {
      ...words,
      body: series
        ? texts.cancelledSeries(longDate(dayOf(startAt)))
        : texts.cancelledDate(timeRange({ startAt, allDay })),
      lead: series ? texts.allDatesOff : texts.thisDateOff,
      happening: {
        startAt,
        endAt,
        allDay,
        where: spotInWords({ ...NOWHERE, ...notice }),
        isOff: true,
      },
      expiresAt: series ? undefined : effectiveEnd({ startAt, endAt }),
    };
  },
});
