import type { Entry } from '@debei/core/calendar/merge';
import { byId } from '@debei/core/collections';
import { isPoll, statusOn } from '@debei/core/recurrence';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import type { Context, Viewer } from '../../platform/context';
import { answeredDateOf, eventOn } from '../events/cards';
import type { Headcount } from './headcount-stores';
import type { CalendarFacts, Involvement } from './stores';

type HostedEntry = Entry<CalendarFacts & { hostName?: string | null }>;

/** `ownGroups` are the member's: no other group's name or colour is given away. */
export async function presentItems(
  ctx: Context,
  viewer: Viewer,
  entries: readonly HostedEntry[],
  ownGroups: Involvement['groups'] = [],
): Promise<CalendarItem[]> {
  if (entries.length === 0) return [];
  const groups = byId(ownGroups);
  const headcounts = await ctx.stores.headcounts.of(
    viewer.id,
    entries.map(answeredDateOf),
    entries.map(({ event }) => event.visibility === 'public'),
  );

  return entries.map((entry, index) => {
    const { occurrence, source, myAnswer } = entry;
    const event = eventOn(entry);
    const group = groups.get(event.groupId ?? '');
    const [goingCount, myWaitingPlace, count, name] = headcounts[index] as Headcount;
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
      myWaitingPlace,
      capacity: event.capacity,
      tentative: isPoll(event),
      groupName: group?.name ?? null,
      hostName:
        event.wasPublic || event.hostId === viewer.id ? null : (entry.event.hostName ?? null),
      venue: ctx.catalogue.places.get(event.placeId ?? '')?.name ?? event.freeAddress,
      lat: event.lat,
      lng: event.lng,
      goingCount,
      friendsGoing: name === null ? null : { name, count },
    };
  });
}
