import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/theme/tokens';

const BUBBLES = [
  { width: '55%', height: 68, alignItems: 'flex-start' },
  { width: '72%', height: 90, alignItems: 'flex-start' },
  { width: '58%', height: 52, alignItems: 'flex-end' },
  { width: '64%', height: 68, alignItems: 'flex-start' },
] as const;

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.bubbles}>
      {BUBBLES.map(({ alignItems, ...size }) => (
        <View key={size.width} style={{ alignItems }}>
          <Skeleton {...size} radius={radius.row} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.gutter,
    overflow: 'hidden',
  },
});
