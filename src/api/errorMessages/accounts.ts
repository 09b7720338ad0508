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
  account_required: 'This code is for an event. Sign in or create an account to join it.',
  tee_time_unavailable:
    'That tee time is no longer open. If your group has started, ask them for the flight code.',
  guest_limit_reached: 'Too many phones have used this code. Create an account to join the flight.',
  already_staff: 'This person already has that role.',
  invitation_accepted: ({ name }) =>
    `${name} has already accepted this invitation. Remove them from the team instead.`,
  invalid_invitation:
    'This invitation has expired or was already used. Ask the club for a new one.',
  last_admin: ({ clubName }) =>
    `${clubName} needs at least one admin. Invite another one under Staff, and try again once they have accepted.`,
} satisfies ErrorMessages;
