/** Lets the answer paint first: what is inside is drawn straight after, in slices between taps. */
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Held free meanwhile, so that what lies below does not jump. */
  height?: number;
}

export function Later({ children, height }: Props) {
  const room = height ? <View style={{ height }} /> : null;
  return useDeferredValue(children, room);
}
