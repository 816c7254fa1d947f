/** Keeps sources current: addresses every hour, and the rules of uploaded calendars every day. */
import { groupBy } from '@debei/core/collections';
import type { ImportReason } from '@debei/core/import-reasons';
import { horizonOf } from '@debei/core/recurrence';
import type { ImportReport } from '@debei/core/schemas/imports';
import { DAY, HOUR, plus } from '@debei/core/time';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Job } from '../../../platform/jobs/jobs';
import { write } from '../../accounts/write';
import type { Delivery } from '../listings/plan-events';
import type { EventContent } from '../read';
import { ImportRefusal, reason } from '../rows';
import { planDelivery, type ImportContext } from '../service';
import type { SourceRow } from '../tables';
import { createFetcher, ErrorReply, type Fetched, type Fetcher } from './fetch';
import { FETCH_EVERY } from './record';

/** Neither for a source that has nothing new. */
export interface Refreshed {
  report?: ImportReport;
  failure?: ImportReason;
}

const HOSTS_AT_ONCE = 4;
/** Between two requests to one host. */
const PAUSE_MS = 100;
/** So that a job is short, and a process that is told to stop can. */
const SOURCES_A_JOB = 25;

async function readEvents(
  { readImport, clock }: ImportContext,
  source: SourceRow,
  file: Buffer,
): Promise<EventContent> {
  const { columns, utcIsLocal, address, format } = source;
  try {
    const content = await readImport({
      file,
      kind: 'events',
      now: clock.now(),
      columns,
      utcIsLocal,
      base: address ?? undefined,
    });
    if (content.format === 'page' && format && format !== 'page')
      throw new ImportRefusal('pageInstead');
    return content as EventContent;
  } catch (error) {
    const code = error instanceof ImportRefusal && error.reason.code;
    if (code === 'noPageEvents' && format && format !== 'page')
      throw new ImportRefusal('pageInstead');
    if (!format || (code !== 'emptyFile' && code !== 'noPageEvents')) throw error;
    return { kind: 'events', format, rows: [], rejections: [], remarks: [] };
  }
}

/** Does nothing if a curator removed the source, or another import came first, while it was read. */
const deliver = (
  ctx: ImportContext,
  delivery: Delivery,
  version: SourceRow['version'],
): Promise<Refreshed> =>
  write(ctx, null, async (tx) => {
    await tx.stores.imported.takeTurn();
    const source = await tx.stores.sources.find(delivery.source.id);
    if (source?.readAt !== delivery.source.readAt || source.address !== delivery.source.address)
      return {};
    const { report, apply } = await planDelivery(
      tx.stores,
      { ...delivery, source: { ...source, version } },
      tx.now,
    );
    await apply(tx, () => undefined);
    return { report };
  });

async function renewRules(ctx: ImportContext, source: SourceRow): Promise<Refreshed> {
  const rules = await ctx.stores.sources.rulesOf(source.id);
  await write(ctx, null, ({ stores, now }) =>
    stores.sources.update(source.id, { dueAt: rules ? plus(now, DAY) : null }),
  );
  if (!rules) return {};
  const content = await readEvents(ctx, source, Buffer.from(rules.calendar));
  const known = horizonOf(rules.readAt);
  const rows = content.rows.filter(
    ({ startAt, recurrence }) => recurrence === 'none' && startAt >= plus(known, -HOUR),
  );
  return deliver(
    ctx,
    { source, content: { ...content, rows, rejections: [] }, onlyAdds: true },
    null,
  );
}

async function fetchIfChanged(
  ctx: ImportContext,
  source: SourceRow,
  address: string,
  fetcher: Fetcher,
): Promise<Fetched | null> {
  // Once a day it is read even if unchanged: its rules give new dates, and our places change.
  const isFresh = ctx.clock.now() < plus(source.readAt, DAY);
  const fetched = await fetcher.ifChanged({
    ...source,
    address,
    version: isFresh ? source.version : null,
  });
  if (!fetched)
    await write(ctx, null, ({ stores, now }) =>
      stores.sources.update(source.id, { checkedAt: now, failure: null, failingSince: null }),
    );
  return fetched;
}

async function noteFailure(
  ctx: ImportContext,
  { id, failingSince }: SourceRow,
  error: unknown,
): Promise<Refreshed> {
  if (!(error instanceof ImportRefusal))
    ctx.log.warn({ err: error, sourceId: id }, 'Could not refresh a source');
  const failure = error instanceof ImportRefusal ? error.reason : reason('ourFault');
  const rest = Math.min(error instanceof ErrorReply ? error.retryAfterMs : 0, DAY);
  await write(ctx, null, ({ stores, now }) =>
    stores.sources.update(id, {
      failure,
      failingSince: failingSince ?? now,
      ...(rest > HOUR && { dueAt: plus(now, rest) }),
    }),
  );
  return { failure };
}

/** A host gets one request at a time, and one file is in memory as rows. A failure changes no event. */
export async function refreshSources(
  ctx: ImportContext,
  sources: SourceRow[],
  onDone?: (source: SourceRow, result: Refreshed) => void,
): Promise<void> {
  const fetcher = createFetcher(ctx.http);
  const [fewAtOnce, inTurn] = [pLimit(HOSTS_AT_ONCE), pLimit(1)];

  async function refresh(source: SourceRow): Promise<Refreshed> {
    if (!source.address) return inTurn(() => renewRules(ctx, source));
    const fetched = await fetchIfChanged(ctx, source, source.address, fetcher);
    if (!fetched) return {};
    return inTurn(async () =>
      deliver(
        ctx,
        { source, content: await readEvents(ctx, source, fetched.file) },
        fetched.version,
      ),
    );
  }

  const byHost = groupBy(sources, ({ address }) => address && new URL(address).host);
  await Promise.all(
    [...byHost.values()].map((own) =>
      fewAtOnce(async () => {
        for (const [index, source] of own.entries()) {
          if (index > 0 && source.address) await setTimeout(PAUSE_MS);
          const result = await refresh(source).catch((error: unknown) =>
            noteFailure(ctx, source, error),
          );
          onDone?.(source, result);
        }
      }),
    ),
  );
}

export const refreshDueSources: Job = {
  name: 'refresh-sources',
  everyMinutes: 5,
  isLong: true,
  async run(ctx) {
    const due = await write(ctx, null, ({ stores, now }) =>
      stores.sources.claim(now, plus(now, FETCH_EVERY), SOURCES_A_JOB),
    );
    await refreshSources(ctx, due);
    if (due.length === SOURCES_A_JOB)
      await write(ctx, null, async (tx) => tx.queue(refreshDueSources, null));
  },
};
