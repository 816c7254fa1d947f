import { DAY } from '@debei/core/time';
import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { publish } from '../support/curation';
import { describeApi } from '../support/use-server';

describeApi('requests to publish', (server) => {
  let made = 0;

  async function requested(fields = {}) {
    const [host, friend, stranger] = [
      await server.member('Mara'),
      await server.member('Jonas'),
      await server.member('Lea'),
    ];
    await server.befriend(host, friend);
    const curator = await server.curator();
    const title = `Open table ${++made}x`;
    const event = await host.post('/events', {
      title,
      startAt: at('2027-06-05 18:00'),
      freeAddress: 'Merzig',
      visibility: 'public-request',
      ...fields,
    });
    const read = async () =>
      (await curator.get('/curation/requests?limit=100')).items.find(({ id }) => id === event.id);
    const decide = (verdict, { revision, reason }, by = curator) =>
      by.post(`/curation/requests/${event.id}/${verdict}`, { revision, reason });
    const listedFor = async (member) =>
      (await member.get(`/events?q=${title}`)).items
        .filter((item) => item.title === title)
        .map(({ id }) => id);
    return {
      host,
      friend,
      stranger,
      curator,
      event,
      path: `/events/${event.id}`,
      read,
      decide,
      listedFor,
    };
  }

  test('approving makes the event itself public', async () => {
    const { host, friend, stranger, curator, event, path, read, listedFor } = await requested({
      description: 'Bring cards',
    });
    expect(await read()).toMatchObject({ description: 'Bring cards', host: { id: host.id } });
    const { requests } = await curator.get('/curation/waiting');
    await publish(curator, event);

    for (const member of [stranger, friend, host])
      expect(await listedFor(member)).toEqual([event.id]);
    expect(await host.get(path)).toMatchObject({ review: 'approved', canEdit: true });
    await expect(curator.patch(path, { showHost: true })).rejects.toMatchObject({ status: 403 });
    expect(await read()).toBeUndefined();
    expect(await curator.get('/curation/waiting')).toMatchObject({ requests: requests - 1 });
  });

  test('an edit after the curator read the request stops the approval', async () => {
    const { host, stranger, path, read, decide, listedFor } = await requested();
    const before = await read();
    await host.patch(path, { description: 'Buy my pills' });
    await expect(decide('approve', before)).rejects.toMatchObject({ code: 'request_changed' });
    expect(await listedFor(stranger)).toEqual([]);
    expect(await read()).toMatchObject({ description: 'Buy my pills' });
  });

  test('two curators at once agree, and a late refusal changes nothing', async () => {
    const { stranger, read, decide, listedFor } = await requested();
    const [request, colleague] = [await read(), await server.curator()];
    const [one, other] = await Promise.all([
      decide('approve', request),
      decide('approve', request, colleague),
    ]);
    expect(other).toEqual(one);
    await expect(decide('decline', request)).rejects.toMatchObject({ code: 'already_decided' });
    expect(await listedFor(stranger)).toEqual([one.copyId]);
  });

  test('a declined event stays with the friends, and its host can ask again', async () => {
    const { host, friend, stranger, path, read, decide, listedFor } = await requested();
    await decide('decline', { ...(await read()), reason: 'Name a venue' });
    expect(await host.get(path)).toMatchObject({
      review: 'declined',
      reviewReason: 'Name a venue',
    });
    expect((await host.get('/activity')).items).toMatchObject([
      { kind: 'declined', quote: 'Name a venue' },
    ]);
    expect(await friend.get(path)).toMatchObject({
      review: null,
      reviewReason: null,
      status: 'active',
    });
    expect(await listedFor(stranger)).toEqual([]);
    expect(await read()).toBeUndefined();
    await host.patch(path, { visibility: 'public-request' });
    expect(await read()).toBeDefined();
  });

  test.each([
    ['withdrawn', 'not_found', ({ host, path }) => host.patch(path, { visibility: 'private' })],
    ['cancelled', 'event_cancelled', ({ host, path }) => host.post(`${path}/cancel`)],
    ['over', 'event_over', () => server.clock.advance(5 * DAY)],
  ])('one that is %s leaves the queue and cannot be approved', async (_state, code, end) => {
    const scene = await requested();
    const request = await scene.read();
    await end(scene);
    expect(await scene.read()).toBeUndefined();
    await expect(scene.decide('approve', request)).rejects.toMatchObject({ code });
  });

  test.each([
    ['cancels', (curator, path) => curator.post(`${path}/cancel`)],
    ['deletes', (curator, path) => curator.delete(path)],
  ])('when a curator %s a meetup, it goes on unpublished', async (_verb, takeDown) => {
    const { host, stranger, curator, event, path, listedFor } = await requested();
    await takeDown(curator, `/events/${await publish(curator, event)}`);
    expect(await listedFor(stranger)).toEqual([]);
    expect(await host.get(path)).toMatchObject({ status: 'active', review: 'declined' });

    await host.patch(path, { visibility: 'public-request' });
    const second = await publish(curator, event);
    expect(await listedFor(stranger)).toEqual([second]);
  });
});
