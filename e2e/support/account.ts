import {
  callApi,
  createEmail,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  signInDemoUser,
  registerGolfer,
} from './api';
import { fillFields, pressButton } from './controls';
import { readMailLink } from './mail';

export async function requestMagicLink(email) {
  await callApi(null, 'POST', '/auth/magic', { email });
  return readConsolePath(email, 'magic-link');
}

export async function inviteMarshal(email) {
  const admin = await signInDemoUser(DEMO_LOGINS.saltmarshLinks.admin);
  await callApi(admin, 'POST', `/clubs/${admin.user.clubs[0].id}/invitations`, {
    email,
    role: 'marshal',
  });
  return readConsolePath(email, 'invitation');
}

/** An e-mailed link as the path that `openConsole` and `openPhone` take. */
export async function readConsolePath(email, page) {
  const { url } = await readMailLink(email, page);
  return `/${page}${new URL(url).hash}`;
}

/** Registers a new golfer through the phone's screens, starting from Sign in. */
export async function registerOnPhone(phone) {
  await pressButton(phone, /Create an account/);
  await fillFields(phone, {
    Name: 'Kim Lee',
    Handicap: '18',
    'E-mail': createEmail(),
    Password: DEMO_PASSWORD,
  });
  await pressButton(phone, 'Create account');
}

export async function registerVerifiedGolfer() {
  const golfer = await registerGolfer();
  const [, token] = (await readConsolePath(golfer.user.email, 'verify-email')).split('#token=');
  await callApi(null, 'POST', '/auth/verification/link', { token });
  return golfer;
}
