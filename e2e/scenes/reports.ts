import { callApi, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { pressButton } from '../support/controls';
import { expect } from '../support/fixtures';

export async function showGolferSearch({ openConsole, inspect }) {
  const golfer = await callApi(await signInDemoUser(DEMO_LOGINS.heronLakes.golfer), 'GET', '/me');
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.marshal), '/golfers');
  await expect(page.getByText('Whose round was it?')).toBeVisible();
  await inspect(page, 'golfers-empty');

  await page.getByPlaceholder('Name').fill(golfer.displayName.split(' ')[0]);
  await expect(page.getByText(golfer.displayName).first()).toBeVisible();
  await inspect(page, 'golfers');

  await page.getByText(golfer.displayName).first().click();
  await expect(page.getByRole('heading', { name: 'Rounds here' })).toBeVisible();
  await inspect(page, 'golfer');
}

export async function showReports({ openConsole, inspect }) {
  const admin = await signInDemoUser(DEMO_LOGINS.heronLakes.admin);
  const page = await openConsole(admin, '/statistics?tab=compare');
  await expect(page.getByText('Waiting per round')).toBeVisible();
  await inspect(page, 'statistics-compare');

  await pressButton(page, 'Weekly report');
  await expect(page.getByText('What to change')).toBeVisible();
  await inspect(page, 'weekly-report');

  const stopPage = await openConsole(admin, `/stop-report#token=${crypto.randomUUID()}`);
  await pressButton(stopPage, 'Switch the e-mail off');
  await expect(stopPage.getByText('Switched off')).toBeVisible();
  await inspect(stopPage, 'weekly-report-stopped');
}
