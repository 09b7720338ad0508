import * as z from 'zod';

import { holeConditionSchema } from '../courses.schemas.ts';

export const conditionRequestSchema = holeConditionSchema
  .omit({ id: true })
  .meta({ id: 'ConditionRequest' });
export type ConditionRequest = z.infer<typeof conditionRequestSchema>;
