import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  offline: 'Offline',
  notificationChannel: 'Chats und Pläne',
  home: 'Zum Start',
  notSaved: { title: 'Keine Verbindung', text: 'Das lädt, sobald du wieder online bist.' },
  failed: 'Das Laden hat nicht geklappt',
  notFound: {
    title: 'Hier ist nichts',
    text: 'Dieser Link ist unvollständig oder nicht mehr aktuell.',
  },
  crashed: {
    title: 'Da ist etwas schiefgegangen',
    text: 'Diese Seite ließ sich nicht anzeigen. Prüfe deine Verbindung und versuch es noch einmal.',
  },
};
