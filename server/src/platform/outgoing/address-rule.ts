import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';

/** The only part of IPv6 that is handed out. The library calls the unassigned rest unicast too. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const ip = ipaddr.parse(address);
  return ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6));
}

/**
 * What can be said of an address before its name is looked up. `listed` is one of the operator's
 * hosts; `if_public` may be fetched if its name stands for public addresses only.
 */
export function judgeAddress(
  address: string,
  allowHosts: readonly string[],
): 'listed' | 'if_public' | 'not_public' | 'bad_address' {
  if (!URL.canParse(address)) return 'bad_address';
  const { protocol, hostname, port } = new URL(address);
  if (protocol !== 'http:' && protocol !== 'https:') return 'bad_address';
  const bare = hostname.replace(/^\[|\]$/g, '');
  const withPort = `${hostname}:${port || (protocol === 'http:' ? 80 : 443)}`;
  if ([hostname, bare, withPort].some((host) => allowHosts.includes(host))) return 'listed';
  return isIP(bare) && !isPublicAddress(bare) ? 'not_public' : 'if_public';
}
