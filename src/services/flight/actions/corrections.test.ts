import { calculateDeltaMinutes, MS_PER_MINUTE } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { setOffline } from '../../../../test/support/mockApi';
import {
  advanceClock,
  playHole,
  restartPhone,
  restoreConnection,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';

let phone;

beforeEach(async () => {
  phone = await startPhone();
});

function getCurrentHoleNumber() {
  return phone.getState().activeFlight.currentHole.number;
}

describe('a hole change made by mistake', () => {
  let holeLogs;

  beforeEach(async () => {
    for (const holeNumber of range(1, 5)) await playHole(phone, holeNumber);
    await phone.client.synchronizeFlight();
    ({ holeLogs } = phone.getState().progress);
  });

  it('is undone on the server after it was sent', async () => {
    const undo = await phone.setHole(1);
    await phone.client.synchronizeFlight();
    advanceClock(MS_PER_MINUTE);

    await phone.undoCommand(undo);
    await phone.client.synchronizeFlight();

    expect(flightRecords.flight.progress.holeLogs).toEqual(holeLogs);
    expect(phone.getState().progress.holeLogs).toEqual(holeLogs);
  });

  it('is undone on the screen without a signal, also after a restart', async () => {
    setOffline();
    const undo = await phone.setHole(1);
    advanceClock(MS_PER_MINUTE);

    await phone.undoCommand(undo);
    phone = await restartPhone(phone);

    expect(phone.getState().progress.holeLogs).toEqual(holeLogs);
  });

  it('can be undone from the moment it is queued until its undo is', async () => {
    const listedIds = [];
    const recordId = () => listedIds.push(phone.getState().activeFlight.undoableMoveId);
    setOffline();

    const undo = await phone.setHole(1);
    recordId();
    await restoreConnection(phone);
    recordId();
    await phone.undoCommand(undo);
    recordId();

    expect(listedIds).toEqual([undo.commandId, undo.commandId, null]);
  });
});

it('goes back to waiting without a signal', async () => {
  await phone.teeOff();
  setOffline();
  advanceClock(MS_PER_MINUTE);

  await phone.returnToWaiting();
  const offlineStatus = phone.getState().progress.status;
  await restoreConnection(phone);

  expect([offlineStatus, flightRecords.flight.progress.status]).toEqual(['waiting', 'waiting']);
});

it('follows the scores of a flight without a position, also offline', async () => {
  setOffline();

  for (const holeNumber of range(1, 19)) {
    advanceClock((240 / 18) * MS_PER_MINUTE);
    await phone.saveStrokes(holeNumber, 5);
  }
  await phone.finishFlight();

  const { holeLogs, finishedAt } = phone.getState().progress;
  const parMinutes = holeLogs.reduce((sum, { parTimeMin }) => sum + parTimeMin, 0);
  expect(holeLogs).toHaveLength(18);
  expect(calculateDeltaMinutes(holeLogs, [], finishedAt)).toBeCloseTo(240 - parMinutes);
});

describe('a flight that plays from the 10th with "Start on" left at 1', () => {
  beforeEach(() => playHole(phone, 10));

  it('is offered the 10th', () => {
    expect(phone.getState().startHoleOffer).toEqual({ holeNumber: 10, startedAt: TEE_TIME });
  });

  it('plays the 10th from its real start after accepting', async () => {
    await phone.acceptStartHole(phone.getState().startHoleOffer);
    await phone.client.synchronizeFlight();

    expect(getCurrentHoleNumber()).toBe(10);
    expect(flightRecords.flight.progress.holeLogs).toMatchObject([
      { holeNumber: 10, enteredAt: TEE_TIME },
    ]);
    expect(phone.getState().cachedFlight.scorecard.players[0].holes[0].number).toBe(10);
  });

  it('keeps the offer when accepting fails without a signal', async () => {
    setOffline();

    await expect(phone.acceptStartHole(phone.getState().startHoleOffer)).rejects.toThrow();

    expect(phone.getState().startHoleOffer).not.toBeNull();
  });

  it('is not asked again after declining', async () => {
    phone.declineStartHole();

    await playHole(phone, 10);

    expect(phone.getState().startHoleOffer).toBeNull();
  });
});
