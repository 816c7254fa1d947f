import { otherSideOf } from '@debei/core/friendship';
import { markStale, type Write } from '../../platform/write';
import {
  accountDeleted,
  accountSuspended,
  profileChanged,
  suspensionLifted,
} from '../accounts/hooks';
import { announceTies } from './announce';

/** Friends, and those with a request from or to them. */
async function tellAcquaintances(tx: Write, { userId }: { userId: string }): Promise<void> {
  const bonds = await tx.stores.friendships.involving(userId);
  markStale(
    tx,
    bonds.map((bond) => otherSideOf(bond, userId)),
    { topic: 'friends' },
  );
}

export const friendReactions = [
  profileChanged.on(async (tx, { userId }) =>
    markStale(tx, await tx.stores.friendships.friendIds(userId), { topic: 'friends' }),
  ),
  accountSuspended.on(tellAcquaintances),
  suspensionLifted.on(tellAcquaintances),
  accountDeleted.on(async (tx, { userId }) => {
    const { friendships, blocks } = tx.stores;
    const bonds = await friendships.involving(userId);
    await friendships.remove(bonds.map(({ id }) => id));
    await blocks.remove({ blockerId: userId });
    await blocks.remove({ blockedId: userId });
    announceTies(
      tx,
      'friends',
      bonds.map((bond) => otherSideOf(bond, userId)),
    );
  }),
];
