import { DAY, HOUR } from '@debei/core/time';
import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { askForMail, signIn } from '../support/mailbox';
import { describeApi } from '../support/use-server';

const plan = { title: 'Barbecue', startAt: at('2027-06-05 18:00'), visibility: 'friends' };

describeApi('deleting an account', (server) => {
  async function twoFriends() {
    const [leaver, friend] = [await server.member('Mara'), await server.member('Jonas')];
    await server.befriend(leaver, friend);
    return { leaver, friend };
  }

  test('ends every session and mailed link, and frees the address and the username', async () => {
    const leaver = await server.member('Mara', { interests: ['sport'], role: 'curator' });
    const [{ email, username }, password] = [leaver, 'lyoner im ring'];
    await leaver.put('/me/password', { password });
    const elsewhere = await signIn(server, email);
    const socket = await elsewhere.connect();
    const { token } = await askForMail(server, email);

    await leaver.delete('/me');
    await expect.poll(() => socket.connected).toBe(false);
    await expect(elsewhere.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(server.anonymous.post('/auth/verify', { token })).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await expect(
      server.anonymous.post('/auth/password', { email, password }),
    ).rejects.toMatchObject({ code: 'wrong_credentials' });
    const [remains] = await server.stores.users.byIds([leaver.id]);
    expect(remains).toMatchObject({
      deletionRequestedAt: server.clock.now(),
      passwordHash: null,
      interests: [],
    });
    expect(JSON.stringify(remains)).not.toMatch(/mara/i);

    const again = await signIn(server, email);
    expect(again.user).toMatchObject({ interests: [], setupDone: false, role: 'member' });
    expect(again.user.id).not.toBe(leaver.id);
    expect((await again.patch('/me', { username })).username).toBe(username);
  });

  test('ends friendships, answers and invitations', async () => {
    const { leaver, friend } = await twoFriends();
    const own = await friend.post('/events', { ...plan, inviteeIds: [leaver.id] });
    const listed = await server.publicEvent();
    for (const { id } of [own, listed])
      await leaver.post(`/events/${id}/rsvp`, { answer: 'going' });

    await leaver.delete('/me');
    expect((await friend.get('/friends')).items).toEqual([]);
    expect((await friend.get(`/events/${listed.id}`)).counts.going).toBe(0);
    const after = await friend.get(`/events/${own.id}`);
    expect(after.counts.going).toBe(1);
    expect(JSON.stringify(after)).not.toContain(leaver.id);
  });

  test('cancels coming events with notice, and their guests keep past and cancelled ones', async () => {
    const { leaver, friend } = await twoFriends();
    const past = await leaver.post('/events', { ...plan, startAt: at('2027-06-01 18:00') });
    const coming = await leaver.post('/events', plan);
    for (const { id } of [past, coming])
      await friend.post(`/events/${id}/rsvp`, { answer: 'going' });
    const { token } = await leaver.post(`/events/${coming.id}/invite-link`);
    server.clock.advance(DAY);
    const notices = server.watchNotices();

    await leaver.delete('/me');
    expect(notices()).toMatchObject([
      { notice: { kind: 'cancelled', eventId: coming.id }, userIds: [friend.id] },
    ]);
    expect(await friend.get(`/events/${coming.id}`)).toMatchObject({
      status: 'cancelled',
      host: null,
    });
    expect(await friend.get(`/events/${past.id}`)).toMatchObject({ status: 'active', host: null });
    await expect(server.anonymous.get(`/invites/${token}`)).rejects.toMatchObject({ status: 410 });
  });

  test('passes a group to its longest-standing member', async () => {
    const { leaver, friend } = await twoFriends();
    const { id: groupId } = await server.group(leaver, [friend]);
    server.clock.advance(HOUR);
    const newcomer = await server.member('Lea');
    await server.stores.groupMembers.add([
      { groupId, userId: newcomer.id, joinedAt: server.clock.now() },
    ]);

    await leaver.delete('/me');
    expect((await newcomer.get(`/groups/${groupId}`)).ownerId).toBe(friend.id);
  });

  test("the purge removes the account and its lone events, and blanks those with others' answers", async () => {
    const { leaver, friend } = await twoFriends();
    const lone = await leaver.post('/events', plan);
    const shared = await leaver.post('/events', {
      ...plan,
      description: 'At mine',
      freeAddress: 'Gartenweg 4, Merzig',
    });
    await friend.post(`/events/${shared.id}/rsvp`, { answer: 'going' });
    await leaver.delete('/me');

    server.clock.advance(29 * DAY);
    await server.runJobs();
    expect(await server.stores.users.byIds([leaver.id])).toEqual([]);
    expect(await server.stores.events.byIds([lone.id])).toEqual([]);
    expect(await friend.get(`/events/${shared.id}`)).toMatchObject({
      title: 'Deleted event',
      description: null,
      freeAddress: null,
      lat: null,
      canEdit: false,
    });
  });
});
