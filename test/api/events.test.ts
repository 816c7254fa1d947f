import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const plan = { title: 'Barbecue', startAt: at('2027-06-05 18:00') };

describeApi('creating and editing events', (server) => {
  test('a title and a start make a private event whose host is going', async () => {
    const host = await server.member('Mara');
    expect(await host.post('/events', { ...plan, title: '  Barbecue ' })).toMatchObject({
      title: 'Barbecue',
      visibility: 'private',
      host: { id: host.id },
      myAnswer: 'going',
      counts: { going: 1, maybe: 0, no: 0 },
      endAt: null,
      canEdit: true,
    });
  });

  test.each([
    [{ title: '  ' }, { title: 'required' }],
    [{ title: '🎉'.repeat(81) }, { title: 'too_long:80' }],
    [{ title: 'a\0b' }, { title: 'invalid' }],
    [{ description: 'x'.repeat(2001) }, { description: 'too_long:2000' }],
    [{ startAt: 'tomorrow' }, { startAt: 'invalid' }],
    [{ endAt: plan.startAt }, { endAt: 'end_before_start' }],
    [
      { recurrence: 'weekly', recurrenceUntil: '2027-06-05' },
      { recurrenceUntil: 'last_date_before_start' },
    ],
    [{ recurrence: 'weekly', endAt: at('2027-06-13 18:00') }, { endAt: 'too_many_days:7' }],
    [{ placeId: crypto.randomUUID() }, { placeId: 'unknown_place' }],
    [{ groupId: crypto.randomUUID() }, { groupId: 'invalid' }],
  ])('refuses bad input and names the field (%#)', async (input, fields) => {
    const host = await server.member();
    await expect(host.post('/events', { ...plan, ...input })).rejects.toMatchObject({
      status: 400,
      fields,
    });
  });

  test('an edit cannot put the start after the stored end', async () => {
    const host = await server.member();
    const { id } = await host.post('/events', { ...plan, endAt: at('2027-06-05 20:00') });
    const { body } = await host.request('PATCH', `/events/${id}`, {
      startAt: at('2027-06-05 21:00'),
    });
    expect(body.message).toContain('End must be after start');
    expect((await host.get(`/events/${id}`)).startAt).toBe(plan.startAt);
  });

  test('a double tap makes one event, and another host with the same key gets their own', async () => {
    const [host, other] = [await server.member(), await server.member()];
    const input = { ...plan, clientId: 'tap' };
    const [first, second] = await Promise.all([
      host.post('/events', input),
      host.post('/events', input),
    ]);
    expect(second.id).toBe(first.id);
    expect((await other.post('/events', input)).id).not.toBe(first.id);
  });

  test('coordinates are derived again on every save', async () => {
    const [host, place] = [await server.member(), await server.place()];
    const event = await host.post('/events', { ...plan, placeId: place.id });
    expect(event).toMatchObject({ lat: place.lat, placeName: place.name, approximate: false });
    const edit = (changes) => host.patch(`/events/${event.id}`, changes);
    expect(await edit({ title: 'Picnic' })).toMatchObject({ placeId: place.id, lat: place.lat });
    expect(await edit({ freeAddress: '66663' })).toMatchObject({
      placeId: null,
      town: 'Merzig',
      approximate: true,
    });
    expect(await edit({ freeAddress: 'bei uns im Garten' })).toMatchObject({
      town: null,
      lat: null,
      distanceKm: null,
    });
    expect(await edit({ placeId: place.id })).toMatchObject({ freeAddress: null, lat: place.lat });
    expect(await edit({ placeId: null })).toMatchObject({ place: null, lat: null });
  });

  test('a refused invitee leaves no event behind', async () => {
    const [host, stranger] = [await server.member(), await server.member()];
    await expect(
      host.post('/events', { ...plan, inviteeIds: [stranger.id] }),
    ).rejects.toMatchObject({ code: 'not_friends' });
    expect(await server.stores.events.byKey('hostId', [host.id])).toEqual([]);
  });

  test('only curators publish and recommend, and public events have no host', async () => {
    const [member, curator, colleague] = [
      await server.member(),
      await server.curator(),
      await server.curator(),
    ];
    for (const input of [{ visibility: 'public' }, { recommended: true }]) {
      await expect(member.post('/events', { ...plan, ...input })).rejects.toMatchObject({
        status: 403,
      });
    }
    const event = await curator.post('/events', { ...plan, visibility: 'public' });
    expect(event).toMatchObject({ hostId: null, myAnswer: null });
    await expect(member.patch(`/events/${event.id}`, { title: 'Mine' })).rejects.toMatchObject({
      status: 403,
    });
    expect(await colleague.patch(`/events/${event.id}`, { recommended: true })).toMatchObject({
      recommended: true,
    });
    expect(await member.get(`/events/${event.id}`)).toMatchObject({
      recommended: true,
      canEdit: false,
    });
    await curator.delete(`/events/${event.id}`);
    await expect(member.get(`/events/${event.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('a public request is stored for friends, and a curator may only read it', async () => {
    const [host, curator] = [await server.member(), await server.curator()];
    const event = await host.post('/events', { ...plan, visibility: 'public-request' });
    expect(event).toMatchObject({ visibility: 'friends', review: 'pending' });
    expect(await curator.get(`/events/${event.id}`)).toMatchObject({
      attendees: [],
      canTakePart: false,
    });
    await expect(
      curator.post(`/events/${event.id}/rsvp`, { answer: 'going' }),
    ).rejects.toMatchObject({ status: 403 });
    await host.patch(`/events/${event.id}`, { visibility: 'private' });
    await expect(curator.get(`/events/${event.id}`)).rejects.toMatchObject({ status: 404 });
  });
});
