import type { friendStores } from '@debei/server/friends/stores';
import type { MemoryDb } from './memory-db';

export function friendIdsIn(db: MemoryDb, userId: string): string[] {
  const friendships = db.table('friendships');
  return [
    ...friendships.find({ requesterId: userId, status: 'accepted' }).map((row) => row.addresseeId),
    ...friendships.find({ addresseeId: userId, status: 'accepted' }).map((row) => row.requesterId),
  ];
}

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
    },
    blocks: {
      add: async (block) => void blocks.insertUnique(block, ['blockerId', 'blockedId']),
      involving: async (userId) =>
        blocks.find((block) => block.blockerId === userId || block.blockedId === userId),
    },
  };
}
