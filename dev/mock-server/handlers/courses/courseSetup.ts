import { omit } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { courseRecords, MOCK_COURSE } from './courses';

const { id, clubId, revision, isPublished, isInUse, holeIds, ...courseValues } = MOCK_COURSE;

export const MOCK_SETUP: Api.CourseSetup = {
  id,
  clubId,
  revision,
  isPublished,
  isInUse,
  course: {
    ...omit(courseValues, ['clubName', 'par', 'today', 'utcOffsetMinutes', 'conditions']),
    holes: MOCK_COURSE.holes.map((hole) => omit(hole, ['id', 'label'])),
  },
  holeIds,
};

export const setupRecords = defineRecords<{
  setups: Api.CourseSetup[];
  importedCourses: Api.ImportedCourse[];
}>(() => ({ setups: [MOCK_SETUP], importedCourses: [] }));

function removeSetup(courseId: string): void {
  setupRecords.setups = setupRecords.setups.filter((setup) => setup.id !== courseId);
  courseRecords.courses = courseRecords.courses.filter((course) => course.id !== courseId);
}

/** Stores `changes` as the next revision of a new or existing course. */
export function updateMockSetup(
  courseId: string,
  changes: Partial<Api.CourseSetup>,
): Api.CourseSetup {
  const previous = setupRecords.setups.find((setup) => setup.id === courseId) ?? MOCK_SETUP;
  const setup = { ...previous, ...changes, id: courseId, revision: previous.revision + 1 };
  removeSetup(courseId);
  setupRecords.setups.push(setup);
  courseRecords.courses.push({
    ...MOCK_COURSE,
    id: courseId,
    name: setup.course.name,
    isPublished: setup.isPublished,
  });
  return setup;
}

export const courseSetupHandlers = [
  createHandler<Api.CreateCourseData, Api.CreateCourseResponse>(
    'post',
    '/clubs/{clubId}/courses',
    ({ body }) => updateMockSetup(body.id, { course: body.course, isPublished: false }),
  ),
  createHandler<Api.GetCourseSetupData, Api.GetCourseSetupResponse>(
    'get',
    '/courses/{courseId}/setup',
    ({ path }) => findRecord(setupRecords.setups, path.courseId),
  ),
  createHandler<Api.SaveCourseSetupData, Api.SaveCourseSetupResponse>(
    'put',
    '/courses/{courseId}/setup',
    ({ path, body }) => updateMockSetup(path.courseId, { course: body.course }),
  ),
  createHandler<Api.PublishCourseData, Api.PublishCourseResponse>(
    'post',
    '/courses/{courseId}/publish',
    ({ path }) => updateMockSetup(path.courseId, { isPublished: true }),
  ),
  createHandler<Api.UnpublishCourseData, Api.UnpublishCourseResponse>(
    'post',
    '/courses/{courseId}/unpublish',
    ({ path }) => updateMockSetup(path.courseId, { isPublished: false }),
  ),
  createHandler<Api.DeleteCourseData, void>('delete', '/courses/{courseId}', ({ path }) =>
    removeSetup(path.courseId),
  ),
  createHandler<Api.PreviewCourseFileData, Api.PreviewCourseFileResponse>(
    'post',
    '/clubs/{clubId}/course-previews',
    () => setupRecords.importedCourses,
  ),
  createHandler<Api.ExportCourseFileData, void>(
    'get',
    '/courses/{courseId}/geojson',
    () => new Response('{"type":"FeatureCollection","features":[]}'),
  ),
];
