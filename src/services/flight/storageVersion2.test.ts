import { flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { messageRecords } from '../../../dev/mock-server/handlers/duty/messages';
import { addMockGroup } from '../../../dev/mock-server/handlers/teeSheet/teeSheet';
import RELEASE_2_0_VALUES from '../../../test/fixtures/storage-2.0.0.json';
import RELEASE_2_1_VALUES from '../../../test/fixtures/storage-2.1.0.json';
import RELEASE_2_2_VALUES from '../../../test/fixtures/storage-2.2.0.json';
import {
  listScoredHoles,
  listUploadedFixes,
  playHole,
  restoreConnection,
} from '../../../test/support/flightScenario';
import { startPhoneWithStorage } from '../../../test/support/storedRelease';

// Each release wrote its fixture: a flight on hole 3 without a signal, with a message, a delivered
// score, and a queued hole change, fix, reply and two scores. That of 2.2.0 also has a starter's mark.

describe.each([
  ['2.0.0', RELEASE_2_0_VALUES],
  ['2.1.0', RELEASE_2_1_VALUES],
  ['2.2.0', RELEASE_2_2_VALUES],
])('the storage of release %s', (_version, storedValues) => {
  let phone;

  beforeEach(async () => {
    phone = await startPhoneWithStorage(storedValues);
  });

  it('opens the round with its hole, score and message without a signal', () => {
    expect(phone.getState()).toMatchObject({
      activeFlight: { currentHole: { number: 3 }, progress: { status: 'playing' } },
      cachedFlight: { messages: [{ id: 'message-1' }] },
    });
    expect(phone.getState().cachedFlight.scorecard.players[0].entries).toMatchObject([
      { holeNumber: 1, strokes: 5 },
    ]);
  });

  it('keeps detecting holes without a signal', async () => {
    await playHole(phone, 3);
    await playHole(phone, 4);

    expect(phone.getState().activeFlight.currentHole.number).toBe(4);
  });

  it('delivers everything that was queued', async () => {
    await restoreConnection(phone);

    expect(listScoredHoles()).toEqual([2, 3]);
    expect(flightRecords.commands).toMatchObject([{ type: 'set_hole', holeNumber: 3 }]);
    expect(listUploadedFixes()).toHaveLength(1);
    expect(messageRecords.messages).toMatchObject([{ body: 'On our way' }]);
    expect(phone.getState()).toMatchObject({ queuedOperations: [], deadLetters: [] });
  });
});

it("delivers a starter's mark that release 2.2.0 queued", async () => {
  const group = addMockGroup('Jordan Vale', 0);
  const phone = await startPhoneWithStorage(RELEASE_2_2_VALUES);

  await restoreConnection(phone);

  expect(group.absence).toBe('no_show');
});
