/** Decides what becomes of each place in a file. Places match by name and position. */
import { byId, groupBy } from '@debei/core/collections';
import { haversineKm, type Position } from '@debei/core/distance';
import type { ImportOutcome, ImportReason } from '@debei/core/import-reasons';
import { townNameAt } from '@debei/core/region/position';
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
import { fetchPlacePictures, type PlacePicture } from './sources/pictures';
import type { ImportedPlaceRow } from './tables';
import { addressKey, wordKey } from './words';

type PlaceValues = ImportedPlaceRow['values'];

/** Two lists put one door a few metres apart; two pitches of one name lie further apart. */
const SAME_SPOT_KM = 0.05;
const GROUPS: FieldGroups<PlaceValues> = [
  ['name', ['name']],
  ['type', ['type']],
  ['address', ['address']],
  ['position', ['lat', 'lng', 'approximate']],
  ['note', ['note']],
  ['link', ['website']],
  ['partner', ['partner']],
];

type Spot = Position & Pick<Place, 'address' | 'approximate'>;

const streetOf = ({ address }: Spot): string =>
  addressKey(
    /[^,\d]+\d{1,3}(?!\d)|[^,]*(str(a(ß|ss)e|\.)|weg\b|gasse|allee)/i.exec(address)?.[0] ?? '',
  );

const isNextTo = (a: Spot, b: Spot): boolean =>
  a.approximate || b.approximate
    ? addressKey(a.address) === addressKey(b.address)
    : haversineKm(a, b) < SAME_SPOT_KM;

/** A town's centre says nothing, so where coordinates are missing or were mended, the address decides. */
function mayBeAt(a: Spot, b: Spot): boolean {
  if (townNameAt(a) !== townNameAt(b)) return false;
  const [street, otherStreet] = [streetOf(a), streetOf(b)];
  if (street && otherStreet) return street === otherStreet;
  return a.approximate && b.approximate
    ? haversineKm(a, b) < SAME_SPOT_KM
    : a.approximate || b.approximate;
}

/** What the row leaves open stays as it was. */
function valuesOf(row: FilePlace, earlier: PlaceValues | undefined): PlaceValues {
  const { lat, lng, approximate } = (row.approximate && earlier) || row;
  const town = townNameAt({ lat, lng });
  return {
    name: row.name,
    type: row.type ?? earlier?.type ?? 'other',
    address: row.address || (earlier?.address ?? town ?? ''),
    town,
    lat,
    lng,
    approximate,
    note: row.note ?? earlier?.note ?? null,
    website: row.website ?? earlier?.website ?? null,
    partner: row.partner ?? earlier?.partner ?? false,
  };
}

export async function planPlaces(
  stores: Stores,
  rows: FilePlace[],
  mayUsePictures = false,
): Promise<Plan> {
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

  const pictures: PlacePicture[] = [];
  const wantPicture = ({ picture }: FilePlace, placeId: string): void => {
    if (picture && mayUsePictures) pictures.push({ ...picture, placeId });
  };
  const rowsByName = groupBy(rows, ({ name }) => wordKey(name));

  function matchOf(row: FilePlace, key: string): { id: string } | undefined {
    const open = known.get(key)?.filter(({ id }) => !matched.has(id)) ?? [];
    const isUnclaimed = (place: Spot): boolean =>
      !rowsByName.get(key)?.some((other) => isNextTo(other, place));
    return (
      open.find((place) => isNextTo(row, place)) ??
      open.find((place) => mayBeAt(row, place) && isUnclaimed(place))
    );
  }

  function decide(row: FilePlace): [ImportOutcome, ...ImportReason[]] {
    const key = wordKey(row.name);
    const namesakes = seen.get(key) ?? [];
    const twin = namesakes.find((other) => isNextTo(row, other));
    if (twin) return ['skipped', reason('duplicate', twin.row)];
    namesakes.push(row);
    seen.set(key, namesakes);

    const match = matchOf(row, key);
    if (!match) {
      const [id, values] = [randomUUID(), valuesOf(row, undefined)];
      created.push({ id, picture: null, ...values });
      wantPicture(row, id);
      remembered.push({ id, values });
      return ['created', ...row.remarks];
    }
    matched.add(match.id);
    const place = stored.get(match.id);
    if (!place) return ['skipped', reason('deleted')];
    if (!place.picture) wantPicture(row, place.id);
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
    if (pictures.length > 0) tx.queue(fetchPlacePictures, pictures);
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
  return { lines, remarks: [], apply };
}
