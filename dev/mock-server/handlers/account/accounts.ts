import type * as Api from '@/api/generated';

import { createErrorResponse, createHandler } from '../../createHandler';
import { defineRecords } from '../../records';

export const MOCK_CLUB = { id: 'club-1', name: 'Heron Lakes Golf Club' };

interface AccountRecords {
  user: Api.User;
  /** False makes a link or a code ask for a profile. */
  hasAccount: boolean;
  deletedUserIds: string[];
  mailRecipients: string[];
  linkDestination?: Api.MagicLinkRequest['destination'];
  /** The tokens and codes that were accepted. */
  redeemedSecrets: string[];
  passwordChanges: Api.ChangePasswordRequest[];
  signOutCount: number;
}

export const accountRecords = defineRecords<AccountRecords>(() => ({
  user: {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex Moreau',
    handicap: 12.4,
    isGuest: false,
    isEmailVerified: true,
    hasPassword: true,
    clubs: [],
    createdAt: 0,
  },
  hasAccount: true,
  deletedUserIds: [],
  mailRecipients: [],
  linkDestination: undefined,
  redeemedSecrets: [],
  passwordChanges: [],
  signOutCount: 0,
}));

function updateUser(changes: Partial<Api.User>): Api.User {
  accountRecords.user = { ...accountRecords.user, ...changes };
  return accountRecords.user;
}

export function signInByEmail(
  secret: string,
  profile?: Api.Profile,
): Api.EmailSignInResponse | Response {
  if (!accountRecords.hasAccount && !profile) return createErrorResponse(422, 'profile_required');
  accountRecords.redeemedSecrets.push(secret);
  const wasPasswordCleared = !accountRecords.user.isEmailVerified;
  return {
    token: 'email-token',
    user: updateUser({ ...profile, isEmailVerified: true }),
    wasPasswordCleared,
    destination: accountRecords.linkDestination,
  };
}

export const accountHandlers = [
  createHandler<Api.GetCurrentUserData, Api.GetCurrentUserResponse>(
    'get',
    '/me',
    () => accountRecords.user,
  ),
  createHandler<Api.UpdateProfileData, Api.UpdateProfileResponse>(
    'put',
    '/me/profile',
    ({ body }) => updateUser(body),
  ),
  createHandler<Api.DeleteAccountData, void>('post', '/me/deletion', () => {
    accountRecords.hasAccount = false;
    accountRecords.deletedUserIds.push(accountRecords.user.id);
  }),
  createHandler<Api.GetDeletionStatusData, Api.GetDeletionStatusResponse>(
    'get',
    '/users/{userId}/deletion',
    ({ path }) => ({ isDeleted: accountRecords.deletedUserIds.includes(path.userId) }),
  ),
  createHandler<Api.RegisterUserData, Api.RegisterUserResponse>(
    'post',
    '/auth/register',
    ({ body: { email, displayName, handicap } }) => ({
      token: 'token',
      user: updateUser({ email, displayName, handicap, isEmailVerified: false }),
    }),
  ),
  createHandler<Api.SignInData, Api.SignInResponse>('post', '/auth/login', () => ({
    token: 'token',
    user: accountRecords.user,
  })),
  createHandler<Api.ChangePasswordData, void>('put', '/auth/password', ({ body }) => {
    accountRecords.passwordChanges.push(body);
    updateUser({ hasPassword: true });
  }),
  createHandler<Api.ChangeEmailData, void>('put', '/auth/email', ({ body: { email } }) => {
    accountRecords.mailRecipients.push(email);
    if (!accountRecords.user.isEmailVerified) updateUser({ email });
  }),
  createHandler<Api.SendMagicLinkData, void>('post', '/auth/magic', ({ body }) => {
    accountRecords.mailRecipients.push(body.email);
    accountRecords.linkDestination = body.destination;
  }),
  createHandler<Api.RedeemMagicLinkData, Api.RedeemMagicLinkResponse>(
    'post',
    '/auth/magic/link',
    ({ body }) => signInByEmail(body.token, body.profile),
  ),
  createHandler<Api.RedeemMagicCodeData, Api.RedeemMagicCodeResponse>(
    'post',
    '/auth/magic/code',
    ({ body }) => signInByEmail(body.code, body.profile),
  ),
  createHandler<Api.SendVerificationLinkData, void>('post', '/auth/verification', () => {
    accountRecords.mailRecipients.push(accountRecords.user.email ?? '');
  }),
  createHandler<Api.VerifyEmailData, void>('post', '/auth/verification/link', ({ body }) => {
    accountRecords.redeemedSecrets.push(body.token);
    updateUser({ isEmailVerified: true });
  }),
  createHandler<Api.SignOutData, void>('post', '/auth/logout', () => {
    accountRecords.signOutCount++;
  }),
];
