import { byId, distinct, groupBy } from '@debei/core/collections';
import { dayOf } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { dateWording } from '@debei/core/wording';
import type { Context } from '../../platform/context';
import type { PersonRow } from '../accounts/tables';
import { kindOf, type Addressed, type NoticeKind, type Words } from './notice';
import type { Recipient } from './stores';

type Medium = 'list' | 'push' | 'mail';

export type Worded<Item extends Addressed = Addressed> = Item & {
  kind: NoticeKind;
  recipient: Recipient;
  actor: PersonRow | null;
  words: Words;
};

/** Puts notices into words, in their order, without those that are no longer true or allowed. */
export async function wordAll<Item extends Addressed>(
  ctx: Context,
  items: readonly Item[],
  medium: Medium,
  askedLocale?: Locale,
): Promise<Worded<Item>[]> {
  if (items.length === 0) return [];
  const { stores } = ctx;
  const now = ctx.clock.now();
  const recipients = byId(
    await stores.recipients.byIds(distinct(items.map(({ userId }) => userId))),
  );
  const actorIds = distinct(items.map(({ notice }) => notice.actorId));
  const actors = byId(actorIds.length > 0 ? await stores.users.people(actorIds) : []);
  const factsOf = new Map<Item, object | null>();
  for (const [gather, some] of groupBy(items, ({ notice }) => kindOf(ctx, notice).gather)) {
    const find = await gather?.(ctx, some);
    for (const item of some) factsOf.set(item, find ? find(item) : {});
  }

  return items.flatMap((item) => {
    const { notice, userId } = item;
    const [recipient, facts] = [recipients.get(userId), factsOf.get(item)];
    if (!recipient || !facts) return [];
    const { blockedIds } = recipient;
    const locale = askedLocale ?? recipient.locale;
    const actor = actors.get(notice.actorId ?? '') ?? null;
    if (notice.actorId && (!actor || actor.suspendedAt || blockedIds.includes(actor.id))) return [];
    const kind = kindOf(ctx, notice);
    const dates = dateWording(locale, dayOf(now), { namesNearDays: medium === 'push' });
    const words = kind.word(notice, { ...facts, locale, dates, now, actor, blockedIds });
    return words ? { ...item, kind, recipient, actor, words } : [];
  });
}

/** Whether the member's switches let it through, and it still matters. */
export function isWanted(
  { clock }: Context,
  { kind, recipient: { notifications, suspendedAt }, words }: Worded,
  medium: 'push' | 'mail',
): boolean {
  if (medium === 'push' ? kind.push === false : kind.mail === 'never') return false;
  if (words.expiresAt && words.expiresAt <= clock.now()) return false;
  return !kind.switch || (notifications[kind.switch] && notifications[medium] && !suspendedAt);
}

/** "New time: Saturday, 19:00" */
export const sentenceOf = ({ body, detail }: Pick<Words, 'body' | 'detail'>): string =>
  detail ? `${body}${/[.?!]$/.test(body) ? '' : ':'} ${detail}` : body;
