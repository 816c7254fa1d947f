import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { endLeftSessions } from '@/store/leftSessions';
import { selectToken } from '@/store/session';

const RETRY_MS = 15_000;

/** Completes a sign-out that the server missed, as soon as it can be reached. */
export function useLeftSessions(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const token = useAppSelector(selectToken);

  useEffect(() => {
    if (!online) return undefined;
    const attempt = (): void =>
      void dispatch(endLeftSessions()).then((done) => done && clearInterval(retrying));
    const retrying = setInterval(attempt, RETRY_MS);
    attempt();
    return () => clearInterval(retrying);
    // A session is left just before the token changes.
  }, [dispatch, online, token]);
}
