import { movePoint } from '@fairpace/domain';
import { expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { buildCourse, createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { useFixedClock } from '../support/pace.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

function createFlag(course, holeNumber, offsetMeters = 5) {
  return {
    holeNumber,
    point: movePoint(course.holes[holeNumber - 1].greenCentre, offsetMeters, 0),
  };
}

function setFlags(course, flags, date) {
  return course.club.admin.api.put(`/courses/${course.id}/flags`).query({ date }).send({ flags });
}

async function getFlags(course, date) {
  const golfer = await createUser(server);
  return (await golfer.api.get(`/courses/${course.id}/flags`).query({ date })).body;
}

it.each([
  ['Pacific/Kiritimati', '2127-06-12'],
  ['Pacific/Pago_Pago', '2127-06-11'],
])('defaults to the current date in %s', async (timeZone, expectedDate) => {
  const course = await createCourse(server, undefined, { timeZone });
  const flags = [createFlag(course, 1)];

  await setFlags(course, flags).expect(200);

  expect(await getFlags(course)).toEqual({ date: expectedDate, flags });
});

it('moves and removes only the listed flags', async () => {
  const course = await createCourse(server);
  await setFlags(
    course,
    [1, 2, 3].map((number) => createFlag(course, number)),
  );

  const { body } = await setFlags(course, [
    createFlag(course, 1, -5),
    { holeNumber: 2, point: null },
  ]);

  expect(body.flags).toEqual([createFlag(course, 1, -5), createFlag(course, 3)]);
});

it("keeps a later date's flags apart from today's", async () => {
  const course = await createCourse(server);

  await setFlags(course, [createFlag(course, 1)], '2199-01-01');

  expect((await getFlags(course)).flags).toEqual([]);
  expect((await getFlags(course, '2199-01-01')).flags).toHaveLength(1);
});

it('saves nothing when one flag is off the green', async () => {
  const course = await createCourse(server);

  const { body } = await setFlags(course, [createFlag(course, 1), createFlag(course, 2, 16)]);

  expect(body).toMatchObject({ code: 'flag_off_green', params: { holeNumber: 2 } });
  expect((await getFlags(course)).flags).toEqual([]);
});

it('refuses a past date', async () => {
  const course = await createCourse(server);

  expect((await setFlags(course, [createFlag(course, 1)], '2020-01-01')).body.code).toBe(
    'flag_date_in_past',
  );
});

it('refuses two flags on one hole', async () => {
  const course = await createCourse(server);

  expect((await setFlags(course, [createFlag(course, 1), createFlag(course, 1)])).status).toBe(400);
});

it('removes a flag when its green moves away', async () => {
  const course = await createCourse(server);
  await setFlags(course, [createFlag(course, 1), createFlag(course, 2)]);
  const draft = buildCourse();
  Object.assign(draft.holes[0], {
    greenCentre: createFlag(course, 1, 40).point,
    greenPolygon: null,
  });

  await course.club.admin.api
    .put(`/courses/${course.id}/setup`)
    .send({ revision: 1, course: draft });

  expect((await getFlags(course)).flags).toEqual([createFlag(course, 2)]);
});

it('notifies golfers in play', async () => {
  const [course, golfer] = [await createCourse(server), await createUser(server)];
  await createFlight(server, course, [golfer]);
  const { waitForEvent } = await connectSocket(server, golfer);

  await setFlags(course, [createFlag(course, 1)]);

  expect(await waitForEvent('course:update')).toMatchObject({
    courseId: course.id,
    change: 'flags',
  });
});
