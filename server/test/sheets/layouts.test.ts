import { describe, expect, it } from 'vitest';

import { listGroups, listStarts, readContent, summarizeCsv } from '../support/sheets.ts';

it('summarises a file in time order, with null for no index', async () => {
  expect(await summarizeCsv('Name,HI,Time\nKim Dahl,,09:00\nLee Novak,12.4,08:00')).toEqual({
    groups: [
      { teeTime: '08:00', startHole: 1, players: [{ name: 'Lee Novak', handicapIndex: 12.4 }] },
      { teeTime: '09:00', startHole: 1, players: [{ name: 'Kim Dahl', handicapIndex: null }] },
    ],
    problems: [],
  });
});

it.each(['\u001B[31mKim Dahl\u001B[0m', 'Kim\u0007 Da\u00ADhl', '\u202AKim Dahl\u202C'])(
  'removes the control codes from the name %j',
  async (name) => {
    expect(await listGroups(`Time,Name,Email,Handicap index,Status\n8:00,${name}`)).toEqual([
      '08:00 1 Kim Dahl',
    ]);
  },
);

describe('layouts', () => {
  it.each([
    [
      'one column per player',
      'Time,Player 1,Player 2,Player 3\n8:00,Kim Dahl,Lee Novak,\n8:10,Ari Stone\n8:20',
    ],
    [
      'repeated player columns',
      'Time,Name,HCP,Name,HCP\n8:00,Kim Dahl,4,Lee Novak,9\n8:10,Ari Stone,2',
    ],
    ['a list in one cell', 'Time,Players\n8:00,"Kim Dahl, Lee Novak"\n8:10,"Stone, Ari"'],
    ['a cell with one name per line', 'Time,Name\n8:00,"Kim Dahl\nLee Novak"\n8:10,Ari Stone'],
    [
      'a time on first rows only',
      'Time,Hole,Player\n8:00,1,Kim Dahl\n,,Lee Novak\n8:10,1,Ari Stone',
    ],
    ['times as headings', 'Time,Player\n8:00\n,Kim Dahl\n,Lee Novak\n8:10\n,Ari Stone'],
    [
      'a hole on first rows only',
      'Time,Hole,Player\n8:00,1,Kim Dahl\n8:00,,Lee Novak\n8:10,1,Ari Stone',
    ],
    [
      'tee times padded to four rows',
      `Time,Name\n8:00,Kim Dahl\n8:00,Lee Novak\n8:00\n8:00\n8:10,Ari Stone${'\n8:10'.repeat(3)}`,
    ],
    [
      'free and blocked times',
      'Time,Name\n8:00,Kim Dahl\n8:00,Lee Novak\n8:10,Ari Stone\n8:10,Available\n8:20,BLOCKED',
    ],
    ['pasted cells without a header', '08:00\tKim Dahl\tLee Novak\n08:10\tStone, Ari'],
    [
      'a cancelled row that holds the time',
      'Time,Name,Status\n8:00,Jo Berg,Cancelled\n,Kim Dahl\n,Lee Novak\n8:10,Ari Stone,Paid',
    ],
    [
      'dates as headings',
      '12 June 2027\nTime,Name\n8:00,Kim Dahl\n8:00,Lee Novak\n8:10,Ari Stone\n13 June 2027\n8:00,Jo Berg',
    ],
    [
      'American dates in the time',
      'Time,Name\n6/12/27 8:00 AM,Kim Dahl\n6/12/27 8:00 AM,Lee Novak\n6/12/27 8:10 AM,Ari Stone\n6/13/27 8:00 AM,Jo Berg',
    ],
    [
      'dates without a year',
      'Date,Time,Name\nSat 12 Jun,8:00,Kim Dahl\n12/06,8:00,Lee Novak\n12.06.,8:10,Ari Stone\nSun 13 Jun,8:00,Jo Berg',
    ],
    ['lettered player columns', 'Time,Player A,Player B\n8:00,Kim Dahl,Lee Novak\n8:10,Ari Stone'],
    [
      'a player whose time is null',
      'Time,Name\n8:00,Kim Dahl\n8:00,Lee Novak\n8:10,Ari Stone\nnull,Jo Berg',
    ],
  ])('reads %s', async (_description, csv) => {
    expect(await listGroups(csv)).toEqual(['08:00 1 Kim Dahl, Lee Novak', '08:10 1 Ari Stone']);
  });

  it("reads each player's handicap in a row per flight", async () => {
    const { sheetPlayers } = await readContent(
      'Time,Player 1,Player 1 HCP,Player 2,HCP 2\n8:00,Kim Dahl,4,Lee Novak,9',
    );

    expect(sheetPlayers).toMatchObject([{ handicap: 4 }, { handicap: 9 }]);
  });

  it('gives no start to a blank time where other rows repeat theirs', async () => {
    const content = await readContent('Name,Time\nKim Dahl,8:00\nLee Novak,8:00\nAri Stone,');

    expect(listStarts(content)).toEqual(['08:00 1', '08:00 1', null]);
  });

  it('keeps a last name of several words together', async () => {
    expect(await listGroups('Time,Name\n8:00,"Van der Berg, Jan Willem"')).toEqual([
      '08:00 1 Jan Willem Van der Berg',
    ]);
  });

  it('reports a date that it cannot read', async () => {
    expect((await listGroups('Date,Time,Name\nsoon,8:00,Kim Dahl')).at(-1)).toContain(
      'Enter a date',
    );
  });

  it('reports a group of six', async () => {
    expect((await listGroups('Time,Name\n8:00,Kim Dahl x 6')).at(-1)).toContain('at most 5');
  });
});

describe('guests', () => {
  it.each([
    ['rows without a name', 'Booking ID,Time,Name\n7,8:00,Kim Dahl\n7,8:00,\n7,8:00,'],
    ['rows called Guest', 'Time,Name\n8:00,Kim Dahl\n8:00,GUEST\n8:00,Guest 2'],
    ['a number of players', 'Time,Name,Players\n8:00,Kim Dahl,3'],
    ['a count after the name', 'Time,Name\n8:00,Kim Dahl + 2 guests'],
  ])('come from %s', async (_description, csv) => {
    expect(await listGroups(csv)).toEqual(['08:00 1 Kim Dahl, Guest, Guest']);
  });
});

describe('booking exports', () => {
  const EXPORT =
    'Date,Time,Name,Is Cancelled\n2027-06-12,06:40AM,Kim Dahl,No\n2027-06-12,06:40AM,Lee Novak,Yes\n2027-06-13,06:40AM,Ari Stone,No';

  it('counts cancelled rows and rows of other dates', async () => {
    expect(await readContent(EXPORT)).toMatchObject({
      sheetPlayers: [{ name: 'Kim Dahl' }],
      cancelledRowCount: 1,
      otherDateRowCount: 1,
      questions: [],
    });
  });

  it('asks for a date when the file has several and none is given', async () => {
    expect((await summarizeCsv(EXPORT)).problems).toEqual([
      expect.stringContaining('several dates'),
    ]);
  });

  it('lists no group for a date that the file lacks', async () => {
    expect(await listGroups(EXPORT, '2027-06-14')).toEqual([
      expect.stringContaining('no rows for Monday 14 June'),
    ]);
  });

  it('reads the chosen date', async () => {
    expect((await readContent(EXPORT, { date: '2027-06-13' })).sheetPlayers).toMatchObject([
      { name: 'Ari Stone' },
    ]);
  });
});

describe('questions', () => {
  const ROUNDS =
    'name,r1_teetime,r1_starthole,r3_teetime,r3_starthole\nKim Dahl,8:35 AM,10,7:00 AM,1\nLee Novak,8:35 AM,10,null,null';
  const HOLES = 'Name,Hole\nKim Dahl,1A\nLee Novak,1B\nAri Stone,3';
  const FIGURE = 'Name\nKim Dahl (12.0)';

  it.each([
    ['round', ROUNDS],
    ['round', 'Round,Name,Time\n1,Kim Dahl,8:00\n2,Kim Dahl,9:00'],
    ['startTime', HOLES],
    ['handicapKind', FIGURE],
    ['handicapKind', 'Name\nKim Dahl - 12.4'],
  ])('asks for %s', async (name, csv) => {
    expect((await readContent(csv)).questions).toMatchObject([{ name, isAnswered: false }]);
  });

  it('reads the chosen round', async () => {
    expect(listStarts(await readContent(ROUNDS, { round: '3' }))).toEqual(['07:00 1', null]);
  });

  it('starts a shotgun at the given time', async () => {
    expect(listStarts(await readContent(HOLES, { startTime: '09:00' }))).toEqual([
      '09:00 1A',
      '09:10 1B',
      '09:00 3',
    ]);
  });

  it.each([
    ['index', { handicap: 12, courseHandicap: null }],
    ['course', { handicap: null, courseHandicap: 12 }],
  ])('stores a single figure as the %s handicap', async (handicapKind, expected) => {
    expect((await readContent(FIGURE, { handicapKind })).sheetPlayers).toMatchObject([expected]);
  });
});

describe('shotguns', () => {
  it('keeps the listed time of a second flight', async () => {
    const content = await readContent('Name,Time,Hole\nAl,9:00,1\nBo,9:00,2\nCy,9:10,2\nDi,9:00,3');

    expect(listStarts(content)).toEqual(['09:00 1', '09:00 2A', '09:10 2B', '09:00 3']);
  });

  it('separates two groups on one hole by their group number', async () => {
    const content = await readContent(
      'Name,Time,Hole,Group\nAl,9:00,1,1\nBo,9:00,2,2\nCy,9:00,2,3\nDi,9:00,3,4',
    );

    expect(listStarts(content)).toEqual(['09:00 1', '09:00 2A', '09:10 2B', '09:00 3']);
  });
});
