import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCard as createRoundCard } from '../../test/cards.ts';
import { scoreCompetitor } from './competitorScore.ts';
import { DEFAULT_EVENT_OPTIONS } from './eventFields.ts';
import { rankCompetitors } from './ranking.ts';
import { EVENT_FORMATS, PARTICIPANT_STATUSES, RANKING_BASES } from './types.ts';

const GROSS = { ...DEFAULT_EVENT_OPTIONS, format: 'stroke', rankingBasis: 'gross', status: 'live' };
const NET = { ...GROSS, rankingBasis: 'net' };
const STABLEFORD = { ...NET, format: 'stableford' };
const FAIRWAY = { ...GROSS, format: 'fairway' };

/** A card of par 4s, with pars except on the holes in `strokesByHole`. */
function createCard(
  playerNumber,
  strokesByHole = {},
  { status = 'active', playingHandicap = 0, ...options } = {},
) {
  return {
    playerNumber,
    status,
    playingHandicap,
    card: createRoundCard(strokesByHole, { playingHandicap, ...options }),
  };
}

function rankCards(cards, rules) {
  return rankCompetitors(
    cards.map((player) => ({ ...player, score: scoreCompetitor([player.card], rules) })),
    rules,
  );
}

function listPositions(cards, rules) {
  return rankCards(cards, rules).map(
    (card) => `${card.isTied ? 'T' : ''}${card.position ?? '-'} #${card.playerNumber}`,
  );
}

describe('stroke play', () => {
  it('ranks cards in play by score to par', () => {
    const cards = [createCard(1, { 1: 5 }, { thru: 2 }), createCard(2, { 1: 3 }, { thru: 12 })];

    expect(listPositions(cards, GROSS)).toEqual(['1 #2', '2 #1']);
  });

  it('ranks a net event by net score', () => {
    const cards = [createCard(1), createCard(2, { 1: 9 }, { playingHandicap: 6 })];

    expect(listPositions(cards, NET)).toEqual(['1 #2', '2 #1']);
  });

  it('skips the positions that a tie covers', () => {
    const cards = [createCard(1, { 1: 3 }), createCard(2), createCard(3), createCard(4, { 1: 5 })];

    expect(listPositions(cards, GROSS)).toEqual(['1 #1', 'T2 #2', 'T2 #3', '4 #4']);
  });
});

describe('a pick-up', () => {
  const cards = [createCard(1, { 1: 'picked_up' }), createCard(2, { 1: 8 })];

  it('makes a stroke play card an unranked no-return', () => {
    expect(rankCards(cards, GROSS)).toMatchObject([
      { playerNumber: 2, position: 1 },
      { playerNumber: 1, position: null, value: null },
    ]);
  });

  it('counts as net double bogey under Maximum Score', () => {
    expect(rankCards(cards, { ...GROSS, isMaximumScore: true })[0]).toMatchObject({
      playerNumber: 1,
      value: 2,
    });
  });
});

describe('Stableford', () => {
  it('ranks by points, so that a lost hole costs only two', () => {
    const cards = [createCard(1, { 1: 5, 2: 5, 3: 5 }), createCard(2, { 1: 12 })];

    expect(rankCards(cards, STABLEFORD)).toMatchObject([
      { playerNumber: 2, value: 34 },
      { playerNumber: 1, value: 33 },
    ]);
  });

  it('breaks a tie on the points of the last nine', () => {
    const cards = [createCard(1, { 18: 'picked_up' }), createCard(2, { 1: 'picked_up' })];

    expect(listPositions(cards, STABLEFORD)).toEqual(['1 #2', '2 #1']);
  });

  it('ranks an incomplete card in a closed event, with no points for its missing holes', () => {
    const cards = [createCard(1, {}, { thru: 17 }), createCard(2, { 1: 6 })];

    expect(listPositions(cards, { ...STABLEFORD, status: 'closed' })).toEqual(['1 #2', '2 #1']);
  });
});

describe('countback', () => {
  it('gives way to shared positions when it is turned off', () => {
    const cards = [createCard(1), createCard(2, { 1: 5, 18: 3 })];

    expect(listPositions(cards, { ...GROSS, isCountbackEnabled: false })).toEqual([
      'T1 #1',
      'T1 #2',
    ]);
  });

  it.each([
    ['10-18', { 9: 5, 10: 2, 18: 5 }],
    ['13-18', { 12: 5, 13: 2, 18: 5 }],
    ['16-18', { 15: 5, 16: 2, 18: 5 }],
    ['18', { 17: 5, 18: 3 }],
  ])('breaks a tie on holes %s', (_holes, winnerStrokes) => {
    const cards = [createCard(1), createCard(2, winnerStrokes)];

    expect(rankCards(cards, GROSS)).toMatchObject([
      { playerNumber: 2, position: 1, isDecidedByCountback: true },
      { playerNumber: 1, position: 2, isDecidedByCountback: true },
    ]);
  });

  it('uses hole numbers and not the playing order', () => {
    const card = createCard(2, { 9: 5, 10: 3 });
    const holes = [...card.card.holes.slice(9), ...card.card.holes.slice(0, 9)];

    expect(
      listPositions([createCard(1), { ...card, card: { ...card.card, holes } }], GROSS),
    ).toEqual(['1 #2', '2 #1']);
  });

  it('deducts half the handicap from the last nine without rounding', () => {
    const cards = [
      createCard(1, { 17: 5, 18: 3 }, { playingHandicap: 9 }),
      createCard(2, { 1: 5 }, { playingHandicap: 10 }),
    ];

    expect(listPositions(cards, NET)).toEqual(['1 #2', '2 #1']);
  });

  it('keeps a tie when 1/2, 1/3, 1/6 and 1/18 of the handicap make every segment equal', () => {
    const bogeys = Array(19).fill(5);
    const cards = [createCard(1), createCard(2, bogeys, { playingHandicap: 18 })];

    expect(listPositions(cards, NET)).toEqual(['T1 #1', 'T1 #2']);
  });

  it('ignores the handicap in a gross event', () => {
    const cards = [createCard(1), createCard(2, {}, { playingHandicap: 18 })];

    expect(listPositions(cards, GROSS)).toEqual(['T1 #1', 'T1 #2']);
  });

  it('starts with the last six holes on a nine-hole course', () => {
    const nineHoles = { thru: 9, holeCount: 9 };
    const cards = [createCard(1, {}, nineHoles), createCard(2, { 3: 5, 4: 2, 9: 5 }, nineHoles)];

    expect(listPositions(cards, GROSS)).toEqual(['1 #2', '2 #1']);
  });

  it('waits while a tied card is in play', () => {
    const cards = [createCard(1, {}, { thru: 9 }), createCard(2), createCard(3, { 1: 5, 18: 3 })];

    expect(listPositions(cards, GROSS)).toEqual(['T1 #2', 'T1 #3', 'T1 #1']);
  });
});

describe('fairway challenge', () => {
  it('ranks by points, then by gross score to par', () => {
    const cards = [
      createCard(1, { 1: 2 }, { fairwayPoints: 6 }),
      createCard(2, { 1: 6 }, { fairwayPoints: 7, playingHandicap: 20 }),
      createCard(3, { 1: 5 }, { fairwayPoints: 7 }),
    ];

    expect(listPositions(cards, { ...FAIRWAY, rankingBasis: 'net' })).toEqual([
      '1 #3',
      '2 #2',
      '3 #1',
    ]);
  });

  it('ranks a point that is recorded before any strokes', () => {
    const cards = [
      createCard(1, {}, { thru: 1 }),
      createCard(2, {}, { thru: 0, fairwayPoints: 1 }),
    ];

    expect(listPositions(cards, FAIRWAY)).toEqual(['1 #2', '2 #1']);
  });

  it('uses no countback', () => {
    const cards = [createCard(1), createCard(2, { 1: 5, 18: 3 })];

    expect(listPositions(cards, FAIRWAY)).toEqual(['T1 #1', 'T1 #2']);
  });
});

describe('unranked cards', () => {
  it('lists cards without scores, then withdrawn, disqualified and no-show players, last', () => {
    const cards = [
      createCard(1, {}, { status: 'no_show', thru: 0 }),
      createCard(2, { 1: 1 }, { status: 'disqualified' }),
      createCard(3, { 1: 1 }, { status: 'withdrawn', thru: 4 }),
      createCard(4, {}, { thru: 0 }),
      createCard(5, { 1: 9 }),
    ];

    expect(listPositions(cards, GROSS)).toEqual(['1 #5', '- #4', '- #3', '- #2', '- #1']);
  });

  it.each([GROSS, NET, FAIRWAY])(
    'does not rank an incomplete card in a closed $format $rankingBasis event',
    (rules) => {
      const cards = [createCard(1, { 1: 1 }, { thru: 17, fairwayPoints: 13 }), createCard(2)];

      expect(listPositions(cards, { ...rules, status: 'closed' })).toEqual(['1 #2', '- #1']);
    },
  );
});

it('gives the same leaderboard for every input order', () => {
  const cardArguments = fc.tuple(
    fc.dictionary(fc.constantFrom('1', '10', '13', '18'), fc.integer({ min: 3, max: 5 })),
    fc.record({
      thru: fc.constantFrom(0, 9, 18, 18, 18),
      status: fc.constantFrom('active', 'active', 'active', ...PARTICIPANT_STATUSES),
      playingHandicap: fc.nat(2),
      fairwayPoints: fc.nat(2),
    }),
  );
  const permutations = fc
    .array(cardArguments, { minLength: 5, maxLength: 30 })
    .map((list) => list.map((values, index) => createCard(index + 1, ...values)))
    .chain((cards) =>
      fc.tuple(fc.constant(cards), fc.shuffledSubarray(cards, { minLength: cards.length })),
    );
  const anyRules = fc.record({
    fourBallScoringMethod: fc.constantFrom('points', 'strokes'),
    isCountbackEnabled: fc.boolean(),
    format: fc.constantFrom(...EVENT_FORMATS),
    rankingBasis: fc.constantFrom(...RANKING_BASES),
    status: fc.constantFrom('live', 'closed'),
  });

  fc.assert(
    fc.property(permutations, anyRules, ([cards, shuffledCards], rules) => {
      expect(listPositions(shuffledCards, rules)).toEqual(listPositions(cards, rules));
    }),
    { seed: 5 },
  );
});
