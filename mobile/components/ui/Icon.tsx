import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon in a theme colour, which keeps its size in a crowded row. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'ink',
  strokeWidth,
}: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
