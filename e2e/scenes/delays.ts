import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';

import { callApi, createCourse, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { getButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { createFlightsInPlay } from '../support/flightsInPlay';
import { failRequests } from '../support/network';

/** Two groups without a phone fit between the third and the fourth flight, which has lost time. */
const PLANS = [
  { startedMinutesAgo: 180 },
  { startedMinutesAgo: 160 },
  { startedMinutesAgo: 150 },
  { startedMinutesAgo: 120, lostMinutes: { 4: 3, 5: 4, 6: 4, 7: 4 } },
  { startedMinutesAgo: 110 },
  { startedMinutesAgo: 100 },
  { startedMinutesAgo: 30 },
].map((plan) => ({ ...plan, guestCount: 3 }));

const UNTRACKED_GROUPS = [
  {
    startedMinutesAgo: 140,
    playerNames: ['Marco Wainwright', 'Una Marsh', 'Ivy Bell', 'Leo Tate'],
  },
  { startedMinutesAgo: 130, playerNames: ['Imogen Kerrigan', 'Finn Doyle', 'Mia Roth'] },
];

export async function showDelaySection({ openConsole, inspect }) {
  const { course, marshal } = await createCourse();
  await createFlightsInPlay(course, PLANS);
  for (const { startedMinutesAgo, playerNames } of UNTRACKED_GROUPS) {
    const teeTime = Date.now() - startedMinutesAgo * MS_PER_MINUTE;
    await callApi(marshal, 'POST', `/courses/${course.id}/flights`, {
      id: randomUUID(),
      teeTime,
      playerNames,
    });
  }
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

  await getButton(page, /Delay on holes/)
    .first()
    .click();
  await expect(page.getByText('Which group do you see?')).toBeVisible();
  await inspect(page, 'overview-untracked');

  await page.context().setOffline(true);
  await getButton(page, /^Seen:/)
    .first()
    .click();
  await expect(page.getByText(/^Seen .* unsent$/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 25 * MS_PER_MINUTE);
  await expect(page.getByText('Offline and out of date')).toBeVisible();
  await inspect(page, 'overview-outdated');

  await getButton(page, /elsewhere or earlier$/)
    .first()
    .click();
  await expect(page.getByText(/^Where did you see/)).toBeVisible();
  await inspect(page, 'overview-sighting');
}

export async function showDayReview({ openConsole, inspect }) {
  const page = await openConsole(
    await signInDemoUser(DEMO_LOGINS.heronLakes.marshal),
    '/day-review',
  );
  await pressButton(page, 'Previous day');
  const chart = page.getByRole('img', { name: /through the day/ });
  await chart.press('ArrowRight');
  await expect(page.getByRole('button', { name: 'Previous group' })).toBeDisabled();
  await chart.click();
  await expect(page.getByRole('region', { name: 'Flight explanation' })).toBeVisible();
  await page.getByRole('slider').press('ArrowLeft');
  await inspect(page, 'day-review');

  await page.getByText('Table', { exact: true }).click();
  await expect(page.getByText('Waited', { exact: true })).toBeVisible();
  await inspect(page, 'day-review-table');

  await failRequests(page, '/courses/*/days/*');
  await pressButton(page, 'Previous day');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await inspect(page, 'day-review-error');
}
