/** The live part of the stand compass. The sensors run only while it is wanted and the app is in front. */
import { useEffect, useState } from 'react';
import { declinationAt, trueHeading } from '@/core/geo/heading';
import type { Place } from '@/core/library/records';
import { watchCompass, watchRotation } from '@/platform/compass';
import type { CompassState, RotationFailure, ScreenRotation } from '@/platform/compass/types';
import { onForegroundChange } from '@/platform/device';
import { askForLocation } from '@/platform/position';

export type CompassFailure = NonNullable<CompassState['failure']> | RotationFailure;

/** Apart from `useCompass`, so that the compiler keeps the model's result from heading to heading. */
function useDeclination(stand: Place, needed: boolean) {
  const [openedAt] = useState(() => Date.now());
  return needed ? declinationAt(stand, openedAt) : 0;
}

export function useCompass(stand: Place, wanted: boolean) {
  const [state, setState] = useState<CompassState>({});
  const [rotation, setRotation] = useState<ScreenRotation>();
  const [inFront, setInFront] = useState(true);
  const [attempt, setAttempt] = useState(0);
  const showing = wanted && inFront;
  const running = showing && typeof rotation === 'number';

  useEffect(() => onForegroundChange(setInFront), []);
  useEffect(() => (showing ? watchRotation(setRotation) : undefined), [showing]);
  useEffect(() => {
    if (!running) return;
    const stop = watchCompass((change) => setState((before) => ({ ...before, ...change })));
    return () => {
      stop();
      setState(({ failure }) => ({ failure }));
    };
  }, [running, attempt]);

  const { magneticDeg, position, uncalibrated } = state;
  const failure: CompassFailure | undefined =
    typeof rotation === 'string' ? rotation : state.failure;
  const live = running && !failure && magneticDeg !== undefined;
  const declination = useDeclination(stand, live);
  return {
    failure,
    uncalibrated: live && uncalibrated,
    headingDeg: live ? trueHeading(magneticDeg, declination, rotation) : null,
    position: live ? position : undefined,
    allow: () => askForLocation().then(() => setAttempt(attempt + 1)),
  };
}
