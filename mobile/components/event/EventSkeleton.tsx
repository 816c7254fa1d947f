import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/theme/tokens';

export function EventSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      <Skeleton height={84} radius={radius.card} />
      <Card style={styles.cards}>
        <Skeleton width={88} height={20} />
        <Skeleton width="75%" height={24} />
        <View style={styles.date}>
          <Skeleton width={52} height={52} radius={radius.chip} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="50%" />
          </View>
        </View>
      </Card>
      <Card style={styles.cards}>
        <Skeleton width="40%" height={20} />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  date: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
