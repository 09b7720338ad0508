import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

/** It must equal the server's `APPLICATION_ID`. */
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'golf.fairpace.app';
const BRAND_COLOR = '#0A4A2A';

const LOCATION_EXPLANATION =
  'Fairpace uses your position during a round or while you are on duty, also with the screen off, for distances, pace of play and alerts. Club staff see where your flight is. Staff on duty see each other. Tracking ends with the round or the duty.';

// expo-location links Core Motion, so App Store Connect requires a description of its use.
const MOTION_EXPLANATION =
  'Fairpace does not read your motion or fitness activity. It only uses your location during a round.';

const NOTIFEE_MAVEN_DIRECTORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

/** The links of e-mails and flight cards, which open the app where it is installed. */
const APP_LINK_PATHS = [
  '/console/magic-link',
  '/console/verify-email',
  '/console/invitation',
  '/console/join',
];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).host] : [];

// A release build blocks plain HTTP, and one without an address would fail only at launch.
const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (isReleaseBuild && appLinkHosts.length === 0)
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, but is ${apiUrl}`);

const config: ExpoConfig = {
  name: 'Fairpace',
  slug: 'fairpace',
  scheme: 'fairpace',
  version: '2.3.1',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    // A suspension of play must pass Focus and Scheduled Summary.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy queued positions off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager persists its jobs, which crashes without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Notifee declares these for exactly timed alerts and Do Not Disturb, which the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BRAND_COLOR },
  experiments: { baseUrl: '/console' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_EXPLANATION,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_EXPLANATION,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] },
        // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    'expo-localization',
    // The plugin uploads source maps during the build, which needs a Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native'] : []),
  ],
};

export default config;
