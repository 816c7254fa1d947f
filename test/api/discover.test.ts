import { locateAddress } from '@debei/core/region/address';
import { DAY, plus, weekendSpan } from '@debei/core/time';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { at, START } from '../support/clock';
import { describeApi } from '../support/use-server';

const HERE = { 'Geo-Position': '49.235;6.997' };

describeApi('Discover', (server) => {
  let mara;
  const list = async (query = '', headers = {}) =>
    (await mara.get(`/events?${query}`, headers)).items;
  const titles = async (...request) => (await list(...request)).map(({ title }) => title);
  const timed = (title, start, end, fields = {}) => ({
    title,
    startAt: at(`2027-${start}`),
    endAt: end ? at(`2027-${end}`) : null,
    ...fields,
  });

  beforeAll(async () => void (mara = await server.member('Mara')));
  beforeEach(async () => {
    await server.ctx.catalogue.refresh();
    await server.stores.events.remove([...server.ctx.catalogue.events.keys()]);
  });

  test('lists public events that end after now and start within 60 days', async () => {
    await mara.post('/events', { title: 'Private', startAt: plus(START, DAY) });
    await server.publicEvents([
      timed('Just over', '06-01 10:00', '06-01 12:00'),
      timed('Three hours old', '06-01 09:00'),
      timed('Open end', '06-01 09:01'),
      timed('Exhibition', '01-10 10:00', '09-01 18:00'),
      timed('Cancelled', '06-02 19:00', null, { status: 'cancelled' }),
      { title: 'Last', startAt: plus(START, 60 * DAY) },
      { title: 'Too far', startAt: plus(START, 60 * DAY + 1) },
    ]);
    expect(await titles()).toEqual(['Exhibition', 'Open end', 'Last']);
    expect((await list())[1].endAt).toBeNull();
  });

  test('searches title, venue, town and organiser, however they are spelt', async () => {
    const place = await server.place({ name: 'Café Würfel', town: 'Merzig' });
    await server.publicEvents([
      { title: 'Straßenfest Überherrn' },
      { title: 'Quiz', place, organiser: 'Spieleverein', description: 'Mit Preisen' },
      { title: '100% Rock', freeAddress: 'Alter Bahnhof' },
    ]);
    const search = (q) => titles(`q=${encodeURIComponent(q)}`);
    for (const q of ['überherrn', 'ueberherrn', 'uberherrn', 'STRASSENFEST', ' Über  straß ']) {
      expect(await search(q)).toEqual(['Straßenfest Überherrn']);
    }
    for (const q of ['cafe wuerfel', 'merzig', 'verein quiz'])
      expect(await search(q)).toEqual(['Quiz']);
    for (const q of ['%', 'bahnhof']) expect(await search(q)).toEqual(['100% Rock']);
    for (const q of ['_', '.*', 'qu%z', 'quiz rock']) expect(await search(q)).toEqual([]);
  });

  test('takes several categories, and ignores empty parameters', async () => {
    await server.publicEvents(
      ['concert', 'sport', 'food'].map((category, index) =>
        timed(category, `06-0${index + 2} 19:00`, null, { category }),
      ),
    );
    expect(await titles('category=food,concert')).toEqual(['concert', 'food']);
    expect(await titles('category=food&category=sport')).toEqual(['sport', 'food']);
    expect(await titles('category=&q=&from=&to=&maxKm=&sort=&cursor=&pin=')).toHaveLength(3);
  });

  test('matches days and instants by overlap, on the clock of Saarland', async () => {
    await server.publicEvents([
      timed('Afternoon', '06-11 15:00', '06-11 18:00'),
      timed('Until midnight', '06-11 20:00', '06-12 00:00'),
      timed('All night', '06-11 23:00', '06-12 05:00'),
      { title: 'Half past twelve', startAt: '2027-06-11T22:30:00.000Z' },
      timed('Monday', '06-14 00:00'),
    ]);
    expect(await titles('from=2027-06-11&to=2027-06-11')).toEqual([
      'Afternoon',
      'Until midnight',
      'All night',
    ]);
    expect(await list('from=2027-06-12&to=2027-06-12')).toMatchObject([
      { title: 'All night', occurrenceDate: '2027-06-11' },
      { title: 'Half past twelve', occurrenceDate: '2027-06-12' },
    ]);
    const weekend = new URLSearchParams({ ...weekendSpan(at('2027-06-09 12:00')) });
    expect(await titles(weekend)).toEqual(['Until midnight', 'All night', 'Half past twelve']);
  });

  test('shows a series once, at its first date that matches', async () => {
    await server.publicEvent(
      timed('Choir', '03-16 19:00', null, { recurrence: 'weekly', skippedDates: ['2027-06-08'] }),
    );
    expect(await list()).toMatchObject([{ startAt: at('2027-06-01 19:00') }]);
    expect(await list('from=2027-06-02')).toMatchObject([{ occurrenceDate: '2027-06-15' }]);
  });

  test('filters and sorts by unrounded distance', async () => {
    await server.publicEvents([
      timed('Unknown', '06-02 19:00'),
      timed('15.034', '06-03 19:00', null, { lat: 49.3702, lng: 6.997 }),
      timed('14.967', '06-04 19:00', null, { lat: 49.3696, lng: 6.997 }),
    ]);
    expect(await titles('maxKm=15', HERE)).toEqual(['14.967']);
    expect(await titles('maxKm=15')).toEqual([]);
    expect(await titles('sort=nearest', HERE)).toEqual(['14.967', '15.034', 'Unknown']);
    expect(await titles('sort=nearest')).toEqual(['Unknown', '15.034', '14.967']);
  });

  test('keeps the position out of a cursor, which survives a jittering fix', async () => {
    const place = await server.place({ lat: 49.3, lng: 7 });
    await server.publicEvents(
      [2, 3, 4].map((day) => timed(`Day ${day}`, `06-0${day} 19:00`, null, { place })),
    );
    const firstPage = (position) =>
      mara.get('/events?sort=nearest&limit=1', { 'Geo-Position': position });
    const { nextCursor } = await firstPage('49.2;7');
    for (const position of ['49.2001;7', '49.1999;7']) {
      expect((await firstPage(position)).nextCursor).toBe(nextCursor);
      const rest = await titles(`sort=nearest&cursor=${nextCursor}`, { 'Geo-Position': position });
      expect(rest).toEqual(['Day 3', 'Day 4']);
    }
  });

  test('neither repeats nor skips events that a curator moves between two pages', async () => {
    const curator = await server.curator();
    const [a, , c] = await server.publicEvents([
      timed('A', '06-03 19:00'),
      timed('B', '06-04 19:00'),
      timed('C', '06-05 19:00'),
    ]);
    const { nextCursor } = await mara.get('/events?limit=1');
    await curator.patch(`/events/${a.id}`, { startAt: at('2027-06-09 19:00') });
    await curator.patch(`/events/${c.id}`, { startAt: at('2027-06-02 19:00') });
    expect(await list(`cursor=${nextCursor}`)).toMatchObject([
      { title: 'B' },
      { title: 'C', occurrenceDate: '2027-06-02' },
    ]);
    expect(await titles()).toEqual(['C', 'B', 'A']);
  });

  test('has one pin for each position, which leads to all its events', async () => {
    const place = await server.place();
    await server.publicEvents([
      ...Array.from({ length: 120 }, () => ({ place, category: 'concert' })),
      timed('Quiz', '06-01 19:00', null, { place, category: 'games' }),
      timed('Run', '06-05 09:00', null, { lat: 49.4, lng: 7, category: 'sport' }),
      timed('Nowhere', '06-05 09:00'),
    ]);
    const { items } = await mara.get('/events/pins');
    expect(items).toMatchObject([
      { lat: place.lat, lng: place.lng, count: 121, category: 'games', label: 'Alte Werft' },
      { count: 1, category: 'sport', label: 'Run' },
    ]);
    expect((await mara.get('/events/pins?category=games')).items).toMatchObject([{ count: 1 }]);
    expect(await titles(`pin=${items[0].id}&category=games,sport`)).toEqual(['Quiz']);
  });

  test('names an approximate pin after its quarter, or else its town', async () => {
    await server.publicEvents(
      ['Dudweiler', 'Bürgerhaus, Saarbrücken-Dudweiler', 'Saarbrücken', 'Zelt, Saarbrücken'].map(
        (freeAddress) => ({ freeAddress, ...locateAddress(freeAddress, []) }),
      ),
    );
    const { items } = await mara.get('/events/pins');
    expect(items.map(({ label }) => label).sort()).toEqual(['Dudweiler', 'Saarbrücken']);
  });

  test('finds the first date on which a friend is going', async () => {
    const [jonas, stranger] = [await server.member('Jonas'), await server.member('Sam')];
    await server.befriend(jonas, mara);
    const [going, maybe, weekly] = await server.publicEvents([
      timed('Going', '06-02 19:00'),
      timed('Maybe', '06-03 19:00'),
      timed('Weekly', '06-04 19:00', null, { recurrence: 'weekly' }),
    ]);
    await jonas.post(`/events/${going.id}/rsvp`, { answer: 'going' });
    await jonas.post(`/events/${maybe.id}/rsvp`, { answer: 'maybe' });
    await stranger.post(`/events/${maybe.id}/rsvp`, { answer: 'going' });
    await jonas.post(`/events/${weekly.id}/rsvp`, { answer: 'going' });
    await jonas.post(`/events/${weekly.id}/rsvp`, { answer: 'no', occurrenceDate: '2027-06-04' });
    expect(await list('friendsGoing=true')).toMatchObject([
      { title: 'Going', friendsGoing: [{ id: jonas.id }], friendsGoingCount: 1 },
      { title: 'Weekly', occurrenceDate: '2027-06-11', friendsGoingCount: 1 },
    ]);
    expect((await list('friendsGoing=false'))[1]).toMatchObject({
      counts: { going: 1, maybe: 1, no: 0 },
      friendsGoing: [],
    });
  });

  test.each([
    ['category=opera', { category: 'invalid' }],
    ['from=2027-02-30', { from: 'invalid' }],
    ['from=2027-06-05&to=2027-06-04', { to: 'end_before_start' }],
    ['maxKm=-1', { maxKm: 'invalid' }],
    ['limit=101', { limit: 'too_many:100' }],
    [`q=${'x'.repeat(101)}`, { q: 'too_long:100' }],
    ['cursor=nonsense', { cursor: 'invalid' }],
    ['cursor=soonest_1_1__1e999_x', { cursor: 'invalid' }],
    ['cursor=score_1_1_3_1_x', { cursor: 'invalid' }],
  ])('names what is wrong with %s', async (query, fields) => {
    await expect(list(query)).rejects.toMatchObject({ status: 400, fields });
  });
});
