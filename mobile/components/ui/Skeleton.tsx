import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block where content is about to appear. It holds still for those who ask for less motion. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: Props) {
  const { colors } = useTheme();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1400,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    async function respectReducedMotion(): Promise<void> {
      if (await AccessibilityInfo.isReduceMotionEnabled()) pulse.stop();
    }
    pulse.start();
    void respectReducedMotion();
    return () => pulse.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.9, 0.4, 0.9] });
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, opacity, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
      ]}
    />
  );
}
