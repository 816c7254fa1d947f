import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { WEEK_HEIGHT } from './DayCell';

const SETTLE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** Nothing moves in it: it outlasts the click that ends a drag. */
const RELEASE = { duration: 50, reduceMotion: ReduceMotion.Never };
const SLOP = 12;
const SWIPE_DISTANCE = 56;
const ENTRY_DISTANCE = 96;
/** A flick counts as far as it would travel in this many seconds. */
const FLICK = 0.15;

interface Options {
  weeks: number;
  /** The week that stays when the month is folded, from 0. */
  week: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onStep: (direction: -1 | 1) => void;
}

/** The month's motion: a vertical drag folds it to one week, and a swipe turns the page. */
export function useFold({ weeks, week, isOpen, onOpenChange, onStep }: Options) {
  const openness = useSharedValue(Number(isOpen));
  const shift = useSharedValue(0);
  const dragging = useSharedValue(0);
  const travel = (weeks - 1) * WEEK_HEIGHT;
  const hiddenAbove = week * WEEK_HEIGHT;

  useEffect(() => openness.set(withTiming(Number(isOpen), SETTLE)), [isOpen, openness]);

  function step(direction: -1 | 1): void {
    onStep(direction);
    shift.set(
      withSequence(withTiming(direction * ENTRY_DISTANCE, { duration: 0 }), withTiming(0, SETTLE)),
    );
  }

  const fold = Gesture.Pan()
    .withTestId('month-fold')
    .activeOffsetY([-SLOP, SLOP])
    .onStart(() => dragging.set(1))
    .onUpdate(({ translationY }) =>
      openness.set(clamp(Number(isOpen) + translationY / travel, 0, 1)),
    )
    .onEnd(({ translationY, velocityY }) => {
      const reach = translationY + velocityY * FLICK;
      const opens = Math.abs(reach) > SWIPE_DISTANCE ? reach > 0 : isOpen;
      openness.set(withTiming(Number(opens), SETTLE));
      dragging.set(withTiming(0, RELEASE));
      scheduleOnRN(onOpenChange, opens);
    });

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-SLOP, SLOP])
    .onStart(() => dragging.set(1))
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const reach = translationX + velocityX * FLICK;
      dragging.set(withTiming(0, RELEASE));
      if (Math.abs(reach) > SWIPE_DISTANCE) scheduleOnRN(step, reach < 0 ? 1 : -1);
      else shift.set(withTiming(0, SETTLE));
    });

  return {
    gesture: Gesture.Race(fold, swipe),
    step,
    /** A browser ends a mouse's drag with a click on the day where it began. */
    isDragging: (): boolean => dragging.get() > 0,
    windowStyle: useAnimatedStyle(() => ({ height: WEEK_HEIGHT + travel * openness.get() })),
    gridStyle: useAnimatedStyle(() => ({
      opacity: clamp(1 - Math.abs(shift.get()) / (3 * ENTRY_DISTANCE), 0, 1),
      transform: [{ translateX: shift.get() }, { translateY: hiddenAbove * (openness.get() - 1) }],
    })),
  };
}
