/** Sessions that were left without the server hearing of it. Until they end, their pushes come. */
import { logOut } from '@/api/logOut';
import type { Services, TokenStorage } from '@/services/types';
import { selectToken } from './session';

type Thunk<Result> = (
  dispatch: unknown,
  getState: () => Parameters<typeof selectToken>[0],
  services: Services,
) => Promise<Result>;

const tokensIn = async (storage: TokenStorage): Promise<string[]> =>
  (await storage.load().catch(() => null))?.split(' ') ?? [];

/** Ends the current session on the server, and says whether that worked. */
export const endSession = (): Thunk<boolean> => async (_dispatch, getState) => {
  const token = selectToken(getState());
  return !token || logOut(token);
};

/** Never rejects, for nothing may keep someone from signing out. */
export const endSessionLater =
  (): Thunk<void> =>
  async (_dispatch, getState, { leftTokens }) => {
    const token = selectToken(getState());
    if (token)
      await leftTokens.save([...(await tokensIn(leftTokens)), token].join(' ')).catch(() => {});
  };

/** Says whether none is left. */
export const endLeftSessions =
  (): Thunk<boolean> =>
  async (_dispatch, _getState, { leftTokens }) => {
    for (const token of await tokensIn(leftTokens)) {
      if (!(await logOut(token))) return false;
      const others = (await tokensIn(leftTokens)).filter((other) => other !== token);
      await leftTokens.save(others.join(' ') || null);
    }
    return true;
  };
