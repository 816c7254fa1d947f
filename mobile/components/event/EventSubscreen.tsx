import { isPoll } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { EventGone } from './EventGone';
import { useEvent } from './useEvent';

interface Props {
  id: string;
  date?: string;
  title: string;
  children: (event: EventDetail, header: ReactNode) => ReactNode;
}

/** Loads the event for a screen about its people, and heads that screen. */
export function EventSubscreen({ id, date, title, children }: Props) {
  const format = useFormat();
  const query = useEvent(id, date);
  const event = query.data;

  const header = (
    <BackHeader title={title} fallback={`/events/${id}`}>
      {event && (
        <Text variant="small" color="softInk" numberOfLines={1}>
          {dotted(!isPoll(event) && format.shortDate(dayOf(event.occurrence.startAt)), event.title)}
        </Text>
      )}
    </BackHeader>
  );
  if (event) return children(event, header);
  return (
    <Screen header={header}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={4} leading="avatar" />}
        gone={<EventGone />}
      >
        {null}
      </QueryState>
    </Screen>
  );
}
