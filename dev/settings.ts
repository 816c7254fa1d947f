import { networkInterfaces } from 'node:os';
import * as z from 'zod';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vboxnet|vmnet|tun|utun|vEthernet)/;

function addressOnThisNetwork(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, found]) => found ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

const port = z.coerce.number('must be a port number').int().min(1).max(65535);

export const devSettings = z.object({
  DEV_HOST: z.string().default(addressOnThisNetwork),
  DEV_PORT: port.default(3000),
  DEV_INBOX_PORT: port.default(3001),
  DEV_EXPO_PORT: port.default(8081),
  DEV_DATABASE: z
    .string()
    .startsWith('debei_dev', 'must start with debei_dev')
    .default('debei_dev'),
});
export type DevSettings = z.infer<typeof devSettings>;
