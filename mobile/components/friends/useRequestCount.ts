import { useGetFriendRequestsQuery } from '@/api/friends';
import { useOptionalMe } from '@/hooks/useMe';

/** How many friend requests wait for the user's answer. */
export function useRequestCount(): number {
  const { data: requests = [] } = useGetFriendRequestsQuery(undefined, { skip: !useOptionalMe() });
  return requests.filter(({ direction }) => direction === 'incoming').length;
}
