import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE, type TimedHoleLog, type Timestamp } from '@fairpace/domain';
import { randomExponential, randomNormal } from 'd3-random';
import { chunk, range, sortBy, zip } from 'es-toolkit';
import type { DateTime } from 'luxon';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import type { Intervention } from '#server/messages/messages.schemas';

import { recordDay } from '../simulation/observeDay.ts';
import { createRandomSource, drawItem, type RandomSource } from '../simulation/random.ts';
import { simulateDay } from '../simulation/simulateDay.ts';
import { hideStarts } from '../simulation/starts.ts';
import type { SimulatedFlight, SimulationHole } from '../simulation/types.ts';

const FIRST_TEE_HOUR = 7;
const TEE_SHEET_MINUTES = 8 * 60;
const PEAK_HOURS = [9, 10, 11, 12];
const OFF_PEAK_OCCUPANCY = { weekday: 0.6, weekend: 0.85 };
const TRACKED_SHARE = 0.7;
const MEAN_START_DELAY_MINUTES = 1;

/** Pace can change only between sections, so that is where staff intervene. */
const SECTION_COUNT = 3;
const INTERVENTION_LEAD_MS = 5 * MS_PER_MINUTE;

const PACE_FACTOR_DEVIATION = 0.04;
const SLOW_FLIGHT_PROBABILITY = 0.07;
const SLOW_PACE_FACTOR = 1.16;
const RECOVERY_PACE_FACTOR = 0.93;

/** The interventions that a slow flight needs before it speeds up. Each is equally likely. */
const ESCALATIONS: Intervention['type'][][] = [
  ['message'],
  ['message'],
  ['message'],
  ['message'],
  ['dispatched'],
  ['message', 'dispatched'],
  ['dispatched', 'skip'],
];

export interface PastIntervention {
  type: Intervention['type'];
  holeNumber: number;
  at: Timestamp;
}

export interface HistoryFlight {
  id: string;
  playDate: string;
  teeTime: Timestamp;
  startHole: number;
  shotgunLabel?: string;
  /** Empty for a booked group without a phone. */
  holeLogs: TimedHoleLog[];
  interventions: PastIntervention[];
}

/** `teeTime` is the real start, as the simulation expects. */
interface BookedFlight extends SimulatedFlight {
  bookedTeeTime: Timestamp;
  escalation: Intervention['type'][];
}

function drawTeeSheet(
  day: DateTime,
  intervalMinutes: number,
  random: RandomSource,
): BookedFlight[] {
  const occupancy = OFF_PEAK_OCCUPANCY[day.isWeekend ? 'weekend' : 'weekday'];
  const drawStartDelayMinutes = randomExponential.source(random)(1 / MEAN_START_DELAY_MINUTES);
  const flights = range(0, TEE_SHEET_MINUTES, intervalMinutes)
    .map((minutes) => day.set({ hour: FIRST_TEE_HOUR }).plus({ minutes }))
    .filter((slot) => PEAK_HOURS.includes(slot.hour) || random() < occupancy)
    .map((slot) => ({
      bookedTeeTime: slot.toMillis(),
      teeTime: slot.toMillis() + Math.round(drawStartDelayMinutes() * MS_PER_MINUTE),
      id: randomUUID(),
      isBooked: true,
      startHole: 1,
      paceFactor: randomNormal.source(random)(1, PACE_FACTOR_DEVIATION)(),
      escalation: random() < SLOW_FLIGHT_PROBABILITY ? drawItem(ESCALATIONS, random) : [],
      playedHoles: [],
    }));
  return sortBy(flights, ['teeTime']);
}

function getPaceFactor(flight: BookedFlight, sectionIndex: number): number | undefined {
  if (flight.escalation.length === 0) return flight.paceFactor;
  return sectionIndex < flight.escalation.length ? SLOW_PACE_FACTOR : RECOVERY_PACE_FACTOR;
}

function listInterventions({ escalation, playedHoles }: BookedFlight): PastIntervention[] {
  const sections = chunk(playedHoles, playedHoles.length / SECTION_COUNT);
  return escalation.flatMap((type, sectionIndex) => {
    const lastHole = sections[sectionIndex]?.at(-1);
    if (!lastHole) return [];
    return { type, holeNumber: lastHole.hole.number, at: lastHole.leftAt - INTERVENTION_LEAD_MS };
  });
}

interface PastDayOptions extends Pick<PublishedCourse, 'teeIntervalMin'> {
  seed: number;
  /** Midnight in the course's time zone. */
  day: DateTime;
  holes: SimulationHole[];
}

/** A finished day with late starts, a midday peak, and slow flights that respond to staff. */
export function simulatePastDay({
  seed,
  day,
  holes,
  teeIntervalMin,
}: PastDayOptions): HistoryFlight[] {
  const sheet = drawTeeSheet(day, teeIntervalMin, createRandomSource('tee sheet', seed));
  const flights = hideStarts(sheet, TRACKED_SHARE, seed);

  for (const [sectionIndex, section] of chunk(holes, holes.length / SECTION_COUNT).entries()) {
    const starts = flights.map((flight) => ({
      teeTime: flight.playedHoles.at(-1)?.leftAt ?? flight.teeTime,
      startHole: 1,
      paceFactor: getPaceFactor(flight, sectionIndex),
    }));
    const results = simulateDay({
      seed: seed * SECTION_COUNT + sectionIndex,
      holes: section,
      starts,
    });
    for (const [flight, result] of zip(flights, results))
      flight.playedHoles.push(...result.playedHoles);
  }

  return zip(flights, recordDay(flights, holes)).map(([flight, { id, holeLogs }]) => ({
    id,
    playDate: day.toFormat('yyyy-MM-dd'),
    teeTime: flight.bookedTeeTime,
    startHole: flight.startHole,
    holeLogs,
    interventions: flight.isUntracked ? [] : listInterventions(flight),
  }));
}
