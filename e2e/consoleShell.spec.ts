import { DEMO_LOGINS, signInDemoUser } from './support/api';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  staffPage: async ({ openConsole }, provide) =>
    provide(await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.admin), '/staff')),
});

test("the browser's Back and Forward buttons move between sections", async ({
  staffPage: page,
}) => {
  await expect(page.getByText('Morgan Hale')).toBeVisible();
  await page.getByRole('button', { name: 'Sponsors' }).click();
  await expect(page).toHaveURL(/\/sponsors$/);
  await expect(page.getByText('Morgan Hale')).not.toBeAttached();

  await page.goBack();
  await expect(page.getByText('Morgan Hale')).toBeVisible();

  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Sponsors', level: 1 })).toBeVisible();
});

test('a menu works with the arrow keys and Space', async ({ staffPage: page }) => {
  await page.getByRole('button', { name: /^Account: / }).press('Space');
  await expect(page.getByRole('menuitem', { name: 'My account' })).toBeFocused();

  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('menuitem', { name: 'Sign out' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');

  await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
  await expect(page.getByRole('menu')).toBeHidden();
});

test('an arrow key selects the next segment', async ({ staffPage: page }) => {
  await page.getByRole('button', { name: 'Invite staff' }).click();

  await page.getByRole('radio', { name: 'Marshal' }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Organiser' })).toBeChecked();
});

test('the Tab key stops once in a group of segments', async ({ staffPage: page }) => {
  await page.getByRole('button', { name: 'Invite staff' }).click();

  await page.getByRole('radio', { name: 'Marshal' }).press('Tab');

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
});

test('a dialog with an autoFocus field returns the focus', async ({ staffPage: page }) => {
  const inviteButton = page.getByRole('button', { name: 'Invite staff' });
  await inviteButton.press('Enter');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(inviteButton).toBeFocused();
});
