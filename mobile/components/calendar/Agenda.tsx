import type { CalendarItem } from '@debei/core/schemas/calendar';
import { effectiveEnd, msOf, type Day } from '@debei/core/time';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenInvitationsQuery } from '@/api/calendar';
import { dateKey } from '@/api/weather';
import { FreeFriendsCard } from '@/components/availability/FreeFriendsCard';
import { ListCell } from '@/components/cards/ListCell';
import { QueryState } from '@/components/shell/QueryState';
import { Banner } from '@/components/ui/Banner';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { size, space } from '@/theme/tokens';
import { AgendaRow } from './AgendaRow';
import { DayHeading } from './DayHeading';
import { EmptyDay } from './EmptyDay';
import { Invitations } from './Invitations';
import { PublicFooter } from './PublicFooter';
import { SourceToggles } from './SourceToggles';
import type { DayQuery } from './useMonth';
import { usePublicList } from './usePublicList';

/** All that scrolls under the month: invitations, who is free, and the day's events. */
export function Agenda({ day, query }: { day: Day; query: DayQuery }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const list = useRef<FlashListRef<CalendarItem>>(null);
  const invitations = useOpenInvitationsQuery();
  const content = query.data;
  const publicList = usePublicList(day, content?.publicCount ?? 0);
  const refreshControl = usePullToRefresh(query, invitations, publicList.query);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [day]);

  const weatherPages = useMemo(
    () => content && [content, ...(publicList.pages ?? [])],
    [content, publicList.pages],
  );
  // After an answer the two replies come one by one, and for a moment both may hold the date.
  const listed = new Set(content?.items.map(dateKey));
  const rows = [
    ...(content?.items ?? []),
    ...publicList.items.filter((item) => !listed.has(dateKey(item))),
  ];
  const isOver = (item: CalendarItem): boolean =>
    day === format.today && msOf(effectiveEnd(item)) <= now;
  const over = rows.filter(isOver);
  const goingOn = content?.goingOn ?? [];
  const { isFetching, error } = publicList.query;
  const wantsMore = publicList.pages && publicList.isWaiting && !isFetching && !error;

  return (
    <WeatherChips pages={weatherPages}>
      <FlashList
        ref={list}
        data={[...rows.filter((item) => !isOver(item)), ...over]}
        keyExtractor={dateKey}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item === over[0] && (
              <>
                <PublicFooter list={publicList} />
                <SectionHeading title={t('plans.calendar.earlier')} style={styles.earlier} />
              </>
            )}
            <AgendaRow item={item} day={day} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SourceToggles />
            <Invitations invitations={invitations.data?.items ?? []} />
            <DayHeading day={day} />
            <FreeFriendsCard day={day} />
            {goingOn.length > 0 && (
              <Banner
                icon={Repeat}
                title={t('plans.calendar.goesOn', {
                  count: goingOn.length,
                  titles: format.names(goingOn),
                })}
                message={t('plans.calendar.horizon')}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryState
            query={query}
            skeleton={<SkeletonRows leading="avatar" count={3} style={styles.row} />}
          >
            {({ hidesSome }) =>
              !publicList.isWaiting && <EmptyDay day={day} hidesSome={hidesSome} />
            }
          </QueryState>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {over.length === 0 && <PublicFooter list={publicList} />}
          </View>
        }
        onEndReached={wantsMore ? publicList.load : undefined}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        // The sheets that open from the header take their taps through this list.
        keyboardShouldPersistTaps="handled"
      />
    </WeatherChips>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  row: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: 6 },
  earlier: { paddingBottom: space.sm },
  footer: { paddingHorizontal: space.gutter, paddingBottom: size.fabClearance },
});
