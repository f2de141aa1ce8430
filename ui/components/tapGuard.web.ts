/**
 * In a browser the tapped place is covered for a moment, and the cover takes the second tap.
 * Whatever drives the page can see a cover and wait, where a dropped click would vanish unseen.
 */
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './doubleTap';

export function acceptTap(event: GestureResponderEvent | undefined, repeats: boolean): boolean {
  const click: unknown = event?.nativeEvent;
  // A click made by the keyboard has a count of 0, and no position.
  if (!repeats && click instanceof MouseEvent && click.detail > 0) cover(click);
  return true;
}

function cover({ clientX, clientY }: MouseEvent) {
  const { ms, radius } = DOUBLE_TAP;
  const disc = document.body.appendChild(document.createElement('div'));
  disc.className = 'tap-cover';
  disc.style.cssText = `left: ${clientX}px; top: ${clientY}px; padding: ${radius}px`;
  // The focus stays where the first tap put it.
  disc.onmousedown = (event) => event.preventDefault();
  // An animation counts from the next paint, so a slow screen is covered for as long as a fast one.
  disc.animate(null, ms).onfinish = () => disc.remove();
}
