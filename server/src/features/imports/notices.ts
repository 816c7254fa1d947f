import { dayOf, type Instant } from '@debei/core/time';
import { dateWording } from '@debei/core/wording';
import { cancellationNotice, type Cancellation } from '../events/cancellation-notice';
import { eventNotice, type AboutEvent } from '../events/event-notice';
import { noticeKind, type NoticeKind } from '../notices/notice';

/** The starts of the reader's dates of one series. */
export interface DatesChanged extends AboutEvent, Record<'off' | 'moved' | 'back', Instant[]> {
  kind: 'datesChanged';
}

export interface OfferVerdict {
  kind: 'offerDecided';
  name: string;
  state: 'accepted' | 'declined';
  reason: string | null;
}

const DATES_NAMED = 3;

const en = {
  withdrawn: (title: string) => `No longer listed: ${title}`,
  withdrawnDate: (when: string) =>
    `It was planned for ${when}, but has left the organiser’s programme. You’ll hear if it comes back.`,
  withdrawnLead: 'This date has left the organiser’s programme. You’ll hear if it comes back.',
  withdrawnSeries: 'The series has left the organiser’s programme. You’ll hear if it comes back.',
  off: 'Not taking place',
  moved: 'Changed',
  back: 'Taking place after all',
  more: (count: number) => ` and ${count} more`,
  accepted: 'Thank you! Your programme is now on Debei.',
  declined: 'Your programme was not taken on.',
};

const de: typeof en = {
  withdrawn: (title) => `Nicht mehr im Programm: ${title}`,
  withdrawnDate: (when) =>
    `Geplant war: ${when}. Der Veranstalter führt den Termin nicht mehr. Kommt er zurück, erfährst du es.`,
  withdrawnLead:
    'Der Veranstalter führt diesen Termin nicht mehr. Kommt er zurück, erfährst du es.',
  withdrawnSeries: 'Der Veranstalter führt die Reihe nicht mehr. Kommt sie zurück, erfährst du es.',
  off: 'Fällt aus',
  moved: 'Geändert',
  back: 'Findet doch statt',
  more: (count) => (count === 1 ? ' und ein weiterer Termin' : ` und ${count} weitere Termine`),
  accepted: 'Danke! Dein Programm steht jetzt bei Debei.',
  declined: 'Dein Programm wurde nicht übernommen.',
};

const TEXTS = { de, en };

export const IMPORT_NOTICES: Record<
  'withdrawn' | (DatesChanged | OfferVerdict)['kind'],
  NoticeKind
> = {
  // It reaches people as a cancellation does, but nobody has said that it is one.
  withdrawn: noticeKind<Cancellation>({
    ...cancellationNotice,
    word(notice, facts) {
      const words = cancellationNotice.word(notice, facts);
      const texts = TEXTS[facts.locale];
      const title = texts.withdrawn(notice.title);
      const body = notice.series
        ? texts.withdrawnSeries
        : texts.withdrawnDate(dateWording(facts.locale).timeRange(notice));
      const lead = notice.series ? body : texts.withdrawnLead;
      return words && { ...words, title, subject: title, body, lead };
    },
  }),

  datesChanged: eventNotice<DatesChanged>({
    switch: 'changes',
    icon: 'change',
    mail: 'bundled',
    marksEvent: true,
    word(notice, { event, where, dates: { shortDate, when }, locale }) {
      const texts = TEXTS[locale];
      const sentences = (['off', 'moved', 'back'] as const).flatMap((what) => {
        const named = notice[what]
          .slice(0, DATES_NAMED)
          .map((startAt) =>
            what === 'moved' ? when({ startAt, allDay: event.allDay }) : shortDate(dayOf(startAt)),
          );
        const more = notice[what].length - named.length;
        return named.length > 0
          ? `${texts[what]}: ${named.join('; ')}${more > 0 ? texts.more(more) : ''}`
          : [];
      });
      return {
        body: sentences.join(' · '),
        note: notice.moved.length > 0 ? null : where,
        happening: undefined,
        expiresAt: undefined,
      };
    },
  }),

  offerDecided: noticeKind<OfferVerdict>({
    switch: 'changes',
    icon: 'info',
    word: ({ name, state, reason }, { locale }) => ({
      title: name,
      body: TEXTS[locale][state],
      quote: reason,
      path: '/offer',
    }),
  }),
};
