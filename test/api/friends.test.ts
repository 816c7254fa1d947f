import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Member } from '../support/arrange';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const ask = (from: Member, to: Member) => from.post('/friends/requests', { username: to.username });
const list = async (member: Member, path: string) => (await member.get(path)).items;
const friendsOf = async (member: Member) =>
  (await list(member, '/friends')).map(({ displayName }) => displayName);
const requestsOf = async (member: Member) =>
  (await list(member, '/friends/requests')).map(
    ({ direction, person }) => `${direction} ${person.displayName}`,
  );

afterEach(() => vi.restoreAllMocks());

describeApi('friends', (server) => {
  const pair = async () => [await server.member('Mara'), await server.member('Jonas')] as const;
  async function friends() {
    const [mara, jonas] = await pair();
    await server.befriend(mara, jonas);
    return [mara, jonas] as const;
  }
  const plan = (host: Member, fields = {}) =>
    host.post('/events', {
      title: 'Dinner',
      category: 'food',
      startAt: at('2027-06-05 18:00'),
      ...fields,
    });
  const go = (member: Member, { id }) => member.post(`/events/${id}/rsvp`, { answer: 'going' });

  describe('requests', () => {
    it('finds a username as people type it, notifies once, and makes friends on accepting', async () => {
      const [mara, jonas] = await pair();
      const notices = server.watchNotices();
      const socket = await jonas.connect();
      const request = await mara.post('/friends/requests', {
        username: ` @${jonas.username.toUpperCase()} `,
      });
      expect(request).toMatchObject({
        requesterId: mara.id,
        addresseeId: jonas.id,
        status: 'pending',
      });
      expect(await ask(mara, jonas)).toEqual(request);
      expect(notices()).toMatchObject([
        { userIds: [jonas.id], notice: { kind: 'friendRequest', actorId: mara.id } },
      ]);
      await expect
        .poll(() => socket.heard('stale'))
        .toEqual([{ topic: 'friends' }, { topic: 'news' }]);
      expect(await requestsOf(mara)).toEqual(['outgoing Jonas']);
      expect(await requestsOf(jonas)).toEqual(['incoming Mara']);
      expect(await friendsOf(mara)).toEqual([]);

      const accept = () => jonas.post(`/friends/requests/${request.id}/accept`);
      expect([await accept(), await accept()]).toMatchObject([
        { status: 'accepted' },
        { status: 'accepted' },
      ]);
      expect(await list(mara, '/friends')).toEqual([
        {
          id: jonas.id,
          username: jonas.username,
          displayName: 'Jonas',
          avatarUrl: null,
          availability: null,
        },
      ]);
      expect(await friendsOf(jonas)).toEqual(['Mara']);
      expect([await requestsOf(mara), await requestsOf(jonas)]).toEqual([[], []]);
      socket.close();
    });

    it('names what is wrong with a username', async () => {
      const mara = await server.member('Mara');
      const suspended = await server.member('Troll', { suspendedAt: server.clock.now() });
      const send = (username: string) =>
        expect(mara.post('/friends/requests', { username })).rejects;
      await send(' @ ').toMatchObject({ fields: { username: 'required' } });
      await send('nobody.here').toMatchObject({ status: 404, code: 'unknown_username' });
      await send('%').toMatchObject({ code: 'unknown_username' });
      await send(suspended.username).toMatchObject({ code: 'unknown_username' });
      await send(mara.username).toMatchObject({ code: 'thats_you' });
    });

    it('makes friends of crossed requests, also at the same moment', async () => {
      const [mara, jonas] = await pair();
      const replies = await Promise.all([ask(mara, jonas), ask(jonas, mara)]);
      expect(replies.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
      expect([await friendsOf(mara), await friendsOf(jonas)]).toEqual([['Jonas'], ['Mara']]);
    });

    it('declines silently, and asking again reaches nobody', async () => {
      const [mara, jonas] = await pair();
      const request = await ask(mara, jonas);
      const before = await list(mara, '/friends/requests');
      const notices = server.watchNotices();
      const markStale = vi.spyOn(server.ctx.live, 'markStale');

      await jonas.post(`/friends/requests/${request.id}/decline`);
      expect(markStale.mock.calls.flatMap(([userIds]) => userIds)).toEqual([jonas.id]);
      expect(await list(mara, '/friends/requests')).toEqual(before);
      expect(await ask(mara, jonas)).toEqual(request);
      await mara.delete(`/friends/requests/${request.id}`);
      expect(await ask(mara, jonas)).toEqual(request);
      expect([await requestsOf(jonas), notices()]).toEqual([[], []]);

      expect(await ask(jonas, mara)).toMatchObject({ status: 'accepted' });
    });

    it('withdraws a request, and a new one shows without a second notice', async () => {
      const [mara, jonas] = await pair();
      const { id } = await ask(mara, jonas);
      const notices = server.watchNotices();
      await mara.delete(`/friends/requests/${id}`);
      expect([await requestsOf(mara), await requestsOf(jonas)]).toEqual([[], []]);
      await expect(jonas.post(`/friends/requests/${id}/accept`)).rejects.toMatchObject({
        status: 404,
      });
      await ask(mara, jonas);
      expect([await requestsOf(jonas), notices()]).toEqual([['incoming Mara'], []]);
    });

    it('lets only the one asked answer, and only the one asking withdraw', async () => {
      const [mara, jonas] = await pair();
      const stranger = await server.member('Lea');
      const path = `/friends/requests/${(await ask(mara, jonas)).id}`;
      for (const [member, method, action] of [
        [mara, 'POST', '/accept'],
        [mara, 'POST', '/decline'],
        [jonas, 'DELETE', ''],
        [stranger, 'POST', '/accept'],
        [stranger, 'DELETE', ''],
      ] as const) {
        expect((await member.request(method, path + action)).status).toBe(404);
      }
      expect(await requestsOf(jonas)).toEqual(['incoming Mara']);
    });

    it('gives each member a link that leads to their name and picture only', async () => {
      const mara = await server.member('Mara', { username: 'mara.k' });
      const jonas = await server.member('Jonas');
      expect((await mara.get('/friends/code')).url).toBe(`${server.url}/u/mara.k`);
      expect(await jonas.get('/people/Mara.K')).toEqual({
        id: mara.id,
        username: 'mara.k',
        displayName: 'Mara',
        avatarUrl: null,
      });
      await expect(server.anonymous.get('/people/mara.k')).rejects.toMatchObject({ status: 401 });
    });
  });

  describe('unfriending', () => {
    it("takes each out of the other's coming events for friends, and tells open screens", async () => {
      const [mara, jonas] = await friends();
      const lea = await server.member('Lea');
      await server.befriend(mara, lea);
      const hers = await plan(mara, { visibility: 'friends' });
      const past = await plan(mara, { visibility: 'friends', startAt: at('2027-06-01 18:00') });
      const invited = await plan(mara, { inviteeIds: [jonas.id] });
      const his = await plan(jonas, { visibility: 'friends' });
      await Promise.all([
        go(jonas, hers),
        go(jonas, past),
        go(jonas, invited),
        go(mara, his),
        go(lea, hers),
      ]);
      server.clock.set(at('2027-06-02 12:00'));
      const [hisSocket, leasSocket] = [await jonas.connect(), await lea.connect()];

      await mara.delete(`/friends/${jonas.id}`);
      expect([await friendsOf(mara), await friendsOf(jonas)]).toEqual([['Lea'], []]);
      await expect(jonas.get(`/events/${hers.id}`)).rejects.toMatchObject({ status: 404 });
      const going = async (host: Member, { id }) => (await host.get(`/events/${id}`)).counts.going;
      expect([await going(mara, hers), await going(jonas, his)]).toEqual([2, 1]);
      expect([await going(mara, past), await going(mara, invited)]).toEqual([2, 2]);
      await expect.poll(() => hisSocket.heard('stale')).toContainEqual({ topic: 'event' });
      await expect.poll(() => leasSocket.heard('stale')).toEqual([{ topic: 'event', id: hers.id }]);
      expect(await ask(jonas, mara)).toMatchObject({ status: 'pending' });
      for (const socket of [hisSocket, leasSocket]) socket.close();
    });
  });

  describe('blocking', () => {
    it('ends the friendship, and looks like a deleted account to them', async () => {
      const [mara, jonas] = await friends();
      await mara.put(`/blocks/${jonas.id}`);
      await mara.put(`/blocks/${jonas.id}`);
      const notices = server.watchNotices();
      expect([await friendsOf(mara), await friendsOf(jonas)]).toEqual([[], []]);
      expect([await list(mara, '/blocks'), await list(jonas, '/blocks')]).toMatchObject([
        [{ id: jonas.id }],
        [],
      ]);

      const unknown = { code: 'unknown_username' };
      await expect(jonas.get(`/people/${mara.username}`)).rejects.toMatchObject(unknown);
      await expect(ask(jonas, mara)).rejects.toMatchObject(unknown);
      expect([await requestsOf(jonas), await requestsOf(mara), notices()]).toEqual([[], [], []]);
      await expect(ask(mara, jonas)).rejects.toMatchObject({ code: 'person_blocked' });

      await mara.delete(`/blocks/${jonas.id}`);
      expect([await list(mara, '/blocks'), await friendsOf(mara)]).toEqual([[], []]);
      expect(await ask(mara, jonas)).toMatchObject({ status: 'pending' });
    });

    it('closes a request in either direction', async () => {
      const [mara, jonas] = await pair();
      const lea = await server.member('Lea');
      await ask(jonas, mara);
      await ask(mara, lea);
      const markStale = vi.spyOn(server.ctx.live, 'markStale');
      await mara.put(`/blocks/${jonas.id}`);
      await mara.put(`/blocks/${lea.id}`);
      expect(markStale.mock.calls.flatMap(([userIds]) => userIds)).not.toContain(jonas.id);
      expect(await Promise.all([mara, jonas, lea].map(requestsOf))).toEqual([[], [], []]);
      await expect(ask(lea, mara)).rejects.toMatchObject({ status: 404 });
      expect(await friendsOf(mara)).toEqual([]);
    });

    it("ends open invitations between the two, and their place at each other's events", async () => {
      const [mara, jonas] = await friends();
      const concert = await server.publicEvent();
      const hers = await plan(mara, { inviteeIds: [jonas.id] });
      const open = await plan(jonas, { inviteeIds: [mara.id] });
      const answered = await plan(jonas, { inviteeIds: [mara.id] });
      await jonas.post(`/events/${concert.id}/guests`, { inviteeIds: [mara.id] });
      await Promise.all([go(jonas, hers), go(mara, answered)]);

      await mara.put(`/blocks/${jonas.id}`);
      await expect(mara.get(`/events/${open.id}`)).rejects.toMatchObject({ status: 404 });
      expect(await mara.get(`/events/${concert.id}`)).toMatchObject({ invitedBy: null });
      await expect(mara.get(`/events/${answered.id}`)).rejects.toMatchObject({ status: 404 });
      expect(await mara.get(`/events/${hers.id}`)).toMatchObject({
        counts: { going: 1 },
        unanswered: [],
      });
      await mara.delete(`/blocks/${jonas.id}`);
      await expect(jonas.get(`/events/${hers.id}`)).rejects.toMatchObject({ status: 404 });
    });

    it('wins over an acceptance at the same moment', async () => {
      const [mara, jonas] = await pair();
      const { id } = await ask(mara, jonas);
      await Promise.all([
        jonas.request('POST', `/friends/requests/${id}/accept`),
        mara.put(`/blocks/${jonas.id}`),
      ]);
      expect(await friendsOf(jonas)).toEqual([]);
    });

    it('refuses oneself and nobody', async () => {
      const mara = await server.member('Mara');
      await expect(mara.put(`/blocks/${mara.id}`)).rejects.toMatchObject({ code: 'thats_you' });
      await expect(mara.put(`/blocks/${crypto.randomUUID()}`)).rejects.toMatchObject({
        status: 404,
      });
    });
  });
});
