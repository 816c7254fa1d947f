import { LINK_TEXTS } from '@debei/core/links/texts';
import type { invite as english } from '../en/invite';

export const invite: typeof english = {
  link: LINK_TEXTS.de,
  signInTitle: 'Bist du dabei?',
  answered: {
    going: 'Du bist dabei!',
    waiting: 'Du stehst auf der Warteliste',
    maybe: 'Du kommst vielleicht',
    no: 'Du hast abgesagt',
  },
  undone: 'Deine Antwort ist zurückgenommen',
  share: 'Link teilen',
  copy: 'Link kopieren',
  copied: 'Link kopiert',
  message: '{{title}} · {{when}}. Bist du dabei?',
  pollMessage: '{{title}} · Wann kannst du?',
  prompt: {
    title: 'Jetzt fehlen nur noch Leute',
    text: 'Wer den Link hat, kann zusagen, auch ohne App.',
    send: 'Link schicken',
  },
  friends: {
    title: 'Freunde einladen',
    send: 'Einladen',
    sendTo_one: '{{count}} Person einladen',
    sendTo_other: '{{count}} Personen einladen',
    sent_one: 'Einladung verschickt',
    sent_other: '{{count}} Einladungen verschickt',
    byLink: 'Für alle, die noch nicht bei Debei sind',
    closed: 'Zu diesem Event kannst du niemanden einladen',
    backToEvent: 'Zurück zum Event',
  },
};
