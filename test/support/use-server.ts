import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { START } from './clock';
import { startServer, type ServerOptions, type TestServer } from './test-server';

/** One server for the enclosing suite. Its fields are there from the first test on. */
export function useServer(options: ServerOptions = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.close());
  return server;
}

/** Runs a suite against PostgreSQL and again against the in-memory API. */
export function describeApi(
  name: string,
  suite: (server: TestServer) => void,
  options: ServerOptions = {},
) {
  describe.each(['postgres', 'memory'] as const)(`${name} (%s)`, (backend) =>
    suite(useServer({ ...options, backend })),
  );
}
