/** One event, and a person for each way of being tied to it. */
import { hashPassword } from '@debei/server/features/sign-in/passwords';
import { randomUUID } from 'node:crypto';
import type { Member } from '../../support/arrange';
import { at } from '../../support/clock';
import { publish } from '../../support/curation';
import { uploadPicture } from '../../support/pictures';
import type { TestServer } from '../../support/test-server';

export const ROLES = [
  'host',
  'invitee',
  'linkGuest',
  'friend',
  'formerFriend',
  'pendingFriend',
  'groupMember',
  'laterMember',
  'formerMember',
  'blocked',
  'blocker',
  'removed',
  'stranger',
  'curator',
] as const;
export type Role = (typeof ROLES)[number];

const GUESTS: Role[] = ['host', 'invitee', 'linkGuest'];
const CIRCLE: Role[] = [...GUESTS, 'friend', 'groupMember', 'laterMember'];
/** The host blocked the first, the second blocked the host, and the third was taken off the list. */
export const SHUT_OUT: Role[] = ['blocked', 'blocker', 'removed'];

/** Who may take part in the event. */
export const AUDIENCES = {
  private: GUESTS,
  friends: CIRCLE,
  'public-request': CIRCLE,
  wholeGroup: [...GUESTS, 'groupMember', 'laterMember'],
  meetup: ROLES.filter((role) => !SHUT_OUT.includes(role)),
  public: [...ROLES],
};
export type Kind = keyof typeof AUDIENCES;

export const DAY = '2027-06-02';
export const NEXT_WEEK = '2027-06-09';
export const PASSWORD = 'the same for all of them';
const passwordHash = await hashPassword(PASSWORD);

export async function setScene(server: TestServer, kind: Kind) {
  const signUp = (role: Role) =>
    server.member(role, { passwordHash, role: role === 'curator' ? role : 'member' });
  const cast = await Promise.all(ROLES.map(async (role) => [role, await signUp(role)]));
  const people: Record<Role, Member> = Object.fromEntries(cast);
  const {
    host,
    invitee,
    linkGuest,
    formerFriend,
    formerMember,
    blocked,
    blocker,
    removed,
    curator,
  } = people;
  const bystander = await server.member('Bystander');
  const [place, group] = await Promise.all([
    server.place(),
    server.group(host, [people.groupMember, formerMember, blocked, blocker, removed]),
    // Another group, so that nothing but the invitation lets the invitee in.
    server.group(host, [invitee]),
    server.befriend(host, people.friend, formerFriend, blocked),
    server.befriend(bystander, ...Object.values(people)),
    people.pendingFriend.post('/friends/requests', { username: host.username }),
    bystander.put('/availability', { from: at(`${DAY} 18:00`), to: at(`${DAY} 23:00`) }),
  ]);

  const secret = randomUUID();
  const fields = { title: secret, startAt: at(`${DAY} 19:00`), recurrence: 'weekly' };
  const editor = kind === 'public' ? curator : host;
  const event = await editor.post('/events', {
    ...fields,
    placeId: place.id,
    picture: await uploadPicture(editor),
    visibility: { meetup: 'public-request', wholeGroup: 'private' }[kind] ?? kind,
    ...(kind === 'public'
      ? { recommended: true }
      : { groupId: group.id, wholeGroup: kind === 'wholeGroup' }),
  });
  const path = `/events/${event.id}`;
  if (kind === 'meetup') {
    await publish(curator, event);
    await curator.patch(path, { recommended: true });
  }
  await host.post(`${path}/guests`, { inviteeIds: [invitee.id, blocked.id, blocker.id] });
  const { token } = await host.post(`${path}/invite-link`);
  await linkGuest.post(`/invites/${token}/accept`);
  // These said yes while they could, which must leave them no way in.
  for (const person of [formerFriend, formerMember, blocked, blocker, removed])
    await person.request('POST', `${path}/rsvp`, { answer: 'going' });
  await host.delete(`/friends/${formerFriend.id}`);
  await host.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${host.id}`);
  await host.request('DELETE', `${path}/guests/${removed.id}`);
  await host.delete(`/groups/${group.id}/members/${formerMember.id}`);
  const groupLink = await host.post(`/groups/${group.id}/link`);
  await people.laterMember.post(`/group-links/${groupLink.token}/accept`);

  const sockets = Object.fromEntries(
    await Promise.all(ROLES.map(async (role) => [role, await people[role].connect()])),
  );
  async function strike() {
    for (const role of ROLES) sockets[role].close();
    await server.stores.events.remove([event.id]);
  }
  return { server, people, sockets, editor, bystander, place, group, event, secret, token, strike };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
