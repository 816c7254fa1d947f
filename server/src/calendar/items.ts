import type { Entry } from '@debei/core/calendar/merge';
import { byId } from '@debei/core/collections';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import { effectiveEnd, type Timed } from '@debei/core/time';
import { loadPeople } from '../accounts/people';
import type { Viewer } from '../accounts/viewer';
import { loadTurnouts } from '../answers/turnout';
import type { Context } from '../context';
import type { EventRow } from '../events/tables';
import type { GroupRow } from '../groups/tables';

/** Cancelling a series does not undo the weeks that took place. */
const statusOn = (
  { status, recurrence, cancelledAt }: EventRow,
  date: Timed,
): EventRow['status'] =>
  recurrence === 'weekly' && cancelledAt && effectiveEnd(date) <= cancelledAt ? 'active' : status;

/** `ownGroups` are the member's: no other group's name or colour is given away. */
export async function presentItems(
  ctx: Context,
  viewer: Viewer,
  entries: readonly Entry<EventRow>[],
  ownGroups: readonly GroupRow[] = [],
): Promise<CalendarItem[]> {
  if (entries.length === 0) return [];
  const { turnoutOn } = await loadTurnouts(
    ctx,
    viewer,
    entries.map(({ event }) => event),
  );
  const attended = entries.map((entry) => {
    const { event, occurrence } = entry;
    const { counts, friendIdsGoing } = turnoutOn(event.id, occurrence.occurrenceDate);
    return { entry, counts, friendIds: event.visibility === 'public' ? friendIdsGoing : [] };
  });
  const people = await loadPeople(
    ctx,
    attended.map(({ entry, friendIds }) => entry.event.hostId ?? friendIds[0]),
  );
  const nameOf = (id?: string | null): string | null => people.get(id ?? '')?.displayName ?? null;
  const groups = byId(ownGroups);

  return attended.map(({ entry: { event, occurrence, source, myAnswer }, counts, friendIds }) => {
    const group = groups.get(event.groupId ?? '');
    const friendName = nameOf(friendIds[0]);
    return {
      eventId: event.id,
      title: event.title,
      occurrenceDate: occurrence.occurrenceDate,
      startAt: occurrence.startAt,
      endAt: occurrence.endAt,
      allDay: event.allDay,
      recurrence: event.recurrence,
      status: statusOn(event, occurrence),
      source,
      color: source === 'own' && group ? group.color : null,
      myAnswer,
      groupName: group?.name ?? null,
      hostName: event.hostId === viewer.id ? null : nameOf(event.hostId),
      venue: ctx.catalogue.places.get(event.placeId ?? '')?.name ?? event.freeAddress,
      lat: event.lat,
      lng: event.lng,
      goingCount: counts.going,
      friendsGoing: friendName ? { name: friendName, count: friendIds.length } : null,
    };
  });
}
