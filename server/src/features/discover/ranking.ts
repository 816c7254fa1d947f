import { byScore } from '@debei/core/discovery/orders';
import type { Filter } from '@debei/core/discovery/selection';
import { townNamed } from '@debei/core/region/towns';
import type { RecommendedPage, RecommendedQuery } from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import { reasonsFor, scoreOf } from '@debei/core/score';
import type { Span } from '@debei/core/time';
import type { Category } from '@debei/core/vocabulary';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { presentCards } from '../events/cards';
import { hiddenMeetups } from '../events/catalogue/hidden';
import { findDates, presentPage } from '../events/catalogue/paging';
import { otherShowings } from '../events/catalogue/showings';
import { sumUpOngoing } from '../events/catalogue/still-on';

/** The viewer, or a curator with the town and interests that they chose for a preview. */
function outlookOf(viewer: Viewer, { town, interests }: RecommendedQuery): Viewer {
  if (town === undefined && interests === undefined) return viewer;
  if (viewer.role !== 'curator') throw new Refusal('forbidden');
  const origin = town ? townNamed(town) : null;
  if (town && !origin) throw invalidInput({ town: 'invalid' });
  return { ...viewer, personalise: true, interests: interests ?? [], origin };
}

export async function listRecommended(
  ctx: Context,
  viewer: Viewer,
  query: RecommendedQuery,
): Promise<RecommendedPage> {
  const outlook = outlookOf(viewer, query);
  const { origin } = outlook;
  const { cursor, limit } = query;
  const order = byScore(outlook, origin, 1);
  const ongoing = query.ongoing === 'exclude' ? 'unlessPicked' : query.ongoing;
  const filter: Filter = { origin, ongoing, hidden: hiddenMeetups(ctx, viewer) };
  const firstShowings = query.showings === 'first';
  const dates = findDates(ctx, { filter, order, cursor, limit, firstShowings });
  const stillOn =
    ongoing === 'unlessPicked' && !cursor
      ? sumUpOngoing(ctx, filter, (event) => order.rankOf(event) !== null)
      : undefined;
  const { items, nextCursor } = await presentPage(ctx, outlook, dates);
  return {
    items: items.map((card, index) => {
      const km = card.distanceKm;
      return Object.assign(card, {
        score: scoreOf(card, outlook, km),
        reasons: reasonsFor(card, outlook, km),
        otherShowingCount: otherShowings(ctx, viewer, card, dates.items[index]?.pin).length,
      });
    }),
    nextCursor,
    stillOn,
  };
}

/** Public events that overlap a span, by the viewer's score, even where that is 0. */
export async function suggestEvents(
  ctx: Context,
  viewer: Viewer,
  { span, categories, limit }: { span: Span; categories?: readonly Category[]; limit: number },
): Promise<EventCard[]> {
  const { origin } = viewer;
  const hidden = hiddenMeetups(ctx, viewer);
  const request = { order: byScore(viewer, origin, 0), limit, firstShowings: true };
  // What is on every day only fills the places that are left.
  const dates = (['exclude', 'only'] as const).flatMap((ongoing) => {
    const filter = { from: span.from, to: span.to, categories, origin, hidden, ongoing };
    return findDates(ctx, { ...request, filter }).items;
  });
  return presentCards(ctx, viewer, dates.slice(0, limit));
}
