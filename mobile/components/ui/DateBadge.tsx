import type { Day } from '@debei/core/time';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  day: Day;
  /** Filled with the accent, for a card. The plain one lies on artwork. */
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DateBadge({ day, solid, style }: Props) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={format.longDate(day)}
      style={[styles.badge, solid && styles.solid, style]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={solid ? 'onAccent' : 'accent'}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {format.shortMonth(day).toUpperCase()}
      </Text>
      <Text variant="title" color={solid ? 'onAccent' : 'ink'} style={styles.number}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  badge: {
    minWidth: 46,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  solid: { minWidth: 52, minHeight: 52, backgroundColor: colors.accent },
  number: { fontSize: 21, lineHeight: 23 },
}));
