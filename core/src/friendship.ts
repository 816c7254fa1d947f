/** How a friend request moves between two people, who share at most one such record. */

/**
 * A request that was taken back is kept, as `withdrawn`, or as `abandoned` if it had been declined,
 * so that withdrawing and asking again is no way to pester someone.
 */
export type FriendshipStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'abandoned';

export interface Bond {
  requesterId: string;
  addresseeId: string;
  status: FriendshipStatus;
}

export const otherSideOf = ({ requesterId, addresseeId }: Bond, userId: string): string =>
  requesterId === userId ? addresseeId : requesterId;

/** Declining is silent: to the one who asked, such a request is still open. */
export const isOpenFor = ({ requesterId, status }: Bond, userId: string): boolean =>
  status === 'pending' || (status === 'declined' && requesterId === userId);

/** Asking again after a decline changes nothing, which looks like being kept waiting. */
export function afterAsking(before: Bond | undefined, asking: Omit<Bond, 'status'>): Bond {
  const fresh: Bond = { ...asking, status: 'pending' };
  if (!before) return fresh;
  if (before.status === 'accepted') return before;
  if (before.requesterId !== asking.requesterId)
    return isOpenFor(before, before.requesterId) ? { ...before, status: 'accepted' } : fresh;
  const wasDeclined = before.status === 'declined' || before.status === 'abandoned';
  return wasDeclined ? { ...before, status: 'declined' } : fresh;
}

/** The status once `userId` has turned a request down, or has taken their own back. */
export function afterClosing(request: Bond, userId: string): FriendshipStatus {
  if (!isOpenFor(request, userId)) return request.status;
  if (request.addresseeId === userId) return 'declined';
  return request.status === 'declined' ? 'abandoned' : 'withdrawn';
}
