import { execSync } from 'node:child_process';

type ManifestEntry = { $: Record<string, string> };

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
  return (android.manifest.manifest['uses-permission'] as ManifestEntry[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
    .sort();
}

it('asks iOS only for photos, location while in use, and motion', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('declares only the Android permissions that the app uses', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('blocks the Android permissions that libraries add', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual([
    'ACTIVITY_RECOGNITION',
    'CAMERA',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

it('keeps the Android layout left-to-right in every locale', () => {
  expect(android.strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

it('declares contact info, user content, usage data and diagnostics in the privacy manifest', () => {
  const dataTypes = config.ios.privacyManifests.NSPrivacyCollectedDataTypes.map(
    (entry: Record<string, string>) =>
      entry.NSPrivacyCollectedDataType!.replace('NSPrivacyCollectedDataType', ''),
  );
  expect(dataTypes).toEqual([
    'Name',
    'EmailAddress',
    'UserID',
    'PhotosorVideos',
    'Fitness',
    'OtherUserContent',
    'ProductInteraction',
    'CrashData',
  ]);
});
