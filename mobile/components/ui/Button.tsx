import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const textColors = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accent',
  positive: 'onAccent',
  danger: 'onAccent',
  quietDanger: 'danger',
} as const satisfies Record<string, ColorName>;

/** A next step offered by a toast, banner, section or empty state. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action, Omit<TouchableProps, 'children'> {
  variant?: keyof typeof textColors;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = textColors[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.target, busy && styles.busy, style]}
    >
      <View style={[styles.face, compact && styles.compact, styles[variant]]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon icon={icon} size={compact ? 16 : 20} color={color} />
        )}
        <Text
          variant={compact ? 'label' : 'strong'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.control },
  busy: { opacity: 0.85 },
  face: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.chip, gap: 6, paddingHorizontal: space.md, borderRadius: radius.chip },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  positive: { backgroundColor: colors.positive },
  danger: { backgroundColor: colors.danger },
  quiet: { paddingHorizontal: space.xs },
  quietDanger: { paddingHorizontal: space.xs },
}));
