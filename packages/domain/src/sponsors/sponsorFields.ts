import * as z from 'zod';

import { MAX_HOLE_COUNT } from '../course/index.ts';
import { nameField } from '../fields.ts';

const MAX_SPONSORED_HOLE_COUNT = 200;
const LOGO_MESSAGE = 'Choose a logo';

/** The SHA-256 digest of the stored image, in hexadecimal. */
export const logoIdField = z.string(LOGO_MESSAGE).regex(/^[0-9a-f]{64}$/, LOGO_MESSAGE);

export const sponsorFieldsSchema = z
  .object({
    name: nameField,
    logoId: logoIdField,
    holeIds: z.array(z.string()).max(MAX_SPONSORED_HOLE_COUNT).optional(),
    /** Selects the holes with these numbers on each course of the club, or on the event's. */
    holeNumbers: z.array(z.int().min(1).max(MAX_HOLE_COUNT)).max(MAX_HOLE_COUNT).optional(),
    isOnLeaderboard: z.boolean(),
  })
  .refine(
    ({ isOnLeaderboard, holeIds = [], holeNumbers = [] }) =>
      isOnLeaderboard || holeIds.length + holeNumbers.length > 0,
    {
      path: ['holeNumbers'],
      error: 'Choose a hole or the leaderboard',
    },
  );
export type SponsorFields = z.infer<typeof sponsorFieldsSchema>;
