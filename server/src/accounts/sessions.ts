import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Clock } from '../clock';
import type { Context } from '../context';
import type { Stores } from '../stores';

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Gives the session's token. Only its hash is stored. */
export async function startSession(
  { stores, clock }: { stores: Stores; clock: Clock },
  userId: string,
): Promise<string> {
  const token = newToken();
  await stores.sessions.add([
    { id: randomUUID(), tokenHash: hashToken(token), userId, createdAt: clock.now() },
  ]);
  return token;
}

/** For a transaction. Pass the result to `live.closeSessions` after the commit. */
export async function removeSessions(
  stores: Stores,
  userId: string,
  keptId?: string,
): Promise<string[]> {
  const ids = (await stores.sessions.idsOfUsers([userId])).filter((id) => id !== keptId);
  await stores.sessions.remove(ids);
  return ids;
}

/** Signs someone out on every device. Their push tokens and sockets end with the sessions. */
export async function endSessions(
  { stores, live }: Pick<Context, 'stores' | 'live'>,
  userId: string,
): Promise<void> {
  live.closeSessions(await removeSessions(stores, userId));
}

export async function endSession({ stores, live }: Context, sessionId: string): Promise<void> {
  await stores.sessions.remove([sessionId]);
  live.closeSessions([sessionId]);
}
