import type { Timestamp } from '@fairpace/domain';
import { compact, sortBy } from 'es-toolkit';

import type { LiveFlight, LiveFlights } from '@/api/generated';
import type { Tone } from '@/theme';
import { formatClockTime, formatCount, formatDuration } from '@/utils';

import { describeFlight, describeMissingPosition } from '../flightWording';
import type { TimelineHole } from './holeTimeline';

export interface FlightDiagnosis {
  tone: Tone;
  title: string;
  text: string;
}

const MIN_NOTABLE_LOSS_MINUTES = 1.5;
const NAMED_HOLE_COUNT = 2;

function describeSlowestHoles(timeline: readonly TimelineHole[]): string | null {
  const slowHoles = timeline.filter(
    ({ deltaMinutes }) => (deltaMinutes ?? 0) >= MIN_NOTABLE_LOSS_MINUTES,
  );
  const slowestHoles = sortBy(slowHoles, ['deltaMinutes']).slice(-NAMED_HOLE_COUNT);
  const holeNumbers = sortBy(slowestHoles, ['enteredAt']).map(({ holeNumber }) => holeNumber);
  return holeNumbers.length > 0 ? `Most time lost on ${holeNumbers.join(' and ')}.` : null;
}

function diagnoseDelay(
  { pace }: LiveFlight,
  description: string,
  timeline: readonly TimelineHole[],
): FlightDiagnosis | null {
  switch (pace.delayCause) {
    case 'own_pace': {
      const queue =
        pace.blockedFlightCount > 0
          ? `Holding up ${formatCount(pace.blockedFlightCount, 'flight')}.`
          : 'No queue behind it yet.';
      const text = compact([queue, describeSlowestHoles(timeline)]).join(' ');
      return { tone: 'behind', title: 'Cause of the delay', text };
    }
    case 'flight_ahead': {
      const text = `It has waited ${formatDuration(pace.waitMinutes)} for the flight ahead.`;
      return { tone: 'warning', title: description, text };
    }
    case 'unknown':
      return { tone: 'neutral', title: 'Cause unknown', text: 'The flight ahead has no position.' };
    case 'none':
      return null;
  }
}

/** Why the flight is late or off the map. Returns null when there is nothing to explain. */
export function diagnoseFlight(
  flight: LiveFlight,
  live: LiveFlights,
  timeline: readonly TimelineHole[],
  now: Timestamp,
): FlightDiagnosis | null {
  const title = describeFlight(flight, live, now);
  switch (flight.status) {
    case 'waiting': {
      const teeTime = formatClockTime(flight.teeTime, live.utcOffsetMinutes);
      return { tone: 'info', title, text: `Due on hole ${flight.startHole} at ${teeTime}.` };
    }
    case 'playing': {
      if (describeMissingPosition(flight, now) === null)
        return diagnoseDelay(flight, title, timeline);
      const text = flight.hasPhone
        ? 'Its hole and delta may be out of date.'
        : 'Move it to the next hole as it plays, so that gaps stay true.';
      return { tone: 'neutral', title, text };
    }
    case 'abandoned':
      return { tone: 'neutral', title, text: 'It was taken off the course after a long silence.' };
    case 'finished':
      return null;
  }
}
