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
  noApp: {
    title: 'Die App hat sich nicht geöffnet',
    text: 'Debei ist hier wohl nicht installiert. Das macht nichts: Antworten und chatten kannst du auch im Browser.',
    withStores:
      'Debei ist hier wohl nicht installiert. Antworte im Browser, oder hol dir die App und öffne den Link noch einmal.',
    ios: 'Im App Store laden',
    android: 'Bei Google Play laden',
    stay: 'Im Browser weitermachen',
  },
  undone: 'Deine Antwort ist zurückgenommen',
  share: 'Link teilen',
  copy: 'Link kopieren',
  copied: 'Link kopiert',
  message: '{{title}} · {{when}}. Bist du dabei?',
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
