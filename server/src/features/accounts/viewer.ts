import { positionOf } from '@debei/core/distance';
import type { Stores, Viewer } from '../../platform/context';
import { together } from '../../platform/db/together';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

const readSession = together(100, async (stores, hashes: readonly string[]) => {
  const byHash = new Map(
    (await stores.sessions.viewers(hashes)).map((row) => [row.tokenHash, row]),
  );
  return hashes.map((hash) => byHash.get(hash));
});

export async function findSession(
  stores: Stores,
  token: string,
): Promise<{ viewer: Viewer; catalogueVersion: number }> {
  const session = token ? await readSession(stores, hashToken(token)) : undefined;
  if (!session) throw new Refusal('unauthorized');
  const { id, role, interests, personalise, sessionId, locationMode, homeLat, homeLng } = session;
  const origin = locationMode === 'off' ? null : positionOf({ lat: homeLat, lng: homeLng });
  return {
    viewer: { id, role, interests, personalise, sessionId, origin, blocks: session.blocks },
    catalogueVersion: session.catalogueVersion,
  };
}
