/** Who is signing in, and whether the address's owner has done so from there before. */
import { DAY, plus, type Instant } from '@debei/core/time';
import type { Stores, Viewer } from '../../platform/context';
import { hashToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { chore } from '../accounts/write';
import type { KnownCallerRow } from './tables';

/** How long each counts as the owner's after a sign-in from it. */
const KNOWN_FOR = { device: 180 * DAY, network: 21 * DAY };

export interface Caller {
  network: string;
  clientId?: string;
  deviceId?: string;
  /** Shows that the device is the owner's, however long ago it signed in. */
  sessionId?: string;
}

/** Hashed, so that nobody's address is stored. */
export const keysOf = (email: string, { network, clientId, deviceId, sessionId }: Caller) => ({
  address: hashToken(email),
  network: hashToken(network),
  addressAndNetwork: hashToken(`${email} ${network}`),
  addressAndClient: hashToken(clientId ? `${email} client ${clientId}` : `${email} ${network}`),
  addressAndDevice: hashToken(`${email} device ${sessionId ?? deviceId}`),
});

function marksOf(email: string, caller: Caller): Pick<KnownCallerRow, 'kind' | 'hash'>[] {
  const keys = keysOf(email, caller);
  const network = { kind: 'network', hash: keys.addressAndNetwork } as const;
  return caller.deviceId ? [{ kind: 'device', hash: keys.addressAndDevice }, network] : [network];
}

export type Standing = KnownCallerRow['kind'] | 'stranger';

/** The same query whether or not the address has an account. */
export async function knownAs(
  stores: Stores,
  email: string,
  caller: Caller,
  now: Instant,
): Promise<Standing> {
  if (caller.sessionId) return 'device';
  const hashes = marksOf(email, caller).map(({ hash }) => hash);
  const known = await stores.knownCallers.among(hashes, now);
  if (known.length === 0) return 'stranger';
  return known.some(({ kind }) => kind === 'device') ? 'device' : 'network';
}

/** For a locked account, so that nothing is noted after its deletion or a new password. */
export const rememberCaller = (
  { stores, now }: Write,
  { id: userId, sessionId }: Pick<Viewer, 'id' | 'sessionId'>,
  email: string,
  caller: Caller,
): Promise<void> =>
  stores.knownCallers.put(
    marksOf(email, caller).map((mark) => ({
      ...mark,
      userId,
      sessionId,
      signedInAt: now,
      expiresAt: plus(now, KNOWN_FOR[mark.kind]),
    })),
  );

export const forgetOldCallers = chore('forget-old-callers', 60, ({ stores, now }) =>
  stores.knownCallers.removeExpired(now),
);
