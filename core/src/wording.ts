/** Dates and times in words, on the region's clock, for the app, link pages and notices alike. */
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, daysBetween, lastDayOf, timeOf, type Day, type Instant } from './time';
import type { Locale } from './vocabulary';

const languages = {
  de: {
    locale: de,
    long: 'EEEE, d. MMMM',
    short: 'EEE, d. MMM',
    plain: 'd. MMM',
    aroundToday: ['Gestern', 'Heute', 'Morgen'],
    until: 'bis',
    allDay: 'ganztägig',
  },
  en: {
    locale: enGB,
    long: 'EEEE, d MMMM',
    short: 'EEE d MMM',
    plain: 'd MMM',
    aroundToday: ['Yesterday', 'Today', 'Tomorrow'],
    until: 'to',
    allDay: 'all day',
  },
};

interface Happening {
  startAt: Instant;
  endAt?: Instant | null;
  allDay?: boolean;
}

/**
 * With `today`, near days are named ("Tomorrow", "Saturday") and this year goes unsaid. Leave it
 * out for a text that may be read in another year, and name no days in one read on another day.
 */
export function dateWording(locale: Locale, today?: Day, { namesNearDays = true } = {}) {
  const pivot = namesNearDays ? today : undefined;
  const language = languages[locale];
  const write = (day: Day, pattern: string): string =>
    format(parseISO(day), pattern, { locale: language.locale });
  const writeDate = (day: Day, pattern: string): string =>
    write(day, day.slice(0, 4) === today?.slice(0, 4) ? pattern : `${pattern} y`);

  const nameOf = (day: Day): string | undefined =>
    pivot && language.aroundToday[daysBetween(pivot, day) + 1];
  const isThisWeek = (day: Day): boolean =>
    pivot !== undefined && day > pivot && daysBetween(pivot, day) < 7;
  const near = (day: Day, weekday: string): string | undefined =>
    nameOf(day) ?? (isThisWeek(day) ? write(day, weekday) : undefined);

  const longDate = (day: Day): string => writeDate(day, language.long);
  const shortDate = (day: Day): string => writeDate(day, language.short);
  const spokenDay = (day: Day): string => near(day, 'EEEE') ?? longDate(day);
  const untilDay = (day: Day): string =>
    `${language.until} ${nameOf(day)?.toLowerCase() ?? spokenDay(day)}`;

  function when({ startAt, allDay }: Happening): string {
    const day = dayOf(startAt);
    const name = near(day, 'EEE');
    if (allDay) return `${name ?? shortDate(day)}, ${language.allDay}`;
    return `${name ?? `${shortDate(day)},`} ${timeOf(startAt)}`;
  }

  function timeRange({ startAt, endAt = null, allDay }: Happening): string {
    const first = dayOf(startAt);
    const last = lastDayOf({ startAt, endAt });
    const isOneDay = last <= first;
    if (allDay)
      return spokenDay(first) + (isOneDay ? `, ${language.allDay}` : ` ${untilDay(last)}`);
    const start = `${spokenDay(first)}, ${timeOf(startAt)}`;
    if (!endAt) return start;
    return `${start} ${isOneDay ? language.until : `${untilDay(dayOf(endAt))},`} ${timeOf(endAt)}`;
  }

  return {
    /** "Donnerstag, 7. Januar" */
    longDate,
    /** "Do., 7. Jan." */
    shortDate,
    /** "7. Jan." */
    dayAndMonth: (day: Day): string => writeDate(day, language.plain),
    /** "Heute", "Morgen", "Gestern", else the long date. */
    dayHeading: (day: Day): string => nameOf(day) ?? longDate(day),
    /** "Januar 2027" */
    month: (day: Day): string => write(day, 'LLLL y'),
    /** "Jan" */
    shortMonth: (day: Day): string => write(day, 'LLL'),
    /** "Donnerstag" */
    weekday: (day: Day): string => write(day, 'cccc'),
    /** "Do" */
    shortWeekday: (day: Day): string => write(day, 'cccccc'),
    /** "Heute 18:00", "Sa. 20:00", "Sa., 23. Jan., 20:00" */
    when,
    /** "Sa. 20:00", in whichever week. */
    weekdayAndTime: (at: Instant): string => `${write(dayOf(at), 'EEE')} ${timeOf(at)}`,
    /** "Samstag, 20:00 bis 23:00" */
    timeRange,
  };
}
