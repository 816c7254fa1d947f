import { isAttending } from '@debei/core/answers';
import type { EventDetail, GuestPage } from '@debei/core/schemas/event';
import type {
  EventChanges,
  Invitation,
  NewEvent,
  AnswerInput,
} from '@debei/core/schemas/event-input';
import type { AfterRemoval } from '@debei/core/schemas/invite';
import type { Cancellation } from '@debei/core/schemas/news';
import { type Day, effectiveEnd } from '@debei/core/time';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { keepOffline } from '@/store/offlineCache';
import { selectUser } from '@/store/session';
import { applyAnswer } from './applyAnswer';
import { api, type Tag } from './base';
import { measureCard } from './distances';
import { pageRequest, type Cursor } from './paging';

type ForEvent<Input = unknown> = { id: string } & Input;
type EventDate = ForEvent<{ occurrenceDate?: Day }>;

const LISTS: Tag[] = ['EventList', 'Calendar', 'Chats', 'News', 'Curation'];

/** The event itself and everything that lists it. */
export const tagsOfEvent = (id: string): Tag[] => [{ type: 'Event', id }, ...LISTS];

const invalidatesTags = (_result: unknown, _error: unknown, { id }: ForEvent): Tag[] =>
  tagsOfEvent(id);

type Thunk<Result> = ThunkAction<
  Result,
  Parameters<typeof api.util.selectInvalidatedBy>[0],
  unknown,
  UnknownAction
>;

/** Changes each date of an event that is in the cache, and gives a way to take that back. */
const changeCached =
  (id: string, change: (event: EventDetail) => EventDetail | void): Thunk<() => void> =>
  (dispatch, getState) => {
    const patches = eventsApi.util
      .selectCachedArgsForQuery(getState(), 'getEvent')
      .filter((args) => args.id === id)
      .map((args) => dispatch(eventsApi.util.updateQueryData('getEvent', args, change)));
    return () => patches.forEach((patch) => patch.undo());
  };

/** Shows a write's reply at once, a round trip before the refetch would. */
export async function showReply(
  _input: unknown,
  request: {
    dispatch: (thunk: Thunk<unknown>) => unknown;
    queryFulfilled: Promise<{ data: EventDetail }>;
  },
): Promise<void> {
  const saved = (await request.queryFulfilled.catch(() => null))?.data;
  if (!saved) return;
  const isSameDate = ({ occurrence }: EventDetail): boolean =>
    saved.recurrence === 'none' || occurrence.occurrenceDate === saved.occurrence.occurrenceDate;
  request.dispatch(changeCached(saved.id, (event) => (isSameDate(event) ? saved : undefined)));
}

/** Answers go out one after another, so that the last tap is the one that counts. */
let lastAnswer: Promise<unknown> = Promise.resolve();

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without a date, a series answers with its next one. */
    getEvent: build.query<EventDetail, EventDate>({
      query: ({ id, ...params }) => ({ url: `/events/${encodeURIComponent(id)}`, params }),
      providesTags: (_event, _error, { id }) => [{ type: 'Event', id }],
    }),
    /** Goes on where the first page, which comes with the event, has ended. */
    laterGuests: build.infiniteQuery<GuestPage, EventDate & { after: string }, Cursor>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.guestsCursor,
      },
      query: ({ queryArg: { id, after, ...date }, pageParam }) =>
        pageRequest(`/events/${id}/guests`, pageParam ?? after, date),
      providesTags: (_pages, _error, { id }) => [{ type: 'Event', id }],
    }),

    createEvent: build.mutation<EventDetail, NewEvent>({
      query: (body) => ({ url: '/events', method: 'POST', body }),
      invalidatesTags: LISTS,
    }),
    updateEvent: build.mutation<EventDetail, ForEvent<EventChanges>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}`, method: 'PATCH', body }),
      onQueryStarted: showReply,
      invalidatesTags: (_event, _error, { id }) => [...tagsOfEvent(id), { type: 'Weather', id }],
    }),
    deleteEvent: build.mutation<void, ForEvent>({
      query: ({ id }) => ({ url: `/events/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    cancelEvent: build.mutation<EventDetail, ForEvent<Cancellation>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}/cancel`, method: 'POST', body }),
      onQueryStarted: showReply,
      invalidatesTags,
    }),
    skipDate: build.mutation<EventDetail, ForEvent<{ day: Day; skipped: boolean }>>({
      query: ({ id, day, skipped }) => ({
        url: `/events/${id}/skipped-dates/${day}`,
        method: skipped ? 'PUT' : 'DELETE',
      }),
      invalidatesTags,
    }),
    answerEvent: build.mutation<EventDetail, ForEvent<AnswerInput>>({
      queryFn({ id, ...body }, _context, _options, send) {
        const sent = lastAnswer.then(() =>
          send({ url: `/events/${id}/rsvp`, method: 'POST', body }),
        );
        lastAnswer = sent.catch(() => undefined);
        return sent.then(({ data, error }) => (error ? { error } : { data: data as EventDetail }));
      },
      async onQueryStarted(input, { dispatch, getState, queryFulfilled }) {
        const me = selectUser(getState() as unknown as Parameters<typeof selectUser>[0]);
        if (!me) return;
        const undo = dispatch(changeCached(input.id, (event) => applyAnswer(event, me, input)));
        await queryFulfilled.catch(undo);
      },
      invalidatesTags,
    }),
    withdrawAnswer: build.mutation<EventDetail, EventDate>({
      query: ({ id, ...params }) => ({ url: `/events/${id}/rsvp`, method: 'DELETE', params }),
      onQueryStarted: showReply,
      invalidatesTags,
    }),
    inviteGuests: build.mutation<EventDetail, ForEvent<Invitation>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}/guests`, method: 'POST', body }),
      onQueryStarted: showReply,
      invalidatesTags,
    }),
    removeGuest: build.mutation<AfterRemoval, ForEvent<{ userId: string }>>({
      query: ({ id, userId }) => ({ url: `/events/${id}/guests/${userId}`, method: 'DELETE' }),
      onQueryStarted: showReply,
      invalidatesTags,
    }),
    /** A mutation, so that the file is never taken from a cache. */
    calendarFile: build.mutation<string, EventDate>({
      query: ({ id, occurrenceDate: date }) => ({
        url: `/events/${id}/calendar.ics`,
        params: { date },
        responseHandler: 'content-type',
      }),
    }),
  }),
});

keepOffline(eventsApi.endpoints.getEvent, {
  measure: measureCard,
  neededUntil: ({ myAnswer, occurrence }) =>
    isAttending(myAnswer) ? effectiveEnd(occurrence) : undefined,
});

export const {
  useGetEventQuery,
  useLaterGuestsInfiniteQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useCancelEventMutation,
  useSkipDateMutation,
  useAnswerEventMutation,
  useWithdrawAnswerMutation,
  useInviteGuestsMutation,
  useRemoveGuestMutation,
  useCalendarFileMutation,
} = eventsApi;

export const fetchEvent = eventsApi.endpoints.getEvent.initiate;
