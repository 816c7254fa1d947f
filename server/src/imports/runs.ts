/** An import from the app: previewed, confirmed, then applied by a job that notes its progress. */
import { randomUUID } from 'node:crypto';
import { groupBy } from '@debei/core/collections';
import type { ImportOptions, ImportReport, ImportRun } from '@debei/core/schemas/imports';
import { DAY, plus } from '@debei/core/time';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Job } from '../jobs/jobs';
import { Refusal } from '../refusal';
import { applyImport, previewImport } from './service';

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
  options: ImportOptions,
): Promise<ImportRun> {
  const report = abridged(await previewImport(ctx, file, options));
  const run: ImportRun = { id: randomUUID(), state: 'previewed', percent: 0, report };
  await ctx.stores.importRuns.add({
    ...run,
    curatorId: viewer.id,
    options,
    file,
    createdAt: ctx.clock.now(),
  });
  return run;
}

export async function getRun({ stores }: Context, viewer: Viewer, id: string): Promise<ImportRun> {
  const run = await stores.importRuns.find(id, viewer.id);
  if (!run) throw new Refusal('not_found');
  return run;
}

export async function confirmRun(ctx: Context, viewer: Viewer, id: string): Promise<ImportRun> {
  const { state } = await getRun(ctx, viewer, id);
  if (state === 'previewed' || state === 'failed') {
    await ctx.stores.importRuns.update(id, state, { state: 'running', percent: 0, report: null });
  }
  // Also for one that is running: the request that said so may have ended before it queued the job.
  if (state !== 'done') await ctx.jobs.add(applyRun, { id }, { key: `import:${id}` });
  return getRun(ctx, viewer, id);
}

export const applyRun: Job<{ id: string }> = {
  name: 'apply-import',
  async run(ctx, { id }) {
    const { importRuns } = ctx.stores;
    const run = await importRuns.withFile(id);
    if (run?.state !== 'running' || !run.file) return;

    // Never awaited inside the import's transaction, which may hold the pool's last connection.
    let noted = Promise.resolve();
    const noteProgress = (share: number): void => {
      noted = noted
        .then(() => importRuns.update(id, 'running', { percent: Math.floor(share * 100) }))
        .catch((err: unknown) => ctx.log.warn({ err }, 'Could not note the progress of an import'));
    };
    try {
      await applyImport(ctx, run.file, run.options, {
        onProgress: noteProgress,
        beforeCommit: (stores, report) =>
          stores.importRuns.update(id, 'running', {
            state: 'done',
            percent: 100,
            report: abridged(report),
            file: null,
          }),
      });
    } catch (err) {
      ctx.log.warn({ err }, 'An import failed');
      await importRuns.update(id, 'running', { state: 'failed' });
    }
    await noted;
    // The curator may have gone back to the desk meanwhile.
    await ctx.live.markStale([run.curatorId], { topic: 'catalogue' });
  },
};

/** An uploaded calendar may hold private entries, so none is kept for long. */
export const forgetRuns: Job = {
  name: 'forget-imports',
  everyMinutes: 60,
  run: ({ stores, clock }) => stores.importRuns.removeBefore(plus(clock.now(), -KEPT_FOR)),
};
