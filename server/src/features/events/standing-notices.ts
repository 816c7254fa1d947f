/** Notices about what curators decide. */
import { dayOf, type Instant } from '@debei/core/time';
import { noticeKind, type Notice } from '../notices/notice';
import { eventNotice, type AboutEvent } from './event-notice';

const en = {
  approved: 'Your event is public. Everyone can find it in Discover.',
  declined: 'Your event is not in Discover. Your friends and guests still see it.',
  paused: 'One of your plans is paused',
  pausedOn: (when: string) =>
    `The event planned for ${when} is not available for now. You will hear if it comes back.`,
  pausedPoll:
    'An event that you voted on is not available for now. You will hear if it comes back.',
  resumed: 'This event is no longer paused.',
};

const de: typeof en = {
  approved: 'Dein Event ist öffentlich. Alle finden es unter Entdecken.',
  declined: 'Dein Event steht nicht unter Entdecken. Deine Freunde und Gäste sehen es weiterhin.',
  paused: 'Einer deiner Pläne pausiert',
  pausedOn: (when) =>
    `Das Event am ${when} ist vorerst nicht verfügbar. Du erfährst es, wenn es zurückkommt.`,
  pausedPoll:
    'Ein Event, für das du abgestimmt hast, ist vorerst nicht verfügbar. Du erfährst es, wenn es zurückkommt.',
  resumed: 'Dieses Event pausiert nicht mehr.',
};

const TEXTS = { de, en };

export type Declined = AboutEvent & { reason: string | null };

/** It names no event, whose words are the suspended host's. A poll has no date either. */
export type Paused = Notice & { startAt?: Instant };

export const STANDING_NOTICES = {
  approved: eventNotice({
    switch: 'changes',
    icon: 'confirmed',
    word: (_, { event, locale }) =>
      event.review === 'approved' ? { body: TEXTS[locale].approved } : null,
  }),
  declined: eventNotice<Declined>({
    switch: 'changes',
    icon: 'info',
    word: ({ reason }, { event, locale }) =>
      event.review === 'declined' ? { body: TEXTS[locale].declined, quote: reason } : null,
  }),
  paused: noticeKind<Paused>({
    switch: 'changes',
    icon: 'info',
    mail: 'always',
    word: ({ startAt }, { locale, dates }) => ({
      title: TEXTS[locale].paused,
      body: startAt
        ? TEXTS[locale].pausedOn(dates.longDate(dayOf(startAt)))
        : TEXTS[locale].pausedPoll,
      path: '/calendar',
      expiresAt: startAt,
    }),
  }),
  resumed: eventNotice({
    switch: 'changes',
    icon: 'confirmed',
    mail: 'always',
    word: (_, { locale }) => ({ body: TEXTS[locale].resumed }),
  }),
};
