import type { Kysely } from 'kysely';
import type { PresenceRow } from '../sockets/presence';

/** Each feature adds its tables to this type. */
export interface Database {
  presence: PresenceRow;
}

export type Db = Kysely<Database>;
