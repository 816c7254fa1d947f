import type { device as english } from '../en/device';

export const device: typeof english = {
  push: {
    offer: 'Mitteilungen einschalten',
    offerText: 'Erfahre sofort, wenn sich der Plan ändert oder jemand schreibt.',
    decline: 'Keine Mitteilungen, danke',
    on: 'Mitteilungen sind auf diesem Gerät an.',
    unsupported: 'Dieser Browser kann keine Mitteilungen von Debei anzeigen.',
    blocked:
      'Dieser Browser blockiert Mitteilungen von Debei. Du kannst sie in seinen Website-Einstellungen erlauben.',
    failed:
      'Mitteilungen sind erlaubt, ließen sich auf diesem Gerät aber noch nicht einrichten. Wir versuchen es weiter.',
  },
  homeScreen: {
    hint: 'Leg Debei dafür auf deinen Home-Bildschirm. So geht’s.',
    title: 'Debei auf dem Home-Bildschirm',
    text: 'iPhone und iPad zeigen Mitteilungen nur für Apps auf dem Home-Bildschirm. Das dauert eine halbe Minute, ganz ohne App Store.',
    share: {
      title: 'Tippe auf „Teilen“',
      text: 'In der Leiste von Safari oder hinter den drei Punkten',
    },
    add: { title: '„Zum Home-Bildschirm“', text: 'Das steht weiter unten in der Liste' },
    open: {
      title: 'Öffne Debei von dort',
      text: 'Melde dich noch einmal an und erlaube Mitteilungen',
    },
    done: 'Verstanden',
  },
  feed: {
    heading: 'Dein eigener Kalender',
    title: 'Kalender-Abo',
    hint: 'Deine Pläne, von selbst aktuell',
    text: 'Alles, was du veranstaltest oder wo du sicher oder vielleicht dabei bist, steht in deinem Kalender. Änderungen bemerkt er manchmal erst nach Stunden.',
    open: { title: 'In Kalender-App öffnen', text: 'Auf iPhone und Mac oder mit Outlook' },
    copy: {
      title: 'Adresse kopieren',
      text: 'Für Google Kalender im Web: Weitere Kalender, Per URL',
    },
    copied: 'Adresse kopiert',
    noCalendar: 'Keine Kalender-App hat sich geöffnet. Kopiere stattdessen die Adresse.',
    private: 'Behalte sie für dich: Wer diese Adresse hat, sieht deine Pläne.',
    reset: {
      label: 'Adresse zurücksetzen',
      question: 'Adresse zurücksetzen?',
      text: 'Die alte gilt sofort nicht mehr. Deine eigenen Kalender brauchen dann die neue.',
      confirm: 'Zurücksetzen',
      done: 'Die alte Adresse gilt nicht mehr',
    },
  },
};
