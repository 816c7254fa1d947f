import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  progress: 'Schritt {{number}} von {{total}}',
  later: 'Den Rest später',
  toEvent: 'Direkt zum Event',
  toGroup: 'Direkt zur Gruppe',
  joined: 'Du bist jetzt in der Gruppe „{{name}}“.',
  finish: 'Los geht’s',
  name: {
    title: 'Wie heißt du?',
    text: 'So sehen dich Freunde und andere Gäste.',
  },
  interests: {
    title: 'Worauf hast du Lust?',
    text: 'Wähle, was dir gefällt. Du kannst es jederzeit ändern.',
  },
  location: {
    title: 'Wo bist du unterwegs?',
    text: 'So siehst du, was in deiner Nähe los ist und wie weit du es hast.',
  },
  notifications: {
    title: 'Verpass nichts',
    text: 'Wir melden uns nur, wenn es um deine Pläne und deine Leute geht.',
    invitations: {
      title: 'Einladungen',
      text: 'Wenn Freunde dich dabeihaben wollen',
    },
    chat: {
      title: 'Nachrichten',
      text: 'Aus den Chats deiner Events',
    },
    changes: {
      title: 'Planänderungen',
      text: 'Neue Zeit, neuer Ort oder eine Absage',
    },
  },
};
