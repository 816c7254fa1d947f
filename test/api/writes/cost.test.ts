import { addDays, MINUTE } from '@debei/core/time';
import { createCoalescer } from '@debei/server/platform/sockets/coalesce';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { at } from '../../support/clock';
import { planAmong } from '../../support/plans';
import { useServer } from '../../support/use-server';
import { circleOf, NOTIFYING, QUIET } from './actions';

const server = useServer();

async function queriesOf(act: () => Promise<unknown>) {
  await server.ctx.catalogue.refresh();
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await act();
    // Only the stores' own, and not the setting up of a new connection.
    return query.mock.calls.filter(([{ text }]) => text && !text.includes('set_config')).length;
  } finally {
    query.mockRestore();
  }
}

const READS = Object.fromEntries(
  ['/chats', '/groups', '/me/export', '/calendar?from=2027-06-01&to=2027-06-30'].map((path) => [
    path,
    ({ friend }) =>
      () =>
        friend.get(path),
  ]),
);

test.each(Object.entries({ ...NOTIFYING, ...QUIET, ...READS }))(
  '%s takes as many queries for much data as for little',
  async (_, arrange) => {
    const countAt = async (size: number) => queriesOf(await arrange(await circleOf(server, size)));
    expect(await countAt(12)).toBe(await countAt(2));
  },
);

test("a page's counts and friends come from one query beside the session's", async () => {
  const member = await server.member();
  await server.publicEvents([{}, { recurrence: 'weekly' }]);
  expect(await queriesOf(() => member.get('/events'))).toBe(2);
});

test('edits read as many answers of an old series as of a young one, and keep them all', async () => {
  async function answersRead(weeks: number) {
    const {
      id: eventId,
      path,
      host,
      guests,
    } = await planAmong(server, [...'AB'], { recurrence: 'weekly' });
    const days = Array.from({ length: weeks }, (_, week) => addDays('2027-05-25', -7 * week));
    const [event] = await server.stores.events.byIds([eventId]);
    await server.stores.events.replace([{ ...event, startAt: at(`${days.at(-1)} 19:00`) }]);
    await server.stores.answers.put(
      [...days, '2027-06-08'].flatMap((occurrenceDate) =>
        guests.map(({ id: userId }) => ({
          eventId,
          userId,
          occurrenceDate,
          answer: 'going',
          updatedAt: event.createdAt,
        })),
      ),
    );

    await server.runJobs();
    const addRow = vi.spyOn(pg.Result.prototype, 'addRow');
    onTestFinished(() => addRow.mockRestore());
    for (const edit of [
      { title: 'Futsal' },
      { startAt: at('2027-06-02 20:00') },
      { capacity: 9 },
      { confirmEachDate: true },
    ])
      await host.patch(path, edit);
    await server.runJobs();
    await host.post(`${path}/cancel`);
    const rows = addRow.mock.calls.flat();
    addRow.mockRestore();

    expect(await server.stores.answers.ofEvents([eventId], [guests[0].id])).toHaveLength(weeks + 1);
    return rows.filter((row) => 'inherited' in row).length;
  }
  const ofYoung = await answersRead(2);
  expect(ofYoung).toBeGreaterThan(0);
  expect(await answersRead(150)).toBe(ofYoung);
});

test('deleting a busy account sends a friend a handful of signals', async () => {
  const { host, friend } = await circleOf(server, 30);
  const socket = await friend.connect();
  await host.delete('/me');
  await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'friends' });
  expect(socket.heard('stale').length).toBeLessThan(8);
});

test('a member who leaves many full events costs those who move up no more than with few', async () => {
  async function leave(count: number) {
    const [host, player, next] = [
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    await server.befriend(host, player, next);
    const games = Array(count).fill({ hostId: host.id, visibility: 'friends', capacity: 1 });
    for (const { id } of await server.publicEvents(games))
      for (const each of [player, next]) await each.post(`/events/${id}/rsvp`, { answer: 'going' });
    const socket = await next.connect();
    const queries = await queriesOf(() => player.delete('/me'));
    await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'news' });
    expect(socket.heard('stale').filter(({ only }) => !only).length).toBeLessThan(8);
    return queries;
  }
  // Answers are announced a little later, which would count as the deletion's queries.
  const coalesce = vi.spyOn(server.ctx.live, 'coalesce').mockResolvedValue();
  onTestFinished(() => coalesce.mockRestore());
  expect(await leave(12)).toBe(await leave(2));
});

test('of a burst of signals the first goes at once, and the rest as one', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [coalesce, send] = [createCoalescer(server.ctx.log), vi.fn(async () => 300)];
  for (let answer = 0; answer < 12; answer++) {
    await coalesce('event', send);
    await vi.advanceTimersByTimeAsync(250);
  }
  expect(send).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a session counts as online until its last socket closes', async () => {
  const member = await server.member();
  const [first, second] = [await member.connect(), await member.connect()];
  const rows = () => server.stores.users.rowsIn('presence', 'userId', member.id);
  first.close();
  await expect.poll(rows, { timeout: 10_000 }).toMatchObject([{ sockets: 1 }]);
  second.close();
  await expect.poll(rows, { timeout: 10_000 }).toEqual([]);
});
