import { createElement } from 'react';

import PhoneNavigator from '@/navigation/PhoneNavigator';
import { registerApp } from '@/registerApp';
import { browserCrashReporter } from '@/services/crashReports/browserCrashReporter';
import { browserFeedback } from '@/services/feedback/browserFeedback';
import { browserFiles } from '@/services/files/browserFiles';
import SvgMapView from '@/services/map/svg/SvgMapView';
import { connectToApi } from '@/services/session/connectToApi';
import { browserTokenStorage } from '@/services/storage/browserTokenStorage';
import { readStoredValue } from '@/services/storage/storage';

async function startPhoneApp(): Promise<void> {
  // The end-to-end tests store the address of their own server.
  const apiUrl =
    (await readStoredValue<string>('preview-api-url')) ?? process.env.EXPO_PUBLIC_BROWSER_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_BROWSER_API_URL is not set; start the preview with npm run dev');

  registerApp({
    services: {
      ...connectToApi(apiUrl, browserTokenStorage),
      MapView: SvgMapView,
      files: browserFiles,
      feedback: browserFeedback,
      crashReporter: browserCrashReporter,
    },
    navigator: createElement(PhoneNavigator),
  });
}

void startPhoneApp();
