import { callApi, createCourse } from './support/api';
import { chooseMenuItem, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  acknowledgeLatestMessage,
  createFlightsInPlay,
  getLatestMessage,
  QUEUE_PLANS,
  sendReply,
} from './support/flightsInPlay';

test('a marshal clears a queue on a phone', async ({ openConsole }) => {
  const { course, marshal } = await createCourse();
  const [slow] = await createFlightsInPlay(course, QUEUE_PLANS);
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByText(/^Held up by/)).toHaveCount(2);
  await pressButton(page, 'Message');
  await expect(page.getByText(/Holding up 2 flights\. Most time lost on 5 and 6\./)).toBeVisible();

  await pressButton(page, 'Please close the gap');
  await expect(page.getByText('Not acknowledged yet')).toBeInViewport();
  await acknowledgeLatestMessage(slow);
  await expect(page.getByText(/Acknowledged \d/)).toBeVisible();
  await sendReply(slow, 'Lost a ball');
  await expect(page.getByText('Lost a ball')).toBeInViewport();

  await pressButton(page, 'Dispatch');
  await pressButton(page, 'Ask to skip hole');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Not answered yet')).toBeVisible();
  const request = await getLatestMessage(slow);
  await callApi(
    slow.golfer,
    'POST',
    `/flights/${slow.flight.id}/skip-requests/${request.id}/answer`,
    { answer: 'accepted' },
  );
  await expect(page.getByLabel('Hole: 10')).toBeVisible();

  await page.getByRole('tab', { name: 'Interventions' }).click();
  await expect(page.getByText('Ewan Pryce · Hole 9')).toHaveCount(3);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /on hole 10/ })).toBeVisible();
  await expect(page.getByText('Go next')).toBeHidden();
});

test('a marshal suspends play, sees who has not acknowledged, and resumes', async ({
  openConsole,
}) => {
  const { course, marshal } = await createCourse();
  const [first, second] = await createFlightsInPlay(course, [
    { startedMinutesAgo: 30 },
    { startedMinutesAgo: 20 },
  ]);
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

  await pressButton(page, 'Suspend play');
  await pressButton(page, 'Lightning');
  await pressButton(page, 'Suspend now');
  await expect(page.getByText('2 flights have not acknowledged')).toBeVisible();
  await acknowledgeLatestMessage(first);
  await expect(page.getByText('1 flight has not acknowledged')).toBeVisible();

  await pressButton(page, 'See who');
  await pressButton(page, new RegExp(second.golfer.user.displayName));
  await pressButton(page, 'Resume play');
  await pressButton(page, 'Resume now');
  await expect(page.getByRole('button', { name: 'Suspend play' })).toBeVisible();
  expect((await getLatestMessage(second)).body).toBe('Play has resumed.');
});

test('a flight opened from the map by keyboard stays open after a reload', async ({
  openConsole,
}) => {
  const { course, marshal } = await createCourse();
  await createFlightsInPlay(course, [{ startedMinutesAgo: 20 }]);
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

  await page.getByRole('button', { name: /flight, On pace/ }).press('Enter');
  await expect(page).toHaveURL(/flightId=/);
  await page.reload();

  await expect(page.getByRole('region', { name: 'Flight detail' })).toContainText('Jordan Vale');
});

test('a marshal takes a group without a phone from its start to its finish', async ({
  openConsole,
}) => {
  const { course, marshal } = await createCourse();
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

  await chooseMenuItem(page, 'Whole course', 'Add a group without a phone');
  await page.getByLabel('Names (optional)').fill('Una Marsh');
  await pressButton(page, 'Add group');
  await pressButton(page, /on about hole 1, No phone/);
  await expect(page.getByText('Una Marsh, Player 2, Player 3, Player 4')).toBeVisible();

  await pressButton(page, /^Seen: /);
  await expect(page.getByRole('button', { name: /No phone · seen/ })).toBeVisible();
  await chooseMenuItem(page, 'Flight options', 'Finish the flight');
  await page.getByRole('button', { name: 'Finish', exact: true }).click();

  await expect(page.getByText('The course is clear')).toBeVisible();
});
