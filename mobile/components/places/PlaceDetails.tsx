import type { PlaceDetail } from '@debei/core/schemas/place-detail';
import { dotted } from '@debei/core/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { usePlanEvent } from '@/components/browse/usePlanEvent';
import { HeroHeader } from '@/components/event/HeroHeader';
import { HeroScreen } from '@/components/event/HeroScreen';
import { MiniMap } from '@/components/map/MiniMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import { placeMotifs } from '@/theme/motifs';
import { space } from '@/theme/tokens';
import { ComingEvents } from './ComingEvents';

interface Props {
  place: PlaceDetail;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function PlaceDetails({ place, refreshControl }: Props) {
  const { t } = useTranslation();
  const distance = useDistanceText(place);
  const { id, name, type, address, note, website, town, approximate } = place;
  const plan = usePlanEvent({ placeId: id });
  const showOnMap = useShowOnMap({ name, address, position: place, approximate });
  const motif = placeMotifs[type];

  return (
    <HeroScreen
      subject={place}
      refreshControl={refreshControl}
      header={(collapsed) => <HeroHeader title={name} collapsed={collapsed} fallback="/places" />}
      footer={<Button icon={CalendarPlus} label={t('places.plan')} onPress={plan} />}
    >
      <Card>
        <View style={styles.tags}>
          <Tag icon={motif.icon} label={t(`vocabulary.placeType.${type}`)} />
          {place.partner && <Tag icon={BadgeCheck} label={t('places.partner')} />}
        </View>
        <Text variant="subtitle" level={1} selectable>
          {name}
        </Text>
        {note ? <Fact icon={Clock} text={note} /> : null}
        <Fact icon={MapPin} text={dotted(address, distance)} />
        <Touchable
          aria-label={t('event.place.map', { action: showOnMap.label })}
          onPress={showOnMap.onPress}
          style={styles.map}
        >
          <MiniMap position={place} motif={motif} approximate={approximate} />
        </Touchable>
        {approximate && (
          <Text variant="small" color="softInk">
            {t('event.place.approximate', { town: town ?? address })}
          </Text>
        )}
        <View style={styles.buttons}>
          <Button compact variant="secondary" {...showOnMap} />
          {website ? (
            <Button
              compact
              variant="secondary"
              role="link"
              icon={ExternalLink}
              label={t('places.website')}
              onPress={() => void Linking.openURL(website)}
            />
          ) : null}
        </View>
      </Card>
      <ComingEvents place={place} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  map: { marginTop: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginBottom: -space.xs },
});
