/** Frequent queries give an event as JSON, in which PostgreSQL spells instants in its own zone. */
import { daySpan } from '@debei/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { at, START } from '../support/clock';
import { createTestDatabase } from '../support/database';
import { startServer } from '../support/test-server';

test('every query reads the same event from a database that is not in UTC', async () => {
  const database = await createTestDatabase();
  const name = new URL(database.url).pathname.slice(1);
  await database.query(`alter database ${name} set timezone = 'America/St_Johns'`);
  const server = await startServer({ database });
  onTestFinished(() => server.close().then(database.drop));

  const { id: hostId } = await server.member('Mara');
  const event = await server.publicEvent({
    hostId,
    description: 'Bring "boots"',
    startAt: at('2027-06-08 00:30'),
    endAt: at('2027-06-08 02:00'),
    lat: 49.234567891234,
    lng: 7,
    recurrence: 'weekly',
    recurrenceUntil: '2027-07-01',
    skippedDates: ['2027-06-15'],
    askedFor: '2027-06-08',
    status: 'cancelled',
    cancelledAt: '2027-01-01T00:00:00.120Z',
    nudgedAt: '2027-06-01T00:00:00.001Z',
  });
  const { events, ties, catalogue, calendar } = server.stores;
  for (const found of [
    await events.byIds([event.id]),
    await events.lock([event.id]),
    await events.lockByChannel(event.chatChannelId),
    await ties.withEvents(hostId, [event.id]),
    await catalogue.events([event.id], START),
  ])
    expect(found).toMatchObject([event]);
  const { plans } = await calendar.involvement(hostId, daySpan('2027-06-08'));
  expect([{ ...event, hostName: 'Mara', ties: plans[0].ties }]).toMatchObject(plans);
  // A new instant has to be given a value above, so that its spelling is checked too.
  expect(Object.keys(event).filter((key) => key.endsWith('At') && !event[key])).toEqual([]);
});
