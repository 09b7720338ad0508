import { MS_PER_HOUR } from '@fairpace/domain';
import { range } from 'es-toolkit';

import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { mockServer } from '../../../../dev/mock-server/server';
import { failRoute, setOffline } from '../../../../test/support/mockApi';
import {
  advanceClock,
  listScoredHoles,
  listUploadedFixes,
  playHole,
  restoreConnection,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';

let phone;

beforeEach(async () => {
  phone = await startPhone();
  setOffline();
});

async function repeatAttempts() {
  await restoreConnection(phone);
  await Promise.all(range(20).map(() => phone.client.sender.flushOutbox()));
}

it('does not block the operations behind one that always gets a 500', async () => {
  for (const holeNumber of [1, 2]) await phone.saveStrokes(holeNumber, 5);
  failRoute('put', '/rounds/round-1/scores/1', 500, 'internal_error');

  await repeatAttempts();

  expect(listScoredHoles()).toEqual([2]);
});

it.each([
  [500, 'internal_error'],
  [503, 'database_unavailable'],
])(
  'keeps a score queued, and so on the card, through repeated %i responses',
  async (status, code) => {
    await phone.saveStrokes(1, 5);
    failRoute('put', '/rounds/round-1/scores/1', status, code);
    advanceClock(25 * MS_PER_HOUR);

    await repeatAttempts();

    expect(phone.getState()).toMatchObject({
      queuedOperations: [{ holeNumber: 1 }],
      deadLetters: [],
    });
  },
);

it("shows a marshal's correction while a score keeps failing", async () => {
  await phone.saveStrokes(1, 5);
  failRoute('put', '/rounds/round-1/scores/1', 500, 'internal_error');
  applyMockInputs([{ type: 'set_hole', holeNumber: 5, at: TEE_TIME }]);

  await restoreConnection(phone);

  expect(phone.getState().activeFlight.currentHole.number).toBe(5);
});

it('delivers the failed score once the server is repaired', async () => {
  await phone.saveStrokes(1, 5);
  failRoute('put', '/rounds/round-1/scores/1', 500, 'internal_error');
  await repeatAttempts();
  mockServer.resetHandlers();

  await phone.client.synchronizeFlight();

  expect(listScoredHoles()).toEqual([1]);
  expect(phone.getState().deadLetters).toEqual([]);
});

it('delivers a failed hole change before later ones once the server is repaired', async () => {
  await phone.setHole(2);
  failRoute('post', '/flights/flight-1/commands', 500, 'internal_error');
  await repeatAttempts();
  await phone.setHole(3);
  mockServer.resetHandlers();

  await phone.client.synchronizeFlight();

  expect(flightRecords.commands).toMatchObject([{ holeNumber: 2 }, { holeNumber: 3 }]);
});

it('delivers every failed fix once the server is repaired', async () => {
  await playHole(phone, 1);
  failRoute('post', '/fixes', 500, 'internal_error');
  await repeatAttempts();
  mockServer.resetHandlers();

  await phone.client.synchronizeFlight();

  expect(listUploadedFixes()).toHaveLength(25);
});

it("does not block a hole change behind an earlier flight's failed command", async () => {
  failRoute('post', '/flights/flight-0/commands', 500, 'internal_error');
  await phone.client.outbox.addOperation({ type: 'finish', flightId: 'flight-0', at: TEE_TIME });
  await phone.setHole(2);

  await restoreConnection(phone);

  expect(flightRecords.commands).toMatchObject([{ holeNumber: 2 }]);
});

it('moves a failing hole change to the dead letters after 24 hours', async () => {
  await phone.setHole(2);
  failRoute('post', '/flights/flight-1/commands', 500, 'internal_error');
  advanceClock(25 * MS_PER_HOUR);

  await restoreConnection(phone);

  expect(phone.getState()).toMatchObject({
    queuedOperations: [],
    deadLetters: [{ type: 'set_hole' }],
  });
});
