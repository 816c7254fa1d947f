import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  claim: 'Was im Saarland los ist.\nUnd wer mitkommt.',
  pitch: 'Konzerte, Feste und eure eigenen Pläne in einem Kalender.',
  toGoOn: 'Melde dich an, dann geht es weiter. Neu hier? Deine E-Mail-Adresse genügt.',
  forPersonal: 'Für Empfehlungen nach deinen Interessen und deinem Ort',
  lookAround: 'Erst mal umschauen',
  name: 'Dein Name',
  nameHint: 'Damit die anderen wissen, wer du bist. Ein bestehendes Konto behält seinen Namen.',
  errand: {
    title: 'Wer antwortet?',
    unnamed: 'Dein Event',
    going: 'Du sagst zu',
    maybe: 'Du kommst vielleicht',
    no: 'Du kannst nicht',
    vote: 'Gleich stimmst du über den Tag ab',
    putAside: 'Anmelden, ohne zu antworten',
  },
  account_exists: {
    title: 'Du hast schon ein Konto',
    text: '{{email}} ist schon bei Debei. Melde dich gleich an, oder wähle vorher ein neues Passwort.',
    main: 'Einfach anmelden',
    other: 'Neues Passwort wählen',
  },
  no_account: {
    title: 'Kein Konto zu dieser Adresse',
    text: '{{email}} ist noch nicht bei Debei. Hast du dich mit einer anderen Adresse angemeldet?',
    main: 'Konto erstellen',
    other: 'Andere Adresse versuchen',
  },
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
    barred: 'Es gab zu viele falsche Passwörter. Per E-Mail kannst du dich trotzdem anmelden.',
  },
  signUp: {
    title: 'Konto erstellen',
    text: 'Wir schicken dir einen Code, mit dem du deine Adresse bestätigst. Danach wählst du ein Passwort.',
  },
  reset: {
    title: 'Passwort vergessen',
    text: 'Wir schicken dir einen Code. Danach wählst du ein neues Passwort.',
  },
  choose: {
    new: {
      title: 'Wähle ein Passwort',
      text: 'Deine Adresse ist bestätigt.',
      main: 'Konto erstellen',
    },
    existing: {
      title: 'Wähle ein neues Passwort',
      text: 'Wenn du es speicherst, wirst du auf deinen anderen Geräten abgemeldet.',
      main: 'Speichern und anmelden',
    },
  },
  code: {
    title: 'Schau in dein Postfach',
    sent: {
      signIn: 'Tippe auf den Link oder gib den Code ein. Beides ging an',
      password: 'Gib den Code aus unserer E-Mail ein. Sie ging an',
      earlier:
        'Tippe auf den Link in unserer neuesten E-Mail. Er gilt auch, wenn der Code abgelehnt wird. Sie ging an',
    },
    label: 'Code aus der E-Mail',
    hint: 'Er gilt {{minutes}} Minuten. Nichts angekommen? Schau im Spam-Ordner nach.',
    incomplete: 'Der Code hat {{length}} Buchstaben und Ziffern.',
    wrong: 'Der Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
    lapsed: 'Dein Code gilt nicht mehr. Bitte fordere einen neuen an.',
    next: 'Weiter',
    resend: 'Neue E-Mail senden',
    resent: 'Gesendet. Der vorige Code gilt auch weiter.',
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
  accepting: { lead: 'Wenn du fortfährst, akzeptierst du die ', terms: 'Nutzungsbedingungen' },
  legal: {
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
};
