/** Importing a file, for the admin command, the app and the hourly refresh alike. */
import { IMPORT_OUTCOMES } from '@debei/core/import-reasons';
import type { ImportReport } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import type { Parts, Stores } from '../../platform/context';
import type { Write, WriteContext } from '../../platform/write';
import { write } from '../accounts/write';
import { planEvents, type Delivery } from './listings/plan-events';
import type { OnProgress, Plan } from './plan';
import { planPlaces } from './plan-places';
import type { EventContent, FileContent } from './read';
import { findSource, sourceFor } from './sources/find';
import { recordImport } from './sources/record';
import type { RunOptions } from './tables';

export type ImportContext = WriteContext & Pick<Parts, 'readImport' | 'http'>;

interface Observer {
  onProgress?: OnProgress;
  /** Saves the result together with the import. */
  beforeCommit?: (tx: Write, report: ImportReport) => Promise<void>;
}

type Planned = Pick<Plan, 'apply'> & { report: ImportReport };

/** Roughly what reading and planning take of an import's time, and then writing. */
const SHARES = { begun: 0.05, read: 0.2, planned: 0.35, written: 0.95 };

function reportOf({ rejections, remarks, format, table }: FileContent, plan: Plan): ImportReport {
  const lines = plan.lines
    .concat(rejections.map(({ reason, ...line }) => ({ ...line, reasons: [reason] })))
    .sort((a, b) => (a.row ?? Number.MAX_VALUE) - (b.row ?? Number.MAX_VALUE));
  const counts = Object.fromEntries(
    IMPORT_OUTCOMES.map((outcome) => [outcome, 0]),
  ) as ImportReport['counts'];
  for (const { outcome } of lines) counts[outcome]++;
  return { counts, remarks: [...remarks, ...plan.remarks], lines, format, table };
}

function sampleOf({ rows }: EventContent, now: Instant): ImportReport['sample'] {
  const row = rows.find(({ startAt, allDay, cancelled }) => startAt > now && !allDay && !cancelled);
  return row && { title: row.title, startAt: row.startAt, link: row.link };
}

export async function planDelivery(
  stores: Stores,
  delivery: Delivery,
  now: Instant,
): Promise<Planned> {
  const { content, source } = delivery;
  const plan = await planEvents(stores, delivery, now);
  const report = {
    ...reportOf(content, plan),
    source: source.name,
    isFetched: source.address !== null,
    utcIsLocal: source.utcIsLocal,
    sample: sampleOf(content, now),
  };
  return {
    report,
    async apply(tx, onProgress) {
      await recordImport(tx, delivery, report);
      await plan.apply(tx, onProgress);
    },
  };
}

async function planFor(
  stores: Stores,
  content: FileContent,
  options: RunOptions,
  now: Instant,
): Promise<Planned> {
  if (content.kind === 'events') {
    const source = await sourceFor(stores, options, content.rows, now);
    return planDelivery(stores, { source, content, placeId: options.placeId }, now);
  }
  const plan = await planPlaces(stores, content.rows, options.mayUsePictures);
  return { report: reportOf(content, plan), apply: plan.apply };
}

/** With what its source remembers about columns and times. */
async function read(
  { stores, clock, readImport }: ImportContext,
  file: Buffer,
  options: RunOptions,
): Promise<FileContent> {
  const known =
    options.kind === 'events' ? findSource(await stores.sources.all(), options) : undefined;
  return readImport({
    file,
    kind: options.kind,
    now: clock.now(),
    base: options.address,
    columns: { ...known?.columns, ...options.columns },
    utcIsLocal: options.utcIsLocal ?? known?.utcIsLocal,
  });
}

/** Changes nothing. Throws an `ImportRefusal` for a file that cannot be read at all. */
export async function previewImport(
  ctx: ImportContext,
  file: Buffer,
  options: RunOptions,
): Promise<ImportReport> {
  return (await planFor(ctx.stores, await read(ctx, file, options), options, ctx.clock.now()))
    .report;
}

/** Saves all valid rows or none. Imports take turns, and each plans anew when its turn comes. */
export async function applyImport(
  ctx: ImportContext,
  file: Buffer,
  options: RunOptions,
  { onProgress, beforeCommit }: Observer = {},
): Promise<ImportReport> {
  onProgress?.(SHARES.begun);
  const content = await read(ctx, file, options);
  onProgress?.(SHARES.read);

  return write(ctx, null, async (tx) => {
    await tx.stores.imported.takeTurn();
    const { report, apply } = await planFor(tx.stores, content, options, tx.now);
    await apply(tx, (share) =>
      onProgress?.(SHARES.planned + share * (SHARES.written - SHARES.planned)),
    );
    await beforeCommit?.(tx, report);
    return report;
  });
}
