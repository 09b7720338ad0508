import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

import { createSaltmarshLinksCourse } from '../demoCourses/index.ts';
import type { OperationInput } from './operations.ts';
import type { Scenario } from './scenario.ts';
import { createStep } from './step.ts';

const DRAFT_COURSE = createSaltmarshLinksCourse();
const CONDITION_PATH = { conditionId: randomUUID() };
const SEASON_DAY_COUNT = 250;

function selectDraft({ values }: Scenario): OperationInput {
  return { path: { courseId: values.draftCourseId } };
}

function selectSeason({ course }: Scenario): OperationInput {
  const today = DateTime.now().setZone(course.timeZone);
  return {
    query: { from: today.minus({ days: SEASON_DAY_COUNT }).toISODate(), to: today.toISODate() },
  };
}

export const COURSE_STEPS = [
  createStep('createCourse', 'admin', ({ values }) => ({
    body: { id: values.draftCourseId, course: DRAFT_COURSE },
  })),
  createStep('getCourseSetup', 'admin', selectDraft),
  createStep('saveCourseSetup', 'admin', (scenario) => ({
    ...selectDraft(scenario),
    body: { revision: 1, course: { ...DRAFT_COURSE, teeIntervalMin: 12 } },
  })),
  createStep('publishCourse', 'admin', (scenario) => ({
    ...selectDraft(scenario),
    body: { revision: 2 },
  })),
  createStep('updateParTimes', 'admin', (scenario) => ({
    ...selectDraft(scenario),
    body: { parTimes: [{ holeNumber: 1, parTimeMin: 15 }] },
  })),
  createStep('exportCourseFile', 'admin', selectDraft, { courseFile: '' }),
  createStep('previewCourseFile', 'admin', ({ values }) => ({ file: values.courseFile })),
  createStep('unpublishCourse', 'admin', selectDraft),
  createStep('deleteCourse', 'admin', selectDraft),

  createStep('searchCourses', 'player', () => ({ query: { search: 'heron' } })),
  createStep('listClubCourses', 'marshal'),
  createStep('getCourse', 'player'),
  createStep('getMapSettings', 'marshal'),
  createStep('saveHoleCondition', 'admin', ({ course }) => {
    const date = DateTime.now().setZone(course.timeZone).toISODate();
    const holeId = course.holes.at(-1)?.id;
    return {
      path: CONDITION_PATH,
      body: { holeId, type: 'closed', firstDate: date, lastDate: date, greenCentre: null },
    };
  }),
  createStep('deleteHoleCondition', 'admin', () => ({ path: CONDITION_PATH })),
  createStep('setFlags', 'admin', ({ course }) => ({
    body: {
      flags: course.holes.map((hole) => ({ holeNumber: hole.number, point: hole.greenCentre })),
    },
  })),
  createStep('getFlags', 'player'),
  createStep('listUpcomingFlags', 'admin'),

  createStep('getHoleStatistics', 'admin', selectSeason),
  createStep('getRoundStatistics', 'admin', selectSeason),
  createStep('getTeeIntervalPlans', 'admin', selectSeason),
  createStep('listPastFlights', 'admin', selectSeason),
  createStep('exportStatisticsTable', 'admin', (scenario) => ({
    ...selectSeason(scenario),
    path: { table: 'flights' },
  })),
];
