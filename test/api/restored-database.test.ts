import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/test-server';
import { useServer } from '../support/use-server';

const server = useServer();

test("another PostgreSQL server's transaction ids do not count as changes for ever", async () => {
  const [member, event] = [await server.member(), await server.publicEvent()];
  await member.post(`/events/${event.id}/rsvp`, { answer: 'going' });
  await member.patch('/me', { displayName: 'Nele' });
  const { database } = server;
  const tables = await database.query(
    `select table_name as name from information_schema.columns where data_type = 'xid8' and table_schema = 'public'`,
  );
  for (const { name } of tables)
    await database.query(`update "${name}" set "changedBy" = '900000000000'`);
  const { rsvps } = server.ctx.stores;
  const news = async () => rsvps.news((await rsvps.news(null, [])).mark, []);
  expect(await news()).toMatchObject({ changedEventIds: [event.id], changedUserIds: [member.id] });

  onTestFinished((await startServer({ database })).close);
  expect(await news()).toMatchObject({ changedEventIds: [], changedUserIds: [] });
});
