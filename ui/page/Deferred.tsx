/** Lets a screen's answer paint first. The page frame and the strip use it; screens do not. */
import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  /** Drawn in the first frame too. A list needs that, since it measures its rows. */
  eager?: boolean;
  /** Once drawn, it follows every change at once. Text fields must never lag behind the typing. */
  live?: boolean;
}

export function Deferred({ children, eager, live }: Props) {
  const deferred = useDeferredValue(children, eager ? children : null);
  return live && deferred !== null ? children : deferred;
}
