import { createHeatGrid } from './heatGrid';

const STATISTICS = {
  holes: [
    { holeNumber: 1, holeLabel: '1' },
    { holeNumber: 2, holeLabel: '2' },
  ],
  heatMap: [
    { teeHour: 7, holeNumber: 1, flightCount: 9, meanOverParMinutes: -1.2 },
    { teeHour: 7, holeNumber: 2, flightCount: 9, meanOverParMinutes: 1.6 },
    { teeHour: 9, holeNumber: 1, flightCount: 5, meanOverParMinutes: 7 },
    { teeHour: 9, holeNumber: 2, flightCount: 4, meanOverParMinutes: null },
  ],
};

const listLevels = ({ rows }) => rows.map((cells) => cells.map(({ level }) => level));

it('gives no level to an hour without flights or to a cell with too few', () => {
  expect(listLevels(createHeatGrid(STATISTICS, 'hours'))).toEqual([
    [0, 2],
    [null, null],
    [4, null],
  ]);
});

it('transposes the grid when holes are the rows', () => {
  expect(listLevels(createHeatGrid(STATISTICS, 'holes'))).toEqual([
    [0, null, 4],
    [2, null, null],
  ]);
});
