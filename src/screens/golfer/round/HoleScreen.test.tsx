import { createCirclePolygon, movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { setDistanceUnit } from '@/hooks/account/usePreferences';

import { courseRecords, MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { flagRecords } from '../../../../dev/mock-server/handlers/courses/flags';
import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { addMockMessage } from '../../../../dev/mock-server/handlers/duty/messages';
import { renderRound } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const [FIRST_HOLE, ...OTHER_HOLES] = MOCK_COURSE.holes;

function createPoint(metersFromTee) {
  return movePoint(FIRST_HOLE.tee, metersFromTee, 0);
}

function startFlight(minutesAgo = 1) {
  applyMockInputs([{ type: 'tee_off', at: Date.now() - minutesAgo * MS_PER_MINUTE }]);
}

function moveGolfer({ location }, metersFromTee) {
  return act(async () => location.emitPosition(createPoint(metersFromTee)));
}

function waitForCommand(command) {
  return waitFor(() => expect(flightRecords.commands).toMatchObject([command]));
}

beforeEach(() => setDistanceUnit('meters'));

describe('distances', () => {
  it('measures to the flag and to the front, centre and back of the green', async () => {
    flagRecords.flags = [{ holeNumber: 1, point: createPoint(354) }];
    const services = await renderRound();

    await moveGolfer(services, 204);

    for (const label of ['Flag 150 m', 'Back 161 m', 'Centre 146 m', 'Front 131 m'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows no flag distance without a flag for today', async () => {
    const services = await renderRound();

    await moveGolfer(services, 204);

    expect(screen.getByLabelText('Centre 146 m')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Flag \d/)).toBeNull();
  });

  it('lists the reach and carry of every hazard ahead for screen readers', async () => {
    const hazards = [50, 150, 200, 250, 300].map((meters) => ({
      type: 'bunker',
      polygon: createCirclePolygon(createPoint(meters), 10),
      innerRings: [],
    }));
    courseRecords.courses = [
      { ...MOCK_COURSE, holes: [{ ...FIRST_HOLE, hazards }, ...OTHER_HOLES] },
    ];
    await moveGolfer(await renderRound(), 100);

    expect(screen.getByLabelText('4 hazards ahead')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bunker ahead, reach 190 m, carry 210 m')).toBeOnTheScreen();
  });

  it('measures a shot from the marked spot to the golfer', async () => {
    const services = await renderRound();
    await moveGolfer(services, 10);

    await pressControl('Measure a shot');
    await moveGolfer(services, 192);

    expect(screen.getByLabelText('Your shot 182 m')).toBeOnTheScreen();
  });

  it('starts no shot measurement without a position', async () => {
    await renderRound();

    await pressControl('Measure a shot');

    expect(screen.queryByLabelText(/^Your shot/)).toBeNull();
  });

  it('waits for GPS before the first position', async () => {
    await renderRound();

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('says when the golfer is far from the course', async () => {
    const services = await renderRound();

    await moveGolfer(services, 5000);

    expect(screen.getByText('Far from the course')).toBeOnTheScreen();
  });
});

describe('without location', () => {
  it.each([
    ['denied', 'Location is off'],
    ['approximate', 'Location is approximate'],
    ['services_off', 'Location services are off'],
  ])('leads to the settings when access is %s', async (locationAccess, title) => {
    const { location } = await renderRound({ locationAccess });

    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(location.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows distances once the golfer allows location', async () => {
    const services = await renderRound({ locationAccess: 'undetermined' });

    await pressControl('Use my location');
    await pressControl('Continue');
    await screen.findByText('Waiting for GPS');
    await moveGolfer(services, 200);

    expect(screen.getByLabelText('Centre 150 m')).toBeOnTheScreen();
  });

  it('collapses its prompt before the start', async () => {
    await renderRound({ locationAccess: 'denied' });

    await pressControl('Show more of the map');

    expect(screen.queryByText('Location is off')).toBeNull();
    expect(screen.getByText('Get distances')).toBeOnTheScreen();
  });

  it('starts the next hole with one press', async () => {
    startFlight();
    await renderRound({ locationAccess: 'denied' });

    await pressControl('Start hole 2');

    await waitForCommand({ type: 'set_hole', holeNumber: 2 });
    expect(screen.getByText('Hole 2')).toBeOnTheScreen();
  });
});

describe('the flight', () => {
  it('shows its code before the start', async () => {
    await renderRound();

    expect(screen.getByText('K7M2QX')).toBeOnTheScreen();
  });

  it('can be left from the round menu before the start', async () => {
    await renderRound();

    await pressControl('Round menu');
    await pressControl(/^Leave flight/, 'menuitem');
    await pressControl('Leave');

    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
  });

  it('shows its pace after "Tee off"', async () => {
    await renderRound();

    await pressControl('Tee off');

    await waitForCommand({ type: 'tee_off' });
    expect(screen.getByText('On pace')).toBeOnTheScreen();
  });

  it('calculates the delta without waiting for the server', async () => {
    startFlight(21);

    await renderRound();

    expect(screen.getByText('+7 min')).toBeOnTheScreen();
  });

  it('stays on its hole while the golfer looks at the next one from its tee', async () => {
    startFlight();
    await renderRound();

    await pressControl('Look at the next hole');

    expect(screen.getByLabelText('Centre 500 m')).toBeOnTheScreen();
    expect(screen.getByText('Back to hole 1')).toBeOnTheScreen();
    expect(flightRecords.commands).toEqual([]);
  });

  it('moves to any hole after a confirmation', async () => {
    startFlight();
    await renderRound();

    await pressControl('Round menu');
    await pressControl(/^All holes/, 'menuitem');
    await pressControl('Hole 5, par 4');
    await pressControl('Play hole 5');
    await pressControl('Move flight');

    await waitForCommand({ type: 'set_hole', holeNumber: 5 });
  });

  it('offers the summary when it is opened after its finish', async () => {
    startFlight(20);
    applyMockInputs([{ type: 'finish', at: Date.now() }]);

    await renderRound();

    expect(await screen.findByRole('button', { name: 'See summary' })).toBeOnTheScreen();
  });

  it('resumes after it was abandoned', async () => {
    startFlight(70);
    applyMockInputs([{ type: 'check_timeout', at: Date.now() }]);
    await renderRound();

    await pressControl('Resume round');

    await waitForCommand({ type: 'resume' });
    expect(screen.queryByText('Round paused')).toBeNull();
  });

  it('is tracked by a standby phone on request', async () => {
    flightRecords.flight.deviceRole = 'standby';
    await renderRound();

    await pressControl('Round menu');
    await pressControl(/^Track with this phone/, 'menuitem');

    expect(await screen.findByText('This phone now tracks your flight')).toBeOnTheScreen();
    expect(flightRecords.flight.deviceRole).toBe('primary');
  });
});

describe('an unread staff message', () => {
  beforeEach(() => startFlight());

  it('is acknowledged over the map with one press', async () => {
    const message = addMockMessage();
    await renderRound();

    await pressControl('Acknowledge');

    await waitFor(() => expect(message.ackAt).not.toBeNull());
    expect(screen.queryByText('Please close the gap')).toBeNull();
  });

  it('leads to Messages for a reply', async () => {
    addMockMessage();
    await renderRound();

    await pressControl('Reply');

    expect(await screen.findByLabelText('Message the staff')).toBeOnTheScreen();
  });

  it('takes the answer to a skip request', async () => {
    const message = addMockMessage({ skipHoleNumber: 1 });
    await renderRound();

    await pressControl('Decline');

    await waitFor(() => expect(message.skipAnswer).toBe('declined'));
  });

  it('is not shown for a suspension', async () => {
    addMockMessage({ template: 'play_suspended', body: 'Lightning' });

    await renderRound();

    expect(screen.getByLabelText('Messages, 1 unread')).toBeOnTheScreen();
    expect(screen.queryByText('Lightning')).toBeNull();
  });
});

it('releases the wake lock when another tab is shown', async () => {
  const releaseLock = jest.fn();
  useKeepAwake.mockImplementation(function useWakeLock() {
    useEffect(() => releaseLock, []);
  });
  await renderRound();

  await pressControl('Messages');

  await screen.findByText('No messages yet');
  expect(releaseLock).toHaveBeenCalledTimes(1);
});
