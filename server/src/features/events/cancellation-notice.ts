import { dayOf, type Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import type { NoticeKind } from '../notices/notice';
import { TEXTS } from './notice-texts';

/** It carries its facts along, for the event may be deleted before it goes out. */
export interface Cancellation {
  kind: 'cancelled';
  eventId: string;
  title: string;
  startAt: Instant;
  allDay: boolean;
  series: boolean;
}

function wordsOf({ title, startAt, allDay, series }: Cancellation, locale: Locale) {
  const texts = TEXTS[locale];
  const { longDate, timeRange } = dateWording(locale);
  return {
    title: texts.cancelled(title),
    body: series
      ? texts.cancelledSeries(longDate(dayOf(startAt)))
      : texts.cancelledDate(timeRange({ startAt, allDay })),
  };
}

/** A cancellation reaches everyone, whatever they have muted: by push, or else by e-mail. */
export const cancellationNotice: NoticeKind = {
  switch: null,
  async describe({ stores, settings }, notice: Cancellation, userIds) {
    const [event] = await stores.events.byIds([notice.eventId]);
    const path = event ? `/events/${event.id}` : '/calendar';
    return {
      userIds,
      pushIn: (locale) => ({ ...wordsOf(notice, locale), path }),
      mailIn(locale) {
        const { title, body } = wordsOf(notice, locale);
        const { viewEvent: button, whyMailed: footnote } = TEXTS[locale];
        const blocks = event ? [body, { button, url: settings.PUBLIC_URL + path }] : [body];
        return { subject: title, heading: title, blocks, footnote };
      },
    };
  },
};
