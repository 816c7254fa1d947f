/** What someone is told about a block of their own: before it, and when the other joins their plans. */
import { isComing } from '@debei/core/recurrence';
import type { BlockEffects } from '@debei/core/schemas/friend';
import type { Actor, Context } from '../../platform/context';
import type { Write } from '../../platform/write';
import { loadSights } from '../events/access';
import { eventNotice } from '../events/event-notice';
import { hidesHost } from '../events/host';
import { TEXTS } from '../events/notice-texts';
import type { EventRow, Participant } from '../events/tables';
import { notify } from '../notices/notify';

/** The names of one person's coming events and groups that another is in. */
async function heldBy(
  ctx: Context,
  ownerId: string,
  userId: string,
  viewerId: string,
): Promise<string[]> {
  const { events, groups } = ctx.stores;
  const now = ctx.clock.now();
  const [answered, joined] = await Promise.all([
    events.answeredBy(userId, now),
    groups.ofMember(userId),
  ]);
  // Asking must not give away who hosts a meetup unnamed.
  const isNamed = (event: EventRow): boolean =>
    ownerId === viewerId || !(hidesHost(event) || event.paused);
  const coming = answered.filter(
    (event) =>
      event.hostId === ownerId &&
      event.status === 'active' &&
      isComing(event, now) &&
      isNamed(event),
  );
  // Past weeks keep the answers of those who were taken out.
  const isSeen = await loadSights(
    ctx.stores,
    coming,
    coming.map(({ id }) => ({ eventId: id, userId })),
  );
  return [
    ...coming.filter(({ id }) => isSeen({ eventId: id, userId })).map(({ title }) => title),
    ...joined.filter((group) => group.ownerId === ownerId).map(({ name }) => name),
  ];
}

export const effectsOfBlocking = async (
  ctx: Context,
  { id }: Actor,
  personId: string,
): Promise<BlockEffects> => ({
  youLeave: await heldBy(ctx, personId, id, id),
  theyLeave: await heldBy(ctx, id, personId, id),
});

export async function warnOfBlockedGuests(
  tx: Write,
  newcomers: readonly Participant[],
): Promise<void> {
  for (const { eventId, blockerId } of await tx.stores.company.claimWarnings(newcomers))
    notify(tx, [blockerId], { kind: 'blockedGuest', eventId });
}

export const blockedGuestNotice = eventNotice({
  switch: 'changes',
  icon: 'info',
  word: (_, { locale }) => ({ body: TEXTS[locale].blockedGuest }),
});
