import type { PlaceCard } from '@debei/core/schemas/place';
import { dotted } from '@debei/core/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlacesInfiniteQuery } from '@/api/places';
import { Whereabouts } from '@/components/cards/Whereabouts';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDistanceText } from '@/hooks/useDistanceText';
import { browsingChanged } from '@/store/browsing';
import { useAppDispatch } from '@/store/hooks';
import { placeMotifs } from '@/theme/motifs';
import { space } from '@/theme/tokens';

/** Few enough for the first event to stay in sight. */
const SHOWN = 2;

/** The nearest places that a search finds, and the way to all of them. */
export function MatchingPlaces({ q, maxKm }: { q: string; maxKm?: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data, currentData, error } = usePlacesInfiniteQuery({ q, maxKm, limit: SHOWN });
  const page = (error ? currentData : data)?.pages[0];
  if (!page?.items.length) return null;

  function showAll(): void {
    dispatch(browsingChanged('places', { search: q, maxKm: maxKm ?? null, types: [] }));
    router.navigate('/places');
  }

  return (
    <View role="region" aria-label={t('tabs.places')} style={styles.section}>
      <SectionHeading
        inCard
        title={t('tabs.places')}
        action={page.nextCursor ? { label: t('common.seeAll'), onPress: showAll } : undefined}
      />
      <RowGroup>
        {page.items.map((place) => (
          <PlaceLine key={place.id} place={place} />
        ))}
      </RowGroup>
    </View>
  );
}

function PlaceLine({ place }: { place: PlaceCard }) {
  const { t } = useTranslation();
  const where = dotted(
    place.type !== 'other' && t(`vocabulary.placeType.${place.type}`),
    place.town ?? place.address,
  );
  return (
    <ListRow
      icon={placeMotifs[place.type].icon}
      title={place.name}
      onPress={() => router.push(`/places/${place.id}`)}
    >
      <Whereabouts where={where} distance={useDistanceText(place)} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
