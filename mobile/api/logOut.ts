import { serverOrigin } from '@/services/serverOrigin';

const TIMEOUT_MS = 10_000;

/** Whether the session is over now. It is not the store's request, whose 401 would sign out. */
export const logOut = (token: string): Promise<boolean> =>
  fetch(`${serverOrigin}/api/auth/logout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).then(
    ({ ok, status }) => ok || status === 401,
    () => false,
  );
