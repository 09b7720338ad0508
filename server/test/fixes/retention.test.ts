import { MS_PER_DAY } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { fixes, flights } from '../../src/database/schema/index.ts';
import { PositionRetentionRepository } from '../../src/flights/record/positionRetention.repository.ts';
import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { createWaitingFlight, listStoredSeconds, startFlight } from '../support/fixes.ts';
import { getFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let golfer, flight;

beforeEach(async () => {
  ({ golfer, flight } = await createWaitingFlight(server));
});

async function setAge(days) {
  const at = Date.now() - days * MS_PER_DAY;
  await server.database.update(fixes).set({ recordedAt: at }).where(eq(fixes.flightId, flight.id));
  await server.database.update(flights).set({ teeTime: at }).where(eq(flights.id, flight.id));
}

it('deletes positions after 30 days and keeps the hole log', async () => {
  await startFlight(golfer, flight);
  await setAge(31);

  await server.app.get(PositionRetentionRepository).deleteExpiredFixes();

  expect(await listStoredSeconds(server, flight)).toEqual([]);
  expect((await getFlight(golfer, flight)).progress).toMatchObject({
    lastFix: null,
    holeLogs: [{ holeNumber: 1 }],
  });
});

it('deletes an expired last fix that has no stored fix', async () => {
  await startFlight(golfer, flight);
  await setAge(31);
  await server.database.delete(fixes).where(eq(fixes.flightId, flight.id));

  await server.app.get(PositionRetentionRepository).deleteExpiredLastFixes();

  expect((await getFlight(golfer, flight)).progress.lastFix).toBeNull();
});

it('keeps a fix for 29 days', async () => {
  await startFlight(golfer, flight);
  await setAge(29);

  await server.app.get(PositionRetentionRepository).deleteExpiredFixes();

  expect(await listStoredSeconds(server, flight)).toHaveLength(1);
});

it("erases a user's fixes and the flight's last fix", async () => {
  await startFlight(golfer, flight);

  await server.app.get(FlightProgressService).erasePositions(golfer.id);

  expect(await listStoredSeconds(server, flight)).toEqual([]);
  expect(await getFlight(golfer, flight)).toMatchObject({
    deviceRole: 'standby',
    progress: { lastFix: null },
  });
});
