/** The writes that notify or that reach many rows. `size` scales all that an action has to do with. */
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { sendMessage } from '@debei/server/features/chat/send';
import { saveAnswers } from '@debei/server/features/events/answers/record';
import { applyImport } from '@debei/server/features/imports/service';
import { randomUUID } from 'node:crypto';
import { at } from '../../support/clock';
import { publish, report } from '../../support/curation';
import { clearSources, concertCalendar, eventsOf } from '../../support/imports';
import type { TestServer } from '../../support/test-server';

const startAt = at('2027-06-05 18:00');
const times = <Item>(count: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** A host whose friends go to all of their series, and are in all of their groups. */
export async function circleOf(server: TestServer, size: number) {
  const host = await server.member('Host');
  const friends = await times(size, () => server.member('Friend'));
  await server.befriend(host, ...friends);
  const [group] = await times(size, () => server.group(host, friends));
  const place = await server.place();
  const events = await server.publicEvents(
    Array(size).fill({
      hostId: host.id,
      visibility: 'friends',
      recurrence: 'weekly',
      groupId: group.id,
      startAt,
      place,
    }),
  );
  await allGoing(server, [host, ...friends], events);
  const [friend] = friends;
  return {
    server,
    size,
    host,
    friends,
    friend,
    group,
    place,
    event: events[0],
    path: `/events/${events[0].id}`,
  };
}

const allGoing = (server: TestServer, people, events) =>
  server.write((tx) =>
    saveAnswers(
      tx,
      events.flatMap(({ id: eventId }) =>
        people.map(({ id: userId }) => ({
          eventId,
          userId,
          occurrenceDate: null,
          answer: 'going',
          updatedAt: tx.now,
        })),
      ),
    ),
  );

type Circle = Awaited<ReturnType<typeof circleOf>>;
type Act = () => Promise<unknown>;
const idsOf = (people) => people.map(({ id }) => id);

/** Each arranges what it needs, and gives the action itself. */
/** A newer version of a calendar to whose events all friends are going. */
const importing =
  (edit: (file: string) => string) =>
  async ({ server, size, friends }) => {
    const options = { kind: 'events', source: randomUUID() } as const;
    const file = concertCalendar(size, '2027-06-05');
    await clearSources(server);
    await applyImport(server.ctx, Buffer.from(file), options);
    await allGoing(server, friends, await eventsOf(server, options.source));
    return () => applyImport(server.ctx, Buffer.from(edit(file)), options);
  };

export const NOTIFYING: Record<string, (circle: Circle) => Act | Promise<Act>> = {
  'creating an event':
    ({ host, friends }) =>
    () =>
      host.post('/events', { title: 'Party', startAt, inviteeIds: idsOf(friends) }),
  inviting:
    ({ host, friends, path }) =>
    () =>
      host.post(`${path}/guests`, { inviteeIds: idsOf(friends) }),
  answering:
    ({ friend, path }) =>
    () =>
      friend.post(`${path}/rsvp`, { answer: 'maybe' }),
  'moving an event':
    ({ host, path }) =>
    () =>
      host.patch(path, { startAt: at('2027-06-06 18:00') }),
  'moving one date':
    ({ host, path }) =>
    () =>
      host.patch(`${path}/dates/2027-06-12`, { startAt: at('2027-06-13 18:00') }),
  'entering an answer':
    ({ host, friend, path }) =>
    () =>
      host.put(`${path}/guests/${friend.id}/answer`, { answer: 'no' }),
  async 'picking a date'({ host, friends }) {
    const dateOptions = [startAt, at('2027-06-06 18:00')];
    const { id } = await host.post('/events', {
      title: 'Poll',
      startAt,
      dateOptions,
      inviteeIds: idsOf(friends),
    });
    return () => host.post(`/events/${id}/pick-date`, { occurrenceDate: '2027-06-06' });
  },
  async 'reminding guests'({ host, friends }) {
    const { id } = await host.post('/events', {
      title: 'Party',
      startAt,
      inviteeIds: idsOf(friends),
    });
    return () => host.post(`/events/${id}/nudge`);
  },
  async 'giving up a place'({ host, friends }) {
    const { id } = await host.post('/events', {
      title: 'Game',
      startAt,
      capacity: 1,
      visibility: 'friends',
    });
    for (const friend of friends) await friend.post(`/events/${id}/rsvp`, { answer: 'going' });
    return () => host.post(`/events/${id}/rsvp`, { answer: 'no' });
  },
  'skipping a date':
    ({ host, path }) =>
    () =>
      host.put(`${path}/skipped-dates/2027-06-12`),
  cancelling:
    ({ host, path }) =>
    () =>
      host.post(`${path}/cancel`),
  'deleting an event':
    ({ host, path }) =>
    () =>
      host.delete(path),
  'deleting an account':
    ({ host }) =>
    () =>
      host.delete('/me'),
  'sending a message':
    ({ server, host, event }) =>
    () =>
      sendMessage(server.ctx, host, {
        channelId: event.chatChannelId,
        clientId: 'one',
        text: 'Hi',
      }),
  'planning for the whole group':
    ({ host, group }) =>
    () =>
      host.post('/events', { title: 'Game', startAt, groupId: group.id, wholeGroup: true }),
  'making a group of guests':
    ({ host, path }) =>
    () =>
      host.post(`${path}/group`, { name: 'Team', color: GROUP_COLORS.blue }),
  async 'adding a member to a team'({ server, host, group }) {
    const plans = await server.stores.events.byKey('groupId', [group.id]);
    await server.stores.events.replace(plans.map((plan) => ({ ...plan, wholeGroup: true })));
    const newcomer = await server.member('Newcomer');
    await server.befriend(host, newcomer);
    return () => host.post(`/groups/${group.id}/members`, { memberIds: [newcomer.id] });
  },
  async 'approving a suggestion'({ server, host, event, path }) {
    const curator = await server.curator();
    await host.patch(path, { visibility: 'public-request' });
    return () => publish(curator, event);
  },
  async 'accepting a friend request'({ server, host }) {
    const stranger = await server.member('Stranger');
    const { id } = await stranger.post('/friends/requests', { username: host.username });
    return () => host.post(`/friends/requests/${id}/accept`);
  },
  async 'asking for friendship'({ server, host }) {
    const { username } = await server.member('Stranger');
    return () => host.post('/friends/requests', { username });
  },
  async 'removing an event and suspending its host'({ server, friend, event }) {
    const curator = await server.curator();
    await report(friend, 'event', event);
    return () =>
      curator.post(`/curation/reports/${event.id}/decision`, { remove: true, suspend: true });
  },
  'importing cancellations': importing((file) =>
    file.replaceAll('END:VEVENT', 'STATUS:CANCELLED\r\nEND:VEVENT'),
  ),
  'importing a withdrawal': importing((file) =>
    file.replace(/UID:Konzert 1\b.*?Konzert 1/s, 'UID:new\r\nSUMMARY:Lesung'),
  ),
  async 'merging events'({ server, size, friends }) {
    const curator = await server.curator();
    const [kept] = await server.publicEvents([{ startAt: at('2027-06-05 19:00') }]);
    const others = await server.publicEvents(Array(size).fill({ startAt }));
    await allGoing(server, friends, others);
    const ids = [kept, ...others].map(({ id }) => id);
    return () => curator.post('/curation/events/bulk', { action: 'merge', ids });
  },
  async 'declining a programme'({ server, host }) {
    const curator = await server.curator();
    const { id } = await host.post('/me/programme-offers', {
      name: 'Chor',
      contact: 'Mara',
      address: 'chor.example',
    });
    return () => curator.post(`/curation/offers/${id}/decline`, {});
  },
};

export const QUIET: typeof NOTIFYING = {
  renaming:
    ({ friend }) =>
    () =>
      friend.patch('/me', { displayName: 'Mo' }),
  blocking:
    ({ host, friend }) =>
    () =>
      host.put(`/blocks/${friend.id}`),
  unfriending:
    ({ host, friend }) =>
    () =>
      host.delete(`/friends/${friend.id}`),
  'removing a guest':
    ({ host, friend, path }) =>
    () =>
      host.delete(`${path}/guests/${friend.id}`),
  'deleting a group':
    ({ host, group }) =>
    () =>
      host.delete(`/groups/${group.id}`),
  async 'moving a place'({ server, place }) {
    const curator = await server.curator();
    return () => curator.patch(`/places/${place.id}`, { lat: 49.3 });
  },
};
