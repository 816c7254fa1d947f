import type { Feature } from '../../platform/feature';
import { earlierMailJob, mailJob } from './mail-queue';
import { mailStores } from './mail-stores';
import { pruneNews } from './news';
import { newsRoutes } from './news-routes';
import { newsStores } from './news-stores';
import { noticeJob } from './notify';
import { noticeStores } from './stores';
import { serveUnsubscribe } from './unsubscribe';

export const noticesFeature: Feature = {
  stores: (db) => ({ ...noticeStores(db), ...newsStores(db), ...mailStores(db) }),
  routes: newsRoutes,
  pages: serveUnsubscribe,
  jobs: [noticeJob, mailJob, earlierMailJob, pruneNews],
  // A notice's other facts may be about an event that the member no longer sees.
  personalData: {
    'news.userId': {
      news: async ({ stores }, id) =>
        (await stores.users.rowsIn('news', 'userId', id)).map(
          ({ notice: { kind, eventId }, createdAt, read }) => ({ kind, eventId, createdAt, read }),
        ),
    },
    'news.causedBy': 'Other members’ news, kept only so that it goes with the account',
    'mails.userId': {
      mails: async ({ stores }, id) =>
        (await stores.users.rowsIn('mails', 'userId', id)).map(
          ({ notice: { kind, eventId }, sentAt }) => ({ kind, eventId, sentAt }),
        ),
    },
  },
};
