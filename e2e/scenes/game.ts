import { DEMO_LOGINS, signInDemoUser } from '../support/api';
import { pressButton } from '../support/controls';
import { expect } from '../support/fixtures';

export async function showMyGame({ openPhone, inspect }) {
  const page = await openPhone(await signInDemoUser(DEMO_LOGINS.heronLakes.golfer));
  await expect(page.getByText('Past rounds')).toBeVisible();
  await inspect(page, 'home-history');
  await pressButton(page, /^My game/);
  await expect(page.getByText('Your scores', { exact: true })).toBeVisible();
  await inspect(page, 'game');
  await page.getByText('Your courses').scrollIntoViewIfNeeded();
  await inspect(page, 'game-end');

  await page
    .getByRole('button', { name: /rounds · Best/ })
    .first()
    .click();
  await expect(page.getByText('Average on each hole')).toBeVisible();
  await inspect(page, 'game-course');
  await pressButton(page, /^Best round/);
  await expect(page.getByText('Total time')).toBeVisible();
  await inspect(page, 'summary-best');
  await pressButton(page, 'Share round');
  await inspect(page, 'summary-share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share picture');
  expect((await download).suggestedFilename()).toMatch(/^fairpace-.*\.png$/);
}

export async function showEmptyGame({ openPhone, inspect }) {
  const page = await openPhone(await signInDemoUser(DEMO_LOGINS.heronLakes.golfer));
  await page.route('**/me/game', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), roundCount: 0 } });
  });
  await pressButton(page, /^My game/);
  await expect(page.getByText('Your game, in figures')).toBeVisible();
  await inspect(page, 'game-empty');
}
