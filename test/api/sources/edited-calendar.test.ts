import { answersOn } from '@debei/core/answers';
import { addDays, DAY } from '@debei/core/time';
import { decideSource } from '@debei/server/features/imports/sources/service';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { START } from '../../support/clock';
import { calendar, clearSources, datesOf, entry, importFile } from '../../support/imports';
import { useServer } from '../../support/use-server';

const server = useServer({ backend: 'memory' });

const RULES = [
  '',
  'WEEKLY',
  'WEEKLY',
  'WEEKLY;COUNT=5',
  'WEEKLY;UNTIL=20270720',
  'WEEKLY;BYDAY=TU,FR',
  'WEEKLY;INTERVAL=2',
  'MONTHLY',
];
const week = fc.nat(6);
const hour = fc.constantFrom(18, 20);
const town = fc.constantFrom('Merzig', 'Wadern');
const changed = fc.record({
  week,
  by: fc.integer({ min: -2, max: 2 }),
  hour,
  town,
  as: fc.constantFrom('moved', 'moved', 'cancelled', 'retitled', 'onward'),
});
const FIELDS = {
  isListed: fc.constantFrom(true, true, true, false),
  isCancelled: fc.constantFrom(false, false, false, true),
  first: fc.nat(20),
  hour,
  town,
  rule: fc.constantFrom(...RULES),
  excluded: fc.array(week, { maxLength: 2 }),
  added: fc.array(fc.nat(50), { maxLength: 2 }),
  changed: fc.uniqueArray(changed, { maxLength: 2, selector: (each) => each.week }),
};
const edit = fc.record({
  of: fc.nat(1),
  daysLater: fc.constantFrom(0, 0, 3, 8),
  fields: fc.oneof(...Object.entries(FIELDS).map(([name, value]) => fc.record({ [name]: value }))),
});

const stamp = (days, at) => `${addDays('2027-05-25', days).replaceAll('-', '')}T${at}0000`;

function entriesOf(plan, title) {
  if (!plan.isListed) return [];
  const inWeek = (number) => stamp(plan.first + 7 * number, plan.hour);
  const lines = (...all) => entry(title, ...all.flat().filter(Boolean));
  return [
    lines(
      `SUMMARY:${title}`,
      `DTSTART:${inWeek(0)}`,
      `LOCATION:${plan.town}`,
      plan.rule && `RRULE:FREQ=${plan.rule}`,
      plan.isCancelled && 'STATUS:CANCELLED',
      plan.excluded.map((number) => `EXDATE:${inWeek(number)}`),
      plan.added.map((days) => `RDATE:${stamp(days, plan.hour)}`),
    ),
    ...plan.changed.map((date) =>
      lines(
        `RECURRENCE-ID${date.as === 'onward' ? ';RANGE=THISANDFUTURE' : ''}:${inWeek(date.week)}`,
        `DTSTART:${stamp(plan.first + 7 * date.week + date.by, date.hour)}`,
        `LOCATION:${date.town}`,
        date.as === 'cancelled' && 'STATUS:CANCELLED',
        date.as === 'retitled' && `SUMMARY:${title} mit Gästen`,
      ),
    ),
  ];
}

/** The first and the last entry make each version speak for the whole year. */
const fileOf = ([choir, market]) =>
  calendar(
    entry('first', 'SUMMARY:Neujahr', 'DTSTART:20270101'),
    ...entriesOf(choir, 'Chor'),
    ...entriesOf(market, 'Markt'),
    entry('last', 'SUMMARY:Silvester', 'DTSTART:20271231'),
  );

const source = 'Verein';
const listed = async () =>
  (await datesOf(server, source)).map((date) => ({ ...date, label: `${date.label} ${date.town}` }));

test('however a calendar was edited, its listing is that of its last version, and answers stay on their dates', async () => {
  const [mara, curator] = [await server.member(), await server.curator()];
  const plans = fc.tuple(fc.record(FIELDS), fc.record(FIELDS));
  await fc.assert(
    fc.asyncProperty(
      plans,
      fc.array(edit, { minLength: 1, maxLength: 6 }),
      async (start, edits) => {
        server.clock.set(START);
        await clearSources(server);
        const version = [...start] as typeof start;
        await importFile(server, fileOf(version), { source });

        for (const { of, daysLater, fields } of edits) {
          const said = (await listed()).map((date, index) => ({
            ...date,
            answer: ['going', 'maybe', 'no'][index % 3],
          }));
          await server.write((tx) =>
            tx.stores.answers.put(
              said.map(({ id, recurrence, occurrenceDate, answer }) => ({
                eventId: id,
                userId: mara.id,
                answer,
                occurrenceDate: recurrence === 'weekly' ? occurrenceDate : null,
              })),
            ),
          );
          server.clock.advance(daysLater * DAY);
          version[of] = { ...version[of], ...fields };
          await importFile(server, fileOf(version), { source });
          const [{ id: sourceId }] = await server.stores.sources.all();
          await decideSource(server.ctx, curator, sourceId, { decision: 'withdraw' });

          for (const { id, occurrenceDate, label } of await listed()) {
            const before = said.find((date) => date.label === label);
            const answers = answersOn(await server.stores.answers.ofEvents([id]), occurrenceDate);
            if (before) expect(answers.get(mara.id), label).toBe(before.answer);
          }
        }

        const { counts } = await importFile(server, fileOf(version), { source });
        expect(counts).toMatchObject({ created: 0, updated: 0, cancelled: 0, left: 0 });
        const stepByStep = (await listed()).map(({ label }) => label).sort();
        await clearSources(server);
        await importFile(server, fileOf(version), { source });
        expect(stepByStep).toEqual((await listed()).map(({ label }) => label).sort());
      },
    ),
    { numRuns: 70 },
  );
});

test('a new weekday that is over this week takes answers and invitations on, and leaves none in the past', async () => {
  const [mara, jonas] = [await server.member(), await server.member()];
  await server.befriend(mara, jonas);
  await clearSources(server);
  const plan = { isListed: true, hour: 18, town: 'Wadern', rule: 'WEEKLY', added: [], changed: [] };
  const importFrom = (first) =>
    importFile(server, fileOf([{ ...plan, first, excluded: [2, 4] }, {}]), { source });
  await importFrom(16);
  const [{ id }] = await listed();
  const occurrenceDate = '2027-06-17';
  await mara.post(`/events/${id}/rsvp`, { answer: 'going', occurrenceDate });
  await mara.post(`/events/${id}/guests`, { inviteeIds: [jonas.id], occurrenceDate });
  server.clock.advance(16 * DAY);
  const notices = server.watchNotices();
  await importFrom(20);

  const nextMonday = [{ occurrenceDate: '2027-06-21' }];
  expect(await server.stores.answers.ofEvents([id])).toMatchObject(nextMonday);
  expect(await server.stores.guests.ofEvents([id])).toMatchObject(nextMonday);
  expect(notices().flatMap(({ userIds }) => userIds)).toEqual([mara.id, jonas.id]);
});
