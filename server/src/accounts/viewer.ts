import { positionOf, type Position } from '@debei/core/distance';
import DataLoader from 'dataloader';
import { crowdOf, type Onlooker } from '../catalogue/crowd';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { hashToken } from './sessions';
import type { UserRow } from './tables';

/** The signed-in member behind a request or a socket event. */
export interface Viewer
  extends Pick<UserRow, 'id' | 'role' | 'interests' | 'personalise'>, Onlooker {
  sessionId: string;
  /** Where distances are measured from: the device, else the home town, else nowhere. */
  origin: Position | null;
}

export type Authenticate = (token: string, intent?: { onlyReads: boolean }) => Promise<Viewer>;

export function createAuthenticator({ stores, catalogue }: Context): Authenticate {
  // Requests that arrive together share one query. Nothing is kept between them.
  const sessions = new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await stores.sessions.viewers(hashes, await crowdOf(stores).lastMark());
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (token, intent) => {
    const session = token ? await sessions.load(hashToken(token)) : undefined;
    if (!session) throw new Refusal('unauthorized');
    await catalogue.catchUpTo(session.catalogueVersion, { inFull: session.role === 'curator' });
    const { id, role, interests, personalise, sessionId, locationMode, homeLat, homeLng } = session;
    const origin = locationMode === 'off' ? null : positionOf({ lat: homeLat, lng: homeLng });
    const currentFriendIds = intent?.onlyReads && !session.hasNews ? session.friendIds : undefined;
    return { id, role, interests, personalise, sessionId, origin, currentFriendIds };
  };
}
