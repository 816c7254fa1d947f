import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';

export function ImportProgress({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={FileUp} size={56} />
      <Text variant="heading" align="center">
        {t('imports.running.title', { percent })}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={t('imports.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="softInk" align="center">
        {t('imports.running.text')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { alignItems: 'center', gap: space.md, padding: space.xl },
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.line },
  bar: {
    height: space.sm,
    minWidth: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
