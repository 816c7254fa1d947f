/**
 * Which listed date each date of a newer file is. What a date says counts before its UID, since some
 * feeds make new UIDs at every fetch and others number their rows.
 */
import { groupBy } from '@debei/core/collections';
import { DAY, dayOf, mondayOf, msOf } from '@debei/core/time';
import { paced } from '../../../platform/paced';
import { addressKey } from '../words';
import { monthOf } from './coverage';
import type { FileDate, KnownDate, ListedDate } from './dates';
import { isRespelt, isSimilarTitle } from './titles';

export type Pairs = Map<FileDate, ListedDate>;
type Test = (date: FileDate, listed: ListedDate) => boolean;

/** Dates are compared with those that share their key. */
interface Sign {
  key: (date: KnownDate) => string | null;
  fits?: Test;
  /** Dates with one key are as good as each other. Otherwise each must be the other's nearest. */
  isExact?: true;
}

const MOST_COMPARISONS = 10_000;
export const LONGEST_MOVE = 6 * DAY;

const spotOf = ({ where }: KnownDate): string =>
  where.placeId ?? addressKey(where.freeAddress ?? '');
const distance = (a: KnownDate, b: KnownDate): number =>
  Math.abs(msOf(a.startAt) - msOf(b.startAt));

function nearest<Other extends KnownDate>(date: KnownDate, others: Other[]): Other | undefined {
  const [first, second] = others.toSorted((a, b) => distance(a, date) - distance(b, date));
  return first && second && distance(first, date) === distance(second, date) ? undefined : first;
}

function pairsAmong(
  dates: FileDate[],
  listed: ListedDate[],
  { fits = () => true, isExact }: Sign,
): [FileDate, ListedDate][] {
  if (!isExact && dates.length * listed.length > MOST_COMPARISONS) return [];
  return dates.flatMap((date, index): [FileDate, ListedDate][] => {
    const match = isExact
      ? listed[index]
      : nearest(
          date,
          listed.filter((each) => fits(date, each)),
        );
    if (!match) return [];
    return isExact ||
      nearest(
        match,
        dates.filter((each) => fits(each, match)),
      ) === date
      ? [[date, match]]
      : [];
  });
}

/** What the dates that are beyond doubt tell about this source's UIDs. */
function judgeUids(sure: Pairs, listed: ListedDate[], count: number) {
  const known = new Set(listed.map(({ uid }) => uid));
  const renamed = [...sure]
    .filter(([date, match]) => date.uid !== match.uid)
    .map(([{ uid }]) => uid);
  const haveSlipped = renamed.some((uid) => uid && known.has(uid));
  const areKept = !haveSlipped && renamed.length < sure.size / 2;
  /** A row's number or a page's address may be given to another event tomorrow. */
  const isReusable = (uid: string): boolean =>
    uid.startsWith('http') || Number(/^\D*(\d+)(@.*)?$/.exec(uid)?.[1]) <= count + 1;

  const sayOne: Test = (date, match) =>
    !haveSlipped &&
    (!isReusable(date.uid ?? '') ||
      date.title === date.uid ||
      isSimilarTitle(date.title, match.title));
  const sayTwo: Test = (date, match) =>
    areKept && Boolean(date.uid && match.uid) && date.uid !== match.uid;
  return { sayOne, sayTwo };
}

const production = (date: KnownDate): string => `${date.titleKey} ${spotOf(date)}`;

/** A row marked as postponed hands its event to the one new row that gives the later date. */
function followPostponed(pairs: Pairs, open: Set<FileDate>): void {
  const isSingle = ({ row }: FileDate): boolean => row.recurrence === 'none';
  const added = groupBy(
    [...open].filter((date) => date.isOn && isSingle(date)),
    production,
  );
  for (const [date, match] of [...pairs]) {
    if (!isSingle(date) || !date.row.remarks.some(({ code }) => code === 'postponed')) continue;
    const [later, another] = added.get(production(date)) ?? [];
    if (!later || another || later.startAt < date.startAt) continue;
    added.delete(production(date));
    pairs.delete(date);
    pairs.set(later, match);
  }
}

/**
 * `isSpokenFor` tells the listed dates that the file would name if they were still on, and
 * `mayMove` those that it can move even from just outside its reach.
 */
export async function pairDates(
  dates: FileDate[],
  listed: ListedDate[],
  isSpokenFor: (date: ListedDate) => boolean,
  mayMove: (date: ListedDate) => boolean,
): Promise<Pairs> {
  const pairs: Pairs = new Map();
  const [open, unclaimed] = [new Set(dates), new Set(listed)];

  /** Among the open dates that are on, or off, and likewise the listed ones. */
  async function pairBy(
    signs: Sign[],
    ...rounds: [isOn: boolean, wasOn: boolean][]
  ): Promise<void> {
    for (const [isOn, wasOn] of rounds) {
      for await (const sign of paced(signs)) {
        if (open.size === 0 || unclaimed.size === 0) return;
        const candidates = groupBy(
          [...unclaimed].filter((each) => each.isOn === wasOn),
          sign.key,
        );
        if (candidates.size === 0) break;
        for await (const [key, some] of paced(
          groupBy(
            [...open].filter((each) => each.isOn === isOn),
            sign.key,
          ),
        )) {
          for (const [date, match] of key
            ? pairsAmong(some, candidates.get(key) ?? [], sign)
            : []) {
            pairs.set(date, match);
            open.delete(date);
            unclaimed.delete(match);
          }
        }
      }
    }
  }

  const beyondDoubt: Sign[] = [
    { key: (date) => `${date.uid} ${date.slot} ${date.titleKey} ${date.location}`, isExact: true },
    { key: (date) => `${date.startAt} ${date.titleKey} ${spotOf(date)}`, isExact: true },
  ];
  await pairBy(beyondDoubt, [true, true]);
  if (open.size === 0 || unclaimed.size === 0) return pairs;

  const uids = judgeUids(pairs, listed, dates.length + listed.length);
  const mayBeOne: Test = (date, match) => isSpokenFor(match) && !uids.sayTwo(date, match);
  const atTheSameTime: Sign[] = [
    ...beyondDoubt,
    { key: ({ uid, slot }) => uid && uid + slot, fits: uids.sayOne },
    { key: (date) => date.startAt + date.titleKey, fits: mayBeOne },
    {
      key: (date) => date.startAt + spotOf(date),
      fits: (date, match) =>
        isSimilarTitle(date.title, match.title) ||
        (isRespelt(date.titleKey, match.titleKey) && mayBeOne(date, match)),
    },
  ];
  await pairBy(atTheSameTime, [true, true], [true, false], [false, true], [false, false]);

  const isAloneWith = (trait: 'uid' | 'titleKey'): Test => {
    const [ofFile, ofListed] = [dates, listed].map((all: KnownDate[]) =>
      groupBy(all, (each) => each[trait]),
    );
    return (date) =>
      ofFile?.get(date[trait])?.length === 1 && ofListed?.get(date[trait])?.length === 1;
  };
  const [hasOwnUid, hasOwnTitle] = [isAloneWith('uid'), isAloneWith('titleKey')];
  const theOnlyOne: Sign[] = [
    {
      key: ({ uid }) => uid,
      fits: (...both) => hasOwnUid(...both) && uids.sayOne(...both) && isSpokenFor(both[1]),
    },
    { key: production, fits: (...both) => hasOwnTitle(...both) && mayBeOne(...both) },
  ];
  const bySameRule: Test = (date, match) => uids.sayOne(date, match) && isSpokenFor(match);
  const moved: Sign[] = [
    // Calendars give a series a new UID from the date on which it changes.
    { key: (date) => dayOf(date.startAt) + production(date) },
    { key: (date) => date.endAt && date.endAt + production(date) },
    { key: ({ uid, slot }) => uid && uid + dayOf(slot), fits: uids.sayOne },
    { key: ({ uid, slot }) => uid && uid + mondayOf(dayOf(slot)), fits: bySameRule },
    {
      key: ({ uid, slot }) => uid && uid + monthOf(slot),
      fits: (date, match) => match.listing.values.recurrence === 'none' && bySameRule(date, match),
    },
    ...theOnlyOne,
    {
      key: production,
      fits: (date, match) =>
        distance(date, match) <= LONGEST_MOVE &&
        (date.row.recurrence === 'weekly' ? isSpokenFor(match) : mayBeOne(date, match)),
    },
    {
      key: (date) => `at ${spotOf(date)}`,
      fits: (date, match) =>
        isRespelt(date.titleKey, match.titleKey) &&
        distance(date, match) <= DAY &&
        isSimilarTitle(date.title, match.title) &&
        mayBeOne(date, match),
    },
  ];
  await pairBy(moved, [true, true]);
  await pairBy(theOnlyOne, [true, false], [false, true]);

  // A row that moves from 1 July to 30 June takes July out of the file, if it was the only one there.
  const leftIn = groupBy(
    [...unclaimed].filter((date) => date.isOn && mayMove(date)),
    (date) => monthOf(date.startAt),
  );
  const overTheEdge: Test = (date, match) =>
    hasOwnTitle(date, match) &&
    mayMove(match) &&
    !uids.sayTwo(date, match) &&
    distance(date, match) <= LONGEST_MOVE &&
    leftIn.get(monthOf(match.startAt))?.length === 1;
  if (pairs.size > 0) await pairBy([{ key: production, fits: overTheEdge }], [true, true]);
  followPostponed(pairs, open);
  return pairs;
}
