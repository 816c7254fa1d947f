import { isGone } from '@/api/errors';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { EventDetails } from './EventDetails';
import { EventGone } from './EventGone';
import { EventSkeleton } from './EventSkeleton';
import { useEvent } from './useEvent';
import { useWatch } from './useWatch';

interface Props {
  id: string;
  date?: string;
}

export function EventScreen({ id, date }: Props) {
  const query = useEvent(id, date);
  const refreshControl = usePullToRefresh(query);
  useWatch(id);

  if (query.data && !isGone(query.error)) {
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
