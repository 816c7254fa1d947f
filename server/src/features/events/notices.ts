import { comingOccurrences, isPoll, occurrenceOn } from '@debei/core/recurrence';
import { dotted } from '@debei/core/text';
import { dayOf, effectiveEnd, type Day } from '@debei/core/time';
import type { NoticeKind } from '../notices/notice';
import { answeredNotice } from './answers/answered-notice';
import { cancellationNotice } from './cancellation-notice';
import { eventNotice, type AboutEvent } from './event-notice';
import { moveNotice } from './move-notice';
import { TEXTS } from './notice-texts';

export type EventNotice = { eventId: string } & (
  | { kind: 'invitation'; actorId: string; occurrenceDate: Day | null }
  | { kind: 'shortened' | 'revived' | 'datePicked' }
  | { kind: 'skipped' | 'restored' | 'reminder'; occurrenceDate: Day }
);

/** A poll's days to choose from. */
export type DaysChanged = AboutEvent & Record<'from' | 'to', Day[]>;

const CHANGE = { switch: 'changes', mail: 'bundled', marksEvent: true } as const;

export const EVENT_NOTICES: Record<string, NoticeKind> = {
  invitation: eventNotice({
    switch: 'invitations',
    icon: 'invitation',
    answerable: true,
    word({ occurrenceDate }, { actor, event, date, where, dates, locale, now }) {
      if (!actor || !date) return null;
      const texts = TEXTS[locale];
      const body = texts.invites(actor.displayName);
      if (isPoll(event)) {
        const days = comingOccurrences(event, now).map(({ startAt }) =>
          dates.dayAndMonth(dayOf(startAt)),
        );
        return { body, detail: dotted(texts.oneOf(days), where) };
      }
      const isWeekly = event.recurrence === 'weekly' && !occurrenceDate;
      return {
        body: isWeekly ? texts.weekly(body) : body,
        detail: dotted(dates.when(date), where),
      };
    },
  }),
  moved: moveNotice,
  daysChanged: eventNotice<DaysChanged>({
    ...CHANGE,
    icon: 'change',
    answerable: true,
    word({ from, to }, { event, dates, locale }) {
      if (!isPoll(event)) return null;
      const texts = TEXTS[locale];
      const inWords = (days: Day[]): string =>
        texts.oneOf(days.map((day) => dates.dayAndMonth(day)));
      const change = { label: texts.days, from: inWords(from), to: inWords(to) };
      return {
        body: texts.otherDays,
        detail: change.to,
        changes: from.length > 0 ? [change] : undefined,
      };
    },
  }),
  shortened: eventNotice({
    ...CHANGE,
    icon: 'change',
    word(_, { event, date, dates, locale, now }) {
      const last = comingOccurrences(event, now).at(-1) ?? date;
      // It matters most when no date is left.
      return (
        last && {
          body: TEXTS[locale].shortened(dates.longDate(dayOf(last.startAt))),
          expiresAt: undefined,
        }
      );
    },
  }),
  skipped: eventNotice<AboutEvent & { occurrenceDate: Day }>({
    ...CHANGE,
    icon: 'cancelled',
    word({ occurrenceDate }, { event, date, dates, locale, now, spotInWords }) {
      if (date) return null;
      const planned = occurrenceOn({ ...event, skippedDates: [] }, occurrenceDate, now);
      const body = TEXTS[locale].skipped(
        dates.longDate(planned ? dayOf(planned.startAt) : occurrenceDate),
      );
      if (!planned) return { body };
      const slot = { ...event, ...planned };
      return {
        body,
        lead: TEXTS[locale].thisDateOff,
        happening: { ...slot, where: spotInWords(slot), isOff: true },
        expiresAt: effectiveEnd(planned),
      };
    },
  }),
  restored: eventNotice({
    ...CHANGE,
    icon: 'confirmed',
    word: (_, { date, dates, locale }) =>
      date && { body: TEXTS[locale].restored, detail: dates.timeRange(date) },
  }),
  revived: eventNotice({
    ...CHANGE,
    icon: 'confirmed',
    word: (_, { date, dates, locale }) =>
      date && { body: TEXTS[locale].revived, detail: dates.timeRange(date) },
  }),
  cancelled: cancellationNotice,
  answered: answeredNotice,
};
