import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client';
import { startDatabaseProxy } from '../support/database-proxy';
import { freePort } from '../support/free-port';
import { aDatabase, aMailServer, aProcess, nextWeek, signUp } from './stage';

const patiently = { timeout: 40_000, interval: 200 };

test(
  'while the database is away requests get 503; afterwards sessions, jobs and live updates work',
  { timeout: 120_000 },
  async () => {
    const [database, smtp] = [await aDatabase(), await aMailServer()];
    const proxy = await startDatabaseProxy(database.url);
    onTestFinished(proxy.shut);
    const server = await aProcess(proxy.url, { SMTP_URL: smtp.url });
    const other = await aProcess(database.url);
    const nele = await signUp(server, smtp);
    const event = await nele.post('/events', { title: 'Barbecue', startAt: nextWeek() });
    const link = await nele.post(`/events/${event.id}/invite-link`);
    const socket = await nele.connect();

    for (let outage = 0; outage < 3; outage++) {
      proxy.shut();
      for (const path of ['/health', '/me', '/events?q=private+search', `/invites/${link.token}`]) {
        await expect(nele.get(path, { 'Geo-Position': '49.2345;6.9876' })).rejects.toMatchObject({
          status: 503,
          code: 'unavailable',
        });
      }
      await socket.emitWithAck('message', {
        channelId: event.chatChannelId,
        clientId: 'a',
        text: 'whispered words',
      });
      await proxy.reopen();
      expect(await nele.get('/me')).toMatchObject({ id: nele.user.id });

      const heardBefore = socket.heard('stale').length;
      await expect
        .poll(async () => {
          await createClient(other.url, nele.token).post(`/events/${event.id}/rsvp`, {
            answer: 'going',
          });
          return socket.heard('stale').length;
        }, patiently)
        .toBeGreaterThan(heardBefore);
    }

    await other.stop();
    await database.query(`select graphile_worker.add_job('drop-failed-jobs', job_key => 'probe')`);
    await expect
      .poll(() => database.query(`select from graphile_worker.jobs where key = 'probe'`), patiently)
      .toEqual([]);

    for (const secret of [nele.token, nele.code, link.token, 'whispered', 'private', '49.2345']) {
      expect(server.output()).not.toContain(secret);
    }
    expect(await server.stop()).toBe(0);
  },
);

test('with SMTP down sign-in says so, and works once it is back', async () => {
  const port = await freePort();
  const server = await aProcess((await aDatabase()).url, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  await expect(
    server.anonymous.post('/auth/magic-link', { email: 'nele@example.org' }),
  ).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  expect((await signUp(server, await aMailServer({ port }))).user.email).toBe('nele@example.org');
});

test('SIGTERM finishes the requests in flight', async () => {
  let exited;
  const smtp = await aMailServer({
    async beforeAccepting() {
      exited = server.stop();
      await expect
        .poll(() => server.anonymous.get('/health').catch(() => 'closing'), patiently)
        .toBe('closing');
    },
  });
  const server = await aProcess((await aDatabase()).url, { SMTP_URL: smtp.url });
  const { status } = await server.anonymous.request('POST', '/auth/magic-link', {
    email: 'nele@example.org',
  });
  expect(status).toBeLessThan(300);
  expect(await exited).toBe(0);
});

test('a job that a killed process left locked runs again, and one that is still running is left alone', async () => {
  const database = await aDatabase();
  await (await aProcess(database.url)).stop('SIGKILL');
  for (const [key, minutes] of [
    ['abandoned', 3],
    ['running', 0],
  ]) {
    await database.query(`select graphile_worker.add_job('drop-failed-jobs', job_key => $1)`, [
      key,
    ]);
    await database.query(
      `update graphile_worker._private_jobs set locked_by = key, locked_at = now() - $2 * interval '1 minute' where key = $1`,
      [key, minutes],
    );
  }
  // It is scheduled for every minute; adding it spares the wait.
  await database.query(`select graphile_worker.add_job('release-abandoned-jobs')`);
  await aProcess(database.url);
  await expect
    .poll(
      () =>
        database.query(
          `select key from graphile_worker.jobs where key in ('abandoned', 'running')`,
        ),
      patiently,
    )
    .toEqual([{ key: 'running' }]);
});

test('a pg_dump restored into an empty database serves the same data and takes changes', async () => {
  const [original, restored, smtp] = [await aDatabase(), await aDatabase(), await aMailServer()];
  const nele = await signUp(await aProcess(original.url, { SMTP_URL: smtp.url }), smtp);
  await original.query(`update users set role = 'curator'`);
  const { id, chatChannelId } = await nele.post('/events', {
    title: 'Straßenfest',
    startAt: nextWeek(),
    recurrence: 'weekly',
    freeAddress: 'Merzig',
    visibility: 'public',
  });
  await nele.post(`/events/${id}/rsvp`, { answer: 'going' });
  await (
    await nele.connect()
  ).emitWithAck('message', { channelId: chatChannelId, clientId: 'a', text: 'Bin dabei 🎉' });

  const dump = execFileSync('pg_dump', [original.url]);
  execFileSync('psql', ['--quiet', '--set', 'ON_ERROR_STOP=1', restored.url], { input: dump });

  const again = createClient((await aProcess(restored.url)).url, nele.token);
  for (const path of ['/me', '/events', `/events/${id}`, `/events/${id}/messages`]) {
    expect(await again.get(path)).toEqual(await nele.get(path));
  }
  expect((await again.get(`/events/${id}/messages`)).items).toMatchObject([
    { text: 'Bin dabei 🎉' },
  ]);
  await again.patch(`/events/${id}`, { title: 'Hoffest' });
  expect((await again.get('/events')).items).toMatchObject([
    { title: 'Hoffest', counts: { going: 1 } },
  ]);
});
