import { distinct } from '@debei/core/collections';
import { comingOccurrences, defaultOccurrence, occurrenceOn } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Day } from '@debei/core/time';
import type { Viewer } from '../accounts/viewer';
import { loadTurnouts, type Respondent } from '../answers/turnout';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { mayEdit, openEvent } from './access';
import { lookUpPeople, presentCard } from './cards';

const readInvitations = batched((stores, pairs: readonly { eventId: string; userId: string }[]) =>
  stores.rsvps.invitations(pairs),
);

const closeness = ({ isViewer, isFriend }: Respondent): number => (isViewer ? 2 : Number(isFriend));

/** A `day` on which the event no longer takes place gives its next date, so old links still open. */
export async function getEvent(
  ctx: Context,
  viewer: Viewer,
  id: string,
  day?: Day | null,
): Promise<EventDetail> {
  const { event, sight } = await openEvent(ctx, viewer, id);
  const { stores, catalogue, clock } = ctx;
  const now = clock.now();
  const isHost = event.hostId === viewer.id;
  const coming = comingOccurrences(event, now);
  const occurrence =
    (day && occurrenceOn(event, day, now)) || coming[0] || defaultOccurrence(event, now);

  const [{ turnoutOn, respondentsOn }, guests, groups] = await Promise.all([
    loadTurnouts(ctx, viewer, [event]),
    isHost
      ? stores.guests.ofEvent(id)
      : readInvitations(stores, { eventId: id, userId: viewer.id }),
    event.groupId ? stores.groups.ofMember(viewer.id) : [],
  ]);
  const turnout = turnoutOn(id, occurrence.occurrenceDate);
  // A curator who only reviews the event does not learn who comes.
  if (sight !== 'full') turnout.friendIdsGoing = [];
  const respondents = respondentsOn(id, occurrence.occurrenceDate);

  const maySeeName = ({ answer, isViewer, isFriend }: Respondent): boolean => {
    if (isViewer || isHost) return true;
    if (answer === 'no' || sight !== 'full') return false;
    return event.visibility !== 'public' || isFriend;
  };
  const named = respondents.filter(maySeeName).sort((a, b) => closeness(b) - closeness(a));
  const unansweredIds = guests
    .filter(({ status }) => isHost && status !== 'removed')
    .map(({ userId }) => userId)
    .filter((guestId) => !respondents.some(({ userId }) => userId === guestId));
  const inviterId = guests.find(
    ({ eventId, userId, status }) => eventId === id && userId === viewer.id && status === 'invited',
  )?.inviterId;
  const people = await lookUpPeople(
    ctx,
    distinct([event.hostId, inviterId, ...unansweredIds, ...named.map(({ userId }) => userId)]),
  );

  const group = groups.find((candidate) => candidate.id === event.groupId);
  // Spreading the card and adding to it would take as long as all the rest of the request.
  return Object.assign(presentCard(ctx, viewer, { event, occurrence }, turnout, people), {
    occurrenceDate: undefined,
    startAt: event.startAt,
    endAt: event.endAt,
    description: event.description,
    organiser: event.organiser,
    link: event.link,
    place: catalogue.places.get(event.placeId ?? '') ?? null,
    hostId: event.hostId,
    host: people([event.hostId])[0] ?? null,
    groupId: group?.id ?? null,
    group: group ? { id: group.id, name: group.name, color: group.color } : null,
    review: isHost || sight === 'review' ? event.review : null,
    recurrenceUntil: event.recurrenceUntil,
    skippedDates: event.skippedDates,
    chatChannelId: event.chatChannelId,
    createdAt: event.createdAt,
    occurrence,
    occurrences: coming.map(({ occurrenceDate, startAt, endAt }) => {
      const { counts, myAnswer } = turnoutOn(id, occurrenceDate);
      return { occurrenceDate, startAt, endAt, counts, myAnswer };
    }),
    attendees: named.flatMap(({ userId, answer }) =>
      people([userId]).map((person) => Object.assign(person, { answer })),
    ),
    unanswered: people(unansweredIds),
    invitedBy: people([inviterId])[0] ?? null,
    canEdit: mayEdit(event, viewer),
    canTakePart: sight === 'full',
  });
}
