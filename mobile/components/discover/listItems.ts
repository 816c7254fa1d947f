import type { EventCard } from '@debei/core/schemas/event';
import { atLocal, dayOf, effectiveEnd, type Day } from '@debei/core/time';

export type ListItem =
  | { id: string; kind: 'day'; day: Day }
  | { id: string; kind: 'nearest' }
  | { id: string; kind: 'event'; event: EventCard; underDay: boolean };

/** What began before the list's first day and goes on into it belongs to that day. */
function listedOn(event: EventCard, firstDay: Day): Day {
  const start = dayOf(event.startAt);
  return start < firstDay && effectiveEnd(event) > atLocal(firstDay) ? firstDay : start;
}

export function underDayHeadings(events: readonly EventCard[], firstDay: Day): ListItem[] {
  return events.flatMap((event, index): ListItem[] => {
    const day = listedOn(event, firstDay);
    const before = events[index - 1];
    const row: ListItem = {
      id: event.id,
      kind: 'event',
      event,
      underDay: day === dayOf(event.startAt),
    };
    if (before && listedOn(before, firstDay) === day) return [row];
    // An event that moves while someone pages can bring its day up twice, so a day is no id.
    return [{ id: `day-${event.id}`, kind: 'day', day }, row];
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
