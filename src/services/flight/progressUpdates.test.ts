import { applyFlightInputs, MS_PER_MINUTE } from '@fairpace/domain';

import { fixRecords } from '../../../dev/mock-server/handlers/flights/fixes';
import { flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { advanceClock, HOLES, startPhone } from '../../../test/support/flightScenario';
import { createFlightContext } from './activeFlight';

let phone;
let refreshResource;

async function startPhoneAs(deviceRole) {
  flightRecords.flight.deviceRole = deviceRole;
  phone = await startPhone();
  refreshResource = jest.spyOn(phone.client.fetcher, 'refreshResource');
}

function emitReport() {
  const { id, version, pace } = flightRecords.flight;
  phone.socket.emit('flight:report', {
    flightId: id,
    changeVersion: version,
    serverTime: Date.now(),
    lastFix: { ...HOLES[0].tee, at: Date.now() },
    pace,
    suspensions: [],
  });
}

async function emitChange(version) {
  const update = { flightId: flightRecords.flight.id, version, isPositionOnly: false };
  phone.socket.emit('flight:update', { flights: [update] });
  await phone.client.sender.waitUntilIdle();
}

/** The server's two events for a flight that has reached hole 2. Returns the new version. */
async function emitHoleChange({ missedChangeCount = 0 } = {}) {
  const { cachedFlight } = phone.getState();
  const inputs = [
    { type: 'tee_off', at: Date.now() - MS_PER_MINUTE },
    { type: 'set_hole', at: Date.now(), holeNumber: 2 },
  ];
  const { id: flightId, progress } = cachedFlight.flight;
  const previousChangeVersion = cachedFlight.flight.version + missedChangeCount;
  const version = previousChangeVersion + 1;
  phone.socket.emit('flight:progress', {
    flightId,
    version,
    previousChangeVersion,
    progress: applyFlightInputs(progress, inputs, createFlightContext(cachedFlight)),
  });
  await emitChange(version);
  return version;
}

describe("a standby phone that receives its partner's reports", () => {
  beforeEach(async () => {
    await startPhoneAs('standby');
    emitReport();
  });

  it('shows the hole of a progress event', async () => {
    await emitHoleChange();

    expect(phone.getState().progress.holeLogs.at(-1).holeNumber).toBe(2);
  });

  it('does not refetch the change of a progress event', async () => {
    await emitHoleChange();

    expect(refreshResource).not.toHaveBeenCalled();
  });

  it('refetches when the progress event follows a change that it lacks', async () => {
    await emitHoleChange({ missedChangeCount: 1 });

    expect(refreshResource).toHaveBeenCalledWith('flight');
  });

  it('refetches a second change with the same version', async () => {
    await emitChange(await emitHoleChange());

    expect(refreshResource).toHaveBeenCalledWith('flight');
  });
});

it('refetches the pace after a hole change when no partner reports it', async () => {
  await startPhoneAs('standby');

  await emitHoleChange();

  expect(refreshResource).toHaveBeenCalledWith('flight');
});

it('requests the pace with the fix that changes the hole', async () => {
  await startPhoneAs('primary');
  await phone.client.sendHeartbeat();
  advanceClock(MS_PER_MINUTE / 2);

  await phone.recordPosition(HOLES[0].tee);
  await phone.client.sender.flushOutbox();

  expect(fixRecords.batches.at(-1)).toMatchObject({ fixes: [HOLES[0].tee], needsPace: true });
});

describe('a screen that opens on the scorecard', () => {
  beforeEach(async () => {
    await startPhoneAs('primary');
    phone.socket.connect();
    await phone.client.synchronizeFlight();
    refreshResource.mockClear();
  });

  it('makes no request while the socket keeps the card current', async () => {
    await phone.client.refreshUnlessCurrent('scorecard');

    expect(refreshResource).not.toHaveBeenCalledWith('scorecard');
  });

  it('refetches without a socket', async () => {
    phone.socket.disconnect();

    await phone.client.refreshUnlessCurrent('scorecard');

    expect(refreshResource).toHaveBeenCalledWith('scorecard');
  });

  it('refetches a card that is 30 minutes old', async () => {
    advanceClock(30 * MS_PER_MINUTE);

    await phone.client.refreshUnlessCurrent('scorecard');

    expect(refreshResource).toHaveBeenCalledWith('scorecard');
  });
});
