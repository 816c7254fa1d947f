import type { Page } from '@debei/core/schemas/fields';
import type { SuspendedPerson } from '@debei/core/schemas/safety';
import { msOf } from '@debei/core/time';
import { presentPerson } from '../accounts/people';
import { endSessions } from '../accounts/sessions';
import { clearAvailability } from '../availability/service';
import type { Context } from '../context';
import { rankedPage, type PageWanted } from '../curation/ranked-page';
import { Refusal } from '../refusal';

/** Signs a member out everywhere, and keeps them out. Curators cannot shut each other out. */
export async function suspendAccount(ctx: Context, id: string): Promise<void> {
  await ctx.stores.transaction(async (stores) => {
    const user = await stores.users.lock(id);
    if (!user || user.deletionRequestedAt) throw new Refusal('not_found');
    if (user.role === 'curator') throw new Refusal('forbidden');
    await stores.users.update(id, { suspendedAt: user.suspendedAt ?? ctx.clock.now() });
  });
  await endSessions(ctx, id);
  await clearAvailability(ctx, id);
}

export async function liftSuspension({ stores }: Context, id: string): Promise<void> {
  if (!(await stores.users.update(id, { suspendedAt: null }))) throw new Refusal('not_found');
}

/** The latest comes first. */
export async function listSuspended(
  ctx: Context,
  wanted: PageWanted,
): Promise<Page<SuspendedPerson>> {
  const people = (await ctx.stores.suspensions.users()).flatMap(({ suspendedAt, ...user }) =>
    suspendedAt ? { ...presentPerson(ctx, user), suspendedAt } : [],
  );
  const { items, nextCursor } = rankedPage(
    people.map((person) => ({ id: person.id, rank: -msOf(person.suspendedAt), person })),
    wanted,
  );
  return { items: items.map(({ person }) => person), nextCursor };
}
