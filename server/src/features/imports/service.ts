/** Importing a file, for the admin command and the app alike. */
import { IMPORT_OUTCOMES } from '@debei/core/import-reasons';
import type { ImportOptions, ImportReport } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import type { Parts, Stores } from '../../platform/context';
import type { Write, WriteContext } from '../../platform/write';
import { write } from '../accounts/write';
import type { OnProgress, Plan } from './plan';
import { planEvents } from './plan-events';
import { planPlaces } from './plan-places';
import type { FileContent } from './read';
import type { Reading } from './rows';

export type ImportContext = WriteContext & Pick<Parts, 'readImport'>;

interface Observer {
  onProgress?: OnProgress;
  /** Saves the result together with the import. */
  beforeCommit?: (tx: Write, report: ImportReport) => Promise<void>;
}

/** Roughly what reading and planning take of an import's time, and then writing. */
const SHARES = { begun: 0.05, read: 0.2, planned: 0.35, written: 0.95 };

const planFor = (
  stores: Stores,
  content: FileContent,
  options: ImportOptions,
  now: Instant,
): Promise<Plan> =>
  content.kind === 'events'
    ? planEvents(stores, content.rows, options, now)
    : planPlaces(stores, content.rows);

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
  { stores, clock, readImport }: ImportContext,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const now = clock.now();
  const content = await readImport({ file, kind: options.kind, now });
  return reportOf(content, await planFor(stores, content, options, now));
}

/** Saves all valid rows or none. Imports take turns, and each plans anew when its turn comes. */
export async function applyImport(
  ctx: ImportContext,
  file: Buffer,
  options: ImportOptions,
  { onProgress, beforeCommit }: Observer = {},
): Promise<ImportReport> {
  onProgress?.(SHARES.begun);
  const content = await ctx.readImport({ file, kind: options.kind, now: ctx.clock.now() });
  onProgress?.(SHARES.read);

  return write(ctx, null, async (tx) => {
    await tx.stores.imported.takeTurn();
    const plan = await planFor(tx.stores, content, options, tx.now);
    await plan.apply(tx, (share) =>
      onProgress?.(SHARES.planned + share * (SHARES.written - SHARES.planned)),
    );
    const report = reportOf(content, plan);
    await beforeCommit?.(tx, report);
    return report;
  });
}
