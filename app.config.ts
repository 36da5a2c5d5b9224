import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.swathline.app';
const BRAND_COLOR = '#155dfc';
/** Android's default of 6 MB is too small for several unsent recordings beside the cache. */
const STORAGE_SIZE_MB = '200';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: 'Swathline',
  slug: 'swathline',
  scheme: 'swathline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Swathline shows your position on the map, and how far you are from a robot. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // Keeps the phone's geofence check running while an iPhone is locked.
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Swathline uses Bluetooth to find robots nearby, read their status and record their boundaries.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    hasIosMapKey: Boolean(iosGoogleMapsApiKey),
  },
};

// The Bluetooth plugin repeats expo-location's permissions with an SDK limit, which Google Play
// rejects. It leaves an existing entry alone, so these removal entries take its place.
const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
  manifestConfig.modResults.manifest['uses-permission-sdk-23'] = ['COARSE', 'FINE'].map(
    (accuracy) => ({
      $: {
        'android:name': `android.permission.ACCESS_${accuracy}_LOCATION`,
        'tools:node': 'remove',
      },
    }),
  );
  return manifestConfig;
});

export default withGradleProperties(configWithManifest, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    STORAGE_SIZE_MB,
  );
  return gradleConfig;
});
