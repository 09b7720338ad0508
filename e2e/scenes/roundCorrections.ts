import { findPointAlongLine, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';

import { callApi, createCourse, createFlight, registerGolfer } from '../support/api';
import { fillFields, getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { createFlightsInPlay, QUEUE_PLANS } from '../support/flightsInPlay';
import { openHoleView, selectRoundMenuItem } from '../support/holeView';
import { setAlertsEnabled, setLocationAccess, setOnline, setPosition } from '../support/phone';
import { createStateInspector } from '../support/stateInspector';

export async function showWrongStart({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  const { id } = await createFlight(golfer, course, { teeTime: Date.now() + 1.5 * MS_PER_HOUR });
  const page = await openHoleView(await openPhone(golfer), { position: course.holes[0].tee });
  const inspectState = createStateInspector(page, inspect);
  const getProgress = async () => (await callApi(golfer, 'GET', `/flights/${id}`)).progress;

  await selectRoundMenuItem(page, 'Change tee time or first hole');
  await fillFields(page, { 'Tee time': '99' });
  await getButton(page, 'Save').click();
  await inspectState('hole-start-dialog', 'Change your start');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Tee off').click();
  await inspectState('hole-early-tee-off', /^Are you on the tee/);
  await getButton(page, 'Tee off now').click();
  await setAlertsEnabled(page, false);
  await inspectState('hole-alerts-off', 'Notifications are off');
  await getButton(page, 'Turn on').click();
  await selectRoundMenuItem(page, 'All holes');
  await getButton(page, /^Hole 2, par/).click();
  await getButton(page, 'Play hole 2').click();
  await expect.poll(async () => (await getProgress()).holeLogs).toHaveLength(2);
  await getButton(page, 'Round menu').click();
  await inspectState('hole-menu-corrections', 'Undo the move to hole 2');
  await page.getByRole('menuitem', { name: 'Undo the move to hole 2' }).click();
  await expect.poll(async () => (await getProgress()).holeLogs).toHaveLength(1);

  await selectRoundMenuItem(page, 'Back to waiting');
  await getButton(page, 'Back to waiting').click();
  await expect.poll(async () => (await getProgress()).status).toBe('waiting');
}

export async function showStartHoleOffer({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  await createFlight(golfer, course);
  const { centreLine } = course.holes[9];
  const page = await openHoleView(await openPhone(golfer), { position: centreLine[0] });

  // Offline, because a response would correct the phone's clock.
  await setOnline(page, false);
  for (const minute of [1, 2, 3]) {
    await page.clock.setSystemTime(Date.now() + minute * MS_PER_MINUTE);
    await setPosition(page, findPointAlongLine(centreLine, minute * 50));
  }
  await createStateInspector(page, inspect)('hole-start-offer', 'Did you start on hole 10?');
}

export async function showDuty({ openPhone, inspect }) {
  const { course, marshal } = await createCourse();
  await createFlightsInPlay(course, QUEUE_PLANS);
  const page = await openPhone(marshal);
  const inspectState = createStateInspector(page, inspect);
  await setPosition(page, course.holes[3].tee);
  await setLocationAccess(page, 'undetermined');

  await getButton(page, /Staff console/).click();
  await inspectState('duty-off', 'Go on duty');
  await getButton(page, 'Go on duty').click();
  await inspectState('duty-explanation', 'Your colleagues see where you are');
  await getButton(page, 'Continue').click();
  await inspectState('duty-on', /^On duty$/);
  await expect
    .poll(() => callApi(marshal, 'GET', `/clubs/${course.clubId}/marshalling`), { timeout: 20_000 })
    .toMatchObject({ staffOnDuty: [{ position: { lat: expect.any(Number) } }] });
  await setAlertsEnabled(page, false);
  await inspectState('duty-silent', 'On duty, silent');
}
