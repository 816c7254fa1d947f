import { beforeEach, describe, expect, test } from 'vitest';
import { say, textsOf } from '../../support/chat';
import { at } from '../../support/clock';
import {
  calendar,
  clearSources,
  datesOf,
  entry,
  eventsOf,
  importFile,
  nonZero,
  table,
} from '../../support/imports';
import { describeApi } from '../../support/use-server';

describeApi('the desk', (server) => {
  let curator;
  beforeEach(async () => {
    await clearSources(server);
    curator = await server.curator();
  });
  const from = (source, ...rows) => importFile(server, table(...rows), { source });
  const listed = async (query = '') => (await curator.get(`/curation/events?${query}`)).items;
  const sourcesOf = ({ listings }) => listings.map(({ name }) => name).join();
  const tasks = () => curator.get('/curation/tasks');
  const bulk = (action, events, fields = {}) =>
    curator.post('/curation/events/bulk', { action, ids: events.map(({ id }) => id), ...fields });

  describe('one concert from two sources', () => {
    const ofVenue = 'Nachtfalter;11.6.27;20:00;Garage, Saarbrücken';
    const ofTown = 'Konzert: NACHTFALTER;11.6.27;20:00;Garage, Bleichstr. 11, 66111 Saarbrücken';
    const other = (title) => `${title};20.6.27;10:00;Merzig`;

    test('is one event for as long as either lists it, and either can call it off', async () => {
      await from('Garage', ofVenue, other('Basar'));
      await from('Stadt', ofTown, other('Lauf'));
      const concert = async () =>
        (await listed('q=Nachtfalter')).map((event) => `${event.status} ${sourcesOf(event)}`);
      await from('Garage', other('Basar'));
      expect(await concert()).toEqual(['active Garage,Stadt']);
      await from('Stadt', other('Lauf'));
      expect(await concert()).toEqual(['cancelled Garage,Stadt']);
      await from('Stadt', ofTown);
      expect(await concert()).toEqual(['active Garage,Stadt']);
      await from('Garage', `${ofVenue};abgesagt`);
      await from('Stadt', ofTown);
      expect(await concert()).toEqual(['cancelled Garage,Stadt']);
    });

    test('is parted by hand, for good', async () => {
      await from('Garage', ofVenue);
      await from('Stadt', ofTown);
      await curator.post(`/curation/listings/${(await listed())[0].listings[1].id}/part`);
      await from('Stadt', ofTown);
      expect((await listed()).map(sourcesOf).sort()).toEqual(['Garage', 'Stadt']);
    });

    test('is asked about when unsure, and merging brings answers, chat and links along', async () => {
      await from('Garage', ofVenue);
      await from('Stadt', 'Nachtfalter und Gäste;11.6.27;19:00;Saarbrücken');
      const [{ first, second }] = (await tasks()).doubles;
      const [mara, jonas] = [await server.member('Mara'), await server.member('Jonas')];
      for (const [member, { id }] of [
        [mara, first],
        [jonas, second],
      ]) {
        await member.post(`/events/${id}/rsvp`, { answer: 'going' });
        await say(member, await member.get(`/events/${id}/chat`), `Hier ${member.displayName}`);
      }
      await bulk('merge', [first, second]);
      expect(await jonas.get(`/events/${second.id}`)).toMatchObject({
        id: first.id,
        myAnswer: 'going',
        counts: { going: 2 },
      });
      expect(textsOf((await jonas.get(`/events/${first.id}/messages`)).items).slice(0, 2)).toEqual([
        'Hier Mara',
        'Hier Jonas',
      ]);
      expect((await jonas.get('/activity')).items).toMatchObject([{ kind: 'moved' }]);
      expect(
        nonZero(await from('Stadt', 'Nachtfalter und Gäste;11.6.27;19:00;Saarbrücken')),
      ).toEqual({ unchanged: 1 });
      expect(await listed()).toMatchObject([
        { startAt: at('2027-06-11 20:00'), listings: [{}, {}] },
      ]);
      expect(await tasks()).toMatchObject({ doubles: [], conflicts: [] });
    });

    test('takes in several at once, each person with their first answer, and the chats in turn', async () => {
      const events = await server.publicEvents(Array(4).fill({ startAt: at('2027-06-11 20:00') }));
      const [mara, jonas] = [await server.member('Mara'), await server.member('Jonas')];
      for (const [member, index, answer] of [
        [mara, 3, 'going'],
        [jonas, 3, 'going'],
        [mara, 1, 'maybe'],
      ] as const) {
        const path = `/events/${events[index].id}`;
        await member.post(`${path}/rsvp`, { answer });
        await say(member, await member.get(`${path}/chat`), `${member.displayName} in ${index}`);
      }
      await bulk('merge', events);
      const path = `/events/${events[0].id}`;
      expect(await mara.get(path)).toMatchObject({
        myAnswer: 'maybe',
        counts: { going: 1, maybe: 1 },
      });
      expect(textsOf((await jonas.get(`${path}/messages`)).items)).toEqual([
        'Mara in 1',
        'Mara in 3',
        'Jonas in 3',
      ]);
      for (const { id } of events) expect((await mara.get(`/events/${id}`)).id).toBe(events[0].id);
      await bulk('delete', events);
    });

    test.each([
      ['a date of it', 'none', ['no', 'going', null]],
      ['its double', 'weekly', ['no', 'going', 'going']],
    ])(
      'as a series, keeps an answer to %s beside one for another week',
      async (_, recurrence, answers) => {
        const events = await server.publicEvents([
          { startAt: at('2027-06-04 20:00'), recurrence: 'weekly', recurrenceUntil: '2027-06-19' },
          { startAt: at('2027-06-11 20:00'), recurrence },
        ]);
        const [kept, gone] = events.map(({ id }) => `/events/${id}`);
        const mara = await server.member('Mara');
        await mara.post(`${kept}/rsvp`, { answer: 'no', occurrenceDate: '2027-06-04' });
        await mara.post(`${gone}/rsvp`, { answer: 'going' });
        await bulk('merge', events);
        const { occurrences } = await mara.get(kept);
        await bulk('delete', events);
        expect(occurrences.map(({ myAnswer }) => myAnswer)).toEqual(answers);
      },
    );

    test('is never two showings, or two towns’ markets', async () => {
      await from(
        'Bühne',
        'Krug;11.6.27;15:00;Merzig',
        'Krug;11.6.27;16:00;Merzig',
        'Markt;12.6.27;8:00;Merzig',
      );
      await from('Stadt', 'Krug;11.6.27;20:00;Merzig', 'Markt;12.6.27;8:00;Wadern');
      const events = await listed();
      expect([events.length, (await tasks()).doubles]).toEqual([5, []]);
      await expect(bulk('merge', events.slice(0, 2))).rejects.toMatchObject({
        code: 'two_showings',
      });
    });
  });

  test.each([
    ['a single event', [], 'offered', '06-12'],
    ['a single event', [], 'listed', '06-11'],
    ['a series', ['RRULE:FREQ=WEEKLY'], 'offered', '06-12'],
  ])(
    'a curator’s end time against the new day of %s is a conflict (%#)',
    async (_, lines, keep, day) => {
      const on = (date) =>
        importFile(
          server,
          calendar(entry('jazz', 'SUMMARY:Jazz', `DTSTART:202706${date}T200000`, ...lines)),
          { source: 'Stadt' },
        );
      await on(11);
      const [{ id }] = await listed();
      await curator.patch(`/events/${id}`, { endAt: at('2027-06-11 23:00') });
      expect((await on(12)).lines[0].reasons).toContainEqual({ code: 'conflict', field: 'time' });
      await on(12);
      const { conflicts } = await tasks();
      expect(conflicts).toMatchObject([
        {
          listed: { startAt: at('2027-06-11 20:00') },
          offered: { startAt: at('2027-06-12 20:00') },
        },
      ]);
      await curator.post(`/curation/conflicts/${conflicts[0].id}/decision`, { keep });
      await on(12);
      expect([(await tasks()).conflicts, (await datesOf(server, 'Stadt'))[0].label]).toEqual([
        [],
        `${day} 20:00 Jazz`,
      ]);
    },
  );

  test('linking an unknown venue once settles it, for every source', async () => {
    const place = await server.place({ name: 'Alte Schmelz' });
    await from(
      'Stadt',
      'Basar;11.6.27;10:00;Mechanische Werkstatt',
      'Tanz;12.6.27;20:00;Mechanische Werkstatt',
    );
    expect((await tasks()).venues).toEqual([
      { name: 'Mechanische Werkstatt', town: null, eventCount: 2 },
    ]);
    expect(await curator.get('/curation/waiting')).toMatchObject({ unlocated: 2 });
    await curator.put('/curation/venue-names', {
      name: 'Mechanische Werkstatt',
      placeId: place.id,
    });
    await from('Verein', 'Lesung;13.6.27;19:00;MECHANISCHE WERKSTATT');
    expect((await listed()).map(({ placeId }) => placeId)).toEqual(Array(3).fill(place.id));
    expect([await listed('only=unlocated'), (await tasks()).venues]).toEqual([[], []]);
  });

  test('a source’s new default place moves its events with the next file', async () => {
    const [wrong, right] = [
      await server.place({ name: 'Halle Ost' }),
      await server.place({ name: 'Halle West' }),
    ];
    await importFile(server, table('Basar;11.6.27;10:00'), { source: 'Stadt', placeId: wrong.id });
    await curator.patch(`/sources/${(await listed())[0].listings[0].sourceId}`, {
      placeId: right.id,
    });
    await importFile(server, table('Basar;11.6.27;10:00'), { source: 'Stadt', placeId: right.id });
    expect(await listed()).toMatchObject([{ placeId: right.id }]);
  });

  test('a category is said to be inferred until a curator chooses one, which stays', async () => {
    const { lines } = await from('Stadt', 'Orgelkonzert;11.6.27;20:00;Merzig');
    expect(lines[0].reasons).toEqual([{ code: 'inferred', value: 'concert' }]);
    const inferred = await listed('only=inferred');
    expect(inferred).toMatchObject([{ category: 'concert', categoryInferred: true }]);
    await bulk('category', inferred, { category: 'concert' });
    await importFile(
      server,
      'Titel;Datum;Uhrzeit;Ort;Rubrik\nOrgelkonzert;11.6.27;20:00;Merzig;Kultur',
      { source: 'Stadt' },
    );
    expect(await listed()).toMatchObject([{ category: 'concert', categoryInferred: false }]);
  });

  test('all of a long file speaks for an event that says nothing', async () => {
    const concerts = Array.from({ length: 250 }, (_, n) => `Chorkonzert ${n};11.6.27;20:00;Merzig`);
    await from('Stadt', ...concerts, 'Ida;12.6.27;20:00;Merzig');
    expect(await listed('q=Ida')).toMatchObject([{ category: 'concert' }]);
  });

  test('a bulk action changes the chosen public events, and none of a member', async () => {
    await from('Stadt', 'Basar;11.6.27;10:00;Merzig', 'Tanz;12.6.27;20:00;Merzig');
    await from('Verein', 'Lesung;13.6.27;19:00;Merzig');
    const mara = await server.member('Mara');
    const own = await mara.post('/events', { title: 'Grillen', startAt: at('2027-06-05 18:00') });
    const [{ listings }] = await listed();
    const chosen = await listed(`sourceId=${listings[0].sourceId}`);
    await mara.post(`/events/${chosen[0].id}/rsvp`, { answer: 'going' });
    expect(await bulk('recommend', [...chosen, own])).toEqual({ changed: 2 });
    expect(await bulk('delete', [...chosen, own])).toEqual({ changed: 2 });
    expect([await eventsOf(server, 'Stadt'), (await listed()).length]).toEqual([[], 1]);
    expect(await mara.get(`/events/${own.id}`)).toMatchObject({ status: 'active' });
    expect((await mara.get('/activity')).items).toMatchObject([{ kind: 'cancelled' }]);
  });
});
