import { pageOf } from '@debei/core/schemas/fields';
import {
  newsItem,
  newsLanguage,
  newsMark,
  newsQuery,
  reach,
  unseenNews,
} from '@debei/core/schemas/news';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getUnseen, listNews, markNewsRead } from './news';

export function newsRoutes(api: Api, ctx: Context): void {
  api.get(
    '/activity',
    {
      schema: {
        summary: 'Your news, the newest first',
        querystring: newsQuery,
        response: { 200: pageOf(newsItem) },
      },
    },
    ({ viewer, query }) => listNews(ctx, viewer, query),
  );

  api.get(
    '/activity/unseen',
    {
      schema: {
        summary: 'Your unread news, and the changes to events that you have not opened since',
        querystring: newsLanguage,
        response: { 200: unseenNews },
      },
    },
    ({ viewer, query }) => getUnseen(ctx, viewer, query),
  );

  api.get(
    '/me/reach',
    {
      schema: {
        summary: 'The kinds of device on which a push would reach you',
        response: { 200: reach },
      },
    },
    async ({ viewer }) => ({ platforms: await ctx.push.platformsOf(viewer.id) }),
  );

  api.post(
    '/activity/read',
    {
      schema: {
        summary: 'Mark your news as read up to an item’s `seq`, or one event’s as seen',
        body: newsMark,
      },
    },
    async ({ viewer, body }, reply) => {
      await markNewsRead(ctx, viewer, body);
      return reply.code(204).send();
    },
  );
}
