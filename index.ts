import { createElement } from 'react';

import PhoneNavigator from '@/navigation/PhoneNavigator';
import { registerApp } from '@/registerApp';
import { createSentryCrashReporter } from '@/services/crashReports/sentryCrashReporter';
import { hapticFeedback } from '@/services/feedback/hapticFeedback';
import { phoneFiles } from '@/services/files/phoneFiles';
import { phoneLinks } from '@/services/links/phoneLinks';
import { defineTrackingTask, expoLocation } from '@/services/location/expoLocation';
import { createLocator } from '@/services/location/locator';
import PhoneMapView from '@/services/map/phone/PhoneMapView';
import { connectQueryManagers } from '@/services/network/connectQueryManagers';
import {
  notifeeNotifications,
  registerAlertActions,
} from '@/services/notifications/notifeeNotifications';
import { FlightRuntime } from '@/services/flight/flightRuntime';
import { connectToApi } from '@/services/session/connectToApi';
import { secureTokenStorage } from '@/services/storage/secureTokenStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

connectQueryManagers();

const services = {
  ...connectToApi(apiUrl, secureTokenStorage),
  MapView: PhoneMapView,
  files: phoneFiles,
  feedback: hapticFeedback,
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  links: phoneLinks,
  browser: null,
  locator: createLocator(expoLocation),
};
const flightRuntime = new FlightRuntime({
  ...services,
  location: expoLocation,
  notifications: notifeeNotifications,
});

defineTrackingTask((positions) => flightRuntime.handlePositions(positions));
registerAlertActions(flightRuntime).catch((error) => services.crashReporter.reportError(error));

registerApp({
  services: { ...services, flightRuntime, outboxClientStore: flightRuntime.store },
  navigator: createElement(PhoneNavigator),
});
