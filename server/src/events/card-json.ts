/** Writing JSON is a list's largest cost, and most of a card reads the same for everyone. */
import type { RecommendedCard } from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';

/** Where a card keeps the date that it shows. The catalogue replaces that object on any change. */
export const SOURCE = Symbol('source');

export type SourcedCard = EventCard & { [SOURCE]: object };
type Card = SourcedCard & Partial<Pick<RecommendedCard, 'score' | 'reasons'>>;

const ownPart = (card: Card) => ({
  distanceKm: card.distanceKm,
  counts: card.counts,
  myAnswer: card.myAnswer,
  friendsGoing: card.friendsGoing,
  friendsGoingCount: card.friendsGoingCount,
  score: card.score,
  reasons: card.reasons,
});

/** A new field of cards does not compile until it is put here or, if it varies, in `ownPart`. */
const COMMON_FIELDS = Object.keys({
  id: true,
  title: true,
  category: true,
  occurrenceDate: true,
  startAt: true,
  endAt: true,
  allDay: true,
  recurrence: true,
  status: true,
  visibility: true,
  recommended: true,
  placeId: true,
  placeName: true,
  freeAddress: true,
  town: true,
  lat: true,
  lng: true,
  approximate: true,
} satisfies Record<Exclude<keyof RecommendedCard, keyof ReturnType<typeof ownPart>>, true>);

/** About 10 MB. When that is full, starting over is cheaper than tracking what was used last. */
const CARDS_KEPT = 20_000;
const commonParts = new Map<object, string>();

function writeCard(card: Card): string {
  let common = commonParts.get(card[SOURCE]);
  if (!common) {
    if (commonParts.size === CARDS_KEPT) commonParts.clear();
    common = JSON.stringify(card, COMMON_FIELDS).slice(0, -1);
    commonParts.set(card[SOURCE], common);
  }
  return `${common},${JSON.stringify(ownPart(card)).slice(1)}`;
}

export const writeCardPage = ({ items, nextCursor }: Page<Card>): string =>
  `{"items":[${items.map(writeCard).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
