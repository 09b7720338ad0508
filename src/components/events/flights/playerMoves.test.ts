import { planMove, planSwap, planUndo } from './playerMoves';

function createPlayer(id, flightId) {
  return { id, name: id, flightId, status: 'active', accountName: null, hasScores: false };
}

const ANN = createPlayer('Ann', 'first');
const BEN = createPlayer('Ben', 'second');
const SUBSTITUTE = createPlayer('Cat', null);

describe('planSwap', () => {
  it('exchanges the flights of two players', () => {
    expect(planSwap(ANN, BEN).assignments).toEqual([
      { participantId: 'Ann', flightId: 'second' },
      { participantId: 'Ben', flightId: 'first' },
    ]);
  });

  it('takes a replaced player without scores out of the flight', () => {
    expect(planSwap(SUBSTITUTE, ANN).assignments).toEqual([
      { participantId: 'Cat', flightId: 'first' },
      { participantId: 'Ann', flightId: null },
    ]);
  });

  it('withdraws a replaced player who has scores, after a confirmation', () => {
    expect(planSwap({ ...ANN, hasScores: true }, SUBSTITUTE)).toMatchObject({
      assignments: [{ participantId: 'Cat', flightId: 'first' }],
      withdrawnParticipantId: 'Ann',
      confirmation: { title: 'Replace Ann?' },
    });
  });

  it('keeps the status of a replaced player who was disqualified', () => {
    const player = { ...ANN, hasScores: true, status: 'disqualified' };

    expect(planSwap(player, SUBSTITUTE).withdrawnParticipantId).toBeUndefined();
  });
});

describe('planMove', () => {
  it('asks before it takes a player who joined in the app out of their flight', () => {
    expect(planMove({ ...ANN, accountName: 'Ann' }, null).confirmation.title).toBe(
      'Take Ann out of the flight?',
    );
  });
});

describe('planUndo', () => {
  it('returns only the moved players to their previous flights', () => {
    expect(planUndo(planMove(ANN, 'second'), [ANN, BEN])).toEqual({
      assignments: [{ participantId: 'Ann', flightId: 'first' }],
    });
  });
});
