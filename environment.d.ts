// Metro bundles the style sheets that the console imports.
declare module '*.css';

// Expo types every other variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EAS_BUILD_PROFILE?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_BROWSER_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
