import type { Storage, Stores } from '@debei/server/platform/context';
import { localLimiter } from '@debei/server/platform/rate-limit';
import { memoryAccountStores } from './accounts';
import { memoryAnswerChangeStores } from './answer-changes';
import { memoryAnswerStores } from './answers';
import { memoryAvailabilityStores } from './availability';
import { memoryCalendarStores } from './calendar';
import { memoryCalendarFeedStores } from './calendar-feeds';
import { memoryCatalogueStores } from './catalogue';
import { memoryChatStores } from './chat';
import { memoryChatAlertStores } from './chat-alerts';
import { memoryChatMergeStores } from './chat-merges';
import { memoryChatPushStores } from './chat-pushes';
import { memoryCompanyStores } from './company';
import { memoryCurationStores } from './curation';
import { memoryDeviceStores } from './devices';
import { memoryEventStores } from './events';
import { memoryFriendStores } from './friends';
import { memoryGroupStores } from './groups';
import { memoryImportStores } from './imports';
import { memoryLinkStores } from './invitations';
import type { MemoryJobs } from './jobs';
import { MemoryDb } from './memory-db';
import { memoryModerationStores } from './moderation';
import { memoryNewsStores } from './news';
import { memoryNoticeStores } from './notices';
import { memoryPictureStores } from './pictures';
import { memoryPlaceStores } from './places';
import { memoryPlanStores } from './plans';
import { memoryPlatformStores } from './platform';
import { memorySignInStores } from './sign-in';
import { memorySourceStores } from './sources';
import { memoryWeatherStores } from './weather';

/** The server's storage without PostgreSQL. It is gone when the process ends. */
export function openMemory(jobs: MemoryJobs): Storage {
  const db = new MemoryDb();
  const stores: Stores = {
    ...memoryAccountStores(db),
    ...memoryAnswerStores(db),
    ...memoryAnswerChangeStores(db),
    ...memoryAvailabilityStores(db),
    ...memoryCalendarStores(db),
    ...memoryCalendarFeedStores(db),
    ...memoryCatalogueStores(db),
    ...memoryChatStores(db),
    ...memoryChatAlertStores(db),
    ...memoryChatMergeStores(db),
    ...memoryChatPushStores(db),
    ...memoryCompanyStores(db),
    ...memoryCurationStores(db),
    ...memoryDeviceStores(db),
    ...memoryEventStores(db),
    ...memoryFriendStores(db),
    ...memoryGroupStores(db),
    ...memoryImportStores(db),
    ...memoryLinkStores(db),
    ...memoryNewsStores(db),
    ...memoryNoticeStores(db),
    ...memoryPictureStores(db),
    ...memoryPlaceStores(db),
    ...memoryPlanStores(db),
    ...memoryModerationStores(db),
    ...memoryPlatformStores(db, jobs),
    ...memorySignInStores(db),
    ...memorySourceStores(db),
    ...memoryWeatherStores(db),
  };
  return {
    stores,
    transaction: (work) => db.transaction(() => work(stores)),
    jobs,
    // It forgets by a timer, and Node's timers run for less than 25 days.
    limiters: (_name, { points, seconds }) =>
      localLimiter({ points, seconds: Math.min(seconds, 24 * 24 * 60 * 60) }),
    close: () => Promise.resolve(),
  };
}
