/** Saves what was planned, a batch at a time. */
import { byId, groupBy } from '@debei/core/collections';
import type { ImportField } from '@debei/core/import-reasons';
import { whereaboutsOf } from '@debei/core/whereabouts';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Write } from '../../../platform/write';
import { saveChanges } from '../../events/changes';
import { newEventRow } from '../../events/new-event';
import type { EventRow } from '../../events/tables';
import { batchesOf, type OnProgress } from '../plan';
import type { ListingRow } from '../tables';
import { announceImported } from './announce';
import { lastsUntil } from './dates';
import { inherit } from './heirs';
import { curatedLike, mergeEvent } from './merge-event';
import type { Step } from './reconcile';
import { withdrawEvents } from './withdraw';

export interface PlannedStep {
  step: Step;
  /** `remember` leaves the event as it is. */
  action: 'create' | 'change' | 'remember' | 'withdraw' | 'hold';
  conflicts?: ImportField[];
  /** The series that a new event's dates were part of. */
  parent?: EventRow;
}

interface Writing {
  sourceId: string;
  defaultPlaceOf: (listing?: ListingRow) => string | null;
  onProgress: OnProgress;
}

type Addressed = PlannedStep & { eventId: string };

function listingAfter(
  { step, eventId, action, conflicts = [] }: Addressed,
  writing: Writing,
): ListingRow {
  const { listing, row, values } = step;
  const standing = { values, conflicts, lastsUntil: lastsUntil(values) };
  if (listing && !row)
    return {
      ...listing,
      ...standing,
      state: action === 'hold' ? 'held' : step.isDropped ? 'withdrawn' : listing.state,
    };
  const said = listing && values.status === 'cancelled' ? listing : row;
  return {
    id: listing?.id ?? (action === 'create' ? eventId : randomUUID()),
    eventId,
    sourceId: writing.sourceId,
    uid: row?.uid ?? null,
    slot: row?.seriesDate ?? values.startAt,
    location: said?.location ?? null,
    defaultPlaceId: writing.defaultPlaceOf(listing),
    state: 'listed',
    picture: said?.picture ?? null,
    fetched: listing?.fetched ?? null,
    ...standing,
  };
}

async function create({ stores, now }: Write, batch: Addressed[]): Promise<void> {
  await stores.events.add(
    batch.map(({ step, parent, eventId: id }) =>
      newEventRow(
        { ...(parent ? curatedLike(parent, step) : step.values), id, visibility: 'public' },
        now,
      ),
    ),
  );
}

const askAboutTwins = ({ stores }: Write, batch: Addressed[]): Promise<void> =>
  stores.doubles.add(
    batch.flatMap(({ step: { twin }, eventId }) =>
      twin ? { id: randomUUID(), eventId, otherId: twin.id } : [],
    ),
  );

/** `gone` are the dates of each event that went to another, whose people hear of it there. */
async function change(
  tx: Write,
  batch: Addressed[],
  gone: Map<string, { day: string }[]>,
): Promise<void> {
  // A curator may have edited one since it was planned, so it is merged once more.
  const locked = byId(await tx.stores.events.lock(batch.map(({ eventId }) => eventId)));
  const stepOf = new Map(batch.map(({ eventId, step }) => [eventId, step]));
  const saved = await saveChanges(
    tx,
    batch.flatMap(({ eventId, step }) => {
      const before = locked.get(eventId);
      if (!before) return [];
      const after = mergeEvent(before, step.listing?.values, step, tx.now).values;
      return { before, after, renamed: step.renamed ?? new Map() };
    }),
  );

  const told = saved.map((each) => {
    const { listing, row } = stepOf.get(each.after.id) as Step;
    const skippedDates = [
      ...each.before.skippedDates,
      ...(gone.get(each.after.id) ?? []).map(({ day }) => day),
    ];
    // We have come to know the place that the file has named all along.
    const staysPut = !listing || (row?.location && row.location === listing.location);
    return {
      ...each,
      before: { ...each.before, skippedDates, ...(staysPut && whereaboutsOf(each.after)) },
    };
  });
  await announceImported(tx, told);
}

export async function writeSteps(
  tx: Write,
  planned: PlannedStep[],
  writing: Writing,
): Promise<void> {
  const all = planned.map((each): Addressed => {
    const { listing, twin } = each.step;
    return {
      ...each,
      eventId:
        (each.action !== 'create' && (listing?.eventId ?? (twin?.isSure && twin.id))) ||
        randomUUID(),
    };
  });
  const doing = (...actions: PlannedStep['action'][]): Addressed[] =>
    all.filter(({ action }) => actions.includes(action));
  const total = all.length + doing('create', 'change', 'withdraw').length;
  let done = 0;
  async function inBatches(
    items: Addressed[],
    write: (batch: Addressed[]) => Promise<void>,
  ): Promise<void> {
    for (const batch of batchesOf(items)) {
      await write(batch);
      writing.onProgress((done += batch.length) / total);
    }
  }

  const heirs = all.filter(({ step }) => step.inherited);
  const gone = groupBy(
    heirs.flatMap(({ step }) => [...(step.inherited?.values() ?? [])]),
    ({ listing }) => listing.eventId,
  );
  const seriesIds = [...gone.keys()];
  const people = gone.size > 0 && {
    answers: await tx.stores.answers.ofEvents(seriesIds),
    guests: await tx.stores.guests.current(seriesIds),
  };

  await inBatches(doing('create'), (batch) => create(tx, batch));
  await inBatches(all, (batch) =>
    tx.stores.listings.put(
      batch.flatMap((each) => {
        const listing = listingAfter(each, writing);
        return isDeepStrictEqual(listing, each.step.listing) ? [] : listing;
      }),
    ),
  );
  // Answers wait for an event's lock, so only those that change are locked, and last.
  await inBatches(doing('change'), (batch) => change(tx, batch, gone));
  await inBatches(doing('withdraw'), (batch) =>
    withdrawEvents(
      tx,
      writing.sourceId,
      batch.map(({ eventId }) => eventId),
    ),
  );
  const doubtful = doing('create', 'change').filter(({ step }) => step.twin?.isSure === false);
  for (const batch of batchesOf(doubtful)) await askAboutTwins(tx, batch);
  if (people) await inherit(tx, heirs, people);
}
