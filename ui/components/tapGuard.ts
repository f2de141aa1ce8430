/**
 * Drops the second half of a double tap, whatever has come to lie under the finger by then.
 * It goes by the touches' own times, since a busy app may get both long after they were made.
 */
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './doubleTap';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity, repeats: false };

export function acceptTap(event: GestureResponderEvent | undefined, repeats: boolean): boolean {
  const { pageX = 0, pageY = 0, timestamp = 0 } = event?.nativeEvent ?? {};
  // A screen reader or a keyboard presses at no position.
  if (!pageX && !pageY) return true;
  const second =
    timestamp - last.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius;
  if (second && !(repeats && last.repeats)) return false;
  last = { pageX, pageY, timestamp, repeats };
  return true;
}
