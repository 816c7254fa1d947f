/** One event, and a person for each way of being tied to it. */
import { hashPassword } from '@debei/server/features/sign-in/passwords';
import { randomUUID } from 'node:crypto';
import type { Member } from '../../support/arrange';
import { at } from '../../support/clock';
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
  'blocked',
  'stranger',
  'curator',
] as const;
export type Role = (typeof ROLES)[number];

const GUESTS: Role[] = ['host', 'invitee', 'linkGuest'];
const CIRCLE: Role[] = [...GUESTS, 'friend', 'groupMember'];

/** Who sees the event. `copied` is a member's event that has a public copy. */
export const AUDIENCES = {
  private: GUESTS,
  friends: CIRCLE,
  'public-request': CIRCLE,
  copied: CIRCLE,
  public: [...ROLES],
};
export type Kind = keyof typeof AUDIENCES;

export const DAY = '2027-06-02';
export const NEXT_WEEK = '2027-06-09';
export const PASSWORD = 'the same for all ten';
const passwordHash = await hashPassword(PASSWORD);

export async function setScene(server: TestServer, kind: Kind) {
  const signUp = (role: Role) =>
    server.member(role, { passwordHash, role: role === 'curator' ? role : 'member' });
  const cast = await Promise.all(ROLES.map(async (role) => [role, await signUp(role)]));
  const people: Record<Role, Member> = Object.fromEntries(cast);
  const { host, invitee, linkGuest, formerFriend, blocked, curator } = people;
  const bystander = await server.member('Bystander');
  const [place, group] = await Promise.all([
    server.place(),
    server.group(host, [people.groupMember, blocked]),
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
    visibility: kind === 'copied' ? 'friends' : kind,
    ...(kind === 'public' ? { recommended: true } : { groupId: group.id }),
  });
  const copy = { ...fields, title: 'Copy', place, originalId: event.id, recommended: true };
  const copies = await server.publicEvents(kind === 'copied' ? [copy] : []);

  const path = `/events/${event.id}`;
  await host.post(`${path}/guests`, { inviteeIds: [invitee.id, blocked.id] });
  const { token } = await host.post(`${path}/invite-link`);
  await linkGuest.post(`/invites/${token}/accept`);
  // These two said yes while they could, which must leave them no way in.
  for (const person of [formerFriend, blocked])
    await person.request('POST', `${path}/rsvp`, { answer: 'going' });
  await host.delete(`/friends/${formerFriend.id}`);
  await host.put(`/blocks/${blocked.id}`);

  const sockets = Object.fromEntries(
    await Promise.all(ROLES.map(async (role) => [role, await people[role].connect()])),
  );
  async function strike() {
    for (const role of ROLES) sockets[role].close();
    await server.stores.events.remove([...copies, event].map(({ id }) => id));
  }
  return { server, people, sockets, editor, bystander, place, event, secret, token, strike };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
