import type { EventDetail } from '@debei/core/schemas/event';
import type {
  EventChanges,
  Invitation,
  NewEvent,
  RsvpInput,
} from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import { api, type Tag } from './base';

type ForEvent<Input = unknown> = { id: string } & Input;
type EventDate = ForEvent<{ occurrenceDate?: Day }>;

const LISTS: Tag[] = ['EventList', 'Calendar', 'Chats', 'Curation'];

/** The event itself and everything that lists it. */
export const tagsOfEvent = (id: string): Tag[] => [{ type: 'Event', id }, ...LISTS];

const invalidatesTags = (_result: unknown, _error: unknown, { id }: ForEvent): Tag[] =>
  tagsOfEvent(id);

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without a date, a series answers with its next one. */
    getEvent: build.query<EventDetail, EventDate>({
      query: ({ id, ...params }) => ({ url: `/events/${encodeURIComponent(id)}`, params }),
      providesTags: (_event, _error, { id }) => [{ type: 'Event', id }],
    }),
    createEvent: build.mutation<EventDetail, NewEvent>({
      query: (body) => ({ url: '/events', method: 'POST', body }),
      invalidatesTags: LISTS,
    }),
    updateEvent: build.mutation<EventDetail, ForEvent<EventChanges>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}`, method: 'PATCH', body }),
      invalidatesTags: (_event, _error, { id }) => [...tagsOfEvent(id), { type: 'Weather', id }],
    }),
    deleteEvent: build.mutation<void, ForEvent>({
      query: ({ id }) => ({ url: `/events/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    cancelEvent: build.mutation<EventDetail, ForEvent>({
      query: ({ id }) => ({ url: `/events/${id}/cancel`, method: 'POST' }),
      invalidatesTags,
    }),
    skipDate: build.mutation<EventDetail, ForEvent<{ day: Day; skipped: boolean }>>({
      query: ({ id, day, skipped }) => ({
        url: `/events/${id}/skipped-dates/${day}`,
        method: skipped ? 'PUT' : 'DELETE',
      }),
      invalidatesTags,
    }),
    rsvp: build.mutation<EventDetail, ForEvent<RsvpInput>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}/rsvp`, method: 'POST', body }),
      invalidatesTags,
    }),
    withdrawRsvp: build.mutation<EventDetail, EventDate>({
      query: ({ id, ...params }) => ({ url: `/events/${id}/rsvp`, method: 'DELETE', params }),
      invalidatesTags,
    }),
    inviteGuests: build.mutation<EventDetail, ForEvent<Invitation>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}/guests`, method: 'POST', body }),
      invalidatesTags,
    }),
    removeGuest: build.mutation<EventDetail, ForEvent<{ userId: string }>>({
      query: ({ id, userId }) => ({ url: `/events/${id}/guests/${userId}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetEventQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useCancelEventMutation,
  useSkipDateMutation,
  useRsvpMutation,
  useWithdrawRsvpMutation,
  useInviteGuestsMutation,
  useRemoveGuestMutation,
} = eventsApi;
