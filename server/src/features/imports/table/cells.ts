/** Columns and cells that tables of events and of places have in common. */
import type { ImportField, ImportReason } from '@debei/core/import-reasons';
import { reason } from '../rows';
import type { TableRow } from './table';

export const ADDRESS_COLUMNS = {
  address:
    'street, street address, addr:street, Adresse, Anschrift, Straße, Str., Straße und Hausnummer, Straße/Nr.',
  houseNumber: 'addr:housenumber, Hausnummer, Hausnr.',
  postcode: 'zip, zip code, postal code, addr:postcode, PLZ, Postleitzahl',
  town: 'city, addr:city, addr:suburb, Stadt, Gemeinde, Ortsteil, Stadtteil, PLZ/Ort',
  /** "Ort" is the venue in one table and the town in the next. */
  spot: 'Ort, wo, where',
  lat: 'latitude, Breite, Breitengrad',
  lng: 'lon, long, longitude, Länge, Längengrad',
};

export const PICTURE_COLUMNS = {
  picture: 'image, image url, photo, Bild, Bild-URL, Bildlink, Foto, Plakat',
  credit:
    'image credit, copyright, Bildnachweis, Bildrechte, Bildquelle, Fotograf, Urheber, Urheberschaft',
};

/** The address cells as one line. Beside a postcode or a named venue, "Ort" is the town. */
export function addressLine(
  { all, first }: TableRow<keyof typeof ADDRESS_COLUMNS>,
  hasVenue: boolean,
): string {
  const spotIsTown = hasVenue || (first('postcode') !== '' && !first('town'));
  const towns = [...(spotIsTown ? all('spot') : []), ...all('town')];
  return [
    spotIsTown ? '' : first('spot'),
    `${all('address').join(', ')} ${first('houseNumber')}`.trim(),
    `${first('postcode')} ${towns.join(', ')}`.trim(),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The meaning of a cell, or of the first known word in a list such as "Jazz, Konzert". */
export function readWord<Meaning>(
  cell: string,
  named: (word: string) => Meaning | undefined,
  field: ImportField,
  remarks: ImportReason[],
): Meaning | null {
  if (!cell) return null;
  const meaning =
    named(cell) ??
    cell
      .split(/[,;/|&]/)
      .map(named)
      .find(Boolean);
  if (!meaning) remarks.push(reason('unknownWord', cell, field));
  return meaning ?? null;
}
