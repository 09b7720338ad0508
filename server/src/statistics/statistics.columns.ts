import { MS_PER_MINUTE, type TeeIntervalPlan } from '@fairpace/domain';
import { round } from 'es-toolkit';

import type { CsvColumn } from '../csv/csv.ts';
import type {
  DayFigures,
  HeatMapCell,
  HoleFigures,
  HourlyStartFigures,
  InterventionEffect,
  PastFlight,
  RoundTimeBand,
} from './statistics.schemas.ts';

const INTERVENTION_LABELS: Record<InterventionEffect['type'], string> = {
  message: 'Message',
  dispatched: 'Marshal dispatched',
  skip: 'Asked to skip a hole',
  visit: 'Marshal visit',
};

const FLIGHT_COUNT_COLUMN: CsvColumn<{ flightCount: number }> = [
  'Flights',
  (row) => row.flightCount,
];
const TEE_HOUR_COLUMN: CsvColumn<{ teeHour: number }> = [
  'Tee times from',
  (row) => `${row.teeHour}:00`,
];

/** YYYY-MM-DD HH:mm, which Excel parses as a date and time in every locale. */
function formatLocalTeeTime({ teeTime, utcOffsetMinutes }: PastFlight): string {
  const isoText = new Date(teeTime + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return isoText.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}

export const HOLE_COLUMNS: CsvColumn<HoleFigures>[] = [
  ['Hole', (hole) => hole.holeLabel],
  ['Par', (hole) => hole.par],
  FLIGHT_COUNT_COLUMN,
  ['Average time (min)', (hole) => hole.meanMinutes],
  ['Playing (min)', (hole) => hole.meanPlayingMinutes],
  ['Waiting (min)', (hole) => hole.meanWaitMinutes],
  ['Par time when played (min)', (hole) => hole.meanParTimeMinutes],
  ['Playing over par time (min)', (hole) => hole.meanOwnDelayMinutes],
  ['Bottleneck rank', (hole) => hole.bottleneckRank],
  ['Flights that did not wait', (hole) => hole.unblockedFlightCount],
  ['Par time now (min)', (hole) => hole.parTimeMin],
  ['Suggested par time (min)', (hole) => hole.suggestedParTimeMin],
];

export const HEAT_MAP_COLUMNS: CsvColumn<HeatMapCell>[] = [
  TEE_HOUR_COLUMN,
  ['Hole', (cell) => cell.holeNumber],
  FLIGHT_COUNT_COLUMN,
  ['Over par time (min)', (cell) => cell.meanOverParMinutes],
];

export const ROUND_TIME_COLUMNS: CsvColumn<RoundTimeBand>[] = [
  ['From (min)', (band) => band.fromMinutes],
  ['Under (min)', (band) => band.toMinutes],
  FLIGHT_COUNT_COLUMN,
];

export const DAY_COLUMNS: CsvColumn<DayFigures>[] = [
  ['Date', (day) => day.date],
  FLIGHT_COUNT_COLUMN,
  ['Average round (min)', (day) => day.meanRoundMinutes],
  ['Par time (min)', (day) => day.meanParTimeMinutes],
  ['Waiting (min)', (day) => day.meanWaitMinutes],
  ['Within par time (%)', (day) => day.withinParTimePercent],
];

export const LATE_START_COLUMNS: CsvColumn<HourlyStartFigures>[] = [
  TEE_HOUR_COLUMN,
  FLIGHT_COUNT_COLUMN,
  ['Late flights', (hour) => hour.lateFlightCount],
  ['Late (%)', (hour) => hour.latePercent],
  ['Average start delay (min)', (hour) => hour.meanStartDelayMinutes],
];

export const INTERVENTION_COLUMNS: CsvColumn<InterventionEffect>[] = [
  ['Intervention', (effect) => INTERVENTION_LABELS[effect.type]],
  FLIGHT_COUNT_COLUMN,
  ['Change in delta over 3 holes (min)', (effect) => effect.meanDeltaChangeMinutes],
];

export const TEE_INTERVAL_COLUMNS: CsvColumn<TeeIntervalPlan>[] = [
  ['Interval (min)', (plan) => plan.teeIntervalMin],
  ['Flights per day', (plan) => plan.flightCount],
  ['Average round (min)', (plan) => round(plan.roundMinutes, 2)],
  ['Waiting (min)', (plan) => round(plan.waitMinutes, 2)],
];

export const FLIGHT_COLUMNS: CsvColumn<PastFlight>[] = [
  ['Tee time', formatLocalTeeTime],
  ['Players', (flight) => flight.playerNames.join(', ')],
  ['Status', (flight) => (flight.isAbandoned ? 'Abandoned' : 'Finished')],
  ['Holes', (flight) => flight.holeCount],
  ['Holes completed', (flight) => flight.completedHoleCount],
  ['Time (min)', (flight) => flight.totalMinutes],
  ['Delta (min)', (flight) => flight.deltaMin],
  ['Waiting (min)', (flight) => flight.waitMinutes],
];
