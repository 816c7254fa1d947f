import { APPROVAL_LINE } from '@debei/core/chat/approval-line';
import { DAY } from '@debei/core/time';
import { expect, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { at } from '../support/clock';
import { publish } from '../support/curation';
import { memberWithPhone } from '../support/phones';
import { uploadPicture } from '../support/pictures';
import { describeApi } from '../support/use-server';

describeApi('open meetups', (server) => {
  const startAt = at('2027-06-05 18:00');
  const going = { answer: 'going' };
  const idsOf = (people) => people.map(({ id }) => id).sort();
  const said = async (reader, path) => textsOf((await reader.get(`${path}/messages`)).items);
  const metBy = async (member) => idsOf((await member.get('/friends/met')).items);
  const isListed = async (reader, id, query = '') =>
    idsOf((await reader.get(`/events?limit=100${query}`)).items).includes(id);

  async function meetup(fields = {}) {
    const [host, early, curator] = [
      await server.member('Mara'),
      await server.member('Jonas'),
      await server.curator(),
    ];
    const [finn, lea] = [
      await memberWithPhone(server, 'Finn', { interests: ['games', 'food'] }),
      await server.member('Lea', { interests: ['games', 'sport'] }),
    ];
    const event = await chatAmong(server, host, [early], {
      startAt,
      visibility: 'public-request',
      description: 'Call 0681 123',
      ...fields,
    });
    await say(host, event, 'The key is under the mat');
    await publish(curator, event);
    return { ...event, host, early, curator, finn, lea };
  }

  test('host and newcomers share one guest list and one chat, from the approval on', async () => {
    const { host, early, finn, lea, path, ...event } = await meetup();
    for (const newcomer of [finn, lea]) await newcomer.post(`${path}/rsvp`, going);
    await server.runJobs();
    expect(
      JSON.stringify([
        await finn.get('/chats'),
        await finn.get(`${path}/messages?after=0`),
        server.push.pushes,
      ]),
    ).not.toContain('mat"');
    expect(await finn.get(`${path}/chat`)).toMatchObject({ unread: 0 });

    await say(finn, event, 'Hello');
    expect(await said(lea, path)).toEqual([APPROVAL_LINE.de, 'Hello']);
    await early.delete(`${path}/rsvp`);
    await early.post(`${path}/rsvp`, going);
    for (const insider of [host, early])
      expect(await said(insider, path)).toEqual([
        'The key is under the mat',
        APPROVAL_LINE.de,
        'Hello',
      ]);
    expect(idsOf((await host.get(path)).attendees)).toEqual(idsOf([host, early, finn, lea]));
    expect(await lea.get(path)).toMatchObject({
      counts: { going: 4 },
      attendees: [{ id: lea.id }],
    });
  });

  test('a guest who was blocked before the approval comes back as a newcomer', async () => {
    const [host, former] = [await server.member(), await server.member()];
    const event = await chatAmong(server, host, [former], {
      startAt,
      recurrence: 'weekly',
      visibility: 'public-request',
    });
    server.clock.advance(7 * DAY);
    await host.put(`/blocks/${former.id}`);
    await say(host, event, 'The key is under the mat');
    await publish(await server.curator(), event);
    await host.delete(`/blocks/${former.id}`);
    await former.post(`${event.path}/rsvp`, going);
    expect(await said(former, event.path)).toEqual([APPROVAL_LINE.de]);
  });

  test('a move among friends is not told to newcomers, however late its line is written', async () => {
    const [host, friend, finn] = [
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    const { id, path } = await chatAmong(server, host, [friend], {
      visibility: 'public-request',
      freeAddress: 'Heimweg 3, Merzig',
    });
    await host.patch(path, { placeId: (await server.place()).id });
    await publish(await server.curator(), { id });
    await finn.post(`${path}/rsvp`, going);
    await server.runJobs();
    expect(await said(finn, path)).toEqual([APPROVAL_LINE.de]);
  });

  test('the host chooses whether strangers see their name', async () => {
    const { host, early, finn, path } = await meetup();
    await finn.post(`${path}/rsvp`, going);
    const { token } = await finn.post(`${path}/invite-link`);
    await host.patch(path, { startAt: at('2027-06-06 18:00'), title: 'Renamed' });
    await server.runJobs();
    for (const address of [
      path,
      '/calendar?from=2027-06-01&to=2027-06-30',
      '/activity',
      '/me/export',
      `/invites/${token}`,
      `/blocks/${host.id}/effects`,
    ])
      expect(JSON.stringify(await finn.get(address)), address).not.toMatch(
        new RegExp(`${host.id}|Mara`),
      );
    expect((await early.get(path)).host.id).toBe(host.id);
    await host.patch(path, { showHost: true });
    expect((await finn.get(path)).host.id).toBe(host.id);
  });

  test.each([
    [{ startAt: at('2027-06-06 15:00') }, true],
    [{ description: null }, true],
    [{ description: 'Call' }, false],
    [{ title: 'Buy pills' }, false],
    [{ freeAddress: 'Call 0681 456' }, false],
  ])('after %o it is in the catalogue: %s', async (changes, stays) => {
    const { id, host, curator, finn, lea, path } = await meetup();
    await finn.post(`${path}/rsvp`, going);
    await curator.patch(path, { recommended: true });
    await host.patch(path, changes);
    expect(await isListed(lea, id)).toBe(stays);
    expect((await lea.request('GET', path)).status).toBe(stays ? 200 : 404);
    expect(await finn.get(path)).toMatchObject({ ...changes, attendees: [{ id: finn.id }] });
    if (!stays) await publish(curator, { id });
    expect(await isListed(lea, id)).toBe(true);
  });

  test('a picture, or an address for one date, waits for a curator; a listed venue does not', async () => {
    const { id, host, curator, lea, path } = await meetup({ recurrence: 'weekly' });
    await host.patch(path, { placeId: (await server.place()).id });
    expect(await isListed(lea, id)).toBe(true);
    await host.patch(path, { picture: await uploadPicture(host) });
    expect(await isListed(lea, id)).toBe(false);
    await publish(curator, { id });
    await host.patch(`${path}/dates/2027-06-12`, { freeAddress: 'Call me' });
    expect(await isListed(lea, id)).toBe(false);
  });

  test('only its guests read why it was cancelled', async () => {
    const { host, finn, lea, path } = await meetup();
    await finn.post(`${path}/rsvp`, going);
    await host.post(`${path}/cancel`, { reason: 'Call 0681 456' });
    const reasons = [host, finn, lea, server.anonymous].map(
      async (reader) => (await reader.get(path)).cancelReason,
    );
    expect(await Promise.all(reasons)).toEqual(['Call 0681 456', 'Call 0681 456', null, null]);
  });

  test('a guest who was removed after a date is offered to nobody, and reads no reason', async () => {
    const { host, early, finn, lea, path } = await meetup({ recurrence: 'weekly' });
    for (const guest of [finn, lea])
      await guest.post(`${path}/rsvp`, { ...going, openToMeet: true });
    server.clock.advance(5 * DAY);
    await host.delete(`${path}/guests/${finn.id}`);
    expect(await metBy(host)).toEqual(idsOf([early, lea]));
    expect(await metBy(lea)).toEqual([]);

    await host.post(`${path}/cancel`, { reason: 'Call 0681 456' });
    expect(await finn.get(`${path}?occurrenceDate=2027-06-05`)).toMatchObject({
      myAnswer: 'going',
      cancelReason: null,
    });
  });

  test('an unnamed host who turns it into a poll can remind guests to vote', async () => {
    const { host, early, path } = await meetup();
    await early.delete(`${path}/rsvp`);
    await host.patch(path, {
      visibility: 'private',
      dateOptions: [startAt, at('2027-06-06 18:00')],
    });
    await host.post(`${path}/nudge`, {});
    expect((await early.get('/activity')).items[0]).toMatchObject({
      actor: null,
      body: 'The host would like to know when you can.',
    });
  });

  test('only the host lets a removed guest back in', async () => {
    const { host, finn, lea, path } = await meetup();
    await server.befriend(finn, lea);
    await finn.post(`${path}/rsvp`, going);
    await host.delete(`${path}/guests/${finn.id}`);
    await lea.post(`${path}/guests`, { inviteeIds: [finn.id] });
    await expect(finn.post(`${path}/rsvp`, going)).rejects.toMatchObject({ code: 'forbidden' });
    expect(await finn.get(path)).toMatchObject({ canTakePart: false, myAnswer: null });
  });

  test('those open to meet see each other, and others see how many', async () => {
    const { finn, lea, early: other } = await meetup();
    const { id } = await server.publicEvent();
    const path = `/events/${id}`;
    await other.post(`${path}/rsvp`, going);
    expect(await isListed(other, id, '&meetPeople=true')).toBe(false);
    for (const guest of [finn, lea])
      await guest.post(`${path}/rsvp`, { ...going, openToMeet: true });

    expect(await finn.post(`${path}/rsvp`, going)).toMatchObject({
      openToMeet: true,
      attendees: [{ id: finn.id }, { id: lea.id, sharedInterests: ['games'] }],
    });
    expect(await other.get(path)).toMatchObject({
      openToMeet: false,
      openToMeetCount: 2,
      attendees: [{ id: other.id }],
    });
    expect(await isListed(other, id, '&meetPeople=true')).toBe(true);
    expect(await isListed(other, id, '&meetPeople=true&friendsGoing=true')).toBe(false);

    await lea.post(`${path}/rsvp`, { answer: 'maybe' });
    expect(await lea.post(`${path}/rsvp`, going)).toMatchObject({
      openToMeet: false,
      openToMeetCount: 1,
      attendees: [{ id: lea.id }],
    });
  });

  test('afterwards, each is offered those whom they could see', async () => {
    const { host, early, finn, lea, path } = await meetup();
    for (const guest of [finn, lea])
      await guest.post(`${path}/rsvp`, { ...going, openToMeet: true });
    expect(await metBy(finn)).toEqual([]);
    server.clock.advance(5 * DAY);
    expect(await metBy(finn)).toEqual([lea.id]);
    expect(await metBy(early)).toEqual([]);
    expect(await metBy(host)).toEqual(idsOf([early, finn, lea]));

    await host.delete(`/friends/met/${early.id}`);
    await host.post('/friends/requests', { username: finn.username });
    await lea.put(`/blocks/${host.id}`);
    expect(await metBy(host)).toEqual([]);
  });

  test('a plan can lead only to a public event', async () => {
    const { id, finn, lea } = await meetup();
    const plan = await finn.post('/events', { title: 'Before', startAt, leadsToId: id });
    expect(plan).toMatchObject({ leadsToId: id, visibility: 'private' });
    await expect(
      lea.post('/events', { title: 'Before', startAt, leadsToId: plan.id }),
    ).rejects.toMatchObject({ fields: { leadsToId: 'invalid' } });
  });
});
