/** Which source a file under a new name is a newer version of. */
import { distinct, groupBy } from '@debei/core/collections';
import { msOf, type Instant } from '@debei/core/time';
import type { Stores } from '../../../platform/context';
import { LONGEST_MOVE } from '../listings/pair-dates';
import { batchesOf } from '../plan';
import { ImportRefusal, type FileEvent } from '../rows';
import type { SourceRow } from '../tables';

type Entry = Pick<FileEvent, 'title' | 'startAt' | 'location'>;

const MOST_COMPARED = 3;

const dateKey = ({ title, startAt }: Entry): string => title + startAt;
const productionKey = ({ title, location }: Entry): string => `${title} ${location}`;

function countShared(some: Entry[], others: Entry[], keyOf: (entry: Entry) => string): number {
  const keys = new Set(others.map(keyOf));
  return some.filter((entry) => keys.has(keyOf(entry))).length;
}

/** Those in the time that `others` span, give or take a move. */
function during(others: Entry[], entries: Entry[]): Entry[] {
  const starts = others.map(({ startAt }) => msOf(startAt)).sort((a, b) => a - b);
  const [from, to] = [(starts[0] ?? NaN) - LONGEST_MOVE, (starts.at(-1) ?? NaN) + LONGEST_MOVE];
  return entries.filter(({ startAt }) => msOf(startAt) >= from && msOf(startAt) <= to);
}

/** A programme may gain or lose whole months, so only the time that both cover is compared. */
function likeness(file: Entry[], source: Entry[]): 'same' | 'unsure' | 'other' {
  const [given, listed] = [during(source, file), during(file, source)];
  const [fewer, more] = given.length < listed.length ? [given, listed] : [listed, given];
  if (fewer.length === 0) return 'other';
  const isAlike = countShared(fewer, more, productionKey) >= fewer.length / 2;
  const compared = isAlike ? more.length : Math.max(file.length, source.length);
  if (countShared(listed, given, dateKey) >= compared / 2) return 'same';
  return isAlike ? 'unsure' : 'other';
}

async function entriesOf({ listings }: Stores, sourceId: string, now: Instant): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const ids of batchesOf(await listings.comingIds(sourceId, now, 'listed')))
    for (const { values, location } of await listings.byIds(ids))
      entries.push({ title: values.title, startAt: values.startAt, location });
  return entries;
}

export async function sourceByContent(
  stores: Stores,
  sources: SourceRow[],
  rows: FileEvent[],
  now: Instant,
): Promise<SourceRow | undefined> {
  const coming = rows.filter(({ startAt, recurrence }) => startAt > now || recurrence === 'weekly');
  const titles = distinct(coming.map(({ title }) => title));
  const sharing = groupBy(
    await stores.listings.uploadedWithTitles(titles, now),
    ({ sourceId }) => sourceId,
  );
  const shareOf = ({ id }: SourceRow): number => sharing.get(id)?.length ?? 0;

  let doubtful: SourceRow | undefined;
  for (const source of sources
    .filter(shareOf)
    .sort((a, b) => shareOf(b) - shareOf(a))
    .slice(0, MOST_COMPARED)) {
    const verdict = likeness(coming, await entriesOf(stores, source.id, now));
    if (verdict === 'same') return source;
    if (verdict === 'unsure') doubtful ??= source;
  }
  // A town's programme holds a venue's. Either guess could double or withdraw events.
  if (doubtful) throw new ImportRefusal('whichSource', doubtful.name);
  return undefined;
}
