import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';

import {
  callApi,
  createCourse,
  createFlight,
  DEMO_LOGINS,
  registerGolfer,
  signInDemoUser,
} from '../support/api';
import { pressButton } from '../support/controls';
import { scoreHoles } from '../support/events';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { setOnline } from '../support/phone';
import { createStateInspector } from '../support/stateInspector';

/** Plays and scores `holeCount` holes, and finishes the round after the last hole of the course. */
async function playRound(golfer, course, { teeTime, holeCount, holeMinutes, bogeyCount }) {
  const flight = await createFlight(golfer, course, { teeTime, teeSetId: course.teeSets[0].id });
  const sendCommand = (command) =>
    callApi(golfer, 'POST', `/flights/${flight.id}/commands`, command);
  const holes = course.holes.slice(0, holeCount);
  await sendCommand({ type: 'tee_off', at: teeTime });
  for (const { number } of holes) {
    const at = teeTime + number * holeMinutes * MS_PER_MINUTE;
    await sendCommand(
      number === course.holeCount
        ? { type: 'finish', at }
        : { type: 'set_hole', holeNumber: number + 1, at },
    );
  }
  await scoreHoles(golfer, flight.players[0], holes, ({ number, par }) => ({
    strokes: number <= bogeyCount ? par + 1 : par,
    fairway: number % 3 === 0 ? 'left' : 'hit',
  }));
}

/** Otherwise Home would show its stored rounds while it fetches them. */
async function restartWithoutQueryCache(page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.endsWith(':queries')) localStorage.removeItem(key);
  });
  await page.reload();
}

export async function showHomeWithRounds({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  for (const [ageHours, holeCount, holeMinutes, bogeyCount] of [
    [20, 18, 14.25, 16],
    [12, 18, 13.25, 11],
    [1.5, 6, 14.5, 4],
  ]) {
    const teeTime = Date.now() - ageHours * MS_PER_HOUR;
    await playRound(golfer, course, { teeTime, holeCount, holeMinutes, bogeyCount });
  }
  const page = await openPhone(golfer);
  const inspectState = createStateInspector(page, inspect);
  await expect(page.getByText('Back to hole 7')).toBeVisible();
  await inspectState('home', 'Past rounds');

  await stallRequests(page, '/rounds/*');
  await page.getByText('Best', { exact: true }).click();
  await inspectState('summary-loading', 'Round summary');
  await pressButton(page, 'Back');
  await failRequests(page, '/rounds/*');
  await page.getByText('+16', { exact: true }).click();
  await inspectState('summary-error', 'That did not load');
  await failRequests(page, '/rounds/*', 403, 'forbidden');
  await pressButton(page, 'Try again');
  await inspectState('summary-forbidden', 'Not allowed');
  await pressButton(page, 'Back');

  await pressButton(page, 'Start round');
  await expect(page.getByText('Change', { exact: true })).toBeVisible();
  await setOnline(page, false);
  await inspectState('start-round-offline', 'Starting needs a connection');
  await pressButton(page, 'Back');
  await inspectState('home-offline', /^Last update/);
}

export async function showHomeWithoutRounds({ openPhone, inspect }) {
  const page = await openPhone(await signInDemoUser(DEMO_LOGINS.saltmarshLinks.marshal));
  const inspectState = createStateInspector(page, inspect);
  await inspectState('home-empty', 'No rounds yet');

  await stallRequests(page, '/courses?*');
  await pressButton(page, 'Start round');
  await inspectState('start-round-loading', 'New flight');
  await failRequests(page, '/courses?*');
  await page.getByRole('searchbox').fill('Heron');
  await inspectState('start-round-error', 'Try again');
  await page.unrouteAll();
  await page.getByRole('searchbox').fill('Atlantis');
  await inspectState('start-round-no-course', 'No course found');

  await stallRequests(page, '/me/rounds?*');
  await restartWithoutQueryCache(page);
  await inspectState('home-loading', /^Good /);
  await failRequests(page, '/me/rounds?*');
  await restartWithoutQueryCache(page);
  await inspectState('home-error', 'Try again');
}
