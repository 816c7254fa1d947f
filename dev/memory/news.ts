import { HOUR, plus } from '@debei/core/time';
import type { latestAnswerStores } from '@debei/server/features/events/answers/latest-stores';
import type { mailStores } from '@debei/server/features/notices/mail-stores';
import type { newsStores } from '@debei/server/features/notices/news-stores';
import type { MemoryDb } from './memory-db';

export function memoryNewsStores(
  db: MemoryDb,
): ReturnType<typeof newsStores> &
  ReturnType<typeof latestAnswerStores> &
  ReturnType<typeof mailStores> {
  const users = db.table('users');
  const news = db.table('news').references('userId', users).references('causedBy', users);
  const mails = db.table('mails').references('userId', users);
  let seq = 0;
  const newsOf = (userId: string) => news.find({ userId }).sort((a, b) => b.seq - a.seq);

  return {
    news: {
      add: async (rows) =>
        rows.flatMap((row) => {
          const [earlier] = news.find({ id: row.id });
          const { notice } = earlier?.read === false ? earlier : row;
          news.put([{ ...row, notice, seq: ++seq, read: false, repeats: 0 }], 'id');
          return earlier && earlier.createdAt > plus(row.createdAt, -HOUR) ? [] : row.id;
        }),
      before: async (userId, bound, limit) =>
        newsOf(userId)
          .filter((row) => row.seq < bound)
          .slice(0, limit),
      unseen: async (userId, limit) =>
        newsOf(userId)
          .filter((row) => !row.read || row.marksEvent)
          .slice(0, limit),
      markRead: async (userId, { upTo, eventId }) =>
        void news.update(
          (row) =>
            row.userId === userId &&
            row.seq <= upTo &&
            (!eventId || row.notice.eventId === eventId),
          { read: true, marksEvent: eventId ? false : undefined },
        ),
      removeBefore: async (instant) => void news.remove(({ createdAt }) => createdAt < instant),
    },
    latestAnswers: {
      since: async (wanted) =>
        wanted.flatMap(({ eventId, since }) =>
          db
            .table('answers')
            .find({ eventId, byHost: false })
            .filter(({ updatedAt }) => updatedAt >= since)
            .flatMap((row) =>
              users
                .find({ id: row.userId, suspendedAt: null })
                .map((user) => ({ ...row, name: user.displayName })),
            )
            .sort(
              (a, b) =>
                b.updatedAt.localeCompare(a.updatedAt) ||
                a.name.localeCompare(b.name) ||
                a.answer.localeCompare(b.answer),
            )
            .filter(
              (row, index, all) => all.findIndex(({ userId }) => userId === row.userId) === index,
            ),
        ),
    },
    mails: {
      add: async (rows) =>
        mails.insert(
          rows.map((row) => ({
            ...row,
            seq: ++seq,
            dueAt: row.plannedAt,
            attempts: 0,
            sentAt: null,
          })),
        ),
      byToken: async (token) => mails.find({ token })[0],
      recent: async (userId, since) =>
        mails.find({ userId }).filter(({ plannedAt, sentAt }) => (sentAt ?? plannedAt) > since),
      claim: async (now, until) =>
        mails
          .find(({ dueAt }) => dueAt !== null)
          .filter((mail, _, waiting) =>
            waiting.some(
              ({ token, userId, bundle, seq: later, dueAt }) =>
                dueAt !== null &&
                dueAt <= now &&
                (bundle
                  ? userId === mail.userId && bundle === mail.bundle && later >= mail.seq
                  : token === mail.token),
            ),
          )
          .flatMap(({ token, attempts }) =>
            mails.update({ token }, { dueAt: until, attempts: attempts + 1 }),
          ),
      save: async (rows) => rows.forEach((row) => mails.update({ token: row.token }, row)),
      nextDue: async () =>
        mails
          .find()
          .flatMap(({ dueAt }) => dueAt ?? [])
          .sort()[0] ?? null,
      remove: async (token) => void mails.remove({ token }),
      removeBefore: async (instant) => void mails.remove(({ plannedAt }) => plannedAt < instant),
    },
  };
}
