import { Redirect } from 'expo-router';
import { eventPath, signInPath } from '@debei/core/links/addresses';
import { isGone } from '@/api/errors';
import { useTakeOver } from '@/components/invite/useTakeOver';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { useOptionalMe } from '@/hooks/useMe';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { EventDetails } from './EventDetails';
import { EventGone } from './EventGone';
import { EventSkeleton } from './EventSkeleton';
import { useEvent } from './useEvent';

interface Props {
  id: string;
  date?: string;
}

export function EventScreen({ id, date }: Props) {
  const query = useEvent(id, date);
  const refreshControl = usePullToRefresh(query);
  const me = useOptionalMe();
  useTakeOver(query.data !== undefined || !query.isFetching);

  // It may be a private event of someone who is signed out in this browser.
  if (!me && isGone(query.error))
    return <Redirect href={signInPath({ next: eventPath(id, date) })} />;

  // The address may be that of an event which was merged into this one.
  if (query.data && !query.isFetching && query.data.id !== id)
    return <Redirect href={eventPath(query.data.id, date)} />;
  if (query.data) {
    return <EventDetails event={query.data} askedDate={date} refreshControl={refreshControl} />;
  }
  return (
    <Screen header={<BackHeader />}>
      <QueryState query={query} skeleton={<EventSkeleton />} gone={<EventGone />}>
        {null}
      </QueryState>
    </Screen>
  );
}
