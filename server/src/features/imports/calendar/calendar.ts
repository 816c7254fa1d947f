/** iCalendar files. Each entry is parsed by itself, so that a broken one costs only that one. */
import { groupBy } from '@debei/core/collections';
import { HORIZON_WEEKS } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import ICAL from 'ical.js';
import { paced } from '../../../platform/paced';
import {
  attempt,
  checkRowCount,
  ImportRefusal,
  LONGEST_ENTRY,
  reason,
  rejection,
  type FileEvent,
  type Reading,
} from '../rows';
import { instantOf, readEntry, textOf, type Entry } from './entry';
import { ruleExpander } from './rules';
import { eventsOf, goesOnAfter, withMovedDates } from './series';
import { zoneFinder, type ZoneFinder } from './zones';

interface Block {
  isEvent: boolean;
  row: number;
  text: string;
}

function* blocksOf(text: string): Generator<Block> {
  let open: { isEvent: boolean; at: number } | undefined;
  let [row, counted] = [1, 0];
  for (const { 0: line, 1: edge = '', index } of text.matchAll(
    /^(BEGIN|END):V(?:EVENT|TIMEZONE|CALENDAR)/gim,
  )) {
    const begins = edge.toUpperCase() === 'BEGIN';
    if (open) {
      row += text.slice(counted, open.at).match(/\r*\n|\r/g)?.length ?? 0;
      counted = open.at;
      yield {
        isEvent: open.isEvent,
        row,
        text: text.slice(open.at, begins ? index : index + line.length),
      };
    }
    open =
      begins && !/CALENDAR/i.test(line) ? { isEvent: /EVENT/i.test(line), at: index } : undefined;
  }
}

/** ical.js throws plain errors, both when it parses and when a value is first read. */
function refusingInvalid<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof ImportRefusal || !(error instanceof Error)
      ? error
      : new ImportRefusal('badEntry', error.message);
  }
}

/** Unfolded, and without what is of no use here. */
function tidied({ text }: Block): string {
  const lines = text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n');
  // Some generators write every property they know, filled or not, and embed whole pictures.
  return lines
    .map((line) => line.trimEnd())
    .filter(
      (line) => !/^(ATTENDEE|(ATTACH|IMAGE)(?![^:]*:http)|(RRULE|DURATION|GEO):$)/i.test(line),
    )
    .join('\n');
}

function parseBlock(block: Block): ICAL.Component {
  const kept = tidied(block);
  if (kept.length > LONGEST_ENTRY) throw new ImportRefusal('oversized', block.row);
  return refusingInvalid(() => ICAL.Component.fromString(kept));
}

/** Read without parsing, so that a broken entry has a name and parsed ones need not be kept. */
const labelOf = ({ row, text }: Block): { row: number; title: string } => ({
  row,
  title: /^(?:SUMMARY|TZID)[^:\r\n]*:(.*)/im.exec(text)?.[1]?.replaceAll('\\', '') ?? '',
});
const uidOf = ({ text }: Block): string | undefined =>
  /^UID[^:\r\n]*:(.*(?:[\r\n]+[ \t].*){0,20})/im.exec(text)?.[1]?.replace(/\s/g, '');

/** Entries that share a UID come out together. */
async function splitCalendar(text: string, reading: Reading<FileEvent>) {
  if (!/^END:VCALENDAR/im.test(text.trimEnd().slice(-4096))) throw new ImportRefusal('cutOff');
  checkRowCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
  const zones = new Map<string, ICAL.Component>();
  const zoneBlocks: Block[] = [];
  const events: Block[] = [];
  for await (const block of paced(blocksOf(text))) {
    if (block.isEvent) {
      events.push(block);
      continue;
    }
    const zone = attempt(reading, labelOf(block), () => parseBlock(block));
    if (zone) zones.set(textOf(zone, 'tzid'), zone);
    zoneBlocks.push(block);
  }
  if (events.length === 0) throw new ImportRefusal('emptyFile');
  return {
    zones,
    zoneBlocks,
    families: groupBy(events, (block) => uidOf(block) || block.row).values(),
  };
}

async function readFamily(
  family: Block[],
  zoneNamed: ZoneFinder,
  reading: Reading<FileEvent>,
): Promise<Entry[]> {
  const parsed = new Map<Block, ICAL.Component>();
  for await (const block of paced(family))
    attempt(reading, labelOf(block), () => parsed.set(block, parseBlock(block)));
  const series = [...parsed.values()].find((event) => !event.hasProperty('recurrence-id'));
  const entries: Entry[] = [];
  for await (const [block, event] of paced(parsed)) {
    const inherited = event.hasProperty('recurrence-id') ? series : undefined;
    attempt(reading, labelOf(block), () =>
      entries.push(refusingInvalid(() => readEntry(event, block.row, zoneNamed, inherited))),
    );
  }
  return entries;
}

/** For each entry, the latest revision of it that the file holds. */
function latestRevisions(entries: Entry[]): (entry: Entry) => Entry {
  const subjectOf = ({ replaces }: Entry): string => (replaces ? instantOf(replaces) : '');
  const latest = new Map(
    entries.toSorted((a, b) => a.sequence - b.sequence).map((entry) => [subjectOf(entry), entry]),
  );
  return (entry) => {
    const isSingle = !entry.replaces && entry.rules.length + entry.added.length === 0;
    const replacement = isSingle ? latest.get(instantOf(entry.start)) : undefined;
    const revision = latest.get(subjectOf(entry));
    return replacement ?? (revision && revision.sequence > entry.sequence ? revision : entry);
  };
}

export async function readCalendar(
  written: string,
  now: Instant,
  utcIsLocal = false,
): Promise<Reading<FileEvent>> {
  const reading: Reading<FileEvent> = { rows: [], rejections: [], remarks: [] };
  const text = utcIsLocal ? written.replace(/(?<=[:,=/]\d{8}T\d{6})Z(?=[\s,;/])/g, '') : written;
  const { zones, zoneBlocks, families } = await splitCalendar(text, reading);
  const { expand, checkBudget } = ruleExpander();
  const zoneNamed = zoneFinder(zones, expand);
  const goingOn = new WeakSet<Entry>();
  const open: Block[][] = [];
  const cancelsAll = /^METHOD:CANCEL/im.test(text.slice(0, 4096));
  const skip = ({ details }: Entry, ...why: Parameters<typeof reason>): [] => {
    reading.rejections.push(rejection(details, 'skipped', reason(...why)));
    return [];
  };

  function take(entry: Entry, latest: Entry, changes: Entry[]): FileEvent[] {
    if (latest !== entry) return skip(entry, 'duplicate', latest.details.row);
    if (entry.isPrivate) return skip(entry, 'private');
    const events = eventsOf(entry, changes, now, expand);
    const isWeekly = events.some(({ recurrence }) => recurrence === 'weekly');
    if (!isWeekly && goesOnAfter(entry, now, expand)) goingOn.add(entry);
    if (events.length > 0) return events;
    return goingOn.has(entry) ? skip(entry, 'noComingDates', HORIZON_WEEKS) : skip(entry, 'past');
  }

  for (const family of families) {
    const entries = await readFamily(family, zoneNamed, reading);
    for (const { details } of entries) details.cancelled ||= cancelsAll;
    const latestOf = latestRevisions(entries);
    const changes = entries.filter((entry) => entry.replaces && latestOf(entry) === entry);
    const hasRule = entries.some(({ replaces, rules }) => !replaces && rules.length > 0);
    const rows: FileEvent[] = [];
    for await (const entry of paced(entries)) {
      if (entry.replacesLater && hasRule) continue;
      for (const row of attempt(reading, entry.details, () =>
        take(entry, latestOf(entry), changes),
      ) ?? [])
        rows.push(row);
      checkRowCount(reading.rows.length + rows.length);
    }
    for (const row of withMovedDates(rows)) reading.rows.push(row);
    if (entries.some((entry) => goingOn.has(entry)) && !entries.some(({ isPrivate }) => isPrivate))
      open.push(family);
    checkBudget();
  }
  if (open.length > 0 && !cancelsAll)
    reading.openRules = [
      'BEGIN:VCALENDAR',
      ...[zoneBlocks, ...open].flat().map(tidied),
      'END:VCALENDAR',
    ].join('\n');
  return reading;
}
