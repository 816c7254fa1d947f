/** What a process keeps in memory is never stale, and does not grow for ever. */
import { addDays, DAY, HOUR } from '@debei/core/time';
import { publicDays } from '@debei/server/features/events/catalogue/public-days';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { chatAmong, say } from '../support/chat';
import { at, START } from '../support/clock';
import { startServer } from '../support/test-server';
import { describeApi, useServer } from '../support/use-server';

describe('a second process', () => {
  const first = useServer();
  let second, mara;

  beforeAll(async () => {
    second = await startServer({ database: first.database });
    mara = await second.member('Mara');
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => second.close());

  test("shows a curator's change on the next request", async () => {
    const curator = await first.curator();
    const picks = async () => (await mara.get('/events/recommended')).items.map(({ id }) => id);
    const { id } = await curator.post('/events', {
      title: 'Jazz',
      startAt: at('2027-06-05 20:00'),
      visibility: 'public',
    });
    for (const recommended of [true, false, true]) {
      await curator.patch(`/events/${id}`, { recommended });
      expect(await picks()).toEqual(recommended ? [id] : []);
    }
    await curator.delete(`/events/${id}`);
    expect(await picks()).toEqual([]);
  });

  test('shows all of an import to every request that follows it', async () => {
    await first.publicEvents(Array(3000).fill({ title: 'Imported', lat: 49.3, lng: 7 }));
    const replies = await Promise.all([1, 2, 3].map(() => mara.get('/events/pins?q=imported')));
    expect(replies.map(({ items }) => items[0].count)).toEqual([3000, 3000, 3000]);
  });

  test('carries messages while it is still reading a change', async () => {
    const chat = await chatAmong(second, mara, []);
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    const { catalogue } = second.ctx.stores;
    const { since } = catalogue;
    vi.spyOn(catalogue, 'since').mockImplementation((from) => finished.then(() => since(from)));
    await first.publicEvent({ title: 'Slow waltz' });

    const listed = mara.get('/events?q=waltz');
    expect(await say(mara, chat, 'Hello')).toHaveLength(1);
    finish();
    expect((await listed).items).toHaveLength(1);
  });

  test('lets nobody watch an event that has just become private', async () => {
    const event = await first.publicEvent();
    const socket = await mara.connect();
    const watch = () => socket.emitWithAck('watch', { eventId: event.id });
    await mara.get(`/events/${event.id}`);
    expect(await watch()).toEqual({ ok: true });
    await first.stores.events.replace([
      { ...event, visibility: 'friends', hostId: (await first.member()).id },
    ]);
    expect(await watch()).toEqual({ ok: false, code: 'not_found' });
    socket.close();
  });

  const titles = async (q) => (await mara.get(`/events?q=${q}`)).items.map(({ title }) => title);

  test.each([0, 2])(
    'follows a failover to an older database, with %i edits before the next request',
    async (edits) => {
      const event = await first.publicEvent({ title: 'Organ recital' });
      const version = await first.stores.catalogue.version();
      const lost = await first.publicEvent({ title: 'Lost recital' });
      expect(await titles('recital')).toHaveLength(2);

      await first.stores.events.remove([lost.id]);
      await first.database.query(
        `delete from "catalogueChanges" where version > ${version}; update catalogue set version = ${version}`,
      );
      for (let edit = 0; edit < edits; edit++) await first.stores.events.replace([event]);
      expect(await titles('recital')).toEqual(['Organ recital']);
      await first.stores.events.replace([{ ...event, title: 'Harp recital' }]);
      expect(await titles('recital')).toEqual(['Harp recital']);
      await first.stores.events.remove([event.id]);
    },
  );

  test('misses no change that was pruned from the log', async () => {
    const event = await first.publicEvent({ title: 'Early bird walk' });
    expect(await titles('bird')).toHaveLength(1);
    await first.stores.events.remove([event.id]);
    await first.publicEvent({ title: 'Late bird walk' });
    await first.stores.catalogue.prune(1);
    expect(await first.database.query('table "catalogueChanges"')).toHaveLength(1);
    expect(await titles('bird')).toEqual(['Late bird walk']);
  });

  test('shows answers, friendships and names on the next request', async () => {
    const [event, jonas] = [
      await first.publicEvent({ title: 'Quiz' }),
      await first.member('Jonas'),
    ];
    const card = async () => (await mara.get('/events?q=quiz')).items[0];
    expect(await card()).toMatchObject({ counts: { going: 0 } });
    await jonas.post(`/events/${event.id}/rsvp`, { answer: 'going' });
    expect(await card()).toMatchObject({ counts: { going: 1 }, friendsGoing: [] });
    await first.befriend(mara, jonas);
    await jonas.patch('/me', { displayName: 'Jo' });
    expect(await card()).toMatchObject({ friendsGoing: [{ displayName: 'Jo' }] });
    await first.database.query('delete from users where id = $1', [jonas.id]);
    expect(await card()).toMatchObject({ counts: { going: 0 }, friendsGoingCount: 0 });
  });

  test('recovers from a reading that failed', async () => {
    const event = await first.publicEvent();
    const outage = new Error('Connection terminated');
    vi.spyOn(second.ctx.stores.catalogue, 'events').mockRejectedValueOnce(outage);
    vi.spyOn(second.ctx.stores.turnouts, 'withCompany').mockRejectedValueOnce(outage);
    for (const status of [503, 503, 200]) {
      expect((await mara.request('GET', `/events/${event.id}`)).status).toBe(status);
    }
  });

  test('keeps members apart whose requests share a query', async () => {
    const events = await first.publicEvents([{}, {}]);
    const [lena, sam] = [await second.member('Lena'), await second.member('Sam')];
    await first.befriend(mara, lena);
    await mara.post(`/events/${events[0].id}/rsvp`, { answer: 'going' });
    await first.stores.guests.put([
      {
        eventId: events[0].id,
        userId: lena.id,
        inviterId: mara.id,
        status: 'invited',
        occurrenceDate: null,
        createdAt: START,
      },
    ]);
    const views = () =>
      Promise.all(
        [mara, lena, sam].flatMap((viewer) =>
          events.map(async ({ id }) => {
            const { myAnswer, attendees, invitedBy } = await viewer.get(`/events/${id}`);
            return [myAnswer, attendees.length, invitedBy?.id];
          }),
        ),
      );
    const nothing = [null, 0, undefined];
    for (const seen of await Promise.all([views(), views(), views()])) {
      expect(seen).toEqual([
        ['going', 1, undefined],
        nothing,
        [null, 1, mara.id],
        nothing,
        nothing,
        nothing,
      ]);
    }
  });
});

describeApi('as months pass', (server) => {
  let mara, past;
  const counts = async (first, last) => {
    await server.ctx.catalogue.refresh();
    return (await publicDays(server.ctx, mara, { first, last })).counts();
  };
  const listed = async () => {
    const { items } = await (await server.member()).get('/events');
    return items.map(({ title, occurrenceDate }) => `${title} ${occurrenceDate}`);
  };

  beforeAll(async () => {
    mara = await server.member('Mara');
    const skippedDates = Array.from({ length: 20 }, (_, week) => addDays('2027-06-02', week * 7));
    [past] = await server.publicEvents([
      { title: 'Party', startAt: at('2027-06-11 23:00'), endAt: at('2027-06-12 05:00') },
      { title: 'Choir', startAt: at('2027-06-01 19:00'), recurrence: 'weekly' },
      { title: 'Skating', startAt: at('2027-06-02 19:00'), recurrence: 'weekly', skippedDates },
      { title: 'Market', startAt: at('2027-12-04 20:00'), endAt: at('2027-12-05 00:00') },
    ]);
  });

  test('series go on, and old events leave memory but can still be found', async () => {
    expect(await listed()).toEqual(['Choir 2027-06-01', 'Party 2027-06-11']);
    const june = { '2027-06-08': 1, '2027-06-11': 1, '2027-06-12': 1 };
    expect(await counts('2027-06-07', '2027-06-13')).toEqual(june);
    expect(await counts('2027-11-29', '2027-12-05')).toEqual({ '2027-12-04': 1 });

    server.clock.set(at('2027-11-01 12:00'));
    expect(await listed()).toEqual(['Choir 2027-11-02', 'Skating 2027-11-03', 'Market 2027-12-04']);
    expect(server.ctx.catalogue.events.has(past.id)).toBe(false);
    expect(await (await server.member()).get(`/events/${past.id}`)).toMatchObject({
      title: 'Party',
    });
    expect(await counts('2027-06-07', '2027-06-13')).toEqual(june);
  });

  test('the horizon of a series moves with the hour', async () => {
    expect(await counts('2027-08-20', '2027-09-05')).toEqual({});
    server.clock.advance(8 * HOUR);
    expect(await counts('2027-08-20', '2027-09-05')).toEqual({ '2027-08-24': 1 });
    for (let step = 0; step < 4; step++) {
      server.clock.advance(1.75 * DAY);
      expect(await counts('2027-08-25', '2027-09-05')).toEqual(step < 3 ? {} : { '2027-08-31': 1 });
    }
  });
});
