import { createLocator } from '@/services/location/locator';
import { createFlightActions } from '@/services/flight/actions/flightActions';
import { FlightRuntime } from '@/services/flight/flightRuntime';
import { connectToApi } from '@/services/session/connectToApi';
import { useSessionStore } from '@/stores/sessionStore';

import { MOCK_API_URL } from '../../dev/mock-server/createHandler';
import { accountRecords } from '../../dev/mock-server/handlers/account/accounts';
import { flightRecords } from '../../dev/mock-server/handlers/flights/flights';
import { createFakeLinks } from '../fakes/fakeLinks';
import { createFakeLocation } from '../fakes/fakeLocation';
import FakeMapView from '../fakes/FakeMapView';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakeSocket } from '../fakes/fakeSocket';
import { createFakeTokenStorage } from '../fakes/fakeTokenStorage';
import './mockApi';

const runtimes = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.stop();
});

/** What an entry point builds, with fakes for the device, plus `location` and `notifications`. */
export function createTestServices({ tokenStorage = createFakeTokenStorage(), ...overrides } = {}) {
  const services = {
    ...connectToApi(MOCK_API_URL, tokenStorage),
    tokenStorage,
    socket: createFakeSocket(),
    MapView: FakeMapView,
    files: { pickFile: jest.fn(), saveFile: jest.fn() },
    feedback: { confirmSelection: jest.fn(), announceMessage: jest.fn() },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    links: createFakeLinks(),
    browser: null,
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    ...overrides,
  };
  const flightRuntime = new FlightRuntime(services);
  runtimes.push(flightRuntime);
  return {
    locator: createLocator(services.location),
    outboxClientStore: flightRuntime.store,
    ...services,
    flightRuntime,
  };
}

/** Ends the process and builds a new one's services. Storage and location updates survive. */
export function restartProcess({ flightRuntime, tokenStorage, location }) {
  flightRuntime.stop();
  useSessionStore.setState(useSessionStore.getInitialState());
  return createTestServices({ tokenStorage, location });
}

/** Resolves to the user's `FlightClient`. */
export async function signIn(services, user = accountRecords.user, token = 'token') {
  await services.session.startSession({ token, user });
  return services.flightRuntime.loadClient();
}

/** Starts the round of `flightRecords.flight`, as Start round does. */
export async function trackFlight({ flightRuntime }) {
  await flightRuntime.access.refreshAccess();
  const client = await flightRuntime.loadClient();
  await createFlightActions(client).trackFlightById(flightRecords.flight.id);
  // The first heartbeat's response would otherwise update a rendered screen outside `act`.
  await client.sendHeartbeat();
  flightRecords.isActive = true;
}
