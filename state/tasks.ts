/** Keeps long or repeated work from getting in the user's way. */

/** Lets taps and painting through between two slices of work. */
export const yieldToUi = (ms = 0) => new Promise<void>((resolve) => setTimeout(resolve, ms));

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
