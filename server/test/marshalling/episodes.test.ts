import { MS_PER_MINUTE } from '@fairpace/domain';
import { expect, it, vi } from 'vitest';

import { EpisodesService } from '../../src/staffAlerts/episodes.service.ts';
import { createLondonCourse } from '../support/courses.ts';
import { getMarshallingStatus } from '../support/marshalling.ts';
import { createPlayingFlight, NOW, useFixedClock } from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

it('alerts a slow flight once, after two minutes, however many processes run the job', async () => {
  const course = await createLondonCourse(server);
  await createPlayingFlight(server, course, ['Ahead'], [70, 57, 44, 31, 18, 5]);
  const slowFlight = await createPlayingFlight(server, course, ['Slow'], [60, 41, 22, 1]);
  const service = server.app.get(EpisodesService);
  await getMarshallingStatus(course.club.admin, course);

  const flightIdsByMinute = [];
  for (const minute of [0, 1, 2]) {
    vi.setSystemTime(NOW + minute * MS_PER_MINUTE);
    await Promise.all([service.updateEpisodes(), service.updateEpisodes()]);
    const { alerts } = await getMarshallingStatus(course.club.admin, course);
    flightIdsByMinute.push(alerts.map(({ flightId }) => flightId));
  }

  expect(flightIdsByMinute).toEqual([[], [], [slowFlight.id]]);
});
