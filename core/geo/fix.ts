/** Whether a position from the device is good enough to place a pin by. */
import type { Place } from '../library/records';
import { accept, refuse, type Result } from '../util/result';
import { MINUTE } from '../time/zone';
import { distanceText, type Display } from '../text/units';

const ROUGHEST_M = 100;
const OLDEST = 2 * MINUTE;

export interface Fix extends Place {
  accuracyM: number | null;
  at: number;
  /** The user allowed only an approximate location. */
  approximate: boolean;
}

export type FixFailure = 'denied' | 'unavailable';

const INSTEAD = 'or use the map or coordinates.';

export function pinFromFix(fix: Fix | FixFailure, now: number, display: Display): Result<Fix> {
  if (fix === 'denied') return refuse(`Location is not allowed. Allow it in settings, ${INSTEAD}`);
  if (fix === 'unavailable') return refuse(`No position came in. Try under open sky, ${INSTEAD}`);
  if (fix.approximate)
    return refuse(`Only your approximate location is allowed. Allow the precise one, ${INSTEAD}`);
  if (now - fix.at > OLDEST) return refuse(`The last position is stale. Try again, ${INSTEAD}`);
  if (fix.accuracyM !== null && fix.accuracyM > ROUGHEST_M)
    return refuse(
      `The position is only approximate (±${distanceText(fix.accuracyM, display)}). Try again, ${INSTEAD}`,
    );
  return accept(fix);
}
