import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';

import { callApi, createCourse, createFlight, registerGolfer } from '../support/api';
import { fillFields, getButton } from '../support/controls';
import { queryDatabase } from '../support/database';
import { expect } from '../support/fixtures';
import { createFlightsInPlay } from '../support/flightsInPlay';
import { findFairwayPoint, openHoleView, selectRoundMenuItem } from '../support/holeView';
import { failRequests, stallRequests } from '../support/network';
import { setLocationAccess, setOnline, setPosition } from '../support/phone';
import { createStateInspector } from '../support/stateInspector';

/** The last flight is on hole 7, held up by the one two flights ahead of it. */
const FLIGHT_PLANS = [
  { startedMinutesAgo: 133, lostMinutes: { 3: -1 } },
  { startedMinutesAgo: 123, lostMinutes: { 3: -2 } },
  { startedMinutesAgo: 113, lostMinutes: { 4: 4.5, 5: 4.5 } },
  { startedMinutesAgo: 103 },
  { startedMinutesAgo: 93, guestCount: 3 },
];

async function createCourseWithFlags() {
  const { course, admin, marshal } = await createCourse((draft) => ({
    ...draft,
    halfwayBreak: { afterHole: 9, maxMinutes: 10 },
  }));
  await callApi(admin, 'PUT', `/courses/${course.id}/flags`, {
    flags: course.holes.map(({ number, greenCentre }) => ({
      holeNumber: number,
      point: movePoint(greenCentre, 4, 0),
    })),
  });
  return { course, marshal };
}

export async function showPlay({ openPhone, inspect }) {
  const { course } = await createCourseWithFlags();
  const { golfer } = (await createFlightsInPlay(course, FLIGHT_PLANS)).at(-1);
  const page = await openHoleView(await openPhone(golfer), {
    position: findFairwayPoint(course.holes[6], 210),
  });
  const inspectState = createStateInspector(page, inspect);

  await inspectState('hole', 'Not your delay');
  await page.mouse.click(255, 330);
  await inspectState('hole-target', /^\d+ m$/);
  await page.mouse.click(255, 330);
  await getButton(page, 'Measure a shot').click();
  await setPosition(page, findFairwayPoint(course.holes[6], 35));
  await inspectState('hole-green', / deep$/);
  await getButton(page, 'Finish measuring the shot').click();

  await stallRequests(page, '/flights/ahead?*');
  await getButton(page, 'Ahead').click();
  await inspectState('ahead-loading', 'Flights ahead');
  await failRequests(page, '/flights/ahead?*');
  await inspectState('ahead-error', 'Try again');
  await page.unrouteAll();
  await getButton(page, 'Hole').click();
  await getButton(page, 'Ahead').click();
  await inspectState('ahead', '4 flights in front of you');

  await setOnline(page, false);
  await page.clock.setSystemTime(Date.now() + 6 * MS_PER_MINUTE);
  await inspectState('ahead-offline', 'Offline');
  await getButton(page, 'Hole').click();
  await inspectState('hole-stale', /^Last update \d+ min ago/);
}

export async function showLocationStates({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  await createFlight(golfer, course, { teeTime: Date.now() + 12 * MS_PER_MINUTE });
  const page = await openHoleView(await openPhone(golfer), { locationAccess: 'undetermined' });
  const inspectState = createStateInspector(page, inspect);

  await inspectState('hole-location-request', 'See your distances');
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Continue').click();
  await inspectState('hole-waiting-for-gps', 'Waiting for GPS');
  await setPosition(page, movePoint(course.centre, 9000, 0));
  await inspectState('hole-far-away', 'Far from the course');
  await setPosition(page, course.holes[0].tee);
  await inspectState('hole-waiting', 'Front');

  await getButton(page, 'Tee off').click();
  await setLocationAccess(page, 'approximate');
  await inspectState('hole-location-approximate', 'Location is approximate');
  await setLocationAccess(page, 'services_off');
  await inspectState('hole-location-services-off', 'Location services are off');
  await setLocationAccess(page, 'denied');
  await inspectState('hole-location-denied', 'Location is off');
  await getButton(page, 'Show more of the map').click();
  await inspectState('hole-location-collapsed', 'Get distances');
  await getButton(page, 'Ahead').click();
  await inspectState('ahead-empty', 'No flights known ahead');

  await getButton(page, 'Hole').click();
  await setPosition(page, movePoint(course.centre, 9000, 0));
  await setLocationAccess(page, 'granted');
  await expect(page.getByText('Far from the course')).toBeVisible();
  // Offline, because a response would correct the phone's clock.
  await setOnline(page, false);
  await page.clock.setSystemTime(Date.now() + 11 * MS_PER_MINUTE);
  await inspectState('hole-tracking-stopped', 'Tracking stopped');
}

export async function showManualControls({ openPhone, inspect }) {
  const { course } = await createCourseWithFlags();
  const partner = await registerGolfer('Robin Hale');
  const flight = await createFlight(partner, course, { teeTime: Date.now() - 126 * MS_PER_MINUTE });
  const golfer = await registerGolfer();
  await callApi(partner, 'POST', `/flights/${flight.id}/commands`, {
    type: 'set_hole',
    holeNumber: 9,
    at: Date.now() - 14 * MS_PER_MINUTE,
  });
  await callApi(golfer, 'POST', '/flights/join', { code: flight.code });
  const page = await openHoleView(await openPhone(golfer), {
    position: course.holes[8].greenCentre,
  });
  const inspectState = createStateInspector(page, inspect);

  await getButton(page, 'Round menu').click();
  await inspectState('hole-menu', 'Your round carries on');
  await page.getByRole('menuitem', { name: 'All holes' }).click();
  await inspectState('hole-grid', 'Your flight stays on hole 9');
  await getButton(page, /^Hole 10, par/).click();
  await inspectState('hole-browsing', 'From the tee');
  await getButton(page, 'Play hole 10').click();
  await inspectState('hole-halfway-break', 'Halfway break');

  await selectRoundMenuItem(page, 'All holes');
  await getButton(page, /^Hole 18, par/).click();
  await getButton(page, 'Play hole 18').click();
  await inspectState('hole-move-confirmation', 'Move your flight to hole 18?');
  await getButton(page, 'Move flight').click();
  await setPosition(page, findFairwayPoint(course.holes[17], 120));
  await inspectState('hole-last', 'Finish round');
  await getButton(page, 'Finish round').click();
  await inspectState('hole-finish-confirmation', 'Finish the round?');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Resume round').click();
  await expect(page.getByRole('heading', { name: 'Hole 18' })).toBeVisible();
}

export async function showOverdueStart({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  const { id } = await createFlight(golfer, course, { teeTime: Date.now() - 15 * MS_PER_MINUTE });
  const page = await openHoleView(await openPhone(golfer));
  const inspectState = createStateInspector(page, inspect);
  await inspectState('hole-overdue-start', 'Already playing?');

  // The server's own timeout check runs only once a minute.
  await queryDatabase(
    "UPDATE flights SET status = 'abandoned', version = version + 1 WHERE id = $1",
    [id],
  );
  await page.reload();
  await inspectState('hole-paused', 'Still playing?');
}

export async function showMessages({ openPhone, inspect }) {
  const { course, marshal } = await createCourseWithFlags();
  const [{ golfer, flight }] = await createFlightsInPlay(course, [
    { startedMinutesAgo: 30, lostMinutes: { 1: 8 } },
    { startedMinutesAgo: 21 },
  ]);
  const page = await openHoleView(await openPhone(golfer), {
    position: findFairwayPoint(course.holes[1], 140),
  });
  const inspectState = createStateInspector(page, inspect);
  const postAsMarshal = (path, body) =>
    callApi(marshal, 'POST', path, { id: randomUUID(), ...body });
  const thread = page.getByRole('log');

  await inspectState('hole-behind', /^Behind/);
  await getButton(page, 'Messages').click();
  await inspectState('messages-empty', 'No messages yet');
  await getButton(page, 'Looking for a ball').click();
  await getButton(page, 'Hole').click();
  await postAsMarshal(`/flights/${flight.id}/messages`, { body: 'Please close the gap' });
  await inspectState('hole-message', 'Please close the gap');
  await getButton(page, 'Reply').click();
  await inspectState('messages', 'Please close the gap');
  await getButton(thread, 'Acknowledge').click();
  await postAsMarshal(`/flights/${flight.id}/skip-requests`, { holeNumber: 2 });
  await inspectState('messages-skip-request', 'Decline');
  await setOnline(page, false);
  await getButton(thread, 'Accept').click();
  await inspectState('messages-skip-confirmation', 'Skip hole 2?');
  await getButton(page, 'Skip hole 2').click();
  await inspectState('messages-offline', 'Accepted');
  await setOnline(page, true);
  await fillFields(page, { 'Message the staff': 'Sorry. '.repeat(41) });
  await inspectState('messages-too-long', 'Use at most 280 characters');

  await getButton(page, 'Hole').click();
  await selectRoundMenuItem(page, 'Home');
  await postAsMarshal(`/courses/${course.id}/suspensions`, {
    reason: 'Lightning nearby. Go to the nearest shelter.',
  });
  await inspectState('suspension-notice', 'Your pace clock is paused.');
  await getButton(page, 'Acknowledge the suspension').click();
  await getButton(page, 'Back to hole 3').click();
  await inspectState('hole-suspended', 'clock paused');
}
