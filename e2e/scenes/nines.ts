import { createCourse, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { getButton, pressButton } from '../support/controls';

const PRINTED_CARD = [
  'White 72.6/133 365 480 160 372 410 175 350 495 330 3137 380 405 145 470 340 390 185 500 355 3170 6307',
  'Par 4 5 3 4 4 3 4 5 4 36 4 4 3 5 4 4 3 5 4 36 72',
  'Ladies par 5 5 3 4 4 3 4 5 4 37 4 4 3 5 4 4 3 5 4 36 73',
  'Pace 14 17 11 14 14 11 14 17 14',
].join('\n');

export async function showTwentySevenHoles({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.alderPark.admin), '/overview');
  await page.getByText('R4', { exact: true }).first().waitFor();
  await inspect(page, 'nines-overview');

  await pressButton(page, 'Suspend play');
  await page.getByText('Stops play on').waitFor();
  await inspect(page, 'nines-suspend');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Course setup');
  await page.getByRole('tab', { name: 'Holes' }).click();
  await inspect(page, 'nines-holes');

  await page.getByRole('tab', { name: 'Details' }).click();
  await inspect(page, 'nines-par-time-factors');

  await pressButton(page, 'More course actions');
  await page.getByText('Add another course').click();
  await pressButton(page, 'Combine two nines');
  await pressButton(page, 'Create course');
  await page.getByText('Choose a nine').first().waitFor();
  await inspect(page, 'nines-combination');
}

export async function showCards({ openConsole, inspect }) {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/setup?courseId=${course.id}&tab=cards`);
  await pressButton(page, 'Paste a card');
  await page.getByRole('textbox', { name: 'Card', exact: true }).fill(PRINTED_CARD);
  await inspect(page, 'cards-paste');

  await pressButton(page, 'Use these rows');
  await page.getByLabel('Par of hole 2', { exact: true }).fill('7');
  await inspect(page, 'cards');

  await page.getByRole('radio', { name: 'Women' }).click();
  await getButton(page, 'Add a women’s card').waitFor();
  await inspect(page, 'cards-no-womens-card');
}

export async function showConditions({ openConsole, inspect }) {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/flags?courseId=${course.id}`);
  await pressButton(page, 'Add a condition');
  await pressButton(page, /^Hole(?! \d)/);
  await page
    .getByRole('menuitemradio', { name: 'Hole 2', exact: true })
    .or(page.getByRole('menuitem', { name: 'Hole 2', exact: true }))
    .click();
  await page.getByRole('radio', { name: 'Temporary green' }).click();
  await inspect(page, 'conditions-dialog');

  await pressButton(page, 'Save');
  await page.getByText('Hole 2 has a temporary green').waitFor();
  await inspect(page, 'conditions');
}
