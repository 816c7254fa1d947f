import type { PlaceCard } from '@debei/core/schemas/place';
import { dotted } from '@debei/core/text';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureRow } from '@/components/cards/PictureRow';
import { Whereabouts } from '@/components/cards/Whereabouts';
import { Tag } from '@/components/ui/Tag';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFormat } from '@/hooks/useFormat';

export const PlaceRow = memo(function PlaceRow({ place }: { place: PlaceCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistanceText(place);
  const { id, type, town, address, eventCount: count } = place;
  // A town has many a "Sportplatz".
  const [street = address] = address.split(',');
  return (
    <PictureRow
      testID="place-row"
      subject={place}
      kicker={dotted(
        t(`vocabulary.placeType.${type}`),
        count > 0 && t('places.events', { count, number: format.number(count) }),
      )}
      badge={place.partner && <Tag icon={BadgeCheck} label={t('places.partner')} />}
      title={place.name}
      onPress={() => router.push(`/places/${id}`)}
    >
      {town && !street.includes(town) && <Whereabouts where={street} />}
      <Whereabouts where={town ?? address} distance={distance} />
    </PictureRow>
  );
});
