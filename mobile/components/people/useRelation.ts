import type { FriendRequest } from '@debei/core/schemas/friend';
import { useGetBlockedQuery, useGetFriendRequestsQuery, useGetFriendsQuery } from '@/api/friends';
import { useMe } from '@/hooks/useMe';

export type Relation =
  | { kind: 'loading' | 'self' | 'friend' | 'blocked' | 'stranger' }
  | { kind: FriendRequest['direction']; request: FriendRequest };

/** How the user stands to someone. Read from the user's own lists, so it is live and works offline. */
export function useRelation(personId: string): Relation {
  const me = useMe();
  const friends = useGetFriendsQuery();
  const requests = useGetFriendRequestsQuery();
  const blocked = useGetBlockedQuery();

  if (personId === me.id) return { kind: 'self' };
  if (blocked.data?.some(({ id }) => id === personId)) return { kind: 'blocked' };
  if (friends.data?.some(({ id }) => id === personId)) return { kind: 'friend' };
  const request = requests.data?.find(({ person }) => person.id === personId);
  if (request) return { kind: request.direction, request };
  return {
    kind: [friends, requests, blocked].some(({ isLoading }) => isLoading) ? 'loading' : 'stranger',
  };
}
