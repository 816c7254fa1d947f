import { positionOf } from '@debei/core/distance';
import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MiniMap } from '@/components/map/MiniMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import { categoryMotifs } from '@/theme/motifs';
import { space } from '@/theme/tokens';

export function PlaceCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const distance = useDistanceText(event);
  const { place, approximate, town } = event;
  const position = positionOf(event);
  const address = place?.address ?? event.freeAddress ?? '';
  const showOnMap = useShowOnMap({ name: place?.name, address, position, approximate });
  if (!place && !address) return null;

  return (
    <Card>
      <SectionHeading
        inCard
        title={t('event.place.title')}
        detail={distance && t('event.place.away', { distance })}
      />
      {position && (
        <Touchable
          aria-label={t('event.place.map', { action: showOnMap.label })}
          onPress={showOnMap.onPress}
          style={styles.map}
        >
          <MiniMap
            position={position}
            motif={categoryMotifs[event.category]}
            approximate={approximate}
          />
        </Touchable>
      )}
      <View>
        <Text variant="strong" selectable>
          {place?.name ?? address}
        </Text>
        {(place || approximate) && (
          <Text variant="small" color="softInk" selectable>
            {place ? address : t('event.place.approximate', { town })}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <Button compact variant="secondary" {...showOnMap} />
        {place && (
          <Button
            compact
            variant="secondary"
            label={t('event.place.open')}
            onPress={() => router.push(`/places/${place.id}`)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { marginVertical: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginBottom: -space.xs },
});
