import { useGetFriendRequestsQuery } from '@/api/friends';

/** How many friend requests wait for the user's answer. */
export function useRequestCount(): number {
  const { data: requests = [] } = useGetFriendRequestsQuery();
  return requests.filter(({ direction }) => direction === 'incoming').length;
}
