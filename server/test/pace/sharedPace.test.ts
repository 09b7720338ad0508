import { MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { flights } from '../../src/database/schema/index.ts';
import { CoursePaceService, MAX_PACE_AGE_MS } from '../../src/pace/coursePace.service.ts';
import { createLondonCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { getTimeAgo, NOW, useFixedClock } from '../support/pace.ts';
import { startInstance, useTestServer } from '../support/testServer.ts';

const RELAY_TIMEOUT_MS = 20_000;

const server = useTestServer();
useFixedClock();

async function listTeeTimes(instance, course) {
  const { snapshot } = await instance.app.get(CoursePaceService).getLivePace(course.id);
  return snapshot.flights.map(({ teeTime }) => teeTime);
}

it('calculates once for concurrent and later requests', async () => {
  const course = await createLondonCourse(server);
  const getPace = () => server.app.get(CoursePaceService).getLivePace(course.id);

  const results = [...(await Promise.all([getPace(), getPace()])), await getPace()];

  expect(new Set(results).size).toBe(1);
});

it('follows a change at once', async () => {
  const course = await createLondonCourse(server);
  await listTeeTimes(server, course);

  await createFlight(server, course, ['Lee']);

  expect(await listTeeTimes(server, course)).toEqual([NOW]);
});

it('follows a change on another process', async () => {
  const secondServer = await startInstance(server.environment);
  onTestFinished(() => secondServer.app.close());
  const course = await createLondonCourse(server);
  await listTeeTimes(secondServer, course);

  // Repeated, because the second process may not listen yet. The clock stands still meanwhile.
  await vi.waitFor(
    async () => {
      vi.setSystemTime(NOW);
      await createFlight(server, course, ['Lee']);
      expect(await listTeeTimes(secondServer, course)).toContain(NOW);
    },
    { timeout: RELAY_TIMEOUT_MS, interval: 200 },
  );
});

it('follows a change whose event was lost within 30 seconds', async () => {
  const course = await createLondonCourse(server);
  const flight = await createFlight(server, course, ['Lee']);
  await listTeeTimes(server, course);
  const teeTime = NOW + MS_PER_MINUTE;
  await server.database.update(flights).set({ teeTime }).where(eq(flights.id, flight.id));

  vi.setSystemTime(NOW + MAX_PACE_AGE_MS);

  expect(await listTeeTimes(server, course)).toEqual([teeTime]);
});

it.each([
  ['day', 1],
  ['live', 0],
])(
  'lists a flight that finished two hours ago in scope %s %d times',
  async (scope, expectedCount) => {
    const course = await createLondonCourse(server);
    const holeLogs = [{ holeNumber: 1, enteredAt: getTimeAgo(135), leftAt: getTimeAgo(120) }];
    await createFlight(server, course, ['Lee'], { holeLogs });

    const { body } = await course.club.admin.api
      .get(`/courses/${course.id}/flights`)
      .query({ scope });

    expect(body.flights).toHaveLength(expectedCount);
  },
);
