import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: Action;
  /** A thin line from edge to edge, for the state of a whole screen. */
  strip?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays for as long as it is true. */
export function Banner({ message, title, icon, tone = 'accent', action, strip, style }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, fill } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[strip ? styles.strip : styles.box, { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon icon={icon} size={strip ? 16 : 20} color={strip ? 'ink' : text} />}
      <View style={styles.words}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant={title ? 'small' : 'label'}>{message}</Text>
        {action && <Button {...action} variant="quiet" compact style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  box: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  words: { flexShrink: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -space.xs,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
}));
