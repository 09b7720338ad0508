import { movePoint, MS_PER_SECOND } from '@fairpace/domain';

import { fixRecords } from '../../../../dev/mock-server/handlers/flights/fixes';
import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { advanceClock, HOLES, startPhone } from '../../../../test/support/flightScenario';

const FIRST_TEE = HOLES[0].tee;

let phone;

beforeEach(async () => {
  flightRecords.flight.deviceRole = 'standby';
  phone = await startPhone();
  advanceClock(60 * MS_PER_SECOND);
  fixRecords.batches = [];
});

function emitReport(overrides) {
  const { id, version, pace } = flightRecords.flight;
  phone.socket.emit('flight:report', {
    flightId: id,
    changeVersion: version,
    serverTime: Date.now(),
    lastFix: { ...FIRST_TEE, at: Date.now() },
    pace: { ...pace, waitMinutes: 4 },
    suspensions: [],
    ...overrides,
  });
}

async function countUploadsAfter(seconds, point) {
  advanceClock(seconds * MS_PER_SECOND);
  await phone.recordPosition(point);
  await phone.client.sender.flushOutbox();
  return fixRecords.batches.length;
}

describe("after a report of the partner's tracking phone, a standby phone", () => {
  it('shows its pace', () => {
    emitReport();

    expect(phone.getState().activeFlight.flight.pace.waitMinutes).toBe(4);
  });

  it('uploads nothing while it is with that phone', async () => {
    emitReport();

    expect(await countUploadsAfter(5, FIRST_TEE)).toBe(0);
  });

  it('uploads its fix when it is 200 m from that phone', async () => {
    emitReport();

    expect(await countUploadsAfter(5, movePoint(FIRST_TEE, 200, 0))).toBe(1);
  });

  it('uploads again when no report follows', async () => {
    emitReport();

    expect(await countUploadsAfter(85, FIRST_TEE)).toBe(1);
  });

  it('uploads when the report follows a change that it lacks', async () => {
    emitReport({ changeVersion: flightRecords.flight.version + 1 });

    expect(await countUploadsAfter(5, FIRST_TEE)).toBe(1);
  });
});
