import type { User } from '@debei/core/schemas/user';
import type { Instant } from '@debei/core/time';

export interface UserRow extends Omit<User, 'email' | 'avatarUrl' | 'hasPassword'> {
  /** Null from deletion on. */
  email: string | null;
  passwordHash: string | null;
  avatarId: string | null;
  suspendedAt: Instant | null;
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

/** One sign-in mail. Its link and its code are spent together. */
export interface SignInRequestRow {
  id: string;
  tokenHash: string;
  email: string;
  locale: User['locale'];
  inviteToken: string | null;
  expiresAt: Instant;
}

/** An address has one code: that of its newest mail. */
export interface SignInCodeRow {
  email: string;
  requestId: string;
  codeHash: string;
  triesLeft: number;
}

export interface AvatarRow {
  id: string;
  userId: string;
  image: Buffer;
}

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  signInRequests: SignInRequestRow;
  signInCodes: SignInCodeRow;
  avatars: AvatarRow;
}
