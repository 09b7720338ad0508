import { keyBy, orderBy, range, unzip } from 'es-toolkit';

import type { HeatMapCell, HoleStatistics } from '@/api/generated';
import type { HeatCell, HeatGrid } from '@/components/charts/HeatMap';
import { abbreviateHoleLabel, formatDelta, formatHoleTitle, MISSING_VALUE } from '@/utils';

import { describeSample, formatDeltaMinutes, formatTeeHour } from '../wording';

/** A level is the whole minutes over par time, so a cell's colour agrees with its text. */
export const HEAT_LEVEL_LABELS = ['On time', '+1', '+2', '+3', '+4 or more'];

const DESCRIBED_CELL_COUNT = 10;

function getCellKey({ teeHour, holeNumber }: HeatMapCell): string {
  return `${teeHour}:${holeNumber}`;
}

function describeCell(
  { teeHour, holeNumber, meanOverParMinutes, flightCount }: HeatMapCell,
  holes: HoleStatistics['holes'],
): string {
  const label =
    holes.find((hole) => hole.holeNumber === holeNumber)?.holeLabel ?? String(holeNumber);
  return describeSample(
    `${formatHoleTitle(label)}, tee times from ${formatTeeHour(teeHour)}`,
    meanOverParMinutes !== null && formatDeltaMinutes(meanOverParMinutes),
    flightCount,
  );
}

function createHeatCell(cell: HeatMapCell, holes: HoleStatistics['holes']): HeatCell {
  const identity = { key: getCellKey(cell), description: describeCell(cell, holes) };
  if (cell.meanOverParMinutes === null) return { ...identity, level: null, text: MISSING_VALUE };
  const minutes = Math.max(0, Math.round(cell.meanOverParMinutes));
  return {
    ...identity,
    level: Math.min(minutes, HEAT_LEVEL_LABELS.length - 1),
    text: minutes > 0 ? formatDelta(minutes) : '',
  };
}

/** `heatMap` must not be empty. The grid has every hour from its first to its last. */
export function createHeatGrid(
  { holes, heatMap }: HoleStatistics,
  rowAxis: 'hours' | 'holes',
): HeatGrid {
  const cellsByKey = keyBy(heatMap, getCellKey);
  const playedHours = heatMap.map(({ teeHour }) => teeHour);
  const hours = range(Math.min(...playedHours), Math.max(...playedHours) + 1);
  const holeNumbers = holes.map(({ holeNumber }) => holeNumber);
  const rows = hours.map((teeHour) =>
    holeNumbers.map((holeNumber) => {
      const emptyCell = { teeHour, holeNumber, flightCount: 0, meanOverParMinutes: null };
      return createHeatCell(cellsByKey[getCellKey(emptyCell)] ?? emptyCell, holes);
    }),
  );
  if (rowAxis === 'hours')
    return {
      rows,
      rowLabels: hours.map(formatTeeHour),
      columnLabels: holes.map(({ holeLabel }) => abbreviateHoleLabel(holeLabel)),
    };
  return {
    rows: unzip(rows),
    rowLabels: holes.map(({ holeLabel }) => formatHoleTitle(holeLabel)),
    columnLabels: hours.map(String),
  };
}

/** Slowest first. Empty when no cell has a mean. */
export function describeSlowestCells({ holes, heatMap }: HoleStatistics): string[] {
  const timedCells = heatMap.filter(({ meanOverParMinutes }) => meanOverParMinutes !== null);
  return orderBy(timedCells, ['meanOverParMinutes'], ['desc'])
    .slice(0, DESCRIBED_CELL_COUNT)
    .map((cell) => describeCell(cell, holes));
}
