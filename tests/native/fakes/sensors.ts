/** Stand-ins for expo-location and expo-screen-orientation, following their native source. */
import type * as Location from 'expo-location';
import type * as Screen from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

const fresh = () => ({
  permission: { status: 'granted', granted: true, canAskAgain: true } as object,
  fix: new Promise<Location.LocationObject>(() => {}),
  lastFix: null as Location.LocationObject | null,
  /** Android's network location provider, which is off when location or its accuracy mode is. */
  networkProvider: true,
  /** Android's dialog that asks to turn it on. It resolves when the user has refused. */
  refuseDialog: async () => {},
  /** How far the device is turned anticlockwise from upright, or null when the system cannot say. */
  rotationDeg: 0 as 0 | 90 | 180 | 270 | null,
  onHeading: null as Location.LocationHeadingCallback | null,
  onPosition: null as Location.LocationCallback | null,
});

export const sensors = fresh();
export const resetSensors = () => void Object.assign(sensors, fresh());

const permission = async () => sensors.permission as Location.LocationPermissionResponse;

async function checkSettings({ mayShowUserSettingsDialog = true }: Location.LocationOptions = {}) {
  if (Platform.OS !== 'android' || sensors.networkProvider || !mayShowUserSettingsDialog) return;
  await sensors.refuseDialog();
  throw new Error('Location request failed due to unsatisfied device settings');
}

export const location = {
  Accuracy: { High: 4 },
  ...({
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: (options) => checkSettings(options).then(() => sensors.fix),
    getLastKnownPositionAsync: async () => sensors.lastFix,
    async watchHeadingAsync(callback) {
      sensors.onHeading = callback;
      return { remove: () => void (sensors.onHeading = null) };
    },
    async watchPositionAsync(options, callback) {
      await checkSettings(options);
      sensors.onPosition = callback;
      return { remove: () => void (sensors.onPosition = null) };
    },
  } satisfies Partial<typeof Location>),
};

const Orientation = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};
const BY_QUARTER_TURN = [
  Orientation.PORTRAIT_UP,
  Orientation.LANDSCAPE_RIGHT,
  Orientation.PORTRAIT_DOWN,
  Orientation.LANDSCAPE_LEFT,
];

/** Android guesses the device's natural shape from the window's, and a wrong guess adds a quarter turn. */
async function getOrientationAsync() {
  if (sensors.rotationDeg === null) return Orientation.UNKNOWN;
  const { width, height } = Dimensions.get('window');
  const turns = sensors.rotationDeg / 90;
  const takenForPhone = Platform.OS === 'ios' || (turns % 2 ? width > height : height > width);
  return BY_QUARTER_TURN[(turns + (takenForPhone ? 0 : 1)) % 4];
}

export const screen = {
  Orientation,
  ...({ getOrientationAsync } satisfies Partial<typeof Screen>),
};
