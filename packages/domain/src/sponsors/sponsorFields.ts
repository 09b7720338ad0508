import * as z from 'zod';

import { MAX_HOLE_COUNT } from '../course/index.ts';
import { nameField } from '../fields.ts';

const LOGO_MESSAGE = 'Choose a logo';

/** The SHA-256 digest of the stored image, in hexadecimal. */
export const logoIdField = z.string(LOGO_MESSAGE).regex(/^[0-9a-f]{64}$/);

export const sponsorFieldsSchema = z
  .object({
    name: nameField,
    logoId: logoIdField,
    holeNumbers: z.array(z.int().min(1).max(MAX_HOLE_COUNT)).max(MAX_HOLE_COUNT),
    isOnLeaderboard: z.boolean(),
  })
  .refine((sponsor) => sponsor.isOnLeaderboard || sponsor.holeNumbers.length > 0, {
    path: ['holeNumbers'],
    error: 'Choose a hole or the leaderboard',
  });
export type SponsorFields = z.infer<typeof sponsorFieldsSchema>;
