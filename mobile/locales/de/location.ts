import type { location as english } from '../en/location';

export const location: typeof english = {
  title: 'Standort',
  question: 'Von wo aus sollen wir Entfernungen messen?',
  unset: 'Noch nicht gewählt',
  searching: 'Suche Standort …',
  origin: {
    device: 'In deiner Nähe',
    home: 'Rund um {{town}}',
    none: 'Standort wählen',
    noFix: 'Standort unbekannt',
    farAway: 'Fern vom Saarland',
    spoken: 'Standort: {{origin}}',
  },
  device: {
    title: 'Mein aktueller Standort',
    hint: 'Nur für Entfernungen, wird nie gespeichert',
    found: 'Bei {{town}}, wird nie gespeichert',
  },
  home: {
    title: 'Mein Wohnort',
    hint: 'Eine Stadt oder Gemeinde im Saarland',
    named: 'Wohnort: {{town}}',
    choose: 'Wohnort wählen',
    change: 'Wohnort ändern',
  },
  off: { title: 'Kein Standort', hint: 'Ohne Entfernungen' },
  trouble: {
    undetermined: 'Der Standort ist auf diesem Gerät noch nicht erlaubt',
    denied: 'Der Standort wurde nicht erlaubt',
    blocked: 'Der Standort ist gesperrt',
    noFix: 'Wir konnten deinen Standort nicht finden',
    farAway: 'Du bist weit weg vom Saarland',
  },
  unblock: {
    phone: 'Du kannst ihn in den Einstellungen deines Handys erlauben.',
    browser: 'Du kannst ihn in den Website-Einstellungen deines Browsers erlauben.',
  },
  checkDevice: 'Prüfe, ob die Ortungsdienste an sind.',
  fallback: {
    home: 'Vorerst messen wir ab {{town}}.',
    none: 'Wähle einen Wohnort, um Entfernungen zu sehen.',
  },
  find: 'Standort suchen',
  openSettings: 'Einstellungen öffnen',
  towns: {
    search: 'Gemeinde, Ortsteil oder PLZ',
    list: 'Städte und Gemeinden im Saarland',
    none: 'Keine Gemeinde mit diesem Namen',
    noneHint: 'Versuch es mit deiner Postleitzahl oder wähle die nächste Gemeinde im Saarland.',
    showAll: 'Alle anzeigen',
  },
};
