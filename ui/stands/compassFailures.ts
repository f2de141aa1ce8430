/** Why the compass dial is not turning. */
import type { CompassFailure } from '@/state/compass';

export const COMPASS_FAILURES: Record<CompassFailure, string> = {
  undecided: 'North is up. The dial turns with you once location is allowed.',
  denied: 'North is up, because location is not allowed.',
  noSensor: 'North is up, because this device reports no compass heading.',
  tablet: 'North is up, because an Android tablet does not tell which way its compass is mounted.',
  splitScreen:
    'North is up, because in split screen or a small window Android does not tell which way the screen is turned. Give the app the whole screen.',
  unknownRotation:
    'North is up, because this device does not tell which way the screen is turned. Hold it upright.',
};
