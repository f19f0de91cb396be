// The phone app's identity, permissions and map keys. docs/releasing.md says how to build it.
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.ceilo';
// The theme's page colours. Expo loads this file alone, so it cannot import other TypeScript.
const PAPER = '#F4EEE3';
const NAVY = '#0A1936';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();

const config: ExpoConfig = {
  name: 'Ceilo',
  slug: 'ceilo',
  version,
  scheme: 'ceilo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The user's data stays on the device, and Android would otherwise copy it to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/brand/adaptive-background.png',
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
    // Expo's template and the libraries add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The sitemap is a page for developers, which a link could open.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: NAVY },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ceilo uses your location to list the airports near you and to show where you are on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    // Without scenes, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  extra: { hasMapKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
};

export default config;
