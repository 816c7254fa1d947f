import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';

/** Muted chats do not count. */
export function useUnreadMessages(): number {
  const chats = chatsIn(useChatsInfiniteQuery().data);
  return chats.reduce((sum, { muted, unread }) => (muted ? sum : sum + unread), 0);
}
