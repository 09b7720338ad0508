import { callApi, createCourse, registerGolfer } from './support/api';
import { expect, test } from './support/fixtures';

test('golfers get the flags that an admin sets by mouse and by keyboard', async ({
  openConsole,
}) => {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/flags?courseId=${course.id}`);

  await page.getByRole('group', { name: 'Green of hole 1', exact: true }).click();
  await page.getByRole('button', { name: 'Put the flag of hole 2 at the middle' }).press('Enter');

  await expect(page.getByText('2 of 18 set')).toBeVisible();
  const { flags } = await callApi(await registerGolfer(), 'GET', `/courses/${course.id}/flags`);
  expect(flags).toMatchObject([
    { holeNumber: 1 },
    { holeNumber: 2, point: course.holes[1].greenCentre },
  ]);
});
