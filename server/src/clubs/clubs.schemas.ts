import { emailField } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';
import { clubRoleSchema } from '../users/users.schemas.ts';

const staffMemberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string().nullable(),
    role: clubRoleSchema,
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const roleRequestSchema = z.object({ role: clubRoleSchema }).meta({ id: 'RoleRequest' });
export type RoleRequest = z.infer<typeof roleRequestSchema>;

export const invitationRequestSchema = z
  .object({ email: emailField, role: clubRoleSchema })
  .meta({ id: 'InvitationRequest' });
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const invitationSchema = invitationRequestSchema
  .extend({ id: idSchema, sentAt: timestampSchema, expiresAt: timestampSchema })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const clubStaffSchema = z
  .object({ members: z.array(staffMemberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'ClubStaff' });
export type ClubStaff = z.infer<typeof clubStaffSchema>;

export const invitationPreviewSchema = invitationRequestSchema
  .extend({ clubId: idSchema, clubName: z.string(), hasAccount: z.boolean() })
  .meta({ id: 'InvitationPreview' });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
