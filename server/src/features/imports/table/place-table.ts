import type { Position } from '@debei/core/distance';
import type { ImportReason } from '@debei/core/import-reasons';
import { locateAddress } from '@debei/core/region/address';
import { paced } from '../../../platform/paced';
import { attempt, ImportRefusal, reason, type FilePlace, type Reading } from '../rows';
import { parsePosition, readRequiredText, readText, remarkIfFar } from '../values';
import { dictionary, placeTypeNamed, yesOrNo } from '../words';
import { ADDRESS_COLUMNS, addressLine, readWord } from './cells';
import { readTable, type Layout, type TableRow } from './table';

const COLUMNS = {
  ...ADDRESS_COLUMNS,
  name: 'title, venue, place, Bezeichnung, Titel, Einrichtung, Veranstaltungsort, Spielstätte',
  type: 'category, Typ, Art, Kategorie',
  note: 'notes, opening hours, description, Hinweis, Notiz, Bemerkung, Bemerkungen, Öffnungszeiten, Beschreibung',
  partner: 'Partnerort',
};
type Row = TableRow<keyof typeof COLUMNS>;

const LAYOUT: Layout<keyof typeof COLUMNS> = {
  columnNamed: dictionary(COLUMNS),
  isComplete: (has) =>
    has('name') && (['address', 'postcode', 'town', 'spot', 'lat'] as const).some(has),
  withoutHeader: 'noPlaceHeader',
};

function positionOf({ first }: Row, address: string, remarks: ImportReason[]): Position {
  const [lat, lng] = [first('lat'), first('lng')];
  if (lat || lng) {
    const position = parsePosition(lat, lng);
    if (!position) throw new ImportRefusal('badPosition', `${lat}; ${lng}`);
    remarkIfFar(position, remarks);
    return position;
  }
  const centre = locateAddress(address, []);
  if (!centre) throw new ImportRefusal('noPosition');
  remarks.push(reason('townCentre', centre.town));
  return { lat: centre.lat, lng: centre.lng };
}

function placeOf(cells: Row): FilePlace {
  const { row, all, first } = cells;
  cells.checkWidth();
  const remarks: ImportReason[] = [];
  const name = readRequiredText(first('name'), 'name', remarks);
  const address = readText(addressLine(cells, true), 'address', remarks) ?? '';
  const partner = readWord(first('partner'), yesOrNo, 'partner', remarks);
  return {
    row,
    name,
    address,
    ...positionOf(cells, address, remarks),
    approximate: !first('lat'),
    type: readWord(first('type'), placeTypeNamed, 'type', remarks),
    note: readText(all('note').join(' · '), 'note', remarks),
    partner: partner && partner === 'yes',
    remarks,
  };
}

export async function readPlaceTable(text: string): Promise<Reading<FilePlace>> {
  const table = await readTable(text, LAYOUT);
  const reading: Reading<FilePlace> = { rows: [], rejections: [], remarks: table.remarks };
  for await (const cells of paced(table.rows)) {
    attempt(reading, { row: cells.row, title: cells.first('name') }, () =>
      reading.rows.push(placeOf(cells)),
    );
  }
  return reading;
}
