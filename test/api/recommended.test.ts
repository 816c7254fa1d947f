import { DAY } from '@debei/core/time';
import { beforeAll, expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const HERE = { 'Geo-Position': '49.235;6.997' };
const titles = ({ items }) => items.map(({ title }) => title).join(' ');

describeApi('the ranking', (server) => {
  const fan = (fields = {}) =>
    server.member('Mara', { personalise: true, interests: ['concert'], ...fields });
  let events;

  beforeAll(async () => {
    const partner = await server.place({ lat: 49.314, lng: 6.752, partner: true });
    events = await server.publicEvents(
      [
        ['A', true, 'concert', 49.3696, 6.997, '20'],
        ['B', true, 'concert', 49.3702, 6.997, '05'],
        ['C', true, 'festival', 49.3696, 6.997, '04'],
        ['D', false, 'concert', 49.235, 6.997, '02'],
        ['E', true, 'theatre', 49.443, 6.639, '03'],
        ['F', false, 'concert', null, null, '06'],
        ['G', false, 'sport', 49.235, 7.197, '01'],
        ['H', false, 'food', 49.314, 6.752, '07', partner.id],
      ].map(([title, recommended, category, lat, lng, day, placeId = null]) => ({
        title,
        recommended,
        category,
        lat,
        lng,
        placeId,
        startAt: at(`2027-06-${day} 19:00`),
      })),
    );
  });

  test('goes by score, then start, and says why', async () => {
    const { items } = await (await fan()).get('/events/recommended', HERE);
    expect(
      items.map((card) => [card.title, card.distanceKm?.toFixed(3), card.score, ...card.reasons]),
    ).toEqual([
      ['A', '14.967', 6, 'pick', 'interest', 'nearby'],
      ['B', '15.034', 5, 'pick', 'interest'],
      ['C', '14.967', 4, 'pick', 'nearby'],
      ['D', '0.000', 3, 'interest', 'nearby'],
      ['E', '34.752', 3, 'pick'],
      ['F', undefined, 2, 'interest'],
      ['G', '14.521', 1, 'nearby'],
    ]);
  });

  test('counts only picks with personalisation off, and still gives distances', async () => {
    const page = await (await fan({ personalise: false })).get('/events/recommended', HERE);
    expect(titles(page)).toBe('E C B A');
    expect(page.items[3]).toMatchObject({
      score: 3,
      reasons: ['pick'],
      distanceKm: expect.closeTo(14.967),
    });
  });

  test('gives no point for distance with no origin, or far from Saarland', async () => {
    const mara = await fan();
    expect(titles(await mara.get('/events/recommended'))).toBe('B A E C D F');
    const inNewYork = await mara.get('/events/recommended', { 'Geo-Position': '40.7;-74' });
    expect(titles(inNewYork)).toBe('B A E C D F');
  });

  test('measures from the device, else from the home town', async () => {
    const mara = await fan({ homeLat: 49.443, homeLng: 6.639 });
    expect(titles(await mara.get('/events/recommended', HERE))).toBe('A B C D E F G');
    const { items } = await mara.get('/events/recommended');
    expect(items[2]).toMatchObject({ title: 'E', score: 4, distanceKm: 0 });
  });

  test('is the same through pages of any size', async () => {
    const mara = await fan();
    const first = await mara.get('/events/recommended?limit=4', HERE);
    const second = await mara.get(`/events/recommended?limit=3&cursor=${first.nextCursor}`, HERE);
    expect([titles(first), titles(second), second.nextCursor]).toEqual(['A B C D', 'E F G', null]);
  });

  test('ignores friends, popularity and partners', async () => {
    const [mara, jonas] = [await fan(), await server.member('Jonas')];
    await server.befriend(mara, jonas);
    for (const { id } of events.slice(-2))
      await jonas.post(`/events/${id}/rsvp`, { answer: 'going' });
    const page = await mara.get('/events/recommended', HERE);
    expect(titles(page)).toBe('A B C D E F G');
    expect(page.items[6]).toMatchObject({ score: 1, friendsGoing: [{ displayName: 'Jonas' }] });
  });

  test('follows a change of interests at once', async () => {
    const mara = await fan();
    await mara.patch('/me', { interests: ['food'] });
    expect(titles(await mara.get('/events/recommended', HERE))).toBe('C A E B H G D');
  });

  test('drops what has ended', async () => {
    server.clock.advance(5 * DAY);
    expect(titles(await (await fan()).get('/events/recommended', HERE))).toBe('A F');
  });

  test('can be previewed by a curator, and by nobody else', async () => {
    const curator = await server.curator();
    const preview = '/events/recommended?town=merzig&interests=theatre,food';
    const page = await curator.get(preview, HERE);
    expect(titles(page)).toBe('E C B A H');
    expect(page.items[0].score).toBe(6);
    expect(page.items[0].distanceKm).toBeLessThan(5);
    await expect(curator.get('/events/recommended?town=Atlantis')).rejects.toMatchObject({
      fields: { town: 'invalid' },
    });
    await expect((await fan()).get(preview)).rejects.toMatchObject({ status: 403 });
  });
});
