import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small fact about something. It cannot be tapped; a chip can. */
export function Tag({ label, icon, tone = 'accent', style }: Props) {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="caption" weight="bold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
