import { createAction } from '@reduxjs/toolkit';
import { createApi, type TagDescription } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const FRESH_SECONDS = 30;

const tagTypes = [
  'Me',
  'Event',
  'EventList',
  /** By event: a list that shows who comes to it. */
  'Turnout',
  'Place',
  'Calendar',
  'Friends',
  'Groups',
  'Availability',
  'Blocks',
  'Chats',
  'News',
  /** The member's devices. */
  'Reach',
  'Weather',
  'Curation',
] as const;
export type Tag = TagDescription<(typeof tagTypes)[number]>;

/** A refetch lets the writes under way go first, or its reply would take back what they show. */
const writesFirst: typeof baseQuery = async (args, context, options) => {
  if (context.forced) await Promise.all(context.dispatch(api.util.getRunningMutationsThunk()));
  return baseQuery(args, context, options);
};

/** Each resource adds its endpoints from a file of its own, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: writesFirst,
  tagTypes,
  // By default a refetch waits for every open request, even for a forecast that hangs.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: FRESH_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Fetches again whatever is on screen, and everything else when it is next shown. */
export const refreshEverything = createAction('refreshEverything');

/** For `initiate`: fills the cache from the server, with no screen that shows the reply yet. */
export const FETCH_ANEW = { subscribe: false, forceRefetch: true };

export const turnoutTags = (items: readonly ({ id: string } | { eventId: string })[] = []): Tag[] =>
  items.map((item) => ({ type: 'Turnout', id: 'id' in item ? item.id : item.eventId }));
