import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemsOf } from '@/api/paging';
import { usePlacesInfiniteQuery } from '@/api/places';
import { QueryState } from '@/components/shell/QueryState';
import { Cover } from '@/components/pictures/Cover';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/tokens';

interface Props {
  search: string;
  onSelect: (place: Place) => void;
}

/** Our venues that match a search, the nearest first. */
export function VenueList({ search, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const q = useDebounced([...search.trim()].slice(0, LIMITS.search).join(''));
  const query = usePlacesInfiniteQuery({ q: q || undefined });
  const places = itemsOf(query.data?.pages);
  return (
    <QueryState query={query} skeleton={<SkeletonRows count={4} leading="avatar" />}>
      {places.length === 0 ? (
        <Text color="softInk">{t('eventForm.place.noVenue')}</Text>
      ) : (
        <RowGroup>
          {places.map((place) => (
            <ListRow
              key={place.id}
              leading={<Cover subject={place} iconSize={20} style={styles.picture} />}
              title={place.name}
              subtitle={place.address}
              value={
                place.distanceKm === null || place.approximate
                  ? undefined
                  : format.distance(place.distanceKm)
              }
              chevron={false}
              onPress={() => onSelect(place)}
            />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('eventForm.place.more')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ picture: { width: 44, height: 44, borderRadius: radius.chip } });
