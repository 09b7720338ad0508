import { randomUUID } from 'node:crypto';

import { movePoint } from '@fairpace/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createClub } from '../support/accounts.ts';
import { buildCourse, createCourse, editCourse, editHole } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const { holes: HOLES } = buildCourse();
const [FRONT_NINE, BACK_NINE] = [HOLES.slice(0, 9), HOLES.slice(9)];
let club;

beforeEach(async () => {
  club = await createClub(server);
});

function joinNines(...nines) {
  return nines
    .flat()
    .map((hole, index) => ({ ...hole, number: index + 1, strokeIndex: index + 1 }));
}

/** Creates and publishes a course through the API. */
async function postCourse(overrides) {
  const id = randomUUID();
  await club.admin.api
    .post(`/clubs/${club.id}/courses`)
    .send({ id, course: buildCourse(overrides) })
    .expect(200);
  await club.admin.api.post(`/courses/${id}/publish`).send({ revision: 1 }).expect(200);
  return getCourse({ id });
}

async function getCourse({ id }) {
  return { ...(await club.admin.api.get(`/courses/${id}`).expect(200)).body, club };
}

function moveGreen(hole) {
  return { greenCentre: movePoint(hole.greenCentre, 5, 90), greenPolygon: null };
}

describe('two combinations', () => {
  let redWhite;
  let whiteRed;

  beforeEach(async () => {
    redWhite = await postCourse({ name: 'Red/White', nines: [{ name: 'Red' }, { name: 'White' }] });
    whiteRed = await postCourse({ name: 'White/Red', holes: joinNines(BACK_NINE, FRONT_NINE) });
  });

  it('share the nines that have the same greens', () => {
    expect(whiteRed.holes[12]).toMatchObject({
      id: redWhite.holes[3].id,
      label: 'Red 4',
      number: 13,
    });
  });

  it('share a flag', async () => {
    const flag = { holeNumber: 4, point: HOLES[3].greenCentre };

    await club.admin.api
      .put(`/courses/${redWhite.id}/flags`)
      .send({ flags: [flag] })
      .expect(200);

    const { body } = await club.admin.api.get(`/courses/${whiteRed.id}/flags`);
    expect(body.flags).toEqual([{ ...flag, holeNumber: 13 }]);
  });

  it.each([
    ['green', { greenCentre: movePoint(HOLES[3].greenCentre, 5, 90) }],
    ['tee', { tee: movePoint(HOLES[3].tee, 30, 0) }],
    ['par time', { parTimeMin: 16 }],
  ])('share a changed %s', async (_name, values) => {
    await editHole(redWhite, 4, values);

    expect((await getCourse(whiteRed)).holes[12]).toMatchObject(values);
  });

  it('keep their own stroke indexes', () => {
    expect([redWhite.holes[3].strokeIndex, whiteRed.holes[12].strokeIndex]).toEqual([4, 13]);
  });

  it('share a new name', async () => {
    await editCourse(redWhite, (draft) => ({
      ...draft,
      nines: draft.nines.with(0, { ...draft.nines[0], name: 'Lake' }),
    }));

    expect((await getCourse(whiteRed)).holes[12].label).toBe('Lake 4');
  });

  it('refuse an edit of a draft that leaves the published one incomplete', async () => {
    await club.admin.api.post(`/courses/${whiteRed.id}/unpublish`);

    const { body } = await editHole(whiteRed, 13, { tee: null });

    expect(body.params.reason).toBe('Red/White: Hole 4: The tee is missing');
  });

  it('keep the holes when one of them is deleted', async () => {
    await club.admin.api.post(`/courses/${redWhite.id}/unpublish`);

    await club.admin.api.delete(`/courses/${redWhite.id}`).expect(204);

    expect((await getCourse(whiteRed)).holes).toEqual(whiteRed.holes);
  });

  it('part when a request without nines puts other holes on one of them', async () => {
    const holes = HOLES.map((hole) => ({
      ...hole,
      ...moveGreen({ greenCentre: movePoint(hole.greenCentre, 40, 90) }),
    }));

    await editCourse(whiteRed, () => buildCourse({ holes }));

    expect((await getCourse(redWhite)).holes).toEqual(redWhite.holes);
  });
});

describe('a nine played twice', () => {
  let course;

  beforeEach(async () => {
    course = await postCourse({ holes: joinNines(FRONT_NINE, FRONT_NINE) });
  });

  it('has one physical hole for both numbers', () => {
    expect(course.holes[11]).toMatchObject({ id: course.holes[2].id, label: '12' });
  });

  it('moves the green of both loops', async () => {
    const values = moveGreen(HOLES[2]);

    await editHole(course, 12, values);

    expect((await getCourse(course)).holes[2].greenCentre).toEqual(values.greenCentre);
  });

  it('gives the second loop a tee of its own', async () => {
    const tee = movePoint(HOLES[2].tee, 10, 0);

    await editHole(course, 12, { tee });

    const { holes } = await getCourse(course);
    expect([holes[2].tee, holes[11].tee]).toEqual([HOLES[2].tee, tee]);
  });
});

it('refuses other nines while a flight is playing', async () => {
  const course = await postCourse();
  await createFlight(server, course, ['Pat Reyes'], {
    holeLogs: [{ holeNumber: 12, enteredAt: Date.now() }],
  });

  const { body } = await editCourse(course, () =>
    buildCourse({ holes: joinNines(FRONT_NINE, FRONT_NINE) }),
  );

  expect(body).toMatchObject({ code: 'course_in_play', params: { field: 'nines' } });
});

it('keeps the ids of a course that is saved without its nines', async () => {
  const course = await postCourse();

  await editCourse(course, () => buildCourse({ name: 'Renamed' }));

  expect((await getCourse(course)).holes).toEqual(course.holes);
});

it("gives a copy of another club's course holes of its own", async () => {
  const { nines, holes } = await createCourse(server);

  const copy = await postCourse({ nines });

  expect(copy.holes[0].id).not.toBe(holes[0].id);
});
