import { randomUUID } from 'node:crypto';

import { callApi, createCourse } from './support/api';
import { chooseMenuItem, pressButton } from './support/controls';
import { expect, PHONE_VIEWPORT, test } from './support/fixtures';
import {
  acknowledgeLatestMessage,
  createFlightsInPlay,
  getLatestMessage,
  QUEUE_PLANS,
  sendReply,
} from './support/flightsInPlay';

test.describe('a queue, on a phone', () => {
  async function openQueue(openConsole) {
    const { course, marshal } = await createCourse();
    const [slow] = await createFlightsInPlay(course, QUEUE_PLANS);
    const page = await openConsole(marshal, `/overview?courseId=${course.id}`, PHONE_VIEWPORT);
    return { page, slow };
  }

  test('the overview leads to the flight that holds up the others', async ({ openConsole }) => {
    const { page } = await openQueue(openConsole);
    await expect(page.getByText(/^Held up by/)).toHaveCount(2);

    await pressButton(page, 'Message');

    await expect(
      page.getByText(/Holding up 2 flights\. Most time lost on 5 and 6\./),
    ).toBeVisible();
  });

  test('the newest message stays in view', async ({ openConsole }) => {
    const { page, slow } = await openQueue(openConsole);
    await pressButton(page, 'Message');
    await pressButton(page, 'Please close the gap');
    await expect(page.getByText('Not acknowledged yet')).toBeInViewport();

    await sendReply(slow, 'Lost a ball');

    await expect(page.getByText('Lost a ball')).toBeInViewport();
  });

  test('an accepted skip request ends the need for a marshal', async ({ openConsole }) => {
    const { page, slow } = await openQueue(openConsole);
    await pressButton(page, 'Message');
    await pressButton(page, 'Dispatch');
    await pressButton(page, 'Ask to skip hole');
    await pressButton(page, 'Send request');
    await expect(page.getByText('Not answered yet')).toBeVisible();

    const { id } = await getLatestMessage(slow);
    await callApi(slow.golfer, 'POST', `/flights/${slow.flight.id}/skip-requests/${id}/answer`, {
      answer: 'accepted',
    });

    await expect(page.getByLabel('Hole: 10')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: / · Hole 10/ })).toBeVisible();
    await expect(page.getByText('Go next')).toBeHidden();
  });

  test('the log names the marshal and the hole of each intervention', async ({ openConsole }) => {
    const { page } = await openQueue(openConsole);
    for (const name of [
      'Message',
      'Please close the gap',
      'Dispatch',
      'Ask to skip hole',
      'Send request',
    ])
      await pressButton(page, name);

    await page.getByRole('tab', { name: 'Interventions' }).click();

    await expect(page.getByText('Ewan Pryce · Hole 9')).toHaveCount(3);
  });
});

test.describe('a suspension', () => {
  async function suspendPlay(openConsole) {
    const { course, marshal } = await createCourse();
    const flights = await createFlightsInPlay(course, [
      { startedMinutesAgo: 30 },
      { startedMinutesAgo: 20 },
    ]);
    const page = await openConsole(marshal, `/overview?courseId=${course.id}`);
    await pressButton(page, 'Suspend play');
    await pressButton(page, 'Lightning');
    await pressButton(page, 'Suspend now');
    await expect(page.getByText('2 flights have not acknowledged')).toBeVisible();
    return { page, flights };
  }

  test('shows who has not acknowledged it yet', async ({ openConsole }) => {
    const {
      page,
      flights: [first, second],
    } = await suspendPlay(openConsole);

    await acknowledgeLatestMessage(first);

    await expect(page.getByText('1 flight has not acknowledged')).toBeVisible();
    await pressButton(page, 'See who');
    await expect(page.getByRole('dialog')).toContainText(second.golfer.user.displayName);
  });

  test('ends with a message to the flights', async ({ openConsole }) => {
    const { page, flights } = await suspendPlay(openConsole);

    await pressButton(page, 'Resume play');
    await pressButton(page, 'Resume now');

    await expect(page.getByRole('button', { name: 'Suspend play' })).toBeVisible();
    expect((await getLatestMessage(flights[1])).body).toBe('Play has resumed.');
  });
});

test('a flight opened from the map by keyboard stays open after a reload', async ({
  openConsole,
}) => {
  const { course, marshal } = await createCourse();
  await createFlightsInPlay(course, [{ startedMinutesAgo: 20 }]);
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

  await page.getByRole('button', { name: /^Flight .*, On pace/ }).press('Enter');
  await expect(page).toHaveURL(/flightId=/);
  await page.reload();

  await expect(page.getByRole('region', { name: 'Flight detail' })).toContainText('Jordan Vale');
});

test.describe('a group without a phone', () => {
  const GROUP_ROW = /About hole 1 No phone/;

  async function openGroup(openConsole) {
    const { course, marshal } = await createCourse();
    await callApi(marshal, 'POST', `/courses/${course.id}/flights`, {
      id: randomUUID(),
      playerNames: ['Una Marsh'],
    });
    const page = await openConsole(marshal, `/overview?courseId=${course.id}`);
    await pressButton(page, GROUP_ROW);
    return page;
  }

  test('is listed with its players once it is added', async ({ openConsole }) => {
    const { course, marshal } = await createCourse();
    const page = await openConsole(marshal, `/overview?courseId=${course.id}`);

    await chooseMenuItem(page, 'Whole course', 'Add a group without a phone');
    await page.getByLabel('Names (optional)').fill('Una Marsh');
    await pressButton(page, 'Add group');

    await pressButton(page, GROUP_ROW);
    await expect(page.getByText('Una Marsh, Player 2, Player 3, Player 4')).toBeVisible();
  });

  test('shows its latest sighting', async ({ openConsole }) => {
    const page = await openGroup(openConsole);

    await pressButton(page, /^Seen: /);

    await expect(page.getByRole('button', { name: /No phone · seen/ })).toBeVisible();
  });

  test('leaves the course when a marshal finishes it', async ({ openConsole }) => {
    const page = await openGroup(openConsole);

    await chooseMenuItem(page, 'Flight options', 'Finish the flight');
    await pressButton(page, 'Finish');

    await expect(page.getByText('No known groups out')).toBeVisible();
  });
});
