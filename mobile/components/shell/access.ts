/** Who may see which route. A route is named as in the root stack: `(tabs)`, `i/[token]`. */
import { eventPath, linkPath, signInPath } from '@debei/core/links/addresses';
import type { Errand } from '@debei/core/schemas/auth';
import type { User } from '@debei/core/schemas/user';
import type { SessionState } from '@/store/session';

const OPEN_AREAS = ['(auth)', 'i', 'g', 'credits', '+not-found'];

/** What a visitor may look at. */
const CATALOGUE = ['(tabs)', '(tabs)/places', 'events/[id]', 'places/[id]', 'recommended'];

export const isCatalogue = (route: string): boolean =>
  CATALOGUE.includes(route.replace(/\/index$/, ''));

const areaOf = (route: string): string => route.split('/')[0] ?? '';

const isOpen = (route: string): boolean => OPEN_AREAS.includes(areaOf(route));

/** The app proper: behind both sign-in and Setup. */
export const isInside = (route: string): boolean => !isOpen(route) && areaOf(route) !== 'setup';

export const maySee = (route: string, { user, isLooking }: SessionState): boolean =>
  isOpen(route) || (user ? user.setupDone === isInside(route) : isLooking && isCatalogue(route));

/** The server refuses them too; this spares a member a screen full of errors. */
export const lacksRole = (route: string, user: User | null): boolean =>
  areaOf(route) === 'curator' && user?.role !== 'curator';

interface Spot {
  route: string;
  href: string;
  /** What the address of sign-in or Setup asks for. */
  errand: Errand;
}

/** The first start leads to sign-in, and so does a start that interrupted it. */
function redirectVisitor(
  { route, href, errand }: Spot,
  session: SessionState,
  awaitsCode: boolean,
): string | null {
  if (isOpen(route)) return null;
  // The screen that one account left behind is no destination for the next.
  if (session.changing) return signInPath({});
  if (route === '(tabs)') return session.isLooking && !awaitsCode ? null : signInPath({});
  return isCatalogue(route) ? null : signInPath({ next: isInside(route) ? href : errand.next });
}

function eventOf({ eventId, occurrenceDate, answer }: Errand): string | null {
  if (!eventId) return null;
  const path = eventPath(eventId, occurrenceDate);
  return answer ? `${path}${occurrenceDate ? '&' : '?'}answer=${answer}` : path;
}

/** Where a member is heading, if not to the start. */
export function goalOf(
  { route, href, errand }: Spot,
  { destination, changing }: SessionState,
): string | null {
  if (isInside(route)) return changing || href === '/' ? destination : href;
  return destination ?? errand.next ?? eventOf(errand);
}

/** Where to send someone who is at this spot, or null to let them stay. */
export function redirectFrom(
  spot: Spot,
  session: SessionState,
  awaitsCode: boolean,
): string | null {
  const { route, errand } = spot;
  const { user, destination, changing } = session;
  if (!user) return redirectVisitor(spot, session, awaitsCode);
  const isSignIn = route === '(auth)/sign-in';
  // Whoever pressed "Join" may have been signed in already, or have signed in from another tab.
  if (isSignIn && errand.inviteToken && !(changing && destination))
    return linkPath(errand.inviteToken, errand.answer);
  // A mailed link may be for another account, so its page stays until it has been used.
  const isDoneHere = isSignIn || (changing && areaOf(route) === '(auth)');
  if (maySee(route, session) && !isDoneHere) return null;
  const goal = goalOf(spot, session);
  if (user.setupDone) return goal ?? '/';
  return goal ? `/setup?next=${encodeURIComponent(goal)}` : '/setup';
}
