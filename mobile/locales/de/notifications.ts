import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  off: 'Mitteilungen sind aus',
  allow: 'Tippe, um sie auf diesem Handy zu erlauben.',
  openSettings: 'Schalte sie in den Einstellungen deines Handys ein.',
  browser:
    'Im Browser gibt es keine Mitteilungen: Die Schalter gelten für die Handy-App. Ohne App kommen Absagen per E-Mail.',
  chat: { title: 'Nachrichten', text: 'Aus Chats, die nicht stumm sind' },
  invitations: { title: 'Einladungen', text: 'Wenn Freunde dich dabeihaben wollen' },
  friendRequests: { title: 'Anfragen', text: 'Wenn dich jemand als Freund hinzufügt' },
  changes: { title: 'Änderungen', text: 'Zeit, Ort und Termine. Absagen kommen immer.' },
  reminders: { title: 'Erinnerungen', text: 'Zwei Stunden vor Beginn' },
};
