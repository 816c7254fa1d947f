import type { Position } from '@debei/core/distance';
import type { ImportReason } from '@debei/core/import-reasons';
import { locateAddress } from '@debei/core/region/address';
import { paced } from '../../../platform/paced';
import { attempt, ImportRefusal, reason, type FilePlace, type Reading } from '../rows';
import {
  parsePosition,
  readLink,
  readPicture,
  readRequiredText,
  readText,
  remarkIfFar,
} from '../values';
import { dictionary, placeTypeNamed, yesOrNo } from '../words';
import { ADDRESS_COLUMNS, addressLine, PICTURE_COLUMNS, readWord } from './cells';
import type { Choices, Layout } from './header';
import { readTable, type Sheet, type TableRow } from './table';

const COLUMNS = {
  ...ADDRESS_COLUMNS,
  ...PICTURE_COLUMNS,
  name: 'title, venue, place, Bezeichnung, Titel, Einrichtung, Veranstaltungsort, Spielstätte',
  type: 'category, Typ, Art, Kategorie',
  note: 'notes, opening hours, description, Hinweis, Notiz, Bemerkung, Bemerkungen, Öffnungszeiten, Beschreibung',
  /** OpenStreetMap's. Beside them, its "@type" is a node or a way. */
  amenity: 'leisure',
  website: 'url, link, web, www, contact:website, Webseite, Homepage, Internet',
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
  // "Kegelbahn Dudweiler" says more than its address "Saarbrücken".
  const centre =
    locateAddress(`${first('name').slice(0, 200)}, ${address}`, []) ?? locateAddress(address, []);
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
    type: readWord(all('amenity').join() || first('type'), placeTypeNamed, 'type', remarks),
    note: readText(all('note').join(' · '), 'note', remarks),
    website: readLink(first('website'), remarks),
    picture: readPicture(first('picture'), first('credit'), remarks),
    partner: partner && partner === 'yes',
    remarks,
  };
}

export async function readPlaceTable(
  sheets: Sheet[],
  choices?: Choices,
): Promise<Reading<FilePlace>> {
  const { rows, table, remarks } = await readTable(sheets, LAYOUT, choices);
  const reading: Reading<FilePlace> = { rows: [], rejections: [], remarks, table };
  for await (const cells of paced(rows)) {
    attempt(reading, { row: cells.row, title: cells.first('name') }, () =>
      reading.rows.push(placeOf(cells)),
    );
  }
  return reading;
}
