/** The real shell around a few bare screens, so that these tests depend on no feature. */
import { useLocalSearchParams } from 'expo-router';
import { Button, Text } from 'react-native';
import { api } from '@/api/base';
import NotFound from '@/app/+not-found';
import TabsLayout from '@/app/(tabs)/_layout';
import { QueryState } from '@/components/shell/QueryState';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { renderApp } from '../support/renderApp';

export const miniApi = api.injectEndpoints({
  endpoints: (build) => ({
    plan: build.query({
      query: (id) => `/plans/${id}`,
      providesTags: (_result, _error, id) => [{ type: 'Event', id }],
    }),
    quietPlan: build.query({ query: (id) => `/plans/${id}`, extraOptions: { quiet: true } }),
    privatePlan: build.query({ query: (id) => `/plans/${id}` }),
    month: build.query({ query: () => '/plans/month', providesTags: ['Calendar'] }),
    plans: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '0', getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => `/plans?cursor=${pageParam}`,
    }),
    join: build.mutation({
      query: (id) => ({ url: `/plans/${id}/join`, method: 'POST', body: {} }),
    }),
  }),
});

keepOffline(miniApi.endpoints.plan);
keepOffline(miniApi.endpoints.quietPlan);
keepPagesOffline(miniApi.endpoints.plans);

export const onJoined = jest.fn();

function Plan() {
  const { id } = useLocalSearchParams();
  const [join] = miniApi.useJoinMutation();
  const write = useWrite();
  return (
    <QueryState query={miniApi.usePlanQuery(id)} skeleton={<Text>Skeleton</Text>}>
      {({ title }) => (
        <Button title={title} onPress={() => write(() => join(id), { onSuccess: onJoined })} />
      )}
    </QueryState>
  );
}

function Plans() {
  const { data, fetchNextPage } = miniApi.usePlansInfiniteQuery();
  return (
    <Text onPress={() => fetchNextPage()}>{data?.pages.flatMap((page) => page.items).join()}</Text>
  );
}

function Home() {
  return <Text>Home of {useOptionalMe()?.displayName ?? 'a visitor'}</Text>;
}

const titled = (title) => () => <Text>{title}</Text>; // eslint-disable-line react/display-name -- bare screens

const screens = {
  '(tabs)/_layout': TabsLayout,
  '(tabs)/index': Home,
  '(tabs)/calendar': titled('Month'),
  '(auth)/sign-in': titled('Sign in'),
  '(auth)/verify': titled('Verify'),
  'i/[token]': titled('Invitation'),
  credits: titled('Credits'),
  setup: titled('Setup'),
  'events/[id]': Plan,
  'groups/[id]': Plan,
  plans: Plans,
  '+not-found': NotFound,
};

export const start = (path, options) => renderApp(path, { ...options, screens });
