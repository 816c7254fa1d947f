/** An event at a glance, worded alike for the server's pages and the app. */
import type { Glance, InvitePreview } from '../schemas/invite';
import { dotted } from '../text';
import { dayOf, type Day } from '../time';
import type { Answer, Locale } from '../vocabulary';
import { isSnowLikely } from '../weather/hint';
import { skyOf, wholeDegrees } from '../weather/sky';
import { SKY_TEXTS } from '../weather/sky-texts';
import { dateWording } from '../wording';

const en = {
  invited: 'You’re invited',
  invitedBy: (name: string) => `${name} invites you`,
  hostedBy: (name: string) => `Hosted by ${name}`,
  going: (count: number): string => (count === 0 ? 'Nobody yet' : `${count} going`),
  beFirst: 'Be the first!',
  maybe: (count: number) => `${count} maybe`,
  placesLeft: (count: number) => `${count || 'No'} ${count === 1 ? 'place' : 'places'} left`,
  dateOpen: 'Date still open',
  whichDay: 'Which days work?',
  chance: (percent: number, ofSnow: boolean) => `${percent}% ${ofSnow ? 'snow' : 'rain'}`,
  answers: { going: 'Join', maybe: 'Maybe', no: 'Can’t' },
  vote: 'Vote on a day',
  wait: 'Waiting list',
};

const de: typeof en = {
  invited: 'Du bist eingeladen',
  invitedBy: (name) => `${name} lädt dich ein`,
  hostedBy: (name) => `Organisiert von ${name}`,
  going: (count) => (count === 0 ? 'Noch niemand' : `${count} dabei`),
  beFirst: 'Mach den Anfang!',
  maybe: (count) => `${count} vielleicht`,
  placesLeft: (count) => `${count || 'Keine'} ${count === 1 ? 'Platz' : 'Plätze'} frei`,
  dateOpen: 'Termin noch offen',
  whichDay: 'Wann kannst du?',
  chance: (percent, ofSnow) => `${percent}\u00A0% ${ofSnow ? 'Schnee' : 'Regen'}`,
  answers: { going: 'Ich bin dabei', maybe: 'Vielleicht', no: 'Kann nicht' },
  vote: 'Abstimmen',
  wait: 'Warteliste',
};

const WORDS = { de, en };

export interface GlanceFact {
  figure: string;
  detail: string;
}

const lines = (...parts: (string | false)[]): string => parts.filter(Boolean).join('\n');

const placesLeft = ({ capacity, counts }: Glance): number | null =>
  capacity === null ? null : Math.max(0, capacity - counts.going);

/** Who shared the link, and who hosts if that is someone else. */
export function greetingsOf(locale: Locale, preview: InvitePreview): [string, string | null] {
  const { invited, invitedBy, hostedBy } = WORDS[locale];
  const { sharerFirstName: sharer, hostFirstName: host } = preview;
  return [sharer ? invitedBy(sharer) : invited, host && host !== sharer ? hostedBy(host) : null];
}

/** Without `today`, the words stay true in a messenger that keeps them. */
export const timeInWords = (locale: Locale, glance: Glance, today?: Day): string =>
  glance.dateOptions.length > 0
    ? WORDS[locale].dateOpen
    : dateWording(locale, today).timeRange(glance);

/** How many are coming; for a poll, the days to choose from. */
export function turnoutFact(locale: Locale, glance: Glance, today: Day): GlanceFact {
  const words = WORDS[locale];
  const { counts, dateOptions } = glance;
  const { shortDate } = dateWording(locale, today);
  if (dateOptions.length > 0)
    return { figure: words.whichDay, detail: dotted(...dateOptions.map(dayOf).map(shortDate)) };
  const left = placesLeft(glance);
  return {
    figure: words.going(counts.going),
    detail: lines(
      counts.going === 0 && words.beFirst,
      counts.maybe > 0 && words.maybe(counts.maybe),
      left !== null && words.placesLeft(left),
    ),
  };
}

export function forecastFact(
  locale: Locale,
  forecast: NonNullable<Glance['forecast']>,
): GlanceFact {
  const { tempC, precipProb } = forecast;
  return {
    figure: `${wholeDegrees(tempC)}°`.replace('-', '−'),
    detail: lines(
      SKY_TEXTS[locale][skyOf(forecast)],
      precipProb !== null && WORDS[locale].chance(precipProb, isSnowLikely(forecast)),
    ),
  };
}

type Choice = { answer: Answer; label: string };

/** The main button first. */
export function choicesFor(locale: Locale, glance: Glance): [Choice, ...Choice[]] {
  const { answers, vote, wait } = WORDS[locale];
  const choice = (answer: Answer, label = answers[answer]): Choice => ({ answer, label });
  if (glance.dateOptions.length > 0) return [choice('going', vote), choice('no')];
  return [
    choice('going', placesLeft(glance) === 0 ? wait : undefined),
    choice('maybe'),
    choice('no'),
  ];
}
