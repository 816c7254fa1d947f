import { distinct } from '@debei/core/collections';
import { markStale, type Write } from '../../platform/write';
import {
  accountDeleted,
  accountSuspended,
  profileChanged,
  suspensionLifted,
} from '../accounts/hooks';
import { announceTies } from '../friends/announce';
import { personBlocked } from '../friends/hooks';
import { invitedGroupIds } from './joining';
import { dismiss, loadRosters, lockRosters, takeOut } from './members';

async function leaveAll(tx: Write, { userId }: { userId: string }): Promise<void> {
  const { stores } = tx;
  const groups = await stores.groups.ofMember(userId);
  const rosters = await lockRosters(
    stores,
    groups.map(({ id }) => id),
  );
  await takeOut(tx, rosters, userId);
  await stores.groupInvitations.take(userId, await invitedGroupIds(stores, userId));
  announceTies(tx, 'groups', distinct(rosters.flatMap(({ memberIds }) => memberIds)));
}

async function leaveGroupsOf(tx: Write, ownerId: string, userId: string): Promise<void> {
  const { stores } = tx;
  const owned = (await stores.groups.ofMember(ownerId))
    .filter((group) => group.ownerId === ownerId)
    .map(({ id }) => id);
  if (owned.length === 0) return;
  const rosters = await lockRosters(stores, owned);
  await stores.groupInvitations.take(userId, owned);
  await dismiss(
    tx,
    rosters.filter(({ memberIds }) => memberIds.includes(userId)),
    userId,
  );
}

/** They need not be friends, who hear of such changes anyway. */
async function tellFellowMembers(tx: Write, { userId }: { userId: string }): Promise<void> {
  const rosters = await loadRosters(tx.stores, await tx.stores.groups.ofMember(userId));
  const fellows = distinct(rosters.flatMap(({ memberIds }) => memberIds));
  announceTies(
    tx,
    'groups',
    fellows.filter((id) => id !== userId),
  );
}

export const groupReactions = [
  profileChanged.on(tellFellowMembers),
  accountSuspended.on(tellFellowMembers),
  suspensionLifted.on(tellFellowMembers),
  accountDeleted.on(leaveAll),
  personBlocked.on(async (tx, { pair: [blockerId, blockedId] }) => {
    await leaveGroupsOf(tx, blockerId, blockedId);
    await leaveGroupsOf(tx, blockedId, blockerId);
    markStale(tx, [blockerId], { topic: 'groups' }, { topic: 'chats' });
  }),
];
