import { groupBy } from '../collections';
import type { MaybePositioned } from '../distance';
import { DateIndex } from './date-index';
import type { Listable, ListedDate } from './listing';
import { productionOf } from './production';

/** The dates at one position, or at none. */
export class Spot<Event extends Listable> extends DateIndex<Event> implements MaybePositioned {
  private showings: Map<string, ListedDate<Event>[]> | null = null;

  constructor(
    readonly lat: number | null,
    readonly lng: number | null,
  ) {
    super();
  }

  /** All dates of an event's production, in order. None if the event is its only showing. */
  showingsOf(id: string): readonly ListedDate<Event>[] {
    if (!this.showings) {
      this.showings = new Map();
      for (const dates of groupBy(this.inOrder(), ({ event }) => productionOf(event)).values()) {
        const ids = new Set(dates.map(({ event }) => event.id));
        if (ids.size > 1) for (const each of ids) this.showings.set(each, dates);
      }
    }
    return this.showings.get(id) ?? [];
  }

  protected override changed(): void {
    super.changed();
    this.showings = null;
  }
}

/** The dates at one place. A series' week elsewhere does not stand in for the next one here. */
export class PlaceDates<Event extends Listable> extends DateIndex<Event> {
  protected override previousOf({ previous, event }: ListedDate<Event>): ListedDate<Event> | null {
    let date = previous;
    while (date && date.event.placeId !== event.placeId) date = date.previous;
    return date;
  }
}
