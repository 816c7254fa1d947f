/** Who may see which route. A route is named as in the root stack: `(tabs)`, `i/[token]`. */
import type { User } from '@debei/core/schemas/user';
import type { SessionState } from '@/store/session';

const OPEN_AREAS = ['(auth)', 'i', 'g', 'credits', '+not-found'];

const areaOf = (route: string): string => route.split('/')[0] ?? '';

const isOpen = (route: string): boolean => OPEN_AREAS.includes(areaOf(route));

/** The app proper: behind both sign-in and Setup. */
export const isInside = (route: string): boolean => !isOpen(route) && areaOf(route) !== 'setup';

export const maySee = (route: string, user: User | null): boolean =>
  isOpen(route) || user?.setupDone === isInside(route);

/** The server refuses them too; this spares a member a screen full of errors. */
export const lacksRole = (route: string, user: User | null): boolean =>
  areaOf(route) === 'curator' && user?.role !== 'curator';

/** Where to send someone who is on this route, or null to let them stay. */
export function redirectFrom(route: string, session: SessionState, invite?: string): string | null {
  const { user, destination, changing } = session;
  if (!user) return isOpen(route) ? null : '/sign-in';
  const isSignIn = route === '(auth)/sign-in';
  // Whoever pressed "Join" may have been signed in already, or have signed in from another tab.
  if (isSignIn && invite && !(changing && destination)) return `/i/${encodeURIComponent(invite)}`;
  // A mailed link may be for another account, so its page stays until it has been used.
  const isDoneHere = isSignIn || (changing && areaOf(route) === '(auth)');
  if (maySee(route, user) && !isDoneHere) return null;
  return user.setupDone ? (destination ?? '/') : '/setup';
}
