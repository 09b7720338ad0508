import { createCourse, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { getButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

async function choosePeriod(page, name) {
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

export async function showStatistics({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.admin), '/statistics');
  await expect(page.getByText('Bottlenecks')).toBeVisible();
  await inspect(page, 'statistics');

  for (const [tab, heading] of [
    ['Rounds', 'Day by day'],
    ['Flights', 'Past flights'],
    ['Holes', 'Hole by hole'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await inspect(page, `statistics-${tab.toLowerCase()}`);
  }

  await pressButton(page, 'Review and apply');
  await expect(page.getByText('Apply suggested par times')).toBeVisible();
  await inspect(page, 'statistics-par-times');

  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Rounds' }).click();
  await page.getByRole('radio', { name: '9 holes' }).click();
  await expect(page.getByText('Not enough rounds yet').first()).toBeVisible();
  await inspect(page, 'statistics-insufficient-data');

  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Last update')).toBeVisible();
  await inspect(page, 'statistics-offline');
}

export async function showStatisticsStates({ openConsole, inspect }) {
  const { course, marshal } = await createCourse();
  const page = await openConsole(marshal, `/statistics?courseId=${course.id}`);
  await expect(page.getByText('No rounds in this period')).toBeVisible();
  await inspect(page, 'statistics-empty');

  await pressButton(page, 'Choose other dates');
  await expect(getButton(page, '15').first()).toBeVisible();
  await inspect(page, 'statistics-dates');
  await pressButton(page, 'Cancel');

  await failRequests(page, '/courses/*/statistics/*');
  await choosePeriod(page, 'Last 7 days');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await inspect(page, 'statistics-error');

  await stallRequests(page, '/courses/*/statistics/*');
  await choosePeriod(page, 'Last 90 days');
  await inspect(page, 'statistics-loading');
}
