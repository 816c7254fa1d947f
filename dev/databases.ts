/** Development and tests make databases of their own, so that test logins never reach a real one. */
import { CommandError } from '@debei/server/platform/command';
import { unreachable } from '@debei/server/postgres';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';

function localServer(): string {
  // Debian and Ubuntu let the system user in without a password only through the socket.
  const socket = existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`) ? `?host=${DEBIAN_SOCKETS}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres${socket}`;
}

/** The address of a database on the server that DATABASE_URL names, or on the local one. */
function databaseUrl(name: string): string {
  const address = process.env.DATABASE_URL || localServer();
  if (!URL.canParse(address))
    throw new CommandError('DATABASE_URL must be an address like postgres://user@localhost');
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: unknown) => {
    throw unreachable(error);
  });
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Makes the database unless it exists, and gives its address. */
export async function createDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`)
      .catch(({ message }: Error) => {
        throw new CommandError(
          `The user in DATABASE_URL cannot create the database ${name}: ${message}`,
        );
      });
  });
  return databaseUrl(name);
}

export const dropDatabase = (name: string): Promise<void> =>
  administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
