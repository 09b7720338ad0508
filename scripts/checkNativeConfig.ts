import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import mapsPackage from 'react-native-maps/package.json';
import * as z from 'zod';

/** Earlier versions, such as Expo's default, keep removed markers on Android after a tab change. */
const MIN_MAPS_VERSION = '1.28.2';

const EXPECTED_CONFIGURATION = {
  androidPermissions: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ],
  // The manifests of libraries would add these during the build.
  blockedAndroidPermissions: [
    'ACCESS_NOTIFICATION_POLICY',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ],
  androidAllowBackup: 'false',
  hasNotifeeRepository: true,
  // expo-dev-client adds the local network description, and strips it from release builds.
  iosUsageDescriptions: [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ],
  // expo-task-manager always adds `fetch`.
  iosBackgroundModes: ['fetch', 'location'],
  iosEntitlements: [
    'com.apple.developer.associated-domains',
    'com.apple.developer.usernotifications.time-sensitive',
  ],
  hasIosSceneManifest: true,
};

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: InfoPlist & { UIBackgroundModes: string[] }; entitlements: object };
}

function introspectConfiguration(): ModResults {
  const json = execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    // An HTTPS address, as in a release, adds the app links. Nothing connects to it.
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://fairpace.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  // Expo exports no type for this output. The assertion below fails if its shape changes.
  return (JSON.parse(json) as { _internal: { modResults: ModResults } })._internal.modResults;
}

function listPermissions({ manifest }: ModResults['android'], isBlocked: boolean): string[] {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function hasNotifeeRepository({ gradleProperties }: ModResults['android']): boolean {
  const json = gradleProperties.find(({ key }) => key === 'android.extraMavenRepos')?.value ?? '[]';
  const repositories = z.array(z.object({ url: z.string() })).parse(JSON.parse(json));
  return repositories.some(({ url }) => existsSync(`${url}/app/notifee/core`));
}

const { android, ios } = introspectConfiguration();
assert.deepEqual(
  {
    androidPermissions: listPermissions(android, false),
    blockedAndroidPermissions: listPermissions(android, true),
    androidAllowBackup: android.manifest.manifest.application?.[0]?.$['android:allowBackup'],
    hasNotifeeRepository: hasNotifeeRepository(android),
    iosUsageDescriptions: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes.toSorted(),
    iosEntitlements: Object.keys(ios.entitlements).sort(),
    hasIosSceneManifest: 'UIApplicationSceneManifest' in ios.infoPlist,
  },
  EXPECTED_CONFIGURATION,
);
assert.ok(
  mapsPackage.version.localeCompare(MIN_MAPS_VERSION, 'en', { numeric: true }) >= 0,
  `react-native-maps is ${mapsPackage.version}; expected ${MIN_MAPS_VERSION} or later`,
);
console.log('The native configuration has the expected permissions and no others.');
