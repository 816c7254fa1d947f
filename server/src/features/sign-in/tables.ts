import type { Errand } from '@debei/core/schemas/auth';
import type { User } from '@debei/core/schemas/user';
import type { Instant } from '@debei/core/time';

/** One sign-in mail. Its link and its code are spent together. */
export interface SignInRequestRow {
  id: string;
  tokenHash: string;
  codeHash: string | null;
  email: string;
  locale: User['locale'];
  displayName: string | null;
  errand: Errand;
  /** The hash of the client that asked for it. */
  askedBy: string | null;
  /** Once spent: the hash of the one client that may repeat it, and the session that it gave. */
  usedBy: string | null;
  sessionId: string | null;
  expiresAt: Instant;
}

/** A device or network that a member has signed in from. It has limits of its own, and gives no access. */
export interface KnownCallerRow {
  /** Of the member's address together with the device's id or the network. */
  hash: string;
  kind: 'device' | 'network';
  userId: string;
  /** Of its latest sign-in. That session may have ended. */
  sessionId: string;
  signedInAt: Instant;
  expiresAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    signInRequests: SignInRequestRow;
    knownCallers: KnownCallerRow;
  }
}
