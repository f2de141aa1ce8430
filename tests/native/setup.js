/** Stands in for the native modules that jest-expo has no mock of. */
const { NativeModules } = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-asset', () => ({
  ...jest.requireActual('expo-asset'),
  useAssets: () => [[{ localUri: 'file:///world.pmtiles' }, { localUri: 'file:///figtree.ttf' }]],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-iap', () => require('./fakes/iap').library);
jest.mock('expo-network', () => require('./fakes/iap').network);
jest.mock('expo-notifications', () => require('./fakes/notifications').library);
jest.mock('expo-location', () => require('./fakes/sensors').location);
jest.mock('expo-screen-orientation', () => require('./fakes/sensors').screen);
jest.mock('react-native-cloud-storage', () => require('./fakes/cloud').library);
jest.mock('expo-widgets', () => require('./fakes/system').appleWidgets);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  ...require('./fakes/system').androidWidgets,
}));
jest.mock('expo-task-manager', () => require('./fakes/system').taskManager);
jest.mock('expo-background-task', () => require('./fakes/system').backgroundTask);

for (const name of [
  'Camera',
  'MapView',
  'GeoJSONSource',
  'VectorSource',
  'Images',
  'Location',
  'Log',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
])
  NativeModules[`MLRN${name}Module`] = new Proxy({}, { get: () => () => ({ remove() {} }) });
