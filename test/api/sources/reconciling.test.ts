import { DAY } from '@debei/core/time';
import { refreshDueSources } from '@debei/server/features/imports/sources/refresh';
import { beforeEach, describe, expect, test } from 'vitest';
import { at } from '../../support/clock';
import {
  calendar,
  clearSources,
  datesOf,
  entry,
  eventsOf,
  importFile,
  nonZero,
  previewFile,
  table,
} from '../../support/imports';
import { useServer } from '../../support/use-server';

const server = useServer();
const source = 'Stadt';
const run = (file, options = {}) => importFile(server, file, { source, ...options });
const labels = async () => (await datesOf(server, source)).map(({ label }) => label);
const days = async () => (await labels()).map((label) => label.slice(0, 5)).join(' ');
/** From Friday 4 June on, unless a line says otherwise. */
const choir = (...lines) =>
  entry('chor', ...lines, 'SUMMARY:Chor', 'DTSTART:20270604T190000', 'LOCATION:Merzig');
const weekly = (...lines) => choir(...lines, 'RRULE:FREQ=WEEKLY;COUNT=4');

let mara, queued;
beforeEach(async () => {
  await clearSources(server);
  mara = await server.member('Mara');
  queued = server.watchNotices();
});
const heard = () =>
  queued().flatMap(({ notice, userIds }) => (userIds.includes(mara.id) ? notice.kind : []));

async function attend(label?: string) {
  const date = (await datesOf(server, source)).find((each) => each.label.startsWith(label ?? ''));
  await mara.post(`/events/${date.id}/rsvp`, {
    answer: 'going',
    occurrenceDate: label && date.occurrenceDate,
  });
  return date;
}

async function attended() {
  const all = await Promise.all(
    (await datesOf(server, source)).map(async ({ id, occurrenceDate, label }) =>
      (await mara.get(`/events/${id}?occurrenceDate=${occurrenceDate}`)).myAnswer ? [label] : [],
    ),
  );
  return all.flat();
}

describe('a weekly series', () => {
  const moved = choir('RECURRENCE-ID:20270618T190000', 'DTSTART:20270619T200000');
  const fromThenOn = choir(
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270618T190000',
    'DTSTART:20270617T180000',
  );

  test.each([
    [
      'gains an RDATE',
      [weekly('RDATE:20270614T190000')],
      '06-11 06-14 06-18 06-25',
      '06-18 19:00',
      [],
    ],
    [
      'gains a weekday',
      [choir('RRULE:FREQ=WEEKLY;BYDAY=MO,FR;COUNT=6')],
      '06-07 06-11 06-14 06-18 06-21',
      '06-18 19:00',
      [],
    ],
    ['moves one date', [weekly(), moved], '06-11 06-19 06-25', '06-19 20:00', ['moved']],
    [
      'moves to Thursdays',
      [weekly('DTSTART:20270603T190000')],
      '06-10 06-17 06-24',
      '06-17 19:00',
      ['moved'],
    ],
    [
      'changes from one date on',
      [weekly(), fromThenOn],
      '06-11 06-17 06-24',
      '06-17 18:00',
      ['moved'],
    ],
    [
      'becomes fortnightly',
      [choir('RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3')],
      '06-18 07-02',
      '06-18 19:00',
      [],
    ],
    [
      'gets an earlier UNTIL',
      [choir('RRULE:FREQ=WEEKLY;UNTIL=20270612')],
      '06-11',
      null,
      ['datesChanged'],
    ],
  ])('%s while it runs', async (_, entries, expected, answered, notices) => {
    await run(calendar(weekly()));
    const { id } = await attend('06-18');
    server.clock.advance(5 * DAY);
    await run(calendar(...entries));
    expect(await days()).toBe(expected);
    expect(await attended()).toEqual(answered ? [`${answered} Chor`] : []);
    expect(Object.keys(nonZero(await run(calendar(...entries))))).toEqual(['unchanged']);
    expect(heard()).toEqual(notices);
    expect((await mara.get(`/events/${id}?occurrenceDate=2027-06-04`)).occurrence.startAt).toBe(
      at('2027-06-04 19:00'),
    );
  });

  test.each([
    [
      'cancels it',
      [weekly(), choir('RECURRENCE-ID:20270618T190000', 'STATUS:CANCELLED')],
      '06-04 06-11 06-25',
      'skipped',
    ],
    ['excludes it', [weekly('EXDATE:20270618T190000')], '06-04 06-11 06-25', 'skipped'],
    ['takes the move back', [weekly()], '06-04 06-11 06-18 06-25', 'moved'],
    ['cancels the series', [weekly('STATUS:CANCELLED')], '', 'cancelled'],
  ])('has a moved date, and the organiser %s', async (_, entries, expected, notice) => {
    await run(calendar(weekly(), moved));
    await attend('06-19');
    await run(calendar(...entries));
    expect(await days()).toBe(expected);
    expect(await eventsOf(server, source)).toHaveLength(1);
    expect(heard()).toEqual([notice]);
  });

  test('that has ended gains no week while it keeps a later date', async () => {
    const from = (first, third) =>
      calendar(
        choir(`DTSTART:${first}T190000`, 'RRULE:FREQ=WEEKLY;COUNT=4'),
        choir(`RECURRENCE-ID;RANGE=THISANDFUTURE:${third}T190000`, `DTSTART:${third}T190000`),
      );
    await run(from(20270602, 20270616));
    await run(from(20270525, 20270608));
    server.clock.advance(3 * DAY);
    await run(from(20270525, 20270608));
    expect(await days()).toBe('06-08 06-15');
  });

  test('that becomes fortnightly tells a regular once which dates are off', async () => {
    await run(calendar(choir('RRULE:FREQ=WEEKLY')));
    await attend();
    await run(calendar(choir('RRULE:FREQ=WEEKLY;INTERVAL=2')));
    expect(await attended()).toHaveLength(6);
    expect((await mara.get('/activity')).items).toMatchObject([
      {
        title: 'Chor',
        body: expect.stringMatching(/^Not taking place: .*11.*25.*9.* and 3 more$/),
      },
    ]);
  });
});

test('a monthly date that moves to another weekday is listed once, and uploaded rules go on', async () => {
  await run(calendar(choir('RRULE:FREQ=MONTHLY;BYDAY=1FR')));
  await attend('07-02');
  await run(calendar(choir('DTSTART:20270615T190000', 'RRULE:FREQ=MONTHLY;BYDAY=3TU')));
  expect(await days()).toBe('06-15 07-20 08-17');
  expect([await attended(), heard()]).toEqual([['07-20 19:00 Chor'], ['moved']]);
  server.clock.advance(60 * DAY);
  await refreshDueSources.run(server.ctx, null);
  expect(await days()).toBe('08-17 09-21 10-19');
});

describe('a table', () => {
  const [jazz, reading] = ['Jaznacht;11.6.27;20:00;Merzig', 'Lesung;18.6.27;20:00;Merzig'];

  test.each([
    ['Jaznacht;12.6.27;20:00;Merzig', '06-12 20:00 Jaznacht', ['moved']],
    ['Jazznacht;11.6.27;20:00;Merzig', '06-11 20:00 Jazznacht', []],
    ['Jazznachtt;11.6.27;20:00;Merzig', '06-11 20:00 Jazznachtt', []],
    ['Jazznacht;12.6.27;20:00;Merzig', '06-12 20:00 Jazznacht', ['moved']],
    [`${jazz};verschoben\nJaznacht;20.7.27;20:00;Merzig`, '07-20 20:00 Jaznacht', ['moved']],
    ['Jaznacht;11.6.27;20:00;Wadern', '06-11 20:00 Jaznacht', ['moved']],
    [`${jazz};abgesagt wegen Krankheit`, null, ['cancelled']],
    [`${jazz};fällt leider aus`, null, ['cancelled']],
    [`ABGESAGT: ${jazz}`, null, ['cancelled']],
    [`${jazz};verschoben auf den Herbst`, null, ['cancelled']],
    ['Kinoabend;11.6.27;20:00;Merzig', null, ['withdrawn']],
  ])('whose row becomes %s', async (row, label, notices) => {
    await run(table(jazz, reading));
    await attend('06-11');
    await run(table(row, reading));
    expect([await attended(), heard()]).toEqual([label ? [label] : [], notices]);
    expect((await labels()).filter((each) => /Jaz/.test(each))).toEqual(label ? [label] : []);
  });

  test('that drops a row withdraws its event, which returns whole', async () => {
    await run(table(jazz, reading));
    const { id, chatChannelId } = await attend('06-11');
    await run(table(reading));
    expect((await mara.get('/events?q=Jaznacht')).items).toEqual([]);
    expect((await mara.get('/activity')).items).toMatchObject([
      { title: 'No longer listed: Jaznacht' },
    ]);
    await run(table(jazz, reading));
    expect(await mara.get(`/events/${id}`)).toMatchObject({
      status: 'active',
      myAnswer: 'going',
      chatChannelId,
    });
    expect(heard()).toEqual(['withdrawn', 'revived']);
  });

  test('speaks only for its months, and not for what runs or could not be read', async () => {
    await run(table(jazz, reading, 'Kunst;1.5.-30.6.2027;;Merzig', 'Markt;30.6.27;8:00;Merzig'));
    expect(nonZero(await run(table('Markt;1.7.27;8:00;Merzig')))).toEqual({ created: 1 });
    const report = await run(table(jazz, 'Lesung;bald;20:00;Merzig', 'Markt;30.6.27;8:00;Merzig'));
    expect(nonZero(report)).toEqual({ unchanged: 2, refused: 1 });
  });

  test('moves a row out of a month that it then no longer covers', async () => {
    await run(table(jazz, 'Markt;1.7.27;8:00;Merzig'));
    await attend('07-01');
    await run(table(jazz, 'Markt;30.6.27;8:00;Merzig'));
    expect([await days(), await attended()]).toEqual(['06-11 06-30', ['06-30 08:00 Markt']]);
  });

  test('that moves a row onto the same event of another source has the desk ask, once', async () => {
    const [later, laterStill] = ['20:00', '20:30'].map((time) => `Jaznacht;12.6.27;${time};Merzig`);
    await run(table(jazz));
    await run(table(later), { source: 'Halle' });
    for (const row of [later, laterStill]) await run(table(row));
    await run(table(laterStill), { source: 'Halle' });
    expect((await (await server.curator()).get('/curation/tasks')).doubles).toHaveLength(1);
  });

  test('under a new file name belongs to the source that has its events', async () => {
    await importFile(server, table(jazz, reading), { fileName: 'Programm.csv' });
    const report = await importFile(server, table(jazz, reading.replace('18', '19')), {
      fileName: 'Juni final.csv',
    });
    expect([report.source, nonZero(report)]).toEqual(['Programm', { updated: 1, unchanged: 1 }]);
  });

  // Of no category, or they would lend theirs to the misspelt title.
  const meetings = (month) =>
    [12, 13, 14, 15, 16].map((day) => `Termin ${day};${day}.${month}.27;20:00;Wadern`);
  const movedReading = reading.replace('18', '19');

  test.each([
    ['gains', [], meetings(8), { created: 5 }],
    ['loses', meetings(8), [], {}],
  ])('under a new file name still does if it %s whole months', async (_, before, after, counts) => {
    await importFile(server, table(jazz, reading, ...before), { fileName: 'Programm.csv' });
    const report = await importFile(server, table(jazz, movedReading, ...after), {
      fileName: 'Neu.csv',
    });
    expect([report.source, nonZero(report)]).toEqual([
      'Programm',
      { updated: 1, unchanged: 1, ...counts },
    ]);
  });

  test('under a new file name that may as well be a wider programme needs its source named', async () => {
    await run(table(jazz, reading));
    const grown = table(jazz, movedReading, ...meetings(6));
    await expect(importFile(server, grown, { fileName: 'Neu.csv' })).rejects.toMatchObject({
      reason: { code: 'whichSource', value: source },
    });
    const elsewhere = await previewFile(
      await server.curator(),
      grown.replaceAll('Merzig', 'Lebach'),
      { fileName: 'Lebach.csv' },
    );
    expect(elsewhere.report.source).toBe('Lebach');
    expect(nonZero(await run(grown))).toEqual({ created: 5, updated: 1, unchanged: 1 });
  });

  test('tells the curator each time which rows leave open whether they take place', async () => {
    await run(table(jazz, 'Lesung fällt aus;18.6.27;20:00;Merzig'));
    const file = table(`VERLEGT: ${jazz}`, 'Lesung fällt aus;18.6.27;20:00;Merzig');
    for (const { remarks } of [await run(file), await run(file)])
      expect(remarks).toEqual([{ code: 'unclearTitles', value: 'Jaznacht; Lesung fällt aus' }]);
    expect(await days()).toBe('06-18');
  });
});

test.each([
  ['are new at every fetch', () => crypto.randomUUID()],
  ['number the rows', (index) => `event-${index + 1}@example.org`],
])('UIDs that %s neither double an event nor move an answer', async (_, uidOf) => {
  const feed = (...titles) =>
    calendar(
      ...titles.map((title, index) =>
        entry(uidOf(index), `SUMMARY:${title}`, `DTSTART:202706${10 + title.length}T200000`),
      ),
    );
  await run(feed('Jazz', 'Lesung', 'Kinoabend'));
  await attend('06-16');
  expect(nonZero(await run(feed('Lesung', 'Kinoabend', 'Tanz in den Juli')))).toEqual({
    created: 1,
    unchanged: 2,
    left: 1,
  });
  expect([await attended(), heard()]).toEqual([['06-16 20:00 Lesung'], []]);
  await run(feed('Vortrag', 'Kinoabend', 'Tanz in den Juli'));
  expect([await attended(), heard()]).toEqual([[], ['withdrawn']]);
});
