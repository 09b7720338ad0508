import { inviteMarshal, registerOnPhone, requestMagicLink } from './support/account';
import {
  callApi,
  createCourse,
  createEmail,
  createFlight,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  registerGolfer,
} from './support/api';
import { fillFields, pressButton } from './support/controls';
import { queryDatabase } from './support/database';
import { expect, test } from './support/fixtures';
import { readMailLink } from './support/mail';

function listFixes({ user }) {
  return queryDatabase('SELECT * FROM fixes WHERE user_id = $1', [user.id]);
}

test('acceptance 1: registering a golfer leads to Home showing "No rounds yet"', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await registerOnPhone(phone);

  await expect(phone.getByText('No rounds yet')).toBeVisible();
});

test('acceptance 12: deletion removes the position history and shows "Deleted user"', async ({
  openPhone,
}) => {
  const { course } = await createCourse();
  const [golfer, partner] = await Promise.all([registerGolfer('Kim Lee'), registerGolfer()]);
  const flight = await createFlight(golfer, course);
  await callApi(partner, 'POST', '/flights/join', { code: flight.code });
  const fixes = [{ ...course.holes[0].tee, at: Date.now(), accuracyMeters: 5 }];
  await callApi(golfer, 'POST', '/fixes', { flightId: flight.id, fixes });
  expect(await listFixes(golfer)).toHaveLength(1);
  const phone = await openPhone(golfer);

  await pressButton(phone, 'Delete my data');
  await pressButton(phone, 'Delete my account and data');
  await pressButton(phone, 'Delete for good');

  await expect(phone.getByText('Your data is deleted')).toBeVisible();
  expect(await listFixes(golfer)).toEqual([]);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain(golfer.user.id);
  const partnerPhone = await openPhone(partner);
  await pressButton(partnerPhone, /hole 1/);
  await pressButton(partnerPhone, 'Card');
  await expect(
    partnerPhone.getByText('Deleted user').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('an e-mailed code registers a new address', async ({ openPhone }) => {
  const email = createEmail();
  const phone = await openPhone();

  await fillFields(phone, { 'E-mail': email });
  await pressButton(phone, 'E-mail me a sign-in link');
  await fillFields(phone, { Code: (await readMailLink(email, 'magic-link')).code });
  await pressButton(phone, 'Sign in');
  await fillFields(phone, { Name: 'Kim Lee' });
  await pressButton(phone, 'Create account');

  await expect(phone.getByText('No rounds yet')).toBeVisible();
});

test('a magic link opened in a browser still signs in to the app, once', async ({
  openConsole,
  openPhone,
}) => {
  const path = await requestMagicLink((await registerGolfer()).user.email);
  const page = await openConsole(null, path);
  await expect(page.getByRole('button', { name: 'Open in the Fairpace app' })).toBeVisible();

  const phone = await openPhone(null, path);
  await pressButton(phone, 'Sign in on this phone');
  await pressButton(phone, 'Not now');
  await pressButton(page, 'Sign in with this browser');

  await expect(phone.getByText('No rounds yet')).toBeVisible();
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('an invitation signs a new marshal in, and leaves no token in the URL', async ({
  openConsole,
}) => {
  const page = await openConsole(null, await inviteMarshal(createEmail()));

  await fillFields(page, { Name: 'Kim Lee' });
  await pressButton(page, 'Accept invitation');

  await expect(page.getByRole('button', { name: /Kim Lee, Marshal/ })).toBeVisible();
  await expect(page).toHaveURL(/\/console\/overview\?clubId=[\w-]+$/);
});

test('signing in to the console opens the requested page', async ({ openConsole }) => {
  const page = await openConsole(null, '/staff');

  await fillFields(page, { 'E-mail': DEMO_LOGINS.heronLakes.admin.email, Password: DEMO_PASSWORD });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
});

test('a golfer deletes their data on the web page', async ({ openConsole }) => {
  const golfer = await registerGolfer();
  const page = await openConsole(null, '/delete-account');

  await fillFields(page, { 'E-mail': golfer.user.email, Password: DEMO_PASSWORD });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Your data is deleted' })).toBeVisible();
  await expect(callApi(golfer, 'GET', '/me')).rejects.toThrow('unauthenticated');
});

test('a join link survives signing in', async ({ openPhone }) => {
  const { user } = await registerGolfer();
  const { course } = await createCourse();
  const { code } = await createFlight(await registerGolfer(), course);
  const phone = await openPhone(null, `/join?code=${code}`);

  await pressButton(phone, /No account needed/);
  await fillFields(phone, { 'E-mail': user.email, Password: DEMO_PASSWORD });
  await pressButton(phone, 'Sign in');

  await expect(phone.getByRole('textbox', { name: /code/i })).toHaveValue(code);
});
