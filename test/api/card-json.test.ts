import { recommendedCard } from '@debei/core/schemas/discover';
import { eventCard } from '@debei/core/schemas/event';
import { expect, test } from 'vitest';
import { describeApi } from '../support/use-server';

describeApi('cards that share their JSON', (server) => {
  test("are whole, hold each viewer's own part, and follow a renamed venue", async () => {
    const place = await server.place();
    const title = 'A "quoted" \\ title 🎉';
    const { id } = await server.publicEvent({ title, place, recommended: true });
    const [going, curator] = [await server.member(), await server.curator()];
    // The two ids start alike, as a few do among 100,000 members.
    const other = await server.member('Other', { id: going.id.slice(0, 8) + curator.id.slice(8) });
    await going.post(`/events/${id}/rsvp`, { answer: 'going' });

    const [mine] = (await going.get('/events', { 'Geo-Position': `${place.lat};${place.lng}` }))
      .items;
    expect(eventCard.strict().parse(mine)).toMatchObject({
      title,
      myAnswer: 'going',
      distanceKm: 0,
    });
    const [theirs] = (await other.get('/events/recommended')).items;
    expect(recommendedCard.strict().parse(theirs)).toMatchObject({
      myAnswer: null,
      distanceKm: null,
      score: 3,
    });

    await curator.patch(`/places/${place.id}`, { name: 'Neue Werft' });
    expect((await other.get('/events')).items).toMatchObject([{ placeName: 'Neue Werft' }]);
  });
});
