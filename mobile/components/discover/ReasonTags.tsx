import type { RecommendedCard } from '@debei/core/schemas/discover';
import type { Reason } from '@debei/core/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/useFormat';
import { reasonIcons } from './reasonIcons';

export function ReasonTags({ event }: { event: RecommendedCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels: Record<Reason, string> = {
    pick: t('discover.why.pickTag'),
    interest: t(`vocabulary.categories.${event.category}`),
    nearby:
      event.distanceKm === null || event.approximate
        ? t('discover.why.nearbyTag')
        : format.distance(event.distanceKm),
  };
  return (
    <View style={styles.tags}>
      {event.reasons.map((reason) => (
        <Tag key={reason} icon={reasonIcons[reason]} label={labels[reason]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6, marginBottom: 2 },
});
