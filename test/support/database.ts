import { createDatabase, dropDatabase } from '@debei/dev/databases';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** An empty database of the test's own. */
export async function createTestDatabase() {
  const name = `debei_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name);
  return {
    url,
    drop: () => dropDatabase(name),
    async query(text: string, values?: unknown[]) {
      const client = new pg.Client(url);
      await client.connect();
      try {
        return (await client.query(text, values)).rows;
      } finally {
        await client.end();
      }
    },
  };
}
export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
