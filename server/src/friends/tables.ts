import type { Instant } from '@debei/core/time';

export interface FriendshipRow {
  id: string;
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: Instant;
}

export interface BlockRow {
  blockerId: string;
  blockedId: string;
  createdAt: Instant;
}

export interface FriendTables {
  friendships: FriendshipRow;
  blocks: BlockRow;
}
