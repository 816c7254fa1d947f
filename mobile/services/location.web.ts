import type { Position } from '@debei/core/distance';
import { RECENT_FIX_MS, toPosition } from './fix';
import type { LocationService, Permission } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'blocked' } as const;
// The browser counts a timeout from the moment that its prompt is answered.
const AT_HAND: PositionOptions = { maximumAge: RECENT_FIX_MS, timeout: 250 };

// Safari goes on reporting "prompt" after an answer that holds for this visit only.
let answer: Permission = 'undetermined';

const locate = (options: PositionOptions): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

async function permission(): Promise<Permission> {
  const status = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined);
  return status && status.state !== 'prompt' ? PERMISSIONS[status.state] : answer;
}

async function fix(options: PositionOptions): Promise<Position | null> {
  return (await permission()) === 'granted' ? locate(options).then(toPosition, () => null) : null;
}

export const location: LocationService = {
  permission,
  async request() {
    answer = await locate(AT_HAND).then<Permission, Permission>(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted',
    );
    return answer;
  },
  recentFix: () => fix(AT_HAND),
  freshFix: (timeout) => fix({ timeout, maximumAge: 60_000 }),
};
