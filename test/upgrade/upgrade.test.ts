/**
 * `version-1.json` holds the rows, waiting jobs and some replies of a server at version 1, with
 * made-up people. It never changes. A change to what is stored adds its checks here.
 */
import { APPROVAL_LINE } from '@debei/core/chat/approval-line';
import { MINUTE, plus } from '@debei/core/time';
import { migrations } from '@debei/server/migrations/index';
import { migrate } from '@debei/server/platform/db/migrate';
import { createLog } from '@debei/server/platform/log';
import { hashToken } from '@debei/server/platform/tokens';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { say, textsOf } from '../support/chat';
import { createClient } from '../support/client';
import { at, START, TestClock } from '../support/clock';
import { createTestDatabase } from '../support/database';
import { previewFile } from '../support/imports';
import { uploadPicture } from '../support/pictures';
import { startServer, type TestServer } from '../support/test-server';

const { known, tables, jobs, replies } = JSON.parse(
  readFileSync(new URL('version-1.json', import.meta.url), 'utf8'),
);
const { ids } = known;

let server: TestServer;
const as = (name: string) => createClient(server.url, known.tokens[name]);

beforeAll(async () => {
  const database = await createTestDatabase();
  await migrate(
    database.url,
    Object.fromEntries(Object.entries(migrations).slice(0, 12)),
    createLog('error'),
  );
  for (const [table, rows] of Object.entries(tables))
    await database.query(
      `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
      [JSON.stringify(rows)],
    );
  // At that version a host's later words did not carry over to the public copy.
  for (const values of [
    ['Door code 4711', ids.cards],
    ['Bring cards', ids.cardsCopy],
  ])
    await database.query('update events set description = $1 where id = $2', values);
  // As if Jonas had answered while the game was open to friends.
  await database.query(
    `delete from guests where "eventId" = $1 and "userId" = (select id from users where username = 'jonas')`,
    [ids.game],
  );
  await database.query(
    `insert into "signInRequests" values (gen_random_uuid(), $1, 'guest@example.org', 'de', $2, $3)`,
    [hashToken('mailed to a guest'), known.link, plus(START, 15 * MINUTE)],
  );
  for (const { name, payload } of jobs)
    await database.query('select graphile_worker.add_job($1, $2)', [name, payload]);

  server = await startServer({
    database,
    realJobs: true,
    clock: new TestClock(plus(START, MINUTE)),
    env: { PUBLIC_URL: 'http://localhost:3000' },
  });
  return async () => {
    await server.close();
    await database.drop();
  };
});

describe('what version 1 stored', () => {
  test.each(replies)('reads as before at $path', async ({ who, path, body }) => {
    expect(await as(who).get(path)).toMatchObject(body);
  });

  test('has its waiting notices sent', async () => {
    await expect
      .poll(() => server.mailer.mails.map(({ to, subject }) => `${to} ${subject}`), {
        timeout: 15_000,
      })
      .toEqual(
        expect.arrayContaining([
          expect.stringMatching(/^mara@.*Garden party/),
          expect.stringMatching(/^lea@.*Picnic/),
        ]),
      );
    await expect
      .poll(() => server.push.pushes.map(({ body }) => body), { timeout: 15_000 })
      .toContainEqual(expect.stringContaining('18:30'));
  });

  test('reaches its members by push and by mail', async () => {
    expect((await as('mara').get('/me')).notifications).toMatchObject({
      push: true,
      mail: true,
      answers: true,
    });
  });

  test('keeps passwords, mailed codes, pictures and links', async () => {
    const { user } = await server.anonymous.post('/auth/password', {
      email: 'mara@example.org',
      password: 'made-up password',
    });
    expect((await fetch(server.url + new URL(user.avatarUrl).pathname)).status).toBe(200);
    const { token } = await server.anonymous.post('/auth/verify', {
      email: 'newcomer@example.org',
      code: known.code,
    });
    expect(
      await createClient(server.url, token).post(`/invites/${known.link}/accept`),
    ).toMatchObject({ eventId: ids.game });
  });

  test('keeps the invitation in a sign-in mail that is under way', async () => {
    const { invite } = await server.anonymous.post('/auth/verify', { token: 'mailed to a guest' });
    expect(invite).toMatchObject({ eventId: ids.game, changed: true });
  });

  test('lists its chats in their order, and takes a message from its outbox', async () => {
    const { items } = await as('mara').get('/chats');
    expect(items.slice(0, 2).map(({ eventId }) => eventId)).toEqual([ids.cards, ids.game]);
    await say(as('mara'), items[1], 'Written offline');
    const messages = (await as('jonas').get(`/events/${ids.game}/messages`)).items;
    expect(textsOf(messages.filter(({ line }) => !line))).toEqual([
      'Who brings the ball?',
      'I do',
      'Written offline',
    ]);
  });

  test("merges an approved event with its copy, and keeps the friends' side from strangers", async () => {
    const [path, samir, newcomer] = [`/events/${ids.cards}`, as('samir'), await server.member()];
    const copy = tables.events.find(({ id }) => id === ids.cardsCopy);
    const { token } = tables.links.find(({ eventId }) => eventId === copy.id);
    await newcomer.post(`/invites/${token}/accept`);
    await say(samir, { channelId: copy.chatChannelId }, 'From the outbox');
    const read = async (member) => textsOf((await member.get(`${path}/messages`)).items);
    const inPublic = [APPROVAL_LINE.de, 'Said in public', 'From the outbox'];

    for (const stranger of [samir, newcomer]) {
      expect(await read(stranger)).toEqual(inPublic);
      expect(await stranger.get(`/events/${copy.id}`)).toMatchObject({
        id: ids.cards,
        visibility: 'public',
        description: 'Bring cards',
        host: null,
        hostId: null,
        myAnswer: 'going',
        attendees: [{}],
        counts: { going: 3, maybe: 1 },
      });
      expect(
        JSON.stringify([
          await stranger.get('/chats'),
          await stranger.get(path),
          await stranger.get('/me/export'),
        ]),
      ).not.toMatch(/among friends|Door code/);
    }
    for (const friend of [as('jonas'), as('mara')])
      expect(await read(friend)).toEqual([
        'Said among friends',
        'Said among friends, later',
        'Door code 4711',
        ...inPublic,
      ]);
    expect((await as('jonas').get(path)).attendees).toHaveLength(4);
    expect(await as('mara').get(path)).toMatchObject({
      myAnswer: 'maybe',
      host: { username: 'jonas' },
    });
  });

  test('has events with no picture or price, which take both', async () => {
    const path = `/events/${ids.game}`;
    expect(await as('mara').get(path)).toMatchObject({
      picture: null,
      free: false,
      soldOut: false,
      price: null,
    });
    const changes = { picture: await uploadPicture(as('mara')), price: '3 €' };
    expect(await as('mara').patch(path, changes)).toMatchObject(changes);
  });

  test('keeps its phones, and fills a calendar subscription', async () => {
    const [phone] = tables.devices;
    expect(await server.stores.devices.ofUsers([phone.userId])).toEqual([{ ...phone, keys: null }]);
    const { url } = await as('mara').post('/me/calendar-feed');
    const feed = await fetch(server.url + new URL(url).pathname);
    expect(await feed.text()).toContain(`UID:${ids.game}`);
  });

  test('makes nothing twice for a repeated request or file', async () => {
    const again = await as('mara').post('/events', {
      title: 'Football',
      startAt: at('2027-06-02 18:00'),
      clientId: 'football',
    });
    expect(again.id).toBe(ids.game);
    for (const [file, options] of [
      [known.files.places, { kind: 'places' }],
      [known.files.calendar, { source: 'Stadt Merzig' }],
      [known.files.table, { source: 'Bücherei' }],
    ]) {
      const { counts, lines } = (await previewFile(as('kim'), file, options)).report;
      expect(counts).toMatchObject({ created: 0, cancelled: 0, left: 0 });
      // Only the category is new: it is inferred now.
      expect(
        lines
          .flatMap(({ reasons }) => reasons)
          .filter(({ field }) => field && field !== 'category'),
      ).toEqual([]);
    }
    expect((await as('kim').get('/sources')).items).toMatchObject([
      { name: 'Bücherei', eventCount: 1 },
      { name: 'Stadt Merzig', eventCount: 5 },
    ]);
    expect(await as('kim').get(`/imports/${ids.preview}`)).toMatchObject({ state: 'previewed' });
  });
});

test('a place that was imported without coordinates is approximate', async () => {
  const { items } = await as('mara').get('/places?sort=name');
  expect(items).toMatchObject([
    { name: 'Kegelbahn', approximate: true },
    { name: 'Stadthalle', approximate: false },
  ]);
});

test('a friend whom a change to private had locked out is a guest again', async () => {
  expect((await as('jonas').get(`/events/${ids.game}`)).myAnswer).toBe('going');
});

test('a stored series takes places, and keeps its skips on a new weekday', async () => {
  const path = `/events/${ids.game}`;
  const { counts } = await as('mara').get(path);
  expect(
    await as('mara').patch(path, { startAt: at('2027-06-03 18:30'), capacity: 2 }),
  ).toMatchObject({
    counts,
    waitingCount: 0,
    skippedDates: ['2027-06-17'],
  });
});
