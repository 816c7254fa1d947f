import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '@/theme/themedStyles';

export interface SheetMotionProps {
  header: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

const SETTLE = { duration: 280, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_SPEED = 800;

/** The sheet's panel: it slides up, and its header drags it down again. */
export function SheetMotion({ header, children, onDismiss, style }: SheetMotionProps) {
  const styles = useStyles();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED) scheduleOnRN(onDismiss);
      // Also after a dismissal, since the owner may ask first and keep the sheet open.
      offset.set(withTiming(0));
    });

  return (
    <Animated.View style={[style, position]}>
      {/* A modal is a window of its own on Android, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.gestures}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  gestures: { flexGrow: 0 },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.grey,
    opacity: 0.5,
  },
}));
