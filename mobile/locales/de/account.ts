import type { account as english } from '../en/account';

export const account: typeof english = {
  password: {
    set: 'Passwort festlegen',
    change: 'Passwort ändern',
    text: 'Beim Speichern wirst du auf anderen Geräten abgemeldet. Die Anmeldung per Link geht weiterhin.',
    current: 'Aktuelles Passwort',
    mailed: 'Gesendet an {{email}}',
    saved: 'Passwort gespeichert',
  },
  download: {
    label: 'Meine Daten herunterladen',
    hint: 'Eine Kopie als JSON-Datei',
    failed: 'Die Datei ließ sich nicht speichern.',
  },
  signOut: {
    label: 'Abmelden',
    question: 'Auf diesem Gerät abmelden?',
    unreachable: {
      title: 'Debei ist nicht erreichbar',
      text: 'Deine Daten werden jetzt von diesem Gerät entfernt. Die Abmeldung wird abgeschlossen, sobald Debei hier mit Verbindung geöffnet ist. Bis dahin können noch Mitteilungen ankommen.',
      confirm: 'Trotzdem abmelden',
    },
  },
  deletion: {
    label: 'Mein Konto löschen',
    title: 'Konto löschen?',
    text: 'Das lässt sich nicht rückgängig machen. Das passiert dann:',
    consequences: {
      profile:
        'Dein Profil, deine Freundschaften und Zusagen verschwinden sofort. Du wirst überall abgemeldet.',
      events: 'Deine kommenden Events werden abgesagt und die Gäste informiert.',
      groups: 'Deine Gruppen gehen an das Mitglied, das am längsten dabei ist.',
      messages: 'Deine Chat-Nachrichten bleiben stehen, unter „Gelöschtes Konto“.',
      rest: 'Alles Übrige wird binnen 30 Tagen gelöscht.',
    },
    confirm: 'Konto endgültig löschen',
    keep: 'Konto behalten',
    done: 'Dein Konto wurde gelöscht.',
  },
};
