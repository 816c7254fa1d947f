import type { Instant } from '@debei/core/time';
import type { GroupColor } from '@debei/core/vocabulary';

export interface GroupRow {
  id: string;
  name: string;
  ownerId: string;
  color: GroupColor;
  createdAt: Instant;
}

export interface GroupMemberRow {
  groupId: string;
  userId: string;
  joinedAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    groups: GroupRow;
    groupMembers: GroupMemberRow;
  }
}
