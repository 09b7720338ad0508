import { createCirclePolygon, movePoint } from '@fairpace/domain';

import type * as Api from '@/api/generated';
import { toLocalDate } from '@/utils';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_CLUB } from '../account/accounts';

const FIRST_TEE = { lat: 52, lng: 5 };
const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];
const HOLE_SPACING_METERS = 120;

/** Parallel holes that run north, 120 m apart; a par 4 is 350 m long. */
function createHole(par: number, index: number): Api.Hole {
  const tee = movePoint(FIRST_TEE, index * HOLE_SPACING_METERS, 90);
  const greenCentre = movePoint(tee, 350 + (par - 4) * 150, 0);
  return {
    id: `hole-${index + 1}`,
    label: String(index + 1),
    number: index + 1,
    par,
    strokeIndex: index + 1,
    parTimeMin: 14 + (par - 4) * 3,
    tee,
    teePoints: [],
    teeBoxes: [],
    centreLine: [tee, greenCentre],
    greenCentre,
    greenPolygon: createCirclePolygon(greenCentre, 15),
    fairways: [],
    hazards: [],
  };
}

export const MOCK_COURSE: Api.Course & Api.CourseSummary = {
  id: 'course-1',
  clubId: MOCK_CLUB.id,
  clubName: MOCK_CLUB.name,
  name: 'Heron Lakes',
  town: 'Eastmere',
  centre: FIRST_TEE,
  timeZone: 'UTC',
  utcOffsetMinutes: 0,
  // A getter, because a test file can run past midnight or replace the clock.
  get today(): string {
    return toLocalDate(Date.now(), 0);
  },
  holeCount: 18,
  par: 72,
  teeIntervalMin: 10,
  nines: [
    { id: 'nine-1', name: '' },
    { id: 'nine-2', name: '' },
  ],
  conditions: [],
  teeSets: [
    { id: 'yellow', name: 'Yellow', colour: 'yellow', courseRating: 71.1, slope: 129 },
    { id: 'red', name: 'Red', colour: 'red', courseRating: null, slope: null },
  ],
  halfwayBreak: null,
  proShopPhone: '+44 1632 960123',
  attribution: null,
  revision: 1,
  isPublished: true,
  isInUse: false,
  holeIds: PARS.map((_par, index) => `hole-${index + 1}`),
  holes: PARS.map(createHole),
};

export const courseRecords = defineRecords(() => ({ courses: [MOCK_COURSE] }));

function updateConditions(courseId: string, conditionId: string, added: Api.HoleCondition[]): void {
  courseRecords.courses = courseRecords.courses.map((course) => {
    const conditions = [...course.conditions.filter(({ id }) => id !== conditionId), ...added];
    return course.id === courseId ? { ...course, conditions } : course;
  });
}

export const courseHandlers = [
  createHandler<Api.SaveHoleConditionData, Api.SaveHoleConditionResponse>(
    'put',
    '/courses/{courseId}/conditions/{conditionId}',
    ({ path, body }) => {
      const condition = { ...body, id: path.conditionId };
      updateConditions(path.courseId, path.conditionId, [condition]);
      return condition;
    },
  ),
  createHandler<Api.DeleteHoleConditionData, void>(
    'delete',
    '/courses/{courseId}/conditions/{conditionId}',
    ({ path }) => updateConditions(path.courseId, path.conditionId, []),
  ),
  createHandler<Api.ListClubCoursesData, Api.ListClubCoursesResponse>(
    'get',
    '/clubs/{clubId}/courses',
    () => courseRecords.courses,
  ),
  createHandler<Api.GetCourseData, Api.GetCourseResponse>(
    'get',
    '/courses/{courseId}',
    ({ path }) => findRecord(courseRecords.courses, path.courseId),
  ),
];
