import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import type { SheetMotionProps } from './SheetMotion';

const RISE = 64;

/** Rises without the gesture libraries, which would weigh on the first screen of a browser. */
export function SheetMotion({ header, children, style }: SheetMotionProps) {
  const [offset] = useState(
    () => new Animated.Value(matchMedia('(prefers-reduced-motion)').matches ? 0 : RISE),
  );

  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [offset]);

  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {header}
      {children}
    </Animated.View>
  );
}
