/** A member's list of notices. */
import type { Page } from '@debei/core/schemas/fields';
import type {
  NewsItem,
  NewsLanguage,
  NewsMark,
  NewsQuery,
  UnseenNews,
} from '@debei/core/schemas/news';
import { DAY, plus } from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { markStale } from '../../platform/write';
import { presentPerson } from '../accounts/people';
import { chore, write } from '../accounts/write';
import type { NewsRow } from './news-tables';
import { wordAll, type Worded } from './wording';

const MOST_UNSEEN = 100;
const NEWS_KEPT = 90 * DAY;
/** As long as a mail's links work. */
const MAILS_KEPT = 365 * DAY;

const presentItem = (
  ctx: Context,
  { notice, kind, actor, words, ...row }: Worded<NewsRow>,
): NewsItem => ({
  id: row.id,
  seq: row.seq,
  kind: notice.kind,
  eventId: notice.eventId ?? null,
  occurrenceDate: notice.occurrenceDate ?? null,
  createdAt: row.createdAt,
  read: row.read,
  icon: kind.icon,
  actor: actor && presentPerson(ctx, actor),
  title: words.title,
  body: words.body,
  detail: words.detail ?? null,
  changes: words.changes ?? [],
  quote: words.quote ?? null,
  path: words.path,
  question: words.question === 'poll' ? null : (words.question ?? null),
  canVote: words.question === 'poll',
});

export async function listNews(
  ctx: Context,
  { id }: Actor,
  { cursor = Number.MAX_SAFE_INTEGER, limit, locale }: NewsQuery,
): Promise<Page<NewsItem>> {
  const rows = await ctx.stores.news.before(id, cursor, limit + 1);
  const last = rows.splice(limit).length > 0 && rows.at(-1);
  return {
    items: (await wordAll(ctx, rows, 'list', locale)).map((item) => presentItem(ctx, item)),
    nextCursor: last ? String(last.seq) : null,
  };
}

export async function getUnseen(
  ctx: Context,
  { id }: Actor,
  { locale }: NewsLanguage,
): Promise<UnseenNews> {
  const all = await wordAll(ctx, await ctx.stores.news.unseen(id, MOST_UNSEEN), 'list', locale);
  return {
    items: all.map((item) => ({ ...presentItem(ctx, item), marksEvent: item.marksEvent })),
    unread: all.filter(({ read }) => !read).length,
  };
}

export const markNewsRead = (ctx: Context, reader: Actor, mark: NewsMark): Promise<void> =>
  write(ctx, reader, async (tx) => {
    await tx.stores.news.markRead(reader.id, mark);
    markStale(tx, [reader.id], { topic: 'news' });
  });

export const pruneNews = chore('prune-news', 60, async ({ stores, now }) => {
  await stores.news.removeBefore(plus(now, -NEWS_KEPT));
  await stores.mails.removeBefore(plus(now, -MAILS_KEPT));
});
