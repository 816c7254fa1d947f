/** Guesses a category where nobody chose one. Each clue gives points, and a clear leader wins. */
import { groupBy } from '../collections';
import { fold } from '../text';
import { CATEGORIES, type Category, type PlaceType } from '../vocabulary';
import { FALSE_FRIENDS, LINE_UP, MEETING_POINT, ONLY_ADDRESS, SIGNS, USUAL_AT } from './words';

export interface CategoryClues {
  title: string;
  /** The publisher's own word for the kind of event, where it is none of ours. */
  label?: string | null;
  /** The place's name, else the address as written. */
  venue?: string | null;
  venueType?: PlaceType | null;
  description?: string | null;
}

/** How many events there are of each category. */
export type CategoryCounts = Partial<Record<Category, number>>;

export interface OtherEvents {
  atVenue?: CategoryCounts;
  ofSource?: CategoryCounts;
}

const POINTS = {
  label: { sure: 12, likely: 6, faint: 2 },
  title: { sure: 8, likely: 3, faint: 1.4 },
  description: { sure: 3.5, likely: 1.5, faint: 0.7 },
  venue: 4,
  faintVenue: 1.4,
  toSettleDraw: 0.01,
  /** These two are shared out among the categories of the other events. */
  atVenue: 7,
  ofSource: 4,
};
const ENOUGH_POINTS = 2.25;
/** A description says at its start what the event is, and goes on to biographies and parking. */
const DESCRIPTION_START = 400;

const plain = (text: string): string => fold(text).replace(/[^\p{L}\d]+/gu, ' ');

/** Words with their stars in the same places share one branch, which keeps long lists quick. */
function patternOf(list?: string): RegExp {
  if (!list) return /(?!)/g;
  const words = list.split(',').map((word) => word.trim());
  words.sort((a, b) => b.length - a.length);
  const branches = groupBy(words, (word) => {
    const start = word.startsWith('*') ? '' : '\\b';
    return `${start}(?:%)${word.endsWith('*') ? '' : '(?:e|en|n|s)?\\b'}`;
  });
  const wholeWordsFirst = [...branches].sort(([a], [b]) => b.length - a.length);
  const stemsOf = (some: string[]): string => some.map((word) => plain(word).trim()).join('|');
  return new RegExp(
    wholeWordsFirst.map(([branch, some]) => branch.replace('%', stemsOf(some))).join('|'),
    'g',
  );
}

const MISLEADING = patternOf(FALSE_FRIENDS);
const STREET_OR_TOWN = new RegExp(`\\b\\w*(?:${patternOf(ONLY_ADDRESS).source})`, 'g');
const PATTERNS = CATEGORIES.map((category) => {
  const { sure, likely, names, faint, venues, faintVenues } = SIGNS[category];
  return {
    category,
    sure: patternOf(sure),
    likely: patternOf(names ? `${likely}, ${names}` : likely),
    faint: patternOf(faint),
    venues: patternOf(venues),
    faintVenues: patternOf(faintVenues),
  };
});

/** 1 for one word, and half as much again for each further one. */
const strength = (text: string, words: RegExp): number =>
  2 - 2 ** (1 - new Set(text.match(words)).size);

/** A compound is what it ends in ("Theaterführung"), unless it is listed whole ("Sportfest"). */
function closeness(title: string, words: RegExp): number {
  const [word] = title.match(words) ?? [];
  return word ? [`${word} `, ` ${word} `].filter((part) => ` ${title} `.includes(part)).length : 0;
}

const isHouse = (text: string): boolean =>
  PATTERNS.some(({ venues, faintVenues }) => text.match(venues) ?? text.match(faintVenues));
const namesKind = (text: string): boolean =>
  PATTERNS.some(({ sure }) => text.replace(MISLEADING, '').match(sure));

/**
 * "Lesung mit Chor im Stadt-Theater (Herbstfest)" is a reading. The house in a title goes to the
 * venue, and the occasion and the extras go to the description.
 */
function sortClues(
  clues: CategoryClues,
): Record<'label' | 'title' | 'description' | 'venue', string> {
  let venue = clues.venue && !MEETING_POINT.test(clues.venue) ? plain(clues.venue) : '';
  let description = (clues.description ?? '').slice(0, DESCRIPTION_START);
  const setAside = (aside: string): string => {
    description += aside;
    return ' ';
  };
  const title = clues.title
    .replace(/\([^()]*\)| beim \S+| im Rahmen .*/gi, setAside)
    .replace(/ (?:im|in der) \S+/gi, (house) => {
      if (!isHouse(plain(house))) return house;
      venue += plain(house);
      return '';
    })
    .replace(/ mit .*/i, (extras, start: number, whole: string) =>
      namesKind(plain(whole.slice(0, start))) ? setAside(extras) : extras,
    );
  const ownName = plain(clues.venue?.split(/[,(]/)[0] ?? '').trim();
  return {
    label: plain(clues.label ?? ''),
    title: ownName.includes(' ') ? plain(title).replace(` ${ownName}`, '') : plain(title),
    description: plain(description),
    venue: venue.replace(STREET_OR_TOWN, ''),
  };
}

/**
 * Squared, so that a mixed programme says next to nothing. One event more is assumed, of no
 * category, so that a single neighbour proves little.
 */
const shareOf = (category: Category, counts: CategoryCounts = {}): number =>
  ((counts[category] ?? 0) / Object.values(counts).reduce((sum, count) => sum + count, 1)) ** 2;

type Points = [Category, number][];

function ownPoints(clues: CategoryClues): Points {
  const told = sortClues(clues);
  const { title, venue } = told;
  const texts = (['label', 'title', 'description'] as const).map((field) => ({
    text: told[field].replace(MISLEADING, ''),
    worth: POINTS[field],
  }));
  const usual = clues.venueType && USUAL_AT[clues.venueType];
  const isLineUp = LINE_UP.test(clues.title);
  return PATTERNS.map(({ category, sure, likely, faint, venues, faintVenues }) => {
    let points = usual === category || venue.match(venues) ? POINTS.venue : 0;
    if (venue.match(faintVenues)) points += POINTS.faintVenue;
    points += POINTS.toSettleDraw * closeness(title, sure);
    if (isLineUp && category === 'concert') points += POINTS.title.likely;
    for (const { text, worth } of texts)
      points +=
        worth.sure * strength(text, sure) +
        worth.likely * strength(text, likely) +
        worth.faint * strength(text, faint);
    return [category, points];
  });
}

/** Undefined without a clear leader. */
function leaderOf(own: Points, { atVenue, ofSource }: OtherEvents = {}): Category | undefined {
  const [first, second] = own
    .map(([category, points]) => ({
      category,
      points:
        points +
        POINTS.atVenue * shareOf(category, atVenue) +
        POINTS.ofSource * shareOf(category, ofSource),
    }))
    .sort((a, b) => b.points - a.points);
  const isClear = first && first.points >= ENOUGH_POINTS && first.points !== second?.points;
  return isClear ? first.category : undefined;
}

/** "other" when unsure. */
export const inferCategory = (clues: CategoryClues, others?: OtherEvents): Category =>
  leaderOf(ownPoints(clues), others) ?? 'other';

function countCategories(categories: Iterable<Category | undefined>): CategoryCounts {
  const counts: CategoryCounts = {};
  for (const category of categories) if (category) counts[category] = (counts[category] ?? 0) + 1;
  return counts;
}

/**
 * The categories of all of one source's events, in their order. One that is given stays. Those
 * that are given or plain to see speak for the others, at the same venue and in the whole source.
 * `listedAt` gives the categories of the catalogue's events at an event's venue.
 */
export function inferCategories<Event extends CategoryClues & { category?: Category | null }>(
  events: readonly Event[],
  listedAt: (event: Event) => readonly Category[] = () => [],
): Category[] {
  const read = events.map((event) => {
    const points = event.category ? [] : ownPoints(event);
    const venue = plain(event.venue ?? '').trim();
    return { event, venue, points, alone: event.category ?? leaderOf(points) };
  });
  // Twenty showings of one play are one voice.
  const voices = (all: typeof read): (Category | undefined)[] => [
    ...new Map(all.map(({ event, alone }) => [event.title, alone])).values(),
  ];
  const ofSource = countCategories(voices(read));
  const atVenues = new Map<string, CategoryCounts>();
  for (const [venue, here] of groupBy(read, (each) => each.venue)) {
    if (venue && here[0])
      atVenues.set(venue, countCategories([...voices(here), ...listedAt(here[0].event)]));
  }
  return read.map(
    ({ event, venue, points }) =>
      event.category ?? leaderOf(points, { atVenue: atVenues.get(venue), ofSource }) ?? 'other',
  );
}
