import { positionOf } from '@debei/core/distance';
import DataLoader from 'dataloader';
import type { Context, Viewer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

type SessionFinder = (token: string) => Promise<{ viewer: Viewer; catalogueVersion: number }>;

export function createSessionFinder({ stores }: Context): SessionFinder {
  // Requests that arrive together share one query. Nothing is kept between them.
  const sessions = new DataLoader(
    async (hashes: readonly string[]) => {
      const byHash = new Map(
        (await stores.sessions.viewers(hashes)).map((row) => [row.tokenHash, row]),
      );
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (token) => {
    const session = token ? await sessions.load(hashToken(token)) : undefined;
    if (!session) throw new Refusal('unauthorized');
    const { id, role, interests, personalise, sessionId, locationMode, homeLat, homeLng } = session;
    const origin = locationMode === 'off' ? null : positionOf({ lat: homeLat, lng: homeLng });
    return {
      viewer: { id, role, interests, personalise, sessionId, origin },
      catalogueVersion: session.catalogueVersion,
    };
  };
}
