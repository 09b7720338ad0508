import { DEMO_LOGINS, signInDemoUser } from '../support/api';
import { pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests } from '../support/network';

export async function showDailyFlags({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.admin), '/flags');
  const firstGreen = page.getByRole('group', { name: 'Green of hole 1', exact: true });
  await expect(firstGreen).toBeVisible();
  await inspect(page, 'daily-flags');

  await failRequests(page, '/courses/*/flags*');
  await firstGreen.click({ position: { x: 12, y: 12 } });
  await pressButton(page, 'Clear the flag of hole 2');
  await expect(page.getByText('That is off the green.')).toBeVisible();
  await expect(page.getByText('Not saved.')).toBeVisible();
  await inspect(page, 'daily-flags-refused');
}
