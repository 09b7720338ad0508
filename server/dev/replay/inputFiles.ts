import { readFile } from 'node:fs/promises';

import type { CourseDraft } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';
import Papa from 'papaparse';
import * as z from 'zod';

import { StartupError } from '#server/config/serverConfig';
import { parseCourseFile } from '#server/courses/import/parseCourseFile';
import { latLngSchema } from '#server/http/schemas';

const DEFAULT_PAR = 4;
const DEFAULT_ACCURACY_METERS = 5;

export const trackRowSchema = latLngSchema.extend({
  elapsed_s: z.number().min(0),
  // An empty cell is an unknown accuracy, which the detector rejects.
  accuracy_m: z.number().nullable().default(DEFAULT_ACCURACY_METERS),
});

export interface TrackPoint {
  elapsedSeconds: number;
  lat: number;
  lng: number;
  accuracyMeters: number;
}

function readInputFile(filePath: string): Promise<Buffer> {
  return readFile(filePath).catch((error: Error) => {
    throw new StartupError(`Cannot read ${filePath}: ${error.message}`);
  });
}

export async function readCsvFile<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const { data } = Papa.parse((await readInputFile(filePath)).toString(), {
    header: true,
    // A flight's name stays text, so that "007" is not 7.
    dynamicTyping: (column) => column !== 'flight',
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  if (data.length === 0) throw new StartupError(`${filePath} has no rows`);
  return data.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new StartupError(`Invalid row ${index + 1} of ${filePath}. ${problems.join('; ')}`);
  });
}

export async function readTrackFile(filePath: string): Promise<TrackPoint[]> {
  return toTrackPoints(await readCsvFile(filePath, trackRowSchema));
}

export function toTrackPoints(rows: z.infer<typeof trackRowSchema>[]): TrackPoint[] {
  return sortBy(rows, ['elapsed_s']).map((row) => ({
    elapsedSeconds: row.elapsed_s,
    lat: row.lat,
    lng: row.lng,
    accuracyMeters: row.accuracy_m ?? 0,
  }));
}

function findCourse(courses: CourseDraft[], name: string): CourseDraft | undefined {
  const searchText = name.toLowerCase();
  return (
    courses.find((course) => course.name.toLowerCase() === searchText) ??
    courses.find((course) => course.name.toLowerCase().includes(searchText))
  );
}

function applyCardDefaults(course: CourseDraft): CourseDraft {
  const hasStrokeIndexes = course.holes.every((hole) => hole.strokeIndex !== null);
  return {
    ...course,
    holes: course.holes.map((hole) => ({
      ...hole,
      par: hole.par ?? DEFAULT_PAR,
      strokeIndex: hasStrokeIndexes ? hole.strokeIndex : hole.number,
    })),
  };
}

/** Pars and stroke indexes that a course lacks get defaults. */
export async function readCourses(filePath: string): Promise<CourseDraft[]> {
  return parseCourseFile(await readInputFile(filePath)).map(({ course }) =>
    applyCardDefaults(course),
  );
}

/** Without a `name`, the file's first course. */
export async function readCourseFile(filePath: string, name = ''): Promise<CourseDraft> {
  const courses = await readCourses(filePath);
  const course = findCourse(courses, name);
  if (course) return course;
  const names = courses.map((candidate) => `"${candidate.name}"`).join(', ');
  throw new StartupError(`Unknown --course "${name}". Expected one of: ${names}`);
}
