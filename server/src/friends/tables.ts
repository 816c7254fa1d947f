import type { Bond } from '@debei/core/friendship';
import type { Availability } from '@debei/core/schemas/availability';
import type { Instant } from '@debei/core/time';
import type { PersonRow } from '../accounts/tables';

export interface FriendshipRow extends Bond {
  id: string;
  createdAt: Instant;
}

export interface FriendRow extends PersonRow {
  /** It may have ended. */
  availability: Availability | null;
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
