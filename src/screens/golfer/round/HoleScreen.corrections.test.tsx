import { findPointAlongLine, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import {
  applyMockInputs,
  createMockFlight,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { createFakeNotifications } from '../../../../test/fakes/fakeNotifications';
import { renderRound } from '../../../../test/support/renderApp';
import { pressControl, pressTexts } from '../../../../test/support/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** In the past: the query persister would otherwise wait for this time after the last test. */
const TEE_TIME = Date.UTC(2026, 4, 15, 8);

function setClock(now) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

beforeEach(() => {
  setClock(TEE_TIME);
  flightRecords.flight = createMockFlight();
});

function waitForProgress(expected) {
  return waitFor(() => expect(flightRecords.flight.progress).toMatchObject(expected));
}

async function selectMenuItem(name) {
  await pressControl('Round menu');
  await pressControl(name, 'menuitem');
}

describe('an early "Tee off"', () => {
  it('starts nothing after "Not yet"', async () => {
    flightRecords.flight.plan.teeTime += 13 * MS_PER_HOUR;
    await renderRound();

    await pressControl('Tee off');
    await screen.findByText(/^Are you on the tee/);
    await pressControl('Not yet');

    expect(flightRecords.commands).toEqual([]);
  });

  it.each([
    [45, 45],
    [13 * 60, 0],
  ])(
    'confirmed %i minutes early leaves the tee time %i minutes ahead',
    async (minutes, expected) => {
      flightRecords.flight.plan.teeTime += minutes * MS_PER_MINUTE;
      await renderRound();

      await pressControl('Tee off');
      await pressControl('Tee off now');

      await waitForProgress({ status: 'playing' });
      expect(flightRecords.flight.plan.teeTime).toBe(TEE_TIME + expected * MS_PER_MINUTE);
    },
  );

  it('is refused in an event that starts tomorrow', async () => {
    flightRecords.flight.plan.teeTime += 24 * MS_PER_HOUR;
    flightRecords.flight.event = { id: 'event-1', name: 'Open', format: 'stroke', status: 'live' };
    await renderRound();

    await pressControl('Tee off');

    expect(await screen.findByText(/Only the organiser can move it/)).toBeOnTheScreen();
  });

  it('is taken back with "Back to waiting"', async () => {
    applyMockInputs([{ type: 'tee_off', at: TEE_TIME - MS_PER_MINUTE }]);
    await renderRound();

    await selectMenuItem(/^Back to waiting/);
    await pressControl('Back to waiting');

    await waitForProgress({ status: 'waiting' });
  });
});

describe('the tee time', () => {
  async function enterTeeTime(time) {
    await renderRound();
    await selectMenuItem('Change tee time or first hole');
    await fireEventAsync.changeText(await screen.findByLabelText('Tee time'), time);
    await pressControl('Save');
  }

  it('can be changed before the start', async () => {
    await enterTeeTime('08:45');

    expect(await screen.findByText('Tee time in 45 min')).toBeOnTheScreen();
  });

  it('cannot be in the past', async () => {
    await enterTeeTime('06:00');

    expect(await screen.findByText(/^That time has passed/)).toBeOnTheScreen();
  });
});

describe('a move to the wrong hole', () => {
  beforeEach(async () => {
    applyMockInputs([{ type: 'tee_off', at: TEE_TIME - 5 * MS_PER_MINUTE }]);
    await renderRound({ locationAccess: 'denied' });
    await pressControl('Start hole 2');
    await waitForProgress({ holeLogs: [{}, {}] });
  });

  it('is undone from its toast', async () => {
    await pressControl('Undo');

    await waitForProgress({ holeLogs: [{ leftAt: null }] });
  });

  it('is undone from the round menu', async () => {
    await selectMenuItem('Undo the move to hole 2');

    await waitForProgress({ holeLogs: [{ leftAt: null }] });
  });
});

it('offers the 10th to a flight that plays from there', async () => {
  const { flightRuntime } = await renderRound();
  for (const meters of [0, 60, 120, 180]) {
    const point = findPointAlongLine(MOCK_COURSE.holes[9].centreLine, meters);
    await act(() =>
      flightRuntime.handlePositions([{ ...point, accuracyMeters: 5, recordedAt: Date.now() }]),
    );
    setClock(Date.now() + MS_PER_MINUTE);
  }

  await pressControl('Start on hole 10');

  await waitForProgress({ holeLogs: [{ holeNumber: 10 }] });
});

it('undoes a change of the first hole', async () => {
  await renderRound();
  await selectMenuItem('Change tee time or first hole');
  await pressControl(/^Start on/);
  await pressTexts('Hole 10', 'Save');
  await waitFor(() => expect(flightRecords.flight.plan.startHole).toBe(10));

  await pressTexts('Undo');

  await waitFor(() => expect(flightRecords.flight.plan.startHole).toBe(1));
});

it('says that notifications are off, and leads to the settings', async () => {
  applyMockInputs([{ type: 'tee_off', at: TEE_TIME }]);
  const notifications = createFakeNotifications();
  notifications.isEnabled.mockResolvedValue(false);
  await renderRound({ services: { notifications } });

  await screen.findByText('Notifications are off');
  await pressControl('Turn on');

  await waitFor(() => expect(notifications.openSettings).toHaveBeenCalled());
});
