const SPLASH = require('./theme/splash.json');

const APP_ID = process.env.APP_ID ?? 'app.standwind';
const WIDGET = { name: 'StandWind', description: "One stand's wind verdict, hour by hour." };

module.exports = {
  name: 'Stand Wind',
  slug: 'standwind',
  scheme: 'standwind',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: SPLASH.ground,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false, UIStatusBarHidden: true },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      monochromeImage: './assets/icon-foreground.png',
    },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  experiments: { reactCompiler: true, typedRoutes: true },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    './plugins/withLeastPrivilege',
    './plugins/withRoomForData',
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-background-task',
    'expo-iap',
    '@maplibre/maplibre-react-native',
    ['expo-notifications', { icon: './assets/icon-foreground.png' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: SPLASH.ground },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position places a pin and works the stand compass.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    [
      'expo-widgets',
      {
        widgets: [
          {
            ...WIDGET,
            displayName: 'Stand Wind',
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'systemLarge',
                'systemExtraLarge',
                'accessoryCircular',
                'accessoryRectangular',
                'accessoryInline',
              ],
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: 'Stand Wind',
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};
