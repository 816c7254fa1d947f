import type { GestureResponderEvent } from 'react-native';
import { size } from '@/theme/tokens';

export const DOUBLE_TAP_MS = 500;

let vanished = { at: 0, x: 0, y: 0 };

/**
 * Whether a press is the second half of a double tap on a control that `vanishes`, and so lands on
 * whatever slid under the finger. A key press has no position, and is always meant.
 */
export function isStrayTap(event: GestureResponderEvent | undefined, vanishes = false): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  if (!x && !y) return false;
  const at = Date.now();
  if (
    Math.abs(at - vanished.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - vanished.x, y - vanished.y) < size.target / 2
  )
    return true;
  if (vanishes) vanished = { at, x, y };
  return false;
}
