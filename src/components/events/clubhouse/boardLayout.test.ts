import { calculateBoardLayout } from './boardLayout';

describe('calculateBoardLayout', () => {
  it.each([
    [1280, 720, 1],
    [1920, 1080, 1.5],
    [3840, 2160, 3],
  ])('shows two tables of ten rows at %i x %i', (width, height, scale) => {
    expect(calculateBoardLayout({ width, height }, 144)).toMatchObject({
      scale,
      tableCount: 2,
      rowsPerTable: 10,
    });
  });

  it('shows one table for a field that fits into it', () => {
    expect(calculateBoardLayout({ width: 1920, height: 1080 }, 10).tableCount).toBe(1);
  });

  it('shows one long table on a portrait screen', () => {
    expect(calculateBoardLayout({ width: 1080, height: 1920 }, 144)).toMatchObject({
      tableCount: 1,
      rowsPerTable: 21,
    });
  });
});
