import type { Place } from '@/core/library/records';

export interface CompassState {
  /** Why there is no heading, if there is none to wait for. */
  failure?: 'undecided' | 'denied' | 'noSensor' | 'tablet';
  /** Of the top of the device, from magnetic north. */
  magneticDeg?: number;
  screenTurnDeg?: number;
  /** The sensor reports an error of more than 35°. */
  uncalibrated?: boolean;
  position?: Place;
}

/** Reports each change until the returned function is called. */
export type WatchCompass = (report: (change: CompassState) => void) => () => void;
