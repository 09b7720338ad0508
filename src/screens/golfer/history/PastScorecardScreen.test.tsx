import { MS_PER_HOUR } from '@fairpace/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { roundSummaryRecords } from '../../../../dev/mock-server/handlers/history/roundSummaries';
import { getMockEntry, scoreRecords } from '../../../../dev/mock-server/handlers/flights/scores';
import { failRoute } from '../../../../test/support/mockApi';
import { renderPhoneApp } from '../../../../test/support/renderApp';

function renderPastScorecard() {
  return renderPhoneApp({ routes: [{ name: 'PastScorecard', params: { roundId: 'round-1' } }] });
}

it('saves an edit before the deadline', async () => {
  scoreRecords.editDeadline = Date.now() + MS_PER_HOUR;
  await renderPastScorecard();

  await fireEventAsync.press(await screen.findByLabelText(/^Hole 18,/));
  await fireEventAsync.press(await screen.findByLabelText(/^5, /));

  await waitFor(() => expect(getMockEntry('round-1', 18).strokes).toBe(5));
});

it('is closed after the deadline', async () => {
  scoreRecords.editDeadline = Date.now() - MS_PER_HOUR;

  await renderPastScorecard();

  expect(await screen.findByText('Heron Lakes · Yellow tees · Card closed')).toBeOnTheScreen();
});

it('shows only their own column to a player who left the flight', async () => {
  roundSummaryRecords.overrides = { hasLeft: true };
  failRoute('get', '/flights/:flightId/scorecard', 403, 'forbidden');

  await renderPastScorecard();

  expect(await screen.findByLabelText('Total. You: no score')).toBeOnTheScreen();
});
