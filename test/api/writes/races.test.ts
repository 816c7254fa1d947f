import { GROUP_COLORS } from '@debei/core/vocabulary';
import { write } from '@debei/server/features/accounts/write';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import type { Member } from '../../support/arrange';
import { at } from '../../support/clock';
import { concertTable } from '../../support/imports';
import { describeApi, useServer } from '../../support/use-server';

const server = useServer();
const startAt = at('2027-06-05 18:00');

/** Sends both requests up to 8 ms apart, in either order. One of them may be refused. */
async function race(
  arrange: () => Promise<
    [first: () => Promise<unknown>, second: () => Promise<unknown>, check: () => Promise<void>]
  >,
) {
  for (let lead = -8; lead <= 8; lead += 2) {
    const [first, second, check] = await arrange();
    await Promise.all([
      sleep(Math.max(0, -lead))
        .then(first)
        .catch((error) => expect([401, 404, 410]).toContain(error.status)),
      sleep(Math.max(0, lead)).then(second),
    ]);
    await check();
  }
}

async function expectNoTrace({ id }: Member) {
  for (const table of ['answers', 'chatMembers'] as const)
    expect(await server.stores.users.rowsIn(table, 'userId', id)).toEqual([]);
}

async function party() {
  const [host, guest] = [await server.member(), await server.member()];
  await server.befriend(host, guest);
  const { id } = await host.post('/events', { title: 'Party', startAt, visibility: 'friends' });
  const { token } = await host.post(`/events/${id}/invite-link`);
  return { host, guest, token, path: `/events/${id}` };
}

describe.each(
  Object.entries({
    'an answer': ({ guest, path }) => guest.post(`${path}/rsvp`, { answer: 'going' }),
    'a link': ({ guest, token }) => guest.post(`/invites/${token}/accept`),
  }),
)('%s leaves no guest behind', (_, join) => {
  test.each(
    Object.entries({
      'a deletion': ({ guest }) => guest.delete('/me'),
      'a removal': ({ host, guest, path }) => host.delete(`${path}/guests/${guest.id}`),
      'a block': ({ host, guest }) => host.put(`/blocks/${guest.id}`),
    }),
  )('against %s', (_, end) =>
    race(async () => {
      const scene = await party();
      return [() => join(scene), () => end(scene), () => expectNoTrace(scene.guest)];
    }),
  );
});

test('creating against a deletion leaves no event on without its host', () =>
  race(async () => {
    const host = await server.member();
    return [
      () => host.post('/events', { title: 'Party', startAt }),
      () => host.delete('/me'),
      async () =>
        expect(await server.stores.events.byKey('hostId', [host.id])).not.toMatchObject([
          { status: 'active' },
        ]),
    ];
  }));

test('two cancels at once both succeed, and notify once', async () => {
  const { host, guest, path } = await party();
  await guest.post(`${path}/rsvp`, { answer: 'going' });
  const notices = server.watchNotices();
  await Promise.all([1, 2].map(() => host.post(`${path}/cancel`)));
  expect(notices()).toHaveLength(1);
});

describeApi('a repeated clientId', (server) => {
  test.each(
    Object.entries({
      '/events': { title: 'Party', startAt, clientId: 'one' },
      '/groups': { name: 'Kickers', color: GROUP_COLORS.green, clientId: 'one' },
      '/places': {
        name: 'Hall',
        type: 'other',
        address: 'Merzig',
        lat: 49.4,
        lng: 6.6,
        clientId: 'one',
      },
      '/imports?kind=events&source=Town&clientId=one': Buffer.from(concertTable(1, '2027-06-05')),
    }),
  )('makes one thing at %s, and another for another member', async (path, body) => {
    const [kim, alex] = [await server.curator(), await server.curator()];
    const made = await Promise.all([kim, kim, alex].map((curator) => curator.post(path, body)));
    expect(made[1].id).toBe(made[0].id);
    expect(made[2].id).not.toBe(made[0].id);
  });
});

test('a chat’s pushes hold its event first, as a deletion does, so the two cannot deadlock', async () => {
  const host = await server.member();
  const { id } = await host.post('/events', { title: 'Party', startAt });
  const pushing = (meanwhile?: () => unknown) =>
    write(server.ctx, null, ({ stores }) => stores.pushWindows.lock(id).finally(meanwhile));
  await pushing();
  await pushing(() =>
    expect(
      server.database.query('select from events where id = $1 for update nowait', [id]),
    ).rejects.toThrow('could not obtain lock'),
  );
  await host.delete(`/events/${id}`);
  expect(await pushing()).toBeUndefined();
});
