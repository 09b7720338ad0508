import { getFlightClockTime, getResumeDeadline, type Timestamp } from '@fairpace/domain';

import type { LiveFlight, LiveFlights } from '@/api/generated';

import { type FlightSummary, summarizeFlight } from '../flightSummaries';
import { diagnoseFlight, type FlightDiagnosis } from './flightDiagnosis';
import { listPlannedHoleNumbers, type TimelineHole, toTimelineHole } from './holeTimeline';

/** What Flight detail shows at one instant. */
export interface FlightDetail extends FlightSummary {
  utcOffsetMinutes: number;
  suspensions: LiveFlights['suspensions'];
  courseHoleCount: number;
  plannedHoleNumbers: number[];
  timeline: TimelineHole[];
  diagnosis: FlightDiagnosis | null;
  /** True when the flight has ended and can no longer resume. Its record is then final. */
  isPast: boolean;
}

export function createFlightDetail(
  flight: LiveFlight,
  live: LiveFlights,
  courseHoleCount: number,
  now: Timestamp,
): FlightDetail {
  const { utcOffsetMinutes, suspensions } = live;
  const summary = summarizeFlight(flight, live, now);
  const clockTime = getFlightClockTime(flight, now);
  const timeline = flight.holeLogs.map((log) => toTimelineHole(log, suspensions, clockTime));

  return {
    ...summary,
    utcOffsetMinutes,
    suspensions,
    courseHoleCount,
    plannedHoleNumbers: listPlannedHoleNumbers(courseHoleCount, flight),
    timeline,
    diagnosis: diagnoseFlight(flight, live, timeline, now),
    isPast: summary.isEnded && now >= getResumeDeadline(flight.teeTime, utcOffsetMinutes),
  };
}
