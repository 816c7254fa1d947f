import type { Actor, Context } from '../../platform/context';
import { isVisitor } from '../../platform/visitor';
import type { Opened } from './access';
import type { EventFacts } from './tables';

/** A meetup's host may stay unnamed to all but their friends, their group and their own guests. */
export async function knowsHost(
  { stores }: Context,
  viewer: Actor,
  { event, sight }: Opened,
): Promise<boolean> {
  const { id: eventId, hostId } = event;
  if (!hostId || isVisitor(viewer)) return false;
  if (!hidesHost(event) || hostId === viewer.id || sight === 'review') return true;
  const pair = { eventId, userId: viewer.id };
  const [[tied], isOwnGuest] = await Promise.all([
    stores.ties.of([pair]),
    stores.ties.knowsHost(pair, hostId),
  ]);
  return isOwnGuest || Boolean(tied?.ties.friendOfHost || tied?.ties.inGroup);
}

export const hidesHost = ({ wasPublic, showHost }: EventFacts): boolean => wasPublic && !showHost;
