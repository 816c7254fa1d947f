import { isCurrent } from '@debei/core/availability';
import type { Availability } from '@debei/core/schemas/availability';
import type { Friend } from '@debei/core/schemas/friend';
import { msOf, type Instant } from '@debei/core/time';
import { useGetFriendsQuery } from '@/api/friends';
import { useExpiryClock } from './useExpiryClock';

export interface FreeFriend extends Friend {
  availability: Availability;
}

/** Friends whose free time has not ended, the soonest first. The list may come from the cache. */
export function useFreeFriends(): { free: FreeFriend[]; now: Instant } {
  const { data: friends = [] } = useGetFriendsQuery();
  const signalling = friends.filter((friend): friend is FreeFriend => Boolean(friend.availability));
  const now = useExpiryClock(signalling.map(({ availability }) => availability));
  const startOf = ({ availability }: FreeFriend): number =>
    Math.max(msOf(availability.from), msOf(now));
  const free = signalling
    .filter(({ availability }) => isCurrent(availability, now))
    .sort((a, b) => startOf(a) - startOf(b));
  return { free, now };
}
