import type { Place } from '@/core/library/records';

export interface CompassState {
  /** Why there is no heading, if there is none to wait for. */
  failure?: 'undecided' | 'denied' | 'noSensor';
  /** Of the top of the device, from magnetic north. */
  magneticDeg?: number;
  /** The sensor reports an error of more than 35°. */
  uncalibrated?: boolean;
  position?: Place;
}

export type RotationFailure = 'tablet' | 'splitScreen' | 'unknownRotation';

/** Degrees that the top of the screen lies clockwise of the top of the device, or why that is not known. */
export type ScreenRotation = number | RotationFailure;

/** Reports until the returned function is called. */
export type Watch<T> = (report: (value: T) => void) => () => void;
