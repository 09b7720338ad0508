import { parseCourseFile } from './parseCourseFile.ts';

/** Serialises in the worker thread, since a large result would stall the main thread. */
export function previewCourseFile(content: Buffer): string {
  return JSON.stringify(parseCourseFile(content));
}
