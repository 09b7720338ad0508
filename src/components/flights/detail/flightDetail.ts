import {
  getFlightClockTime,
  getHoleLabel,
  MAX_HOLE_COUNT,
  getResumeDeadline,
  type Timestamp,
} from '@fairpace/domain';

import type { CourseSummary, LiveFlight, LiveFlights } from '@/api/generated';

import { type FlightSummary, summarizeFlight } from '../flightSummaries';
import { getDeltaTime } from '../liveDataAge';
import { diagnoseFlight, type FlightDiagnosis } from './flightDiagnosis';
import { listPlannedHoleNumbers, type TimelineHole, toTimelineHole } from './holeTimeline';

type FlightCourse = Pick<CourseSummary, 'id' | 'holeCount' | 'nines'>;

/** What Flight detail shows at one instant. */
export interface FlightDetail extends FlightSummary {
  utcOffsetMinutes: number;
  suspensions: LiveFlights['suspensions'];
  /** The flight's own course. An overview also lists the flights of others. */
  course: Omit<FlightCourse, 'id'>;
  plannedHoleNumbers: number[];
  timeline: TimelineHole[];
  diagnosis: FlightDiagnosis | null;
  /** True when the flight has ended and can no longer resume. Its record is then final. */
  isPast: boolean;
}

export function createFlightDetail(
  flight: LiveFlight,
  live: LiveFlights,
  courses: readonly FlightCourse[],
  now: Timestamp,
): FlightDetail {
  const { suspensions } = live;
  const { utcOffsetMinutes } = flight;
  const summary = summarizeFlight(flight, live, now);
  const clockTime = getFlightClockTime(flight, getDeltaTime(live, now));
  // The list of courses can be older than the flight's course.
  const course = courses.find(({ id }) => id === flight.courseId) ?? {
    holeCount: MAX_HOLE_COUNT,
    nines: [],
  };
  const timeline = flight.holeLogs.map((log) => ({
    ...toTimelineHole(log, suspensions, clockTime),
    label: getHoleLabel(course, log.holeNumber),
  }));

  return {
    ...summary,
    utcOffsetMinutes,
    suspensions,
    course,
    plannedHoleNumbers: listPlannedHoleNumbers(course.holeCount, flight),
    timeline,
    diagnosis: diagnoseFlight(flight, live, timeline, now),
    isPast: summary.isEnded && now >= getResumeDeadline(flight.teeTime, utcOffsetMinutes),
  };
}
