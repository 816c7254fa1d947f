import type { Waiting } from '@debei/core/schemas/curation';
import { DAY, plus, type Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { chore } from '../accounts/write';
import { queueMails } from '../notices/mail-queue';
import { noticeKind, type Notice } from '../notices/notice';
import { countWaiting } from './waiting';

const LABELS: Record<keyof Waiting, Record<Locale, string>> = {
  requests: { en: 'Suggested events', de: 'Vorgeschlagene Events' },
  reports: { en: 'Reports', de: 'Meldungen' },
  sources: { en: 'Sources that need you', de: 'Quellen, die dich brauchen' },
  offers: { en: 'Offered programmes', de: 'Angebotene Programme' },
  conflicts: {
    en: 'Conflicts with an organiser’s change',
    de: 'Konflikte mit Änderungen von Veranstaltern',
  },
  doubles: { en: 'Possible doubles', de: 'Mögliche Dubletten' },
  unlocated: { en: 'Events with no position', de: 'Events ohne Position' },
  uncategorised: { en: 'Events with no category', de: 'Events ohne Kategorie' },
};

const TEXTS = {
  en: { title: 'Something waits at the desk', open: 'Open the desk' },
  de: { title: 'In der Redaktion wartet etwas', open: 'Redaktion öffnen' },
};

/** It ends when the next is queued, or two would leave together after an outage. */
type Desk = Notice & { expiresAt: Instant };

const linesOf = (waiting: Waiting, locale: Locale): string[] =>
  (Object.keys(LABELS) as (keyof Waiting)[])
    .filter((key) => waiting[key] > 0)
    .map((key) => `${LABELS[key][locale]}: ${waiting[key]}`);

export const deskNotice = noticeKind<Desk, { waiting: Waiting }>({
  switch: 'desk',
  icon: 'info',
  mail: 'always',
  push: false,
  listed: false,
  async gather(ctx) {
    await ctx.catalogue.refresh();
    const waiting = await countWaiting(ctx);
    return () => ({ waiting });
  },
  word({ expiresAt }, { waiting, locale }) {
    const { title, open } = TEXTS[locale];
    const body = linesOf(waiting, locale).join('\n');
    return body ? { title, subject: title, body, path: '/curator', button: open, expiresAt } : null;
  },
});

/** A mail that finds the desk empty is not sent, and does not count. */
export const deskMailJob = chore('desk-mail', 60, async (tx) => {
  const curatorIds = await tx.stores.recipients.curatorIds();
  const recent = await tx.stores.mails.recent(curatorIds, plus(tx.now, -DAY));
  const served = recent.filter(({ notice }) => notice.kind === 'desk').map(({ userId }) => userId);
  const notice: Desk = { kind: 'desk', expiresAt: plus(tx.now, DAY) };
  await queueMails(
    tx,
    notice,
    curatorIds.filter((id) => !served.includes(id)),
  );
});
