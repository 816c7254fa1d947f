import { distanceKm } from '@debei/core/distance';
import type { RecommendedCard } from '@debei/core/schemas/discover';
import { NEARBY_KM, reasonsFor } from '@debei/core/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrigin } from '@/components/location/useOrigin';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFormat } from '@/hooks/useFormat';
import { useOptionalMe } from '@/hooks/useMe';
import { space } from '@/theme/tokens';
import { reasonIcons } from './reasonIcons';

/** The reasons in plain words, worked out afresh so that they follow the settings beside them. */
export function ReasonList({ event }: { event: RecommendedCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useOptionalMe() ?? { interests: [], personalise: false };
  const km = distanceKm(useOrigin().origin, event);
  const { category } = event;
  const reasons = reasonsFor({ category, recommended: event.reasons.includes('pick') }, me, km);
  const facts = {
    category: t(`vocabulary.categories.${category}`),
    distance: useDistanceText({ ...event, distanceKm: km }) ?? '',
    limit: format.distance(NEARBY_KM),
  };

  return (
    <Card compact style={styles.card}>
      <Text variant="label" color="accent">
        {event.title}
      </Text>
      {reasons.map((reason) => (
        <View key={reason} style={styles.reason}>
          <RowContent
            icon={reasonIcons[reason]}
            title={t(`discover.why.${reason}`)}
            subtitle={t(`discover.why.${reason}Hint`, facts)}
          />
        </View>
      ))}
      {reasons.length === 0 && <Text color="softInk">{t('discover.why.none')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  reason: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
