import { comingOccurrences } from '@debei/core/recurrence';
import { addDays, atLocal } from '@debei/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fileText } from '../file-text';
import { readCalendar } from './calendar';

const NOW = '2027-03-01T11:00:00.000Z';
const entry = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
const probe = (...lines) => entry('UID:probe', 'SUMMARY:Chorprobe', ...lines);
const calendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR'].join('\r\n');
const read = (...parts) => readCalendar(calendar(...parts), NOW);
const startsOf = ({ rows }) =>
  rows
    .flatMap((row) => [row, ...(row.moved ?? [])])
    .filter((row) => !row.cancelled)
    .flatMap((row) => comingOccurrences(row, NOW).map(({ startAt }) => startAt.slice(5, 16)))
    .sort();
const reasonsOf = ({ rejections }) =>
  rejections.map(({ outcome, reason }) => `${outcome} ${reason.code}`);

describe('zones', () => {
  test.each([
    [':20270611T190000', '17:00'],
    [':20270611T190000Z', '19:00'],
    [';TZID=Europe/Berlin:20270611T190000', '17:00'],
    [';TZID=America/New_York:20270611T190000', '23:00'],
    [';TZID=W. Europe Standard Time:20270611T190000', '17:00'],
    [';TZID=GMT Standard Time:20270611T190000', '18:00'],
    [';TZID="+01:00":20270611T190000', '18:00'],
    [';TZID=UTC-0330:20270611T190000', '22:30'],
    [';TZID=/example.org/2005_1/Europe/London:20270611T190000', '18:00'],
  ])('DTSTART%s is %sZ', async (start, time) => {
    expect(startsOf(await read(probe(`DTSTART${start}`)))).toEqual([`06-11T${time}`]);
  });

  test('a name of the file’s own is read from its definition, wherever that stands', async () => {
    const observance = (name, from, to, month) =>
      `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${name}`;
    const reading = await read(
      probe('DTSTART;TZID=Vereinszeit:20270323T190000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
      'BEGIN:VTIMEZONE\nTZID:Vereinszeit',
      observance('STANDARD', '+0200', '+0100', 10),
      observance('DAYLIGHT', '+0100', '+0200', 3),
      'END:VTIMEZONE',
    );
    expect(startsOf(reading)).toEqual(['03-23T18:00', '03-30T17:00']);
    expect(reading.rows).toMatchObject([{ recurrence: 'weekly' }]);
  });

  test('an unknown zone is refused, not guessed', async () => {
    expect(reasonsOf(await read(probe('DTSTART;TZID=Mars:20270611T190000')))).toEqual([
      'refused unknownZone',
    ]);
  });
});

describe('ends', () => {
  test.each([
    [['DTSTART:20270611T190000Z', 'DTEND:20270611T190000Z'], null, false],
    [['DTSTART:20270611T190000Z', 'DURATION:PT90M'], '2027-06-11T20:30:00.000Z', false],
    [['DTSTART:20270611T190000', 'DTEND:20270611T190000Z'], '2027-06-11T19:00:00.000Z', false],
    [['DTSTART;VALUE=DATE:20270328'], '2027-03-28T22:00:00.000Z', true],
    [['DTSTART:20270611', 'DTEND:20270613'], '2027-06-12T22:00:00.000Z', true],
  ])('%j ends at %s', async (lines, endAt, allDay) => {
    expect((await read(probe(...lines))).rows).toMatchObject([{ endAt, allDay }]);
  });
});

describe('series', () => {
  const tuesday = 'DTSTART;TZID=Europe/Berlin:20270316T190000';

  test('a plain weekly rule is one event, with its excluded, moved and cancelled dates', async () => {
    const reading = await read(
      entry('UID:probe', 'RECURRENCE-ID:20270330T170000Z', 'DTSTART:20270331T180000Z'),
      probe(
        tuesday,
        'RRULE:FREQ=WEEKLY;BYDAY=TU;UNTIL=20270413T170000Z',
        'EXDATE;VALUE=DATE:20270323',
      ),
      entry('UID:probe', 'RECURRENCE-ID;TZID=Europe/Berlin:20270406T190000', 'STATUS:CANCELLED'),
    );
    expect(startsOf(reading)).toEqual(['03-16T18:00', '03-31T18:00', '04-13T17:00']);
    expect(reading.rows).toMatchObject([
      {
        recurrenceUntil: '2027-04-14',
        skippedDates: ['2027-03-23', '2027-03-30', '2027-04-06'],
        moved: [{ title: 'Chorprobe', seriesDate: '2027-03-30T17:00:00.000Z' }],
      },
    ]);
  });

  test('a weekly rule in UTC becomes single events, since its Berlin time changes', async () => {
    const reading = await read(probe('DTSTART:20270323T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'));
    expect(startsOf(reading)).toEqual(['03-23T18:00', '03-30T18:00']);
    expect(reading.rows).toHaveLength(2);
  });

  test.each([
    [['RRULE:FREQ=MONTHLY;BYDAY=3TU'], ['03-16T18:00', '04-20T17:00', '05-18T17:00']],
    [['RRULE:FREQ=MONTHLY;BYDAY=TU;BYSETPOS=3;COUNT=2'], ['03-16T18:00', '04-20T17:00']],
    [
      ['RRULE:FREQ=WEEKLY;BYDAY=TU,TH;COUNT=3', 'EXDATE:20270318T180000Z'],
      ['03-16T18:00', '03-23T18:00'],
    ],
    [
      ['RDATE:20270401T100000Z', 'RDATE;VALUE=PERIOD:20270402T100000Z/PT1H'],
      ['03-16T18:00', '04-01T10:00', '04-02T10:00'],
    ],
  ])('%j gives its dates of the next 12 weeks', async (lines, starts) => {
    expect(startsOf(await read(probe(tuesday, ...lines)))).toEqual(starts);
  });

  test('a rule keeps its rhythm however long ago it began', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 30 }), fc.nat(300), async (interval, periods) => {
        const first = addDays('2027-03-01', -interval * periods).replaceAll('-', '');
        const { rows } = await read(
          probe(`DTSTART:${first}T190000`, `RRULE:FREQ=DAILY;INTERVAL=${interval}`),
        );
        expect(rows.map((row) => row.startAt)).toEqual(
          Array.from({ length: Math.ceil(84 / interval) }, (_, index) =>
            atLocal(addDays('2027-03-01', index * interval), '19:00'),
          ),
        );
      }),
    ));

  test.each([
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'skipped noComingDates'],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'skipped noComingDates'],
    ['FREQ=DAILY;COUNT=3', 'skipped past'],
    ['FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO', 'refused badRule'],
    ['FREQ=SECONDLY', 'refused badRule'],
    ['FREQ=SECONDLY;BYMONTH=12', 'refused badRule'],
    ['FREQ=SOMETIMES', 'refused badEntry'],
  ])('%s comes to an end: %s', async (rule, outcome) => {
    expect(reasonsOf(await read(probe('DTSTART:20250203T190000', `RRULE:${rule}`)))).toEqual([
      outcome,
    ]);
  });

  test('rules that give more than 20,000 events refuse the file', async () => {
    const hourly = entry('SUMMARY:Führung', 'DTSTART:20270302T000000', 'RRULE:FREQ=HOURLY');
    await expect(read(...Array(11).fill(hourly))).rejects.toMatchObject({
      reason: { code: 'tooManyRows' },
    });
  });
});

describe('entries', () => {
  const start = 'DTSTART:20270611T190000';

  test('a broken, private or outdated entry is named by its line, and the others are read', async () => {
    const reading = await read(
      entry('SUMMARY:Kaputt', 'DTSTART:20270231T190000'),
      entry('SUMMARY:Vorstand', start, 'CLASS:PRIVATE'),
      entry('SUMMARY:Rückwärts', start, 'DTEND:20270611T180000'),
      entry(start),
      probe(start, 'SEQUENCE:2'),
      probe('DTSTART:20270612T190000', 'SEQUENCE:1'),
    );
    expect(startsOf(reading)).toEqual(['06-11T17:00']);
    expect(
      Object.fromEntries(reading.rejections.map(({ row, reason }) => [row, reason.code])),
    ).toEqual({
      3: 'badEntry',
      7: 'private',
      12: 'endBeforeStart',
      17: 'missing',
      26: 'duplicate',
    });
  });

  test.each([
    [
      '<p>Jazz &amp\\; Wein</p><script>alert(1)</script><p>Eintritt <b>frei</b></p>',
      'Jazz & Wein\n\nEintritt frei',
    ],
    ['Eins\\n<a href="https://example.org/">Karten</a>', 'Eins\nKarten (https://example.org/)'],
    ['<a href="https://example.com/url?q=example.org">www.example.org</a>', 'www.example.org'],
    [
      'Kinder <12 frei\\, Fragen an <info@example.org>',
      'Kinder <12 frei, Fragen an <info@example.org>',
    ],
  ])('the description %s becomes text', async (written, description) => {
    expect((await read(probe(start, `DESCRIPTION:${written}`))).rows).toMatchObject([
      { description },
    ]);
  });

  test('long text is shortened and a script is no link; both are reported', async () => {
    const { rows } = await read(
      entry(`SUMMARY:${'🎷'.repeat(81)}`, start, 'URL:javascript:alert(1)'),
    );
    expect(rows).toMatchObject([
      {
        title: `${'🎷'.repeat(79)}…`,
        link: null,
        remarks: [{ code: 'shortened', field: 'title' }, { code: 'badLink' }],
      },
    ]);
  });

  test('a line may be folded in the middle of an umlaut', async () => {
    const bytes = Buffer.from(calendar(entry('SUMMARY:B\xc3\r\n \xbchne', start)), 'latin1');
    expect((await readCalendar(fileText(bytes), NOW)).rows).toMatchObject([{ title: 'Bühne' }]);
  });

  test('a download that broke off is refused whole', async () => {
    await expect(readCalendar(calendar(probe(start)).slice(0, -20), NOW)).rejects.toMatchObject({
      reason: { code: 'cutOff' },
    });
  });
});
