import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  count: number;
  /** For one that lies on the accent. */
  inverted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** How many things are new. Nothing at zero. */
export function CountBadge({ count, inverted, style }: Props) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, inverted && styles.inverted, style]}>
      <Text
        variant="caption"
        weight="bold"
        color={inverted ? 'accent' : 'onAccent'}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  inverted: { backgroundColor: colors.onAccent },
}));
