import { randomUUID } from 'node:crypto';

import {
  callApi,
  createCourse,
  createFlight,
  DEMO_LOGINS,
  registerGolfer,
  signInDemoUser,
} from '../support/api';
import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { selectRoundMenuItem } from '../support/holeView';
import { failRequests } from '../support/network';
import { setOnline } from '../support/phone';
import {
  addGuests,
  closeScoreSheet,
  createOpenEvent,
  enterEvent,
  openHoleSheet,
  openRound,
  pressStrokes,
} from '../support/scoring';

const STROKES_TO_PAR = [1, 0, 1, 0, 2, 0, -1, 1, 0, 3, 1, 0, -2];
const FAIRWAYS = ['hit', 'hit', 'left', 'hit', 'right'];

async function addParticipants(organiser, flight, names, getValues = () => ({})) {
  const path = `/events/${flight.event.id}`;
  for (const [index, name] of names.entries()) {
    const participantId = randomUUID();
    await callApi(organiser, 'PUT', `${path}/participants/${participantId}`, {
      name,
      email: null,
      handicap: 18,
      teeSetId: null,
      ...getValues(index),
    });
    await callApi(organiser, 'POST', `${path}/assignments`, {
      assignments: [{ participantId, flightId: flight.id }],
    });
  }
}

/** Scores the first `holeCount` holes for every player, and moves the flight to the next hole. */
async function playHoles(golfer, flight, holeCount) {
  const { players } = await callApi(golfer, 'GET', `/flights/${flight.id}/scorecard`);
  for (const [playerIndex, { roundId, holes }] of players.entries()) {
    for (const [holeIndex, { number, par }] of holes.slice(0, holeCount).entries()) {
      const index = holeIndex + playerIndex * 3;
      const toPar = STROKES_TO_PAR[index % STROKES_TO_PAR.length];
      await callApi(golfer, 'PUT', `/rounds/${roundId}/scores/${number}`, {
        strokes: par + toPar,
        putts: toPar < 0 ? 1 : 2,
        fairway: FAIRWAYS[index % FAIRWAYS.length],
        penalties: toPar > 1 ? 1 : 0,
      });
    }
  }
  await callApi(golfer, 'POST', `/flights/${flight.id}/commands`, {
    type: 'set_hole',
    holeNumber: players[0].holes[holeCount].number,
  });
}

async function openChallengeCard(page) {
  await getButton(page, 'Hole').click();
  await getButton(page, /^Challenge card/).click();
}

export async function showFairwayEvent({ openPhone, inspect }) {
  const { event, organiser } = await createOpenEvent({ format: 'fairway' });
  const [golfer, otherGolfer] = await Promise.all([
    registerGolfer(),
    registerGolfer('Jordan Vale'),
  ]);
  const flight = await enterEvent(golfer, event);
  await addParticipants(organiser, flight, ['Robin Achterberg', 'Sam Okafor', 'Kim Dahl']);
  await playHoles(golfer, flight, 6);
  const otherFlight = await enterEvent(otherGolfer, event);
  await addParticipants(organiser, otherFlight, ['Ann', 'Ben', 'Cat', 'Dan']);
  await playHoles(otherGolfer, otherFlight, 9);
  await callApi(organiser, 'PUT', `/rounds/${flight.players[0].roundId}/scores/2/correction`, {
    strokes: 6,
  });
  const page = await openPhone(golfer);
  await openRound(page);

  await getButton(page, 'Card').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await inspect(page, 'scorecard');

  await getButton(page, 'Score').click();
  await pressStrokes(page, 3);
  await page.getByRole('radio', { name: 'Hit' }).click();
  await page.getByRole('radiogroup', { name: 'Putts' }).getByRole('radio', { name: '1' }).click();
  await inspect(page, 'score-sheet');
  await getButton(page, '10+, More').click();
  await inspect(page, 'score-sheet-high');
  await closeScoreSheet(page);

  await openHoleSheet(page, 2);
  await page.getByRole('radio', { name: /^You: / }).click();
  await expect(page.getByText('Corrected by the organiser')).toBeVisible();
  await inspect(page, 'score-sheet-locked');
  await closeScoreSheet(page);

  await openChallengeCard(page);
  await expect(getButton(page, 'Show all 9 players')).toBeVisible();
  await inspect(page, 'challenge-event');
  await failRequests(page, '/events/*/ranking?scope=all');
  await getButton(page, 'Show all 9 players').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await inspect(page, 'challenge-whole-field-error');
  await getButton(page, 'Back').click();
  await page.unrouteAll();
  await getButton(page, 'Show all 9 players').click();
  await expect(page.getByText('Midsummer Cup · Fairway challenge')).toBeVisible();
  await inspect(page, 'challenge-whole-field');
}

export async function showStrokeEvent({ openPhone, inspect }) {
  const { event, organiser } = await createOpenEvent({ format: 'stroke', rankingBasis: 'net' });
  const golfer = await registerGolfer();
  const flight = await enterEvent(golfer, event);
  await addParticipants(organiser, flight, [
    'Maximiliana Featherstonehaugh-Cholmondeley',
    'Sam Okafor',
    'Sam Dahl',
    'Kim',
  ]);
  await playHoles(golfer, flight, 17);
  const page = await openPhone(golfer);
  await openRound(page);

  await getButton(page, 'Card').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await inspect(page, 'scorecard-five-players');

  await openChallengeCard(page);
  await expect(page.getByText(/strokes after 17 holes/)).toBeVisible();
  await inspect(page, 'challenge-stroke-event');

  await callApi(organiser, 'PUT', `/events/${event.id}`, { ...event, isLiveScoringEnabled: false });
  await expect(page.getByText('Results come at the end')).toBeVisible();
  await inspect(page, 'challenge-live-scoring-off');

  await getButton(page, 'Hole').click();
  await selectRoundMenuItem(page, 'Players');
  await expect(page.getByText('The organiser manages this flight.')).toBeVisible();
  await inspect(page, 'flight-players-event');
  await getButton(page, 'Leave flight').click();
  await expect(page.getByText('Leave this flight?')).toBeVisible();
  await inspect(page, 'flight-players-leave-confirmation');
}

export async function showStablefordEvent({ openPhone, inspect }) {
  const { event, organiser } = await createOpenEvent({
    name: 'Wednesday Stableford',
    format: 'stableford',
    rankingBasis: 'net',
    divisionRule: 'handicap',
    divisionHandicapLimits: [12.4],
    contests: [{ holeNumber: 8, type: 'longest_drive' }],
  });
  const golfer = await registerGolfer();
  const flight = await enterEvent(golfer, event);
  await addParticipants(organiser, flight, ['Pat Reyes', 'John Smith', 'John Stone'], (index) => ({
    handicap: [20, 7, 28][index],
  }));
  await playHoles(golfer, flight, 7);
  await callApi(golfer, 'PUT', `/rounds/${flight.players[0].roundId}/scores/5`, {
    strokes: 'picked_up',
  });

  const page = await openPhone(golfer);
  await openRound(page);
  await getButton(page, 'Card').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await inspect(page, 'scorecard-stableford');

  await getButton(page, 'Score').click();
  await getButton(page, 'Enter a distance').last().click();
  await page.getByRole('textbox', { name: 'Pat' }).fill('241');
  await inspect(page, 'contest-entry');
  await getButton(page, 'Save').click();
  for (const strokes of [4, 5, 6, 5]) await pressStrokes(page, strokes);
  await page.getByRole('radio', { name: 'You: 4 strokes' }).click();
  await pressStrokes(page, 6);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await inspect(page, 'score-sheet-replaced');
  await closeScoreSheet(page);

  await openChallengeCard(page);
  await getButton(page, 'More standings').click();
  await expect(getButton(page, 'Overall')).toBeVisible();
  await inspect(page, 'ranking-divisions');
}

export async function showFourBallFinish({ openPhone, inspect }) {
  const { event, organiser } = await createOpenEvent({ format: 'four_ball', rankingBasis: 'net' });
  const golfer = await registerGolfer();
  const flight = await enterEvent(golfer, event);
  const path = `/events/${event.id}/participants`;
  const [own] = await callApi(organiser, 'GET', path);
  await callApi(organiser, 'PUT', `${path}/${own.id}`, { ...own, team: '1' });
  await addParticipants(organiser, flight, ['Lee Novak', 'Pat Reyes', 'Ari Stone'], (index) => ({
    team: index === 1 ? '1' : '2',
  }));
  await playHoles(golfer, flight, 17);
  await callApi(golfer, 'PUT', `/rounds/${flight.players[0].roundId}/scores/18`, { strokes: 5 });

  const page = await openPhone(golfer);
  await openRound(page);
  await getButton(page, 'Card').click();
  await expect(getButton(page, 'Confirm card')).toBeVisible();
  await inspect(page, 'scorecard-four-ball');
}

export async function showOfflineNineHoles({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  const flight = await createFlight(golfer, course, { startHole: 10, holeCount: 9 });
  await playHoles(golfer, flight, 7);
  const page = await openPhone(golfer);
  await openRound(page);
  await getButton(page, 'Card').click();
  await inspect(page, 'scorecard-one-player');

  await addGuests(golfer, flight, ['Sam Okafor']);
  await playHoles(golfer, flight, 7);
  await expect(getButton(page, /^Hole 16, .*Sam Okafor: \d/)).toBeVisible();
  await setOnline(page, false);
  await getButton(page, 'Score').click();
  await getButton(page, 'Picked up').click();
  await closeScoreSheet(page);
  await expect(getButton(page, 'Saved on this phone')).toBeVisible();
  await inspect(page, 'scorecard-offline');

  await openChallengeCard(page);
  await expect(page.getByRole('heading', { name: 'Fairway challenge' })).toBeVisible();
  await inspect(page, 'challenge-open-round');

  await getButton(page, 'Hole').click();
  await selectRoundMenuItem(page, 'Players');
  await expect(
    page.getByText('Adding, editing or removing a guest needs a connection.'),
  ).toBeVisible();
  await inspect(page, 'flight-players-offline');
  await getButton(page, 'Back').click();

  await selectRoundMenuItem(page, 'Finish round');
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Resume round')).toBeVisible();
  await inspect(page, 'summary-offline');
}

export async function showPastRound({ openPhone, inspect }) {
  const page = await openPhone(await signInDemoUser(DEMO_LOGINS.heronLakes.golfer));
  await page.getByText('Best', { exact: true }).first().click();
  await expect(page.getByText('Your best here')).toBeVisible();
  await expect(page.getByText('Where the time went')).toBeVisible();
  await inspect(page, 'summary');

  await page.getByText(/fairway points?$/).click();
  await expect(page.getByText(/of \d+ fairways/)).toBeVisible();
  await expect(page.getByText('Your flight')).toBeVisible();
  await inspect(page, 'challenge-past-round');
  await getButton(page, 'Back').click();

  await getButton(page, 'View scorecard').click();
  await expect(page.getByText(/Card closed/)).toBeVisible();
  await inspect(page, 'scorecard-past-round');
  await openHoleSheet(page, 1);
  await expect(page.getByText('This card is closed')).toBeVisible();
  await inspect(page, 'score-sheet-closed');
}
