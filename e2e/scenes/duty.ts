import { randomUUID } from 'node:crypto';

import { callApi, createCourse } from '../support/api';
import { fillFields, getButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { createFlightsInPlay, QUEUE_PLANS } from '../support/flightsInPlay';
import { findFairwayPoint, openHoleView, selectRoundMenuItem } from '../support/holeView';
import { setOnline } from '../support/phone';

export async function showCallForHelp({ openPhone, openConsole, inspect }) {
  const { course, marshal, admin } = await createCourse();
  const plans = [{ startedMinutesAgo: 135 }, ...QUEUE_PLANS, { startedMinutesAgo: -10 }];
  const [, slow] = await createFlightsInPlay(course, plans);
  await callApi(marshal, 'PUT', `/courses/${course.id}/duty`);
  await callApi(marshal, 'POST', `/courses/${course.id}/duty/reports`, {
    position: course.holes[3].greenCentre,
    isOffCourse: false,
  });
  const page = await openConsole(
    admin,
    `/overview?courseId=${course.id}&flightId=${slow.flight.id}&view=map`,
  );
  await page.setViewportSize({ width: 1366, height: 650 });

  await expect(getButton(page, 'Log a visit')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Log a visit');
  await inspect(page, 'duty-log-visit');
  await page.reload();
  await pressButton(page, 'Log a visit');
  await fillFields(page, { 'Note (optional)': 'Two beginners' });
  await pressButton(page, 'Friendly word');
  await expect(page.getByText(/Two beginners/)).toBeVisible();
  await inspect(page, 'duty-go-next');

  const phone = await openHoleView(await openPhone(slow.golfer), {
    position: findFairwayPoint(course.holes[8], 100),
  });
  await selectRoundMenuItem(phone, 'Call for help');
  await setOnline(phone, false);
  await pressButton(phone, 'Alert the staff');
  await expect(phone.getByRole('dialog').getByText('Your call is not sent yet')).toBeVisible();
  await inspect(phone, 'duty-help-unsent');
  await pressButton(phone, 'Close');
  await inspect(phone, 'hole-help-unsent');
  await setOnline(phone, true);
  await expect(phone.getByText('Your call for help has been sent')).toBeVisible();
  await selectRoundMenuItem(phone, 'Call for help');
  await expect(phone.getByText('Sent to the staff on duty')).toBeVisible();
  await inspect(phone, 'duty-help-sent');
  await expect(getButton(page, 'I will go')).toBeVisible();
  await inspect(page, 'duty-help-call');
  await pressButton(page, 'I will go');
  await expect(phone.getByText('Staff have taken your call')).toBeVisible();

  await callApi(marshal, 'POST', `/courses/${course.id}/delays`, { id: randomUUID(), minutes: 30 });
  await pressButton(page, 'Whole course');
  await page.getByRole('menuitem', { name: 'Delay waiting flights' }).click();
  await expect(page.getByText('Already delayed by 30 min')).toBeVisible();
  await inspect(page, 'duty-delay-in-force');
}
