import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  claim: 'Was im Saarland los ist.\nUnd wer mitkommt.',
  pitch: 'Konzerte, Feste und eure eigenen Pläne in einem Kalender.',
  invited: 'Bestätige deine E-Mail-Adresse, und du bist dabei.',
  switchLanguage: 'Deutsch, zu Englisch wechseln',
  email: 'E-Mail-Adresse',
  emailExample: 'name@example.org',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  sendLink: 'Anmeldelink senden',
  withPassword: 'Mit Passwort anmelden',
  signIn: 'Anmelden',
  sendCode: 'Code senden',
  forgot: 'Passwort vergessen?',
  logIn: {
    title: 'Willkommen zurück',
    text: 'Melde dich mit deiner E-Mail-Adresse und deinem Passwort an.',
  },
  signUp: {
    title: 'Konto erstellen',
    text: 'Wähle ein Passwort. Wir schicken dir einen Code, mit dem du deine Adresse bestätigst.',
  },
  reset: {
    title: 'Neues Passwort',
    text: 'Wähle ein neues und bestätige es mit dem Code, den wir dir schicken. Auf anderen Geräten wirst du abgemeldet.',
  },
  code: {
    title: 'Schau in dein Postfach',
    sent: {
      signIn: 'Tippe auf den Link oder gib den Code ein. Beides ging an',
      password: 'Bestätige dein Passwort mit dem Code aus unserer E-Mail an',
    },
    label: 'Code aus der E-Mail',
    hint: 'Er gilt {{minutes}} Minuten. Nichts angekommen? Schau im Spam-Ordner nach.',
    incomplete: 'Der Code hat {{length}} Buchstaben und Ziffern.',
    wrong:
      'Der Code ist falsch oder gilt nicht mehr. Nimm den neuesten oder fordere einen neuen an.',
    resend: 'Neue E-Mail senden',
    resent: 'Gesendet. Es gilt nur der neueste Code.',
  },
  link: {
    ready: {
      title: 'Fast geschafft',
      text: 'Noch einmal tippen, und du bist auf diesem Gerät angemeldet.',
    },
    spent: {
      title: 'Dieser Link gilt nicht mehr',
      text: 'Ein Anmeldelink gilt einmal und für {{minutes}} Minuten.',
    },
    signedInAs: 'Du bist schon als {{email}} angemeldet.',
    use: 'Mit diesem Link anmelden',
    stay: 'Angemeldet bleiben',
    askAgain: 'Neuen Link anfordern',
  },
  legal: {
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
};
