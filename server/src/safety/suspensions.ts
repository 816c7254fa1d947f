import { otherSideOf } from '@debei/core/friendship';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import type { SuspendedPerson } from '@debei/core/schemas/safety';
import { msOf } from '@debei/core/time';
import { presentPerson } from '../accounts/people';
import { endSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { rankedPage } from '../curation/ranked-page';
import { Refusal } from '../refusal';

/** A suspended member is missing from these people's friends and requests. */
async function tellAcquaintances(ctx: Context, id: string): Promise<void> {
  const bonds = await ctx.stores.friendships.involving(id);
  const others = bonds.map((bond) => otherSideOf(bond, id));
  await ctx.live.markStale(others, { topic: 'friends' });
}

/** Signs a member out everywhere, and keeps them out. Curators cannot shut each other out. */
export async function suspendAccount(ctx: Context, id: string): Promise<void> {
  await ctx.stores.transaction(async (stores) => {
    const user = await stores.users.lock(id);
    if (!user || user.deletionRequestedAt) throw new Refusal('not_found');
    if (user.role === 'curator') throw new Refusal('forbidden');
    await stores.users.update(id, { suspendedAt: user.suspendedAt ?? ctx.clock.now() });
    await stores.availability.remove(id);
  });
  await endSessions(ctx, id);
  await tellAcquaintances(ctx, id);
}

export async function liftSuspension(ctx: Context, id: string): Promise<void> {
  if (!(await ctx.stores.users.update(id, { suspendedAt: null }))) throw new Refusal('not_found');
  await tellAcquaintances(ctx, id);
}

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
