import { nearest, soonest } from '@debei/core/discovery/orders';
import { gatherByPosition } from '@debei/core/discovery/totals';
import type { EventFilters, EventPin, EventsQuery } from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type { Context, Viewer } from '../../platform/context';
import { findDates, presentPage } from '../events/catalogue/paging';
import type { EventRow } from '../events/tables';
import { readFilter } from './filter';

export async function listEvents(
  ctx: Context,
  viewer: Viewer,
  query: EventsQuery,
): Promise<Page<EventCard>> {
  const { sort, cursor, limit } = query;
  const filter = await readFilter(ctx, viewer, query);
  const order = sort === 'nearest' && viewer.origin ? nearest(viewer.origin) : soonest;
  return presentPage(ctx, viewer, findDates(ctx, { filter, order, cursor, limit }));
}

export async function listPins(
  ctx: Context,
  viewer: Viewer,
  query: EventFilters,
): Promise<Page<EventPin>> {
  const filter = await readFilter(ctx, viewer, query);
  const { programme, places } = ctx.catalogue;
  // Events with only a town's position share it, whatever their addresses.
  const venueOf = ({ placeId, approximate, town, freeAddress }: EventRow): string | null =>
    places.get(placeId ?? '')?.name ?? (approximate ? town : (freeAddress ?? town));
  const items = gatherByPosition(programme, filter, ctx.clock.now()).map(
    ({ lat, lng, count, soonest: { event, pin } }) => ({
      id: pin,
      lat,
      lng,
      count,
      category: event.category,
      label: (count > 1 && venueOf(event)) || event.title,
    }),
  );
  return { items, nextCursor: null };
}
