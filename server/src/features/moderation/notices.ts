import { byId } from '@debei/core/collections';
import type { Locale, ReportReason } from '@debei/core/vocabulary';
import { suspensionWords } from '../accounts/suspension';
import { noticeKind, type Gather, type Notice } from '../notices/notice';

const en = {
  reason: 'Reason',
  offences: {
    spam: 'spam or scam',
    harassment: 'harassment or hate',
    inappropriate: 'offensive content',
    misleading: 'false or misleading content',
    danger: 'a threat or danger',
    other: 'a breach of our rules',
  } satisfies Record<ReportReason, string>,
  effect: 'Until this is lifted, your messages are hidden and your events are paused.',
  lifted: 'Your account is open again',
  liftedText:
    'You can sign in, and your messages and events are back. Where places are limited, say yes again.',
};

const de: typeof en = {
  reason: 'Grund',
  offences: {
    spam: 'Spam oder Betrug',
    harassment: 'Belästigung oder Hass',
    inappropriate: 'anstößige Inhalte',
    misleading: 'falsche oder irreführende Inhalte',
    danger: 'Drohung oder Gefahr',
    other: 'ein Verstoß gegen unsere Regeln',
  },
  effect: 'Solange die Sperre gilt, sind deine Nachrichten verborgen und deine Events pausiert.',
  lifted: 'Dein Konto ist wieder frei',
  liftedText:
    'Du kannst dich anmelden, und deine Nachrichten und Events sind wieder da. Wo Plätze begrenzt sind, sag bitte neu zu.',
};

const TEXTS = { de, en };

export const wordOffence = (locale: Locale, offence: ReportReason, note?: string | null): string =>
  `${TEXTS[locale].reason}: ${TEXTS[locale].offences[offence]}${note ? ` (${note})` : ''}.`;

interface Facts {
  words: { title: string; body: string };
  isSuspended: boolean;
}

const gather: Gather<Notice, Facts> = async (ctx, all) => {
  const users = byId(await ctx.stores.users.byIds(all.map(({ userId }) => userId)));
  return ({ userId }) => {
    const user = users.get(userId);
    return user
      ? { words: suspensionWords(ctx, user), isSuspended: user.suspendedAt !== null }
      : null;
  };
};

/** They are signed out everywhere, so only a mail reaches them. */
const BY_MAIL = {
  switch: null,
  icon: 'info',
  mail: 'always',
  push: false,
  listed: false,
  gather,
} as const;

export const SUSPENSION_NOTICES = {
  suspended: noticeKind<Notice, Facts>({
    ...BY_MAIL,
    word: (_, { words, isSuspended, locale }) =>
      isSuspended
        ? { ...words, subject: words.title, note: TEXTS[locale].effect, path: '/', button: null }
        : null,
  }),
  reinstated: noticeKind<Notice, Facts>({
    ...BY_MAIL,
    word(_, { isSuspended, locale }) {
      const { lifted: title, liftedText: body } = TEXTS[locale];
      return isSuspended ? null : { title, subject: title, body, path: '/' };
    },
  }),
};
