import { randomUUID } from 'node:crypto';
import { hashToken, newToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';

/** Gives the session's token. Only its hash is stored. */
export async function startSession(
  { stores, now }: Pick<Write, 'stores' | 'now'>,
  userId: string,
  id: string = randomUUID(),
): Promise<string> {
  const token = newToken();
  await stores.sessions.add([{ id, tokenHash: hashToken(token), userId, createdAt: now }]);
  return token;
}

/** Their push tokens and sockets end with them. */
export async function endSessions(tx: Write, sessionIds: string[]): Promise<void> {
  await tx.stores.sessions.remove(sessionIds);
  tx.signal((live) => live.closeSessions(sessionIds));
}

export async function signOutEverywhere(
  tx: Write,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const ids = await tx.stores.sessions.idsOfUsers([userId]);
  await endSessions(
    tx,
    ids.filter((id) => id !== keptSessionId),
  );
}
