import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface Props {
  count?: number;
  /** What the awaited rows start with. */
  leading?: 'picture' | 'avatar';
  style?: StyleProp<ViewStyle>;
}

export function SkeletonRows({ count = 5, leading = 'picture', style }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} compact flush style={styles.row}>
          {leading === 'picture' ? (
            <Skeleton width={96} height={100} radius={0} />
          ) : (
            <Skeleton width={40} height={40} radius={20} style={styles.avatar} />
          )}
          <View style={styles.lines}>
            {leading === 'picture' && <Skeleton width="22%" height={12} />}
            <Skeleton width={index % 2 ? '62%' : '80%'} />
            <Skeleton width="44%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: { marginLeft: space.lg, marginVertical: space.md },
  lines: { flex: 1, gap: space.sm, padding: space.md },
});
