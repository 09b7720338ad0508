import { beforeAll, expect, it } from 'vitest';

import { seedHistory } from '../../dev/seed/history.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { getStatistics } from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const DEFAULT_RANGE = { from: undefined, to: undefined };

const server = useTestServer();
let course;
let golfer;

beforeAll(async () => {
  course = await createCourse(server);
  golfer = await createUser(server);
  await seedHistory(server.app, { course, marshalId: course.club.admin.id, golferId: golfer.id });
});

it('seeds hole 14 as the bottleneck', async () => {
  const { holes } = await getStatistics(course, 'holes', DEFAULT_RANGE);

  expect(holes.find((hole) => hole.bottleneckRank === 1).holeNumber).toBe(14);
});

it('seeds flights that gain time after a message', async () => {
  const { interventions } = await getStatistics(course, 'rounds', DEFAULT_RANGE);

  expect(interventions[0].meanDeltaChangeMinutes).toBeLessThan(0);
});

it('seeds eight fully scored rounds for the golfer', async () => {
  const { body } = await golfer.api.get('/me/rounds');

  expect(body.rounds).toMatchObject(Array(8).fill({ totals: { thru: 18 } }));
});
