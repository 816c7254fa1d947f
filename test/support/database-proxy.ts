import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** A loopback door to a test's database that can be shut and opened again. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const proxy = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.pipe(to);
      from
        .on('error', () => to.destroy())
        .on('close', () => {
          sockets.delete(from);
          to.destroy();
        });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const ownPort = (proxy.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${ownPort}`;
  url.searchParams.delete('host');
  const cut = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: url.href,
    /** Drops the open connections; new ones get through. */
    cut,
    /** The open connections pass nothing on any more, and nobody is told. */
    freeze: () => sockets.forEach((socket) => socket.unpipe().pause()),
    shut() {
      proxy.close();
      cut();
    },
    reopen: () => once(proxy.listen(ownPort, '127.0.0.1'), 'listening'),
  };
}
