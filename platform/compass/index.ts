/** The magnetic heading, the screen's rotation and the position, for as long as they are watched. */
import * as Location from 'expo-location';
import * as Screen from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import type { WatchCompass } from './types';

/** Android stays silent when it has no sensor. */
const FIRST_VALUE_MS = 4000;
const TABLET_WIDTH = 600;
const ROUGHEST_POSITION_M = 100;

/** In LANDSCAPE_RIGHT the top of the device points left, on both platforms. */
const SCREEN_TURN_DEG: Record<Screen.Orientation, number> = {
  [Screen.Orientation.UNKNOWN]: 0,
  [Screen.Orientation.PORTRAIT_UP]: 0,
  [Screen.Orientation.LANDSCAPE_RIGHT]: 90,
  [Screen.Orientation.PORTRAIT_DOWN]: 180,
  [Screen.Orientation.LANDSCAPE_LEFT]: 270,
};

/** Its sensor may be mounted along either edge, and no library tells which: a quarter turn out. */
function isAndroidTablet() {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) >= TABLET_WIDTH;
}

export const watchCompass: WatchCompass = (report) => {
  const subscriptions: { remove(): void }[] = [];
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keep = (subscription: { remove(): void }) =>
    stopped ? subscription.remove() : subscriptions.push(subscription);
  const noSensor = () => report({ failure: 'noSensor' });
  const turned = (to: Screen.Orientation) => report({ screenTurnDeg: SCREEN_TURN_DEG[to] });

  async function start() {
    if (isAndroidTablet()) return report({ failure: 'tablet' });
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted) return report({ failure: canAskAgain ? 'undecided' : 'denied' });

    turned(await Screen.getOrientationAsync());
    if (stopped) return;
    keep(Screen.addOrientationChangeListener((event) => turned(event.orientationInfo.orientation)));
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
          (accuracy ?? 0) <= ROUGHEST_POSITION_M ? { lat: latitude, lon: longitude } : undefined,
      });
    const options = { accuracy: Location.Accuracy.High, distanceInterval: 3 };
    // With location services off there is no position, but the heading still works.
    await Location.watchPositionAsync(options, onPosition).then(keep, () => {});
  }
  start().catch(noSensor);

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
};
