import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  off: 'Mitteilungen sind hier aus',
  allow: 'Tippe, um sie auf diesem Gerät einzurichten.',
  openSettings: 'Schalte sie in den Einstellungen deines Handys ein.',
  push: { title: 'Push', text: 'Auf deinen Handys und im Browser' },
  mail: { title: 'E-Mail', text: 'Nur wenn dich kein Push erreicht' },
  answers: { title: 'Antworten', text: 'Auf deine eigenen Events. Nie per E-Mail.' },
  desk: { title: 'Offenes in der Redaktion', text: 'Höchstens eine E-Mail am Tag' },
  chat: { title: 'Nachrichten', text: 'Aus Chats, die nicht stumm sind' },
  invitations: { title: 'Einladungen', text: 'Wenn Freunde dich dabeihaben wollen' },
  friendRequests: { title: 'Anfragen', text: 'Wenn dich jemand als Freund hinzufügt' },
  changes: { title: 'Änderungen', text: 'Zeit, Ort und Termine. Absagen kommen immer.' },
  reminders: { title: 'Erinnerungen', text: 'Zwei Stunden vor Beginn' },
};
