import { positionOf } from '@debei/core/distance';
import type { Stores, Viewer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

export async function findSession(
  stores: Stores,
  token: string,
): Promise<{ viewer: Viewer; catalogueVersion: number }> {
  const session = token ? await stores.sessions.viewer(hashToken(token)) : undefined;
  if (!session) throw new Refusal('unauthorized');
  const { id, role, interests, personalise, sessionId, locationMode, homeLat, homeLng } = session;
  const origin = locationMode === 'off' ? null : positionOf({ lat: homeLat, lng: homeLng });
  return {
    viewer: { id, role, interests, personalise, sessionId, origin, blocks: session.blocks },
    catalogueVersion: session.catalogueVersion,
  };
}
