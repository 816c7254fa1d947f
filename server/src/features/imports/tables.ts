import type { ImportField, ImportFormat, ImportReason } from '@debei/core/import-reasons';
import type { ImportOptions, ImportReport, ImportRun } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import type { ProgrammeOffer, SourceSettings } from '@debei/core/schemas/sources';
import type { Instant } from '@debei/core/time';
import type { EventValues } from './listings/event-values';
import type { PictureLink } from './rows';

export interface SourceRow extends SourceSettings {
  id: string;
  format: ImportFormat | null;
  /** Of the last reply that was read, to ask whether there is a newer one. */
  version: { etag: string | null; lastModified: string | null; digest: string } | null;
  entryCount: number;
  failure: ImportReason | null;
  failingSince: Instant | null;
  /** Of the last import, with only some of the refused rows. */
  report: ImportReport | null;
  readAt: Instant;
  /** When its address last answered, with news or without. */
  checkedAt: Instant;
  changedAt: Instant;
  /** When its address is fetched next, or its rules give more dates. */
  dueAt: Instant | null;
  /** A curator knows that it is silent. */
  quietUntil: Instant | null;
}

/** What one source says about one event. An event that two sources name has two. */
export interface ListingRow {
  id: string;
  /** If no event has it, a curator deleted the event. */
  eventId: string;
  sourceId: string;
  uid: string | null;
  /** The start or, for a date of a rule, its start by that rule. */
  slot: Instant;
  /** As the file words it. */
  location: string | null;
  defaultPlaceId: string | null;
  /** As the latest file had them. */
  values: EventValues;
  /** Once the source has dropped it: `held` for a curator, `kept` by one, or `withdrawn`. */
  state: 'listed' | 'held' | 'kept' | 'withdrawn';
  /** Where the source's change met a curator's edit, or another source's. */
  conflicts: ImportField[];
  picture: PictureLink | null;
  /** The address that was last fetched for it, and the picture that it last gave the event. */
  fetched: { url: string; pictureId: string | null } | null;
  /** Null for a series without end. */
  lastsUntil: Instant | null;
}

/** Two events that may be one. */
export interface DoubleRow {
  id: string;
  eventId: string;
  /** The one that was there first. */
  otherId: string;
}

export interface ImportedPlaceRow {
  id: string;
  values: Omit<Place, 'id' | 'picture'>;
}

export interface RunOptions extends ImportOptions {
  /** Where the file was fetched. */
  address?: string;
  version?: SourceRow['version'];
  offerId?: string;
}

/** An upload, kept from its preview until it is applied, by whichever process. */
export interface ImportRunRow extends ImportRun {
  curatorId: string;
  options: RunOptions;
  file: Buffer | null;
  createdAt: Instant;
}

export interface OfferRow extends ProgrammeOffer {
  userId: string;
  /** Kept until the verdict. */
  file: Buffer | null;
}

declare module '../../platform/db/database' {
  interface Database {
    sources: SourceRow;
    openRules: { sourceId: string; calendar: string; readAt: Instant };
    importedEvents: ListingRow;
    doubles: DoubleRow;
    venueNames: { key: string; placeId: string };
    importedPlaces: ImportedPlaceRow;
    importRuns: ImportRunRow;
    programmeOffers: OfferRow;
  }
}
