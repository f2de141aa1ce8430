/** Lets the answer paint first. What is inside these is drawn straight after, in slices between taps. */
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Held free meanwhile, so that what lies below does not jump. */
  height?: number;
}

const room = (height?: number) => (height ? <View style={{ height }} /> : null);

/** Appears late, and follows each change late. */
export function Later({ children, height }: Props) {
  return useDeferredValue(children, room(height));
}

/** Appears late, and then keeps up. Text fields need this: they must never lag behind the typing. */
export function AppearsLater({ children, height, atOnce = false }: Props & { atOnce?: boolean }) {
  return useDeferredValue(true, atOnce) ? children : room(height);
}

/** Appears at once, and follows each change late. A list needs this, since it measures its rows. */
export function FollowsLater({ children }: Pick<Props, 'children'>) {
  return useDeferredValue(children);
}
