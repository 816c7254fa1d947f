import { createGuardedClient } from '@debei/server/platform/outgoing/guarded-client';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { startLoopback } from '../support/loopback';

/** A server of the test's own, and a client that may reach only that one. */
async function site(listener = (_request, response) => void response.end('Hello')) {
  const requests = [];
  const server = await startLoopback((request, response) => {
    requests.push(request);
    listener(request, response);
  });
  onTestFinished(server.close);
  const host = `127.0.0.1:${server.port}`;
  return { ...server, host, requests, http: createGuardedClient({ FETCH_ALLOW_HOSTS: [host] }) };
}
const redirectTo = (location) => (_request, response) =>
  void response.writeHead(302, { location }).end();
const reasonOf = (reply) => reply.then(expect.unreachable, ({ reason }) => reason);

test('gives the status, headers, final address and unpacked bytes, and asks conditionally', async () => {
  const { http, url } = await site((request, response) => {
    if (request.url === '/old') redirectTo('new?v=2')(request, response);
    else if (request.headers['if-none-match'] === '"1"') response.writeHead(304).end();
    else response.writeHead(200, { etag: '"1"', 'content-encoding': 'gzip' }).end(gzipSync('Grüß'));
  });
  const reply = await http(`${url}/old`);
  expect(reply).toMatchObject({ status: 200, url: `${url}/new?v=2`, bytes: Buffer.from('Grüß') });
  const headers = { 'if-none-match': reply.headers.get('etag') };
  expect(await http(`${url}/old`, { headers })).toMatchObject({ status: 304 });
  expect(await http(`${url}/old`, { redirects: 0 })).toMatchObject({ status: 302 });
  expect(await http(`${url}/old`, { method: 'POST' })).toMatchObject({ status: 302 });
});

test('does not connect to an unlisted inner server, by number, by name or by redirect', async () => {
  const inner = await site();
  for (const address of [inner.url, `http://localhost:${inner.port}`]) {
    const { http, url } = await site(redirectTo(address));
    expect(await reasonOf(http(address))).toBe('not_public');
    expect(await reasonOf(http(url))).toBe('not_public');
  }
  expect(inner.requests).toEqual([]);
});

test('a password in the address goes to that server alone', async () => {
  const other = await site();
  const first = await site(redirectTo(other.url));
  const http = createGuardedClient({ FETCH_ALLOW_HOSTS: [first.host, other.host] });
  await http(`http://desk:s%40cret@${first.host}/`);
  const sent = [first, other].map(({ requests }) => requests[0].headers.authorization);
  expect(sent).toEqual([`Basic ${btoa('desk:s@cret')}`, undefined]);
});

test.each([
  ['too_many_redirects', redirectTo('/again'), {}],
  ['bad_address', redirectTo('data:text/plain,Hello'), {}],
  ['unreachable', (request) => request.socket.destroy(), {}],
  ['timeout', (_request, response) => response.write('The start'), { timeoutMs: 100 }],
  [
    'too_large',
    (_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(2e6))),
    { maxBytes: 1e5 },
  ],
])('fails as %s, without quoting the address', async (reason, listener, bounds) => {
  const { http, url } = await site(listener);
  const error = await http(`${url}/?key=hush`, bounds).catch((failure) => failure);
  expect(error.reason).toBe(reason);
  expect(`${error.stack} ${error.cause}`).not.toMatch(/hush|127\.0/);
});
