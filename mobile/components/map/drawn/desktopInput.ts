import type { CameraRig } from './cameraRig';

const ARROW_STEP = 96;
/** Zoom steps for each unit of a wheel's delta, which counts pixels, lines or pages. */
const WHEEL_STEPS = [0.004, 0.12, 1];
/** A pinch on a trackpad arrives as the wheel with Ctrl held, in much smaller deltas. */
const PINCH_BOOST = 4;

/** Adds the wheel and the keyboard in a browser, and returns what removes them again. */
export function listenToDesktop(
  surface: HTMLElement,
  rig: CameraRig,
  onEscape: () => void,
): () => void {
  const keys: Record<string, () => void> = {
    ArrowLeft: () => rig.glide({ x: -ARROW_STEP, y: 0 }),
    ArrowRight: () => rig.glide({ x: ARROW_STEP, y: 0 }),
    ArrowUp: () => rig.glide({ x: 0, y: -ARROW_STEP }),
    ArrowDown: () => rig.glide({ x: 0, y: ARROW_STEP }),
    '+': () => rig.zoom(1),
    '=': () => rig.zoom(1),
    '-': () => rig.zoom(-1),
    Escape: onEscape,
  };

  function pressKey(event: KeyboardEvent): void {
    const action = keys[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  }

  function turnWheel(event: WheelEvent): void {
    event.preventDefault();
    const { x, y, width, height } = surface.getBoundingClientRect();
    const anchor = { x: event.clientX - x - width / 2, y: event.clientY - y - height / 2 };
    const rate = (WHEEL_STEPS[event.deltaMode] ?? 0) * (event.ctrlKey ? PINCH_BOOST : 1);
    rig.move({ x: 0, y: 0 }, -event.deltaY * rate, anchor);
  }

  // Unlike "hidden", "clip" cannot be scrolled by focusing a pin at the edge.
  Object.assign(surface.style, { overflow: 'clip', touchAction: 'none', cursor: 'grab' });
  const listening = new AbortController();
  surface.addEventListener('keydown', pressKey, { signal: listening.signal });
  surface.addEventListener('wheel', turnWheel, { signal: listening.signal, passive: false });
  return () => listening.abort();
}
