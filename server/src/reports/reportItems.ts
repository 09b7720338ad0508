import { formatHoleName, formatHoleTitle } from '@fairpace/domain';
import { compact, maxBy, sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';

import type {
  HoleFigures,
  HoleStatistics,
  RoundStatistics,
  TeeIntervalPlans,
} from '../statistics/statistics.schemas.ts';
import type { PeriodDifference, ReportItem } from './reports.schemas.ts';

const MAX_BOTTLENECK_COUNT = 3;
const MIN_BOTTLENECK_MINUTES = 0.3;
const MIN_SAVED_MINUTES = 5;
const TOO_FEW_ROUNDS = { value: '–', detail: 'Not enough rounds this week.' };

export interface WeekFigures {
  holes: HoleStatistics;
  rounds: RoundStatistics;
  roundTime: PeriodDifference | undefined;
  planner: TeeIntervalPlans;
}

type Finding = Omit<ReportItem, 'label'> | undefined;
type Bottleneck = HoleFigures & { delayMinutes: number };

function formatRoundTime(minutes: number): string {
  const wholeMinutes = Math.round(minutes);
  return `${Math.floor(wholeMinutes / 60)}:${String(wholeMinutes % 60).padStart(2, '0')}`;
}

function describeChange({ difference, margin, otherPeriod }: PeriodDifference): string {
  if (difference === null) return 'The week before has too few rounds to compare.';
  const minutes = Math.round(Math.abs(difference));
  const week = `the week before (${otherPeriod.flightCount} flights)`;
  if (minutes === 0) return `The same as ${week}.`;
  const change = `${minutes} min ${difference < 0 ? 'faster' : 'slower'} than ${week}`;
  if (margin === null) return `${change}, on too few days to tell it from chance.`;
  return Math.abs(difference) > margin
    ? `${change}.`
    : `${change}, which is within normal variation.`;
}

function describeRoundTime({ roundTime }: WeekFigures): Finding {
  if (!roundTime || roundTime.period.mean === null) return undefined;
  return {
    value: formatRoundTime(roundTime.period.mean),
    detail: `Over ${roundTime.period.flightCount} flights. ${describeChange(roundTime)}`,
  };
}

function describeTrackedShare({ holes: { trackedPercent } }: WeekFigures): Finding {
  if (trackedPercent === null) return undefined;
  return {
    value: `${trackedPercent}%`,
    detail: 'Groups with a phone on the course. The other figures come from them.',
  };
}

function listBottlenecks({ holes }: HoleStatistics): Bottleneck[] {
  const slowHoles = holes
    .map((hole) => ({ ...hole, delayMinutes: hole.meanOwnDelayMinutes ?? 0 }))
    .filter((hole) => hole.delayMinutes >= MIN_BOTTLENECK_MINUTES);
  return sortBy(slowHoles, ['bottleneckRank']).slice(0, MAX_BOTTLENECK_COUNT);
}

function describeBottlenecks({ holes }: WeekFigures): Finding {
  if (holes.holes.every((hole) => hole.bottleneckRank === null)) return undefined;
  const bottlenecks = listBottlenecks(holes);
  if (!bottlenecks[0])
    return { value: 'None', detail: 'No measured hole plays over its par time.' };
  const delays = bottlenecks.map(
    (hole) => `${formatHoleTitle(hole.holeLabel)}, +${hole.delayMinutes.toFixed(1)} min`,
  );
  return {
    value: formatHoleTitle(bottlenecks[0].holeLabel),
    detail: `Over par time, without waiting: ${delays.join('; ')}.`,
  };
}

function describeLateStarts({ rounds: { lateStarts } }: WeekFigures): Finding {
  const { latePercent, lateFlightCount, flightCount } = lateStarts.total;
  if (latePercent === null) return undefined;
  return {
    value: `${Math.round(latePercent)}%`,
    detail: `${lateFlightCount} of ${flightCount} flights started over ${lateStarts.thresholdMinutes} min after their tee time.`,
  };
}

function describeWorstDay({ rounds }: WeekFigures): Finding {
  const day = maxBy(rounds.days, ({ meanRoundMinutes }) => meanRoundMinutes ?? 0);
  if (!day?.meanRoundMinutes) return undefined;
  return {
    value: DateTime.fromISO(day.date, { locale: 'en-GB' }).toFormat('cccc'),
    detail: `Its ${day.flightCount} flights took ${formatRoundTime(day.meanRoundMinutes)} on average, with ${Math.round(day.meanWaitMinutes ?? 0)} min of waiting.`,
  };
}

function suggestChange({ planner: { plans, teeIntervalMin }, holes }: WeekFigures): Finding {
  const current = plans?.find((plan) => plan.teeIntervalMin === teeIntervalMin);
  if (!plans || !current) return undefined;
  const [bottleneck] = listBottlenecks(holes);
  const holeAdvice =
    bottleneck && `Watch play on ${formatHoleName(bottleneck.holeLabel)}, where most time is lost.`;
  const better = sortBy(plans, ['teeIntervalMin']).find(
    (plan) => current.roundMinutes - plan.roundMinutes >= MIN_SAVED_MINUTES,
  );
  const intervalAdvice = better
    ? `On a full day, the planner estimates rounds of ${formatRoundTime(better.roundMinutes)} in place of ${formatRoundTime(current.roundMinutes)}, with ${current.flightCount - better.flightCount} fewer flights.`
    : `The planner estimates that no other interval saves ${MIN_SAVED_MINUTES} min a round.`;
  return {
    value: better
      ? `Tee off every ${better.teeIntervalMin} min`
      : `Keep the ${teeIntervalMin} min interval`,
    detail: compact([intervalAdvice, holeAdvice]).join(' '),
  };
}

const FINDINGS: [label: string, describe: (figures: WeekFigures) => Finding][] = [
  ['Average round', describeRoundTime],
  ['Groups tracked', describeTrackedShare],
  ['Bottlenecks', describeBottlenecks],
  ['Late starts', describeLateStarts],
  ['Slowest day', describeWorstDay],
  ['What to change', suggestChange],
];

/** The weekly report's text. It names no golfer. */
export function listReportItems(figures: WeekFigures): ReportItem[] {
  if (figures.holes.flightCount === 0) return [];
  return FINDINGS.map(([label, describe]) => ({ label, ...(describe(figures) ?? TOO_FEW_ROUNDS) }));
}
