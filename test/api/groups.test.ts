import { LIMITS } from '@debei/core/limits';
import { MINUTE } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { expect, it } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const { green, pink } = GROUP_COLORS;

describeApi('groups', (server) => {
  /** Mara's group, which Jonas joined before Lea. Those two are not friends. */
  async function kickers() {
    const [mara, jonas, lea] = await Promise.all(
      ['Mara', 'Jonas', 'Lea'].map((name) => server.member(name)),
    );
    await server.befriend(mara, jonas, lea);
    const { id } = await mara.post('/groups', {
      name: ' Kickers ',
      color: green.toLowerCase(),
      memberIds: [jonas.id, jonas.id, mara.id],
    });
    server.clock.advance(MINUTE);
    const path = `/groups/${id}`;
    await mara.post(`${path}/members`, { memberIds: [lea.id, jonas.id] });
    return { mara, jonas, lea, id, path };
  }

  it('shows a group to its members, and lets its owner rename and recolour it', async () => {
    const { mara, jonas, lea, path } = await kickers();
    const socket = await lea.connect();
    expect((await lea.get('/groups')).items).toMatchObject([
      { name: 'Kickers', color: green, ownerId: mara.id, memberIds: [mara.id, jonas.id, lea.id] },
    ]);
    await mara.patch(path, { name: 'Flat' });
    await mara.patch(path, { color: pink });
    await mara.patch(path, { ownerId: lea.id });
    expect(await jonas.get(path)).toMatchObject({ name: 'Flat', color: pink, ownerId: mara.id });
    await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'groups' });
    socket.close();
  });

  it('refuses a bad name or colour, anyone but accepted friends, and too many', async () => {
    const [mara, jonas] = [await server.member('Mara'), await server.member('Jonas')];
    await mara.post('/friends/requests', { username: jonas.username });
    const create = (fields) =>
      expect(mara.post('/groups', { name: 'Flat', color: green, ...fields })).rejects;
    await create({ name: ' ' }).toMatchObject({ fields: { name: 'required' } });
    await create({ name: '⚽'.repeat(41) }).toMatchObject({ fields: { name: 'too_long:40' } });
    await create({ color: '#123456' }).toMatchObject({ fields: { color: 'invalid' } });
    await create({ memberIds: [jonas.id] }).toMatchObject({ code: 'not_friends' });
    const memberIds = Array.from({ length: LIMITS.groupMembers }, () => crypto.randomUUID());
    await create({ memberIds }).toMatchObject({ code: 'group_full' });
    expect((await mara.get('/groups')).items).toEqual([]);
  });

  it('is missing for outsiders, and read-only for members', async () => {
    const { jonas, lea, path } = await kickers();
    const stranger = await server.member('Samir');
    await expect(stranger.get(path)).rejects.toMatchObject({ status: 404 });
    for (const [method, url, body] of [
      ['PATCH', path, { name: 'Mine' }],
      ['POST', `${path}/members`, { memberIds: [stranger.id] }],
      ['DELETE', `${path}/members/${lea.id}`, undefined],
      ['DELETE', path, undefined],
    ] as const) {
      expect((await stranger.request(method, url, body)).status).toBe(404);
      expect((await jonas.request(method, url, body)).status).toBe(403);
    }
  });

  it('passes to the longest-standing member when its owner leaves, and ends with the last', async () => {
    const { mara, jonas, lea, id, path } = await kickers();
    await mara.delete(`${path}/members/${mara.id}`);
    expect(await lea.get(path)).toMatchObject({ ownerId: jonas.id, memberIds: [jonas.id, lea.id] });
    await Promise.all([jonas, lea].map((member) => member.delete(`${path}/members/${member.id}`)));
    expect(await server.stores.groups.lock([id])).toEqual([]);
  });

  it.each(['leaving', 'being removed', 'its deletion'])(
    'drops the answers that rested on the group after %s',
    async (way) => {
      const { mara, jonas, lea, id, path } = await kickers();
      const match = await jonas.post('/events', {
        title: 'Match',
        category: 'sport',
        startAt: at('2027-06-03 18:00'),
        visibility: 'friends',
        groupId: id,
      });
      const event = `/events/${match.id}`;
      for (const member of [mara, lea]) await member.post(`${event}/rsvp`, { answer: 'going' });

      await (way === 'leaving' ? lea : mara).delete(
        way === 'its deletion' ? path : `${path}/members/${lea.id}`,
      );
      expect((await lea.get('/groups')).items).toEqual([]);
      await expect(lea.get(event)).rejects.toMatchObject({ status: 404 });
      expect((await jonas.get(event)).attendees.map(({ displayName }) => displayName)).toEqual([
        'Jonas',
        'Mara',
      ]);
    },
  );

  it('leaves nothing of a departing member in anyone’s circles', async () => {
    const { mara, jonas, lea, path } = await kickers();
    const samir = await server.member('Samir');
    await samir.put(`/blocks/${mara.id}`);
    await mara.put(`/blocks/${samir.id}`);
    await mara.put('/availability', { from: at('2027-06-01 18:00'), to: at('2027-06-01 22:00') });

    const { stores } = server;
    const socket = await lea.connect();
    await mara.delete('/me');
    await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'groups' });
    expect(await lea.get(path)).toMatchObject({ ownerId: jonas.id, memberIds: [jonas.id, lea.id] });
    expect(await stores.friendships.involving(mara.id)).toEqual([]);
    expect(await stores.blocks.involving(mara.id)).toEqual([]);
    expect(await stores.availability.ofUsers([mara.id])).toEqual([]);
  });
});
