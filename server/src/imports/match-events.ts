/** Which of a source's earlier events each row of its new file stands for. */
import { groupBy } from '@debei/core/collections';
import { dayOf, type Instant } from '@debei/core/time';
import type { EventRow } from './rows';
import { wordKey } from './words';

export interface Matchable {
  /** Tells apart the events of one key: the start, or for a date of a series its start by the rule. */
  slot: Instant;
}

/** The UID, else title and place as the file words them, so that our own places may change. */
export const matchKeyOf = ({ uid, title, location }: EventRow, defaultPlaceId = ''): string =>
  uid ? `uid ${uid}.` : `${wordKey(title)} at ${location ? wordKey(location) : defaultPlaceId}`;

/** What was first imported without any place still matches once a default place is given. */
export const withDefaultPlace = (matchKey: string, defaultPlaceId = ''): string =>
  matchKey.endsWith(' at ') ? matchKey + defaultPlaceId : matchKey;

export const slotOf = ({ seriesDate, startAt }: EventRow): Instant => seriesDate ?? startAt;

/** Pairs the rows and the earlier events that share a key: by start, then by day, then by UID alone. */
export function matchEvents<Earlier extends Matchable>(rows: EventRow[], earlier: Earlier[]): Map<EventRow, Earlier> {
  const matches = new Map<EventRow, Earlier>();
  const taken = new Set<Earlier>();

  function pairBy(label: (slot: Instant) => string, among: EventRow[], candidates: Earlier[]): void {
    if (matches.size === Math.min(rows.length, earlier.length)) return;
    const labelled = groupBy(candidates, ({ slot }) => label(slot));
    for (const [name, [row, secondRow]] of groupBy(among, (each) => label(slotOf(each)))) {
      const [match, secondMatch] = labelled.get(name) ?? [];
      if (!row || !match || secondRow || secondMatch || matches.has(row) || taken.has(match)) continue;
      matches.set(row, match);
      taken.add(match);
    }
  }

  pairBy((slot) => slot, rows, earlier);
  pairBy(dayOf, rows, earlier);
  pairBy(() => '', rows.filter(({ uid, seriesDate }) => uid && !seriesDate), earlier);
  return matches;
}
