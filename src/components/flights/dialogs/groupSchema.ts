import { localTimeField, MAX_NAME_LENGTH } from '@fairpace/domain';
import { compact } from 'es-toolkit';
import * as z from 'zod';

import { listPlannedHoleNumbers } from '../detail/holeTimeline';

const fieldsSchema = z
  .object({
    playerCount: z.int(),
    names: z
      .string()
      .transform((text) => compact(text.split(',').map((name) => name.trim())))
      .refine(
        (names) => names.every(({ length }) => length <= MAX_NAME_LENGTH),
        `Use at most ${MAX_NAME_LENGTH} characters for a name`,
      ),
    teeTime: localTimeField,
    holeCount: z.literal([9, 18]),
    startHole: z.int(),
    currentHole: z.int().nullable(),
  })
  .refine(({ names, playerCount }) => names.length <= playerCount, {
    path: ['names'],
    error: 'There are more names than players',
  });

export function createGroupSchema(courseHoleCount: number): typeof fieldsSchema {
  return fieldsSchema.refine(
    ({ currentHole, ...plan }) =>
      currentHole === null || listPlannedHoleNumbers(courseHoleCount, plan).includes(currentHole),
    { path: ['currentHole'], error: 'Choose a hole that the group plays' },
  );
}
