import { randomUUID } from 'node:crypto';

import { SCENARIO_PASSWORD } from './scenario.ts';
import { createStep } from './step.ts';

const PROFILE = { displayName: 'Pat Reyes', handicap: 22.3 };

function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export const ACCOUNT_STEPS = [
  createStep('getLiveness', 'accountOwner'),
  createStep('getReadiness', 'accountOwner'),
  createStep('registerUser', 'accountOwner', () => ({
    body: { ...PROFILE, email: createEmail(), password: SCENARIO_PASSWORD },
  })),
  createStep('signIn', 'accountOwner', ({ actors }) => ({
    body: { email: actors.accountOwner.email, password: SCENARIO_PASSWORD },
  })),
  createStep('sendMagicLink', 'accountOwner', () => ({ body: { email: createEmail() } })),
  createStep('redeemMagicLink', 'accountOwner', ({ secrets }) => ({
    body: { token: secrets.magicToken },
  })),
  createStep('redeemMagicCode', 'accountOwner', ({ actors, secrets }) => ({
    body: { email: actors.accountOwner.email, code: secrets.magicCode },
  })),
  createStep('sendVerificationLink', 'accountOwner'),
  createStep('verifyEmail', 'accountOwner', ({ secrets }) => ({
    body: { token: secrets.verificationToken },
  })),
  createStep('changePassword', 'accountOwner', () => ({
    body: { currentPassword: SCENARIO_PASSWORD, newPassword: SCENARIO_PASSWORD },
  })),
  createStep('changeEmail', 'accountOwner', () => ({
    body: { currentPassword: SCENARIO_PASSWORD, email: createEmail() },
  })),
  createStep('adoptGuestRound', 'accountOwner', ({ actors }) => ({
    body: { guestToken: actors.registeringGuest.token },
  })),
  createStep('createGuestAccount', 'registeringGuest', ({ actors }) => ({
    body: { ...PROFILE, email: actors.registeringGuest.email, password: SCENARIO_PASSWORD },
  })),
  createStep('getCurrentUser', 'accountOwner'),
  createStep('updateProfile', 'accountOwner', () => ({ body: PROFILE })),

  createStep(
    'sendInvitation',
    'admin',
    () => ({ body: { email: createEmail(), role: 'marshal' } }),
    { invitationId: 'id' },
  ),
  createStep('getStaff', 'admin'),
  createStep('revokeInvitation', 'admin'),
  createStep('previewInvitation', 'accountOwner', ({ secrets }) => ({
    body: { token: secrets.invitationToken },
  })),
  createStep('acceptInvitation', 'accountOwner', ({ secrets }) => ({
    body: { token: secrets.invitationToken },
  })),
  createStep('changeStaffRole', 'admin', ({ actors }) => ({
    path: { userId: actors.leavingMarshal.id },
    body: { role: 'marshal' },
  })),
  createStep('removeStaffRole', 'admin', ({ actors }) => ({
    path: { userId: actors.leavingMarshal.id, role: 'marshal' },
  })),

  createStep('getGame', 'player'),
  createStep('listHoleAverages', 'player'),
  createStep('getDeletionStatus', 'accountOwner', ({ actors }) => ({
    path: { userId: actors.accountOwner.id },
  })),
  createStep('signOut', 'leavingUser'),
  createStep('deleteAccount', 'player'),
];
