import {
  isActiveParticipant,
  MAX_PARTICIPANTS_PER_EVENT,
  MAX_PLAYERS_PER_FLIGHT,
  type StartSlot,
} from '@fairpace/domain';
import { compact, countBy, differenceBy, isEqual, partition, pick, uniq } from 'es-toolkit';

import type { EventContext } from '../eventEditor.ts';
import type { EventFlight } from '../flights/eventFlights.repository.ts';
import { getEventTime, getSlotKey } from '../flights/startSlots.ts';
import type { Participant } from '../participants/participants.schemas.ts';
import { type MatchedEntry, matchParticipants } from './matchParticipants.ts';
import { parseEntries } from './parseEntries.ts';
import type { RowProblem, StartListPreview, StartListRequest } from './startList.schemas.ts';

const IMPORTED_FIELDS = ['name', 'email', 'handicap', 'teeSetId'] as const;

export interface ImportTarget extends EventContext {
  participants: Participant[];
  flights: EventFlight[];
}

interface PlannedEntry extends MatchedEntry {
  change: StartListPreview['entries'][number]['change'];
  /** Set when the import moves the participant. */
  newSlot: StartSlot | null;
  /** Identifies the participant's flight after the import. */
  slotKey: string | undefined;
}

export interface ImportPlan extends StartListPreview {
  entries: PlannedEntry[];
  removedParticipants: Participant[];
}

function findFlight(
  { flights }: ImportTarget,
  participant: Participant | undefined,
): EventFlight | undefined {
  return flights.find((flight) => flight.id === participant?.flightId);
}

/** An empty cell or an unmapped column keeps the participant's stored value. */
function planEntry(entry: MatchedEntry, target: ImportTarget): PlannedEntry {
  const { participant, start } = entry;
  const values = {
    name: entry.name,
    email: entry.email ?? participant?.email ?? null,
    handicap: entry.handicap ?? participant?.handicap ?? null,
    teeSetId: entry.teeSetId ?? participant?.teeSetId ?? null,
  };
  const flight = findFlight(target, participant);
  const slot = start && { ...start, teeTime: getEventTime(target, start.localTime) };
  const currentSlotKey = flight && getSlotKey(flight);
  const slotKey = slot ? getSlotKey(slot) : currentSlotKey;
  const newSlot = slotKey === currentSlotKey ? null : slot;

  const problems = [...entry.problems];
  if (newSlot && (flight?.hasStarted || participant?.hasScores)) {
    problems.push({
      column: 'teeTime',
      message:
        'This player has already started in another flight. Skip the row, or import without tee times',
    });
  }
  const plannedEntry = { ...entry, ...values, newSlot, slotKey, problems };
  if (!participant) return { ...plannedEntry, change: 'added' };
  const isUnchanged = !newSlot && isEqual(values, pick(participant, IMPORTED_FIELDS));
  return { ...plannedEntry, change: isUnchanged ? 'unchanged' : 'updated' };
}

/** `keptParticipants` are not in the file, and stay in their flights. */
function addFlightSizeProblems(
  entries: PlannedEntry[],
  keptParticipants: Participant[],
  target: ImportTarget,
): PlannedEntry[] {
  const keptFlights = compact(
    keptParticipants
      .filter(isActiveParticipant)
      .map((participant) => findFlight(target, participant)),
  );
  const keptCounts = countBy(keptFlights, getSlotKey);
  const entryCounts = countBy(
    entries.filter(({ participant }) => !participant || isActiveParticipant(participant)),
    (entry) => entry.slotKey ?? '',
  );

  return entries.map((entry) => {
    if (!entry.newSlot || !entry.slotKey) return entry;
    const keptCount = keptCounts[entry.slotKey] ?? 0;
    const playerCount = keptCount + (entryCounts[entry.slotKey] ?? 0);
    if (playerCount <= MAX_PLAYERS_PER_FLIGHT) return entry;
    const keptNote = keptCount > 0 ? `, including ${keptCount} not in this file` : '';
    const problem: RowProblem = {
      column: 'teeTime',
      message: `${playerCount} players have this tee time and hole${keptNote}. A flight has at most ${MAX_PLAYERS_PER_FLIGHT}`,
    };
    return { ...entry, problems: [...entry.problems, problem] };
  });
}

export function planImport(request: StartListRequest, target: ImportTarget): ImportPlan {
  const { name, firstName, lastName } = request.mapping.columns;
  const hasNameColumn = (name ?? firstName ?? lastName) !== null;
  const matchedEntries = matchParticipants(
    hasNameColumn ? parseEntries(request, target.course) : [],
    target.participants,
  );
  const matchedIds = new Set(matchedEntries.map((entry) => entry.participant?.id));
  const missingParticipants = target.participants.filter(({ id }) => !matchedIds.has(id));
  const [removedParticipants, keptParticipants] = partition(missingParticipants, ({ id }) =>
    request.removedParticipantIds.includes(id),
  );
  const entries = addFlightSizeProblems(
    matchedEntries.map((entry) => planEntry(entry, target)),
    keptParticipants,
    target,
  );

  const participantCount = entries.length + keptParticipants.length;
  const problems = compact([
    !hasNameColumn && "Choose the column that holds the players' names",
    hasNameColumn && entries.length === 0 && 'The file has no players below its headings',
    participantCount > MAX_PARTICIPANTS_PER_EVENT &&
      `The event would have ${participantCount} participants. The limit is ${MAX_PARTICIPANTS_PER_EVENT}`,
    ...removedParticipants.map(
      (participant) =>
        participant.hasScores &&
        `${participant.name} has scores and cannot be removed. Mark them as withdrawn`,
    ),
  ]);
  return {
    entries,
    problems,
    ignoredRowNumbers: differenceBy(request.rows, entries, (row) => row.rowNumber)
      .map((row) => row.rowNumber)
      .filter((rowNumber) => rowNumber > request.mapping.headerRowNumber),
    flightCount: uniq(compact(entries.map((entry) => entry.slotKey))).length,
    missingParticipants,
    removedParticipants,
    canImport: problems.length === 0 && entries.every((entry) => entry.problems.length === 0),
  };
}
