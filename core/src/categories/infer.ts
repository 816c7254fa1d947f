/** Guesses a category where nobody chose one. Each clue gives points, and a clear leader wins. */
import { groupBy } from '../collections';
import { fold } from '../text';
import { CATEGORIES, type Category, type PlaceType } from '../vocabulary';
import {
  EXTRAS,
  FALSE_FRIENDS,
  LINE_UP,
  MEETING_POINT,
  OCCASION,
  ONLY_ADDRESS,
  SETTING,
  SIGNS,
  USUAL_AT,
} from './words';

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
  label: { sure: 18, likely: 8, faint: 2 },
  title: { sure: 6, likely: 3, faint: 1.4 },
  /** On top of the description's own points. */
  subtitle: { sure: 3, likely: 0.5, faint: 0 },
  description: { sure: 3, likely: 2, faint: 0.7 },
  venue: 4,
  faintVenue: 1.4,
  closeness: 2,
  /** These two are shared out among the categories of the other events. */
  atVenue: 7,
  ofSource: 4,
};
/** A leader needs so many points, and so many times those of the next. */
const CLEAR = { points: 2.25, lead: 1.2 };
/** A description says at its start what the event is, and goes on to biographies and parking. */
const DESCRIPTION_START = 400;
/** Its first words are often a subtitle: "Komödie von Ida Quenzel". */
const SUBTITLE_WORDS = 6;

const plain = (text: string): string => fold(text).replace(/[^\p{L}\d]+/gu, ' ');

/** Words with their stars in the same places share one branch, which keeps long lists quick. */
function patternOf(...lists: (string | undefined)[]): RegExp {
  const words = lists.flatMap((list) => list?.split(',') ?? []).map((word) => word.trim());
  if (words.length === 0) return /(?!)/g;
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

const LINK = /https?:\S+/g;
const MISLEADING = patternOf(FALSE_FRIENDS);
const STREET_OR_TOWN = new RegExp(`\\b\\w*(?:${patternOf(ONLY_ADDRESS).source})`, 'g');
const PATTERNS = CATEGORIES.map((category) => {
  const { sure, performers, likely, names, faint, venues, faintVenues } = SIGNS[category];
  return {
    category,
    sure: patternOf(sure, performers),
    likely: patternOf(likely, names),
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
const holds = (text: string, words: RegExp): boolean =>
  plain(text).replace(MISLEADING, '').search(words) >= 0;
const namesKind = (text: string): boolean => PATTERNS.some(({ sure }) => holds(text, sure));
const hintsAtKind = (text: string): boolean =>
  namesKind(text) ||
  PATTERNS.some(({ category, likely }) => category !== 'other' && holds(text, likely));

/**
 * "Lesung mit Chor im Stadt-Theater (Herbstfest)" is a reading. The occasion and the extras go to
 * the description. A house in the title counts only where the words before it say nothing:
 * "Nachts im Museum" is culture, and "Rock im Museum" is a guest there.
 */
function sortClues(
  clues: CategoryClues,
): Record<'label' | 'title' | 'subtitle' | 'description' | 'venue', string> {
  let venue = clues.venue && !MEETING_POINT.test(clues.venue) ? plain(clues.venue) : '';
  let description = (clues.description ?? '').slice(0, DESCRIPTION_START).replace(LINK, '');
  const subtitle = plain(description).trim().split(' ', SUBTITLE_WORDS).join(' ');
  const setAside = (aside: string): string => {
    description += aside;
    return ' ';
  };
  const title = clues.title
    .replace(OCCASION, setAside)
    .replace(SETTING, (place, start: number, whole: string) => {
      const isGuest = hintsAtKind(whole.slice(0, start));
      if (!isHouse(plain(place))) return isGuest ? setAside(place) : place;
      venue = isGuest ? '' : venue + plain(place);
      return '';
    })
    .replace(EXTRAS, (extras, start: number, whole: string) =>
      namesKind(whole.slice(0, start)) ? setAside(extras) : extras,
    );
  const ownName = plain(clues.venue?.split(/[,(]/)[0] ?? '').trim();
  return {
    label: plain(clues.label ?? ''),
    title: ownName.includes(' ') ? plain(title).replace(` ${ownName}`, '') : plain(title),
    subtitle,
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
  const texts = (['label', 'title', 'subtitle', 'description'] as const).map((field) => ({
    text: told[field].replace(MISLEADING, ''),
    worth: POINTS[field],
  }));
  const usual = clues.venueType && USUAL_AT[clues.venueType];
  const isLineUp = LINE_UP.test(clues.title);
  const isTour = MEETING_POINT.test(clues.venue ?? '');
  return PATTERNS.map(({ category, sure, likely, faint, venues, faintVenues }) => {
    let points = usual === category || venue.match(venues) ? POINTS.venue : 0;
    if (venue.match(faintVenues)) points += POINTS.faintVenue;
    points += POINTS.closeness * closeness(title, sure);
    if (isLineUp && category === 'concert') points += POINTS.title.likely;
    if (isTour && category === 'culture') points += POINTS.title.likely;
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
        // Not both: a house's own calendar would speak twice.
        Math.max(
          POINTS.atVenue * shareOf(category, atVenue),
          POINTS.ofSource * shareOf(category, ofSource),
        ),
    }))
    .sort((a, b) => b.points - a.points);
  const isClear =
    first && first.points >= Math.max(CLEAR.points, CLEAR.lead * (second?.points ?? 0));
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

type Listed = CategoryClues & { category?: Category | null };

/** What an event says of itself. */
export interface Weighed<Event> {
  event: Event;
  venue: string;
  points: Points;
  alone: Category | undefined;
}

export function weigh<Event extends Listed>(event: Event): Weighed<Event> {
  const points = event.category ? [] : ownPoints(event);
  const venue = plain(event.venue ?? '').trim();
  return { event, venue, points, alone: event.category ?? leaderOf(points) };
}

/**
 * Gives the category of each among `all` of one source's events. One that is given stays. Those
 * that are given or plain to see speak for the others, at the same venue and in the whole source.
 * `listedAt` gives the categories of the catalogue's events at an event's venue.
 */
export function judgeAmong<Event extends Listed>(
  all: readonly Weighed<Event>[],
  listedAt: (event: Event) => readonly Category[] = () => [],
): (one: Weighed<Event>) => Category {
  // Twenty showings of one play are one voice.
  const voices = (some: typeof all): (Category | undefined)[] => [
    ...new Map(some.map(({ event, alone }) => [event.title, alone])).values(),
  ];
  const ofSource = countCategories(voices(all));
  const atVenues = new Map<string, CategoryCounts>();
  for (const [venue, here] of groupBy(all, (each) => each.venue)) {
    if (venue && here[0])
      atVenues.set(venue, countCategories([...voices(here), ...listedAt(here[0].event)]));
  }
  return ({ event, venue, points }) =>
    event.category ?? leaderOf(points, { atVenue: atVenues.get(venue), ofSource }) ?? 'other';
}
