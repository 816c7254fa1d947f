import { GROUP_COLORS } from '@debei/core/vocabulary';
import { expect, test } from 'vitest';
import { chatAmong } from '../support/chat';
import { at } from '../support/clock';
import { askForMail } from '../support/mailbox';
import { describeApi } from '../support/use-server';

describeApi('teams', (server) => {
  const weekly = { title: 'Game', startAt: at('2027-06-03 18:00'), recurrence: 'weekly' };
  const gone = { status: 404 };

  async function team() {
    const [owner, member, newcomer] = [
      await server.member('Jonas Weber'),
      await server.member(),
      await server.member(),
    ];
    const { id } = await server.group(owner, [member]);
    const event = await owner.post('/events', { ...weekly, groupId: id, wholeGroup: true });
    const { token } = await member.post(`/groups/${id}/link`);
    return {
      owner,
      member,
      newcomer,
      event,
      path: `/events/${event.id}`,
      group: `/groups/${id}`,
      link: `/group-links/${token}`,
    };
  }

  test('a link lets strangers in until the owner resets it', async () => {
    const { owner, member, newcomer, group, link } = await team();
    expect(await server.anonymous.get(link)).toMatchObject({
      name: 'Kickers',
      ownerFirstName: 'Jonas',
      memberCount: 2,
    });
    await newcomer.post(`${link}/accept`);
    expect((await newcomer.post(`${link}/accept`)).memberIds).toHaveLength(3);
    await expect(member.delete(`${group}/link`)).rejects.toMatchObject({ status: 403 });
    await owner.delete(`${group}/link`);
    await expect(server.anonymous.get(link)).rejects.toMatchObject(gone);
  });

  test('a plan for the whole group follows its members', async () => {
    const { owner, member, newcomer, event, path, group, link } = await team();
    await owner.post('/events', { ...weekly, title: 'Coaches only', groupId: event.groupId });
    await newcomer.post(`${link}/accept`);
    for (const player of [member, newcomer]) {
      expect((await player.get(`${group}/events`)).items).toMatchObject([{ id: event.id }]);
      expect((await player.get('/calendar/invitations')).items).toMatchObject([{ id: event.id }]);
      expect((await player.get('/calendar?from=2027-06-03&to=2027-06-03')).items).toMatchObject([
        { color: GROUP_COLORS.green, groupName: 'Kickers', myAnswer: null },
      ]);
    }

    const { token } = await owner.post(`${path}/invite-link`);
    await newcomer.post(`/invites/${token}/accept`);
    await owner.delete(`${group}/members/${newcomer.id}`);
    await expect(newcomer.get(`${path}/messages`)).rejects.toMatchObject(gone);
    await expect(newcomer.post(`${link}/accept`)).rejects.toMatchObject(gone);
    await expect(newcomer.get(`/invites/${token}`)).rejects.toMatchObject({ status: 410 });
    expect((await owner.get(path)).counts.going).toBe(1);

    await owner.delete(group);
    expect(await member.get(path)).toMatchObject({ group: null });
  });

  test('an existing plan invites the members once it is for the whole group', async () => {
    const { owner, member, event } = await team();
    const { id } = await owner.post('/events', { ...weekly, groupId: event.groupId });
    await expect(member.get(`/events/${id}`)).rejects.toMatchObject(gone);
    const notices = server.watchNotices();
    await owner.patch(`/events/${id}`, { wholeGroup: true });
    await owner.patch(`/events/${id}`, { title: 'Renamed' });
    expect((await member.get(`/events/${id}`)).invitedBy.id).toBe(owner.id);
    expect(notices()).toMatchObject([{ userIds: [member.id] }]);
  });

  test('signing in from the link joins the group, and a dead link fails no sign-in', async () => {
    const { owner, group, link, event } = await team();
    const next = link.replace('/group-links', '/g');
    async function arrive(email) {
      const { token } = await askForMail(server, email, { next });
      return server.anonymous.post('/auth/verify', { token });
    }
    const session = await arrive('joiner@example.org');
    expect(session.next).toBe(group);
    expect((await owner.get(`/events/${event.id}`)).unanswered).toContainEqual(
      expect.objectContaining({ id: session.user.id }),
    );
    await owner.delete(`${group}/link`);
    expect((await arrive('late@example.org')).next).toBe(next);
    expect((await owner.get(group)).memberIds).toHaveLength(3);
  });

  test('adding someone again and again counts as inviting them', async () => {
    const { owner, member, group } = await team();
    await server.befriend(owner, member);
    async function addAgain() {
      await owner.delete(`${group}/members/${member.id}`);
      await owner.post(`${group}/members`, { memberIds: [member.id] });
    }
    for (let round = 0; round < 3; round++) await addAgain();
    await expect(addAgain()).rejects.toMatchObject({ code: 'too_many_invitations' });
  });

  test('a host who leaves takes the plan along', async () => {
    const { owner, member, newcomer, path, group, link } = await team();
    await owner.delete(`${group}/members/${owner.id}`);
    await newcomer.post(`${link}/accept`);
    await expect(newcomer.get(path)).rejects.toMatchObject(gone);
    expect(await member.get(path)).toMatchObject({ group: null });
  });

  test("an event's guests each accept the group that its host makes of them", async () => {
    const [host, keen, shy, stranger] = [
      await server.member(),
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    const { path } = await chatAmong(server, host, [keen, shy], weekly);
    const wanted = { name: 'Thursday', color: GROUP_COLORS.blue, clientId: 'once' };
    const { id, memberIds } = await host.post(`${path}/group`, wanted);
    expect(memberIds).toEqual([host.id]);
    expect(await host.post(`${path}/group`, wanted)).toMatchObject({ id });
    expect((await keen.get('/groups/invitations')).items).toMatchObject([{ id, name: 'Thursday' }]);

    await keen.post(`/groups/${id}/invitation/accept`);
    await shy.delete(`/groups/${id}/invitation`);
    for (const outsider of [shy, stranger])
      await expect(outsider.post(`/groups/${id}/invitation/accept`)).rejects.toMatchObject(gone);
    expect((await keen.post(`/groups/${id}/invitation/accept`)).memberIds).toEqual([
      host.id,
      keen.id,
    ]);
    expect(await keen.get(path)).toMatchObject({ groupId: id, wholeGroup: true });
    expect(await shy.get(path)).toMatchObject({ myAnswer: 'going' });
  });
});
