import { codeField, emailField, MAX_PASSWORD_LENGTH, passwordField } from '@fairpace/domain';
import * as z from 'zod';

import { LINK_DESTINATIONS } from '../database/schema/index.ts';
import { profileSchema, userSchema } from '../users/users.schemas.ts';

const existingPasswordField = z.string().max(MAX_PASSWORD_LENGTH);
const currentPasswordField = existingPasswordField
  .optional()
  .describe('Not required without a password, or within 15 minutes of signing in by e-mail');
const destinationSchema = z
  .enum(LINK_DESTINATIONS)
  .optional()
  .describe('The page to open after signing in');

export const registerRequestSchema = profileSchema
  .extend({ email: emailField, password: passwordField })
  .meta({ id: 'RegisterRequest' });
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const loginRequestSchema = z
  .object({ email: emailField, password: existingPasswordField })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const magicLinkRequestSchema = z
  .object({ email: emailField, destination: destinationSchema })
  .meta({ id: 'MagicLinkRequest' });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

export const tokenRequestSchema = z.object({ token: z.string() }).meta({ id: 'TokenRequest' });
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const redeemLinkRequestSchema = tokenRequestSchema
  .extend({ profile: profileSchema.optional() })
  .meta({ id: 'RedeemLinkRequest' });
export type RedeemLinkRequest = z.infer<typeof redeemLinkRequestSchema>;

export const redeemCodeRequestSchema = z
  .object({ email: emailField, code: codeField, profile: profileSchema.optional() })
  .meta({ id: 'RedeemCodeRequest' });
export type RedeemCodeRequest = z.infer<typeof redeemCodeRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: currentPasswordField, newPassword: passwordField })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const changeEmailRequestSchema = z
  .object({ currentPassword: currentPasswordField, email: emailField })
  .meta({ id: 'ChangeEmailRequest' });
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

export const signInResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResponse' });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const emailSignInResponseSchema = signInResponseSchema
  .extend({ wasPasswordCleared: z.boolean(), destination: destinationSchema })
  .meta({ id: 'EmailSignInResponse' });
export type EmailSignInResponse = z.infer<typeof emailSignInResponseSchema>;
