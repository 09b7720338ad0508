import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { http } from 'msw';

import { MOCK_API_URL } from '../../../../dev/mock-server/createHandler';
import { applyMockInputs } from '../../../../dev/mock-server/handlers/flights/flights';
import {
  addMockScore,
  getMockEntry,
  scoreRecords,
} from '../../../../dev/mock-server/handlers/flights/scores';
import { mockServer } from '../../../../dev/mock-server/server';
import { renderRound } from '../../../../test/support/renderApp';

async function pressLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

function getOption(groupLabel, label) {
  return within(screen.getByLabelText(groupLabel)).getByLabelText(label);
}

async function openSheet(holeNumber = 1) {
  const services = await renderRound({ tab: 'Scorecard' });
  await pressLabel(new RegExp(`^Hole ${holeNumber},`));
  return services;
}

describe('the score sheet', () => {
  it('saves each player with one tap', async () => {
    await openSheet();

    await pressLabel(/^4, /);
    await pressLabel(/^6, /);

    await waitFor(() => expect(getMockEntry('round-2', 1).strokes).toBe(6));
    expect(getMockEntry('round-1', 1).strokes).toBe(4);
  });

  it("shows every player's score while the server has answered none", async () => {
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    mockServer.use(http.put(`${MOCK_API_URL}/rounds/:roundId/scores/:holeNumber`, () => release));
    await openSheet();

    await pressLabel(/^4, /);
    await pressLabel(/^6, /);

    expect(await screen.findByLabelText('You: 4 strokes')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Sam Okafor: 6 strokes')).toBeOnTheScreen();
    expect(scoreRecords.edits).toEqual([]);
    releaseRequests();
    await waitFor(() => expect(scoreRecords.edits).toHaveLength(2));
  });

  it('confirms a tap with haptics', async () => {
    const { feedback } = await openSheet();

    await pressLabel(/^4, /);

    expect(feedback.confirmSelection).toHaveBeenCalledTimes(1);
  });

  it('gives details to the player just scored while the strokes advance', async () => {
    await openSheet();

    await pressLabel(/^5, /);
    await fireEventAsync.press(getOption('Fairway', 'Left'));
    await fireEventAsync.press(getOption('Putts', '2'));
    await fireEventAsync.press(getOption('Penalties', '1'));
    await pressLabel(/^4, /);

    await waitFor(() =>
      expect(getMockEntry('round-2', 1)).toMatchObject({ strokes: 4, putts: null }),
    );
    expect(getMockEntry('round-1', 1)).toMatchObject({
      strokes: 5,
      fairway: 'left',
      putts: 2,
      penalties: 1,
    });
  });

  it('records 15 strokes', async () => {
    await openSheet();

    await pressLabel('10+, More');
    await pressLabel(/^15, /);

    expect(await screen.findByLabelText('You: 15 strokes')).toBeOnTheScreen();
  });

  it('counts a pick-up as net double bogey', async () => {
    await openSheet();

    await pressLabel('Picked up');

    expect(await screen.findByLabelText('You: picked up, counts 7')).toBeOnTheScreen();
  });

  it('clears the score just entered and returns to its player', async () => {
    await openSheet();
    await pressLabel(/^4, /);

    await pressLabel('Clear');

    expect(await screen.findByLabelText('You: no score')).toBeChecked();
  });

  it('offers no strokes once everyone has a score', async () => {
    addMockScore('round-2', 1, { strokes: 5 });
    await openSheet();

    await pressLabel(/^4, /);

    expect(await screen.findByText('Everyone has a score')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^6, /)).toBeNull();
  });

  it('undoes the replacement of a chosen score', async () => {
    addMockScore('round-2', 1, { strokes: 5 });
    await openSheet();
    await pressLabel('Sam Okafor: 5 strokes');
    await pressLabel(/^7, /);
    await screen.findByLabelText('Sam Okafor: 7 strokes');

    await pressLabel('Undo');

    expect(await screen.findByLabelText('Sam Okafor: 5 strokes')).toBeOnTheScreen();
  });

  it.each([
    [150, 'no score'],
    [300, '4 strokes'],
  ])('gives the next player, after a second tap in %d ms, %s', async (intervalMs, expected) => {
    await openSheet();
    const startMs = intervalMs * 1000;

    for (const timeStamp of [startMs, startMs + intervalMs])
      await fireEventAsync.press(await screen.findByLabelText(/^4, /), {
        timeStamp,
        nativeEvent: { pageX: 9, pageY: 9 },
      });

    await screen.findByLabelText('You: 4 strokes');
    expect(await screen.findByLabelText(`Sam Okafor: ${expected}`)).toBeOnTheScreen();
  });

  it('disables putts above the strokes', async () => {
    await openSheet(3);

    await pressLabel(/^2, /);

    expect(getOption('Putts', '2')).toBeEnabled();
    expect(getOption('Putts', '3')).toBeDisabled();
  });

  it('makes a detail unrecorded on a second tap', async () => {
    addMockScore('round-1', 1, { fairway: 'hit' });
    await openSheet();

    await fireEventAsync.press(getOption('Fairway', 'Hit'));

    await waitFor(() => expect(getMockEntry('round-1', 1).fairway).toBeNull());
  });

  it('opens on the unscored hole just played', async () => {
    applyMockInputs([
      { type: 'tee_off', at: Date.now() - 1000 },
      { type: 'set_hole', holeNumber: 2, at: Date.now() },
    ]);
    await renderRound({ tab: 'Scorecard' });

    await pressLabel('Score');

    expect(await screen.findByText('Hole 1 · Par 4')).toBeOnTheScreen();
  });

  it('offers no strokes on a closed card', async () => {
    scoreRecords.editDeadline = Date.now() - 60_000;

    await openSheet();

    expect(await screen.findByText('This card is closed')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^4, /)).toBeNull();
  });

  it('says so when the phone cannot store a score', async () => {
    await openSheet();
    const multiSet = AsyncStorage.multiSet.getMockImplementation();
    // The round's cache is written in the background, so the failure is selected by its key.
    const failOutboxWrite = (pairs) =>
      pairs.some(([key]) => key.includes(':outbox:'))
        ? Promise.reject(new Error('SQLITE_FULL'))
        : multiSet(pairs);

    await AsyncStorage.multiSet.withImplementation(failOutboxWrite, async () => {
      await pressLabel(/^4, /);

      expect(await screen.findByText('That score was not saved')).toBeOnTheScreen();
      expect(screen.getByLabelText('You: no score')).toBeChecked();
    });
  });
});

describe('after the last score of a hole', () => {
  async function scoreLastPlayer() {
    addMockScore('round-2', 2, { strokes: 5 });
    await openSheet(2);
    const strokesKey = await screen.findByLabelText(/^4, /);
    // Storage, the mock server and `act` need these to run.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await fireEventAsync.press(strokesKey);
  }

  afterEach(() => jest.useRealTimers());

  it('closes the sheet in 3 seconds', async () => {
    await scoreLastPlayer();

    await act(async () => jest.advanceTimersByTime(3000));

    expect(screen.queryByLabelText('Done')).toBeNull();
  });

  it('keeps the sheet open once a detail is tapped', async () => {
    await scoreLastPlayer();

    await fireEventAsync.press(getOption('Putts', '2'));
    await act(async () => jest.advanceTimersByTime(3000));

    expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  });

  it('keeps the sheet open for a player who records putts', async () => {
    addMockScore('round-1', 1, { strokes: 4, putts: 2 });
    await scoreLastPlayer();

    await act(async () => jest.advanceTimersByTime(3000));

    expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  });
});
