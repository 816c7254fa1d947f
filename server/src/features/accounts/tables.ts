import type { User } from '@debei/core/schemas/user';
import type { Instant } from '@debei/core/time';

export interface UserRow extends Omit<User, 'email' | 'avatarUrl' | 'hasPassword'> {
  /** Null from deletion on. */
  email: string | null;
  passwordHash: string | null;
  avatarId: string | null;
  suspendedAt: Instant | null;
  /** Why, in their language. */
  suspendedFor?: string | null;
  deletionRequestedAt: Instant | null;
}

export type PersonRow = Pick<
  UserRow,
  'id' | 'username' | 'displayName' | 'avatarId' | 'suspendedAt'
>;

export interface SessionRow {
  id: string;
  tokenHash: string;
  userId: string;
  createdAt: Instant;
}

export interface AvatarRow {
  id: string;
  userId: string;
  image: Buffer;
}

declare module '../../platform/db/database' {
  interface Database {
    users: UserRow;
    sessions: SessionRow;
    avatars: AvatarRow;
  }
}
