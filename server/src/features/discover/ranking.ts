import { byScore } from '@debei/core/discovery/orders';
import { distanceKm } from '@debei/core/distance';
import { townNamed } from '@debei/core/region/towns';
import type { RecommendedCard, RecommendedQuery } from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import { reasonsFor, scoreOf } from '@debei/core/score';
import type { Span } from '@debei/core/time';
import type { Category } from '@debei/core/vocabulary';
import type { Context, Viewer } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { findDates, presentPage } from '../events/catalogue/paging';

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
): Promise<Page<RecommendedCard>> {
  const outlook = outlookOf(viewer, query);
  const { origin } = outlook;
  const { cursor, limit } = query;
  const order = byScore(outlook, origin, 1);
  const dates = findDates(ctx, { filter: { origin }, order, cursor, limit });
  const { items, nextCursor } = await presentPage(ctx, outlook, dates);
  return {
    items: items.map((card) => {
      const km = distanceKm(origin, card);
      return Object.assign(card, {
        score: scoreOf(card, outlook, km),
        reasons: reasonsFor(card, outlook, km),
      });
    }),
    nextCursor,
  };
}

/** Public events that overlap a span, by the viewer's score, even where that is 0. */
export async function suggestEvents(
  ctx: Context,
  viewer: Viewer,
  { span, categories, limit }: { span: Span; categories?: readonly Category[]; limit: number },
): Promise<EventCard[]> {
  const filter = { from: span.from, to: span.to, categories, origin: viewer.origin };
  const dates = findDates(ctx, { filter, order: byScore(viewer, viewer.origin, 0), limit });
  return (await presentPage(ctx, viewer, dates)).items;
}
