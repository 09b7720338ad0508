import type { DayFigures, HoleFigures, HourlyStartFigures, RoundStatistics } from '@/api/generated';
import {
  formatCount,
  formatDayLabel,
  formatDelta,
  formatHoleTitle,
  formatHoursMinutes,
  formatNumber,
  formatPercent,
  joinDetails,
} from '@/utils';

export const INSUFFICIENT_DATA_MESSAGE = 'Not enough rounds yet';

export function formatFlightCount(flightCount: number): string {
  return formatCount(flightCount, 'flight');
}

/** "40 flights", or "40 vs 32 flights" for a comparison with the previous period. */
export function describeSampleSizes(flightCount: number, previousFlightCount?: number): string {
  return previousFlightCount === undefined
    ? formatFlightCount(flightCount)
    : `${formatNumber(flightCount)} vs ${formatFlightCount(previousFlightCount)}`;
}

/** "2.4 min". */
export function formatMinutes(minutes: number): string {
  return `${formatNumber(minutes, 1)} min`;
}

/** "+2.4 min". */
export function formatDeltaMinutes(minutes: number): string {
  return `${formatDelta(minutes, 1)} min`;
}

export function formatTeeHour(teeHour: number): string {
  return `${teeHour}:00`;
}

/** "Hole 3: 2.4 min · 40 flights". `figures` is false when the sample is too small. */
export function describeSample(
  subject: string,
  figures: string | false,
  flightCount: number,
): string {
  return joinDetails(
    `${subject}: ${figures || INSUFFICIENT_DATA_MESSAGE}`,
    formatFlightCount(flightCount),
  );
}

export function describeHole(hole: HoleFigures): string {
  const { meanPlayingMinutes, meanWaitMinutes, meanParTimeMinutes } = hole;
  const figures =
    meanPlayingMinutes !== null &&
    meanWaitMinutes !== null &&
    meanParTimeMinutes !== null &&
    `${formatMinutes(meanPlayingMinutes)} playing, ${formatMinutes(meanWaitMinutes)} waiting, par time ${formatMinutes(meanParTimeMinutes)}`;
  return describeSample(formatHoleTitle(hole.holeLabel), figures, hole.flightCount);
}

export function describeDay({
  date,
  meanRoundMinutes,
  withinParTimePercent,
  flightCount,
}: DayFigures): string {
  const figures =
    meanRoundMinutes !== null &&
    withinParTimePercent !== null &&
    `average ${formatHoursMinutes(meanRoundMinutes)}, ${formatPercent(withinParTimePercent / 100)} within par time`;
  return describeSample(formatDayLabel(date), figures, flightCount);
}

export function describeStarts(
  subject: string,
  { latePercent, meanStartDelayMinutes, flightCount }: Omit<HourlyStartFigures, 'teeHour'>,
): string {
  const figures =
    latePercent !== null &&
    meanStartDelayMinutes !== null &&
    `${formatPercent(latePercent / 100)} late, average delay ${formatMinutes(meanStartDelayMinutes)}`;
  return describeSample(subject, figures, flightCount);
}

/** "6 min faster than before". Undefined unless both periods have an average. */
export function describeRoundChange({ total, previousTotal }: RoundStatistics): string | undefined {
  if (total.meanRoundMinutes === null || previousTotal.meanRoundMinutes === null) return undefined;
  const changeMinutes =
    Math.round(total.meanRoundMinutes) - Math.round(previousTotal.meanRoundMinutes);
  if (changeMinutes === 0) return 'the same as before';
  return `${Math.abs(changeMinutes)} min ${changeMinutes < 0 ? 'faster' : 'slower'} than before`;
}

/** "38 to 40 flights per hole". */
export function describeHoleSamples(holes: HoleFigures[]): string {
  const flightCounts = holes.map(({ flightCount }) => flightCount);
  const minCount = Math.min(...flightCounts);
  const maxCount = Math.max(...flightCounts);
  const prefix = minCount === maxCount ? '' : `${formatNumber(minCount)} to `;
  return `${prefix}${formatFlightCount(maxCount)} per hole`;
}
