import type { Entry } from '@debei/core/calendar/merge';
import { byId } from '@debei/core/collections';
import { isPoll, statusOn } from '@debei/core/recurrence';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import type { Context, Viewer } from '../../platform/context';
import type { Turnout } from '../events/answers/turnout-stores';
import { eventOn, withTurnouts } from '../events/cards';
import type { EventFacts } from '../events/tables';
import type { Involvement, Plan } from './stores';

const FRIENDS_NAMED = 1;

type HostedEntry = Entry<EventFacts & Partial<Pick<Plan, 'hostName'>>>;

/** `ownGroups` are the member's: no other group's name or colour is given away. */
export function presentItems(
  ctx: Context,
  viewer: Viewer,
  entries: readonly HostedEntry[],
  ownGroups: Involvement['groups'] = [],
): Promise<CalendarItem[]> {
  const groups = byId(ownGroups);

  function present(entry: HostedEntry, turnout: Turnout): CalendarItem {
    const { occurrence, source, myAnswer } = entry;
    const event = eventOn(entry);
    const group = groups.get(event.groupId ?? '');
    const friend = event.visibility === 'public' && turnout.friendsGoing?.[0];
    return {
      eventId: event.id,
      title: event.title,
      occurrenceDate: occurrence.occurrenceDate,
      startAt: occurrence.startAt,
      endAt: occurrence.endAt,
      allDay: event.allDay,
      recurrence: event.recurrence,
      status: event.skippedDates.includes(occurrence.occurrenceDate)
        ? 'cancelled'
        : statusOn(event, occurrence),
      source,
      color: group?.color ?? null,
      myAnswer,
      myWaitingPlace: turnout.waiting?.myPlace ?? null,
      capacity: event.capacity,
      tentative: isPoll(event),
      groupName: group?.name ?? null,
      hostName:
        event.wasPublic || event.hostId === viewer.id ? null : (entry.event.hostName ?? null),
      venue: ctx.catalogue.places.get(event.placeId ?? '')?.name ?? event.freeAddress,
      lat: event.lat,
      lng: event.lng,
      goingCount: turnout.going,
      friendsGoing: friend ? { name: friend.displayName, count: turnout.friendsGoingCount } : null,
    };
  }
  return withTurnouts(ctx, viewer, entries, present, FRIENDS_NAMED);
}
