/** What a process keeps in memory is never stale, and does not grow for ever. */
import { addDays, DAY, HOUR, SECOND } from '@debei/core/time';
import { Crowd } from '@debei/server/catalogue/crowd';
import { publicDays } from '@debei/server/catalogue/public-days';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { at, START } from '../support/clock';
import { startServer } from '../support/test-server';
import { describeApi, useServer } from '../support/use-server';

function signal() {
  let give;
  return Object.assign(new Promise((resolve) => (give = resolve)), { give });
}

describe('a second process', () => {
  const first = useServer();
  let second, mara;
  const going = (eventId, userId) => ({
    eventId,
    userId,
    occurrenceDate: null,
    answer: 'going',
    updatedAt: START,
  });
  const goingTo = async ({ id }) => (await mara.get(`/events/${id}`)).counts.going;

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
    await first.publicEvents(Array(2500).fill({ title: 'Imported', lat: 49.3, lng: 7 }));
    const replies = await Promise.all([1, 2, 3].map(() => mara.get('/events/pins?q=imported')));
    expect(replies.map(({ items }) => items[0].count)).toEqual([2500, 2500, 2500]);
  });

  test('keeps members waiting for an edit, but for a large import only once it is overdue', async () => {
    const curator = await second.member('Kim', { role: 'curator' });
    const known = await first.publicEvent({ title: 'Organ recital' });
    const count = async (viewer) => (await viewer.get('/events/pins?q=bulk')).items[0]?.count ?? 0;
    await count(mara);
    const bulk = await first.publicEvents(Array(2600).fill({ title: 'Bulk', lat: 49.4, lng: 7 }));
    await first.ctx.stores.events.replace([{ ...known, title: 'Harp recital' }]);
    const { catalogue } = second.ctx.stores;
    const { events } = catalogue;
    const mayRead = signal();
    vi.spyOn(catalogue, 'events').mockImplementation(async (ids, from) => {
      if (ids.length > 1) await mayRead;
      return events(ids, from);
    });

    expect(await count(mara)).toBe(0);
    expect((await mara.get('/events?q=recital')).items).toMatchObject([{ title: 'Harp recital' }]);
    expect(await mara.get(`/events/${bulk[0].id}`)).toMatchObject({ title: 'Bulk' });

    const catchUp = vi.spyOn(second.ctx.catalogue, 'catchUpTo');
    const forCurator = count(curator);
    await vi.waitFor(() => expect(catchUp).toHaveBeenCalledTimes(1), 10_000);
    second.clock.advance(5 * SECOND);
    const overdue = count(mara);
    await vi.waitFor(() => expect(catchUp).toHaveBeenCalledTimes(2), 10_000);
    mayRead.give();
    expect([await forCurator, await overdue]).toEqual([2600, 2600]);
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

  test('misses no answer that commits after a later one', async () => {
    const [slow, quick] = await first.publicEvents([{}, {}]);
    const [written, mayCommit] = [signal(), signal()];
    const committed = first.ctx.stores.transaction(async (stores) => {
      await stores.rsvps.add([going(slow.id, mara.id)]);
      written.give();
      await mayCommit;
    });
    await written;
    await first.ctx.stores.rsvps.add([going(quick.id, mara.id)]);
    const meanwhile = [await goingTo(slow), await goingTo(quick)];
    mayCommit.give();
    await committed;
    expect([...meanwhile, await goingTo(slow)]).toEqual([0, 1, 1]);
  });

  test('keeps no answers that changed while they were being read', async () => {
    const [event, other] = await first.publicEvents([{}, {}]);
    const { rsvps } = second.ctx.stores;
    const { byEvent } = rsvps;
    const [read, mayReturn] = [signal(), signal()];
    vi.spyOn(rsvps, 'byEvent').mockImplementationOnce(async (ids) => {
      const rows = await byEvent(ids);
      read.give();
      return mayReturn.then(() => rows);
    });
    const early = goingTo(event);
    await read;
    await first.ctx.stores.rsvps.add([going(event.id, mara.id)]);
    await goingTo(other);
    mayReturn.give();
    expect([await early, await goingTo(event)]).toEqual([0, 1]);
  });

  test('misses no answer between its first two readings', async () => {
    const event = await first.publicEvent();
    const { stores } = second.ctx;
    const crowd = new Crowd(stores);
    async function count() {
      await crowd.catchUp([]);
      return (await crowd.rolls.read([event.id])).get(event.id).going;
    }
    const { news } = stores.rsvps;
    const mayAsk = signal();
    vi.spyOn(stores.rsvps, 'news').mockImplementationOnce((...args) =>
      mayAsk.then(() => news(...args)),
    );
    const delayed = count();
    expect(await count()).toBe(0);
    await stores.rsvps.add([going(event.id, mara.id)]);
    mayAsk.give();
    await delayed;
    expect(await count()).toBe(1);
  });

  test('recovers from a reading that failed', async () => {
    const event = await first.publicEvent();
    const outage = new Error('Connection terminated');
    vi.spyOn(second.ctx.stores.catalogue, 'events').mockRejectedValueOnce(outage);
    vi.spyOn(second.ctx.stores.rsvps, 'byEvent').mockRejectedValueOnce(outage);
    for (const status of [503, 503, 200]) {
      expect((await mara.request('GET', `/events/${event.id}`)).status).toBe(status);
    }
  });

  test('keeps members apart whose requests share a query', async () => {
    const events = await first.publicEvents([{}, {}]);
    const [lena, sam] = [await second.member('Lena'), await second.member('Sam')];
    await first.befriend(mara, lena);
    await mara.post(`/events/${events[0].id}/rsvp`, { answer: 'going' });
    await first.ctx.stores.guests.put([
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
