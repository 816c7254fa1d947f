import { distinct } from '@debei/core/collections';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import type { SuspendedPerson } from '@debei/core/schemas/moderation';
import { msOf } from '@debei/core/time';
import type { ReportReason } from '@debei/core/vocabulary';
import type { Actor, Context } from '../../platform/context';
import { rankedPage } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { accountSuspended, suspensionLifted } from '../accounts/hooks';
import { presentPerson } from '../accounts/people';
import { signOutEverywhere } from '../accounts/sessions';
import { write } from '../accounts/write';
import { notify } from '../notices/notify';
import { wordOffence } from './notices';

/** Signs a locked account out everywhere, and keeps it out. Curators cannot shut each other out. */
export async function suspendAccount(
  tx: Write,
  id: string | null,
  offence: ReportReason,
  note?: string | null,
): Promise<void> {
  const [user] = await tx.stores.users.byIds(distinct([id]));
  if (!user || user.deletionRequestedAt) throw new Refusal('not_found');
  if (user.role === 'curator') throw new Refusal('forbidden');
  if (user.suspendedAt) return;
  await tx.stores.users.update(user.id, {
    suspendedAt: tx.now,
    suspendedFor: wordOffence(user.locale, offence, note),
  });
  notify(tx, [user.id], { kind: 'suspended' });
  await signOutEverywhere(tx, user.id);
  await tx.raise(accountSuspended, { userId: user.id });
}

export const liftSuspension = (ctx: Context, curator: Actor, userId: string): Promise<void> =>
  write(ctx, { id: curator.id, with: [userId] }, async (tx) => {
    const [user] = await tx.stores.users.byIds([userId]);
    if (!user) throw new Refusal('not_found');
    if (!user.suspendedAt) return;
    await tx.stores.users.update(userId, { suspendedAt: null, suspendedFor: null });
    notify(tx, [userId], { kind: 'reinstated' });
    await tx.raise(suspensionLifted, { userId });
  });

/** The latest comes first. */
export async function listSuspended(
  ctx: Context,
  wanted: PageQuery,
): Promise<Page<SuspendedPerson>> {
  const people = (await ctx.stores.suspensions.users()).flatMap((user) =>
    user.suspendedAt ? { ...presentPerson(ctx, user), suspendedAt: user.suspendedAt } : [],
  );
  const { items, nextCursor } = rankedPage(
    people.map((person) => ({ id: person.id, rank: -msOf(person.suspendedAt), person })),
    wanted,
  );
  return { items: items.map(({ person }) => person), nextCursor };
}
