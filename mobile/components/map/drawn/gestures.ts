import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';
import type { Point } from '../camera';
import type { CameraRig } from './cameraRig';

interface Gestures {
  handlers: GestureResponderHandlers;
  /** The listener learns where the tap was, counted from the middle of the view. */
  listenForTap: (listener: (anchor: Point) => void) => void;
}

/** The middle of the fingers on the page, and how far the first two are apart. */
interface Grip extends Point {
  spread: number;
}

const TAP_SLOP = 6;
const DOUBLE_TAP = { ms: 300, distance: 32 };
/** A flung map travels on as far as it would in this time at the finger's speed. */
const FLING_MS = 120;
/** A finger that rested this long before it lifted flings nothing. */
const REST_MS = 80;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Drag, fling, pinch, tap and double tap, by finger or mouse. Built on PanResponder, because
 * gesture-handler would bring reanimated into the browser's bundle.
 */
export function createGestures(
  rig: CameraRig,
  onDragging: (isDragging: boolean) => void,
): Gestures {
  let onTap: ((anchor: Point) => void) | undefined;
  let middle: Point = { x: 0, y: 0 };
  let down: Point = middle;
  let grip: Grip = { ...middle, spread: 0 };
  let movedAt: number | undefined;
  let lastTap: (Point & { at: number }) | undefined;

  const anchorOf = ({ x, y }: Point): Point => ({ x: x - middle.x, y: y - middle.y });
  const isDrag = (next: Grip): boolean => next.spread > 0 || distance(next, down) > TAP_SLOP;
  const regrip = (event: GestureResponderEvent): void => void (grip = gripOf(event));

  function tap(at: number): void {
    const isSecond =
      lastTap && at - lastTap.at < DOUBLE_TAP.ms && distance(down, lastTap) < DOUBLE_TAP.distance;
    lastTap = isSecond ? undefined : { ...down, at };
    if (isSecond) rig.zoom(1, anchorOf(down));
    else onTap?.(anchorOf(down));
  }

  const responder = PanResponder.create({
    // Sees every touch first, and still lets a pin under it have its tap.
    onStartShouldSetPanResponderCapture(event) {
      down = grip = gripOf(event);
      return false;
    },
    onStartShouldSetPanResponder: () => true,
    onMoveShouldSetPanResponderCapture: (event) => isDrag(gripOf(event)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant({ currentTarget }) {
      const { x, y, width, height } = currentTarget.getBoundingClientRect();
      middle = { x: x + width / 2, y: y + height / 2 };
      movedAt = undefined;
      rig.stop();
    },
    onPanResponderStart: regrip,
    onPanResponderEnd: regrip,
    onPanResponderMove(event) {
      const next = gripOf(event);
      if (movedAt === undefined && !isDrag(next)) return;
      const steps = grip.spread && next.spread ? Math.log2(next.spread / grip.spread) : 0;
      rig.move({ x: grip.x - next.x, y: grip.y - next.y }, steps, anchorOf(next));
      grip = next;
      movedAt = event.nativeEvent.timestamp;
      onDragging(true);
    },
    onPanResponderRelease({ nativeEvent: { timestamp } }, { vx, vy }) {
      onDragging(false);
      if (movedAt === undefined) tap(timestamp);
      else if (timestamp - movedAt < REST_MS) rig.glide({ x: -vx * FLING_MS, y: -vy * FLING_MS });
    },
    onPanResponderTerminate: () => onDragging(false),
  });
  return { handlers: responder.panHandlers, listenForTap: (listener) => (onTap = listener) };
}
