import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { Pulse } from './Pulse';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block where content is about to appear. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: Props) {
  const { colors } = useTheme();
  return (
    <Pulse
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}
