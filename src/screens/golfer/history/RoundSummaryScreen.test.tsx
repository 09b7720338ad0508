import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createFlightActions } from '@/services/flight/actions/flightActions';
import { addPendingRoute } from '@/stores/pendingRouteStore';

import { dayReviewRecords } from '../../../../dev/mock-server/handlers/statistics/dayReview';
import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { roundSummaryRecords } from '../../../../dev/mock-server/handlers/history/roundSummaries';
import {
  addMockScore,
  getMockScorecard,
} from '../../../../dev/mock-server/handlers/flights/scores';
import { setOffline } from '../../../../test/support/mockApi';
import { renderPhoneApp, restartPhoneApp } from '../../../../test/support/renderApp';
import { trackFlight } from '../../../../test/support/testServices';

const ROUND_TIME = { totalMinutes: 238, deltaMin: -3, paceStatus: 'ok', holes: [] };

function renderSummary(prepare) {
  return renderPhoneApp({
    routes: [{ name: 'RoundSummary', params: { roundId: 'round-1' } }],
    prepare,
  });
}

function finishFlight(at = Date.now()) {
  flightRecords.flight.plan.teeTime = at - MS_PER_MINUTE;
  applyMockInputs([
    { type: 'tee_off', at: at - MS_PER_MINUTE },
    { type: 'finish', at },
  ]);
}

it('shows the time against par time', async () => {
  roundSummaryRecords.overrides = { time: ROUND_TIME };

  await renderSummary();

  expect(await screen.findByText('3 h 58')).toBeOnTheScreen();
  expect(screen.getByText('3 min under par time')).toBeOnTheScreen();
});

it('shows the minutes waited', async () => {
  roundSummaryRecords.overrides = { time: ROUND_TIME, waitMinutes: 6.2 };

  await renderSummary();

  expect(await screen.findByText(/You waited 6 min for the flight ahead/)).toBeOnTheScreen();
});

it('explains the waiting without naming a flight', async () => {
  roundSummaryRecords.overrides = { time: ROUND_TIME };
  dayReviewRecords.ownExplanation = {
    deltaMin: 9,
    waitMinutes: 9,
    unattributedMinutes: 0,
    ownDelayMinutes: 0,
    slowHoleLabels: [],
    waits: [{ causeType: 'flight', minutes: 9, holeLabels: ['7'] }],
  };

  await renderSummary();

  expect(
    await screen.findByText(
      'You waited 9 minutes behind a slower group ahead, most on hole 7. Your own play kept to par time.',
    ),
  ).toBeOnTheScreen();
});

it("leads to the flight's ranking in the fairway challenge", async () => {
  addMockScore('round-1', 1, { strokes: 4, fairway: 'left' });
  addMockScore('round-2', 1, { strokes: 6, fairway: 'hit' });
  await renderSummary();

  await fireEventAsync.press(await screen.findByText('0 fairway points'));

  const names = await screen.findAllByText(/^(You|Sam Okafor)$/);
  expect(names.map(({ props }) => props.children)).toEqual(['Sam Okafor', 'You']);
});

it('counts only recorded fairways, greens and putts', async () => {
  addMockScore('round-1', 1, { strokes: 4, putts: 2, fairway: 'hit' });
  addMockScore('round-1', 2, { strokes: 7 });

  await renderSummary();

  expect(await screen.findByLabelText('Fairways: 1/1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Greens: 1/1')).toBeOnTheScreen();
  expect(screen.getByLabelText('No 3-putt: 1/1')).toBeOnTheScreen();
});

it('summarises a round that was scored and finished without signal', async () => {
  applyMockInputs([{ type: 'tee_off', at: Date.now() - 12 * MS_PER_MINUTE }]);

  await renderSummary(async (services) => {
    await trackFlight(services);
    setOffline();
    const actions = createFlightActions(await services.flightRuntime.loadClient());
    await actions.saveScore('flight-1', getMockScorecard().players[0], 1, { strokes: 6 });
    await actions.finishFlight();
  });

  expect(await screen.findByText('Round ended · 1 of 18 holes scored')).toBeOnTheScreen();
  expect(screen.getByText('+2')).toBeOnTheScreen();
  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

it("shares the golfer's own figures", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  roundSummaryRecords.overrides = { playDate: '2027-06-06' };
  addMockScore('round-1', 1, { strokes: 5, putts: 2, fairway: 'hit' });
  await renderSummary();

  await fireEventAsync.press(await screen.findByLabelText('Share round'));
  await fireEventAsync.press(await screen.findByLabelText('Share as text'));

  expect(share).toHaveBeenCalledWith({
    message:
      'I shot 5 (+1) over 1 hole at Heron Lakes on Sun 6 June.\n1/1 fairways · 0/1 greens · 2 putts\nScored with Fairpace',
  });
});

it("resumes today's round that is no longer open on this phone", async () => {
  finishFlight();
  await renderSummary();

  await fireEventAsync.press(await screen.findByLabelText('Resume round'));

  expect(await screen.findByLabelText('Score')).toBeOnTheScreen();
  await waitFor(() => expect(flightRecords.flight.progress.status).toBe('playing'));
});

it('leads back to a round that a partner has resumed', async () => {
  finishFlight();
  applyMockInputs([{ type: 'resume', at: Date.now() }]);
  await renderSummary(trackFlight);

  await fireEventAsync.press(await screen.findByLabelText('Back to round'));

  expect(await screen.findByLabelText('Score')).toBeOnTheScreen();
});

it('does not offer to resume a round of an earlier day', async () => {
  finishFlight(Date.now() - 2 * MS_PER_DAY);

  await renderSummary();

  expect(await screen.findByLabelText('View scorecard')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Resume round')).toBeNull();
});

it('opens a viewed round after a restart without signal', async () => {
  roundSummaryRecords.overrides = { time: ROUND_TIME };
  const services = await renderSummary();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('user:user-1:queries')).toContain(JSON.stringify(ROUND_TIME)),
  );

  await restartPhoneApp(services, () => {
    setOffline();
    addPendingRoute({ name: 'RoundSummary', params: { roundId: 'round-1' } });
  });

  expect(await screen.findByText('3 h 58')).toBeOnTheScreen();
});
