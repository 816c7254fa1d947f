import { LIMITS } from '@debei/core/limits';
import {
  comingOccurrences,
  defaultOccurrence,
  isApart,
  occurrenceOn,
  statusOn,
  type Occurrence,
} from '@debei/core/recurrence';
import type { EventDetail, GuestPage, GuestsQuery } from '@debei/core/schemas/event';
import { effectiveEnd, type Day, type Instant } from '@debei/core/time';
import { isMeetup, namesShown } from '@debei/core/visibility';
import type { Context, Viewer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { isVisitor } from '../../platform/visitor';
import { isHiddenFrom, isShownTo } from '../accounts/hidden';
import { presentPerson } from '../accounts/people';
import { mayEdit, openEvent, type Opened } from './access';
import type { Turnout } from './answers/turnout-stores';
import { presentVoters } from './answers/voters';
import { answeredDateOf, countsOf, eventOn, presentCard } from './cards';
import { presentShowings } from './catalogue/showings';
import { blockedGuests, isOpenToMeet } from './fellow-guests';
import { knowsHost } from './host';
import { removedAmong } from './keep-guests';
import type { EventFacts } from './tables';

/** A `day` on which the event no longer takes place gives its next date, so old links still open. */
const dateToShow = (event: EventFacts, day: Day | null | undefined, now: Instant): Occurrence =>
  (day && occurrenceOn(event, day, now)) || defaultOccurrence(event, now);

/** The guests are those of the first of `dates`. */
async function loadCompany(
  ctx: Context,
  viewer: Viewer,
  { event, sight }: Opened,
  dates: readonly Occurrence[],
  offset = 0,
) {
  const days = dates.map((occurrence) => answeredDateOf({ event, occurrence }).day);
  const names = isVisitor(viewer) ? 'none' : namesShown(event, viewer, sight);
  const query = {
    viewerId: viewer.id,
    eventId: event.id,
    day: days[0] ?? null,
    names,
    offset,
    limit: LIMITS.guestPage + 1,
  };
  const company = await ctx.stores.turnouts.withCompany(query, days);
  if (!company) throw new Refusal('not_found');

  const hasMore = company.guests.splice(LIMITS.guestPage).length > 0;
  // The viewer leads the first page.
  const openToMeet =
    company.guests.some(({ id, interests }) => interests && id === viewer.id) ||
    (offset > 0 && (await isOpenToMeet(ctx, viewer, query)));
  const listsRemoved = names === 'all' && dates[0] && effectiveEnd(dates[0]) <= ctx.clock.now();
  const removed = removedAmong(listsRemoved ? await ctx.stores.guests.ofEvent(event.id) : []);
  const guests: GuestPage = {
    attendees: [],
    unanswered: [],
    guestsCursor: hasMore ? String(offset + LIMITS.guestPage) : null,
  };
  for (const guest of company.guests) {
    if (isHiddenFrom(viewer, guest.id)) continue;
    const person = presentPerson(ctx, guest);
    const { answer, companions, waitingPlace, byHost } = guest;
    const sharedInterests = openToMeet
      ? guest.interests?.filter((each) => viewer.interests.includes(each))
      : undefined;
    if (answer)
      guests.attendees.push(
        Object.assign(person, {
          answer,
          sharedInterests,
          companions,
          waitingPlace,
          byHost,
          removed: removed.has(guest.id) || undefined,
        }),
      );
    else guests.unanswered.push(person);
  }
  return { company, guests, openToMeet };
}

const presentDate = (date: Occurrence, turnout: Turnout): EventDetail['occurrences'][number] => ({
  occurrenceDate: date.occurrenceDate,
  startAt: date.startAt,
  endAt: date.endAt,
  isApart: isApart(date),
  counts: countsOf(turnout),
  myAnswer: turnout.myAnswer,
  waitingCount: turnout.waitingCount,
  myWaitingPlace: turnout.myWaitingPlace,
});

export async function presentEvent(
  ctx: Context,
  viewer: Viewer,
  opened: Opened,
  day?: Day | null,
): Promise<EventDetail> {
  const { event, sight } = opened;
  const now = ctx.clock.now();
  const occurrence = dateToShow(event, day, now);
  const status = statusOn(event, occurrence);
  // A week that took place does not lead on to the dates that were cancelled.
  const coming = status === event.status ? comingOccurrences(event, now) : [];
  const dates = [
    occurrence,
    ...coming.filter((date) => date.occurrenceDate !== occurrence.occurrenceDate),
  ];
  const { company, guests, openToMeet } = await loadCompany(ctx, viewer, opened, dates);
  const { turnouts, inviter, group } = company;
  const host = company.host && (await knowsHost(ctx, viewer, opened)) ? company.host : null;
  const turnoutOn = ({ occurrenceDate }: Occurrence): Turnout =>
    turnouts[dates.findIndex((date) => date.occurrenceDate === occurrenceDate)] as Turnout;
  const viewed = eventOn({ event, occurrence });

  const card = presentCard(ctx, viewer, { event, occurrence }, turnoutOn(occurrence));
  const isGuest = sight === 'full' && Boolean(card.myAnswer ?? inviter);
  // The reply's schema decides which of the event's columns are sent.
  return Object.assign(card, viewed, guests, {
    status,
    description: company.description,
    place: ctx.catalogue.places.get(viewed.placeId ?? '') ?? null,
    hasEarlierDates: event.ownDates.some(({ startAt }) => startAt < event.startAt),
    usual: viewed === event ? null : event,
    voters: presentVoters(ctx, viewer, company, coming),
    waitingCount: turnoutOn(occurrence).waitingCount,
    nudgedAt: event.hostId === viewer.id ? event.nudgedAt : null,
    hostId: host && host.id,
    host: host && presentPerson(ctx, host),
    reviewReason: event.hostId === viewer.id ? event.reviewReason : null,
    // No curator has read it, so it is not for the public.
    cancelReason:
      isMeetup(event) && event.hostId !== viewer.id && !isGuest ? null : event.cancelReason,
    groupId: group?.id ?? null,
    group,
    review: event.hostId === viewer.id || sight === 'review' ? event.review : null,
    occurrence,
    occurrences: coming.map((date) => presentDate(date, turnoutOn(date))),
    openToMeet,
    blockedGuests: viewer.blocks
      ? await blockedGuests(ctx, viewer, opened, occurrence.occurrenceDate)
      : [],
    otherShowings: presentShowings(ctx, viewer, event),
    invitedBy: inviter && isShownTo(viewer, inviter) ? presentPerson(ctx, inviter) : null,
    canEdit: mayEdit(event, viewer),
    canTakePart: sight === 'full',
  });
}

export const getEvent = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
  day?: Day | null,
): Promise<EventDetail> => presentEvent(ctx, viewer, await openEvent(ctx, viewer, id), day);

export async function listGuests(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { occurrenceDate, cursor }: GuestsQuery,
): Promise<GuestPage> {
  const opened = await openEvent(ctx, viewer, id);
  const date = dateToShow(opened.event, occurrenceDate, ctx.clock.now());
  return (await loadCompany(ctx, viewer, opened, [date], cursor)).guests;
}

/** For the reply to a change, which this process's catalogue does not know yet. */
export async function getChangedEvent(
  ctx: Context,
  viewer: Viewer,
  id: string,
  day?: Day,
): Promise<EventDetail> {
  if (ctx.catalogue.events.has(id)) await ctx.catalogue.refresh();
  return getEvent(ctx, viewer, id, day);
}
