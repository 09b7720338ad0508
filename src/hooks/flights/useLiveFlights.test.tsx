import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';

import { getCourseLiveFlights } from '@/api/generated';
import { createQueryClient } from '@/api/queryClient';

import { createFakeSocket } from '../../../test/fakes/fakeSocket';
import { ServicesContext } from '../common/useServices';
import { useLiveFlights } from './useLiveFlights';

jest.mock('@/api/generated', () => ({ getCourseLiveFlights: jest.fn() }));
jest.useFakeTimers();

const LATENCY_MS = 100;

function advanceTime(durationMs = 2 * LATENCY_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The time of a position equals its version. */
async function renderLiveFlight() {
  const storedFlight = { id: 'flight-1', currentHole: 1, version: 1 };
  getCourseLiveFlights.mockImplementation(async () => {
    const flight = { ...storedFlight, lastFix: { at: storedFlight.version } };
    await delay(LATENCY_MS);
    return { data: { serverTime: Date.now(), flights: [flight] } };
  });
  const services = { socket: createFakeSocket() };
  const client = createQueryClient();
  const { result } = await renderHookAsync(() => useLiveFlights({ courseId: 'course-1' }).data, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  await advanceTime();

  function emitUpdate(version, overrides) {
    const update = { flightId: 'flight-1', courseId: 'course-1', isPositionOnly: true };
    services.socket.emit('flight:update', {
      flights: [{ ...update, version, changeVersion: 1, lastFix: { at: version }, ...overrides }],
    });
  }
  return { ...services, storedFlight, emitUpdate, getFlight: () => result.current.flights[0] };
}

it('applies a position without a request', async () => {
  const { emitUpdate, getFlight } = await renderLiveFlight();

  emitUpdate(2);
  await advanceTime();

  expect(getFlight().lastFix.at).toBe(2);
  expect(getCourseLiveFlights).toHaveBeenCalledTimes(1);
});

it('ignores a position that arrives after a newer one', async () => {
  const { emitUpdate, getFlight } = await renderLiveFlight();

  emitUpdate(3);
  emitUpdate(2);
  await advanceTime();

  expect(getFlight().lastFix.at).toBe(3);
});

it('keeps a position that is newer than the response to a hole change', async () => {
  const { storedFlight, emitUpdate, getFlight } = await renderLiveFlight();
  Object.assign(storedFlight, { currentHole: 2, version: 2 });

  emitUpdate(2, { isPositionOnly: false });
  emitUpdate(3);
  await advanceTime();

  expect(getFlight()).toMatchObject({ currentHole: 2, lastFix: { at: 3 } });
});

it('does not refetch for the versions that scores use between two positions', async () => {
  const { emitUpdate } = await renderLiveFlight();

  emitUpdate(5);
  await advanceTime();

  expect(getCourseLiveFlights).toHaveBeenCalledTimes(1);
});

it('refetches when a position follows a change whose event was lost', async () => {
  const { storedFlight, emitUpdate, getFlight } = await renderLiveFlight();
  Object.assign(storedFlight, { currentHole: 2, version: 3 });

  emitUpdate(3, { changeVersion: 2 });
  await advanceTime();

  expect(getFlight().currentHole).toBe(2);
});

it('refetches on reconnection', async () => {
  const { socket, storedFlight, getFlight } = await renderLiveFlight();
  storedFlight.currentHole = 2;

  socket.connect();
  await advanceTime();

  expect(getFlight().currentHole).toBe(2);
});

it('refetches after 30 seconds although positions keep arriving', async () => {
  const { storedFlight, emitUpdate, getFlight } = await renderLiveFlight();
  storedFlight.currentHole = 2;

  for (const version of range(2, 5)) {
    emitUpdate(version);
    await advanceTime(10_000);
  }
  await advanceTime();

  expect(getFlight().currentHole).toBe(2);
});

it('does not poll within 30 seconds of a refetch', async () => {
  const { emitUpdate } = await renderLiveFlight();
  await advanceTime(20_000);

  emitUpdate(2, { isPositionOnly: false });
  await advanceTime();
  await advanceTime(20_000);

  expect(getCourseLiveFlights).toHaveBeenCalledTimes(2);
});

it('ignores a change on another course', async () => {
  const { emitUpdate } = await renderLiveFlight();

  emitUpdate(2, { flightId: 'flight-2', courseId: 'course-2', isPositionOnly: false });
  await advanceTime();

  expect(getCourseLiveFlights).toHaveBeenCalledTimes(1);
});
