import { nearest, soonest } from '@debei/core/discovery/orders';
import { gatherByPosition } from '@debei/core/discovery/totals';
import { positionOf } from '@debei/core/distance';
import { localityCentredAt } from '@debei/core/region/position';
import type {
  EventFilters,
  EventPage,
  EventPin,
  EventPins,
  EventsQuery,
} from '@debei/core/schemas/discover';
import type { Context, Viewer } from '../../platform/context';
import { findDates, presentPage } from '../events/catalogue/paging';
import type { EventFacts } from '../events/tables';
import { readFilter } from './filter';
import { sumUpOngoing } from '../events/catalogue/still-on';

export async function listEvents(
  ctx: Context,
  viewer: Viewer,
  query: EventsQuery,
): Promise<EventPage> {
  const { sort, ongoing, cursor, limit } = query;
  const filter = await readFilter(ctx, viewer, query);
  filter.ongoing = ongoing;
  const order = sort === 'nearest' && viewer.origin ? nearest(viewer.origin) : soonest;
  const dates = findDates(ctx, { filter, order, cursor, limit });
  const stillOn = ongoing === 'exclude' && !cursor ? sumUpOngoing(ctx, filter) : undefined;
  const { items, nextCursor } = await presentPage(ctx, viewer, dates);
  return { items, nextCursor, stillOn, corrected: filter.matches?.corrected };
}

export async function listPins(
  ctx: Context,
  viewer: Viewer,
  query: EventFilters,
): Promise<EventPins> {
  const filter = await readFilter(ctx, viewer, query);
  const { programme, places } = ctx.catalogue;
  // Events with only a town's or a locality's position share it, whatever their venues.
  const venueOf = (event: EventFacts): string | null => {
    const centre = event.approximate && positionOf(event);
    if (centre) return localityCentredAt(centre) ?? event.town;
    return places.get(event.placeId ?? '')?.name ?? event.freeAddress ?? event.town;
  };
  const items: EventPin[] = [];
  let unplaced = 0;
  for (const { count, soonest } of gatherByPosition(programme, filter, ctx.clock.now())) {
    const { lat, lng, approximate, category, title } = soonest.event;
    const label = (count > 1 && venueOf(soonest.event)) || title;
    if (lat === null || lng === null) unplaced = count;
    else items.push({ id: soonest.pin, lat, lng, approximate, count, category, label });
  }
  return { items, nextCursor: null, unplaced, corrected: filter.matches?.corrected };
}
