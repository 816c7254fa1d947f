import { answersOn, countAnswers, isAttending, rowsOn } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { LIMITS } from '@debei/core/limits';
import { hasPlace } from '@debei/core/seating';
import { ANSWERS } from '@debei/core/vocabulary';
import type { headcountStores } from '@debei/server/features/calendar/headcount-stores';
import { newAnswerRow } from '@debei/server/features/events/answers/new-answer';
import type { answerStores } from '@debei/server/features/events/answers/stores';
import { FRIENDS_SHOWN } from '@debei/server/features/events/answers/turnout-sql';
import type {
  AnsweredDate,
  Guest,
  GuestQuery,
  Turnout,
  turnoutStores,
  Voter,
} from '@debei/server/features/events/answers/turnout-stores';
import { personIn } from './accounts';
import { friendIdsIn } from './friends';
import { namedGroupsIn } from './groups';
import type { MemoryDb } from './memory-db';

export function memoryAnswerStores(
  db: MemoryDb,
): ReturnType<typeof answerStores> &
  ReturnType<typeof turnoutStores> &
  ReturnType<typeof headcountStores> {
  const answers = db
    .table('answers')
    .references('eventId', db.table('events'))
    .references('userId', db.table('users'));
  const given = ({ eventId, day }: AnsweredDate) => answersOn(answers.find({ eventId }), day ?? '');

  const rowsFor = ({ eventId, day }: AnsweredDate) => rowsOn(answers.find({ eventId }), day);
  const lineFor = (date: AnsweredDate): string[] =>
    [...rowsFor(date).values()]
      .filter(({ queued }) => queued)
      .sort((a, b) => Number(a.queued) - Number(b.queued))
      .map(({ userId }) => userId);

  function turnoutOf(viewerId: string, date: AnsweredDate): Turnout {
    const [rows, line] = [rowsFor(date), lineFor(date)];
    const byUser = given(date);
    const friendIds = friendIdsIn(db, viewerId)
      .filter((id) => hasPlace(rows.get(id)))
      .sort();
    return {
      ...countAnswers(byUser.values()),
      going: [...rows.values()].filter(hasPlace).reduce((sum, row) => sum + 1 + row.companions, 0),
      waitingCount: line.length,
      myWaitingPlace: line.indexOf(viewerId) + 1 || null,
      myAnswer: byUser.get(viewerId) ?? null,
      openToMeet: [...rows.values()].filter((row) => row.openToMeet).length,
      friendsGoingCount: friendIds.length,
      friendsGoing: distinct(friendIds.map((id) => personIn(db, id)))
        .filter(({ suspendedAt }) => !suspendedAt)
        .slice(0, FRIENDS_SHOWN),
    };
  }

  function guestsOf({ viewerId, names, offset, limit, ...date }: GuestQuery): Guest[] {
    const byUser = given(date);
    const [rows, line] = [rowsFor(date), lineFor(date)];
    const friendIds = friendIdsIn(db, viewerId);
    const guests = db
      .table('guests')
      .find({ eventId: date.eventId, status: ['invited', 'joined'] });
    const isNamed = (id: string): boolean =>
      names === 'all' ||
      (id === viewerId && byUser.has(id)) ||
      (isAttending(byUser.get(id)) &&
        (names === 'attending' ||
          (names === 'friends' &&
            (friendIds.includes(id) ||
              [id, viewerId].every((each) => rows.get(each)?.openToMeet)))));
    const section = (id: string): number => ANSWERS.indexOf(byUser.get(id) ?? 'no');
    const distance = (id: string): number =>
      !byUser.has(id) ? 3 : [id === viewerId, friendIds.includes(id), true].indexOf(true);
    return distinct([...byUser.keys(), ...guests.map(({ userId }) => userId)])
      .filter(isNamed)
      .sort(
        (a, b) =>
          distance(a) - distance(b) ||
          section(a) - section(b) ||
          line.indexOf(a) - line.indexOf(b) ||
          compareText(a, b),
      )
      .flatMap((id) => personIn(db, id) ?? [])
      .filter(({ suspendedAt }) => !suspendedAt)
      .slice(offset, offset + limit)
      .map((person) => ({
        ...person,
        interests:
          (rows.get(person.id)?.openToMeet &&
            db.table('users').find({ id: person.id })[0]?.interests) ||
          null,
        answer: byUser.get(person.id) ?? null,
        companions: rows.get(person.id)?.companions ?? 0,
        byHost: rows.get(person.id)?.byHost ?? false,
        waitingPlace: line.indexOf(person.id) + 1 || null,
      }));
  }

  function votersOf({ viewerId, eventId, names }: GuestQuery): Voter[] {
    const isNamed = (id: string): boolean =>
      id === viewerId ||
      (names === 'friends' ? friendIdsIn(db, viewerId).includes(id) : names !== 'none');
    return distinct(answers.find({ eventId }).map(({ userId }) => userId))
      .filter(isNamed)
      .sort((a, b) => Number(b === viewerId) - Number(a === viewerId) || compareText(a, b))
      .slice(0, LIMITS.guestPage)
      .flatMap((id) => personIn(db, id) ?? [])
      .map((person) => ({
        ...person,
        votes: Object.fromEntries(
          answers
            .find({ eventId, userId: person.id })
            .map((row) => [row.occurrenceDate ?? 'all', row.answer]),
        ),
      }));
  }

  return {
    answers: {
      put: async (rows) =>
        answers.put(rows.map(newAnswerRow), 'eventId', 'userId', 'occurrenceDate'),
      add: async (rows) =>
        answers.insert(
          rows.filter(
            ({ eventId, userId, occurrenceDate }) =>
              answers.find({ eventId, userId, occurrenceDate: [occurrenceDate] }).length === 0,
          ),
        ),
      removeRows: async (rows) =>
        rows.forEach(({ eventId, userId, occurrenceDate }) =>
          answers.remove({ eventId, userId, occurrenceDate: [occurrenceDate] }),
        ),
      since: async (dates) =>
        answers.find((row) =>
          dates.some(
            ({ eventId, occurrenceDate: from }) =>
              row.eventId === eventId && (row.occurrenceDate ?? from) >= from,
          ),
        ),
      remove: async (participant, occurrenceDate) =>
        void answers.remove({ ...participant, occurrenceDate }),
      removeAll: async (people) =>
        people.forEach(({ eventId, userId }) => answers.remove({ eventId, userId })),
      ofEvents: async (eventId, userId) => answers.find({ eventId, userId }),
      openToMeet: async () => answers.find(),
      ofFriends: async (userId) => ({
        eventIds: [],
        bySeries: answers.find({ userId: friendIdsIn(db, userId) }),
      }),
    },
    headcounts: {
      of: async (viewerId, dates, namesFriends) =>
        dates.map((date, index) => {
          const { going, myWaitingPlace, friendsGoingCount, friendsGoing } = turnoutOf(
            viewerId,
            date,
          );
          return namesFriends[index]
            ? [going, myWaitingPlace, friendsGoingCount, friendsGoing?.[0]?.displayName ?? null]
            : [going, myWaitingPlace, 0, null];
        }),
    },
    turnouts: {
      of: async (viewerId, dates) => dates.map((date) => turnoutOf(viewerId, date)),
      async withCompany(query, days) {
        const { viewerId: userId, eventId } = query;
        const [event] = db.table('events').find({ id: eventId });
        if (!event) return null;
        const [invitation] = db.table('guests').find({ eventId, userId, status: 'invited' });
        return {
          description: event.description,
          turnouts: days.map((day) => turnoutOf(userId, { eventId, day })),
          guests: guestsOf(query),
          voters: event.dateOptions.length > 0 ? votersOf(query) : null,
          host: personIn(db, event.hostId),
          inviter: personIn(db, invitation?.inviterId),
          group: namedGroupsIn(db, userId).find(({ id }) => id === event.groupId) ?? null,
        };
      },
    },
  };
}
