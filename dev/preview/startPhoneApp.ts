import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import PhoneNavigator from '@/navigation/PhoneNavigator';
import { registerApp } from '@/registerApp';
import { browserCrashReporter } from '@/services/crashReports/browserCrashReporter';
import { browserFeedback } from '@/services/feedback/browserFeedback';
import { browserFiles } from '@/services/files/browserFiles';
import { createLocator } from '@/services/location/locator';
import SvgMapView from '@/services/map/svg/SvgMapView';
import { FlightRuntime } from '@/services/flight/flightRuntime';
import { connectToApi } from '@/services/session/connectToApi';
import { browserTokenStorage } from '@/services/storage/browserTokenStorage';
import { readStoredValue } from '@/services/storage/storage';

import { deviceStore } from './deviceStore';
import { publishPreviewPhone } from './previewPhone';
import { previewLinks } from './standIns/previewLinks';
import { createPreviewLocation } from './standIns/previewLocation';
import { connectPreviewNetwork } from './standIns/previewNetwork';
import { previewNotifications } from './standIns/previewNotifications';

export async function startPhoneApp(): Promise<void> {
  // The end-to-end tests store the address of their own server.
  const apiUrl =
    (await readStoredValue<string>('preview-api-url')) ?? process.env.EXPO_PUBLIC_BROWSER_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_BROWSER_API_URL is not set; start the preview with npm run dev');

  const { session, socket } = connectToApi(apiUrl, browserTokenStorage);
  const location = createPreviewLocation((positions) => flightRuntime.handlePositions(positions));
  const services = {
    session,
    socket: connectPreviewNetwork(socket),
    MapView: SvgMapView,
    files: browserFiles,
    feedback: browserFeedback,
    crashReporter: browserCrashReporter,
    links: previewLinks,
    browser: null,
    locator: createLocator(location),
  };
  const flightRuntime: FlightRuntime = new FlightRuntime({
    ...services,
    location,
    notifications: previewNotifications,
  });
  // On a phone, the app reads the access again when the user returns from the system's settings.
  deviceStore.subscribe(() => {
    void flightRuntime.access.refreshAccess();
    void flightRuntime.alertAccess.refreshAccess();
  });
  const appServices = { ...services, flightRuntime, outboxClientStore: flightRuntime.store };
  publishPreviewPhone(appServices);

  // As on a phone, this detaches inactive tabs, whose controls would otherwise take the focus.
  enableScreens();
  registerApp({
    services: appServices,
    navigator: createElement(PhoneNavigator),
  });
}
