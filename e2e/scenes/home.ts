import { MS_PER_HOUR, MS_PER_MINUTE } from '../../packages/domain/src/time';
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
  await expect(page.getByText('Back to hole 7')).toBeVisible();
  await expect(page.getByText('Past rounds')).toBeVisible();
  await inspect(page, 'home');

  await setOnline(page, false);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await inspect(page, 'home-offline');
}

export async function showHomeWithoutRounds({ openPhone, inspect }) {
  const page = await openPhone(await signInDemoUser(DEMO_LOGINS.saltmarshLinks.marshal));
  await expect(page.getByText('No rounds yet')).toBeVisible();
  await inspect(page, 'home-empty');

  await stallRequests(page, '/courses?*');
  await pressButton(page, 'Start round');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await inspect(page, 'start-round-loading');

  await failRequests(page, '/courses?*');
  await page.getByRole('searchbox').fill('Heron');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await inspect(page, 'start-round-error');
}
