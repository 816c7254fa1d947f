import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { concertTable, previewFile } from '../support/imports';
import { startServer } from '../support/test-server';

test('two processes that import one file at once create each event once', async ({
  onTestFinished,
}) => {
  const first = await startServer();
  onTestFinished(first.close);
  const second = await startServer({ database: first.database });
  onTestFinished(second.close);
  const { token } = await first.curator();
  const clients = [first, second].map(({ url }) => createClient(url, token));
  const runs = await Promise.all(
    clients.map((client) =>
      previewFile(client, concertTable(600, '2027-06-02'), { source: 'Stadt' }),
    ),
  );
  for (const [index, { id }] of runs.entries()) {
    expect(await clients[1 - index].post(`/imports/${id}/confirm`)).toMatchObject({
      state: 'running',
    });
  }
  await Promise.all([first.runJobs(), second.runJobs()]);
  const done = await Promise.all(runs.map(({ id }, index) => clients[index].get(`/imports/${id}`)));
  expect(done.map(({ percent, report }) => [percent, report.counts.created]).sort()).toEqual([
    [100, 0],
    [100, 600],
  ]);
  expect(await first.database.query('select from events')).toHaveLength(600);
});
