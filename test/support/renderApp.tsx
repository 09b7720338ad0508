import { renderAsync } from '@testing-library/react-native';

import App from '@/App';
import ConsoleNavigator from '@/navigation/ConsoleNavigator';
import PhoneNavigator from '@/navigation/PhoneNavigator';
import { connectToApi } from '@/services/session/connectToApi';

import { MOCK_API_URL } from '../../dev/mock-server/createHandler';
import { accountRecords, MOCK_CLUB } from '../../dev/mock-server/handlers/accounts';
import FakeMapView from '../fakes/FakeMapView';
import { createFakeSocket } from '../fakes/fakeSocket';
import { createFakeTokenStorage } from '../fakes/fakeTokenStorage';
import './mockApi';

function createInitialLinking(routes) {
  return {
    prefixes: ['test://'],
    getInitialURL: () => 'test://initial',
    getStateFromPath: () => ({ routes }),
  };
}

async function renderApp(navigator, { routes, isSignedIn = true, services: overrides }) {
  const services = {
    ...connectToApi(MOCK_API_URL, createFakeTokenStorage()),
    socket: createFakeSocket(),
    MapView: FakeMapView,
    files: { pickFile: jest.fn(), saveFile: jest.fn() },
    feedback: { confirmSelection: jest.fn(), announceMessage: jest.fn() },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    ...overrides,
  };
  if (isSignedIn)
    await services.session.startSession({ token: 'token', user: accountRecords.user });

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
