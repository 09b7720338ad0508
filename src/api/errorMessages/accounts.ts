import type { ErrorMessages } from './types';

export const ACCOUNT_ERROR_MESSAGES = {
  email_taken: 'This address already has an account. Sign in with it instead.',
  invalid_credentials:
    'That e-mail address and password do not match. Forgot it? Ask for a sign-in link.',
  incorrect_password: 'That is not your current password.',
  password_reset_expired:
    'This offer has expired: it lasts 15 minutes. Sign out and ask for a new sign-in link to set a password.',
  invalid_link: 'This link has expired or was already used. Ask for a new one.',
  invalid_login_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  profile_required: 'Tell us your name to finish creating your account.',
  already_staff: 'This person already has that role.',
  invitation_accepted: ({ name }) =>
    `${name} has already accepted this invitation. Remove them from the team instead.`,
  invalid_invitation:
    'This invitation has expired or was already used. Ask the club for a new one.',
  last_admin: ({ clubName }) =>
    `${clubName} needs at least one admin. Invite another one under Staff, and try again once they have accepted.`,
} satisfies ErrorMessages;
