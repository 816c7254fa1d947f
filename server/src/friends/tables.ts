import type { Bond } from '@debei/core/friendship';
import type { Availability } from '@debei/core/schemas/availability';
import type { Instant } from '@debei/core/time';
import type { PersonRow } from '../accounts/tables';

export interface FriendshipRow extends Bond {
  id: string;
  createdAt: Instant;
}

/** A friend with their last availability, whose fields are null if they have none. */
export interface FriendRow extends PersonRow, Pick<Availability, 'mood' | 'note'> {
  from: Instant | null;
  to: Instant | null;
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
