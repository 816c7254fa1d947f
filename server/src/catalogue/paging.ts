import { InvalidCursor } from '@debei/core/discovery/cursor';
import { pageOfEvents, type PageRequest } from '@debei/core/discovery/event-page';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { presentCards, type DatedEvent } from '../events/cards';
import type { EventRow } from '../events/tables';
import { invalidInput } from '../refusal';
import { withOriginals } from './originals';

export function refusingBadCursor<Result>(makePage: () => Result): Result {
  try {
    return makePage();
  } catch (error) {
    throw error instanceof InvalidCursor ? invalidInput({ cursor: 'invalid' }) : error;
  }
}

export const findDates = (
  { catalogue, clock }: Context,
  request: PageRequest<EventRow>,
): Page<DatedEvent> =>
  refusingBadCursor(() => pageOfEvents(catalogue.programme, request, clock.now()));

/** A card for each date, in the same order. */
export const presentPage = async (
  ctx: Context,
  viewer: Viewer,
  { items, nextCursor }: Page<DatedEvent>,
): Promise<Page<EventCard>> => ({
  items: await presentCards(ctx, viewer, await withOriginals(ctx, viewer, items)),
  nextCursor,
});
