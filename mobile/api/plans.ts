import type { EventDetail } from '@debei/core/schemas/event';
import type { DateChanges, EnteredAnswer } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import { api, type Tag } from './base';
import { showReply, tagsOfEvent } from './events';

type ForDate<Input = unknown> = { id: string; day: Day } & Input;

const changesEvent = {
  onQueryStarted: showReply,
  invalidatesTags: (_event: unknown, _error: unknown, { id }: { id: string }): Tag[] => [
    ...tagsOfEvent(id),
    { type: 'Weather', id },
  ],
};

export const {
  useChangeDateMutation,
  usePickDateMutation,
  useNudgeMutation,
  useEnterAnswerMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without `changes`, the date gets the series' time and place again. */
    changeDate: build.mutation<EventDetail, ForDate<{ changes?: DateChanges }>>({
      query: ({ id, day, changes }) => ({
        url: `/events/${id}/dates/${day}`,
        method: changes ? 'PATCH' : 'DELETE',
        body: changes,
      }),
      ...changesEvent,
    }),
    pickDate: build.mutation<EventDetail, ForDate>({
      query: ({ id, day }) => ({
        url: `/events/${id}/pick-date`,
        method: 'POST',
        body: { occurrenceDate: day },
      }),
      ...changesEvent,
    }),
    nudge: build.mutation<EventDetail, ForDate>({
      query: ({ id, day }) => ({
        url: `/events/${id}/nudge`,
        method: 'POST',
        params: { occurrenceDate: day },
      }),
      ...changesEvent,
    }),
    enterAnswer: build.mutation<EventDetail, { id: string; userId: string } & EnteredAnswer>({
      query: ({ id, userId, ...body }) => ({
        url: `/events/${id}/guests/${userId}/answer`,
        method: 'PUT',
        body,
      }),
      ...changesEvent,
    }),
  }),
});
