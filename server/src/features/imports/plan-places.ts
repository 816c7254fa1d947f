/** Decides what becomes of each place in a file. Places match by name and position. */
import { byId, groupBy } from '@debei/core/collections';
import { haversineKm, type Position } from '@debei/core/distance';
import type { ImportOutcome, ImportReason } from '@debei/core/import-reasons';
import { townAt } from '@debei/core/region/boundaries';
import type { ImportLine } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Stores } from '../../platform/context';
import { paced } from '../../platform/paced';
import type { Write } from '../../platform/write';
import { updatePlaces } from '../places/save';
import { hasChanges, merge, type FieldGroups } from './merge';
import { batchesOf, type OnProgress, type Plan } from './plan';
import { reason, type FilePlace } from './rows';
import type { ImportedPlaceRow } from './tables';
import { wordKey } from './words';

type PlaceValues = ImportedPlaceRow['values'];

/** Two lists put one door a few metres apart; two pitches of one name lie further apart. */
const SAME_SPOT_KM = 0.05;
const GROUPS: FieldGroups<PlaceValues> = [
  ['name', ['name']],
  ['type', ['type']],
  ['address', ['address']],
  ['position', ['lat', 'lng', 'approximate']],
  ['note', ['note']],
  ['partner', ['partner']],
];

/** A town's centre says nothing, so a row without coordinates goes by its address. */
const isAt = (row: FilePlace, place: Position & { address: string }): boolean =>
  row.approximate
    ? wordKey(row.address) === wordKey(place.address)
    : haversineKm(row, place) < SAME_SPOT_KM;

/** What the row leaves open stays as it was. */
function valuesOf(row: FilePlace, earlier: PlaceValues | undefined): PlaceValues {
  const { lat, lng, approximate } = (row.approximate && earlier) || row;
  const town = townAt({ lat, lng })?.name ?? null;
  return {
    name: row.name,
    type: row.type ?? earlier?.type ?? 'other',
    address: row.address || (earlier?.address ?? town ?? ''),
    town,
    lat,
    lng,
    approximate,
    note: row.note ?? earlier?.note ?? null,
    partner: row.partner ?? earlier?.partner ?? false,
  };
}

export async function planPlaces(stores: Stores, rows: FilePlace[]): Promise<Plan> {
  const stored = byId(await stores.imported.currentPlaces());
  const imported = byId(await stores.imported.places());
  // As last imported first: a curator may have renamed, moved or deleted the place since.
  const known = groupBy(
    [...[...imported.values()].map(({ id, values }) => ({ ...values, id })), ...stored.values()],
    ({ name }) => wordKey(name),
  );
  const seen = new Map<string, FilePlace[]>();
  const matched = new Set<string>();
  const created: Place[] = [];
  const updated: { id: string; earlier: PlaceValues; values: PlaceValues }[] = [];
  const remembered: ImportedPlaceRow[] = [];

  function decide(row: FilePlace): [ImportOutcome, ...ImportReason[]] {
    const key = wordKey(row.name);
    const namesakes = seen.get(key) ?? [];
    const twin = namesakes.find((other) => isAt(row, other));
    if (twin) return ['skipped', reason('duplicate', twin.row)];
    namesakes.push(row);
    seen.set(key, namesakes);

    const match = known.get(key)?.find((place) => !matched.has(place.id) && isAt(row, place));
    if (!match) {
      const [id, values] = [randomUUID(), valuesOf(row, undefined)];
      created.push({ id, website: null, picture: null, ...values });
      remembered.push({ id, values });
      return ['created', ...row.remarks];
    }
    matched.add(match.id);
    const place = stored.get(match.id);
    if (!place) return ['skipped', reason('deleted')];
    const earlier = imported.get(match.id)?.values;
    const values = valuesOf(row, earlier ?? place);
    if (!isDeepStrictEqual(earlier, values)) remembered.push({ id: place.id, values });
    // All of a place that a curator entered counts as edited.
    const merged = merge(GROUPS, place, earlier ?? values, values);
    if (!earlier || !hasChanges(merged)) return ['unchanged', ...merged.reasons];
    updated.push({ id: place.id, earlier, values });
    return ['updated', ...merged.reasons, ...row.remarks];
  }

  const lines: ImportLine[] = [];
  for await (const row of paced(rows)) {
    const [outcome, ...reasons] = decide(row);
    lines.push({ row: row.row, outcome, title: row.name, where: row.address, reasons });
  }

  async function apply(tx: Write, onProgress: OnProgress): Promise<void> {
    for (const batch of batchesOf(created)) await tx.stores.places.add(batch);
    for (const batch of batchesOf(remembered)) await tx.stores.imported.putPlaces(batch);
    const batches = batchesOf(updated);
    for (const [index, batch] of batches.entries()) {
      // A curator may have edited one since it was planned.
      const locked = byId(await tx.stores.places.lock(batch.map(({ id }) => id)));
      const places = batch.flatMap(({ id, earlier, values }) => {
        const place = locked.get(id);
        return place ? merge(GROUPS, place, earlier, values).values : [];
      });
      await updatePlaces(tx, places);
      onProgress((index + 1) / batches.length);
    }
  }
  return { lines, apply };
}
