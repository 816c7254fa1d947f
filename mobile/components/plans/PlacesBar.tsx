import { dotted } from '@debei/core/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  taken: number;
  capacity: number;
  waiting: number;
}

export function PlacesBar({ taken, capacity, waiting }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const free = Math.max(0, capacity - taken);
  return (
    <View style={styles.places}>
      <View
        role="progressbar"
        aria-label={t('plans.places.takenLabel')}
        aria-valuemin={0}
        aria-valuemax={capacity}
        aria-valuenow={capacity - free}
        style={styles.track}
      >
        <View style={[styles.taken, { width: `${100 - (100 * free) / capacity}%` }]} />
      </View>
      <Text variant="label" color={free > 0 ? 'positive' : 'accent'}>
        {dotted(
          free > 0 ? t('plans.places.free', { count: free }) : t('plans.places.full'),
          waiting > 0 && t('plans.places.waiting', { count: waiting }),
        )}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  places: { gap: space.xs, paddingTop: space.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  taken: { height: '100%', borderRadius: radius.round, backgroundColor: colors.positive },
}));
