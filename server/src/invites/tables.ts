import type { Day, Instant } from '@debei/core/time';
import type { GuestStatus } from '@debei/core/visibility';

export interface GuestRow {
  eventId: string;
  userId: string;
  status: GuestStatus;
  inviterId: string | null;
  /** The date of a series that the invitation points at. */
  occurrenceDate: Day | null;
  createdAt: Instant;
}

/** Its expiry is not stored, because it follows the event's current end. */
export interface LinkRow {
  token: string;
  eventId: string;
  inviterId: string;
  revoked: boolean;
  createdAt: Instant;
}

export interface InviteTables {
  guests: GuestRow;
  links: LinkRow;
  linkUses: { token: string; userId: string };
}
