import type { friendStores } from '@debei/server/features/friends/stores';
import type { MemoryDb } from './memory-db';

export function friendIdsIn(db: MemoryDb, userId: string): string[] {
  const friendships = db.table('friendships');
  return [
    ...friendships.find({ requesterId: userId, status: 'accepted' }).map((row) => row.addresseeId),
    ...friendships.find({ addresseeId: userId, status: 'accepted' }).map((row) => row.requesterId),
  ];
}

const blockedIn = (db: MemoryDb, blockerId: string): string[] =>
  db
    .table('blocks')
    .find({ blockerId })
    .map(({ blockedId }) => blockedId);

export const hiddenIn = (db: MemoryDb, userId: string): string[] => [
  ...blockedIn(db, userId),
  ...db
    .table('blocks')
    .find({ blockedId: userId })
    .map(({ blockerId }) => blockerId),
];

export function memoryFriendStores(db: MemoryDb): ReturnType<typeof friendStores> {
  const users = db.table('users');
  const friendships = db
    .table('friendships')
    .references('requesterId', users)
    .references('addresseeId', users);
  const blocks = db.table('blocks').references('blockerId', users).references('blockedId', users);
  return {
    friendships: {
      add: async (rows) => friendships.insert(rows),
      friendIds: async (userId) => friendIdsIn(db, userId),
      friends: async (userId) =>
        users
          .find({ id: friendIdsIn(db, userId), suspendedAt: null, deletionRequestedAt: null })
          .map((person) => ({
            person,
            availability: db.table('availability').find({ userId: person.id })[0] ?? null,
          })),
      put: async (row) => friendships.put([row], 'id'),
      remove: async (id) => void friendships.remove({ id }),
      byId: async (id) => friendships.find({ id })[0],
      between: async (pair) => friendships.find({ requesterId: pair, addresseeId: pair })[0],
      among: async (ids) => friendships.find({ requesterId: ids, addresseeId: ids }),
      involving: async (userId) =>
        friendships.find((row) => row.requesterId === userId || row.addresseeId === userId),
    },
    blocks: {
      add: async (block) => void blocks.insertUnique(block, ['blockerId', 'blockedId']),
      remove: async (key) => void blocks.remove(key),
      hiddenFrom: async (userId) => hiddenIn(db, userId),
      among: async (ids) => blocks.find({ blockerId: ids, blockedId: ids }),
      involving: async (userId) =>
        blocks.find((block) => block.blockerId === userId || block.blockedId === userId),
    },
  };
}
