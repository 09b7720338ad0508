import { describe, expect, it } from 'vitest';

import { listGroups, readContent } from '../support/sheets.ts';

describe('two tees side by side', () => {
  it.each([
    [
      'a column of names each',
      'Time,1st Tee,10th Tee\n8:00,Kim Dahl; Lee Novak,Jo Berg\n8:10,,Ari Stone',
    ],
    [
      'labels that span columns',
      'Time,Tee 1,,Tee 10\n8:00,Kim Dahl,Lee Novak,Jo Berg\n8:10,,,Ari Stone',
    ],
    [
      'labels above the header',
      ',Front 9,,Back 9\nTime,Player 1,Player 2,Player 1,Player 2\n8:00,Kim Dahl,Lee Novak,Jo Berg\n8:10,,,Ari Stone',
    ],
    [
      'times of their own',
      '1st tee,,,10th tee\nTime,Name,,Time,Name\n8:00,Kim Dahl,,8:00,Jo Berg\n,Lee Novak,,8:10,Ari Stone',
    ],
    [
      'a hole column each',
      'Time,Hole,Name,Time,Hole,Name\n8:00,1,Kim Dahl,8:00,10,Jo Berg\n8:00,1,Lee Novak,8:10,10,Ari Stone',
    ],
    [
      'dates as headings',
      '12 June 2027\nTime,1st Tee,10th Tee\n8:00,Kim Dahl; Lee Novak,Jo Berg\n8:10,,Ari Stone\n13 June 2027\n8:00,Al One,Bea Two',
    ],
  ])('are read with %s', async (_description, csv) => {
    expect(await listGroups(csv)).toEqual([
      '08:00 1 Kim Dahl, Lee Novak',
      '08:00 10 Jo Berg',
      '08:10 10 Ari Stone',
    ]);
  });

  it.each([
    ['without their holes', 'Time,Name,Time,Name\n8:00,Kim Dahl,8:00,Jo Berg'],
    ['without a header', '8:00,Kim Dahl,8:10,Jo Berg'],
    [
      'with different columns',
      ',1st tee,,10th tee\nTime,Name,Email,Email,Name\n8:00,Kim Dahl,,,Jo Berg',
    ],
  ])('are refused %s', async (_description, csv) => {
    await expect(readContent(csv)).rejects.toMatchObject({ params: { reason: 'side_by_side' } });
  });

  it('leave out no row whose time is free at one tee', async () => {
    const content = await readContent('Time,1st Tee,10th Tee\n8:00,,Jo Berg');

    expect(content.ignoredRowNumbers).toEqual([]);
  });

  it('take a time from a row that is empty at their tee', async () => {
    expect(await listGroups('Time,1st Tee,10th Tee\n8:00,,Jo Berg\n,Kim Dahl,')).toEqual([
      '08:00 1 Kim Dahl',
      '08:00 10 Jo Berg',
    ]);
  });

  it('are not mistaken for the scores of holes 1 and 10', async () => {
    expect(await listGroups('Time,Name,Hole 1,Hole 10\n8:00,Kim Dahl,1,4')).toHaveLength(1);
  });

  it('are one tee when the second column continues the times of the first', async () => {
    expect(await listGroups('Time,Name,Time,Name\n8:00,Kim Dahl,13:00,Jo Berg')).toEqual([
      '08:00 1 Kim Dahl',
      '13:00 1 Jo Berg',
    ]);
  });
});
