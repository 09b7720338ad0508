import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { drawTeamFlights } from './teamDraw.ts';
import { calculateTeamHandicap, getCompetitorStatus, groupCompetitors } from './teams.ts';

describe('calculateTeamHandicap', () => {
  it.each([
    ['foursomes', [6, 10], 50, 8],
    ['foursomes', [15, 20], 50, 18],
    ['scramble', [8, 20], 100, 6],
    ['scramble', [20, 8, 12], 100, 7],
    ['scramble', [30, 20, 12, 8], 100, 10],
  ])('gives %s of %j at %d%% a handicap of %d', (format, handicaps, allowancePercent, expected) => {
    expect(calculateTeamHandicap(handicaps, format, allowancePercent)).toBe(expected);
  });

  it('is null when no member has a handicap', () => {
    expect(calculateTeamHandicap([null, null], 'scramble', 100)).toBeNull();
  });
});

describe('groupCompetitors', () => {
  const players = [
    { playerNumber: 3, team: 'eagles', flightId: 'a' },
    { playerNumber: 1, team: 'Eagles', flightId: 'a' },
    { playerNumber: 2, team: 'Eagles', flightId: 'b' },
  ];

  function listNumbers(format) {
    return groupCompetitors(players, format).map((members) =>
      members.map((member) => member.playerNumber),
    );
  }

  it('groups the members of a team who share a flight', () => {
    expect(listNumbers('scramble')).toEqual([[1, 3], [2]]);
  });

  it('ignores teams in an individual format', () => {
    expect(listNumbers('stableford')).toEqual([[1], [2], [3]]);
  });
});

it.each([
  [['withdrawn', 'active'], 'active'],
  [['active', 'disqualified'], 'disqualified'],
  [['no_show', 'no_show'], 'no_show'],
])('gives a team of %j the status %s', (statuses, expected) => {
  expect(getCompetitorStatus(statuses.map((status) => ({ status })))).toBe(expected);
});

describe('drawTeamFlights', () => {
  function drawTeams(teams, options) {
    const flights = drawTeamFlights(
      teams.map((team, index) => ({ index, team })),
      {
        event: { format: 'four_ball' },
        order: 'name',
        startType: 'one_tee',
        firstTeeTime: 0,
        intervalMinutes: 10,
        flightSize: 4,
        holes: range(1, 19).map((number) => ({ number, par: 4 })),
        ...options,
      },
    );
    return flights.map(({ players }) => players.map(({ index, team }) => `${index}:${team}`));
  }

  it('keeps a listed team together and numbers the new ones after it', () => {
    expect(drawTeams(['7', null, null, '7'])).toEqual([['0:7', '3:7', '1:8', '2:8']]);
  });

  it('pairs the lowest handicap with the highest', () => {
    expect(drawTeams([null, null, null, null], { order: 'handicap' })).toEqual([
      ['0:1', '3:1', '1:2', '2:2'],
    ]);
  });

  it('gives each scramble team of three its own flight of up to four', () => {
    const flights = drawTeams(Array(6).fill(null), { event: { format: 'scramble' }, teamSize: 3 });

    expect(flights).toEqual([
      ['0:1', '1:1', '2:1'],
      ['3:2', '4:2', '5:2'],
    ]);
  });
});
