import type { EventsQuery, StillOn } from '@debei/core/schemas/discover';
import { dotted } from '@debei/core/text';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventsInfiniteQuery, useRecommendedInfiniteQuery } from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { useEventsAtPlaceInfiniteQuery } from '@/api/places';
import { EventRow } from '@/components/cards/EventRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormat } from '@/hooks/useFormat';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { space } from '@/theme/tokens';
import { EventsSheet } from './EventsSheet';
import { FoldedEvents } from './FoldedEvents';

/** Whoever searches for an exhibition or opens its museum wants to see it, and so few bury nothing. */
const SHOWN_UNFOLDED = 3;

type List = Partial<EventsQuery> | { ranked: true } | { placeId: string };

/** A list's ongoing events. Without a list nothing is asked. */
function useOngoing(of: List | null): ComponentProps<typeof EventsSheet>['query'] {
  const only = { ongoing: 'only' } as const;
  const id = of && 'placeId' in of && of.placeId;
  const isRanked = of && 'ranked' in of;
  const atPlace = useEventsAtPlaceInfiniteQuery(id ? { id, ...only } : skipToken);
  const ranked = useRecommendedInfiniteQuery(isRanked ? only : skipToken);
  const listed = useEventsInfiniteQuery(of && !id && !isRanked ? { ...of, ...only } : skipToken);
  if (id) return atPlace;
  return isRanked ? ranked : listed;
}

interface Props {
  stillOn: StillOn | undefined;
  /** The list that has left them out. */
  of: List;
  /** A list's header has no gutters of its own. */
  inList?: boolean;
}

/** Exhibitions and the like, which would otherwise come before tonight's events. */
export function StillOnEntry({ stillOn, of, inList }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = stillOn?.count ?? 0;
  const atPlace = 'placeId' in of;
  const isSought =
    (atPlace || (inList && 'q' in of && of.q)) && count > 0 && count <= SHOWN_UNFOLDED;
  const sought = useOngoing(isSought ? of : null);
  useRefreshOnReturn(isSought ? [sought] : []);
  if (!stillOn?.count) return null;

  if (sought.currentData) {
    return (
      <View style={[styles.rows, inList && styles.inList]}>
        <SectionHeading title={t('discover.stillOn')} />
        {itemsOf(sought.currentData.pages).map((event) => (
          <EventRow key={event.id} event={event} atPlace={atPlace} />
        ))}
      </View>
    );
  }
  return (
    <FoldedEvents
      icon={CalendarClock}
      title={t('discover.stillOn')}
      hint={dotted(...stillOn.titles)}
      count={format.number(stillOn.count)}
      style={inList && styles.inList}
    >
      {(close) => <StillOnSheet of={of} onClose={close} />}
    </FoldedEvents>
  );
}

function StillOnSheet({ of, onClose }: Pick<Props, 'of'> & { onClose: () => void }) {
  const { t } = useTranslation();
  return <EventsSheet title={t('discover.stillOn')} query={useOngoing(of)} onClose={onClose} />;
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  inList: { marginHorizontal: space.gutter, marginTop: space.xs, marginBottom: space.sm },
});
