import { randomUUID } from 'node:crypto';

import { createCirclePolygon, createCourseDraft } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { createClub, createUser } from '../support/accounts.ts';
import { buildCourse, createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const EMPTY_DRAFT = createCourseDraft({
  name: 'New course',
  timeZone: 'Europe/London',
  holeCount: 18,
});

function postCourse(club, course, id = randomUUID()) {
  return club.admin.api.post(`/clubs/${club.id}/courses`).send({ id, course });
}

function saveCourse({ id, club }, changes, revision = 1) {
  return club.admin.api
    .put(`/courses/${id}/setup`)
    .send({ revision, course: buildCourse(changes) });
}

function changeFirstHole(changes) {
  const [firstHole, ...otherHoles] = buildCourse().holes;
  return { holes: [{ ...firstHole, ...changes }, ...otherHoles] };
}

describe('creating', () => {
  it('stores an incomplete draft', async () => {
    const { body } = await postCourse(await createClub(server), EMPTY_DRAFT);

    expect(body).toMatchObject({
      revision: 1,
      isPublished: false,
      isInUse: false,
      course: EMPTY_DRAFT,
    });
  });

  it('creates one course for a repeated request', async () => {
    const [club, id] = [await createClub(server), randomUUID()];

    await Promise.all([
      postCourse(club, EMPTY_DRAFT, id).expect(200),
      postCourse(club, EMPTY_DRAFT, id).expect(200),
    ]);

    expect((await club.admin.api.get(`/clubs/${club.id}/courses`)).body).toHaveLength(1);
  });

  it("refuses the id of another club's course", async () => {
    const { id } = await createCourse(server);

    expect((await postCourse(await createClub(server), EMPTY_DRAFT, id)).status).toBe(403);
  });

  it.each([
    ['timeZone', { timeZone: 'Europe/Atlantis' }],
    ['holes', { holes: buildCourse().holes.slice(1) }],
    ['holes', changeFirstHole({ teePoints: [{ teeSetId: 'pink', point: { lat: 52, lng: -1 } }] })],
    ['teeSets', { teeSets: [EMPTY_DRAFT.teeSets[0], EMPTY_DRAFT.teeSets[0]] }],
    ['holes.0.par', changeFirstHole({ par: 6 })],
    [
      'holes.0.greenPolygon',
      changeFirstHole({ greenPolygon: createCirclePolygon({ lat: 52, lng: -1 }, 14, 2001) }),
    ],
  ])('names the invalid value at %s', async (path, changes) => {
    const { body } = await postCourse(await createClub(server), { ...buildCourse(), ...changes });

    expect(body).toMatchObject({ code: 'invalid_input', params: { path: `course.${path}` } });
  });
});

describe('saving', () => {
  it('accepts one of two concurrent saves', async () => {
    const course = await createCourse(server);

    const responses = await Promise.all([
      saveCourse(course, { name: 'First' }),
      saveCourse(course, { name: 'Second' }),
    ]);

    const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
    expect(refused.body).toMatchObject({
      code: 'stale_course_revision',
      params: { currentRevision: 2 },
    });
    await course.club.admin.api.get(`/courses/${course.id}/setup`).expect(200, accepted.body);
  });

  it('accepts a repeated save without a new revision', async () => {
    const course = await createCourse(server);
    await saveCourse(course, { name: 'Renamed' });

    expect((await saveCourse(course, { name: 'Renamed' })).body.revision).toBe(2);
  });

  it('refuses to make a published course incomplete', async () => {
    const { body } = await saveCourse(await createCourse(server), changeFirstHole({ tee: null }));

    expect(body).toMatchObject({
      code: 'course_incomplete',
      params: { reason: 'Hole 1: The tee is missing' },
    });
  });

  it("notifies the club's staff", async () => {
    const course = await createCourse(server);
    const { waitForEvent } = await connectSocket(server, course.club.admin);

    await saveCourse(course, { name: 'Renamed' });

    expect(await waitForEvent('course:update')).toMatchObject({
      courseId: course.id,
      change: 'setup',
    });
  });
});

describe('with a flight in play', () => {
  async function createCourseInPlay() {
    const course = await createCourse(server);
    await createFlight(server, course, [await createUser(server)], {
      holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
      teeSetId: 'yellow',
    });
    return course;
  }

  it.each([
    ['holeCount', 9],
    ['timeZone', 'Asia/Tokyo'],
    ['teeSets', EMPTY_DRAFT.teeSets],
  ])('refuses a breaking change of %s', async (field, value) => {
    const { body } = await saveCourse(await createCourseInPlay(), { [field]: value });

    expect(body).toMatchObject({ code: 'course_in_play', params: { field } });
  });

  it('allows removing an unused tee set', async () => {
    const response = await saveCourse(await createCourseInPlay(), {
      teeSets: buildCourse().teeSets.slice(0, 1),
    });

    expect(response.status).toBe(200);
  });

  it('keeps the course complete after it is unpublished', async () => {
    const course = await createCourseInPlay();
    await course.club.admin.api.post(`/courses/${course.id}/unpublish`);

    expect((await saveCourse(course, changeFirstHole({ tee: null }), 2)).body.code).toBe(
      'course_incomplete',
    );
  });

  it('refuses to delete the course after it is unpublished', async () => {
    const { id, club } = await createCourseInPlay();
    await club.admin.api.post(`/courses/${id}/unpublish`);

    expect((await club.admin.api.delete(`/courses/${id}`)).body.code).toBe('course_not_deletable');
  });
});

it('refuses to publish an incomplete draft', async () => {
  const { id, club } = await createCourse(server, undefined, {
    ...EMPTY_DRAFT,
    isPublished: false,
  });

  const { body } = await club.admin.api.post(`/courses/${id}/publish`).send({ revision: 1 });

  expect(body).toMatchObject({ code: 'course_incomplete', params: { problemCount: 72 } });
});

it('deletes an unplayed draft', async () => {
  const { id, club } = await createCourse(server, undefined, { isPublished: false });

  await club.admin.api.delete(`/courses/${id}`).expect(204);

  expect((await club.admin.api.get(`/clubs/${club.id}/courses`)).body).toEqual([]);
});

describe('par times', () => {
  it('changes only the listed holes', async () => {
    const { id, club } = await createCourse(server);

    await club.admin.api
      .put(`/courses/${id}/par-times`)
      .send({ parTimes: [{ holeNumber: 2, parTimeMin: 18.5 }] });

    const { body } = await club.admin.api.get(`/courses/${id}`);
    expect(body.holes.slice(0, 3).map((hole) => hole.parTimeMin)).toEqual([14, 18.5, 11]);
  });

  it('refuses a hole that the course lacks', async () => {
    const { id, club } = await createCourse(server, undefined, { holeCount: 9 });

    const response = await club.admin.api
      .put(`/courses/${id}/par-times`)
      .send({ parTimes: [{ holeNumber: 10, parTimeMin: 12 }] });

    expect(response.status).toBe(400);
  });
});
