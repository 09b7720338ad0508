import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';

import { courseRecords, MOCK_COURSE } from '../../../dev/mock-server/handlers/courses/courses';
import { flagRecords } from '../../../dev/mock-server/handlers/courses/flags';
import {
  applyMockInputs,
  createMockFlight,
  flightRecords,
} from '../../../dev/mock-server/handlers/flights/flights';
import { addMockScore, getMockEntry } from '../../../dev/mock-server/handlers/flights/scores';
import { mockServer } from '../../../dev/mock-server/server';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import {
  advanceClock,
  HOLES,
  restartPhone,
  startPhone,
} from '../../../test/support/flightScenario';
import { createTestServices, signIn } from '../../../test/support/testServices';

it('opens an active flight on a new phone, without tracking it yet', async () => {
  flightRecords.isActive = true;
  const services = createTestServices();

  const { store } = await signIn(services);

  await waitFor(() => expect(store.getState().cachedFlight?.flight.id).toBe('flight-1'));
  expect(services.location.isTracking()).toBe(false);
});

it('downloads the course once when a flight is opened twice at once', async () => {
  const { fetcher } = await signIn(createTestServices());
  const countRequest = jest.fn();
  mockServer.use(http.get('*/courses/course-1', countRequest));

  await Promise.all([
    fetcher.openFlight(flightRecords.flight),
    fetcher.openFlight(flightRecords.flight),
  ]);

  expect(countRequest).toHaveBeenCalledTimes(1);
});

it('reports unreadable storage instead of starting with an empty outbox', async () => {
  const services = createTestServices();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('locked'));

  await services.session.startSession({ token: 'token', user: { id: 'user-1' } });

  await waitFor(() =>
    expect(services.flightRuntime.store.getState()).toMatchObject({
      client: null,
      isUnreadable: true,
    }),
  );
});

describe('with an open round', () => {
  let phone;
  beforeEach(async () => {
    phone = await startPhone();
  });

  it('keeps the round when an organiser assigns a later flight', async () => {
    const flight = createMockFlight({ id: 'flight-2' });
    mockServer.use(http.get('*/me/active-flight', () => HttpResponse.json({ flight })));

    await phone.client.synchronizeFlight();

    expect(phone.getState().cachedFlight.flight.id).toBe('flight-1');
  });

  it.each([
    [403, 'forbidden'],
    [404, 'not_found'],
  ])('closes the round and stops tracking when the flight returns %i', async (status, code) => {
    failRoute('get', '/flights/flight-1', status, code);
    flightRecords.isActive = false;

    phone.socket.emit('access:update', { version: 1 });

    await waitFor(() => expect(phone.location.isTracking()).toBe(false));
    expect(phone.getState().cachedFlight).toBeNull();
  });

  it('keeps the round when the server fails', async () => {
    failRoute('get', '/flights/flight-1', 503, 'database_unavailable');

    await phone.client.synchronizeFlight();

    expect(phone.getState().cachedFlight.flight.id).toBe('flight-1');
  });

  it("closes yesterday's round without a connection, and keeps its unsent scores", async () => {
    setOffline();
    await phone.saveStrokes(1, 5);
    advanceClock(MS_PER_DAY);

    phone = await restartPhone(phone);

    expect(phone.getState()).toMatchObject({
      cachedFlight: null,
      queuedOperations: [{ type: 'score' }],
    });
  });

  it('keeps a round that is still being played after midnight', async () => {
    advanceClock(15.9 * MS_PER_HOUR);
    await phone.teeOff();
    advanceClock(0.2 * MS_PER_HOUR);

    await phone.client.applyTimeouts();

    expect(phone.getState().cachedFlight.flight.id).toBe('flight-1');
  });

  it('does not reopen a flight while the request to leave it is unsent', async () => {
    failRoute('post', '/flights/flight-1/leave', 503, 'database_unavailable');
    await phone.leaveFlight();

    await phone.client.synchronizeFlight();

    expect(phone.getState().cachedFlight).toBeNull();
  });

  it('discards an unsent request to leave on joining the same flight again', async () => {
    failRoute('post', '/flights/flight-1/leave', 503, 'database_unavailable');
    await phone.leaveFlight();

    await phone.trackFlightById('flight-1');

    expect(phone.getState().queuedOperations).toEqual([]);
  });

  it.each([
    [3, false],
    [1, true],
  ])(
    'requests the flight in %i of 10 polls when isUploading is %p',
    async (expectedCount, isUploading) => {
      const countRequest = jest.fn();
      mockServer.use(http.get('*/flights/flight-1', countRequest));

      for (let pollIndex = 0; pollIndex < 10; pollIndex += 1) {
        advanceClock(LIVE_REFETCH_INTERVAL_MS);
        if (isUploading) await phone.recordPosition(HOLES[0].tee);
        await phone.client.sender.flushOutbox();
        await phone.client.fetcher.pollFlight();
      }

      expect(countRequest).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('fetches a change whose event was lost, once a fix response reports it', async () => {
    applyMockInputs([{ id: 'command-1', type: 'set_hole', holeNumber: 4, at: Date.now() }]);
    advanceClock(LIVE_REFETCH_INTERVAL_MS);
    await phone.recordPosition(HOLES[0].tee);
    await phone.client.sender.flushOutbox();

    await phone.client.fetcher.pollFlight();

    expect(phone.getState().activeFlight.flight.lastCommand.id).toBe('command-1');
  });

  it('takes the pace from the response to a fix', async () => {
    flightRecords.flight.pace.waitMinutes = 4;
    advanceClock(MS_PER_MINUTE);

    await phone.recordPosition(HOLES[0].tee);
    await phone.client.sender.flushOutbox();

    expect(phone.getState().activeFlight.flight.pace.waitMinutes).toBe(4);
  });

  it('ignores a flight with an older version', async () => {
    const olderFlight = flightRecords.flight;
    await phone.updateFlight(
      applyMockInputs([{ type: 'set_hole', holeNumber: 4, at: Date.now() }]),
    );

    await phone.updateFlight(olderFlight);

    expect(phone.getState().activeFlight.currentHole.number).toBe(4);
  });

  it("fetches a partner's score on scorecard:update", async () => {
    addMockScore('round-2', 1, { strokes: 7 });

    phone.socket.emit('scorecard:update', { flightId: 'flight-1', version: 1 });

    await waitFor(() =>
      expect(phone.getState().cachedFlight.scorecard.players[1].entries).toMatchObject([
        { strokes: 7 },
      ]),
    );
  });

  it("merges a partner's score from a scorecard:update that holds it", () => {
    addMockScore('round-2', 1, { strokes: 7 });
    const savedEntry = { roundId: 'round-2', entry: getMockEntry('round-2', 1) };

    phone.socket.emit('scorecard:update', { flightId: 'flight-1', savedEntry, version: 1 });

    expect(phone.getState().cachedFlight.scorecard.players[1].entries).toMatchObject([
      { strokes: 7 },
    ]);
  });

  it('fetches the flags on course:update', async () => {
    flagRecords.flags = [{ holeNumber: 1, point: HOLES[0].greenCentre }];

    phone.socket.emit('course:update', { courseId: 'course-1', change: 'flags', version: 1 });

    await waitFor(() => expect(phone.getState().activeFlight.flags).toHaveLength(1));
  });

  it('fetches the course again when its revision increases', async () => {
    courseRecords.courses = [{ ...MOCK_COURSE, revision: 2 }];
    flightRecords.flight.courseRevision = 2;

    await phone.client.synchronizeFlight();

    expect(phone.getState().activeFlight.course.revision).toBe(2);
  });
});
