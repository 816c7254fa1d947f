/** Importing a file, for the admin command and the app alike. */
import { IMPORT_OUTCOMES } from '@debei/core/import-reasons';
import type { ImportOptions, ImportReport } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import { announceChanges } from '../events/announce';
import type { Stores } from '../stores';
import { readCalendar } from './calendar/calendar';
import { fileText, isCalendar } from './file-text';
import { paced } from '../paced';
import type { OnProgress, Plan } from './plan';
import { planEvents } from './plan-events';
import { planPlaces } from './plan-places';
import { ImportRefusal, type Reading } from './rows';
import { readEventTable } from './table/event-table';
import { readPlaceTable } from './table/place-table';

export type ImportContext = Parameters<typeof announceChanges>[0];

interface Observer {
  onProgress?: OnProgress;
  /** Saves the result together with the import. */
  beforeCommit?: (stores: Stores, report: ImportReport) => Promise<void>;
}

/** Roughly what reading and planning take of an import's time, and then writing. */
const SHARES = { begun: 0.05, read: 0.2, planned: 0.35, written: 0.95 };

async function read(
  file: Buffer,
  options: ImportOptions,
  now: Instant,
): Promise<[Reading<unknown>, (stores: Stores) => Promise<Plan>]> {
  const text = fileText(file);
  if (options.kind === 'events') {
    const events = await (isCalendar(text) ? readCalendar(text, now) : readEventTable(text));
    return [events, (stores) => planEvents(stores, events.rows, options, now)];
  }
  if (isCalendar(text)) throw new ImportRefusal('calendarForPlaces');
  const places = await readPlaceTable(text);
  return [places, (stores) => planPlaces(stores, places.rows, now)];
}

function reportOf({ rejections, remarks }: Reading<unknown>, plan: Plan): ImportReport {
  const lines = plan.lines
    .concat(rejections.map(({ reason, ...line }) => ({ ...line, reasons: [reason] })))
    .sort((a, b) => (a.row ?? Number.MAX_VALUE) - (b.row ?? Number.MAX_VALUE));
  const counts = Object.fromEntries(
    IMPORT_OUTCOMES.map((outcome) => [outcome, 0]),
  ) as ImportReport['counts'];
  for (const { outcome } of lines) counts[outcome]++;
  return { counts, remarks, lines };
}

/** Changes nothing. Throws an `ImportRefusal` for a file that cannot be read at all. */
export async function previewImport(
  { stores, clock }: ImportContext,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const [reading, planWith] = await read(file, options, clock.now());
  return reportOf(reading, await planWith(stores));
}

/** Saves all valid rows or none. Imports take turns, and each plans anew when its turn comes. */
export async function applyImport(
  ctx: ImportContext,
  file: Buffer,
  options: ImportOptions,
  { onProgress, beforeCommit }: Observer = {},
): Promise<ImportReport> {
  onProgress?.(SHARES.begun);
  const [reading, planWith] = await read(file, options, ctx.clock.now());
  onProgress?.(SHARES.read);
  const { report, changes } = await ctx.stores.transaction(async (stores) => {
    await stores.imported.takeTurn();
    const plan = await planWith(stores);
    const changes = await plan.apply((share) =>
      onProgress?.(SHARES.planned + share * (SHARES.written - SHARES.planned)),
    );
    const report = reportOf(reading, plan);
    await beforeCommit?.(stores, report);
    return { report, changes };
  });
  // Thousands of broadcasts about events that nobody answered would hold up the chats.
  const answered = changes.filter(({ rsvps }) => rsvps.length > 0);
  for await (const change of paced(answered)) await announceChanges(ctx, [change], null);
  return report;
}
