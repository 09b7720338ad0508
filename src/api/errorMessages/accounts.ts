import type { ErrorMessages } from './types';

export const ACCOUNT_ERROR_MESSAGES = {
  email_taken: 'This address already has an account. Sign in instead.',
  invalid_credentials:
    'That e-mail address and password do not match. Forgot it? Ask for a sign-in link.',
  incorrect_password: 'That is not your current password.',
  invalid_link: 'This link has expired or was already used. Ask for a new one.',
  invalid_login_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  profile_required: 'Tell us your name to finish creating your account.',
  already_staff: 'This person already has that role.',
  invalid_invitation:
    'This invitation has expired or was already used. Ask the club for a new one.',
  last_admin: ({ clubName }) =>
    `${clubName} needs at least one admin. Invite another one under Staff, and try again once they have accepted.`,
} satisfies ErrorMessages;
