/** The list of chats. It is on the first screen, so the rest is in `conversation.ts`. */
import type { ChatMessage, ChatSummary } from '@debei/core/schemas/chat';
import type { Page } from '@debei/core/schemas/fields';
import type { AppDispatch } from '@/store/createStore';
import type { RootState } from '@/store/rootReducer';
import { selectUser } from '@/store/session';
import { keepPagesOffline } from '@/store/offlineCache';
import { api, type Tag } from './base';
import { byCursor, itemsOf, pageRequest, type Cursor } from './paging';

const CHAT_LIST: Tag = { type: 'Chats', id: 'list' };

const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    chats: build.infiniteQuery<Page<ChatSummary>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/chats', pageParam, { limit: 50 }),
      providesTags: [CHAT_LIST],
      // Mostly it only feeds a badge.
      extraOptions: { quiet: true },
    }),
  }),
});

keepPagesOffline(chatsApi.endpoints.chats);

export const { useChatsInfiniteQuery } = chatsApi;

/** The list as far as a screen has loaded it. It fetches nothing. */
export const useChatsState = chatsApi.endpoints.chats.useInfiniteQueryState;

export const chatsIn = (list?: { pages: Page<ChatSummary>[] }): ChatSummary[] =>
  itemsOf(list?.pages);

/** A reply that is on its way may be older than a change, and would write over it. */
const runningRequest = chatsApi.util.getRunningQueryThunk('chats', undefined);

export const changeListedChat =
  (eventId: string, change: (chat: ChatSummary) => void) =>
  async (dispatch: AppDispatch): Promise<void> => {
    await dispatch(runningRequest);
    dispatch(
      chatsApi.util.updateQueryData('chats', undefined, (list) => {
        for (const chat of chatsIn(list)) if (chat.eventId === eventId) change(chat);
      }),
    );
  };

/** Moves a new message's chat to the top, without a request from each member for each message. */
export const listMessage =
  (message: ChatMessage) =>
  async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    if (message.line) return;
    await dispatch(runningRequest);
    const list = chatsApi.endpoints.chats.select()(getState()).data;
    const chat = chatsIn(list).find(({ channelId }) => channelId === message.channelId);
    const lastSeq = chat?.lastMessage?.seq ?? 0;
    if (message.seq === lastSeq) return;
    if (!chat || message.seq < lastSeq) return void dispatch(api.util.invalidateTags([CHAT_LIST]));

    const isMine = message.authorId === selectUser(getState())?.id;
    const moved = { ...chat, lastMessage: message, unread: chat.unread + (isMine ? 0 : 1) };
    dispatch(
      chatsApi.util.updateQueryData('chats', undefined, ({ pages }) => {
        for (const page of pages)
          page.items = page.items.filter(({ eventId }) => eventId !== chat.eventId);
        pages[0]?.items.unshift(moved);
      }),
    );
  };
