import type { EventDetail } from '@debei/core/schemas/event';
import { useState, type ReactNode } from 'react';
import { EventGone } from '@/components/event/EventGone';
import { useEvent } from '@/components/event/useEvent';
import { QueryState } from '@/components/shell/QueryState';
import { FormFrame, FormSkeleton } from './FormFrame';

interface Props {
  id: string;
  date?: string;
  children: (event: EventDetail) => ReactNode;
}

/** Waits for the event as it stands now. After that it follows, and no failure takes the form away. */
export function WithEvent({ id, date, children }: Props) {
  const query = useEvent(id, date);
  const [event, setEvent] = useState<EventDetail>();
  if (event) return children(query.data ?? event);
  if (query.data && !query.isFetching) setEvent(query.data);
  return (
    <FormFrame>
      <QueryState query={query} skeleton={<FormSkeleton />} gone={<EventGone />}>
        <FormSkeleton />
      </QueryState>
    </FormFrame>
  );
}
