import type { RoundTotals } from '@fairpace/domain';

import type { RoundSummary } from '@/api/generated';
import {
  formatCount,
  formatDuration,
  formatLocalDate,
  formatNumber,
  formatScoreToPar,
  joinDetails,
} from '@/utils';

export function describeRoundStatus({
  hasLeft,
  flightStatus,
  totals,
}: Pick<RoundSummary, 'hasLeft' | 'flightStatus' | 'totals'>): string {
  if (totals.isComplete) return 'Round complete';
  const isInPlay = !hasLeft && (flightStatus === 'waiting' || flightStatus === 'playing');
  return joinDetails(
    isInPlay ? 'Round in play' : 'Round ended',
    totals.thru > 0 && `${totals.thru} of ${totals.holeCount} holes scored`,
  );
}

/** "3 min under par time". */
export function describePaceDelta(deltaMinutes: number): string {
  const minutes = Math.round(Math.abs(deltaMinutes));
  if (minutes === 0) return 'On par time';
  return `${formatNumber(minutes)} min ${deltaMinutes < 0 ? 'under' : 'over'} par time`;
}

export function describeFairwayComparison(
  {
    fairwayPoints,
    recordedFairwayCount,
  }: Pick<RoundTotals, 'fairwayPoints' | 'recordedFairwayCount'>,
  averagePoints: number | null,
): string {
  if (recordedFairwayCount === 0) return 'No fairways recorded';
  if (averagePoints === null) return 'One for each fairway hit';
  const difference = fairwayPoints - Math.round(averagePoints);
  if (difference === 0) return 'Level with your average';
  return `${Math.abs(difference)} ${difference > 0 ? 'more' : 'fewer'} than your average`;
}

export function describeRoundFigures({
  totals,
  time,
}: Pick<RoundSummary, 'totals' | 'time'>): string {
  return joinDetails(
    totals.recordedFairwayCount > 0 &&
      `${totals.fairwayPoints}/${totals.recordedFairwayCount} fairways`,
    totals.recordedGreenCount > 0 &&
      `${totals.greenInRegulationCount}/${totals.recordedGreenCount} greens`,
    totals.putts !== null && formatCount(totals.putts, 'putt'),
    time && formatDuration(time.totalMinutes),
  );
}

/** Holds only the golfer's own figures. */
export function createShareMessage({
  courseName,
  playDate,
  totals,
  time,
}: Pick<RoundSummary, 'courseName' | 'playDate' | 'totals' | 'time'>): string {
  const result = `I shot ${totals.gross} (${formatScoreToPar(totals.toPar)}) over ${formatCount(totals.thru, 'hole')} at ${courseName} on ${formatLocalDate(playDate)}.`;
  const details = describeRoundFigures({ totals, time });
  return [result, details, 'Scored with Fairpace'].filter(Boolean).join('\n');
}
