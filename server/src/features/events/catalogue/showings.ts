import type { ListedDate } from '@debei/core/discovery/listing';
import type { EventDetail } from '@debei/core/schemas/event';
import { msOf } from '@debei/core/time';
import type { Context, Viewer } from '../../../platform/context';
import { isHiddenFrom } from '../../accounts/hidden';
import type { EventFacts } from '../tables';

/** The coming dates of the other events in an event's production, in order. */
export function otherShowings(
  { catalogue, clock }: Context,
  viewer: Viewer,
  shown: Pick<EventFacts, 'id' | 'lat' | 'lng'>,
  pin?: string,
): readonly ListedDate<EventFacts>[] {
  const dates = catalogue.programme.showingsOf(shown, pin);
  if (dates.length === 0) return dates;
  const now = msOf(clock.now());
  return dates.filter(
    ({ event, start }) =>
      start > now && event.id !== shown.id && !isHiddenFrom(viewer, event.hostId),
  );
}

const MOST_OFFERED = 60;

export function presentShowings(
  ctx: Context,
  viewer: Viewer,
  shown: EventFacts,
): EventDetail['otherShowings'] {
  const dates = otherShowings(ctx, viewer, shown);
  if (dates.length === 0) return undefined;
  return dates
    .slice(0, MOST_OFFERED)
    .map(({ event: { id, recurrence, allDay, soldOut }, occurrence }) => ({
      id,
      recurrence,
      allDay,
      soldOut,
      ...occurrence,
    }));
}
