import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createCard } from '../../test/cards.ts';
import { listHoleScores } from '../scoring/index.ts';
import { DEFAULT_EVENT_OPTIONS } from './eventFields.ts';
import { calculateEventResult } from './eventResult.ts';
import { allocatePrizes } from './prizes.ts';

function calculateResult(players, rules = {}) {
  const defaults = {
    status: 'active',
    team: null,
    flightId: 'a',
    handicap: 0,
    courseHandicap: null,
    gender: null,
    division: null,
    isAnonymized: false,
  };
  return calculateEventResult(
    players.map((player, index) => ({ ...defaults, playerNumber: index + 1, ...player })),
    {
      ...DEFAULT_EVENT_OPTIONS,
      format: 'stroke',
      rankingBasis: 'net',
      status: 'live',
      holeNumbers: range(1, 19),
      ...rules,
    },
  );
}

function listBoards({ boards }) {
  return boards.map(
    ({ division, basis, ranks }) =>
      `${division} ${basis}: ${ranks.map((rank) => rank.playerNumber)}`,
  );
}

it.each([
  [3, 4],
  [4, 3],
  [5, 2],
  [6, 1],
  [7, 0],
  ['picked_up', 0],
])('gives %s on a par 4 with one stroke %d points', (strokes, expected) => {
  expect(listHoleScores(createCard({ 1: strokes }, { playingHandicap: 1 }))[0].points).toBe(
    expected,
  );
});

it('takes net double bogey from the course handicap, whatever the allowance', () => {
  const card = { ...createCard({ 10: 'picked_up' }, { playingHandicap: 8 }), courseHandicap: 15 };

  expect(listHoleScores(card)[9].strokes).toBe(7);
});

describe('a four-ball side', () => {
  function scoreSide(firstStrokes, secondStrokes, rules) {
    const players = [
      { team: 'A', card: createCard({ 1: firstStrokes }, { thru: 1 }) },
      {
        team: 'A',
        card: createCard(
          { 1: secondStrokes },
          { thru: secondStrokes ? 1 : 0, playingHandicap: 36 },
        ),
      },
    ];
    return calculateResult(players, {
      format: 'four_ball',
      fourBallScoringMethod: 'strokes',
      ...rules,
    }).competitors;
  }

  it('takes the better gross and the better net score', () => {
    expect(scoreSide(4, 5)).toMatchObject([{ memberNumbers: [1, 2], gross: 4, net: 3, points: 3 }]);
  });

  it('needs only one score', () => {
    expect(scoreSide(5, null)).toMatchObject([{ thru: 1, net: 5 }]);
  });

  it('survives the pick-up of one partner', () => {
    expect(scoreSide('picked_up', 9)).toMatchObject([{ isNoReturn: false, net: 7 }]);
  });

  it('is a no-return in strokes when both pick up', () => {
    expect(scoreSide('picked_up', 'picked_up')).toMatchObject([{ isNoReturn: true }]);
  });
});

it('deducts the difference in par from the net total of a card with a higher par', () => {
  const card = createCard({}, { playingHandicap: 22 });
  const higherParCard = {
    ...card,
    holes: card.holes.map((hole) => ({ ...hole, par: hole.number <= 2 ? 5 : 4 })),
  };

  const { competitors } = calculateResult([{ card }, { card: higherParCard }]);

  expect(competitors.map(({ gross, net }) => gross - net)).toEqual([22, 24]);
});

describe('divisions', () => {
  const players = [
    {
      handicap: 12.4,
      gender: 'women',
      division: 'Seniors',
      card: createCard({}, { playingHandicap: 12 }),
    },
    { handicap: 12.5, division: 'b', card: createCard({ 1: 5 }, { playingHandicap: 14 }) },
    { handicap: 30, card: createCard({ 1: 9 }, { playingHandicap: 30 }) },
  ];

  it('ranks each handicap range net and gross from the same cards', () => {
    const result = calculateResult(players, {
      divisionRule: 'handicap',
      divisionHandicapLimits: [12.4],
    });

    expect(listBoards(result)).toEqual([
      'null net: 3,2,1',
      'Division A net: 1',
      'Division B net: 3,2',
      'null gross: 1,2,3',
      'Division A gross: 1',
      'Division B gross: 2,3',
    ]);
  });

  it.each([
    ['gender', ['Women', 'Men', 'Men']],
    ['column', ['Seniors', 'Division B', null]],
  ])('divides by %s', (divisionRule, expected) => {
    expect(
      calculateResult(players, { divisionRule }).competitors.map(({ division }) => division),
    ).toEqual(expected);
  });
});

describe('allocatePrizes', () => {
  function listWinners(boards, isOnePrizePerPlayer) {
    const prizeBoards = boards.map((rows) => ({
      prizeCount: 2,
      rows: rows.map(([playerNumber, position]) => ({ playerNumber, position })),
    }));
    return allocatePrizes(prizeBoards, isOnePrizePerPlayer).map((winners) =>
      winners.map(({ row, prizePosition }) => `${prizePosition} #${row.playerNumber}`),
    );
  }
  const boards = [
    [
      [1, 1],
      [2, 2],
      [3, 3],
      [4, 4],
    ],
    [
      [2, 1],
      [1, 2],
      [3, 3],
      [4, 4],
    ],
  ];

  it('lets a player win on each board', () => {
    expect(listWinners(boards, false)).toEqual([
      ['1 #1', '2 #2'],
      ['1 #2', '2 #1'],
    ]);
  });

  it('gives a player only their best prize, and moves the next up', () => {
    expect(listWinners(boards, true)).toEqual([
      ['1 #1', '2 #3'],
      ['1 #2', '2 #4'],
    ]);
  });

  it('lets a tie for first cover the second prize', () => {
    expect(
      listWinners(
        [
          [
            [1, 1],
            [2, 1],
            [3, 3],
          ],
        ],
        true,
      ),
    ).toEqual([['1 #1', '1 #2']]);
  });

  it('gives an unranked card nothing', () => {
    expect(
      listWinners(
        [
          [
            [1, 1],
            [2, null],
          ],
        ],
        true,
      ),
    ).toEqual([['1 #1']]);
  });
});
