import type { EventsQuery, StillOn } from '@debei/core/schemas/discover';
import { dotted } from '@debei/core/text';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventsInfiniteQuery, useRecommendedInfiniteQuery } from '@/api/discover';
import { itemsOf } from '@/api/paging';
import { EventRow } from '@/components/cards/EventRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormat } from '@/hooks/useFormat';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { space } from '@/theme/tokens';
import { EventsSheet } from './EventsSheet';
import { FoldedEvents } from './FoldedEvents';

/** Whoever searches for an exhibition wants to see it, and so few bury nothing. */
const SHOWN_IN_SEARCH = 3;

interface Props {
  stillOn: StillOn | undefined;
  /** The list that has left them out. */
  of: Partial<EventsQuery> | 'recommended';
  /** A list's header has no gutters of its own. */
  inList?: boolean;
}

/** Exhibitions and the like, which would otherwise come before tonight's events. */
export function StillOnEntry({ stillOn, of, inList }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = stillOn?.count ?? 0;
  const isSought = inList && of !== 'recommended' && of.q && count > 0 && count <= SHOWN_IN_SEARCH;
  const sought = useEventsInfiniteQuery(isSought ? { ...of, ongoing: 'only' } : skipToken);
  useRefreshOnReturn(isSought ? [sought] : []);
  if (!stillOn?.count) return null;

  if (sought.currentData) {
    return (
      <View style={[styles.rows, styles.inList]}>
        <SectionHeading title={t('discover.stillOn')} />
        {itemsOf(sought.currentData.pages).map((event) => (
          <EventRow key={event.id} event={event} />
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
  const isRanked = of === 'recommended';
  const listed = useEventsInfiniteQuery(isRanked ? skipToken : { ...of, ongoing: 'only' });
  const ranked = useRecommendedInfiniteQuery(isRanked ? { ongoing: 'only' } : skipToken);
  return (
    <EventsSheet
      title={t('discover.stillOn')}
      query={isRanked ? ranked : listed}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  inList: { marginHorizontal: space.gutter, marginTop: space.xs, marginBottom: space.sm },
});
