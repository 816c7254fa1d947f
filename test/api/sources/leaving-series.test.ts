import { DAY } from '@debei/core/time';
import { beforeEach, expect, test } from 'vitest';
import { say, textsOf } from '../../support/chat';
import { calendar, clearSources, datesOf, entry, importFile, nonZero } from '../../support/imports';
import { useServer } from '../../support/use-server';

const server = useServer();
const source = 'Verein';
const run = (...entries) => importFile(server, calendar(...entries), { source });
const choir = (...lines) =>
  entry('chor', ...lines, 'SUMMARY:Chor', 'DTSTART:20270604T190000', 'LOCATION:Merzig');
const [weekly, fortnightly] = [choir('RRULE:FREQ=WEEKLY'), choir('RRULE:FREQ=WEEKLY;INTERVAL=2')];
const dateOn = async (day) =>
  (await datesOf(server, source)).find(({ label }) => label.startsWith(day));

let mara, series;
beforeEach(async () => {
  await clearSources(server);
  mara = await server.member('Mara');
  await run(weekly);
  series = await dateOn('06-04');
});

test.each([0, 5])(
  'a series that turns fortnightly on its day %i is no longer listed as weekly',
  async (days) => {
    await mara.post(`/events/${series.id}/rsvp`, { answer: 'going' });
    server.clock.advance(days * DAY);
    await run(fortnightly);
    const { items } = await mara.get('/events?q=Chor');
    expect(new Set(items.map(({ recurrence, myAnswer }) => `${recurrence} ${myAnswer}`))).toEqual(
      new Set(['none going']),
    );
    expect(await datesOf(server, source)).toHaveLength(6);
    expect(nonZero(await run(fortnightly))).toEqual({ unchanged: 6 });
    await run(weekly);
    expect(await datesOf(server, source)).toHaveLength(12);
  },
);

test('a series that turns fortnightly from a later date on is weekly until then', async () => {
  await run(
    choir('RRULE:FREQ=WEEKLY;UNTIL=20270612'),
    choir('DTSTART:20270618T190000', 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3').replace('chor', 'neu'),
  );
  expect((await datesOf(server, source)).map(({ recurrence }) => recurrence).join(' ')).toBe(
    'weekly weekly none none none',
  );
});

test.each([
  ['a new rhythm', [fortnightly]],
  [
    'a title of its own',
    [weekly, choir('RECURRENCE-ID:20270618T190000', 'DTSTART:20270618T190000', 'SUMMARY:Chorfest')],
  ],
])(
  'a date that leaves for %s keeps its guests, and points to the chat that they had',
  async (_, entries) => {
    const [jonas, occurrenceDate] = [await server.member('Jonas'), '2027-06-18'];
    await mara.post(`/events/${series.id}/rsvp`, { answer: 'going', occurrenceDate });
    await say(mara, { channelId: series.chatChannelId }, 'Ich fahre');
    await server.write(({ stores, now }) =>
      stores.guests.add([
        {
          eventId: series.id,
          userId: jonas.id,
          status: 'invited',
          inviterId: mara.id,
          occurrenceDate,
          createdAt: now,
        },
      ]),
    );
    await run(...entries);
    await server.runJobs();

    const { id } = await dateOn('06-18');
    const chatOf = async (eventId) =>
      textsOf((await mara.get(`/events/${eventId}/messages`)).items);
    expect(await chatOf(id)).toEqual([expect.stringContaining('zur Reihe „Chor“')]);
    expect(await chatOf(series.id)).toContain('Ich fahre');
    expect((await mara.get('/chats')).items).toContainEqual(
      expect.objectContaining({ eventId: series.id, access: 'write' }),
    );
    expect(await server.stores.guests.current([id])).toMatchObject([
      { userId: jonas.id, occurrenceDate: null },
    ]);
  },
);

test('its dates keep what a curator gave the series', async () => {
  const [event] = await server.stores.events.byIds([series.id]);
  const curated = {
    title: 'Offenes Singen',
    category: 'culture',
    categoryInferred: false,
    recommended: true,
  };
  await server.write(({ stores }) => stores.events.replace([{ ...event, ...curated }]));
  await run(fortnightly);
  await run(fortnightly);
  expect(await dateOn('06-18')).toMatchObject({ ...curated, recurrence: 'none' });
});

test('its dates stay deleted if a curator deleted the series', async () => {
  await server.stores.events.remove([series.id]);
  await run(fortnightly);
  expect(nonZero(await run(fortnightly))).toEqual({ skipped: 6 });
});
