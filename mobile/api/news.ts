import type { Page } from '@debei/core/schemas/fields';
import type { NewsItem, NewsMark, Reach, UnseenNews } from '@debei/core/schemas/news';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api } from './base';
import { byCursor, pageRequest, type Cursor } from './paging';

const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    news: build.infiniteQuery<Page<NewsItem>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/activity', pageParam, { limit: 30 }),
      providesTags: ['News'],
    }),
    unseenNews: build.query<UnseenNews, void>({
      query: () => '/activity/unseen',
      providesTags: ['News'],
      // It only feeds badges and marks.
      extraOptions: { quiet: true },
    }),
    markNews: build.mutation<void, NewsMark>({
      query: (body) => ({ url: '/activity/read', method: 'POST', body }),
      invalidatesTags: (_result, error) => (error ? [] : ['News']),
    }),
    reach: build.query<Reach, void>({
      query: () => '/me/reach',
      providesTags: ['Reach'],
      extraOptions: { quiet: true },
    }),
  }),
});

keepPagesOffline(newsApi.endpoints.news);
keepOffline(newsApi.endpoints.unseenNews);

export const { useNewsInfiniteQuery, useUnseenNewsQuery, useMarkNewsMutation, useReachQuery } =
  newsApi;
