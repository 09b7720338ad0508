import { expect, it, vi } from 'vitest';

import { startServerProcess } from '../../benchmark/serverProcess.ts';
import { HoleTimesRepository } from '../../src/flights/holeTimes/holeTimes.repository.ts';
import { HoleTimesService } from '../../src/flights/holeTimes/holeTimes.service.ts';
import { createClub } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { startInstance, useTestServer } from '../support/testServer.ts';
import { startUpload } from '../support/uploads.ts';

const server = useTestServer();

async function createOutdatedDay() {
  await createFlight(server, await createCourse(server), ['Lee Novak'], {
    holeLogs: [{ holeNumber: 1, enteredAt: Date.now() - 600_000, leftAt: Date.now() }],
  });
}

it('completes a shutdown that immediately follows the start', async () => {
  const { app } = await startInstance(server.environment);

  await app.close();

  expect(app.getHttpServer().listening).toBe(false);
});

it("ends a job after its current item, and leaves the others to the job's next run", async () => {
  await Promise.all([createOutdatedDay(), createOutdatedDay(), createOutdatedDay()]);
  const { app } = await startInstance(server.environment);
  let shutdown;
  vi.spyOn(app.get(HoleTimesRepository), 'lockCourse').mockImplementation(async () => {
    shutdown ??= app.close();
  });

  await app.get(HoleTimesService).storeHoleTimes();
  await shutdown;

  expect(await server.app.get(HoleTimesRepository).listOutdatedDays(Date.now())).toHaveLength(2);
});

it('exits with 0 on SIGTERM during a stalled upload', async () => {
  const serverProcess = await startServerProcess(server.environment);
  await startUpload(serverProcess, await createClub(server), 1000);

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});
