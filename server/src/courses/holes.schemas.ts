import {
  HAZARD_TYPES,
  MAX_HOLE_COUNT,
  MAX_POLYGON_VERTICES,
  MAX_SHAPES_PER_HOLE,
  MAX_TEE_SETS,
  parField,
  parTimeField,
  strokeIndexField,
} from '@fairpace/domain';
import * as z from 'zod';

import { latLngSchema } from '../http/schemas.ts';

export const holeNumberSchema = z.int().min(1).max(MAX_HOLE_COUNT);

/** Chosen by the client, and unique within a course. */
export const teeSetIdSchema = z.string().regex(/^[\w-]{1,40}$/);

const verticesSchema = z
  .array(latLngSchema)
  .max(MAX_POLYGON_VERTICES, `Expected at most ${MAX_POLYGON_VERTICES} vertices`);
export const lineSchema = verticesSchema.min(2);
const polygonSchema = verticesSchema.min(3);

export const areaSchema = z
  .object({ polygon: polygonSchema, innerRings: z.array(polygonSchema).max(MAX_SHAPES_PER_HOLE) })
  .meta({ id: 'Area' });

const hazardSchema = areaSchema.extend({ type: z.enum(HAZARD_TYPES) }).meta({ id: 'Hazard' });

export const holeSchema = z
  .object({
    id: z.string().describe('The physical hole, in every course and loop that plays it'),
    label: z.string().describe('"Red 4" on a named nine, otherwise the number'),
    number: holeNumberSchema,
    par: parField,
    strokeIndex: strokeIndexField,
    parTimeMin: parTimeField,
    tee: latLngSchema,
    teePoints: z
      .array(z.object({ teeSetId: teeSetIdSchema, point: latLngSchema }))
      .max(MAX_TEE_SETS),
    teeBoxes: z.array(polygonSchema).max(MAX_SHAPES_PER_HOLE),
    centreLine: lineSchema,
    greenCentre: latLngSchema,
    greenPolygon: polygonSchema,
    fairways: z.array(areaSchema).max(MAX_SHAPES_PER_HOLE),
    hazards: z.array(hazardSchema).max(MAX_SHAPES_PER_HOLE),
  })
  .meta({ id: 'Hole' });

export const holeDraftSchema = holeSchema
  .omit({ id: true, label: true })
  .extend({
    par: parField.nullable(),
    strokeIndex: strokeIndexField.nullable(),
    parTimeMin: parTimeField.nullable(),
    tee: latLngSchema.nullable(),
    centreLine: lineSchema.nullable(),
    greenCentre: latLngSchema.nullable(),
    greenPolygon: polygonSchema.nullable(),
  })
  .meta({ id: 'HoleDraft' });
