import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';

/** A view that fades in and out. It holds still for those who ask for less motion. */
export function Pulse({ style, ...props }: ViewProps) {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1400,
        isInteraction: false,
        useNativeDriver: true,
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
  return <Animated.View {...props} style={[{ opacity }, style]} />;
}
