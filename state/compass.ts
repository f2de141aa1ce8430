/** The live part of the stand compass. The sensors run only while it is wanted and the app is in front. */
import { useEffect, useMemo, useState } from 'react';
import { declinationAt, trueHeading } from '@/core/geo/heading';
import type { Place } from '@/core/library/records';
import { watchCompass } from '@/platform/compass';
import type { CompassState } from '@/platform/compass/types';
import { onForegroundChange } from '@/platform/device';
import { askForLocation } from '@/platform/position';

export type CompassFailure = NonNullable<CompassState['failure']>;

export function useCompass(stand: Place, wanted: boolean) {
  const [state, setState] = useState<CompassState>({});
  const [inFront, setInFront] = useState(true);
  const [attempt, setAttempt] = useState(0);
  const [openedAt] = useState(() => Date.now());
  const running = wanted && inFront;

  useEffect(() => onForegroundChange(setInFront), []);
  useEffect(() => {
    if (!running) return;
    const stop = watchCompass((change) => setState((before) => ({ ...before, ...change })));
    return () => {
      stop();
      setState(({ failure }) => ({ failure }));
    };
  }, [running, attempt]);

  const { magneticDeg, screenTurnDeg = 0, failure, position, uncalibrated } = state;
  const live = running && !failure && magneticDeg !== undefined;
  const declination = useMemo(
    () => (live ? declinationAt(stand, openedAt) : 0),
    [live, stand, openedAt],
  );
  return {
    failure,
    uncalibrated: live && uncalibrated,
    headingDeg: live ? trueHeading(magneticDeg, declination, screenTurnDeg) : null,
    position: live ? position : undefined,
    allow: () => askForLocation().then(() => setAttempt(attempt + 1)),
  };
}
