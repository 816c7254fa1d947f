import { townNamed } from '@debei/core/region/towns';
import { DAY, HOUR, plus } from '@debei/core/time';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { START } from '../support/clock';
import { describeApi } from '../support/use-server';

const inDays = (days) => plus(START, days * DAY);

describeApi('A catalogue as publishers fill it', (server) => {
  let mara;
  let curator;
  const titles = async (path) =>
    (await mara.get(path)).items.map(({ title, name }) => title ?? name);

  beforeAll(async () => {
    mara = await server.member('Mara', { personalise: true, interests: ['culture', 'theatre'] });
    curator = await server.curator();
  });
  beforeEach(async () => {
    const { catalogue } = server.ctx;
    await catalogue.refresh();
    await server.stores.events.remove([...catalogue.events.keys()]);
    for (const id of catalogue.places.keys()) await curator.delete(`/places/${id}`);
  });

  test('ongoing events are left out on request, and summed up', async () => {
    const lasting = (title, from, to, more = {}) => ({
      title,
      category: 'culture',
      startAt: inDays(from),
      endAt: inDays(to),
      ...more,
    });
    await server.publicEvents([
      lasting('Old masters', -30, 30),
      lasting('Picked', -20, 30, { recommended: true }),
      lasting('Ice rink', -10, 30, { category: 'sport' }),
      lasting('Three days', -2, 1),
      lasting('Just opened', -0.5, 30),
      lasting('Tonight', 0.3, 0.4),
    ]);
    expect(await titles('/events')).toHaveLength(6);
    expect(await titles('/events?ongoing=only')).toEqual(['Old masters', 'Picked', 'Ice rink']);
    expect(await mara.get('/events?ongoing=exclude&category=culture')).toMatchObject({
      items: [{ title: 'Three days' }, { title: 'Just opened' }, { title: 'Tonight' }],
      stillOn: { count: 2, titles: ['Picked', 'Old masters'] },
    });
    expect(await titles('/events/recommended?ongoing=exclude')).toEqual([
      'Picked',
      'Three days',
      'Just opened',
      'Tonight',
    ]);
    expect(await titles('/events/recommended?ongoing=only')).toEqual(['Picked', 'Old masters']);
  });

  test('a place folds its ongoing events too, and only those that one may see', async () => {
    const place = await server.place();
    const lasting = { place, startAt: inDays(-9), endAt: inDays(9) };
    await server.publicEvents([
      { title: 'Old masters', ...lasting },
      { title: 'Hanging', ...lasting, visibility: 'private', hostId: curator.id },
      { title: 'Tonight', place, startAt: inDays(0.3) },
    ]);
    expect(await mara.get(`/places/${place.id}?ongoing=exclude`)).toMatchObject({
      events: { items: [{ title: 'Tonight' }] },
      stillOn: { count: 1, titles: ['Old masters'] },
    });
    expect((await curator.get(`/places/${place.id}?ongoing=exclude`)).stillOn.count).toBe(2);
    expect(await titles(`/places/${place.id}/events?ongoing=only`)).toEqual(['Old masters']);
    expect(await titles(`/places/${place.id}/events`)).toEqual(['Old masters', 'Tonight']);
  });

  test('a description comes back as it was written', async () => {
    const description = '„Größe“ – 12 € 🎷 Łódź\nЗавтра';
    const [event] = await server.publicEvents([{ title: 'Session', description }]);
    expect(await mara.get(`/events/${event.id}`)).toMatchObject({ description });
  });

  test('a production takes one place in the ranking, and names its other dates', async () => {
    const [place, other] = [await server.place(), await server.place({ name: 'Studio' })];
    const [, premiere, second, third] = await server.publicEvents(
      [
        { title: 'Hamlet', startAt: inDays(-1) },
        { title: 'Hamlet (Premiere)', startAt: inDays(1) },
        { title: 'HAMLET | 16:45 Uhr', startAt: inDays(2), soldOut: true },
        { title: 'Hamlet', startAt: inDays(70) },
        { title: 'Hamlet', startAt: inDays(3), status: 'cancelled' },
        { title: 'Hamlet', startAt: inDays(4), place: other },
        { title: 'Hamlet 2', startAt: inDays(5) },
      ].map((fields) => ({ category: 'theatre', place, ...fields })),
    );
    expect(await titles('/events/recommended')).toHaveLength(4);
    expect((await mara.get('/events/recommended?showings=first')).items).toMatchObject([
      { id: premiere.id, otherShowingCount: 2 },
      { placeName: 'Studio', otherShowingCount: 0 },
      { title: 'Hamlet 2' },
    ]);
    expect((await server.anonymous.get(`/events/${premiere.id}`)).otherShowings).toMatchObject([
      { id: second.id, soldOut: true },
      { id: third.id, startAt: inDays(70) },
    ]);
  });

  test('search reads addresses, kinds and descriptions, and follows a renamed place', async () => {
    const place = await server.place({ type: 'restaurant', address: 'Poststraße 4, St. Wendel' });
    await server.publicEvents([
      { title: 'Jazznacht', category: 'concert', description: 'Mit Ida Quenzel', place },
      { title: 'Jaznacht', startAt: inDays(-2) },
    ]);
    for (const q of ['konzert', 'quenzel', 'Poststr.', 'restaurant'])
      expect(await titles(`/events?q=${q}`)).toEqual(['Jazznacht']);
    for (const q of ['Sankt Wendel', 'restaurants'])
      expect(await titles(`/places?q=${q}`)).toEqual(['Alte Werft']);
    for (const path of ['/events', '/events/pins'])
      expect(await mara.get(`${path}?q=jaznacht`)).toMatchObject({
        items: [{}],
        corrected: 'Jazznacht',
      });
    expect(await mara.get('/places?q=wreft')).toMatchObject({ items: [{}], corrected: 'Werft' });
    expect(await mara.get('/events?q=jazznacht&category=sport')).toEqual({
      items: [],
      nextCursor: null,
    });

    await curator.patch(`/places/${place.id}`, { name: 'Zur Linde' });
    expect([await titles('/events?q=linde'), await titles('/places?q=linde')]).toEqual([
      ['Jazznacht'],
      ['Zur Linde'],
    ]);
    expect([await titles('/events?q=werft'), await titles('/places?q=werft')]).toEqual([[], []]);
  });

  test('the free filter works with the others, and the map counts what it cannot show', async () => {
    const place = await server.place();
    await server.publicEvents([
      { title: 'Free', free: true, category: 'sport', place },
      { title: 'Paid', price: '12 €', category: 'sport', place },
      { title: 'Somewhere', free: true, startAt: inDays(2) },
    ]);
    expect(await titles('/events?free=true')).toEqual(['Free', 'Somewhere']);
    expect(await titles('/events?free=true&category=sport')).toEqual(['Free']);
    expect(await mara.get('/events/pins?free=true')).toMatchObject({
      items: [{ count: 1 }],
      unplaced: 1,
    });
    expect(await titles('/events?pin=none')).toEqual(['Somewhere']);
  });

  test('a friend who only waits for a place is not going', async () => {
    const [stranger, friend] = [await server.member('Sam'), await server.member('Jonas')];
    await server.befriend(mara, friend);
    for (const { id } of await server.publicEvents([
      { title: 'Full', capacity: 1 },
      { title: 'Open' },
    ]))
      for (const guest of [stranger, friend])
        await guest.post(`/events/${id}/rsvp`, { answer: 'going' });
    expect(await titles('/events?friendsGoing=true')).toEqual(['Open']);
  });

  test('a venue on its town’s centre is approximate, and lends its name to no pin', async () => {
    const { lat, lng } = townNamed('Merzig');
    const place = await curator.post('/places', {
      name: 'Kegelbahn',
      type: 'other',
      address: 'Merzig',
      lat,
      lng,
    });
    const [event] = await server.publicEvents([
      { place },
      {
        freeAddress: 'Markt, Merzig',
        town: 'Merzig',
        lat,
        lng,
        approximate: true,
        startAt: inDays(2),
      },
    ]);
    expect((await mara.get('/events/pins')).items).toMatchObject([
      { label: 'Merzig', count: 2, approximate: true },
    ]);

    expect(await curator.patch(`/places/${place.id}`, { note: 'Daily', lat, lng })).toMatchObject({
      approximate: true,
    });
    await curator.patch(`/places/${place.id}`, { lat: 49.45 });
    expect(await mara.get(`/events/${event.id}`)).toMatchObject({
      approximate: false,
      place: { approximate: false },
    });
  });

  test('a host’s pin stays until the address changes', async () => {
    const position = { lat: 49.466, lng: 6.678 };
    const pinned = { ...position, town: 'Merzig', approximate: false };
    const { id } = await mara.post('/events', {
      title: 'Grillen',
      startAt: inDays(1),
      freeAddress: 'bei uns im Garten',
      position,
    });
    const edit = (changes) => mara.patch(`/events/${id}`, changes);
    expect(await edit({ title: 'Schwenken', freeAddress: 'bei uns im Garten' })).toMatchObject(
      pinned,
    );
    await expect(edit({ position: { lat: 52.5, lng: 13.4 } })).rejects.toMatchObject({
      fields: { position: 'outside_region' },
    });
    expect(await edit({ freeAddress: 'Bostalsee' })).toMatchObject({
      town: 'Nohfelden',
      approximate: true,
    });
    expect(await edit({ position })).toMatchObject(pinned);
    expect(await edit({ position: null })).toMatchObject({ town: 'Nohfelden', approximate: true });
  });

  test('a week that a series spends elsewhere is listed there', async () => {
    const home = await server.place();
    const away = await server.place({ name: 'Scheune', town: 'Merzig', lat: 49.45, lng: 6.65 });
    const { id } = await server.publicEvent({
      place: home,
      recurrence: 'weekly',
      startAt: inDays(1),
    });
    await curator.patch(`/events/${id}/dates/2027-06-02`, { placeId: away.id });

    expect((await mara.get('/events/pins')).items).toMatchObject([{ lat: away.lat, count: 1 }]);
    expect((await mara.get('/events?q=scheune')).items).toMatchObject([{ placeName: 'Scheune' }]);
    for (const [place, occurrenceDate] of [
      [away, '2027-06-02'],
      [home, '2027-06-09'],
    ])
      expect(await mara.get(`/places/${place.id}`)).toMatchObject({
        eventCount: 1,
        events: { items: [{ occurrenceDate }] },
      });
  });

  test('search finds the same after the daily renewal has rebuilt its index', async () => {
    const { id } = await server.publicEvent({ place: await server.place(), startAt: inDays(9) });
    for (const title of ['Eins', 'Zwei', 'Drei', 'Vier', 'Lesung'])
      await curator.patch(`/events/${id}`, { title });
    server.clock.advance(2 * DAY + HOUR);
    expect(await titles('/events?q=lesung werft')).toEqual(['Lesung']);
    expect(await titles('/places?q=werft')).toEqual(['Alte Werft']);
    expect(await titles('/events?q=vier')).toEqual([]);
  });
});
