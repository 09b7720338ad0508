import { movePoint, MS_PER_HOUR } from '@fairpace/domain';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { http } from 'msw';

import { createErrorResponse, MOCK_API_URL } from '../../../dev/mock-server/createHandler';
import { MOCK_COURSE } from '../../../dev/mock-server/handlers/courses/courses';
import { flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import {
  createMockEntryPreview,
  createMockFlightPreview,
  joiningRecords,
} from '../../../dev/mock-server/handlers/flights/joining';
import { mockServer } from '../../../dev/mock-server/server';
import { createFakeLocation } from '../../../test/fakes/fakeLocation';
import { setOffline } from '../../../test/support/mockApi';
import { renderPhoneApp } from '../../../test/support/renderApp';
import { addGuest, fillFields, pressControl } from '../../../test/support/userActions';

function renderStartRound({ code, access = 'granted', position = MOCK_COURSE.centre } = {}) {
  const location = createFakeLocation();
  location.setAccess(access);
  location.watchPosition = async (listener) => {
    listener({ ...position, accuracyMeters: 50, recordedAt: Date.now() });
    return () => undefined;
  };
  return renderPhoneApp({
    routes: [{ name: 'StartRound', params: { code } }],
    services: { location },
  });
}

function markCourseAsRecent() {
  Object.assign(joiningRecords.searchResults[0], { lastPlayedAt: 1, lastTeeSetId: 'red' });
}

function failOnce(path, status, code, params) {
  mockServer.use(
    http.post(MOCK_API_URL + path, () => createErrorResponse(status, code, params), { once: true }),
  );
}

function findRoundFooter() {
  return screen.findByText('Score');
}

describe('a new flight', () => {
  it('starts now on the latest course and tee set with one tap', async () => {
    markCourseAsRecent();
    const { location } = await renderStartRound();

    await pressControl('Start round');

    await findRoundFooter();
    expect(joiningRecords.requests).toEqual([
      {
        id: expect.any(String),
        courseId: 'course-1',
        teeSetId: 'red',
        groupSize: 4,
        usesCarts: false,
        startHole: 1,
        holeCount: 18,
      },
    ]);
    expect(location.isTracking()).toBe(true);
  });

  it('is created with the chosen course, holes and guests', async () => {
    await renderStartRound();
    await pressControl(/Heron Lakes/);
    await pressControl('9 holes', 'radio');
    await pressControl('Start on: Hole 1');
    await pressControl('Hole 10', 'menuitem');
    await addGuest('Robin');

    await pressControl('Start round');

    await findRoundFooter();
    expect(joiningRecords.requests).toMatchObject([{ startHole: 10, holeCount: 9 }]);
    expect(flightRecords.flight.players.at(-1).name).toBe('Robin');
  });

  it('asks before it discards added guests', async () => {
    markCourseAsRecent();
    await renderStartRound();
    await addGuest('Robin');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('says that it needs a connection while the phone is offline', async () => {
    markCourseAsRecent();
    await renderStartRound();
    await screen.findByText('Change');

    await act(async () => setOffline());

    expect(screen.getByText(/^Starting needs a connection/)).toBeOnTheScreen();
  });

  it('shows an empty state for a search without results', async () => {
    await renderStartRound();

    await fillFields({ 'Search by course or town': 'Nowhere' });

    expect(await screen.findByText('No course found')).toBeOnTheScreen();
  });

  it('needs a tee time once the first position is away from the course', async () => {
    markCourseAsRecent();
    await renderStartRound({
      access: 'undetermined',
      position: movePoint(MOCK_COURSE.centre, 20_000, 0),
    });

    await pressControl('Start round');
    await pressControl('Continue');

    expect(await screen.findByText('Enter your tee time, like 08:30')).toBeOnTheScreen();
    expect(joiningRecords.requests).toEqual([]);
  });

  it('starts without the system prompt when the explanation is declined on Android', async () => {
    markCourseAsRecent();
    const { location } = await renderStartRound({ access: 'undetermined' });

    const replacement = jest.replaceProperty(Platform, 'OS', 'android');
    await pressControl('Start round');
    await pressControl('Not now');
    replacement.restore();

    expect(await findRoundFooter()).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('waits on Home without tracking when its tee time is hours away', async () => {
    markCourseAsRecent();
    flightRecords.flight.plan.teeTime += 5 * MS_PER_HOUR;
    const { location } = await renderStartRound();

    await pressControl('Start round');

    expect(await screen.findByText('Go to hole 1')).toBeOnTheScreen();
    expect(location.isTracking()).toBe(false);
  });

  it('keeps its id when the start is repeated after a failure', async () => {
    markCourseAsRecent();
    failOnce('/flights/:flightId/guests', 500, 'internal_error');
    await renderStartRound();
    await addGuest('Robin');
    await pressControl('Start round');
    await screen.findByText(/Something went wrong on our side/);

    await pressControl('Start round');

    await findRoundFooter();
    expect(joiningRecords.requests[1].id).toBe(joiningRecords.requests[0].id);
  });
});

describe('a code', () => {
  it('shows its error beside the field', async () => {
    await renderStartRound({ code: 'ZZZZZZ' });

    expect(await screen.findByText(/No flight or event has this code/)).toBeOnTheScreen();
  });

  it("takes over a guest's column", async () => {
    joiningRecords.previewsByCode.K7M2QX = createMockFlightPreview({
      guests: [{ roundId: 'round-2', name: 'Al' }],
    });
    await renderStartRound();
    await pressControl('Join with a code', 'radio');
    await fillFields({ 'Flight or event code': 'k7m 2qx' });
    await pressControl(/Take over/, 'radio');

    await pressControl('Join flight');

    await findRoundFooter();
    expect(joiningRecords.requests).toEqual([{ code: 'K7M2QX', guestRoundId: 'round-2' }]);
  });

  it('moves a golfer out of their current flight after a confirmation', async () => {
    joiningRecords.previewsByCode.K7M2QX = createMockFlightPreview();
    failOnce('/flights/join', 409, 'already_in_flight', { flightId: 'flight-0' });
    await renderStartRound({ code: 'K7M2QX' });

    await pressControl('Join flight');
    await pressControl('Leave and continue');

    expect(await findRoundFooter()).toBeOnTheScreen();
  });

  it('creates a flight in an event with open entry', async () => {
    const now = Date.parse(`${MOCK_COURSE.today}T08:00Z`);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
    flightRecords.flight.plan.teeTime = now;
    joiningRecords.previewsByCode.MC7X4P = createMockEntryPreview({ isOpenEntryEnabled: true });
    await renderStartRound({ code: 'MC7X4P' });
    await pressControl('Later today', 'radio');
    await fillFields({ 'Tee time': '830' });

    await pressControl('Join event');

    await findRoundFooter();
    expect(joiningRecords.requests).toEqual([
      {
        code: 'MC7X4P',
        newFlight: {
          teeTime: Date.parse(`${MOCK_COURSE.today}T08:30Z`),
          localTeeTime: { date: MOCK_COURSE.today, time: '08:30' },
          startHole: 1,
        },
      },
    ]);
    clock.mockRestore();
  });
});
