import { MS_PER_MINUTE } from '@fairpace/domain';
import { compact, groupBy, maxBy, meanBy, sumBy } from 'es-toolkit';

import type { DayFlight, DayIntervention, DayReview } from '@/api/generated';
import { VISIT_APPEARANCES } from '@/components/duty/visitWording';
import { formatStartLabel } from '@/components/flights/flightWording';
import type { Tone } from '@/theme';
import {
  formatClockTime,
  formatCount,
  formatDayLabel,
  formatDelta,
  formatDuration,
  formatHoleName,
  formatTeeName,
} from '@/utils';

import { describeDelay, formatWholeMinutes, GOLFER_VOICE } from './delayWording';

const EFFECT_HOLE_COUNT = 3;
/** A cause that cost the field less does not explain a day. */
const MIN_NOTABLE_TOTAL_WAIT_MINUTES = 10;

const INTERVENTION_TEXTS: Record<DayIntervention['type'], string> = {
  message: 'sent a message to',
  dispatched: 'sent a marshal to',
  skip: 'sent a skip request to',
  visit: 'visited',
};

/** "8:50 from the 10th tee" or "7A at 13:30" where another group has the same label. */
export function formatFlightName(flight: DayFlight, day: DayReview): string {
  const label = formatStartLabel(flight, day);
  const { shotgunLabel, teeTime, startHoleLabel } = flight;
  const isLabelAmbiguous = day.flights.some(
    (other) =>
      other !== flight &&
      other.shotgunLabel === shotgunLabel &&
      (shotgunLabel !== null || Math.abs(other.teeTime - teeTime) < MS_PER_MINUTE),
  );
  if (!isLabelAmbiguous) return label;
  return shotgunLabel === null
    ? `${label} from the ${formatTeeName(startHoleLabel)}`
    : `${label} at ${formatClockTime(teeTime, day)}`;
}

function findFlightName(flightId: string | null, day: DayReview): string | null {
  const flight = day.flights.find(({ id }) => id === flightId);
  return flight ? `the ${formatFlightName(flight, day)}` : null;
}

/** Null where the evidence names the flight neither as slow nor as held up. */
export function describeFinding({ explanation }: DayFlight): { label: string; tone: Tone } | null {
  if (!explanation) return { label: 'Not tracked', tone: 'neutral' };
  const [slowHoleLabel] = explanation.slowHoleLabels;
  if (slowHoleLabel) return { label: `Slow from ${formatHoleName(slowHoleLabel)}`, tone: 'behind' };
  const isHeldUp = explanation.waits.some(({ causeType }) => causeType !== 'queue');
  return isHeldUp ? { label: 'Held up', tone: 'warning' } : null;
}

function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

/** The cause that cost the other flights most time. */
function describeLongestDelay(day: DayReview): string {
  const explanations = compact(day.flights.map(({ explanation }) => explanation));
  if (explanations.length === 0) return 'No group was tracked, so every line is an estimate.';

  const waitsByCause = groupBy(
    explanations.flatMap(({ waits }) => waits).filter(({ causeType }) => causeType !== 'queue'),
    ({ causeType, flightId }) => `${causeType} ${flightId}`,
  );
  const sumMinutes = (waits: { minutes: number }[]): number => sumBy(waits, (wait) => wait.minutes);
  const waits = maxBy(Object.values(waitsByCause), sumMinutes) ?? [];
  const [wait] = waits;
  const meanWait = formatWholeMinutes(meanBy(explanations, ({ waitMinutes }) => waitMinutes));
  if (!wait || sumMinutes(waits) < MIN_NOTABLE_TOTAL_WAIT_MINUTES)
    return `No single group was found to hold up the day. Tracked flights waited ${meanWait} on average.`;

  const name = findFlightName(wait.flightId, day) ?? 'a flight';
  const origin =
    wait.causeType === 'flight' ? `with ${name}` : `among the untracked groups ahead of ${name}`;
  const minutes = formatWholeMinutes(sumMinutes(waits) / waits.length);
  const average = waits.length > 1 ? ' on average' : '';
  return `The longest delay began ${origin}. ${formatCount(waits.length, 'tracked flight')} waited ${minutes} behind it${average}.`;
}

export function describeDay(day: DayReview): string {
  const actionCount = sumBy(day.flights, ({ interventions }) => interventions.length);
  return compact([
    describeLongestDelay(day),
    actionCount > 0 && `Staff stepped in ${formatTimes(actionCount)}.`,
  ]).join(' ');
}

export function describeFlightDelay({ explanation }: DayFlight, day: DayReview): string {
  if (!explanation)
    return 'No phone tracked this group. Its holes are estimated, and nothing is known about its pace.';
  return describeDelay(explanation, {
    subject: 'They',
    possessive: 'Their',
    nameSlowFlight: ({ flightId }) => findFlightName(flightId, day),
  });
}

function describeIntervention(
  flight: DayFlight,
  intervention: DayIntervention,
  day: DayReview,
): string {
  const { type, outcome, staffName, at } = intervention;
  const holeIndex = flight.holes.findIndex(({ leftAt }) => leftAt > at);
  const deltaBefore = flight.holes[holeIndex]?.deltaMin ?? null;
  const deltaAfter = flight.holes[holeIndex + EFFECT_HOLE_COUNT]?.deltaMin ?? null;
  const result = outcome ? ` (${VISIT_APPEARANCES[outcome].label.toLowerCase()})` : '';
  const effect =
    deltaBefore !== null &&
    deltaAfter !== null &&
    `It went from ${formatDelta(deltaBefore)} to ${formatDelta(deltaAfter)} over the next three holes.`;
  const time = formatClockTime(at, day);
  const action = `${time} ${staffName} ${INTERVENTION_TEXTS[type]} ${findFlightName(flight.id, day)}${result}.`;
  return compact([action, effect]).join(' ');
}

export function listSlowFlightsAhead({ explanation }: DayFlight, day: DayReview): DayFlight[] {
  const waits = explanation?.waits.filter(({ causeType }) => causeType === 'flight') ?? [];
  return day.flights.filter(({ id }) => waits.some(({ flightId }) => flightId === id));
}

/** What staff did about this flight, and about the flights that held it up. */
export function listStaffActions(flight: DayFlight, day: DayReview): string[] {
  return [...listSlowFlightsAhead(flight, day), flight].flatMap((subject) =>
    subject.interventions.map((intervention) => describeIntervention(subject, intervention, day)),
  );
}

/** For the flight's own golfers, so it names no other flight and no member of staff. */
export function writeGolferAnswer(flight: DayFlight, day: DayReview): string {
  const { explanation, roundMinutes } = flight;
  const round = `Your round on ${formatDayLabel(day.date, 'long')} at ${formatClockTime(flight.teeTime, day)}`;
  if (!explanation) return `${round} was not tracked, so we have no times for it.`;

  const comparison = `${formatWholeMinutes(explanation.deltaMin)} ${explanation.deltaMin < 0 ? 'inside' : 'over'} par time`;
  const actionCount = sumBy(
    listSlowFlightsAhead(flight, day),
    ({ interventions }) => interventions.length,
  );
  return compact([
    roundMinutes === null
      ? `${round} was ${comparison}.`
      : `${round} took ${formatDuration(roundMinutes)}, ${comparison}.`,
    describeDelay(explanation, GOLFER_VOICE),
    actionCount > 0 &&
      `Our staff stepped in ${formatTimes(actionCount)} to speed up the group ahead.`,
  ]).join(' ');
}
