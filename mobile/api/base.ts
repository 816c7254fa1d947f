import { createApi, type TagDescription } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const FRESH_SECONDS = 30;

const tagTypes = [
  'Me',
  'Event',
  'EventList',
  'Place',
  'Calendar',
  'Friends',
  'Groups',
  'Availability',
  'Blocks',
  'Chats',
  'Weather',
  'Curation',
] as const;
export type Tag = TagDescription<(typeof tagTypes)[number]>;

/** Each resource adds its endpoints from a file of its own, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: FRESH_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Fetches again whatever is on screen, and everything else when it is next shown. */
export const refreshEverything = api.internalActions.onOnline;
