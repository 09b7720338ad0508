import { readFile } from 'node:fs/promises';

import { DEMO_LOGINS, signInDemoUser } from './support/api';
import { pressButton } from './support/controls';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  marshalPage: async ({ openConsole }, provide) =>
    provide(await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.marshal), '/statistics')),
});

test('the holes table downloads as UTF-8 CSV with a byte order mark', async ({
  marshalPage: page,
}) => {
  await pressButton(page, 'Export CSV');
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Holes and bottlenecks' }).click();

  const bytes = await readFile(await (await download).path());
  const [header, ...rows] = bytes
    .subarray(3)
    .toString()
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(header.slice(0, 4)).toEqual(['Hole', 'Par', 'Flights', 'Average time (min)']);
  expect(rows).toHaveLength(18);
  expect(rows.find((row) => row[header.indexOf('Bottleneck rank')] === '1')[0]).toBe('14');
});

test('a past flight opens Flight detail', async ({ marshalPage: page }) => {
  await page.getByRole('tab', { name: 'Flights' }).click();
  await pressButton(page, 'Show more');
  await page.getByRole('row').nth(60).click();

  await expect(page.getByRole('heading', { name: /^\d+:\d\d flight$/ })).toBeVisible();
});

test('the overview fits a window of 1440 x 900', async ({ marshalPage: page }) => {
  await expect(page.getByRole('table', { name: 'Tee interval planner' })).toBeInViewport({
    ratio: 1,
  });
});

test('an arrow key opens the next tab', async ({ marshalPage: page }) => {
  await page.getByRole('tab', { name: 'Overview' }).press('ArrowRight');

  await expect(page.getByRole('heading', { name: 'Hole by hole' })).toBeVisible();
});
