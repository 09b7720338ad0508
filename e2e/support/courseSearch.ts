import { expect } from './fixtures';

/** The previous results stay until the new ones arrive, and a row that then moves loses a click. */
export async function searchAndChooseCourse(page, name, searchText = name) {
  await Promise.all([
    page.waitForResponse(/\/courses\?search=./),
    page.getByRole('searchbox').fill(searchText),
  ]);
  await expect(page.getByRole('button', { name: 'Heron Lakes' })).toBeHidden();
  await page.getByRole('button', { name }).click();
}
