/** The same event from another source, or entered by a curator. */
import { distinct, ensure } from '@debei/core/collections';
import { haversineKm } from '@debei/core/distance';
import { comingOccurrences } from '@debei/core/recurrence';
import { dayOf, MINUTE, msOf, type Instant } from '@debei/core/time';
import type { Whereabouts } from '@debei/core/whereabouts';
import type { Stores } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { EventRow } from '../../events/tables';
import { batchesOf } from '../plan';
import { addressKey } from '../words';
import type { FileDate } from './dates';
import type { Pairs } from './pair-dates';
import { isSameTitle, isSimilarTitle, tellingWords } from './titles';

export interface Twin extends Pick<EventRow, 'id' | 'title' | 'recurrence'> {
  /** Otherwise a curator is asked. */
  isSure: boolean;
}

/** One programme gives the doors and the next the start. Two showings lie further apart. */
const DOORS = 90 * MINUTE;
const SAME_DOOR_KM = 0.1;
const ELSEWHERE_KM = 0.5;
/** A word that so many dates of one day share tells none of them apart. */
const MOST_SHARING = 50;

/** The same for "Garage Saarbrücken" and "Garage, Bleichstraße 11, Saarbrücken". */
function venueName({ freeAddress, town }: Whereabouts): string {
  const name = freeAddress?.split(',')[0] ?? '';
  return addressKey(town && name.endsWith(` ${town}`) ? name.slice(0, -town.length) : name);
}

function comparePlaces(a: Whereabouts, b: Whereabouts): 'same' | 'unknown' | 'different' {
  if (a.placeId && b.placeId) return a.placeId === b.placeId ? 'same' : 'different';
  if (a.town && b.town && a.town !== b.town) return 'different';
  const [here, there] = [a, b].map(({ lat, lng, approximate }) =>
    lat === null || lng === null || approximate ? null : { lat, lng },
  );
  const km = here && there ? haversineKm(here, there) : NaN;
  if (km > ELSEWHERE_KM) return 'different';
  const [name, otherName] = [a, b].map(venueName);
  return km < SAME_DOOR_KM || (name && name === otherName) ? 'same' : 'unknown';
}

function twinOf(date: FileDate, other: EventRow): Twin | null {
  const apart = Math.abs(msOf(date.startAt) - msOf(other.startAt));
  const places = comparePlaces(date.where, other);
  if ((apart > DOORS && date.allDay === other.allDay) || places === 'different') return null;
  if (!isSimilarTitle(date.title, other.title)) return null;
  const isSure = apart === 0 && places === 'same' && isSameTitle(date.title, other.title);
  const { id, title, recurrence, status } = other;
  return isSure || (status === 'active' && date.isOn) ? { id, title, recurrence, isSure } : null;
}

/** A source's own events are never twins: what it lists twice are two showings. */
async function twinsOf(
  stores: Stores,
  sourceId: string,
  dates: FileDate[],
  now: Instant,
): Promise<Map<FileDate, Twin>> {
  const twins = new Map<FileDate, Twin>();
  if (dates.length === 0) return twins;
  const nearby = await stores.listings.othersAround(sourceId, now, {
    days: distinct(dates.map(({ startAt }) => dayOf(startAt))),
    towns: distinct(dates.map(({ where }) => where.town)),
    starts: distinct(dates.map(({ where, startAt }) => (where.town ? null : startAt))),
  });
  if (nearby.length === 0) return twins;

  const byWord = new Map<string, Map<string, FileDate[]>>();
  for await (const date of paced(dates))
    for (const word of tellingWords(date.title))
      ensure(
        ensure(byWord, word, () => new Map<string, FileDate[]>()),
        dayOf(date.startAt),
        () => [],
      ).push(date);
  function sharingAWord(title: string, startAt: Instant): FileDate[] {
    const lists = tellingWords(title).map((word) => byWord.get(word)?.get(dayOf(startAt)) ?? []);
    return distinct(lists.filter(({ length }) => length <= MOST_SHARING).flat());
  }

  const ids: string[] = [];
  for await (const { id, title, startAt, recurrence } of paced(nearby)) {
    const isWorthALook =
      recurrence === 'weekly'
        ? tellingWords(title).some((word) => byWord.has(word))
        : sharingAWord(title, startAt).length > 0;
    if (isWorthALook) ids.push(id);
  }
  for (const batch of batchesOf(ids)) {
    for await (const event of paced(await stores.events.byIds(batch))) {
      if (event.withdrawn && event.recurrence === 'weekly') continue;
      for (const occurrence of comingOccurrences(event, now)) {
        const found = sharingAWord(event.title, occurrence.startAt).flatMap((date) => {
          const twin = twins.get(date)?.isSure ? null : twinOf(date, { ...event, ...occurrence });
          return twin ? { date, twin } : [];
        });
        const best =
          found.find(({ twin }) => twin.isSure) ??
          found.find(({ date }) => date.startAt === occurrence.startAt) ??
          found[0];
        if (best) twins.set(best.date, best.twin);
      }
    }
  }
  return twins;
}

/** Of the dates that are new to a source, or that it moved. Those have people, so a curator is asked. */
export async function findTwins(
  stores: Stores,
  sourceId: string,
  dates: FileDate[],
  pairs: Pairs,
  now: Instant,
): Promise<Map<FileDate, Twin>> {
  const isNew = (date: FileDate, match = pairs.get(date)): boolean =>
    !match || (date.isOn && !match.isOn && match.listing.values.recurrence === 'weekly');
  const isMoved = (date: FileDate, match = pairs.get(date)): boolean =>
    date.isOn &&
    date.row.recurrence === 'none' &&
    match?.listing.values.recurrence === 'none' &&
    match.startAt !== date.startAt;
  const twins = await twinsOf(
    stores,
    sourceId,
    dates.filter((date) => isNew(date) || isMoved(date)),
    now,
  );
  for (const [date, twin] of twins) if (isMoved(date)) twin.isSure = false;
  return twins;
}
