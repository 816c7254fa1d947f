import { addDays, atLocal, wallClockOf } from '@debei/core/time';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { fileText } from '../file-text';
import { csvSheets } from './csv';
import { readEventTable } from './event-table';

const read = async (file) => readEventTable(await csvSheets(fileText(Buffer.from(file))));
const clock = (instant) => instant && wallClockOf(instant).slice(5, 16).replace('T', ' ');

describe('files as offices save them', () => {
  const title = 'Größte Bühne – 5 €';
  const table = `Titel;Datum;Uhrzeit;Kategorie\r\n${title};7.1.27;19.30 Uhr;KONZERT\r\n`;

  test.each([
    ['UTF-8', table, 2],
    ['a million empty rows at the end', table + ';;;\r\n'.repeat(1_000_000), 2],
    ['a byte-order mark', `\ufeff${table}`, 2],
    ['Windows-1252', iconv.encode(table, 'windows-1252'), 2],
    ['UTF-16 with tabs', iconv.encode(table.replaceAll(';', '\t'), 'utf-16'), 2],
    [
      'a title and empty rows',
      `Programm, Januar;;;\n\n${table.replace('\r\n', '\r\n;;;\r\n')}\n;;;`,
      5,
    ],
    [
      'English headers',
      `CATEGORY, Start Date ,time,Title\nconcert,2027-01-07,7:30 PM, "${title}"`,
      2,
    ],
  ])('%s', async (_, file, row) => {
    expect(await read(file)).toMatchObject({
      rows: [{ row, title, category: 'concert', startAt: '2027-01-07T18:30:00.000Z', remarks: [] }],
      rejections: [],
      remarks: [],
    });
  });

  test.each([
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16', true],
    ['windows-1252', false],
  ])('%s (byte-order mark: %s) is read right, however few and late its umlauts', (name, addBOM) => {
    const roundTrip = (text) => fileText(iconv.encode(text, name, { addBOM }));
    const words = ['Bühne', 'Café', 'à', 'crème', '„Fête“', 'Straße', 'Über', '5 €', '–', '7.1.27'];
    fc.assert(
      fc.property(
        fc.constantFrom('Titel', 'BMX-Termine', 'MZG', 'Übersicht'),
        fc.array(fc.constantFrom(...words), { maxLength: 4 }),
        (first, rest) => {
          const text = [first, ...rest].join(';');
          expect(roundTrip(text)).toBe(text);
        },
      ),
    );
    expect(roundTrip(`${'Fest;7.1.27\n'.repeat(100_000)}Bühne`).slice(-5)).toBe('Bühne');
  });

  test.each([
    ['oversized', `Titel;Datum\n${'Fest'.repeat(100_000)};7.1.27`],
    ['workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['pdf', '%PDF-1.7'],
    ['notText', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['emptyFile', ' \n'],
    ['emptyFile', 'Titel;Datum\n'],
    ['noEventHeader', 'Fest;7.1.27'],
    ['repeatedColumn', 'Titel;Datum;titel\nFest;7.1.27;Markt'],
    ['openQuote', 'Titel;Datum\n"Fest;7.1.27\nMarkt;8.1.27'],
    ['fileTooLarge', Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
    ['tooManyRows', `Titel;Datum\n${'Fest;7.1.27\n'.repeat(20_001)}`],
  ])('refuses a whole file: %s', async (code, file) => {
    await expect(read(file)).rejects.toMatchObject({ reason: { code } });
  });
});

describe('dates and times', () => {
  const readRow = (cells) => read(`Titel;Datum;Beginn;Ende\nFest;${cells}`);

  test.each([
    ['07.01.2027;19:30;22:00', '01-07 19:30', '01-07 22:00'],
    ['Do., 7. Januar 2027;ab 19 Uhr;', '01-07 19:00', null],
    ['7.1.27;22.00;2.00', '01-07 22:00', '01-08 02:00'],
    ['7.1.27;20:00;24:00', '01-07 20:00', '01-08 00:00'],
    ['7.1.27;20:00;20:00', '01-07 20:00', null],
    ['7.1.27;13–20 Uhr;', '01-07 13:00', '01-07 20:00'],
    ['07.01.2027 00:00:00;19:30:00;-', '01-07 19:30', null],
    ['25/01/2027;;', '01-25 00:00', '01-26 00:00'],
    ['5.-7.2.2027;;', '02-05 00:00', '02-08 00:00'],
    [';7.1.27 19:00;9.1.27', '01-07 19:00', '01-10 00:00'],
    [';2027-06-11T22:30:00Z;2027-06-12T03:00+02:00', '06-12 00:30', '06-12 03:00'],
    [';2027-11-08T18:00:00+02:00;', '11-08 18:00', null],
    [';2027-06-08T18:00:00+01:00;', '06-08 18:00', null],
    ['46394;0,8125;0.9166666666', '01-07 19:30', '01-07 22:00'],
    ['46394,75;;', '01-07 18:00', null],
    ['7.1.27;22.00;0.30', '01-07 22:00', '01-08 00:30'],
    ['7.1.27;Einlass ab 22 Uhr;', '01-07 22:00', null],
    [';2027-01-07 19:00-22:00;', '01-07 19:00', '01-07 22:00'],
  ])('%s runs from %s to %s', async (cells, start, end) => {
    const { rows } = await readRow(cells);
    expect(rows.map((row) => [clock(row.startAt), clock(row.endAt), row.allDay])).toEqual([
      [start, end, start.endsWith('00:00')],
    ]);
  });

  test.each([
    [';19:00;', 'noDate'],
    ['31.2.27;;', 'badDate'],
    ['7.1.;19:00;', 'noYear'],
    ['7.1. 20 Uhr;;', 'noYear'],
    ['14. Feb 19-22 Uhr;;', 'noYear'],
    ['7.1.27;25:00;', 'badDate'],
    ['7.1.27;abends;', 'badDate'],
    ['01/02/2027;;', 'ambiguousDate'],
    ['7.1.27, 8.1.27;;', 'conflictingDates'],
    ['7.1.27;;18:00', 'endWithoutStart'],
    [';7.1.27 20:00;7.1.27 19:00', 'endBeforeStart'],
    [';12.12.27;14.12.12', 'endBeforeStart'],
    ['7.1.27;19:00;20:00;Saal', 'extraCells'],
  ])('%s is refused: %s', async (cells, code) => {
    expect(await readRow(cells)).toMatchObject({
      rows: [],
      rejections: [{ row: 2, title: 'Fest', outcome: 'refused', reason: { code } }],
    });
  });

  test.each([
    ['25/01/2027', '02-01 00:00'],
    ['01/25/2027', '01-02 00:00'],
  ])('beside %s, 01/02/2027 is %s', async (other, start) => {
    const { rows } = await readRow(`01/02/2027;;\nMarkt;${other};;`);
    expect(clock(rows[0].startAt)).toBe(start);
  });

  test.each([
    'Einlass 19:00, Beginn 20:00',
    'Einlass: 19 Uhr / Beginn: 20 Uhr',
    'Einlass 19 Uhr | Beginn 20 Uhr',
    '20.00 Uhr (Einlass ab 19.00 Uhr)',
    '19:00 Einlass, 20:00 Konzertbeginn',
  ])('%s starts an hour after its doors', async (cell) => {
    const { rows } = await readRow(`7.1.27;${cell};`);
    expect(rows.map((row) => [clock(row.startAt), row.endAt, row.admission.doorsMinutes])).toEqual([
      ['01-07 20:00', null, 60],
    ]);
  });

  test.each([
    ['', ['10.1.2027', '14. Feb'], '2027-02-14'],
    ['', ['20.12.2026', 'So, 14.2.'], '2027-02-14'],
    ['Termine 2027, Stand: 17.11.2026', ['14. Feb'], '2027-02-14'],
    ['Saison 2026/27', ['3. Okt', '14. Feb'], '2027-02-14'],
    ['Saison 2026/27', ['3. Okt'], '2026-10-03'],
    ['Termine 2027', ['Sa, 14. Feb'], 'noYear'],
    ['Termine 2027', ['20. Dez', '14. Feb'], 'noYear'],
    ['', ['10.1.2027', '10.1.2028', '14. Feb'], 'noYear'],
  ])('under the heading “%s”, the last of %j is %s', async (heading, cells, expected) => {
    const { rows, rejections } = await read(
      [heading, 'Titel;Datum', ...cells.map((cell) => `Fest;${cell}`)].join('\n'),
    );
    expect(rejections.at(-1)?.reason.code ?? wallClockOf(rows.at(-1).startAt).slice(0, 10)).toBe(
      expected,
    );
  });

  test('every day and time reads the same in its short and its long German form', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(3000), fc.nat(23), fc.nat(59), async (days, hour, minute) => {
        const day = addDays('2027-01-01', days);
        const [y, m, d] = day.split('-');
        const time = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
        const { rows } = await readRow(
          `${d}.${m}.${y};${time};\nFest;${+d}.${+m}.${y.slice(2)} ${hour}.${time.slice(3)} Uhr;;`,
        );
        expect(rows.map((row) => row.startAt)).toEqual([atLocal(day, time), atLocal(day, time)]);
      }),
    ));

  test('a list of dates gives an event each, and plain opening hours time a single day', async () => {
    const { rows } = await read(
      'Name;von;bis;Öffnungszeiten\nMarkt;4.12.27 | 11.12.27;5.12.27 | 11.12.27;12-18 Uhr',
    );
    expect(rows.map((row) => [clock(row.startAt), clock(row.endAt), row.description])).toEqual([
      ['12-04 00:00', '12-06 00:00', '12-18 Uhr'],
      ['12-11 12:00', '12-11 18:00', '12-18 Uhr'],
    ]);
  });
});

test('address columns make one line, and what is not understood is reported', async () => {
  const reading = await read(
    'Titel;Datum;Veranstaltungsort;Straße;PLZ;Ort;Breite;Länge;Rubrik;Webseite;Status;Gage\n' +
      'Fest;7.1.27;Halle;Am Markt 1;66663;Merzig;49,44;6,64;Flohmarkt;www.example.org;abgesagt;3',
  );
  expect(reading).toMatchObject({
    rows: [
      {
        location: 'Halle, Am Markt 1, 66663 Merzig',
        position: { lat: 49.44, lng: 6.64 },
        link: 'https://www.example.org',
        cancelled: true,
        label: 'Flohmarkt',
      },
    ],
    remarks: [{ code: 'ignoredColumns', value: 'Gage' }],
  });
});
