import {
  MAX_POLYGON_VERTICES,
  MAX_SCENERY_SHAPES,
  MAX_UNASSIGNED_SHAPES,
  SCENERY_TYPES,
  UNASSIGNED_AREA_TYPES,
} from '@fairpace/domain';
import * as z from 'zod';

import { latLngSchema } from '../http/schemas.ts';
import { areaSchema, holeDraftSchema, lineSchema } from './holes.schemas.ts';

const sceneryShapeSchema = z
  .object({
    type: z.enum(SCENERY_TYPES),
    points: z.array(latLngSchema).min(1).max(MAX_POLYGON_VERTICES),
  })
  .meta({ id: 'SceneryShape' });

const unassignedShapeSchema = z
  .discriminatedUnion('type', [
    areaSchema.extend({ type: z.enum(UNASSIGNED_AREA_TYPES) }),
    holeDraftSchema
      .pick({ par: true, strokeIndex: true })
      .extend({ type: z.literal('line'), points: lineSchema }),
  ])
  .meta({ id: 'UnassignedShape' });

const scenerySchema = z.array(sceneryShapeSchema).max(MAX_SCENERY_SHAPES);

/** The shapes of a draft that belong to no hole. */
export const courseShapesSchema = z.object({
  scenery: scenerySchema.optional(),
  unassignedShapes: z.array(unassignedShapeSchema).max(MAX_UNASSIGNED_SHAPES).optional(),
});
