import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { http, HttpResponse } from 'msw';

import { getSessionUserId } from '@/stores/sessionStore';

import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import { applyMockInputs, flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { marshallingRecords } from '../../../dev/mock-server/handlers/duty/marshalling';
import { addMockMessage, messageRecords } from '../../../dev/mock-server/handlers/duty/messages';
import { addMockScore, getMockEntry } from '../../../dev/mock-server/handlers/flights/scores';
import { mockServer } from '../../../dev/mock-server/server';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import {
  advanceClock,
  createPhone,
  listScoredHoles,
  playHole,
  restartPhone,
  restoreConnection,
  startPhone,
  TEE_TIME,
} from '../../../test/support/flightScenario';
import { signIn } from '../../../test/support/testServices';
import { removeUserValues } from '../storage/storage';
import { callForHelp, cancelHelpCall, findQueuedHelpCall } from './actions/helpActions';

let phone;

beforeEach(async () => {
  phone = await startPhone();
  setOffline();
});

function listHoleEntries({ holeLogs }) {
  return holeLogs.map(({ holeNumber, enteredAt }) => ({
    holeNumber,
    minute: (enteredAt - TEE_TIME) / MS_PER_MINUTE,
  }));
}

describe('a call for help', () => {
  beforeEach(() => callForHelp(phone.client, { reason: 'cart', position: null }));

  it('is delivered after a restart', async () => {
    phone = await restartPhone(phone);

    await restoreConnection(phone);

    expect(marshallingRecords.ownCall.reason).toBe('cart');
  });

  it('is not delivered once it is cancelled', async () => {
    await cancelHelpCall(phone.client, findQueuedHelpCall(phone.getState()).callId);

    expect(phone.getState().queuedOperations).toMatchObject([{ type: 'cancel_help_call' }]);
  });
});

it('keeps the start of a measured shot across a restart', async () => {
  await phone.setShotStart({ lat: 52, lng: 5 });

  phone = await restartPhone(phone);

  expect(phone.getState().cachedFlight.shotStart).toEqual({ lat: 52, lng: 5 });
});

describe('scores', () => {
  it('delivers 18 holes scored offline once each, across a restart', async () => {
    for (const holeNumber of range(1, 10)) await phone.saveStrokes(holeNumber, 5);
    phone = await restartPhone(phone);
    for (const holeNumber of range(10, 19)) await phone.saveStrokes(holeNumber, 4);

    await restoreConnection(phone);
    phone = await restartPhone(phone);
    await phone.client.synchronizeFlight();

    expect(listScoredHoles()).toEqual(range(1, 19));
  });

  it("lets an older offline edit lose to a partner's newer edit", async () => {
    await phone.saveStrokes(3, 5);
    advanceClock(MS_PER_MINUTE);
    addMockScore('round-1', 3, { strokes: 6 });
    advanceClock(MS_PER_MINUTE);

    await restoreConnection(phone);

    expect(listScoredHoles()).toEqual([3, 3]);
    expect(getMockEntry('round-1', 3).strokes).toBe(6);
    expect(phone.getState().cachedFlight.scorecard.players[0].entries[0].strokes).toBe(6);
  });

  it('moves a refused entry to the dead letters and sends those behind it', async () => {
    for (const holeNumber of [1, 2, 3]) await phone.saveStrokes(holeNumber, 5);
    failRoute('put', '/rounds/round-1/scores/2', 409, 'score_locked');

    await restoreConnection(phone);
    phone = await restartPhone(phone);

    expect(listScoredHoles()).toEqual([1, 3]);
    expect(phone.getState()).toMatchObject({
      queuedOperations: [],
      deadLetters: [{ holeNumber: 2, rejection: { code: 'score_locked' } }],
    });
  });

  it('lists a score that arrived after its event closed', async () => {
    await phone.saveStrokes(1, 5);
    mockServer.use(
      http.put('*/scores/1', () =>
        HttpResponse.json({ entry: getMockEntry('round-1', 1), isLate: true }),
      ),
    );

    await restoreConnection(phone);

    expect(phone.getState().deadLetters).toMatchObject([{ rejection: 'late_score' }]);
  });

  it('clears a late score from the list once the organiser has applied it', async () => {
    await phone.saveStrokes(1, 5);
    const lateResponse = () =>
      HttpResponse.json({ entry: getMockEntry('round-1', 1), isLate: true });
    mockServer.use(http.put('*/scores/1', lateResponse));
    await restoreConnection(phone);
    mockServer.resetHandlers();

    await phone.client.synchronizeFlight();

    expect(phone.getState()).toMatchObject({ queuedOperations: [], deadLetters: [] });
  });

  it('rejects 16 strokes without queueing them', async () => {
    await expect(phone.saveStrokes(1, 16)).rejects.toThrow('Enter 1 to 15 strokes');

    expect(phone.getState().queuedOperations).toEqual([]);
  });

  it('does not show an edit that could not be written to disk', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

    await expect(phone.saveStrokes(1, 5)).rejects.toThrow('disk full');

    expect(phone.getState().queuedOperations).toEqual([]);
  });
});

describe('progress', () => {
  it('resumes with the right hole log after 25 minutes without signal', async () => {
    await playHole(phone, 1);
    await restoreConnection(phone);
    setOffline();
    await playHole(phone, 2);
    await playHole(phone, 3);
    const { progress: timedOutProgress } = applyMockInputs([
      { type: 'check_timeout', at: Date.now() },
    ]);

    await restoreConnection(phone);

    expect(timedOutProgress.status).toBe('abandoned');
    expect(flightRecords.flight.progress.status).toBe('playing');
    expect(listHoleEntries(flightRecords.flight.progress)).toEqual([
      { holeNumber: 1, minute: 0 },
      { holeNumber: 2, minute: 12.5 },
      { holeNumber: 3, minute: 25 },
    ]);
  });

  it('opens on the detected hole after a cold start without signal', async () => {
    await playHole(phone, 1);
    await playHole(phone, 2);

    phone = await restartPhone(phone);

    expect(phone.getState().activeFlight).toMatchObject({
      course: { name: 'Heron Lakes' },
      currentHole: { number: 2 },
    });
  });

  it("replaces its own result with the server's once the outbox is empty", async () => {
    await phone.setHole(2);
    advanceClock(MS_PER_MINUTE);
    applyMockInputs([{ type: 'set_hole', holeNumber: 5, at: Date.now() }]);

    await restoreConnection(phone);

    expect(phone.getState().activeFlight.currentHole.number).toBe(5);
  });

  it('keeps its own result while a hole change is unsent', async () => {
    await phone.setHole(2);

    await phone.updateFlight(applyMockInputs([]));

    expect(phone.getState().activeFlight.currentHole.number).toBe(2);
  });

  it('undoes a hole change that the server refuses', async () => {
    await phone.setHole(2);
    failRoute('post', '/flights/:flightId/commands', 409, 'flight_not_live');

    await restoreConnection(phone);

    expect(phone.getState().activeFlight.currentHole.number).toBe(1);
  });

  it('moves to the next hole on accepting a skip request', async () => {
    await phone.teeOff();
    advanceClock(MS_PER_MINUTE);

    await phone.answerSkipRequest(addMockMessage({ skipHoleNumber: 1 }), 'accepted');

    expect(phone.getState().activeFlight.currentHole.number).toBe(2);
  });

  it('keeps a skipped hole on the card after the answer is sent', async () => {
    await phone.answerSkipRequest(addMockMessage({ skipHoleNumber: 1 }), 'accepted');
    failRoute('get', '/flights/flight-1/scorecard', 503, 'database_unavailable');

    await restoreConnection(phone);

    expect(phone.getState().cachedFlight.scorecard.players[0].entries).toMatchObject([
      { holeNumber: 1, status: 'skipped' },
    ]);
  });

  it('sends a finish and a reply with their own times after the round is closed', async () => {
    await phone.sendReply('On our way');
    await phone.finishFlight();
    await phone.closeFlight();
    advanceClock(MS_PER_HOUR);

    await restoreConnection(phone);

    expect(flightRecords.commands).toMatchObject([{ type: 'finish', at: TEE_TIME }]);
    expect(messageRecords.messages).toMatchObject([{ body: 'On our way', sentAt: TEE_TIME }]);
  });
});

describe('users', () => {
  it("shows and sends nothing of the first user's to a second user", async () => {
    await phone.saveStrokes(1, 5);
    await phone.client.sender.flushOutbox();
    await phone.session.endSession();
    flightRecords.isActive = false;

    await signIn(phone, { ...accountRecords.user, id: 'user-2' }, 'token-2');
    phone = await createPhone(phone);
    await restoreConnection(phone);

    expect(phone.getState()).toMatchObject({
      cachedFlight: null,
      activeFlight: null,
      queuedOperations: [],
    });
    expect(listScoredHoles()).toEqual([]);
  });

  it('keeps the outbox through a 401 and sends it after the next sign-in', async () => {
    await phone.saveStrokes(1, 5);
    failRoute('put', '/rounds/round-1/scores/1', 401, 'unauthenticated');
    await restoreConnection(phone);
    await waitFor(() => expect(getSessionUserId()).toBeUndefined());
    mockServer.resetHandlers();

    await signIn(phone);

    await waitFor(() => expect(listScoredHoles()).toEqual([1]));
  });

  it("writes nothing after the user's storage was cleared", async () => {
    const [card] = phone.getState().cachedFlight.scorecard.players;
    await phone.session.endSession();
    await removeUserValues('user-1');

    await phone.saveScore('flight-1', card, 1, { strokes: 5 });

    expect(await AsyncStorage.getAllKeys()).toEqual(['clock']);
  });
});

it('queues a score with the first hole of its card', async () => {
  const [card] = phone.getState().cachedFlight.scorecard.players;

  await phone.saveScore('flight-1', card, 2, { strokes: 5 });

  expect(phone.getState().queuedOperations).toMatchObject([{ holeNumber: 2, firstHoleNumber: 1 }]);
});
