/** One VEVENT, with its times still on the clock of its own zone. */
import type { ImportReason } from '@debei/core/import-reasons';
import { DAY, msOf, plus, SECOND, toInstant, type Instant, type Timed } from '@debei/core/time';
import ICAL from 'ical.js';
import { admissionOf, readPrice } from '../admission';
import { ImportRefusal, type EventDetails } from '../rows';
import { withStatus } from '../status/status';
import { isMarkedPrivate, splitTitle } from '../status/title';
import { readLink, readPicture, readPosition, readRequiredText, readText } from '../values';
import { categoryNamed, statusNamed } from '../words';
import type { Wall } from './wall';
import { regionZone, utcZone, type Zone, type ZoneFinder } from './zones';

export interface Stamp {
  wall: Wall;
  zone: Zone;
  isDate: boolean;
}

export interface Entry {
  details: EventDetails;
  isPrivate: boolean;
  sequence: number;
  start: Stamp;
  /** Start and end of the date that begins at `wall`. */
  timesAt: (wall: Wall) => Timed;
  rules: ICAL.Recur[];
  added: Timed[];
  excluded: Stamp[];
  /** The date of its series that this entry stands in for. */
  replaces: Stamp | null;
  /** It stands in for all later dates too. */
  replacesLater: boolean;
}

const LONGEST_DURATION = 3660 * DAY;

export const instantOf = ({ wall, zone }: Stamp): Instant => zone(wall);

/** As written, since ICAL.Time would turn 31 February into a day in March. */
const writtenValues = (property: ICAL.Property): unknown[] =>
  (property.toJSON() as unknown[]).slice(3);

export function textOf(component: ICAL.Component, name: string): string {
  const property = component.getFirstProperty(name);
  return property ? String(writtenValues(property)[0]).trim() : '';
}

function readStamp(
  value: unknown,
  property: ICAL.Property,
  zoneNamed: ZoneFinder,
  floating = regionZone,
): Stamp {
  // A date that lacks its VALUE=DATE arrives as "2027-01-07T::".
  const [, day, time, seconds, utc] =
    /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/.exec(String(value)) ?? [];
  const wall = Date.parse(`${day}T${time ?? '00:00'}:${seconds ?? '00'}Z`);
  if (!day || !/^(19|2)/.test(day) || Number.isNaN(wall) || !toInstant(day).startsWith(day)) {
    throw new ImportRefusal('badEntry', `${property.name.toUpperCase()} ${String(value)}`);
  }
  if (!time) return { wall, zone: regionZone, isDate: true };
  const name = property.getFirstParameter('tzid');
  return { wall, zone: utc ? utcZone : name ? zoneNamed(name) : floating, isDate: false };
}

/** Days count on the calendar, also when the clocks change; hours count as they pass. */
interface Length {
  days: number;
  ms: number;
}

function lengthOfDuration(written: string): Length {
  const duration = ICAL.Duration.fromString(written);
  const total = duration.toSeconds() * SECOND;
  if (Math.abs(total) > LONGEST_DURATION)
    throw new ImportRefusal('badEntry', `DURATION ${written}`);
  const days = duration.weeks * 7 + duration.days;
  return { days, ms: total - days * DAY };
}

function lengthBetween(start: Stamp, end: Stamp): Length {
  return start.zone === end.zone
    ? { days: (end.wall - start.wall) / DAY, ms: 0 }
    : { days: 0, ms: msOf(instantOf(end)) - msOf(instantOf(start)) };
}

function timesOf({ wall, zone, isDate }: Stamp, { days, ms }: Length): Timed {
  const total = Math.round(days * DAY) + ms;
  if (total < 0) throw new ImportRefusal('endBeforeStart');
  const startAt = zone(wall);
  if (isDate) return { startAt, endAt: zone(wall + Math.max(1, Math.ceil(total / DAY)) * DAY) };
  if (total === 0) return { startAt, endAt: null };
  const endAt = plus(zone(wall + total - ms), ms);
  // Spring's missing hour can push a start past its end.
  return { startAt, endAt: endAt > startAt ? endAt : plus(startAt, total) };
}

/** A moved or cancelled date often says only what differs from its series. */
function readDetails(
  own: ICAL.Component,
  row: number,
  times: Timed,
  series?: ICAL.Component,
): EventDetails {
  const holderOf = (name: string): ICAL.Component =>
    own.hasProperty(name) ? own : (series ?? own);
  const text = (name: string): string => textOf(holderOf(name), name);
  const list = (name: string): string[] =>
    holderOf(name).getAllProperties(name).flatMap(writtenValues).flat().map(String);
  const remarks: ImportReason[] = [];
  const [lat = '', lng = ''] = list('geo');
  const organiser = holderOf('organizer').getFirstProperty('organizer')?.getFirstParameter('cn');
  const [title, titleStatus] = splitTitle(text('summary'));
  const cancelled = [own, series].some(
    (entry) => entry && /^cancell?ed$/i.test(textOf(entry, 'status')),
  );
  const picture =
    text('image') || (list('attach').find((url) => /\.(jpe?g|png|webp)(\?|$)/i.test(url)) ?? '');
  const description = text('description') || text('x-alt-desc');
  const details = {
    row,
    uid: text('uid') || null,
    // A cancellation may name its event by the UID alone.
    title: readRequiredText(title || (cancelled ? text('uid') : ''), 'title', remarks),
    description: readText(description, 'description', remarks),
    category: list('categories').map(categoryNamed).find(Boolean) ?? null,
    label: readText(list('categories').join(', '), 'title', []),
    location: readText(text('location').replace(/,?\n+/g, ', '), 'address', remarks),
    position: readPosition(lat, lng, remarks),
    organiser: readText(organiser ?? '', 'organiser', remarks),
    link: readLink(text('url'), remarks),
    picture: readPicture(picture, '', []),
    admission: admissionOf({
      ...readPrice(text('x-cost'), remarks),
      ticketLink: readLink(text('x-tickets-url'), remarks),
    }),
    cancelled,
    remarks,
  };
  const [, seriesStatus] = splitTitle(series ? textOf(series, 'summary') : '');
  return withStatus(details, {
    phrases: [titleStatus, seriesStatus, text('status')],
    texts: [description],
    times,
    isSeries: own.hasProperty('rrule') || own.hasProperty('rdate'),
  });
}

export function readEntry(
  event: ICAL.Component,
  row: number,
  zoneNamed: ZoneFinder,
  series?: ICAL.Component,
): Entry {
  // Outlook writes whole days as midnight to midnight.
  const isWholeDays = textOf(event, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const stamps = (name: string, floating?: Zone): Stamp[] =>
    event
      .getAllProperties(name)
      .flatMap((property) =>
        writtenValues(property)
          .filter((value) => /\d/.test(String(value)))
          .map((value) => readStamp(value, property, zoneNamed, floating)),
      )
      .map((stamp) =>
        isWholeDays && stamp.wall % DAY === 0
          ? { ...stamp, zone: regionZone, isDate: true }
          : stamp,
      );

  const [replaces = null] = stamps('recurrence-id');
  const [start = replaces] = stamps('dtstart');
  if (!start) throw new ImportRefusal('noDate');
  const [end] = stamps('dtend', start.zone);
  const length = end
    ? lengthBetween(start, end)
    : lengthOfDuration(textOf(event, 'duration') || 'PT0S');
  if (event.hasProperty('exrule')) throw new ImportRefusal('badRule', 'EXRULE');

  function addedDate(value: unknown, property: ICAL.Property, first: Stamp): Timed {
    const [from, until] = [value].flat().map(String);
    const stamp = readStamp(from, property, zoneNamed, first.zone);
    if (stamp.isDate) return timesOf({ ...first, wall: stamp.wall + (first.wall % DAY) }, length);
    if (!until) return timesOf(stamp, length);
    return timesOf(
      stamp,
      until.includes('P')
        ? lengthOfDuration(until)
        : lengthBetween(stamp, readStamp(until, property, zoneNamed, first.zone)),
    );
  }

  const startAt = instantOf(start);
  const endAt = plus(startAt, length.days * DAY + length.ms);
  return {
    details: readDetails(event, row, { startAt, endAt }, series),
    isPrivate:
      isMarkedPrivate(textOf(event, 'summary')) ||
      statusNamed(textOf(event, 'class') || textOf(series ?? event, 'class')) === 'private',
    sequence: Number(textOf(event, 'sequence')),
    start,
    timesAt: (wall) => timesOf({ ...start, wall }, length),
    rules: event
      .getAllProperties('rrule')
      .map((property) => property.getFirstValue())
      .filter((rule) => rule instanceof ICAL.Recur),
    added: event
      .getAllProperties('rdate')
      .flatMap((property) =>
        writtenValues(property).map((value) => addedDate(value, property, start)),
      ),
    excluded: stamps('exdate', start.zone),
    replaces,
    replacesLater: /FUTURE/i.test(
      event.getFirstProperty('recurrence-id')?.getFirstParameter('range') ?? '',
    ),
  };
}
