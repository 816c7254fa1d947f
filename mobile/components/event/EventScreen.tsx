import { Redirect } from 'expo-router';
import { eventPath } from '@debei/core/links/addresses';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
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
