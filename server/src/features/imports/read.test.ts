import { wallClockOf } from '@debei/core/time';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readImport } from './read';
import { ImportRefusal } from './rows';

const read = (file, options = {}) =>
  readImport({
    file: Buffer.from(file),
    kind: 'events',
    now: '2027-01-01T00:00:00.000Z',
    ...options,
  });
const clock = (instant) => instant && wallClockOf(instant).slice(5, 16).replace('T', ' ');
const page = (...blocks) =>
  `<!doctype html>${blocks.map((block) => `<script type="application/ld+json">${typeof block === 'string' ? block : JSON.stringify(block)}</script>`).join('')}`;
const jazz = { '@type': 'Event', name: 'Jazz', startDate: '2027-11-08T20:00' };
const workbook = readFileSync(new URL('table/saved-by-libreoffice.xlsx', import.meta.url));

describe('a web page', () => {
  test.each([
    ['2027-11-08T20:00:00+01:00', '2027-11-08', '11-08 20:00', null],
    ['2027-11-08T20:00:00+02:00', '2027-11-08T22:00:00+02:00', '11-08 20:00', '11-08 22:00'],
    ['2027-11-08T19:00:00Z', 'soon', '11-08 20:00', null],
    ['2027-6-8T9:05+2:00', '', '06-08 09:05', null],
    ['2027-06-08T20:00:00+0200', '', '06-08 20:00', null],
    ['2027-11-08T20:00-23:00', '2027-11-08', '11-08 20:00', '11-08 23:00'],
    ['2027-11-08T00:00:00+01:00', '2027-11-09T23:59:59+01:00', '11-08 00:00', '11-10 00:00'],
  ])('from %s to %s runs from %s to %s', async (startDate, endDate, ...expected) => {
    const { rows } = await read(page({ ...jazz, startDate, endDate }));
    expect([clock(rows[0].startAt), clock(rows[0].endAt)]).toEqual(expected);
  });

  test.each(['2027-11-08T20:00:00Z', '2027-11-08T21:00:00+01:00'])(
    'that means local time by %s',
    async (startDate) => {
      expect(
        clock((await read(page({ ...jazz, startDate }), { utcIsLocal: true })).rows[0].startAt),
      ).toBe('11-08 20:00');
    },
  );

  test('gives one event for two descriptions, follows references and mends broken JSON', async () => {
    const offer = { url: '/karten', availability: 'https://schema.org/SoldOut' };
    const { rows } = await read(
      page(
        '{"@type":"Event","name":"Jazz","startDate":"2027-11-08T20:00","description":"&lt;p&gt;Eins\n&amp;amp; zwei&lt;/p&gt;",}',
        {
          '@graph': [
            {
              '@type': 'Place',
              '@id': '#hall',
              name: 'Halle',
              address: { postalCode: 66663, addressLocality: 'Merzig' },
            },
            {
              ...jazz,
              '@type': 'MusicEvent',
              location: { '@id': '#hall' },
              doorTime: '19:30',
              image: [{ url: 'jazz.jpg' }],
              offers: [
                { ...offer, price: 18 },
                { ...offer, price: '12.5' },
              ],
            },
          ],
        },
      ),
      { base: 'https://user:secret@halle.example/programm/' },
    );
    expect(rows).toMatchObject([
      {
        category: 'concert',
        description: 'Eins & zwei',
        location: 'Halle, 66663 Merzig',
        picture: { url: 'https://halle.example/programm/jazz.jpg' },
        admission: {
          price: '12,50–18 €',
          ticketLink: 'https://halle.example/karten',
          doorsMinutes: 30,
          soldOut: true,
        },
      },
    ]);
  });

  test.each([
    [{ eventStatus: 'https://schema.org/EventCancelled' }, true],
    [{ eventStatus: 'EventPostponed' }, true],
    [{ eventStatus: 'EventRescheduled', description: 'VERSCHOBEN!' }, false],
  ])('with %j is off: %s', async (fields, cancelled) => {
    expect((await read(page({ ...jazz, ...fields }))).rows).toMatchObject([{ cancelled }]);
  });

  test('that broke off is not taken for the whole programme', async () => {
    const { rows, remarks } = await read(
      page(jazz, [
        { ...jazz, name: 'Blues' },
        { ...jazz, name: 'Soul' },
      ]).slice(0, -40),
    );
    expect([rows.length, remarks]).toEqual([1, [{ code: 'partlyRead' }]]);
    await expect(read('<html><h1>Wartung</h1></html>')).rejects.toMatchObject({
      reason: { code: 'noPageEvents' },
    });
  });
});

describe('a table', () => {
  test('that LibreOffice saved as .xlsx', async () => {
    const { rows } = await read(workbook);
    expect(
      rows.map((row) => [row.title, clock(row.startAt), clock(row.endAt), row.cancelled]),
    ).toEqual([
      ['Frühschoppen', '02-14 10:30', '02-14 13:00', false],
      ['Große Prunksitzung', '02-20 19:11', '02-21 01:00', false],
      ['Märchenstunde für Kinder', '03-28 15:00', null, true],
    ]);
    expect(rows.map((row) => row.admission)).toMatchObject([
      { free: true },
      { price: '12,50 €', soldOut: true },
      { doorsMinutes: 30 },
    ]);
  });

  const saved = (title, encoding) => read(iconv.encode(`Titel;Datum\n${title};7.1.27`, encoding));
  const german = ['Frühschoppen', 'Märchen', 'Völklingen', 'Straße', 'Café', 'Öffnung', 'Fußball'];

  test.each([
    ...german,
    'WERK 2 – Halle',
    'Miloš & DUŠAN',
    'Sebastián',
    'Motto„alles“',
    'Bach (†1750)',
  ])('in Windows-1252 keeps “%s”', async (title) =>
    expect((await saved(title, 'windows-1252')).rows).toMatchObject([{ title }]),
  );

  test.each([
    ['Spielplan\nGegner;Spieltag\nSV Wadern;7.1.27', ['Gegner', 'Spieltag']],
    ['SV Wadern;7.1.27', ['#1', '#2']],
  ])(
    'with unknown headers, or none, is read once its columns are named (%#)',
    async (file, [first, second]) => {
      await expect(read(file)).rejects.toMatchObject({
        table: [{ key: first, sample: 'SV Wadern' }, { key: second }],
      });
      expect(
        (await read(file, { columns: { [first]: 'title', [second]: 'start' } })).rows,
      ).toMatchObject([{ title: 'SV Wadern' }]);
    },
  );

  test('with unknown headers shows a fraction of a day as its time', () =>
    expect(read('Gegner;Anpfiff\nSV Wadern;0.458333')).rejects.toMatchObject({
      table: [{ sample: 'SV Wadern' }, { sample: '11:00' }],
    }));

  test('gives price, tickets, doors and a picture', async () => {
    const { rows } = await read(
      'Titel;Datum;Beginn;Einlass;Eintritt;Tickets;Ausverkauft;Bild;Bildnachweis\n' +
        'A;7.1.27;20:00;19.15 Uhr;VVK 12 €;karten.example/a;ja;https://bild.example/a.jpg;Ada\nB;8.1.27;20:00;;Eintritt frei;;nein;b.jpg;',
    );
    expect(rows).toMatchObject([
      {
        admission: {
          free: false,
          price: 'VVK 12 €',
          ticketLink: 'https://karten.example/a',
          doorsMinutes: 45,
          soldOut: true,
        },
        picture: { credit: 'Ada' },
      },
      { admission: { free: true, price: null, soldOut: false }, picture: null },
    ]);
  });

  test('of places, as OpenStreetMap exports it', async () => {
    const file = [
      '@type,name,amenity,leisure,addr:street,addr:housenumber,addr:postcode,addr:city,website,@lat,@lon',
      'node,Lichtburg,cinema,,Poststraße,2,66663,Merzig,https://kino.example,49.44,6.64',
      'way,Am Wald,,pitch,,,,,,49.32,7.34',
    ];
    expect(
      (await read(file.join('\n').replaceAll(',', '\t'), { kind: 'places' })).rows,
    ).toMatchObject([
      {
        type: 'cinema',
        address: 'Poststraße 2, 66663 Merzig',
        website: 'https://kino.example',
        remarks: [],
      },
      { type: 'sports_field', lat: 49.32, lng: 7.34, approximate: false },
    ]);
  });
});

describe('whatever a file holds, it is read or refused with a reason', () => {
  async function expectSound(file, kind = 'events') {
    const content = await read(file, { kind }).catch(
      (error) => void expect(error).toBeInstanceOf(ImportRefusal),
    );
    expect(JSON.stringify(content?.rows ?? [])).not.toMatch(/\\u0000|\\ud[89a-f]/);
    for (const { startAt, endAt } of (kind === 'events' && content?.rows) || []) {
      expect(startAt).toMatch(/^[12]\d{3}-.*Z$/);
      if (endAt) expect(endAt > startAt).toBe(true);
    }
  }
  const runs = { numRuns: 150 };
  const scrap = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      ...'0 9 99999 - + . : ; , | " \\ { [ < & T Z \n 24:00 Einlass bis abgesagt'.split(' '),
    ),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(6), scrap), { minLength: 1, maxLength: 4 });

  test.each([
    [
      'a table',
      'Saison 2026/27\nTitel;Datum;Beginn;Ende;Einlass;Preis;Status\nA;14. Feb;Einlass 19:00, Beginn 20:00;0,95;;12,5;\nB;46394;;;19 Uhr;frei;verschoben auf 3.4.\nC;2027-06-08T18:00:00+01:00;;;;;',
    ],
    [
      'a table of places',
      'name,amenity,addr:city,website,@lat,@lon\nKino,cinema,Merzig,kino.example,49.44,6.64',
      'places',
    ],
    [
      'a calendar',
      'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:a\nSUMMARY:A\nDTSTART:20270105T190000Z\nDURATION:PT2H\nRRULE:FREQ=WEEKLY;BYDAY=TU,FR;COUNT=9\nRDATE:20270301\nEND:VEVENT\nBEGIN:VEVENT\nUID:a\nRECURRENCE-ID;RANGE=THISANDFUTURE:20270119T190000Z\nDTSTART:20270120T180000\nEND:VEVENT\nEND:VCALENDAR',
    ],
    [
      'a page',
      page({
        ...jazz,
        endDate: '2027-11-08T22:00+02:00',
        doorTime: '19:00',
        url: '/a',
        offers: { price: '3' },
        location: { name: 'Halle' },
      }),
    ],
    ['a workbook', workbook],
  ])('%s that was damaged', (_, sample, kind) =>
    fc.assert(
      fc.asyncProperty(damage, (cuts) => {
        const damaged = cuts.reduce((bytes, [at, length, added]) => {
          const from = at % bytes.length;
          return Buffer.concat([
            bytes.subarray(0, from),
            Buffer.from(added),
            bytes.subarray(from + length),
          ]);
        }, Buffer.from(sample));
        return expectSound(damaged, kind);
      }),
      runs,
    ),
  );

  test('a page whose properties hold anything', () => {
    const names =
      '@id name startDate endDate doorTime description location offers image url organizer eventStatus subEvent'.split(
        ' ',
      );
    const inner = fc.dictionary(
      fc.constantFrom('@id', '@value', 'name', 'url', 'price', 'address', 'geo', 'latitude'),
      fc.oneof(scrap, fc.jsonValue({ maxDepth: 1 })),
    );
    const fields = fc.dictionary(
      fc.constantFrom(...names),
      fc.oneof(scrap, inner, fc.jsonValue({ maxDepth: 2 })),
    );
    return fc.assert(
      fc.asyncProperty(fields, (odd) => expectSound(page({ ...jazz, ...odd }))),
      runs,
    );
  });
});
