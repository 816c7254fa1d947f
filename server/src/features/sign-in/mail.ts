import type { MailRequest } from '@debei/core/schemas/auth';
import { SIGN_IN_MINUTES } from '@debei/core/sign-in';
import type { Locale } from '@debei/core/vocabulary';
import { composeMail } from '../../platform/mail/compose';
import type { Mail } from '../../platform/mail/mailer';

const en = {
  signIn: {
    subject: 'Sign in to Debei',
    heading: 'Good to see you',
    intro: 'One tap and you’re signed in.',
    button: 'Sign in to Debei',
    orCode: 'Or enter this code where you asked for it:',
    validity: `The link and the code work once, for ${SIGN_IN_MINUTES} minutes. Don’t pass them on.`,
  },
  password: {
    subject: 'Set your Debei password',
    heading: 'Nearly there',
    intro: 'Enter this code in Debei to set your password:',
    orLink:
      'Code not accepted? This link signs you in without a password, and creates an account if you have none.',
    validity: `The code works once, for ${SIGN_IN_MINUTES} minutes. Don’t pass it on.`,
  },
  footnote:
    'Someone entered this address in Debei. If that wasn’t you, ignore this e-mail and nothing will happen.',
};

const de: typeof en = {
  signIn: {
    subject: 'Deine Anmeldung bei Debei',
    heading: 'Schön, dass du da bist',
    intro: 'Einmal tippen, und du bist angemeldet.',
    button: 'Bei Debei anmelden',
    orCode: 'Oder gib diesen Code dort ein, wo du ihn angefordert hast:',
    validity: `Link und Code gelten einmal und für ${SIGN_IN_MINUTES} Minuten. Gib sie nicht weiter.`,
  },
  password: {
    subject: 'Leg dein Passwort für Debei fest',
    heading: 'Fast geschafft',
    intro: 'Gib diesen Code in Debei ein, um dein Passwort festzulegen:',
    orLink:
      'Der Code wird nicht angenommen? Dieser Link meldet dich ohne Passwort an und legt ein Konto an, falls du keins hast.',
    validity: `Der Code gilt einmal und für ${SIGN_IN_MINUTES} Minuten. Gib ihn nicht weiter.`,
  },
  footnote:
    'Jemand hat diese Adresse in Debei eingegeben. Warst du das nicht, ignoriere diese E-Mail. Dann passiert nichts.',
};

interface Details extends Pick<MailRequest, 'purpose'> {
  to: string;
  locale: Locale;
  url: string;
  code: string;
  isOneOfMany: boolean;
}

export function signInMail({ to, locale, purpose, url, code, isOneOfMany }: Details): Mail {
  const { signIn, password, footnote } = { de, en }[locale];
  const { subject, heading } = purpose === 'password' ? password : signIn;
  const link = { button: signIn.button, url };
  const shownCode = { code: `${code.slice(0, 4)}-${code.slice(4)}` };
  const afterCode = isOneOfMany ? [password.orLink, link, signIn.validity] : [password.validity];
  const blocks =
    purpose === 'password'
      ? [password.intro, shownCode, ...afterCode]
      : [signIn.intro, link, signIn.orCode, shownCode, signIn.validity];
  return { ...composeMail({ to, locale, subject, heading, blocks, footnote }), urgent: true };
}
