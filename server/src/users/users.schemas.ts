import { handicapField, nameField } from '@fairpace/domain';
import * as z from 'zod';

import { genderSchema } from '../courses/cards.schemas.ts';
import { CLUB_ROLES } from '../database/schema/index.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';

export const clubRoleSchema = z.enum(CLUB_ROLES).meta({ id: 'ClubRole' });

export const profileSchema = z
  .object({
    displayName: nameField,
    handicap: handicapField.nullable(),
    gender: genderSchema
      .nullish()
      .describe("Selects a tee set's card. Null selects the men's; an omitted one is kept"),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

const userClubSchema = z
  .object({ id: idSchema, name: z.string(), roles: z.array(clubRoleSchema) })
  .meta({ id: 'UserClub' });
export type UserClub = z.infer<typeof userClubSchema>;

export const userSchema = profileSchema
  .extend({
    id: idSchema,
    email: z.string().nullable().describe('Null for a guest'),
    isGuest: z.boolean().describe('A guest has no account, and is limited to one flight'),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    clubs: z.array(userClubSchema).describe('Every user is a golfer; other roles hold in one club'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;
