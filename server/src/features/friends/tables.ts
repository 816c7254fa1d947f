import type { Bond } from '@debei/core/friendship';
import type { Instant } from '@debei/core/time';

export interface FriendshipRow extends Bond {
  id: string;
  createdAt: Instant;
}

export interface BlockRow {
  blockerId: string;
  blockedId: string;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    friendships: FriendshipRow;
    blocks: BlockRow;
  }
}
