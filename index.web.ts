import { createElement } from 'react';

import ConsoleNavigator from '@/navigation/ConsoleNavigator';
import { CONSOLE_LINKING } from '@/navigation/linking';
import { registerApp } from '@/registerApp';
import { browserService } from '@/services/browser/browserService';
import { handleNavigationKey } from '@/services/browser/keyboardNavigation';
import { browserCrashReporter } from '@/services/crashReports/browserCrashReporter';
import { browserFeedback } from '@/services/feedback/browserFeedback';
import { browserFiles } from '@/services/files/browserFiles';
import WebMapView from '@/services/map/web/WebMapView';
import { startConsoleOutbox } from '@/services/flight/outbox/outboxClient';
import { connectToApi } from '@/services/session/connectToApi';
import { browserTokenStorage } from '@/services/storage/browserTokenStorage';

const apiUrl = process.env.EXPO_PUBLIC_BROWSER_API_URL ?? window.location.origin;

document.addEventListener('keydown', handleNavigationKey);
// Pasting a second link to the same page changes only the fragment, which holds its token.
window.addEventListener('hashchange', () => window.location.reload());

registerApp({
  services: {
    ...connectToApi(apiUrl, browserTokenStorage),
    MapView: WebMapView,
    files: browserFiles,
    feedback: browserFeedback,
    crashReporter: browserCrashReporter,
    links: null,
    browser: browserService,
    locator: null,
    flightRuntime: null,
    outboxClientStore: startConsoleOutbox(browserCrashReporter),
  },
  navigator: createElement(ConsoleNavigator),
  linking: CONSOLE_LINKING,
});
