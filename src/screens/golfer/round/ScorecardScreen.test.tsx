import { DEFAULT_EVENT_OPTIONS } from '@fairpace/domain';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';

import { setDistanceUnit } from '@/hooks/account/usePreferences';

import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { addMockScore, scoreRecords } from '../../../../dev/mock-server/handlers/flights/scores';
import { failRoute, setOffline } from '../../../../test/support/mockApi';
import { renderRound } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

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
    expect(holeNumbers.map(Number)).toEqual([15, 16, 17, 18, 1, 2, 3, 4, 5]);
  });

  it('switches to Stableford points in a casual round', async () => {
    addMockScore('round-2', 1, { strokes: 3 });
    scoreRecords.cardOverrides['round-2'] = { playingHandicap: 0 };
    await renderRound({ tab: 'Scorecard' });

    await pressTexts('Points');

    expect(await screen.findByLabelText(/^Total.*Sam Okafor: 3, pts/)).toBeOnTheScreen();
  });
});

describe('the card of an event', () => {
  function renderEventCard(event = {}) {
    scoreRecords.event = {
      ...DEFAULT_EVENT_OPTIONS,
      name: 'Medal',
      format: 'stroke',
      rankingBasis: 'net',
      ...event,
    };
    return renderRound({ tab: 'Scorecard' });
  }

  it('shows a pick-up in stroke play as a no-return', async () => {
    addMockScore('round-1', 1, { strokes: 'picked_up' });

    await renderEventCard();

    expect(await screen.findByLabelText(/^Total. You: NR/)).toBeOnTheScreen();
  });

  it('can be confirmed without signal after the last hole', async () => {
    addMockScore('round-1', 18, { strokes: 5 });
    await renderEventCard();
    await act(async () => setOffline());

    await pressTexts('Confirm card', 'Confirm');

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm card')).toBeNull();
  });

  it('takes a contest entry without signal, and shows it as the best', async () => {
    setDistanceUnit('meters');
    await renderEventCard({ contests: [{ holeNumber: 1, type: 'nearest_pin', bestMeters: 3 }] });
    await act(async () => setOffline());
    await pressTexts('Score', 'Enter');

    await fireEventAsync.changeText(await screen.findByLabelText('Sam Okafor'), '2.4');
    await pressTexts('Save');

    expect(await screen.findByText('Sam Okafor: best so far, 2.40 m')).toBeOnTheScreen();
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
