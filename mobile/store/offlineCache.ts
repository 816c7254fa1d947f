/**
 * The last replies of the endpoints that ask for it, kept on the device. RTK Query forgets an entry
 * once it is unused or invalidated; this copy fills it while it is fetched again or cannot be.
 */
import { groupBy } from '@debei/core/collections';
import type { Position } from '@debei/core/distance';
import { type Instant, toInstant } from '@debei/core/time';
import { createSlice, type Middleware, type PayloadAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { api } from '@/api/base';
import { isGone } from '@/api/errors';
import type { Cursor } from '@/api/paging';
import { selectOrigin } from './origin';
import { positionChanged } from './position';
import type { SessionState } from './session';

/** Raise it when a reply's shape changes. */
export const CACHE_VERSION = 3;

export const CACHE_LIMITS = {
  /** In characters of JSON. Android reads no stored value above 2 MB. */
  totalSize: 1_000_000,
  replySize: 300_000,
  repliesPerEndpoint: 40,
  pages: 5,
};

interface Reply {
  key: string;
  endpoint: string;
  json: string;
  neededUntil?: Instant;
}

/** Of each endpoint, the newest first. */
const initialState: { replies: Reply[] } = { replies: [] };

const sizeOf = (replies: Reply[]): number =>
  replies.reduce((sum, { json }) => sum + json.length, 0);

/** The endpoint that takes most room gives way, so maps and searches never push out the chats. */
function withinLimits(replies: Reply[], now = toInstant(Date.now())): Reply[] {
  const fitting = replies.filter(({ json }) => json.length <= CACHE_LIMITS.replySize);
  const isNeeded = ({ neededUntil = '' }: Reply): number => Number(neededUntil > now);
  fitting.sort((a, b) => isNeeded(b) - isNeeded(a));
  const lists = [...groupBy(fitting, ({ endpoint }) => endpoint).values()].map((list) =>
    list.slice(0, CACHE_LIMITS.repliesPerEndpoint),
  );
  while (sizeOf(lists.flat()) > CACHE_LIMITS.totalSize)
    lists.reduce((largest, list) => (sizeOf(list) > sizeOf(largest) ? list : largest)).pop();
  return lists.flat();
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    replyKept: ({ replies }, { payload: reply }: PayloadAction<Reply>) => ({
      replies: withinLimits([reply, ...replies.filter(({ key }) => key !== reply.key)]),
    }),
    replyDropped: ({ replies }, { payload }: PayloadAction<string>) => ({
      replies: replies.filter(({ key }) => key !== payload),
    }),
    offlineCacheCleared: () => initialState,
  },
});

const { replyKept, replyDropped } = offlineCacheSlice.actions;
export const { offlineCacheCleared } = offlineCacheSlice.actions;

interface Keeping<Data, Args> {
  /** Such queries are not kept. */
  unless?(args: Args): boolean;
  /** Until then, newer replies do not push it out. */
  neededUntil?(data: Data): Instant | undefined;
  /** The part of a reply to keep, if not all of it. */
  trim?(data: Data): Data;
  /** For replies with distances. They are stored as from nowhere, and measured anew when read. */
  measure?(data: Data, origin: Position | null): Data;
}

interface Endpoint<Data, Args> {
  name: string;
  Types: { ResultType: Data; QueryArg: Args };
  matchPending(action: unknown): boolean;
}

const kept = new Map<
  string | undefined,
  Keeping<unknown, unknown> & { endpoint: Endpoint<unknown, unknown> }
>();

/** Has an endpoint's replies readable offline and after a restart. No others are. */
export function keepOffline<Data, Args>(
  endpoint: Endpoint<Data, Args>,
  keeping?: NoInfer<Keeping<Data, Args>>,
): void {
  kept.set(endpoint.name, { ...keeping, endpoint });
}

/** For an infinite query. Each restored page is fetched again, so a long scroll keeps its start. */
export function keepPagesOffline<Data, Args>(
  endpoint: Endpoint<Data, Args>,
  keeping?: NoInfer<Keeping<InfiniteData<Data, Cursor>, Args>>,
): void {
  const trim = ({ pages, pageParams }: InfiniteData<Data, Cursor>) => ({
    pages: pages.slice(0, CACHE_LIMITS.pages),
    pageParams: pageParams.slice(0, CACHE_LIMITS.pages),
  });
  kept.set(endpoint.name, { trim, ...keeping, endpoint });
}

interface State {
  api: ReturnType<typeof api.reducer>;
  offlineCache: typeof initialState;
  position: Position | null;
  session: SessionState;
}

interface QueryStart {
  meta: { arg: { endpointName: string; queryCacheKey: string; originalArgs: unknown } };
}

const isQueryStart = (action: unknown): action is QueryStart =>
  [...kept.values()].some(({ endpoint }) => endpoint.matchPending(action));

export const offlineCacheMiddleware: Middleware<object, State> = ({ dispatch, getState }) => {
  function restore({ endpointName, queryCacheKey, originalArgs }: QueryStart['meta']['arg']): void {
    const state = getState();
    if (state.api.queries[queryCacheKey]) return;
    const reply = state.offlineCache.replies.find(({ key }) => key === queryCacheKey);
    if (!reply) return;
    const stored: unknown = JSON.parse(reply.json);
    const value = kept.get(endpointName)?.measure?.(stored, selectOrigin(state)) ?? stored;
    // Endpoints are injected elsewhere, so the type of `api` knows none.
    dispatch(api.util.upsertQueryEntries([{ endpointName, arg: originalArgs, value }] as never[]));
  }

  /** A fix needs no connection, so distances follow it even where no refetch can. */
  function measureAgain(): void {
    const state = getState();
    for (const entry of Object.values(state.api.queries)) {
      const keeping = kept.get(entry?.endpointName);
      if (!entry?.data || !keeping?.measure) continue;
      const measure = () => keeping.measure?.(entry.data, selectOrigin(state)) as never;
      dispatch(
        api.util.updateQueryData(
          entry.endpointName as never,
          entry.originalArgs as never,
          measure,
        ) as never,
      );
    }
  }

  let seen: State['api']['queries'] = {};
  function keepChanges(): void {
    const [state, before] = [getState(), seen];
    seen = state.api.queries;
    if (seen === before || !state.session.token) return;
    for (const [key, entry] of Object.entries(state.api.queries)) {
      const old = before[key];
      if (entry === old || !entry?.endpointName || entry.data === undefined) continue;
      const keeping = kept.get(entry.endpointName);
      if (!keeping || keeping.unless?.(entry.originalArgs)) continue;
      if (isGone(entry.error)) {
        dispatch(replyDropped(key));
      } else if (entry.data !== old?.data || entry.fulfilledTimeStamp !== old?.fulfilledTimeStamp) {
        const data = keeping.trim?.(entry.data) ?? entry.data;
        const json = JSON.stringify(keeping.measure?.(data, null) ?? data);
        dispatch(
          replyKept({
            key,
            endpoint: entry.endpointName,
            json,
            neededUntil: keeping.neededUntil?.(data),
          }),
        );
      }
    }
  }

  return (next) => (action) => {
    // A reply that no screen shows, and that was invalidated on its way, is removed as it arrives.
    keepChanges();
    if (isQueryStart(action)) restore(action.meta.arg);
    const result = next(action);
    keepChanges();
    if (positionChanged.match(action)) measureAgain();
    return result;
  };
};
