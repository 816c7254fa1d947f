import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

/** How to fill a catalogue that has no events yet. */
export function FirstSteps({ placeCount }: { placeCount: number }) {
  const { t } = useTranslation();
  const places =
    placeCount > 0
      ? {
          leading: <IconTile icon={CircleCheck} tone="positive" size={40} />,
          subtitle: t('desk.firstSteps.placesDone', { count: placeCount }),
        }
      : {
          leading: <IconTile icon={MapPin} size={40} />,
          subtitle: t('desk.firstSteps.placesHint'),
        };
  return (
    <View style={styles.steps}>
      <SectionHeading title={t('desk.firstSteps.title')} />
      <Text color="softInk">{t('desk.firstSteps.text')}</Text>
      <RowGroup>
        <ListRow
          {...places}
          title={t('desk.firstSteps.places')}
          onPress={() => router.setParams({ section: 'places' })}
        />
        <ListRow
          leading={<IconTile icon={Rss} size={40} />}
          title={t('desk.firstSteps.source')}
          subtitle={t('desk.firstSteps.sourceHint')}
          onPress={() => router.push('/curator/import?from=address')}
        />
        <ListRow
          leading={<IconTile icon={CalendarPlus} size={40} />}
          title={t('desk.firstSteps.events')}
          subtitle={t('desk.firstSteps.eventsHint')}
          onPress={() => router.setParams({ section: 'events' })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ steps: { maxWidth: 640, gap: space.md } });
