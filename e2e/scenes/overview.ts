import { randomUUID } from 'node:crypto';

import { movePoint } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { callApi, createCourse, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { chooseMenuItem, getButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  acknowledgeLatestMessage,
  createFlightsInPlay,
  QUEUE_PLANS,
  sendReply,
} from '../support/flightsInPlay';
import { failRequests, stallRequests } from '../support/network';

const FLIGHTS_PATH = '/courses/*/flights*';

const PLANS_AHEAD = [
  { startedMinutesAgo: 235, lostMinutes: { 3: -2, 8: -2, 12: -2 } },
  { startedMinutesAgo: 218, lostMinutes: { 4: -2, 10: -2 } },
  { startedMinutesAgo: 200, lostMinutes: { 7: 1, 14: 2 } },
  { startedMinutesAgo: 180 },
  { startedMinutesAgo: 162, lostMinutes: { 6: -1 } },
  { startedMinutesAgo: 145, lostMinutes: { 2: -2 } },
].map((plan) => ({ ...plan, guestCount: 2, isBooked: true }));
const PLANS_BEHIND = [80, 64, 48, 34, 20, 6, -4].map((startedMinutesAgo, index) => ({
  startedMinutesAgo,
  lostMinutes: { 1: (index % 4) - 1 },
  isBooked: true,
  guestCount: 3,
}));

async function openOverview(openConsole, plans, editDraft) {
  const { course, marshal } = await createCourse(editDraft);
  const flights = await createFlightsInPlay(course, plans);
  const page = await openConsole(marshal, `/overview?courseId=${course.id}`);
  await expect(page.getByText('Forecast round')).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
  return { page, course, marshal, flights };
}

async function inspectDialog(page, inspect, title, name) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await inspect(page, name);
  await pressButton(page, /^(Cancel|Close)$/);
}

async function inspectMenuDialog(page, inspect, menuName, title, name) {
  await chooseMenuItem(page, menuName, title);
  await inspectDialog(page, inspect, title, name);
}

export async function showFullCourse({ openConsole, inspect }) {
  const { page, flights } = await openOverview(openConsole, [
    ...PLANS_AHEAD,
    ...QUEUE_PLANS,
    ...PLANS_BEHIND,
  ]);
  const [slow, blocked] = flights.slice(PLANS_AHEAD.length);

  await pressButton(page, /^Flight .*, \+9 min, Behind/);
  await pressButton(page, 'Please close the gap');
  await expect(page.getByText('Not acknowledged yet')).toBeVisible();
  await acknowledgeLatestMessage(slow);
  await sendReply(slow, 'Lost a ball, speeding up');
  await expect(page.getByText('Lost a ball, speeding up')).toBeVisible();
  await expect(page.getByText('Delta, min')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'overview');

  await sendReply(blocked, 'We are held up');
  await page.goto(`${page.url()}&view=map`);
  await pressButton(page, 'Dispatch');
  await pressButton(page, 'Close flight detail');
  await expect(getButton(page, /^Flight .*, \+9 min, Behind/)).toBeVisible();
  await inspect(page, 'overview-map');
}

export async function showSixtyFlights({ openConsole, inspect }) {
  const plans = range(60).map((index) => ({
    startedMinutesAgo: 238 - 4 * index,
    lostMinutes: { 2: index === 48 ? 7 : 0, 4: index === 40 ? 3 : 0 },
  }));
  const { page } = await openOverview(openConsole, plans);
  await expect(getButton(page, /^Flight \S+, /)).toHaveCount(60);
  expect(await getButton(page, / · Hole /).count()).toBeLessThan(40);
  await inspect(page, 'overview-60-flights');
}

function moveTenthTeeBesideFirst(draft) {
  const tee = movePoint(draft.holes[0].centreLine[0], 12, 90);
  const tenthHole = draft.holes[9];
  const centreLine = tenthHole.centreLine.with(0, tee);
  return { ...draft, holes: draft.holes.with(9, { ...tenthHole, tee, centreLine }) };
}

export async function showCloseTees({ openConsole, inspect }) {
  const { page } = await openOverview(
    openConsole,
    [{ startedMinutesAgo: 60 }],
    moveTenthTeeBesideFirst,
  );
  await inspect(page, 'overview-close-tees');
}

export async function showWholeCourseActions({ openConsole, inspect }) {
  const { page, course, marshal } = await openOverview(openConsole, [
    ...QUEUE_PLANS,
    { startedMinutesAgo: -10 },
  ]);
  await callApi(marshal, 'POST', `/courses/${course.id}/flights`, {
    id: randomUUID(),
    playerNames: ['Maximiliane Featherstonehaugh-Cholmondeley', 'Player 2'],
  });

  await pressButton(page, 'Message all flights');
  await inspectDialog(page, inspect, 'Message all flights', 'overview-broadcast');
  await inspectMenuDialog(page, inspect, 'Whole course', 'Delay waiting flights', 'overview-delay');
  await inspectMenuDialog(page, inspect, 'Whole course', 'Add a group', 'overview-add-group');

  await pressButton(page, 'Suspend play');
  await pressButton(page, 'Suspend now');
  await expect(page.getByText('Enter a reason')).toBeVisible();
  await inspect(page, 'overview-suspend-invalid');
  await pressButton(page, 'Lightning');
  await pressButton(page, 'Suspend now');
  await expect(page.getByText('5 flights have not acknowledged')).toBeVisible();
  await pressButton(page, /No phone/);
  await inspect(page, 'overview-suspended');
  await pressButton(page, 'See who');
  await inspectDialog(page, inspect, 'Not acknowledged', 'overview-unacknowledged');
}

export async function showOverviewStates({ openConsole, inspect }) {
  const { page } = await openOverview(openConsole, []);
  await inspect(page, 'overview-empty');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Last update/)).toBeVisible();
  await inspect(page, 'overview-offline');
  await page.context().setOffline(false);

  await stallRequests(page, FLIGHTS_PATH);
  await page.reload();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await inspect(page, 'overview-loading');

  await failRequests(page, FLIGHTS_PATH);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await inspect(page, 'overview-error');
}

export async function showFlightDetail({ openConsole, inspect }) {
  const { course, marshal } = await createCourse();
  const [, blocked] = await createFlightsInPlay(course, QUEUE_PLANS);
  const page = await openConsole(marshal, `/flights/${blocked.flight.id}?courseId=${course.id}`);
  await expect(page.getByText('No messages')).toBeVisible();
  await inspect(page, 'flight-held-up');

  await pressButton(page, /^Held up by/);
  await pressButton(page, 'Please close the gap');
  await pressButton(page, 'Dispatch');
  await expect(page.getByText('Marshal dispatched')).toBeVisible();
  await inspect(page, 'flight-slow');

  await pressButton(page, 'Ask to skip hole');
  await inspectDialog(page, inspect, 'skip hole 9', 'flight-skip');
  await inspectMenuDialog(
    page,
    inspect,
    'Flight options',
    'Correct the start time',
    'flight-start-time',
  );
  await inspectMenuDialog(page, inspect, 'Flight options', 'Correct the hole', 'flight-hole');
  await inspectMenuDialog(
    page,
    inspect,
    'Flight options',
    'Set the starting hole',
    'flight-start-hole',
  );
  await pressButton(page, 'Flight options');
  await expect(page.getByText('Checking…')).toBeHidden();
  await inspect(page, 'flight-options');
  await page.getByText('Remove the flight').click();
  await inspectDialog(page, inspect, 'Remove the', 'flight-remove');

  await page.context().setOffline(true);
  await pressButton(page, 'Thank you');
  await expect(page.getByText('No connection.')).toBeVisible();
  await inspect(page, 'flight-offline');
}

export async function showPastFlight({ openConsole, inspect }) {
  const golfer = await signInDemoUser(DEMO_LOGINS.heronLakes.golfer);
  const { rounds } = await callApi(golfer, 'GET', '/me/rounds');
  const marshal = await signInDemoUser(DEMO_LOGINS.heronLakes.marshal);
  const page = await openConsole(marshal, `/flights/${rounds.at(-1).flightId}`);
  await expect(page.getByText('Hole timeline')).toBeVisible();
  await inspect(page, 'flight-past');

  await page.goto(page.url().replace(rounds.at(-1).flightId, randomUUID()));
  await expect(getButton(page, 'Go back')).toBeVisible();
  await inspect(page, 'flight-not-found');

  await stallRequests(page, '/flights/*/live');
  await page.reload();
  await expect(getButton(page, 'Back')).toBeVisible();
  await inspect(page, 'flight-loading');

  await failRequests(page, '/flights/*/live');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await inspect(page, 'flight-error');
}
