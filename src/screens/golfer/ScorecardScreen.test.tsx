import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { flightRecords } from '../../../dev/mock-server/handlers/flights';
import { addMockScore } from '../../../dev/mock-server/handlers/scores';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { renderRound } from '../../../test/support/renderApp';
import { pressTexts } from '../../../test/support/userActions';

describe('the card', () => {
  it('totals the scored holes against par', async () => {
    addMockScore('round-1', 1, { strokes: 6 });
    addMockScore('round-1', 10, { strokes: 3 });

    await renderRound({ tab: 'Scorecard' });

    expect(await screen.findByLabelText('Out. You: 6, +2. Sam Okafor: no score')).toBeOnTheScreen();
    expect(screen.getByLabelText('In. You: 3, −1. Sam Okafor: no score')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total. You: 9, +1. Sam Okafor: no score')).toBeOnTheScreen();
  });

  it('lists nine holes in playing order', async () => {
    Object.assign(flightRecords.flight.plan, { startHole: 15, holeCount: 9 });

    await renderRound({ tab: 'Scorecard' });

    const rows = await screen.findAllByLabelText(/^Hole \d+,/);
    const holeNumbers = rows.map((row) => within(row).getAllByText(/\d/)[0].props.children);
    expect(holeNumbers).toEqual([15, 16, 17, 18, 1, 2, 3, 4, 5]);
  });

  it('makes its rows taller for large text', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });

    await renderRound({ tab: 'Scorecard' });

    expect(await screen.findByLabelText(/^Hole 1,/)).toHaveStyle({ height: 27 });
  });
});

describe('the save status', () => {
  // The open sheet is modal, which hides the header from queries by default.
  const BEHIND_SHEET = { includeHiddenElements: true };

  it('shows that an offline score is saved on this phone', async () => {
    await renderRound({ tab: 'Scorecard' });
    await act(async () => setOffline());

    await pressTexts('Score', 'Bogey');

    expect(await screen.findByText('Saved on this phone', BEHIND_SHEET)).toBeOnTheScreen();
  });

  it('counts the scores that the server refused', async () => {
    failRoute('put', '/rounds/:roundId/scores/:holeNumber', 409, 'score_locked');
    await renderRound({ tab: 'Scorecard' });

    await pressTexts('Score', 'Bogey');

    expect(await screen.findByText('1 not saved', BEHIND_SHEET)).toBeOnTheScreen();
  });
});
