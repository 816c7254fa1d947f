import { positionOf, type Position } from '@debei/core/distance';
import DataLoader from 'dataloader';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { hashToken } from './sessions';
import type { UserRow } from './tables';

/** The signed-in member behind a request or a socket event. */
export interface Viewer extends Pick<UserRow, 'id' | 'role' | 'interests' | 'personalise'> {
  sessionId: string;
  /** Where distances are measured from: the device, else the home town, else nowhere. */
  origin: Position | null;
}

export type Authenticate = (token: string) => Promise<Viewer>;

export function createAuthenticator({ stores, catalogue }: Context): Authenticate {
  // Requests that arrive together share one query. Nothing is kept between them.
  const sessions = new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await stores.sessions.viewers(hashes);
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (token) => {
    const session = token ? await sessions.load(hashToken(token)) : undefined;
    if (!session) throw new Refusal('unauthorized');
    await catalogue.catchUpTo(session.catalogueVersion, { inFull: session.role === 'curator' });
    const { id, role, interests, personalise, sessionId, locationMode, homeLat, homeLng } = session;
    const origin = locationMode === 'off' ? null : positionOf({ lat: homeLat, lng: homeLng });
    return { id, role, interests, personalise, sessionId, origin };
  };
}
