import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';
import { useOptionalMe } from '@/hooks/useMe';

/** Muted chats do not count. */
export function useUnreadMessages(): number {
  const chats = chatsIn(useChatsInfiniteQuery(undefined, { skip: !useOptionalMe() }).data);
  return chats.reduce((sum, { muted, unread }) => (muted ? sum : sum + unread), 0);
}
