import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** A group's stored colour, as a solid fill. */
  groupColor?: string;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', groupColor, size = 32 }: Props) {
  const theme = useTheme();
  const { text, fill } = tones[tone];
  const backgroundColor = groupColor ? theme.groupColor(groupColor) : theme.colors[fill];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.31, backgroundColor },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(6 + size * 0.375)}
        color={groupColor ? 'onAccent' : text}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
