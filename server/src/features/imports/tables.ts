import type { ImportOptions, ImportRun } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import type { Instant } from '@debei/core/time';
import type { EventValues } from './event-values';

export interface ImportedEventRow {
  /** The event's. */
  id: string;
  source: string;
  matchKey: string;
  /** Tells apart the events of one key: the start, or for a date of a series its start by the rule. */
  slot: Instant;
  defaultPlaceId: string | null;
  /** As the latest file had them. */
  values: EventValues;
}

export interface ImportedPlaceRow {
  id: string;
  values: Omit<Place, 'id' | 'website' | 'picture'>;
}

/** An upload, kept from its preview until it is applied, by whichever process. */
export interface ImportRunRow extends ImportRun {
  curatorId: string;
  options: ImportOptions;
  file: Buffer | null;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    importedEvents: ImportedEventRow;
    importedPlaces: ImportedPlaceRow;
    importRuns: ImportRunRow;
  }
}
