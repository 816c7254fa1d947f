import type { Bounds } from '@debei/core/region/shape';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { clamp, MAX_ZOOM, shifted, zoomedAround, type Camera, type Point } from '../camera';

interface Limits {
  /** Where the middle of the view may be. */
  bounds: Bounds;
  minZoom: number;
}

/** Holds and moves the drawn map's camera. Anchors count from the middle of the view. */
export interface CameraRig {
  limit: (limits: Limits) => void;
  /** Follows a finger or wheel at once. */
  move: (by: Point, steps?: number, anchor?: Point) => void;
  glide: (by: Point) => void;
  zoom: (steps: number, anchor?: Point) => void;
  flyTo: (camera: Camera) => void;
  stop: () => void;
}

const MIDDLE = { x: 0, y: 0 };
const FLIGHT_MS = 350;

/** Shifts in step with the ground that the view covers, so that the goal never leaves it. */
function between(from: Camera, to: Camera, progress: number): Camera {
  const steps = to.zoom - from.zoom;
  const share =
    Math.abs(steps) < 0.01 ? progress : (1 - 2 ** (-steps * progress)) / (1 - 2 ** -steps);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    zoom: from.zoom + steps * progress,
  };
}

export function createCameraRig(start: Camera, onChange: (camera: Camera) => void): CameraRig {
  let camera = start;
  /** Where a flight will end. Quick presses of a button add up from there. */
  let goal = start;
  let flight: Animated.CompositeAnimation | undefined;
  let limits: Limits = { bounds: { west: -180, south: -85, east: 180, north: 85 }, minZoom: 0 };

  const allowedZoom = (zoom: number): number => clamp(zoom, limits.minZoom, MAX_ZOOM);
  const allowed = ({ lat, lng, zoom }: Camera): Camera => ({
    lat: clamp(lat, limits.bounds.south, limits.bounds.north),
    lng: clamp(lng, limits.bounds.west, limits.bounds.east),
    zoom: allowedZoom(zoom),
  });

  function show(next: Camera): void {
    camera = next;
    onChange(next);
  }

  function stop(): void {
    flight?.stop();
    flight = undefined;
    goal = camera;
  }

  async function fly(target: Camera): Promise<void> {
    stop();
    const [from, to] = [camera, allowed(target)];
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => show(between(from, to, value)));
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: FLIGHT_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    [goal, flight] = [to, animation];

    const prefersStillness = await AccessibilityInfo.isReduceMotionEnabled();
    if (flight !== animation) return;
    if (prefersStillness) show(to);
    else animation.start();
  }

  return {
    limit: (next) => (limits = next),
    move(by, steps = 0, anchor = MIDDLE) {
      show(allowed(zoomedAround(shifted(camera, by), anchor, allowedZoom(camera.zoom + steps))));
      stop();
    },
    glide: (by) => void fly(shifted(goal, by)),
    zoom: (steps, anchor = MIDDLE) =>
      void fly(zoomedAround(goal, anchor, allowedZoom(goal.zoom + steps))),
    flyTo: (target) => void fly(target),
    stop,
  };
}
