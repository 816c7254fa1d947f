import { accountStores } from './accounts/stores';
import { answerStores } from './answers/stores';
import { availabilityStores } from './availability/stores';
import { calendarStores } from './calendar/stores';
import { catalogueStores } from './catalogue/stores';
import { chatStores } from './chat/stores';
import { curationStores } from './curation/stores';
import { eventStores } from './events/stores';
import { friendStores } from './friends/stores';
import { groupStores } from './groups/stores';
import { importStores } from './imports/stores';
import { inviteStores } from './invites/stores';
import { noticeStores } from './notices/stores';
import { placeStores } from './places/stores';
import { safetyStores } from './safety/stores';
import { weatherStores } from './weather/stores';
import type { Db } from './db/database';

const storesOn = (db: Db) => ({
  ...accountStores(db),
  ...answerStores(db),
  ...availabilityStores(db),
  ...calendarStores(db),
  ...catalogueStores(db),
  ...chatStores(db),
  ...curationStores(db),
  ...eventStores(db),
  ...friendStores(db),
  ...groupStores(db),
  ...importStores(db),
  ...inviteStores(db),
  ...noticeStores(db),
  ...placeStores(db),
  ...safetyStores(db),
  ...weatherStores(db),
});

/** Stores only fetch and write by key. The rules that filter and rank live in core. */
export type Stores = ReturnType<typeof storesOn>;

export interface RootStores extends Stores {
  /** All or nothing. `work` must use the stores that it is given, or it waits for itself. */
  transaction<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
}

export const createStores = (db: Db): RootStores => ({
  ...storesOn(db),
  transaction: (work) => db.transaction().execute((transaction) => work(storesOn(transaction))),
});
