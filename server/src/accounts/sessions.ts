import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Parts } from '../context';

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Gives the session's token. Only its hash is stored. */
export async function startSession(
  { stores, clock }: Pick<Parts, 'stores' | 'clock'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await stores.sessions.add([
    { id: randomUUID(), tokenHash: hashToken(token), userId, createdAt: clock.now() },
  ]);
  return token;
}
