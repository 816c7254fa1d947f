import type { Ties } from '@debei/core/visibility';
import type { guestStores } from '@debei/server/features/events/guest-stores';
import type { eventStores } from '@debei/server/features/events/stores';
import type { EventRow } from '@debei/server/features/events/tables';
import type { tieStores } from '@debei/server/features/events/tie-stores';
import { friendIdsIn, hiddenIn } from './friends';
import { groupsIn } from './groups';
import type { MemoryDb } from './memory-db';

export function tiesIn(db: MemoryDb, { id, hostId, groupId }: EventRow, userId: string): Ties {
  return {
    guest: db.table('guests').find({ eventId: id, userId })[0]?.status ?? null,
    friendOfHost: friendIdsIn(db, userId).includes(hostId ?? ''),
    inGroup: groupsIn(db, userId).some((group) => group.id === groupId),
    blocked: hiddenIn(db, userId).includes(hostId ?? ''),
  };
}

export function memoryEventStores(
  db: MemoryDb,
): ReturnType<typeof eventStores> & ReturnType<typeof tieStores> & ReturnType<typeof guestStores> {
  const users = db.table('users');
  const events = db
    .table('events')
    .references('leadsToId', db.table('events'), 'set null')
    .references('hostId', users, 'set null')
    .references('groupId', db.table('groups'), 'set null');
  const guests = db
    .table('guests')
    .references('eventId', events)
    .references('userId', users)
    .references('inviterId', users, 'set null');
  const answers = db.table('answers');
  const sent = db
    .table('recentInvitations')
    .references('inviterId', users)
    .references('userId', users);

  const isNear = ({ id: eventId, visibility }: EventRow, userId: string): boolean =>
    visibility !== 'public' ||
    [guests, answers].some((table) => table.find({ eventId, userId }).length > 0);

  return {
    events: {
      add: async (rows) => events.insert(rows),
      replace: async (rows) => rows.forEach((row) => events.update({ id: row.id }, row)),
      remove: async (id) => void events.remove({ id }),
      byIds: async (id) => events.find({ id }),
      byKey: async (column, values) => events.find({ [column]: values }),
      withDatesAt: async (placeIds) =>
        events.find(({ ownDates }) =>
          ownDates.some(({ where }) => placeIds.includes(where?.placeId ?? '')),
        ),
      answeredBy: async (userId) =>
        events.find({ id: answers.find({ userId }).map(({ eventId }) => eventId) }),
      successorOf: async (id) => db.table('formerIds').find({ id })[0]?.eventId,
      lock: async (id) => events.find({ id }),
      lockByChannel: async (chatChannelId) => events.find({ chatChannelId }),
    },
    ties: {
      withEvents: async (userId, id) =>
        events.find({ id }).map((event) => ({ ...event, ties: tiesIn(db, event, userId) })),
      of: async (pairs) =>
        pairs.flatMap((pair) =>
          events
            .find({ id: pair.eventId })
            .map((event) => ({ ...pair, ties: tiesIn(db, event, pair.userId) })),
        ),
      knowsHost: async ({ eventId, userId }, hostId) =>
        guests
          .find({ eventId, userId })
          .some(({ early, inviterId }) => early || inviterId === hostId),
      online: async (id) =>
        events.find({ id }).flatMap((event) =>
          db
            .table('presence')
            .find(({ userId }) => isNear(event, userId))
            .map((online) => ({
              ...online,
              eventId: event.id,
              ties: tiesIn(db, event, online.userId),
            })),
        ),
    },
    guests: {
      current: async (eventId) => guests.find({ eventId, status: ['invited', 'joined'] }),
      put: async (rows) => guests.put(rows, 'eventId', 'userId'),
      remove: async (userId, eventId) => void guests.remove({ userId, eventId }),
      uninvite: async (people) =>
        people.forEach((pair) => guests.remove({ ...pair, status: ['invited', 'joined'] })),
      noteSent: async (inviterId, eventId, userIds, { from, to }) =>
        userIds.map((userId) => {
          const earlier = sent
            .find({ inviterId, userId })
            .filter(({ createdAt }) => createdAt > from);
          sent.insert([{ inviterId, userId, eventId, createdAt: to }]);
          return {
            inAll: earlier.length,
            toEvent: earlier.filter((row) => row.eventId === eventId).length,
          };
        }),
      forgetSent: async (before) => void sent.remove(({ createdAt }) => createdAt <= before),
      ofEvent: async (eventId) => guests.find({ eventId }),
      add: async (rows) =>
        guests.insert(
          rows.filter(({ eventId, userId }) => guests.find({ eventId, userId }).length === 0),
        ),
      ofEvents: async (eventId) => guests.find({ eventId }),
      ofUser: async (userId) => guests.find({ userId }),
    },
  };
}
