import { type DelayOutlook, estimateSavableMinutes, type LatLng } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { LiveFlight, LiveFlights } from '@/api/generated';
import type { SectionSummary } from '@/components/flights/delays/sectionSummaries';
import type { FlightSummary } from '@/components/flights/flightSummaries';
import { formatCount, joinDetails } from '@/utils';

/** A named flight or a delay section, as a place for a marshal to go. */
export interface MarshalTarget {
  id: string;
  title: string;
  description: string;
  position: LatLng | null;
  /** Null for a delay section. */
  summary: FlightSummary | null;
  savableMinutes: number;
}

type HoleCounts = Pick<DelayOutlook, 'playedHoleCount' | 'remainingHoleCount'>;

const COURSE_HOLE_COUNT = 18;

function countHoles({ estimate, holeLogs, startHole, holeCount }: LiveFlight): HoleCounts {
  const playedHoleCount = estimate
    ? ((estimate.holeNumber - startHole + COURSE_HOLE_COUNT) % holeCount) + 1
    : holeLogs.length;
  return { playedHoleCount, remainingHoleCount: Math.max(0, holeCount - playedHoleCount) };
}

function describeOutlook({ blockedFlightCount, remainingHoleCount }: DelayOutlook): string {
  const queue =
    blockedFlightCount > 0
      ? `Holding up ${formatCount(blockedFlightCount, 'flight')}`
      : 'No queue yet';
  const holes =
    remainingHoleCount > 0
      ? `with ${formatCount(remainingHoleCount, 'hole')} to play`
      : 'on its last hole';
  return `${queue}, ${holes}.`;
}

export function createFlightTarget(summary: FlightSummary): MarshalTarget {
  const { flight, label, holeText } = summary;
  const { ownDelayMinutes, blockedFlightCount } = flight.pace;
  const outlook = { ...countHoles(flight), lostMinutes: ownDelayMinutes, blockedFlightCount };
  return {
    id: flight.id,
    title: joinDetails(label, holeText),
    description: describeOutlook(outlook),
    position: flight.estimate?.position ?? flight.lastFix,
    summary,
    savableMinutes: estimateSavableMinutes(outlook),
  };
}

function createSectionTarget(section: SectionSummary, live: LiveFlights): MarshalTarget {
  const { flightBehindId, lostMinutes = 0 } =
    live.delaySections.find(({ id }) => id === section.id) ?? {};
  const rearFlight = live.flights.find(({ id }) => id === (flightBehindId ?? section.id));
  const { blockedFlightCount } = section;
  return {
    id: section.id,
    title: `Delay on ${section.holesText}`,
    description: section.explanation,
    position: section.groups.at(-1)?.estimate.position ?? rearFlight?.lastFix ?? null,
    summary: null,
    savableMinutes: rearFlight
      ? estimateSavableMinutes({ ...countHoles(rearFlight), lostMinutes, blockedFlightCount })
      : 0,
  };
}

/** The one where a visit can save the most time comes first. */
export function listMarshalTargets(
  summaries: readonly FlightSummary[],
  sections: readonly SectionSummary[],
  live: LiveFlights,
): MarshalTarget[] {
  return sortBy(
    [
      ...summaries
        .filter(({ needsMarshal, isEnded }) => needsMarshal && !isEnded)
        .map(createFlightTarget),
      ...sections.map((section) => createSectionTarget(section, live)),
    ],
    [({ savableMinutes }) => -savableMinutes],
  );
}
