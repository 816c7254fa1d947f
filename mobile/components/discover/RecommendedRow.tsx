import type { RecommendedCard } from '@debei/core/schemas/discover';
import type { Page } from '@debei/core/schemas/fields';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideScroller } from '@/components/ui/SideScroller';
import { Skeleton } from '@/components/ui/Skeleton';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { useOptionalMe } from '@/hooks/useMe';
import { space } from '@/theme/tokens';
import { PICTURE_HEIGHT, RecommendedTile } from './RecommendedTile';

const TILE_WIDTH = 268;
const TILES_IN_SIGHT = 2;

interface Props {
  /** Missing while they load. */
  pages: Page<RecommendedCard>[] | undefined;
  onExplain: (event: RecommendedCard) => void;
}

export function RecommendedRow({ pages, onExplain }: Props) {
  const { t } = useTranslation();
  const title = t(
    useOptionalMe()?.personalise ? 'discover.recommended.personal' : 'discover.recommended.picks',
  );
  const events = pages?.[0]?.items;
  if (events?.length === 0) return null;

  return (
    <View role="region" aria-label={title}>
      <SectionHeading
        title={title}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/recommended') }}
        style={styles.heading}
      />
      {events ? (
        <WeatherChips pages={pages}>
          {/* Another ranking is another row, which shows its best first. */}
          <SideScroller
            key={events.map(({ id }) => id).join()}
            snapToInterval={TILE_WIDTH + space.md}
            decelerationRate="fast"
            contentContainerStyle={styles.row}
          >
            <Tiles events={events} onExplain={onExplain} />
          </SideScroller>
        </WeatherChips>
      ) : (
        <View style={[styles.row, styles.waiting]}>
          <TileSkeleton />
          <TileSkeleton />
        </View>
      )}
    </View>
  );
}

/** Those out of sight follow after the first paint, which they would hold up. */
function Tiles({ events, onExplain }: { events: RecommendedCard[] } & Pick<Props, 'onExplain'>) {
  const count = useDeferredValue(events.length, TILES_IN_SIGHT);
  return events
    .slice(0, count)
    .map((event) => (
      <RecommendedTile key={event.id} event={event} onExplain={onExplain} style={styles.tile} />
    ));
}

function TileSkeleton() {
  return (
    <Card flush style={styles.tile}>
      <Skeleton height={PICTURE_HEIGHT} radius={0} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="50%" />
        <Skeleton width="80%" height={22} radius={11} />
        <Skeleton width="60%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.gutter, paddingTop: 10, zIndex: 1 },
  row: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: 10 },
  waiting: { flexDirection: 'row', overflow: 'hidden' },
  tile: { width: TILE_WIDTH },
  lines: { gap: space.md, padding: space.md },
});
