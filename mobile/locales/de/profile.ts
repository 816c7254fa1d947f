import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  edit: 'Profil bearbeiten',
  myCode: 'Meinen QR-Code zeigen',
  name: 'Name',
  username: 'Benutzername',
  usernameHint: 'Damit finden dich deine Freunde.',
  photo: {
    add: 'Foto hinzufügen',
    change: 'Foto ändern',
    remove: 'Foto entfernen',
    removeQuestion: 'Dein Foto entfernen?',
  },
  desk: 'Redaktion',
  deskHint: 'Events, Orte, Anfragen und Meldungen',
  sections: {
    forYou: 'Für dich',
    display: 'Anzeige',
    account: 'Konto',
    about: 'Über Debei',
  },
  interests: 'Interessen',
  noInterests: 'Noch keine Interessen gewählt',
  personalise: 'Persönliche Empfehlungen',
  personaliseHint: 'Nach Interessen und Entfernung',
  language: 'Sprache',
  languages: {
    de: 'Deutsch',
    en: 'English',
  },
  appearance: 'Aussehen',
  appearances: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  contact: { title: 'Schreib uns', noMailApp: 'Keine Mail-App gefunden. Schreib an {{address}}.' },
  credits: {
    title: 'Quellen und Lizenzen',
    version: 'Version {{version}}',
    region: 'Karten- und Ortsdaten',
    madeWith: 'Gebaut mit',
    fonts: 'Schriften',
    icons: 'Symbole',
    software: 'Freie Software',
  },
};
