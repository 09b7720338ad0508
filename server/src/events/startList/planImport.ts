import {
  isActiveParticipant,
  MAX_PARTICIPANTS_PER_EVENT,
  MAX_PLAYERS_PER_FLIGHT,
} from '@fairpace/domain';
import { compact, countBy, isEqual, partition, pick, uniq } from 'es-toolkit';

import { findFirstProblem, readEntries } from '../../sheets/entries/readEntries.ts';
import type { RowProblem } from '../../sheets/sheets.schemas.ts';
import { getSlotKey } from '../flights/startSlots.ts';
import type { Participant } from '../participants/participants.schemas.ts';
import { type MatchedEntry, matchGuests, matchParticipants } from './matchParticipants.ts';
import { type ImportTarget, type PlannedFlight, planFlights } from './planFlights.ts';
import type { StartListPreview, StartListRequest } from './startList.schemas.ts';

const IMPORTED_FIELDS = [
  'name',
  'email',
  'handicap',
  'courseHandicap',
  'teeSetId',
  'gender',
  'team',
  'division',
] as const;

interface PlannedEntry extends MatchedEntry {
  change: StartListPreview['entries'][number]['change'];
  /** Set when the import moves the participant to another flight. */
  newFlight: PlannedFlight | undefined;
  /** Identifies the participant's flight after the import. */
  flightKey: string | null;
}

export interface ImportPlan extends StartListPreview {
  entries: PlannedEntry[];
  flights: PlannedFlight[];
  removedParticipants: Participant[];
}

/** An empty cell or an unmapped column keeps the participant's stored value. */
function mergeValues(entry: MatchedEntry): Pick<MatchedEntry, (typeof IMPORTED_FIELDS)[number]> {
  const { participant } = entry;
  const handicaps = (entry.handicap ?? entry.courseHandicap) === null ? participant : entry;
  return {
    name: entry.name,
    email: entry.email ?? participant?.email ?? null,
    handicap: handicaps?.handicap ?? null,
    courseHandicap: handicaps?.courseHandicap ?? null,
    teeSetId: entry.teeSetId ?? participant?.teeSetId ?? null,
    gender: entry.gender ?? participant?.gender ?? null,
    team: entry.team ?? participant?.team ?? null,
    division: entry.division ?? participant?.division ?? null,
  };
}

function planEntry(
  entry: MatchedEntry,
  flight: PlannedFlight | undefined,
  target: ImportTarget,
): PlannedEntry {
  const { participant } = entry;
  const values = mergeValues(entry);
  const currentFlightId = participant?.flightId ?? null;
  const flightKey = flight ? (flight.flightId ?? getSlotKey(flight.slot)) : currentFlightId;
  const newFlight = flightKey === currentFlightId ? undefined : flight;

  const problems = [...entry.problems];
  const hasStarted = target.flights.find(({ id }) => id === currentFlightId)?.hasStarted;
  if (newFlight && (hasStarted || participant?.hasScores)) {
    problems.push({
      column: 'teeTime',
      message:
        'This player has already started in another flight. Skip the row, or import without tee times',
    });
  }
  const plannedEntry = { ...entry, ...values, newFlight, flightKey, problems };
  if (!participant) return { ...plannedEntry, change: 'added' };
  const isUnchanged =
    !newFlight && !flight?.isRescheduled && isEqual(values, pick(participant, IMPORTED_FIELDS));
  return { ...plannedEntry, change: isUnchanged ? 'unchanged' : 'updated' };
}

/** `keptParticipants` are not in the file, and stay in their flights. */
function addFlightSizeProblems(
  entries: PlannedEntry[],
  keptParticipants: Participant[],
): PlannedEntry[] {
  const keptCounts = countBy(
    keptParticipants.filter(isActiveParticipant),
    ({ flightId }) => flightId ?? '',
  );
  const entryCounts = countBy(
    entries.filter(({ participant }) => !participant || isActiveParticipant(participant)),
    (entry) => entry.flightKey ?? '',
  );

  return entries.map((entry) => {
    if (!entry.newFlight || !entry.flightKey) return entry;
    const keptCount = keptCounts[entry.flightKey] ?? 0;
    const playerCount = keptCount + (entryCounts[entry.flightKey] ?? 0);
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
  const content = readEntries(request, { ...target.course, date: target.event.date });
  const namedEntries = matchParticipants(content.entries, target.participants);
  const flights = planFlights(namedEntries, target);
  const flightsByEntry = new Map(
    flights.flatMap((flight) => flight.entries.map((entry) => [entry, flight])),
  );
  const guests = matchGuests(
    namedEntries,
    target.participants,
    (entry) => flightsByEntry.get(entry)?.flightId,
  );
  const plannedEntries = namedEntries.map((entry) =>
    planEntry(
      { ...entry, participant: entry.participant ?? guests.get(entry) },
      flightsByEntry.get(entry),
      target,
    ),
  );

  const matchedIds = new Set(plannedEntries.map((entry) => entry.participant?.id));
  const missingParticipants = target.participants.filter(({ id }) => !matchedIds.has(id));
  const [removedParticipants, keptParticipants] = partition(missingParticipants, ({ id }) =>
    request.removedParticipantIds.includes(id),
  );
  const entries = addFlightSizeProblems(plannedEntries, keptParticipants);
  const participantCount = entries.length + keptParticipants.length;
  const problems = compact([
    ...content.problems,
    participantCount > MAX_PARTICIPANTS_PER_EVENT &&
      `The event would have ${participantCount} participants. The limit is ${MAX_PARTICIPANTS_PER_EVENT}`,
    ...removedParticipants.map(
      (participant) =>
        participant.hasScores &&
        `${participant.name} has scores and cannot be removed. Mark them as withdrawn`,
    ),
  ]);
  const plan = { ...content, entries, problems, flights, missingParticipants, removedParticipants };
  return {
    ...plan,
    flightCount: uniq(compact(entries.map((entry) => entry.flightKey))).length,
    canImport: !findFirstProblem(plan),
  };
}
