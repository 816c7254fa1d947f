/** Which of a source's earlier events each row of its new file stands for. */
import { groupBy } from '@debei/core/collections';
import { dayOf, type Instant } from '@debei/core/time';
import type { FileEvent } from './rows';
import type { ImportedEventRow } from './tables';
import { wordKey } from './words';

/** The UID, else title and place as the file words them, so that our own places may change. */
export const matchKeyOf = ({ uid, title, location }: FileEvent): string =>
  uid ? `uid <${uid}>` : `${wordKey(title)} at ${wordKey(location ?? '')}`;

/** Where a file names no place, the default place tells its events from another venue's. */
export const isElsewhere = (
  { matchKey, defaultPlaceId }: ImportedEventRow,
  placeId?: string | null,
): boolean =>
  matchKey.endsWith(' at ') && Boolean(placeId && defaultPlaceId) && placeId !== defaultPlaceId;

export const slotOf = ({ seriesDate, startAt }: FileEvent): Instant => seriesDate ?? startAt;

/** Pairs the rows and the earlier events that share a key: by start, then by day, then by UID alone. */
export function matchEvents(
  rows: FileEvent[],
  earlier: ImportedEventRow[],
): Map<FileEvent, ImportedEventRow> {
  const matches = new Map<FileEvent, ImportedEventRow>();
  const taken = new Set<ImportedEventRow>();

  function pairBy(
    label: (slot: Instant) => string,
    among: FileEvent[],
    candidates: ImportedEventRow[],
  ): void {
    if (matches.size === Math.min(rows.length, earlier.length)) return;
    const labelled = groupBy(candidates, ({ slot }) => label(slot));
    for (const [name, [row, secondRow]] of groupBy(among, (each) => label(slotOf(each)))) {
      const [match, secondMatch] = labelled.get(name) ?? [];
      if (!row || !match || secondRow || secondMatch || matches.has(row) || taken.has(match))
        continue;
      matches.set(row, match);
      taken.add(match);
    }
  }

  pairBy((slot) => slot, rows, earlier);
  pairBy(dayOf, rows, earlier);
  pairBy(
    () => '',
    rows.filter(({ uid, seriesDate }) => uid && !seriesDate),
    earlier,
  );
  return matches;
}
