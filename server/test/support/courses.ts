import { randomUUID } from 'node:crypto';

import {
  completeCourse,
  completeHole,
  createCourseDraft,
  createHoleDraft,
  listNines,
  movePoint,
} from '@fairpace/domain';
import { omit } from 'es-toolkit';

import { MIDDAY_TIME_ZONE } from '../../dev/middayTimeZone.ts';
import { CourseSetupService } from '../../src/courses/setup/courseSetup.service.ts';
import { getLocalDate } from '../../src/courses/localTime.ts';
import { createClub } from './accounts.ts';

const FIRST_TEE = { lat: 52, lng: -1 };
const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4];

/** Parallel holes of 300 m, 100 m apart. Odd holes run north and even holes run south. */
function createHole(index) {
  const southEnd = movePoint(FIRST_TEE, index * 100, 90);
  const northEnd = movePoint(southEnd, 300, 0);
  const [tee, greenCentre] = index % 2 === 0 ? [southEnd, northEnd] : [northEnd, southEnd];
  const hole = completeHole({
    ...createHoleDraft(index + 1),
    par: PARS[index % PARS.length],
    strokeIndex: index + 1,
    tee,
    greenCentre,
  });
  return omit(hole, ['id', 'label']);
}

/** A complete course with par 36 on each nine, default par times and greens of radius 14 m. */
export function buildCourse(overrides = {}) {
  const holeCount = overrides.holeCount ?? 18;
  return createCourseDraft({
    name: 'Heron Lakes',
    town: 'Ashby Fen',
    centre: FIRST_TEE,
    timeZone: MIDDAY_TIME_ZONE,
    holeCount,
    teeSets: [
      { id: 'yellow', name: 'Yellow', colour: 'yellow', courseRating: null, slope: null },
      {
        id: 'white',
        name: 'White',
        colour: 'white',
        courseRating: holeCount === 18 ? 71.1 : 35.3,
        slope: 129,
      },
    ],
    holes: Array.from({ length: holeCount }, (_, index) => createHole(index)),
    ...overrides,
  });
}

/**
 * Stores `buildCourse(overrides)` as a published course. `course.club.admin` manages it. Its nines
 * are new, unless `overrides.nines` names those of another course.
 */
export async function createCourse(server, club, overrides = {}) {
  const owner = club ?? (await createClub(server));
  const draft = buildCourse(overrides);
  const nines = listNines(draft).map((nine) => ({ id: randomUUID(), ...nine }));
  const course = { id: randomUUID(), clubId: owner.id, isPublished: true, ...draft, nines };
  const setup = server.app.get(CourseSetupService);
  await setup.insertCourse(course);
  const { holeIds } = await setup.getSetup(course.id);
  return {
    ...course,
    ...completeCourse(course, holeIds),
    conditions: [],
    revision: 1,
    club: owner,
  };
}

/** Another course of the same club, which plays the nines of `course` in the other order. */
export function createReversedCourse(server, course) {
  const holes = [...course.holes.slice(9), ...course.holes.slice(0, 9)].map((hole, index) => ({
    ...hole,
    number: index + 1,
  }));
  return createCourse(server, course.club, {
    timeZone: course.timeZone,
    nines: course.nines.toReversed(),
    holes,
  });
}

/** For tests with fixed dates or a fixed clock. */
export function createLondonCourse(server, club, overrides = {}) {
  return createCourse(server, club, { timeZone: 'Europe/London', ...overrides });
}

/** Closes the hole for today, unless `overrides` says otherwise. */
export function saveCondition(course, holeNumber, { id = randomUUID(), ...overrides } = {}) {
  const today = getLocalDate(Date.now(), course.timeZone);
  return course.club.admin.api.put(`/courses/${course.id}/conditions/${id}`).send({
    holeId: course.holes[holeNumber - 1].id,
    type: 'closed',
    firstDate: today,
    lastDate: today,
    greenCentre: null,
    ...overrides,
  });
}

/** Saves the result of `edit` on the course's current draft. */
export async function editCourse(course, edit) {
  const path = `/courses/${course.id}/setup`;
  const { body } = await course.club.admin.api.get(path).expect(200);
  return course.club.admin.api
    .put(path)
    .send({ revision: body.revision, course: edit(body.course) });
}

/** Saves `values` on one hole of the course. */
export function editHole(course, holeNumber, values) {
  return editCourse(course, (draft) => ({
    ...draft,
    holes: draft.holes.with(holeNumber - 1, { ...draft.holes[holeNumber - 1], ...values }),
  }));
}
