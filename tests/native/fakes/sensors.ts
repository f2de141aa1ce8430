/** Stand-ins for expo-location and expo-screen-orientation, typed by their types. */
import type * as Location from 'expo-location';
import type * as Screen from 'expo-screen-orientation';

export const sensors = {
  permission: { status: 'granted', granted: true, canAskAgain: true } as object,
  fix: new Promise<Location.LocationObject>(() => {}),
  lastFix: null as Location.LocationObject | null,
  orientation: 1 as Screen.Orientation,
  onHeading: null as Location.LocationHeadingCallback | null,
  onPosition: null as Location.LocationCallback | null,
};

const permission = async () => sensors.permission as Location.LocationPermissionResponse;

export const location = {
  Accuracy: { High: 4 },
  ...({
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: () => sensors.fix,
    getLastKnownPositionAsync: async () => sensors.lastFix,
    async watchHeadingAsync(callback) {
      sensors.onHeading = callback;
      return { remove: () => void (sensors.onHeading = null) };
    },
    async watchPositionAsync(_options, callback) {
      sensors.onPosition = callback;
      return { remove: () => void (sensors.onPosition = null) };
    },
  } satisfies Partial<typeof Location>),
};

export const screen = {
  Orientation: {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  },
  ...({
    getOrientationAsync: async () => sensors.orientation,
    addOrientationChangeListener: () => ({ remove() {} }),
  } satisfies Partial<typeof Screen>),
};
