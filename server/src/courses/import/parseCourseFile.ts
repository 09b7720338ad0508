import { MAX_IMPORT_FILE_BYTES } from '@fairpace/domain';
import { decodeBuffer } from 'encoding-sniffer';
import * as z from 'zod';

import { ApiError } from '../../errors/apiError.ts';
import type { ImportedCourse } from '../courseSetup.schemas.ts';
import { importFeatures } from './importFeatures.ts';
import { parseJson, parseValue } from './formats/parseJson.ts';
import { readExportedCourse } from './formats/readExportedCourse.ts';
import { readGeoJson } from './formats/readGeoJson.ts';
import { readOsmXml } from './formats/readOsmXml.ts';
import { readOverpassJson } from './formats/readOverpassJson.ts';

const documentSchema = z.object({
  type: z.unknown().optional(),
  features: z.array(z.unknown()).optional(),
  /** The course's settings, in a file that `exportCourse` wrote. */
  fairpace: z.unknown().optional(),
  elements: z.array(z.unknown()).optional(),
  /** Overpass reports a timeout here, after whatever it had found. */
  remark: z.string().nullish(),
});

function importJson(json: unknown): ImportedCourse[] {
  if (Array.isArray(json)) return importFeatures(readGeoJson(json));

  const { type, features, fairpace, elements, remark } = parseValue(documentSchema, json, 'file');
  if (features && fairpace) return [readExportedCourse(fairpace, readGeoJson(features))];
  if (features || type === 'Feature') return importFeatures(readGeoJson(features ?? [json]));
  if (remark?.includes('error'))
    throw new ApiError(
      'course_file_malformed',
      `file is an incomplete Overpass result (${remark})`,
    );
  if (elements) return importFeatures(readOverpassJson(elements));
  throw new ApiError(
    'course_file_unsupported',
    'file is JSON, but has neither "features" (GeoJSON) nor "elements" (Overpass)',
  );
}

/** Reads every course in a file, whose format is recognised by its content. Throws `ApiError`. */
export function parseCourseFile(content: Buffer): ImportedCourse[] {
  if (content.length > MAX_IMPORT_FILE_BYTES) {
    const limitBytes = MAX_IMPORT_FILE_BYTES;
    throw new ApiError(
      'payload_too_large',
      `file has ${content.length} bytes; the limit is ${limitBytes}`,
      { limitBytes },
    );
  }
  const text = decodeBuffer(content, { defaultEncoding: 'utf-8' }).trim();
  if (text === '') throw new ApiError('course_file_empty', 'file is empty');
  if (text.startsWith('<')) return importFeatures(readOsmXml(text));
  if (/^[{[]/.test(text)) return importJson(parseJson(text));
  throw new ApiError(
    'course_file_unsupported',
    'file is not GeoJSON, Overpass JSON or OSM XML; an archive must be unpacked first',
  );
}
