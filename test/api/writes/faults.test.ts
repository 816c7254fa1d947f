import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { useServer } from '../../support/use-server';
import { circleOf, NOTIFYING } from './actions';

/** Jobs go to the real queue, where nobody takes them. */
const server = useServer({
  realJobs: true,
  parts: { jobs: { start: async () => {}, stop: async () => {} } },
});

let observer: pg.Client;
let dumpAll: string;
beforeAll(async () => {
  await (observer = new pg.Client(server.database.url)).connect();
  // An attempt counts against a rate limit even if it fails.
  const { rows } = await observer.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
  );
  dumpAll = [...rows.map(({ tablename }) => `"${tablename}"`), 'graphile_worker.jobs']
    .map(
      (table) =>
        `select '${table}' as name, array(select whole::text from ${table} whole order by 1)::text as rows`,
    )
    .join(' union all ');
});
afterAll(() => observer.end());

const everything = async () =>
  Object.fromEntries((await observer.query(dumpAll)).rows.map(({ name, rows }) => [name, rows]));

/** Has the connection drop at a statement of the write. Gives that statement, if it came that far. */
async function failAt(step: number, act: () => Promise<unknown>) {
  const { query } = pg.Client.prototype;
  let [writer, steps, failed] = [null, 0, undefined];
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    if (args[0].text?.startsWith('start transaction')) writer ??= this.processID;
    if (this.processID !== writer || steps++ !== step) return query.apply(this, args);
    failed = args[0].text;
    return Promise.reject(new Error('Connection terminated unexpectedly'));
  });
  await expect(act().finally(() => spy.mockRestore())).rejects.toThrow(/503|Connection terminated/);
  return failed;
}

test.each(Object.entries(NOTIFYING))(
  '%s saves nothing if any step fails, and else queues its notices too',
  async (_, arrange) => {
    const act = await arrange(await circleOf(server, 2));
    const before = await everything();
    for (let step = 0, statement = ''; statement !== 'commit'; step++) {
      statement = await failAt(step, act);
      expect(await everything(), statement).toEqual(before);
    }

    // Nothing works after the commit, as if the process had died there.
    const { transaction } = server.ctx;
    const dying = vi.spyOn(server.ctx, 'transaction').mockImplementation(async (work) => {
      await transaction(work);
      throw new Error('Connection terminated unexpectedly');
    });
    await expect(act().finally(() => dying.mockRestore())).rejects.toThrow();
    expect((await everything())['graphile_worker.jobs']).not.toEqual(
      before['graphile_worker.jobs'],
    );
  },
);

test('the database refuses a change outside a write', async () => {
  const { id } = await server.member();
  await expect(server.ctx.stores.users.update(id, { role: 'curator' })).rejects.toThrow(
    /read-only/,
  );
});
