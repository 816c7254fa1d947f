import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a legend entry: the icon takes this colour, and the chip never fills. */
  iconColor?: string;
}

export function Chip({ label, icon: Glyph, iconColor, style, ...rest }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFilled = rest.selected && !iconColor;
  const color = isFilled ? 'onAccent' : 'ink';
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.face, isFilled && styles.filled]}>
        {Glyph && (
          <View aria-hidden>
            <Glyph size={16} color={iconColor ?? colors[color]} />
          </View>
        )}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  target: { justifyContent: 'center', flexShrink: 1, borderRadius: radius.control },
  face: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
