import { sponsorFieldsSchema } from '@fairpace/domain';
import * as z from 'zod';

import { sponsorLogos } from '../database/schema/index.ts';
import { idSchema } from '../http/schemas.ts';

export const sponsorLogoSchema = z
  .object({
    id: z.string(),
    path: z.string().describe("The PNG image's URL, relative to the API's base URL"),
    width: z.int(),
    height: z.int(),
    tone: z.enum(sponsorLogos.tone.enumValues).describe('A dark logo needs a light background'),
    isOpaque: z.boolean().describe('True when the image has a background of its own'),
  })
  .meta({ id: 'SponsorLogo' });
export type SponsorLogo = z.infer<typeof sponsorLogoSchema>;

export const sponsorRequestSchema = sponsorFieldsSchema.meta({ id: 'SponsorRequest' });

export const sponsorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logo: sponsorLogoSchema,
    holeIds: z.array(idSchema),
    holeNumbers: z
      .array(z.int())
      .describe("On the flight's or event's course, else on any of the club's"),
    isOnLeaderboard: z.boolean(),
  })
  .meta({ id: 'Sponsor' });
export type Sponsor = z.infer<typeof sponsorSchema>;

export type StoredSponsor = Omit<Sponsor, 'holeNumbers'>;
