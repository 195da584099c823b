import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import packageJson from './package.json';
import deviceText from './src/i18n/locales/en/device.json';

const APPLICATION_ID = 'app.liftreel';
const BACKGROUND_COLOR = '#121212';
const ACCENT_COLOR = '#4facfe';
const { permissions } = deviceText;

/** Apple's names for the data that the Privacy screen lists. */
const COLLECTED_DATA_TYPES = {
  contactInfo: ['Name', 'EmailAddress', 'UserID'],
  userContent: ['PhotosorVideos', 'Fitness', 'OtherUserContent'],
  usageData: ['ProductInteraction'],
  diagnostics: ['CrashData'],
};

/** Apple's reason codes for the restricted APIs that the app's native modules call. */
const ACCESSED_API_REASONS = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Liftreel',
  slug: 'liftreel',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: Object.values(COLLECTED_DATA_TYPES)
        .flat()
        .map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android 12 samples the accelerometer too slowly to detect a bump.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Expo's template and the libraries' manifests add these.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-sqlite',
    'expo-video',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    // The text is English only. Android would mirror it, and the timelines, in a right-to-left locale.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: permissions.photos,
        savePhotosPermission: permissions.savePhotos,
        granularPermissions: ['video'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: permissions.motion }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

// expo-notifications adds the push entitlement, but the app posts local notifications only.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
