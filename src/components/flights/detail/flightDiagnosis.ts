import { formatHoleName } from '@/utils/holeName';
import type { DelayEvidence, Timestamp } from '@fairpace/domain';
import { compact, sortBy } from 'es-toolkit';

import type { LiveFlight, LiveFlights } from '@/api/generated';
import type { Tone } from '@/theme';
import { formatClockTime, formatCount, formatDuration } from '@/utils';

import { describeFlight, describeMissingPosition } from '../flightWording';
import { isLiveDataOutdated } from '../liveDataAge';
import type { TimelineHole } from './holeTimeline';

export interface FlightDiagnosis {
  tone: Tone;
  title: string;
  text: string;
}

const EVIDENCE_TEXTS: Record<DelayEvidence, string> = {
  lost_touch: 'It has lost time with nobody in its way.',
  slow_play: 'It is slower than the others where nobody waits: on the greens or between shots.',
  sighting: 'Staff saw where the gap opens.',
};

const MIN_NOTABLE_LOSS_MINUTES = 1.5;
const NAMED_HOLE_COUNT = 2;

function describeSlowestHoles(timeline: readonly TimelineHole[]): string | null {
  const slowHoles = timeline.filter(
    ({ deltaMinutes }) => (deltaMinutes ?? 0) >= MIN_NOTABLE_LOSS_MINUTES,
  );
  const slowestHoles = sortBy(slowHoles, ['deltaMinutes']).slice(-NAMED_HOLE_COUNT);
  const labels = sortBy(slowestHoles, ['enteredAt']).map(({ label }) => label);
  return labels.length > 0 ? `Most time lost on ${labels.join(' and ')}.` : null;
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
      const text = compact([
        pace.delayEvidence && EVIDENCE_TEXTS[pace.delayEvidence],
        queue,
        describeSlowestHoles(timeline),
      ]).join(' ');
      return { tone: 'behind', title: 'Cause of the delay', text };
    }
    case 'flight_ahead': {
      const text = `It has waited ${formatDuration(pace.waitMinutes)} for the groups ahead.`;
      return { tone: 'warning', title: description, text };
    }
    case 'unknown':
      return {
        tone: 'neutral',
        title: 'Cause unclear',
        text: 'It may be waiting for a group without a phone.',
      };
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
  if (flight.estimate) {
    const text = 'Its hole is estimated from the flights around it. It needs no updates from you.';
    return flight.pace.delayCause === 'own_pace'
      ? diagnoseDelay(flight, title, [])
      : { tone: 'neutral', title, text };
  }
  switch (flight.status) {
    case 'waiting': {
      const teeTime = formatClockTime(flight.teeTime, flight.utcOffsetMinutes);
      return {
        tone: 'info',
        title,
        text: `Due on ${formatHoleName(flight.currentHoleLabel)} at ${teeTime}.`,
      };
    }
    case 'playing': {
      if (flight.holeLogs.at(-1)?.isAtTurn)
        return {
          tone: 'info',
          title,
          text: 'It has played nine holes and has not gone to the next tee.',
        };
      if (isLiveDataOutdated(live, now))
        return { tone: 'neutral', title, text: 'Its hole and delta are from the last update.' };
      if (describeMissingPosition(flight, now) === null)
        return diagnoseDelay(flight, title, timeline);
      const text = flight.hasPhone
        ? 'Its hole and delta may be out of date, and messages and suspensions may not reach it.'
        : 'Its hole and delta may be out of date.';
      return { tone: 'neutral', title, text };
    }
    case 'abandoned':
      return { tone: 'neutral', title, text: 'It was taken off the course after a long silence.' };
    case 'finished':
      return null;
  }
}
