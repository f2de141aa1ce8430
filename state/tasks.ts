/** Keeps long or repeated work from getting in the user's way. */
import { isInBackground, onForegroundChange } from '@/platform/device';

/**
 * Lets taps and painting through between two slices of work. Out of sight there are none, and
 * Android stops every timer, so the wait ends on leaving and does not begin in the background.
 */
export const yieldToUi = (ms = 0) =>
  new Promise<void>((resolve) => {
    if (isInBackground()) return resolve();
    const timer = setTimeout(finish, ms);
    const stopListening = onForegroundChange((inFront) => inFront || finish());
    function finish() {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
  });

/** Runs one at a time. Calls made during a run share one more run, which sees all their changes. */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;
  const run = () => {
    waiting = false;
    return task();
  };
  return () => {
    if (!waiting) last = last.then(run, run);
    waiting = true;
    return last;
  };
}
