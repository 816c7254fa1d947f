import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { chatAmong, say } from '../../support/chat';
import { useServer } from '../../support/use-server';

const server = useServer();
/** More than the server has connections. */
const GUESTS = 14;

test.each(
  Object.entries({
    messages: ({ guest, chat }) => say(guest, chat, 'Where are you?'),
    answers: ({ guest, chat }) => guest.post(`${chat.path}/rsvp`, { answer: 'maybe' }),
    withdrawals: ({ guest, chat }) => guest.delete(`${chat.path}/rsvp`),
    'opened links': ({ guest, token }) => guest.post(`/invites/${token}/accept`),
    'opened group links': ({ guest, groupLink }) =>
      guest.post(`/group-links/${groupLink.token}/accept`),
  }),
)('%s that wait for one lock leave the database to others, and all arrive', async (_, act) => {
  const host = await server.member();
  const guests = await Promise.all(Array.from({ length: GUESTS }, () => server.member()));
  const chat = await chatAmong(server, host, guests);
  const { token } = await host.post(`${chat.path}/invite-link`);
  const group = await server.group(host);
  const groupLink = await host.post(`/groups/${group.id}/link`);
  const other = await server.member();
  const otherChat = await chatAmong(server, other, []);

  const holder = new pg.Client(server.database.url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query('select from events where id = $1 for no key update', [chat.id]);
  await holder.query('select from groups where id = $1 for no key update', [group.id]);

  const rush = Promise.all(guests.map((guest) => act({ guest, chat, token, groupLink })));
  const waiting = () =>
    server.database.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  await expect.poll(waiting).not.toEqual([]);
  await say(other, otherChat, 'Hello');
  expect(await waiting()).toHaveLength(2);

  await holder.query('commit');
  expect(await rush).toHaveLength(GUESTS);
});
