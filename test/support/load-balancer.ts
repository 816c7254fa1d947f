import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** One loopback address for several servers, which get its connections in turn. */
export async function startLoadBalancer(servers: { url: string }[], turn = 0) {
  const connections = new Set<Socket>();
  const balancer = createServer({ noDelay: true }, (near) => {
    const { hostname: host, port } = new URL(servers[turn++ % servers.length].url);
    connections.add(near);
    pipeline(near, connect({ host, port: Number(port), noDelay: true }), near, () =>
      connections.delete(near),
    );
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  const cut = () => connections.forEach((connection) => connection.destroy());

  return {
    url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`,
    /** Drops the open connections, with whatever is on its way. */
    cut,
    close() {
      balancer.close();
      cut();
    },
  };
}
