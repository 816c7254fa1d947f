import type { ReviewState, Role, Visibility } from './vocabulary';

export type GuestStatus = 'invited' | 'joined' | 'removed';

export interface Guarded {
  visibility: Visibility;
  hostId: string | null;
  review: ReviewState | null;
  /** Its host is suspended. */
  paused: boolean;
}

/** What connects one person to one event. */
export interface Ties {
  guest: GuestStatus | null;
  friendOfHost: boolean;
  inGroup: boolean;
  /** The host has blocked them, or they the host. */
  blocked: boolean;
}

/**
 * `review` lets a curator read a request, and `outside` lets a removed guest read what the public
 * can. Neither may answer, share or see who comes.
 */
export type Sight = 'full' | 'review' | 'outside' | 'none';

/** A member's event that a curator has made public. */
export const isMeetup = (event: Pick<Guarded, 'visibility' | 'hostId'>): boolean =>
  event.visibility === 'public' && event.hostId !== null;

/** A curator's event: no tie changes who sees it. */
export const isForAll = (event: Pick<Guarded, 'visibility' | 'hostId'>): boolean =>
  event.visibility === 'public' && event.hostId === null;

/** No link or invitation lets such a person in. */
export const isShutOut = (ties: Ties): boolean => ties.guest === 'removed' || ties.blocked;

/** The one rule for who sees an event. */
export function sightOf(event: Guarded, person: { id: string; role: Role }, ties: Ties): Sight {
  if (isForAll(event) || event.hostId === person.id) return 'full';
  if (event.paused) return 'none';
  if (isMeetup(event) && !ties.blocked) return isShutOut(ties) ? 'outside' : 'full';
  const inCircle = event.visibility === 'friends' && (ties.friendOfHost || ties.inGroup);
  if (!isShutOut(ties) && (ties.guest || inCircle)) return 'full';
  // A host cannot put an event beyond a curator's reach by blocking them.
  const isCurated = event.review === 'pending' || isMeetup(event);
  return person.role === 'curator' && isCurated ? 'review' : 'none';
}

/** Besides their own: everyone's, those going or maybe, only friends and company, or none. */
export type NamesShown = 'all' | 'attending' | 'friends' | 'none';

/** Who answered a public event stays unnamed when it leaves the catalogue. */
export const isAmongStrangers = (event: { visibility: Visibility; wasPublic: boolean }): boolean =>
  event.visibility === 'public' || event.wasPublic;

/** Whose names someone sees on an event's guest list. */
export function namesShown(
  event: Guarded & { wasPublic: boolean },
  person: { id: string },
  sight: Sight,
): NamesShown {
  if (event.hostId === person.id) return 'all';
  if (sight !== 'full') return 'none';
  return isAmongStrangers(event) ? 'friends' : 'attending';
}
