import { addDays } from '@debei/core/time';
import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const titlesOf = ({ items }) => items.map(({ title }) => title);

describeApi("the desk's list", (server) => {
  test('finds far, cancelled and recently past events, but no member’s', async () => {
    const curator = await server.curator();
    const place = await server.place({ name: 'Mühlenstraße 1' });
    await server.publicEvents(
      [
        { title: 'Next year', startAt: at('2028-03-01 20:00'), recommended: true },
        { title: 'Tomorrow', startAt: at('2027-06-02 20:00') },
        {
          title: 'Called off',
          startAt: at('2027-06-10 20:00'),
          status: 'cancelled',
          recommended: true,
        },
        { title: 'In April', startAt: at('2027-04-20 20:00'), recommended: true },
        { title: 'Yesterday', startAt: at('2027-05-31 20:00') },
        { title: 'Fridays', startAt: at('2027-01-01 20:00'), recurrence: 'weekly' },
        { title: 'Long ago', startAt: at('2027-01-10 20:00') },
        { title: 'Long called off', startAt: at('2027-01-10 20:00'), status: 'cancelled' },
      ].map((event) => ({ ...event, place })),
    );
    const host = await server.member();
    await host.post('/events', {
      title: 'Mine',
      startAt: at('2027-06-03 20:00'),
      placeId: place.id,
      visibility: 'public-request',
    });
    const found = async (query = '') =>
      titlesOf(await curator.get(`/curation/events?q=MUEHLENSTRASSE${query}`));

    expect(await found()).toEqual([
      'Tomorrow',
      'Fridays',
      'Called off',
      'Next year',
      'Yesterday',
      'In April',
    ]);
    expect(await found('&only=recommended')).toEqual(['Next year']);
    expect(await found('&only=cancelled')).toEqual(['Called off']);
    expect(await found('&only=past')).toEqual(['Yesterday', 'In April']);
    // Punctuation beside words is passed over, and is no wildcard.
    expect(await found(' %25')).toEqual(await found());
    expect(await found(' To%25ow')).toEqual([]);
  });

  test('finds a series that is on a long break', async () => {
    const curator = await server.curator();
    await server.publicEvent({
      title: 'Winter choir',
      startAt: at('2027-03-01 19:00'),
      recurrence: 'weekly',
      skippedDates: Array.from({ length: 30 }, (_, week) => addDays('2027-03-08', week * 7)),
    });
    expect(titlesOf(await curator.get('/curation/events?q=choir'))).toEqual(['Winter choir']);
  });

  test('follows an event that is cancelled and then deleted', async () => {
    const curator = await server.curator();
    const { id } = await server.publicEvent({ title: 'Regatta' });
    const found = async () => (await curator.get('/curation/events?q=regatta')).items;
    expect(await found()).toMatchObject([{ id, status: 'active' }]);
    await curator.post(`/events/${id}/cancel`);
    expect(await found()).toMatchObject([{ id, status: 'cancelled' }]);
    await curator.delete(`/events/${id}`);
    expect(await found()).toEqual([]);
  });

  test('pages through equal starts without a gap or a repeat', async () => {
    const curator = await server.curator();
    const events = await server.publicEvents(
      Array.from({ length: 23 }, (_, index) => ({
        title: 'Flea market',
        startAt: at(index % 2 ? '2027-06-05 10:00' : '2027-05-22 10:00'),
        status: index % 3 ? 'active' : 'cancelled',
      })),
    );
    const ids = [];
    let cursor = '';
    do {
      const page = await curator.get(`/curation/events?q=flea&limit=5&cursor=${cursor}`);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids.sort()).toEqual(events.map(({ id }) => id).sort());
    await expect(curator.get('/curation/events?cursor=nonsense')).rejects.toMatchObject({
      fields: { cursor: 'invalid' },
    });
  });
});

describeApi('what only curators may do', (server) => {
  test('every route for curators refuses members and visitors', async () => {
    const member = await server.member();
    const routes = server.routes.filter(({ method }) => method !== 'HEAD');
    const marked = routes.filter(({ config }) => config?.access === 'curator');
    const expected = routes.filter(
      ({ url, method }) =>
        /^\/api\/(curation|imports)/.test(url) ||
        (url.startsWith('/api/places') && method !== 'GET'),
    );
    expect(expected.length).toBeGreaterThan(12);
    expect(marked).toEqual(expect.arrayContaining(expected));
    for (const { method, url } of marked) {
      const path = url.replace('/api', '').replace(/:\w+/g, member.id);
      expect((await member.request(method, path)).status, `${method} ${url}`).toBe(403);
      expect((await server.anonymous.request(method, path)).status, `${method} ${url}`).toBe(401);
    }
  });

  test('no member can set role, recommended, public or a review', async () => {
    const member = await server.member();
    const draft = { title: 'Mine', startAt: at('2027-06-05 18:00') };
    const own = await member.post('/events', { ...draft, visibility: 'public-request' });
    const listed = await server.publicEvent();

    for (const fields of [{ visibility: 'public' }, { recommended: true }]) {
      expect((await member.request('POST', '/events', { ...draft, ...fields })).status).toBe(403);
      for (const { id } of [own, listed])
        expect((await member.request('PATCH', `/events/${id}`, fields)).status).toBe(403);
    }
    expect((await member.request('DELETE', `/events/${listed.id}`)).status).toBe(403);
    await member.request('PATCH', `/events/${own.id}`, { review: 'approved' });
    await member.request('PATCH', '/me', { role: 'curator' });

    expect(await member.get('/me')).toMatchObject({ role: 'member' });
    expect(await member.get(`/events/${own.id}`)).toMatchObject({
      visibility: 'friends',
      review: 'pending',
      recommended: false,
    });
  });
});
