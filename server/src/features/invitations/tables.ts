import type { Instant } from '@debei/core/time';

/** Its expiry is not stored, because it follows the event's current end. */
export interface LinkRow {
  token: string;
  eventId: string;
  inviterId: string;
  revoked: boolean;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    links: LinkRow;
    linkUses: { token: string; userId: string };
  }
}
