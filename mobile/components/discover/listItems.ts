import type { EventCard } from '@debei/core/schemas/event';
import { atLocal, dayOf, effectiveEnd, type Day } from '@debei/core/time';

export type ListItem =
  | { id: string; kind: 'day'; day: Day }
  | { id: string; kind: 'nearest' }
  | { id: string; kind: 'event'; event: EventCard; underDay: boolean };

/** What began earlier and goes on today belongs to today. */
function listedOn(event: EventCard, today: Day): Day {
  const first = dayOf(event.startAt);
  return first < today && effectiveEnd(event) > atLocal(today) ? today : first;
}

export function underDayHeadings(events: readonly EventCard[], today: Day): ListItem[] {
  const days = events.map((event) => listedOn(event, today));
  return events.flatMap((event, index): ListItem[] => {
    const row: ListItem = { id: event.id, kind: 'event', event, underDay: true };
    const day = days[index];
    // An event that moves while someone pages can bring its day up twice, so a day is no id.
    return day && day !== days[index - 1]
      ? [{ id: `day-${event.id}`, kind: 'day', day }, row]
      : [row];
  });
}

export function underOneHeading(events: readonly EventCard[]): ListItem[] {
  const rows = events.map((event): ListItem => ({
    id: event.id,
    kind: 'event',
    event,
    underDay: false,
  }));
  return rows.length > 0 ? [{ id: 'nearest', kind: 'nearest' }, ...rows] : [];
}
