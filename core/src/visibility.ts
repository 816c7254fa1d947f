import type { ReviewState, Role, Visibility } from './vocabulary';

export type GuestStatus = 'invited' | 'joined' | 'removed';

export interface Guarded {
  visibility: Visibility;
  hostId: string | null;
  review: ReviewState | null;
}

/** What connects one person to one event. */
export interface Ties {
  guest: GuestStatus | null;
  friendOfHost: boolean;
  inGroup: boolean;
  blockedByHost: boolean;
}

/** `review` lets a curator read a request, but not answer, share or see who comes. */
export type Sight = 'full' | 'review' | 'none';

/** No link or invitation lets such a person in. */
export const isShutOut = (ties: Ties): boolean => ties.guest === 'removed' || ties.blockedByHost;

/** The one rule for who sees an event. */
export function sightOf(event: Guarded, person: { id: string; role: Role }, ties: Ties): Sight {
  if (event.visibility === 'public' || event.hostId === person.id) return 'full';
  const inCircle = event.visibility === 'friends' && (ties.friendOfHost || ties.inGroup);
  if (!isShutOut(ties) && (ties.guest || inCircle)) return 'full';
  return person.role === 'curator' && event.review === 'pending' ? 'review' : 'none';
}

/** Besides their own: everyone's, those going or maybe, only friends among those, or none. */
export type NamesShown = 'all' | 'attending' | 'friends' | 'none';

/** Whose names someone sees on an event's guest list. */
export function namesShown(event: Guarded, person: { id: string }, sight: Sight): NamesShown {
  if (event.hostId === person.id) return 'all';
  if (sight !== 'full') return 'none';
  return event.visibility === 'public' ? 'friends' : 'attending';
}
