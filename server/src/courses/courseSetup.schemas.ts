import { MAX_HOLE_COUNT, parTimeField } from '@fairpace/domain';
import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { idSchema } from '../http/schemas.ts';
import { courseSettingsSchema, storedCourseSchema } from './courses.schemas.ts';
import { holeDraftSchema, holeNumberSchema } from './holes.schemas.ts';
import { courseShapesSchema } from './mapShapes.schemas.ts';

export const courseDraftSchema = courseSettingsSchema
  .extend({ ...courseShapesSchema.shape, holes: z.array(holeDraftSchema).max(MAX_HOLE_COUNT) })
  .refine(
    ({ holes, holeCount }) =>
      holes.length === holeCount && holes.every((hole, index) => hole.number === index + 1),
    { path: ['holes'], error: 'Expected the holes numbered 1 to holeCount, in order' },
  )
  .refine(({ teeSets }) => uniqBy(teeSets, ({ id }) => id).length === teeSets.length, {
    path: ['teeSets'],
    error: 'Expected a different id for each tee set',
  })
  .refine(
    ({ holes, teeSets }) =>
      holes
        .flatMap((hole) => hole.teePoints)
        .every(({ teeSetId }) => teeSets.some(({ id }) => id === teeSetId)),
    { path: ['holes'], error: 'Expected each teeSetId in teePoints to be an id in teeSets' },
  )
  .meta({ id: 'CourseDraft' });

export const courseSetupSchema = storedCourseSchema
  .pick({ id: true, clubId: true, revision: true, isPublished: true })
  .extend({
    isInUse: z
      .boolean()
      .describe('A course with flights or events must stay complete, and cannot be deleted'),
    course: courseDraftSchema,
    holeIds: z.array(idSchema).describe('The physical hole of each entry in course.holes'),
  })
  .meta({ id: 'CourseSetup' });
export type CourseSetup = z.infer<typeof courseSetupSchema>;

export const createCourseRequestSchema = z
  .object({ id: idSchema.describe('Chosen by the client'), course: courseDraftSchema })
  .meta({ id: 'CreateCourseRequest' });
export type CreateCourseRequest = z.infer<typeof createCourseRequestSchema>;

export const publishCourseRequestSchema = z
  .object({ revision: z.int().describe('The revision that the client last read') })
  .meta({ id: 'PublishCourseRequest' });
export type PublishCourseRequest = z.infer<typeof publishCourseRequestSchema>;

export const saveCourseRequestSchema = publishCourseRequestSchema
  .extend({ course: courseDraftSchema })
  .meta({ id: 'SaveCourseRequest' });
export type SaveCourseRequest = z.infer<typeof saveCourseRequestSchema>;

export const parTimesRequestSchema = z
  .object({
    parTimes: z
      .array(z.object({ holeNumber: holeNumberSchema, parTimeMin: parTimeField }))
      .max(MAX_HOLE_COUNT),
  })
  .meta({ id: 'ParTimesRequest' });
export type ParTimesRequest = z.infer<typeof parTimesRequestSchema>;

export const importedCourseSchema = z
  .object({
    course: courseDraftSchema,
    warnings: z.array(z.string()).describe("Sentences in the user's words"),
  })
  .meta({ id: 'ImportedCourse' });
export type ImportedCourse = z.infer<typeof importedCourseSchema>;
