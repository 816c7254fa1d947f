import { pageOfEvents, type PageRequest } from '@debei/core/discovery/event-page';
import type { ListedDate } from '@debei/core/discovery/listing';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type { Context, Viewer } from '../../../platform/context';
import { refusingBadCursor } from '../../../platform/http/paging';
import { presentCards, type DatedEvent } from '../cards';
import type { EventFacts } from '../tables';

export const findDates = (
  { catalogue, clock }: Context,
  request: PageRequest<EventFacts>,
): Page<ListedDate<EventFacts>> =>
  refusingBadCursor(() => pageOfEvents(catalogue.programme, request, clock.now()));

/** A card for each date, in the same order. */
export const presentPage = async (
  ctx: Context,
  viewer: Viewer,
  { items, nextCursor }: Page<DatedEvent>,
): Promise<Page<EventCard>> => ({
  items: await presentCards(ctx, viewer, items),
  nextCursor,
});
