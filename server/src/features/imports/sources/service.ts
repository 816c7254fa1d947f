/** What curators do with sources. */
import { byId } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import { alphabetically } from '@debei/core/name-order';
import type { OffsetQuery, Page } from '@debei/core/schemas/fields';
import type {
  Source,
  SourceChanges,
  SourceDecision,
  SourceDetail,
} from '@debei/core/schemas/sources';
import { DAY, plus, type Instant } from '@debei/core/time';
import type { Actor, Context, Stores } from '../../../platform/context';
import { readPage } from '../../../platform/http/paging';
import { invalidInput, Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { lineOf } from '../listings/plan-events';
import { withdrawEvents } from '../listings/withdraw';
import { batchesOf } from '../plan';
import type { SourceRow } from '../tables';
import { sourceNamed } from './find';
import { queuePictures } from './pictures';
import { refreshSources } from './refresh';

/** An address that says the same for so long has probably been forgotten. */
const SILENT_AFTER = 90 * DAY;
const QUIET_FOR = 30 * DAY;
const HELD_SHOWN = 50;

function needOf(
  source: SourceRow & Pick<Source, 'eventCount' | 'heldCount'>,
  now: Instant,
): Source['need'] {
  if (source.heldCount > 0) return 'held';
  if (source.failure) return 'failing';
  const isSilent =
    source.eventCount === 0 || (source.address && now > plus(source.changedAt, SILENT_AFTER));
  return isSilent && now >= (source.quietUntil ?? now) ? 'silent' : null;
}

async function present(
  { stores, clock }: Context,
  rows: SourceRow[],
): Promise<(Source & SourceRow)[]> {
  const now = clock.now();
  const ids = rows.map(({ id }) => id);
  const counts = byId(await stores.sources.counts(ids, now));
  return rows.map((row) => {
    const source = { ...row, eventCount: 0, heldCount: 0, ...counts.get(row.id) };
    return { ...source, need: needOf(source, now), refusedCount: row.report?.counts.refused ?? 0 };
  });
}

export async function listSources(ctx: Context, query: OffsetQuery): Promise<Page<Source>> {
  const page = await readPage(query, LIMITS.page, ctx.stores.sources.byName);
  return { ...page, items: await present(ctx, page.items) };
}

export const sourcesInNeed = async (ctx: Context): Promise<Source[]> =>
  (await present(ctx, await ctx.stores.sources.all()))
    .filter(({ need }) => need)
    .sort((a, b) => alphabetically(a.name, b.name));

async function requireSource(stores: Stores, id: string): Promise<SourceRow> {
  const source = await stores.sources.find(id);
  if (!source) throw new Refusal('not_found');
  return source;
}

export async function getSource(ctx: Context, id: string): Promise<SourceDetail> {
  const { stores, clock } = ctx;
  const [source] = (await present(ctx, [await requireSource(stores, id)])) as [Source & SourceRow];
  const held = await stores.listings.byIds(
    (await stores.listings.comingIds(id, clock.now(), 'held')).slice(0, HELD_SHOWN),
  );
  return {
    ...source,
    held: held
      .sort((a, b) => a.slot.localeCompare(b.slot))
      .map(({ values, eventId }) => ({ ...lineOf(values, undefined, 'left'), eventId })),
  };
}

const changeSource = (
  ctx: Context,
  curator: Actor,
  id: string,
  work: (tx: Write, source: SourceRow) => Promise<void>,
): Promise<void> =>
  write(ctx, curator, async (tx) => {
    await tx.stores.imported.takeTurn();
    await work(tx, await requireSource(tx.stores, id));
  });

export async function refreshSource(ctx: Context, id: string): Promise<void> {
  const source = await requireSource(ctx.stores, id);
  if (source.address) await refreshSources(ctx, [source]);
}

/** Events remember the default that they came with, which would outlast the source's. */
async function replaceDefaultPlace(
  { stores, now }: Write,
  before: SourceRow,
  defaultPlaceId: string | null,
): Promise<void> {
  for (const ids of batchesOf(await stores.listings.comingIds(before.id, now))) {
    const listings = (await stores.listings.byIds(ids)).filter(
      (listing) => listing.defaultPlaceId === before.placeId,
    );
    await stores.listings.put(listings.map((listing) => ({ ...listing, defaultPlaceId })));
  }
}

/** An address is read again at once, since new settings may give other events. */
export async function editSource(
  ctx: Context,
  curator: Actor,
  id: string,
  changes: SourceChanges,
): Promise<void> {
  await changeSource(ctx, curator, id, async (tx, before) => {
    const source = { ...before, ...changes, version: null };
    const others = (await tx.stores.sources.all()).filter((other) => other.id !== id);
    if (sourceNamed(others, source.name)) throw invalidInput({ name: 'taken' });
    if (source.address && others.some(({ address }) => address === source.address))
      throw invalidInput({ address: 'taken' });
    if (source.placeId && !ctx.catalogue.places.has(source.placeId))
      throw invalidInput({ placeId: 'unknown_place' });
    const moved = source.address !== before.address && {
      format: null,
      failure: null,
      failingSince: null,
      dueAt: tx.now,
    };
    await tx.stores.sources.put({ ...source, ...moved });
    if (source.placeId !== before.placeId) await replaceDefaultPlace(tx, before, source.placeId);
    if (source.mayUsePictures !== before.mayUsePictures) queuePictures(tx, id);
  });
  await refreshSource(ctx, id);
}

export const decideSource = (
  ctx: Context,
  curator: Actor,
  id: string,
  { decision }: SourceDecision,
): Promise<void> =>
  changeSource(ctx, curator, id, async (tx) => {
    const { stores, now } = tx;
    if (decision === 'wait') return stores.sources.update(id, { quietUntil: plus(now, QUIET_FOR) });
    for (const ids of batchesOf(await stores.listings.comingIds(id, now, 'held'))) {
      const held = await stores.listings.byIds(ids);
      await stores.listings.put(
        held.map((listing) => ({ ...listing, state: decision === 'keep' ? 'kept' : 'withdrawn' })),
      );
      if (decision === 'withdraw')
        await withdrawEvents(
          tx,
          id,
          held.map(({ eventId }) => eventId),
        );
    }
  });

/** Its coming events are withdrawn, since nobody would keep them true. */
export const removeSource = (ctx: Context, curator: Actor, id: string): Promise<void> =>
  changeSource(ctx, curator, id, async (tx) => {
    const { listings, sources } = tx.stores;
    for (const ids of batchesOf(await listings.comingIds(id, tx.now)))
      await withdrawEvents(
        tx,
        id,
        (await listings.byIds(ids)).map(({ eventId }) => eventId),
      );
    await sources.remove(id);
  });
