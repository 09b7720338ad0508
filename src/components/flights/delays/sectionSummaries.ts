import { compact, sortBy } from 'es-toolkit';

import type { DelaySection, LiveFlight, LiveFlights } from '@/api/generated';
import { formatCount, formatHoleSpan, formatList } from '@/utils';

import { formatFlightLabel } from '../flightWording';
import { findUntrackedGroup, type UntrackedGroup } from './untrackedGroups';

/** What staff screens show of a delay section. */
export interface SectionSummary {
  id: string;
  holeIds: string[];
  /** "holes 8 to 9". */
  holesText: string;
  /** "9:10 or 9:20, no phone". */
  description: string;
  /** Which groups it can be, and who waits. */
  explanation: string;
  /** The evidence. */
  reason: string;
  groups: UntrackedGroup[];
  /** The tracked flights that are affected, from front to back. */
  flightsBehind: { id: string; label: string }[];
  blockedFlightCount: number;
}

const MAX_LISTED_LABEL_COUNT = 3;

function formatLabels(labels: readonly string[], conjunction: 'and' | 'or'): string {
  const otherCount = labels.length - MAX_LISTED_LABEL_COUNT;
  const parts =
    otherCount > 1 ? [...labels.slice(0, MAX_LISTED_LABEL_COUNT), `${otherCount} more`] : labels;
  return formatList(parts, conjunction);
}

function describeUntrackedSuspects(groups: readonly UntrackedGroup[]): string {
  if (groups.length === 0) return 'A group without a phone';
  const labels = formatLabels(
    groups.map(({ label }) => label),
    'or',
  );
  const subject =
    groups.length === 1
      ? 'A group without a phone'
      : `One of ${groups.length} groups without a phone`;
  const verb = groups.some(({ isInferred }) => isInferred) ? 'out at about' : 'the';
  return `${subject}, ${verb} ${labels}`;
}

function explainEvidence(
  { lostMinutes, playBehind }: DelaySection,
  aheadLabel: string | null,
  behindLabel: string | null,
): string {
  const minutes = formatCount(Math.round(lostMinutes), 'minute');
  const ahead = aheadLabel ? `The ${aheadLabel} is in position.` : 'No tracked flight is ahead.';
  if (!behindLabel) return `${ahead} A group behind was seen about ${minutes} later than expected.`;
  return playBehind === 'normal'
    ? `${ahead} The ${behindLabel} has lost ${minutes}, but walks and putts at normal speed.`
    : `${ahead} The ${behindLabel} has lost ${minutes}, and its walking and putting do not yet show whether it is waiting.`;
}

function summarizeSection(section: DelaySection, live: LiveFlights): SectionSummary {
  const getLabel = (flight: LiveFlight): string =>
    formatFlightLabel(flight, flight.utcOffsetMinutes, live.flights);
  const findLabel = (flightId: string | null): string | null => {
    const flight = live.flights.find(({ id }) => id === flightId);
    return flight ? getLabel(flight) : null;
  };
  const groups = compact(section.groupIds.map((id) => findUntrackedGroup(id, live))).filter(
    ({ estimate }) => !estimate.hasFinished,
  );
  const trackedSuspectLabels = live.flights
    .filter(({ id, isTracked }) => isTracked && section.groupIds.includes(id))
    .map(getLabel);
  const blockedFlights = live.flights.filter((flight) => flight.blockingSectionId === section.id);
  const suspectLabels = [...groups.map(({ label }) => label), ...trackedSuspectLabels];

  const otherSuspects = trackedSuspectLabels.map((label) => `, or the ${label}`).join('');
  const queue =
    blockedFlights.length > 0 &&
    `The ${formatLabels(blockedFlights.map(getLabel), 'and')} ${blockedFlights.length === 1 ? 'is' : 'are'} waiting behind.`;
  return {
    id: section.id,
    holeIds: section.holes.map(({ id }) => id),
    holesText: formatHoleSpan(section.holes.map(({ label }) => label)),
    description:
      groups.length === 0
        ? 'Probably a group without a phone'
        : `${formatLabels(suspectLabels, 'or')}${trackedSuspectLabels.length > 0 ? '' : ', no phone'}`,
    explanation: compact([`${describeUntrackedSuspects(groups)}${otherSuspects}.`, queue]).join(
      ' ',
    ),
    reason: explainEvidence(
      section,
      findLabel(section.flightAheadId),
      findLabel(section.flightBehindId),
    ),
    groups,
    flightsBehind: live.flights
      .filter((flight) => flight.id === section.flightBehindId || blockedFlights.includes(flight))
      .map((flight) => ({ id: flight.id, label: getLabel(flight) })),
    blockedFlightCount: blockedFlights.length,
  };
}

/** The longest queue first. */
export function summarizeSections(live: LiveFlights): SectionSummary[] {
  return sortBy(
    live.delaySections.map((section) => summarizeSection(section, live)),
    [({ blockedFlightCount }) => -blockedFlightCount],
  );
}
