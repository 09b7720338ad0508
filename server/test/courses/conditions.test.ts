import { randomUUID } from 'node:crypto';

import { movePoint } from '@fairpace/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCourse, createReversedCourse, saveCondition } from '../support/courses.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course;
let api;
let temporaryGreen;

beforeEach(async () => {
  course = await createCourse(server);
  api = course.club.admin.api;
  temporaryGreen = {
    type: 'temporary_green',
    greenCentre: movePoint(course.holes[0].greenCentre, 40, 180),
  };
});

function setFlag(point) {
  return api.put(`/courses/${course.id}/flags`).send({ flags: [{ holeNumber: 1, point }] });
}

async function listFlags() {
  return (await api.get(`/courses/${course.id}/flags`)).body.flags;
}

it('shows on every course that plays the hole', async () => {
  const other = await createReversedCourse(server, course);

  await saveCondition(course, 1).expect(200);

  const { body } = await api.get(`/courses/${other.id}`);
  expect(body.conditions).toMatchObject([{ type: 'closed', holeId: body.holes[9].id }]);
});

it('stores a repeated request once', async () => {
  const id = randomUUID();

  await saveCondition(course, 1, { id }).expect(200);
  await saveCondition(course, 1, { id }).expect(200);

  expect((await api.get(`/courses/${course.id}`)).body.conditions).toHaveLength(1);
});

it("cannot replace another club's condition", async () => {
  const { body } = await saveCondition(await createCourse(server), 1);

  expect((await saveCondition(course, 1, { id: body.id })).status).toBe(404);
});

it.each([
  ['days in the past', { firstDate: '2020-01-01', lastDate: '2020-01-02' }, 'lastDate'],
  ['reversed days', { firstDate: '2090-01-01' }, 'lastDate'],
  [
    'a green off the hole',
    { type: 'temporary_green', greenCentre: { lat: 53, lng: -1 } },
    'greenCentre',
  ],
  ["another course's hole", { holeId: randomUUID() }, 'holeId'],
])('refuses %s', async (_name, values, expectedPath) => {
  expect((await saveCondition(course, 1, values)).body.params.path).toBe(expectedPath);
});

it('refuses a fifth closed hole on a nine', async () => {
  for (const holeNumber of [1, 2, 3, 4]) await saveCondition(course, holeNumber).expect(200);

  expect((await saveCondition(course, 5)).body.params.reason).toMatch(/At most 4 holes/);
});

describe('a temporary green', () => {
  it('takes a flag', async () => {
    await saveCondition(course, 1, temporaryGreen).expect(200);

    expect((await setFlag(temporaryGreen.greenCentre)).status).toBe(200);
  });

  it('takes no flag before its first day', async () => {
    await saveCondition(course, 1, {
      ...temporaryGreen,
      firstDate: '2090-01-01',
      lastDate: '2090-01-01',
    }).expect(200);

    expect((await setFlag(temporaryGreen.greenCentre)).body.code).toBe('flag_off_green');
  });

  it('removes the flag of the usual green', async () => {
    await setFlag(course.holes[0].greenCentre).expect(200);

    await saveCondition(course, 1, temporaryGreen).expect(200);

    expect(await listFlags()).toEqual([]);
  });

  it('takes its flag with it when it is removed', async () => {
    const { body } = await saveCondition(course, 1, temporaryGreen);
    await setFlag(temporaryGreen.greenCentre).expect(200);

    await api.delete(`/courses/${course.id}/conditions/${body.id}`).expect(204);

    expect(await listFlags()).toEqual([]);
  });
});
