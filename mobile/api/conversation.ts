/** One chat: its messages, and where the user stands in it. */
import type { FollowedChat } from '@debei/core/chat/follow';
import { transcriptOf, withPage, type Transcript } from '@debei/core/chat/transcript';
import type { ChatDetail, MessagePage, MessageQuery } from '@debei/core/schemas/chat';
import { current } from '@reduxjs/toolkit';
import type { AppStore } from '@/store/createStore';
import { keepOffline } from '@/store/offlineCache';
import { api, type Tag } from './base';
import { changeListedChat } from './chats';

type InChat<Input> = { eventId: string } & Input;

const pathOf = (eventId: string): string => `/events/${encodeURIComponent(eventId)}`;

const providesTags = (_reply: unknown, _error: unknown, id: string): Tag[] => [
  { type: 'Chats', id },
];

const conversationApi = api.injectEndpoints({
  endpoints: (build) => ({
    chat: build.query<ChatDetail, string>({
      query: (eventId) => `${pathOf(eventId)}/chat`,
      providesTags: (_chat, _error, id) => [
        { type: 'Chats', id },
        { type: 'Turnout', id },
      ],
    }),
    /** Fetches the newest page; `storedChat` adds to it. */
    transcript: build.query<Transcript, string>({
      query: (eventId) => `${pathOf(eventId)}/messages`,
      transformResponse: transcriptOf,
      merge: (held, newest) => withPage(current(held), newest),
      providesTags,
    }),
    /** A mutation, so that single pages stay out of the cache. */
    messagePage: build.mutation<MessagePage, InChat<Partial<MessageQuery>>>({
      query: ({ eventId, ...params }) => ({ url: `${pathOf(eventId)}/messages`, params }),
    }),
    markRead: build.mutation<void, InChat<{ seq: number }>>({
      query: ({ eventId, ...body }) => ({
        url: `${pathOf(eventId)}/chat/read`,
        method: 'PUT',
        body,
      }),
    }),
    muteChat: build.mutation<ChatDetail, InChat<{ muted: boolean }>>({
      query: ({ eventId, ...body }) => ({ url: `${pathOf(eventId)}/chat`, method: 'PATCH', body }),
      async onQueryStarted({ eventId, muted }, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          conversationApi.util.updateQueryData('chat', eventId, (chat) => ({ ...chat, muted })),
        );
        await queryFulfilled.catch(undo);
      },
      invalidatesTags: ['Chats'],
    }),
    setChatMembership: build.mutation<ChatDetail, InChat<{ joined: boolean }>>({
      query: ({ eventId, joined }) => ({
        url: `${pathOf(eventId)}/chat/membership`,
        method: joined ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Chats'],
    }),
  }),
});

keepOffline(conversationApi.endpoints.chat);
keepOffline(conversationApi.endpoints.transcript);

export const {
  useChatQuery,
  useTranscriptQuery,
  useMuteChatMutation,
  useSetChatMembershipMutation,
} = conversationApi;

const { endpoints, util } = conversationApi;
export const fetchTranscript = endpoints.transcript.initiate;
const UNTRACKED = { track: false };

/** A chat's transcript in the store, and with that in the offline cache. */
export const storedChat = ({ dispatch, getState }: AppStore, eventId: string): FollowedChat => ({
  fetchPage: (query) =>
    dispatch(endpoints.messagePage.initiate({ eventId, ...query }, UNTRACKED)).unwrap(),
  read: () => endpoints.transcript.select(eventId)(getState()).data,
  write: (transcript) =>
    void dispatch(util.updateQueryData('transcript', eventId, () => transcript)),
});

/** The badge goes at once. A list that was fetched meanwhile is corrected afterwards. */
export async function markRead(
  { dispatch }: AppStore,
  eventId: string,
  seq: number,
): Promise<void> {
  const clearUnread = changeListedChat(eventId, (chat) => {
    if ((chat.lastMessage?.seq ?? 0) <= seq) chat.unread = 0;
  });
  void dispatch(clearUnread);
  await dispatch(endpoints.markRead.initiate({ eventId, seq }, UNTRACKED)).unwrap();
  await dispatch(clearUnread);
}
