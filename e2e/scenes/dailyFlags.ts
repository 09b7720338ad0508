import { DEMO_LOGINS, signInDemoUser } from '../support/api';
import { chooseMenuItem, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const FLAGS_PATH = '/courses/*/flags*';

export async function showDailyFlags({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.admin), '/flags');
  const firstGreen = page.getByRole('group', { name: 'Green of hole 1', exact: true });
  await expect(firstGreen).toBeVisible();
  await inspect(page, 'daily-flags');

  await failRequests(page, FLAGS_PATH, 422, 'flag_date_in_past');
  await firstGreen.click({ position: { x: 12, y: 12 } });
  await pressButton(page, 'Clear the flag of hole 2');
  await expect(page.getByText('That is off the green.')).toBeVisible();
  await expect(page.getByText('Not saved.')).toBeVisible();
  await inspect(page, 'daily-flags-refused');

  await failRequests(page, FLAGS_PATH);
  await pressButton(page, 'Next day');
  await expect(page.getByText('That did not load')).toBeVisible();
  await inspect(page, 'daily-flags-error');

  await stallRequests(page, FLAGS_PATH);
  await pressButton(page, 'Next day');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspect(page, 'daily-flags-loading');

  await page.unrouteAll();
  await pressButton(page, 'Next day');
  await expect(firstGreen).toBeVisible();
  await page.context().setOffline(true);
  await firstGreen.click();
  await expect(page.getByText('Waiting for a signal')).toBeVisible();
  await inspect(page, 'daily-flags-offline');

  await chooseMenuItem(page, /^Account: /, 'Sign out');
  await expect(page.getByText('Not sent yet: 1 update')).toBeVisible();
  await inspect(page, 'daily-flags-sign-out');
}
