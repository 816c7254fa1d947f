import type { User } from '@debei/core/schemas/user';
import type { Instant } from '@debei/core/time';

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

declare module '../../platform/db/database' {
  interface Database {
    signInRequests: SignInRequestRow;
    signInCodes: SignInCodeRow;
  }
}
