import type { Page } from '@debei/core/schemas/fields';
import type { NewsItem, NewsMark, Reach, UnseenNews } from '@debei/core/schemas/news';
import type { Locale } from '@debei/core/vocabulary';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api } from './base';
import { byCursor, pageRequest, type Cursor } from './paging';

const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    news: build.infiniteQuery<Page<NewsItem>, Locale, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam, queryArg: locale }) =>
        pageRequest('/activity', pageParam, { limit: 30, locale }),
      providesTags: ['News'],
    }),
    unseenNews: build.query<UnseenNews, Locale>({
      query: (locale) => ({ url: '/activity/unseen', params: { locale } }),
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
