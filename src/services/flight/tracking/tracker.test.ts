import { movePoint, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { useClockStore } from '@/stores/clockStore';

import { fixRecords } from '../../../../dev/mock-server/handlers/flights/fixes';
import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { setOffline } from '../../../../test/support/mockApi';
import {
  advanceClock,
  createPosition,
  HOLES,
  listUploadedFixes,
  playHole,
  restartPhone,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';
import { getTrackingStatus } from '../flightStore';

const FIRST_TEE = HOLES[0].tee;
const DISTANT_POINT = movePoint(FIRST_TEE, 3000, 180);

let phone;

beforeEach(async () => {
  phone = await startPhone();
});

async function listUploadedSeconds() {
  await phone.client.sender.flushOutbox();
  return listUploadedFixes().map(({ at }) => (at - TEE_TIME) / MS_PER_SECOND);
}

function recordMinuteOfPositions() {
  advanceClock(MS_PER_MINUTE);
  return phone.flightRuntime.handlePositions(
    range(60).map((second) =>
      createPosition(FIRST_TEE, { recordedAt: TEE_TIME + second * MS_PER_SECOND }),
    ),
  );
}

function waitForTracking(isExpected) {
  return waitFor(() => expect(phone.location.isTracking()).toBe(isExpected));
}

async function recordAbsence(minutes) {
  await phone.recordPosition(DISTANT_POINT);
  advanceClock(minutes * MS_PER_MINUTE);
  await phone.recordPosition(DISTANT_POINT);
}

describe('filter and throttle', () => {
  it('reports one fix every 15 s in the foreground', async () => {
    await recordMinuteOfPositions();

    expect(await listUploadedSeconds()).toEqual([0, 15, 30, 45]);
  });

  it('reports one fix every 30 s in the background', async () => {
    focusManager.setFocused(false);

    await recordMinuteOfPositions();

    expect(await listUploadedSeconds()).toEqual([0, 30]);
  });

  it.each([null, -1, 0, 30.1])('discards a position with accuracy %p', async (accuracyMeters) => {
    await phone.recordPosition(FIRST_TEE, { accuracyMeters });

    expect(await listUploadedSeconds()).toEqual([]);
  });

  it('discards a cached position from before the round', async () => {
    await phone.recordPosition(FIRST_TEE, { recordedAt: TEE_TIME - MS_PER_MINUTE });

    expect(await listUploadedSeconds()).toEqual([]);
  });

  it('does not queue a position far from the course', async () => {
    setOffline();

    await phone.recordPosition(DISTANT_POINT);

    expect(phone.getState().queuedOperations).toEqual([]);
  });

  it("corrects a fix's time by the offset of the server's clock", async () => {
    useClockStore.setState({ offsetMs: 90 * MS_PER_SECOND });

    await phone.recordPosition(FIRST_TEE);

    expect(await listUploadedSeconds()).toEqual([90]);
  });

  it('keeps the identity of activeFlight through an uploaded fix', async () => {
    await phone.recordPosition(FIRST_TEE);
    await phone.client.sender.flushOutbox();
    const { activeFlight } = phone.getState();
    advanceClock(15 * MS_PER_SECOND);

    await phone.recordPosition(movePoint(FIRST_TEE, 20, 0));

    expect(await listUploadedSeconds()).toEqual([0, 15]);
    expect(phone.getState().activeFlight).toBe(activeFlight);
  });

  it.each(['denied', 'approximate', 'services_off'])(
    'reports no position when access becomes %s',
    async (access) => {
      phone.location.setAccess(access);

      await phone.flightRuntime.access.refreshAccess();

      await waitFor(() =>
        expect(fixRecords.batches.at(-1)).toMatchObject({ fixes: [], hasPosition: false }),
      );
    },
  );
});

describe('a response without `update`', () => {
  beforeEach(async () => {
    await phone.recordPosition(FIRST_TEE);
    await phone.client.synchronizeFlight();
    advanceClock(15 * MS_PER_SECOND);
  });

  it("leaves the phone with the server's progress", async () => {
    await phone.recordPosition(movePoint(FIRST_TEE, 20, 0));
    await phone.client.sender.flushOutbox();

    expect(flightRecords.changeVersion).toBeLessThanOrEqual(fixRecords.batches.at(-1).version);
    expect(phone.getState().progress.lastFix.at).toBe(TEE_TIME + 15 * MS_PER_SECOND);
    expect(phone.getState().cachedFlight.flight.progress).toEqual(flightRecords.flight.progress);
  });
});

describe('a flight without a signal on its first two holes', () => {
  it('starts from its tee time and finds the hole that it plays', async () => {
    advanceClock(90 * MS_PER_MINUTE);

    await playHole(phone, 5);

    await phone.client.sender.flushOutbox();
    const { holeLogs } = flightRecords.flight.progress;
    expect(holeLogs[0].enteredAt).toBe(TEE_TIME);
    expect(holeLogs[4]).toMatchObject({ holeNumber: 5, source: 'recovered' });
  });
});

describe('a standby device', () => {
  beforeEach(async () => {
    flightRecords.flight.deviceRole = 'standby';
    await phone.client.synchronizeFlight();
    fixRecords.batches = [];
    focusManager.setFocused(false);
  });

  it('posts one fix a minute, which does not move its own progress', async () => {
    for (let runIndex = 0; runIndex < 4; runIndex += 1) {
      advanceClock(30 * MS_PER_SECOND);
      await phone.recordPosition(FIRST_TEE);
    }

    expect(await listUploadedSeconds()).toEqual([30, 60, 120]);
    expect(phone.getState().progress.status).toBe('waiting');
  });

  it('uploads fixes after the server fails over to it', async () => {
    flightRecords.flight.deviceRole = 'primary';
    advanceClock(MS_PER_MINUTE);
    await phone.recordPosition(FIRST_TEE);
    advanceClock(30 * MS_PER_SECOND);

    await phone.recordPosition(FIRST_TEE);

    expect(await listUploadedSeconds()).toEqual([60, 90]);
  });

  it('uploads fixes after "Track with this phone"', async () => {
    await phone.trackWithThisPhone();

    await phone.recordPosition(FIRST_TEE);

    expect(await listUploadedSeconds()).toEqual([0]);
  });

  describe('without signal', () => {
    beforeEach(async () => {
      await phone.teeOff();
      await phone.client.sender.flushOutbox();
      setOffline();
      await playHole(phone, 1);
      await playHole(phone, 2);
    });

    it('detects holes itself', () => {
      expect(phone.getState().activeFlight.currentHole.number).toBe(2);
    });

    it('opens on the detected hole after a restart', async () => {
      phone = await restartPhone(phone);

      expect(phone.getState().activeFlight.currentHole.number).toBe(2);
    });

    it('uploads the holes that it played when it reconnects', async () => {
      setOffline(false);

      expect(await listUploadedSeconds()).toHaveLength(48);
    });
  });
});

describe('stop rules', () => {
  it('stops tracking when the round is finished, also offline', async () => {
    setOffline();
    await waitForTracking(true);

    await phone.finishFlight();
    await phone.recordPosition(FIRST_TEE);

    await waitForTracking(false);
    expect(phone.getState().queuedOperations).toMatchObject([{ type: 'finish' }]);
  });

  it('stops tracking in the background when a partner finishes the round', async () => {
    focusManager.setFocused(false);
    applyMockInputs([{ type: 'finish', at: TEE_TIME }]);

    await phone.recordPosition(FIRST_TEE);

    expect(phone.location.isTracking()).toBe(false);
  });

  it('tracks again when the round is resumed', async () => {
    await phone.teeOff();
    await phone.finishFlight();
    await waitForTracking(false);

    await phone.resumeFlight();

    await waitForTracking(true);
  });

  it('stops tracking on leaving the flight', async () => {
    await phone.leaveFlight();

    await waitForTracking(false);
  });

  it('stops tracking on sign-out', async () => {
    await phone.session.endSession();

    await waitForTracking(false);
  });

  it.each([
    [9, 'tracking'],
    [10, 'away_from_course'],
  ])('after %i minutes away from the course, has status %s', async (minutes, expectedStatus) => {
    await phone.teeOff();

    await recordAbsence(minutes);

    expect(getTrackingStatus(phone.getState())).toBe(expectedStatus);
    expect(phone.location.isTracking()).toBe(expectedStatus === 'tracking');
  });

  it('keeps tracking away from the course while play is suspended', async () => {
    await phone.teeOff();
    flightRecords.flight.suspensions = [
      { id: 'suspension-1', reason: 'Lightning', startedAt: TEE_TIME, endedAt: null },
    ];
    await phone.client.synchronizeFlight();

    await recordAbsence(30);

    expect(phone.location.isTracking()).toBe(true);
  });

  it('stops tracking after 8 hours', async () => {
    advanceClock(8 * MS_PER_HOUR);

    await phone.recordPosition(DISTANT_POINT);

    expect(getTrackingStatus(phone.getState())).toBe('time_limit');
    expect(phone.location.isTracking()).toBe(false);
  });
});
