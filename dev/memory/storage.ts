import type { Storage } from '@debei/server/db/postgres';
import type { Jobs } from '@debei/server/jobs/jobs';
import { localLimiter } from '@debei/server/rate-limit';
import type { Stores } from '@debei/server/stores';
import { MemoryDb } from './memory-db';
import { memoryAccountStores } from './accounts';
import { memoryAnswerStores } from './answers';
import { memoryAvailabilityStores } from './availability';
import { memoryCalendarStores } from './calendar';
import { memoryCatalogueStores } from './catalogue';
import { memoryChatStores } from './chat';
import { memoryCurationStores } from './curation';
import { memoryEventStores } from './events';
import { memoryFriendStores } from './friends';
import { memoryGroupStores } from './groups';
import { memoryImportStores } from './imports';
import { memoryInviteStores } from './invites';
import { memoryNoticeStores } from './notices';
import { memoryPlaceStores } from './places';
import { memorySafetyStores } from './safety';
import { memoryWeatherStores } from './weather';

/** The server's storage without PostgreSQL. It is gone when the process ends. */
export function openMemory(jobs: Jobs): Storage {
  const db = new MemoryDb();
  const stores: Stores = {
    ...memoryAccountStores(db),
    ...memoryAnswerStores(db),
    ...memoryAvailabilityStores(db),
    ...memoryCalendarStores(db),
    ...memoryCatalogueStores(db),
    ...memoryChatStores(db),
    ...memoryCurationStores(db),
    ...memoryEventStores(db),
    ...memoryFriendStores(db),
    ...memoryGroupStores(db),
    ...memoryImportStores(db),
    ...memoryInviteStores(db),
    ...memoryNoticeStores(db),
    ...memoryPlaceStores(db),
    ...memorySafetyStores(db),
    ...memoryWeatherStores(db),
  };
  return {
    stores: { ...stores, transaction: (work) => db.transaction(() => work(stores)) },
    jobs,
    limiters: (_name, rate) => localLimiter(rate),
    close: () => Promise.resolve(),
  };
}
