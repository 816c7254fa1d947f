import { DAY, plus } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { START } from '../support/clock';
import { describeApi } from '../support/use-server';

const HERE = { 'Geo-Position': '49.235;6.997' };
const KELLER = { name: 'Keller', type: 'club', address: 'Am Markt 1', lat: 49.235, lng: 6.997 };
const inDays = (days) => plus(START, days * DAY);

describeApi('the list of places', (server) => {
  let mara;
  async function names(query = '', headers = {}, cursor = '') {
    const { items, nextCursor } = await mara.get(
      `/places?limit=2&cursor=${cursor}&${query}`,
      headers,
    );
    return [
      ...items.map(({ name }) => name),
      ...(nextCursor ? await names(query, headers, nextCursor) : []),
    ];
  }

  beforeAll(async () => {
    mara = await server.member('Mara');
    await server.place({ name: 'Zum_Hirsch', type: 'restaurant', lat: 49.24 });
    await server.place({ name: 'Ölmühle', type: 'bar', lat: 49.5, address: 'Hauptstraße 3' });
    await server.place({ name: 'sportplatz', type: 'sports_field', lat: 49.3, town: 'Merzig' });
    await server.place({ name: 'sportplatz', type: 'sports_field', lat: 49.3 });
    await server.place({ name: 'Apollo', type: 'cinema', lat: 49.4 });
  });

  test('is nearest first, and by name with no origin', async () => {
    expect(await names('', HERE)).toEqual([
      'Zum_Hirsch',
      'sportplatz',
      'sportplatz',
      'Apollo',
      'Ölmühle',
    ]);
    const byName = ['Apollo', 'Ölmühle', 'sportplatz', 'sportplatz', 'Zum_Hirsch'];
    expect(await names()).toEqual(byName);
    expect(await names('sort=name', HERE)).toEqual(byName);
  });

  test.each([
    ['type=bar,cinema', ['Apollo', 'Ölmühle']],
    ['q=OELMUEHLE', ['Ölmühle']],
    ['q=hauptstrasse', ['Ölmühle']],
    ['q=merzig+sport', ['sportplatz']],
    ['maxKm=1', ['Zum_Hirsch']],
  ])('is narrowed by %s, as the map is', async (query, expected) => {
    expect(await names(query, HERE)).toEqual(expected);
    const { items } = await mara.get(`/places/pins?${query}`, HERE);
    expect(items.map(({ name }) => name).sort()).toEqual(expected);
  });
});

describeApi('a place', (server) => {
  let mara, curator;
  beforeAll(async () => {
    mara = await server.member('Mara');
    curator = await server.curator();
  });

  async function placeWithEvents() {
    const place = await curator.post('/places', KELLER);
    const own = await mara.post('/events', { title: 'Own', startAt: inDays(1), placeId: place.id });
    return { place, events: [own, await server.publicEvent({ place })] };
  }

  test('shows the coming events that the viewer may see', async () => {
    const place = await server.place();
    const [friend, stranger] = [await server.member('Jonas'), await server.member('Sam')];
    await server.befriend(mara, friend);
    await server.publicEvents(
      [-1, 2, 90].map((days) => ({ title: `Day ${days}`, startAt: inDays(days), place })),
    );
    const plan = (title, visibility, days) =>
      mara.post('/events', { title, visibility, startAt: inDays(days), placeId: place.id });
    await plan('Private', 'private', 1);
    await plan('Friends', 'public-request', 3);
    await mara.post(`/events/${(await plan('Cancelled', 'friends', 4)).id}/cancel`);

    const titlesFor = async (viewer) =>
      (await viewer.get(`/places/${place.id}`)).events.items.map(({ title }) => title);
    expect(await titlesFor(mara)).toEqual(['Private', 'Day 2', 'Friends', 'Day 90']);
    expect(await titlesFor(friend)).toEqual(['Day 2', 'Friends', 'Day 90']);
    expect(await titlesFor(stranger)).toEqual(['Day 2', 'Day 90']);
    expect(await titlesFor(curator)).toEqual(['Day 2', 'Day 90']);
    expect(await stranger.get(`/places/${place.id}`, HERE)).toMatchObject({
      ...place,
      distanceKm: 0,
      eventCount: 2,
    });

    const { nextCursor } = await mara.get(`/places/${place.id}/events?limit=2`);
    const { items } = await mara.get(`/places/${place.id}/events?cursor=${nextCursor}`);
    expect(items).toMatchObject([{ title: 'Friends' }, { title: 'Day 90' }]);
  });

  test('is added by a curator, in the town of its position', async () => {
    const place = await curator.post('/places', { ...KELLER, name: ' Keller ', note: '' });
    expect(await mara.get(`/places/${place.id}`)).toMatchObject({
      ...KELLER,
      town: 'Saarbrücken',
      note: null,
      partner: false,
    });
  });

  test('takes its events along when it is moved or renamed', async () => {
    const { place, events } = await placeWithEvents();
    await curator.patch(`/places/${place.id}`, { name: 'Gewölbe', lat: 49.443, lng: 6.639 });
    for (const { id } of events) {
      expect(await mara.get(`/events/${id}`)).toMatchObject({
        placeName: 'Gewölbe',
        town: 'Merzig',
        lat: 49.443,
        lng: 6.639,
      });
    }
    expect((await mara.get('/events?q=gewoelbe+merzig')).items).toMatchObject([
      { id: events[1].id },
    ]);
  });

  test('leaves its events its address and position when it is deleted', async () => {
    const { place, events } = await placeWithEvents();
    await curator.delete(`/places/${place.id}`);
    for (const { id } of events) {
      expect(await mara.get(`/events/${id}`)).toMatchObject({
        placeId: null,
        freeAddress: 'Keller, Am Markt 1',
        lat: KELLER.lat,
        lng: KELLER.lng,
        approximate: false,
      });
    }
    await expect(mara.get(`/places/${place.id}`)).rejects.toMatchObject({ status: 404 });
    expect((await mara.get('/places/pins')).items.map(({ id }) => id)).not.toContain(place.id);
  });

  test('is changed by curators only, and only to something valid', async () => {
    const { id } = await server.place();
    for (const [method, path] of [
      ['POST', '/places'],
      ['PATCH', `/places/${id}`],
      ['DELETE', `/places/${id}`],
    ]) {
      expect((await mara.request(method, path, KELLER)).status).toBe(403);
    }
    await expect(curator.patch(`/places/${id}`, { lat: 6.997, lng: 49.235 })).rejects.toMatchObject(
      { fields: { lat: 'outside_region' } },
    );
    await expect(curator.post('/places', { ...KELLER, name: ' ' })).rejects.toMatchObject({
      fields: { name: 'required' },
    });
    await expect(curator.delete(`/places/${randomUUID()}`)).rejects.toMatchObject({ status: 404 });
    expect(await curator.patch(`/places/${id}`, {})).toMatchObject({ lat: 49.235 });
  });
});
