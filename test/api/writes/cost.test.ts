import { MINUTE } from '@debei/core/time';
import { createCoalescer } from '@debei/server/platform/sockets/coalesce';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test('deleting a busy account sends a friend a handful of signals', async () => {
  const { host, friend } = await circleOf(server, 30);
  const socket = await friend.connect();
  await host.delete('/me');
  await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'friends' });
  expect(socket.heard('stale').length).toBeLessThan(8);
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
