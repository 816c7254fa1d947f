/** An import from the app: previewed, confirmed, then applied by a job that notes its progress. */
import { groupBy } from '@debei/core/collections';
import type {
  ImportReport,
  ImportRun,
  NewFetchedImport,
  ReadingChanges,
} from '@debei/core/schemas/imports';
import { DAY, plus } from '@debei/core/time';
import type { Context, Stores, Viewer } from '../../platform/context';
import type { Job } from '../../platform/jobs/jobs';
import { Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { chore, write } from '../accounts/write';
import { decideOffer } from './offers/service';
import { applyImport, previewImport } from './service';
import { createFetcher } from './sources/fetch';
import type { ImportRunRow, RunOptions } from './tables';

const LINES_PER_OUTCOME = 500;
const KEPT_FOR = DAY;

/** As much as anyone reads on a phone, the rows with something to say first. The counts stay whole. */
function abridged(report: ImportReport): ImportReport {
  const ranked = report.lines.toSorted(
    (a, b) => Math.sign(b.reasons.length) - Math.sign(a.reasons.length),
  );
  const byOutcome = [...groupBy(ranked, ({ outcome }) => outcome).values()];
  return { ...report, lines: byOutcome.flatMap((lines) => lines.slice(0, LINES_PER_OUTCOME)) };
}

export async function startRun(
  ctx: Context,
  viewer: Viewer,
  file: Buffer,
  { clientId, ...options }: RunOptions & { clientId?: string },
): Promise<ImportRun> {
  const id = idFor('import', viewer.id, clientId);
  const report = abridged(await previewImport(ctx, file, options));
  const run = { id, state: 'previewed', percent: 0, report } as const;
  await write(ctx, viewer, ({ stores, now }) =>
    stores.importRuns.add({ ...run, curatorId: viewer.id, options, file, createdAt: now }),
  );
  return getRun(ctx, viewer, id);
}

export async function startFetchedRun(
  ctx: Context,
  viewer: Viewer,
  given: NewFetchedImport,
): Promise<ImportRun> {
  const offer = given.offerId ? await ctx.stores.offers.find(given.offerId) : undefined;
  if (given.offerId && offer?.state !== 'pending')
    throw new Refusal(offer ? 'already_decided' : 'not_found');
  const address = given.address ?? offer?.address ?? undefined;
  const { file, version } = address
    ? await createFetcher(ctx.http).whole(address)
    : { file: (offer && (await ctx.stores.offers.fileOf(offer.id))) ?? Buffer.of(), version: null };
  return startRun(ctx, viewer, file, {
    ...given,
    kind: 'events',
    source: given.source || offer?.name,
    address,
    version,
  });
}

export async function rereadRun(
  ctx: Context,
  viewer: Viewer,
  id: string,
  changes: ReadingChanges,
): Promise<ImportRun> {
  await getRun(ctx, viewer, id);
  const run = await ctx.stores.importRuns.withFile(id);
  if (run?.state !== 'previewed' || !run.file) throw new Refusal('already_decided');
  const options = {
    ...run.options,
    ...changes,
    columns: { ...run.options.columns, ...changes.columns },
  };
  const report = abridged(await previewImport(ctx, run.file, options));
  await write(ctx, viewer, ({ stores }) =>
    stores.importRuns.update(id, 'previewed', { options, report }),
  );
  return getRun(ctx, viewer, id);
}

export async function getRun(
  { stores }: { stores: Stores },
  viewer: Viewer,
  id: string,
): Promise<ImportRun> {
  const run = await stores.importRuns.find(id, viewer.id);
  if (!run) throw new Refusal('not_found');
  return run;
}

export async function confirmRun(ctx: Context, viewer: Viewer, id: string): Promise<ImportRun> {
  await write(ctx, viewer, async (tx) => {
    const { state } = await getRun(tx, viewer, id);
    if (state !== 'previewed' && state !== 'failed') return;
    await tx.stores.importRuns.update(id, state, { state: 'running', percent: 0, report: null });
    tx.queue(applyRun, { id });
  });
  return getRun(ctx, viewer, id);
}

export const applyRun: Job<{ id: string }> = {
  name: 'apply-import',
  isLong: true,
  async run(ctx, { id }) {
    const run = await ctx.stores.importRuns.withFile(id);
    if (run?.state !== 'running' || !run.file) return;

    const end = (tx: Write, outcome: Partial<ImportRunRow>): Promise<void> => {
      // The curator may have gone back to the desk meanwhile.
      markStale(tx, [run.curatorId], { topic: 'catalogue' });
      return tx.stores.importRuns.update(id, 'running', outcome);
    };

    // Never awaited inside the import's transaction, which may hold the pool's last connection.
    let noted = Promise.resolve();
    const noteProgress = (share: number): void => {
      const percent = Math.floor(share * 100);
      noted = noted
        .then(() =>
          write(ctx, null, ({ stores }) => stores.importRuns.update(id, 'running', { percent })),
        )
        .catch((err: unknown) => ctx.log.warn({ err }, 'Could not note the progress of an import'));
    };
    try {
      await applyImport(ctx, run.file, run.options, {
        onProgress: noteProgress,
        async beforeCommit(tx, report) {
          if (run.options.offerId) await decideOffer(tx, run.options.offerId, 'accepted');
          await end(tx, { state: 'done', percent: 100, report: abridged(report), file: null });
        },
      });
    } catch (err) {
      ctx.log.warn({ err }, 'An import failed');
      await write(ctx, null, (tx) => end(tx, { state: 'failed' }));
    }
    await noted;
  },
};

/** An uploaded calendar may hold private entries, so none is kept for long. */
export const forgetRuns = chore('forget-imports', 60, ({ stores, now }) =>
  stores.importRuns.removeBefore(plus(now, -KEPT_FOR)),
);
