import { renderAsync, screen } from '@testing-library/react-native';

import App from '@/App';
import ConsoleNavigator from '@/navigation/ConsoleNavigator';
import PhoneNavigator from '@/navigation/PhoneNavigator';

import { accountRecords, MOCK_CLUB } from '../../dev/mock-server/handlers/account/accounts';
import { createTestServices, restartProcess, signIn, trackFlight } from './testServices';

function createInitialLinking(routes) {
  return {
    prefixes: ['test://'],
    getInitialURL: () => 'test://initial',
    getStateFromPath: () => ({ routes }),
  };
}

async function renderApp(navigator, { routes, isSignedIn = true, services: overrides, prepare }) {
  const services = createTestServices(overrides);
  if (isSignedIn) await signIn(services);
  await prepare?.(services);

  await renderAsync(
    <App
      services={services}
      navigator={navigator}
      linking={routes && createInitialLinking(routes)}
    />,
  );
  return services;
}

/** Renders the phone app, optionally on the stack `routes`, and returns its fake services. */
export function renderPhoneApp(options = {}) {
  return renderApp(<PhoneNavigator />, options);
}

/** Replaces the rendered phone app with a cold start. `prepare` runs before anything renders. */
export async function restartPhoneApp(previousServices, prepare) {
  await screen.unmountAsync();
  const services = restartProcess(previousServices);
  await prepare?.(services);
  await renderAsync(<App services={services} navigator={<PhoneNavigator />} />);
}

/** Starts the round of `flightRecords.flight`, and renders `tab` with `routes` stacked on top. */
export function renderRound({
  tab = 'Hole',
  routes = [],
  locationAccess = 'granted',
  ...options
} = {}) {
  return renderPhoneApp({
    ...options,
    routes: [{ name: 'Round', state: { routes: [{ name: tab }] } }, ...routes],
    prepare: (services) => {
      services.location.setAccess(locationAccess);
      return trackFlight(services);
    },
  });
}

export function renderConsole(options = {}) {
  return renderApp(<ConsoleNavigator />, options);
}

export function renderStaffScreen(name, { params, roles = ['admin'], ...options } = {}) {
  accountRecords.user.clubs = [{ ...MOCK_CLUB, roles }];
  return renderConsole({
    ...options,
    routes: [{ name: 'Staff', state: { routes: [{ name, params }] } }],
  });
}
