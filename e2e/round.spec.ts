import { calculateBearingDegrees, movePoint, MS_PER_MINUTE } from '@fairpace/domain';

import { callApi, createCourse, createFlight, registerGolfer } from './support/api';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFlightsInPlay, getLatestMessage, QUEUE_PLANS } from './support/flightsInPlay';
import { findFairwayPoint, openHoleView } from './support/holeView';
import { setPosition } from './support/phone';

const BEHIND_COLOR = 'rgb(201, 40, 28)';

test('acceptance 4: a fix near the second tee starts hole 2 and logs it', async ({ openPhone }) => {
  const { course } = await createCourse();
  const [{ golfer, flight }] = await createFlightsInPlay(course, [{ startedMinutesAgo: 12 }]);
  const page = await openHoleView(await openPhone(golfer));
  await expect(page.getByRole('heading', { name: 'Hole 1' })).toBeVisible();
  const { tee, greenCentre } = course.holes[1];

  await setPosition(page, movePoint(tee, 20, calculateBearingDegrees(tee, greenCentre)));

  await expect(page.getByRole('heading', { name: 'Hole 2' })).toBeVisible({ timeout: 40_000 });
  await expect
    .poll(async () => (await callApi(golfer, 'GET', `/flights/${flight.id}`)).progress.holeLogs)
    .toMatchObject([{ holeNumber: 1 }, { holeNumber: 2, source: 'gps', leftAt: null }]);
});

test('acceptance 5: 19 minutes on a 12-minute hole is +7, behind, and red for staff', async ({
  openPhone,
  openConsole,
}) => {
  const { course, marshal } = await createCourse((draft) => ({
    ...draft,
    holes: draft.holes.map((hole) => ({ ...hole, parTimeMin: 12 })),
  }));
  const [{ golfer, flight }] = await createFlightsInPlay(course, [{ startedMinutesAgo: 5 }]);
  const phone = await openHoleView(await openPhone(golfer), {
    position: findFairwayPoint(course.holes[0], 150),
  });
  const staff = await openConsole(marshal, `/overview?courseId=${course.id}`);
  await expect(getButton(staff, /^Flight .*, On pace/)).toBeVisible();

  // Last, because the delta rounds to +7 for only the next 30 s.
  await callApi(marshal, 'PUT', `/flights/${flight.id}/start-time`, {
    startedAt: Date.now() - 19 * MS_PER_MINUTE,
  });

  await expect(getButton(phone, /^\+7\smin Behind/)).toBeVisible();
  const marker = getButton(staff, /^Flight .*, \+7 min, Behind/);
  await expect
    .poll(() =>
      marker
        .locator('div')
        .evaluateAll((parts) => parts.map((part) => getComputedStyle(part).borderTopColor)),
    )
    .toContain(BEHIND_COLOR);
});

test('acceptance 6: a message arrives within 5 s, and staff see its acknowledgement', async ({
  openPhone,
  openConsole,
}) => {
  const { course, marshal } = await createCourse();
  const [{ golfer, flight }] = await createFlightsInPlay(course, [{ startedMinutesAgo: 5 }]);
  const phone = await openHoleView(await openPhone(golfer));
  await getButton(phone, 'Messages').click();
  const staff = await openConsole(marshal, `/overview?courseId=${course.id}`);
  await getButton(staff, / · Hole 1/).click();

  await getButton(staff, 'Please close the gap').click();
  await expect(phone.getByRole('log').getByText('Please close the gap')).toBeVisible({
    timeout: 5000,
  });
  await getButton(phone.getByRole('log'), 'Acknowledge').click();

  await expect(staff.getByText(/Acknowledged \d/)).toBeVisible();
  expect((await getLatestMessage({ golfer, flight })).ackAt).toEqual(expect.any(Number));
});

test('acceptance 8: with location denied, distances are hidden and scores still save', async ({
  openPhone,
}) => {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  const flight = await createFlight(golfer, course);

  const page = await openHoleView(await openPhone(golfer), {
    position: course.holes[0].tee,
    locationAccess: 'denied',
  });

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(page.getByLabel(/^(Flag|Centre|Front|Back) \d/)).toHaveCount(0);

  await getButton(page, 'Score').click();
  await page.getByRole('dialog').getByLabel(/^5, /).click();

  await expect
    .poll(
      async () =>
        (await callApi(golfer, 'GET', `/flights/${flight.id}/scorecard`)).players[0].entries,
    )
    .toMatchObject([{ holeNumber: 1, strokes: 5 }]);
});

test("acceptance 9: 150 m from today's flag, the flag distance reads 150 m", async ({
  openPhone,
}) => {
  const { course, admin } = await createCourse();
  const { tee, greenCentre } = course.holes[0];
  const bearingToTee = calculateBearingDegrees(greenCentre, tee);
  const flag = movePoint(greenCentre, 6, bearingToTee);
  await callApi(admin, 'PUT', `/courses/${course.id}/flags`, {
    flags: [{ holeNumber: 1, point: flag }],
  });
  const golfer = await registerGolfer();
  await createFlight(golfer, course);

  const page = await openHoleView(await openPhone(golfer), {
    position: movePoint(flag, 150, bearingToTee),
  });

  await expect(page.getByRole('group', { name: 'Flag 150 m' })).toContainText('150');
});

test('acceptance 11: Flights ahead shows each hole and delta, and no names', async ({
  openPhone,
}) => {
  const { course } = await createCourse();
  const [first, second, own] = await createFlightsInPlay(course, QUEUE_PLANS);
  const page = await openHoleView(await openPhone(own.golfer));
  const response = page.waitForResponse('**/flights/ahead?*');

  await getButton(page, 'Ahead').click();

  await expect(page.getByRole('listitem')).toHaveText([
    /Hole8Your flight/,
    /Hole8Next flight.*\+\d\smin/,
    /Hole92 flights ahead.*\+9\smin/,
  ]);
  for (const { golfer } of [first, second]) {
    await expect(page.getByText(golfer.user.displayName)).toHaveCount(0);
    expect(await (await response).text()).not.toContain(golfer.user.displayName);
  }
});
