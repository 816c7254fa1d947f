import { serverOrigin } from '@/services/serverOrigin';

export const HEALTH_URL = `${serverOrigin}/api/health`;
const TIMEOUT_MS = 5000;

export const isServerReachable = (): Promise<boolean> =>
  fetch(HEALTH_URL, { signal: AbortSignal.timeout(TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
