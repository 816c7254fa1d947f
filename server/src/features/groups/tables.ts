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

export interface GroupInvitationRow {
  groupId: string;
  userId: string;
  createdAt: Instant;
}

export interface GroupLinkRow {
  groupId: string;
  token: string;
}

declare module '../../platform/db/database' {
  interface Database {
    groups: GroupRow;
    groupMembers: GroupMemberRow;
    groupInvitations: GroupInvitationRow;
    groupLinks: GroupLinkRow;
  }
}
