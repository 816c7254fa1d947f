import { isForAll } from '@debei/core/visibility';
import type { calendarStores } from '@debei/server/features/calendar/stores';
import type { GuestRow } from '@debei/server/features/events/tables';
import { personIn } from './accounts';
import { tiesIn } from './events';
import { namedGroupsIn } from './groups';
import type { MemoryDb } from './memory-db';

export function memoryCalendarStores(db: MemoryDb): ReturnType<typeof calendarStores> {
  const invitationsOf = (userId: string): GuestRow[] =>
    db.table('guests').find({ userId, status: 'invited' });
  return {
    calendar: {
      involvement: async (userId) => ({
        publicIds: db
          .table('events')
          .find(isForAll)
          .map(({ id }) => id),
        plans: db
          .table('events')
          .find((event) => !isForAll(event))
          .map((event) => ({
            ...event,
            ties: tiesIn(db, event, userId),
            hostName: personIn(db, event.hostId)?.displayName ?? null,
          })),
        answers: db.table('answers').find({ userId }),
        invitations: invitationsOf(userId).filter(
          ({ inviterId }) => !personIn(db, inviterId)?.suspendedAt,
        ),
        groups: namedGroupsIn(db, userId),
      }),
      invitations: async (userId) =>
        invitationsOf(userId).map((guest) => ({
          ...guest,
          inviter: personIn(db, guest.inviterId),
        })),
    },
  };
}
