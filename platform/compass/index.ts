/** The magnetic heading and the position, for as long as they are watched. */
import * as Location from 'expo-location';
import type { CompassState, Watch } from './types';

export { watchRotation } from './rotation';

/** Android stays silent when it has no sensor. */
const FIRST_VALUE_MS = 4000;
const MAX_POSITION_ERROR_M = 100;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 3,
  // Android's dialog pauses the app. A refusal resumes it, which would start the watch and ask again.
  mayShowUserSettingsDialog: false,
};

/** Each report holds only what has changed. */
export const watchCompass: Watch<CompassState> = (report) => {
  const subscriptions: Location.LocationSubscription[] = [];
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keep = (subscription: Location.LocationSubscription) =>
    stopped ? subscription.remove() : subscriptions.push(subscription);
  const noSensor = () => report({ failure: 'noSensor' });

  async function start() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (stopped) return;
    if (!granted) return report({ failure: canAskAgain ? 'undecided' : 'denied' });

    timer = setTimeout(noSensor, FIRST_VALUE_MS);
    // `trueHeading` is not used: on Android it is -1 at first, and later not wrapped.
    const onHeading = ({ magHeading, accuracy }: Location.LocationHeadingObject) => {
      clearTimeout(timer);
      report({ failure: undefined, magneticDeg: magHeading, uncalibrated: accuracy < 2 });
    };
    keep(await Location.watchHeadingAsync(onHeading, noSensor));

    const onPosition = ({ coords: { latitude, longitude, accuracy } }: Location.LocationObject) =>
      report({
        position:
          (accuracy ?? 0) <= MAX_POSITION_ERROR_M ? { lat: latitude, lon: longitude } : undefined,
      });
    // With location services off there is no position, but the heading still works.
    await Location.watchPositionAsync(POSITION_OPTIONS, onPosition).then(keep, () => {});
  }
  start().catch(noSensor);

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
};
