/** How the screen is turned on the device. The heading is the device's, so the dial needs both. */
import { Orientation, getOrientationAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import type { RotationFailure, ScreenRotation, Watch } from './types';

/** Android fires no event for a flip between the two landscapes, so the rotation is polled. */
const POLL_MS = 400;
const TABLET_WIDTH = 600;
/** A window with this share of a phone's screen lies the same way round as the screen. */
const MIN_SCREEN_SHARE = 0.8;

/** In LANDSCAPE_RIGHT the top of the device points left, on both platforms. */
const ROTATION_DEG = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Either case can put the dial a quarter turn out. */
function androidFailure(): RotationFailure | null {
  const [screen, window] = [Dimensions.get('screen'), Dimensions.get('window')];
  // A tablet's sensor may be mounted along either edge, and no library tells which.
  if (Math.min(screen.width, screen.height) >= TABLET_WIDTH) return 'tablet';
  // The library infers the orientation from the shape of the window.
  const share = (window.width * window.height) / (screen.width * screen.height);
  return share < MIN_SCREEN_SHARE ? 'splitScreen' : null;
}

async function readRotation(): Promise<ScreenRotation> {
  const failure = Platform.OS === 'android' && androidFailure();
  if (failure) return failure;
  const orientation = await getOrientationAsync().catch(() => Orientation.UNKNOWN);
  if (orientation !== Orientation.UNKNOWN) return ROTATION_DEG[orientation];
  // iOS can report UNKNOWN from launch until the first turn.
  const { width, height } = Dimensions.get('window');
  return height > width ? 0 : 'unknownRotation';
}

export const watchRotation: Watch<ScreenRotation> = (report) => {
  const read = () => void readRotation().then(report);
  read();
  const timer = setInterval(read, POLL_MS);
  return () => clearInterval(timer);
};
