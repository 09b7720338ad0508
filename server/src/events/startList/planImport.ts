import {
  isActiveParticipant,
  MAX_PARTICIPANTS_PER_EVENT,
  MAX_PLAYERS_PER_FLIGHT,
} from '@fairpace/domain';
import { compact, countBy, isEqual, partition, pick, uniq } from 'es-toolkit';

import { findFirstProblem, readPlayers } from '../../sheets/players/readPlayers.ts';
import type { RowProblem } from '../../sheets/sheets.schemas.ts';
import { getSlotKey } from '../flights/startSlots.ts';
import type { Participant } from '../state/participants.schemas.ts';
import { type MatchedPlayer, matchGuests, matchParticipants } from './matchParticipants.ts';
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

interface PlannedPlayer extends MatchedPlayer {
  change: StartListPreview['entries'][number]['change'];
  /** Set when the import moves the participant to another flight. */
  newFlight: PlannedFlight | undefined;
  /** Identifies the participant's flight after the import. */
  flightKey: string | null;
}

export interface ImportPlan extends Omit<StartListPreview, 'entries'> {
  sheetPlayers: PlannedPlayer[];
  flights: PlannedFlight[];
  removedParticipants: Participant[];
}

/** An empty cell or an unmapped column keeps the participant's stored value. */
function mergeValues(
  sheetPlayer: MatchedPlayer,
): Pick<MatchedPlayer, (typeof IMPORTED_FIELDS)[number]> {
  const { participant } = sheetPlayer;
  const handicaps =
    (sheetPlayer.handicap ?? sheetPlayer.courseHandicap) === null ? participant : sheetPlayer;
  return {
    name: sheetPlayer.name,
    email: sheetPlayer.email ?? participant?.email ?? null,
    handicap: handicaps?.handicap ?? null,
    courseHandicap: handicaps?.courseHandicap ?? null,
    teeSetId: sheetPlayer.teeSetId ?? participant?.teeSetId ?? null,
    gender: sheetPlayer.gender ?? participant?.gender ?? null,
    team: sheetPlayer.team ?? participant?.team ?? null,
    division: sheetPlayer.division ?? participant?.division ?? null,
  };
}

function planPlayer(
  sheetPlayer: MatchedPlayer,
  flight: PlannedFlight | undefined,
  target: ImportTarget,
): PlannedPlayer {
  const { participant } = sheetPlayer;
  const values = mergeValues(sheetPlayer);
  const currentFlightId = participant?.flightId ?? null;
  const flightKey = flight ? (flight.flightId ?? getSlotKey(flight.slot)) : currentFlightId;
  const newFlight = flightKey === currentFlightId ? undefined : flight;

  const problems = [...sheetPlayer.problems];
  const hasStarted = target.flights.find(({ id }) => id === currentFlightId)?.hasStarted;
  if (newFlight && (hasStarted || participant?.hasScores)) {
    problems.push({
      column: 'teeTime',
      message:
        'This player has already started in another flight. Skip the row, or import without tee times',
    });
  }
  const plannedPlayer = { ...sheetPlayer, ...values, newFlight, flightKey, problems };
  if (!participant) return { ...plannedPlayer, change: 'added' };
  const isUnchanged =
    !newFlight && !flight?.isRescheduled && isEqual(values, pick(participant, IMPORTED_FIELDS));
  return { ...plannedPlayer, change: isUnchanged ? 'unchanged' : 'updated' };
}

/** `keptParticipants` are not in the file, and stay in their flights. */
function addFlightSizeProblems(
  sheetPlayers: PlannedPlayer[],
  keptParticipants: Participant[],
): PlannedPlayer[] {
  const keptCounts = countBy(
    keptParticipants.filter(isActiveParticipant),
    ({ flightId }) => flightId ?? '',
  );
  const playerCounts = countBy(
    sheetPlayers.filter(({ participant }) => !participant || isActiveParticipant(participant)),
    (sheetPlayer) => sheetPlayer.flightKey ?? '',
  );

  return sheetPlayers.map((sheetPlayer) => {
    if (!sheetPlayer.newFlight || !sheetPlayer.flightKey) return sheetPlayer;
    const keptCount = keptCounts[sheetPlayer.flightKey] ?? 0;
    const playerCount = keptCount + (playerCounts[sheetPlayer.flightKey] ?? 0);
    if (playerCount <= MAX_PLAYERS_PER_FLIGHT) return sheetPlayer;
    const keptNote = keptCount > 0 ? `, including ${keptCount} not in this file` : '';
    const problem: RowProblem = {
      column: 'teeTime',
      message: `${playerCount} players have this tee time and hole${keptNote}. A flight has at most ${MAX_PLAYERS_PER_FLIGHT}`,
    };
    return { ...sheetPlayer, problems: [...sheetPlayer.problems, problem] };
  });
}

export function planImport(request: StartListRequest, target: ImportTarget): ImportPlan {
  const content = readPlayers(request, { ...target.course, date: target.event.date });
  const namedPlayers = matchParticipants(content.sheetPlayers, target.participants);
  const flights = planFlights(namedPlayers, target);
  const flightsByPlayer = new Map(
    flights.flatMap((flight) => flight.sheetPlayers.map((sheetPlayer) => [sheetPlayer, flight])),
  );
  const guests = matchGuests(
    namedPlayers,
    target.participants,
    (sheetPlayer) => flightsByPlayer.get(sheetPlayer)?.flightId,
  );
  const plannedPlayers = namedPlayers.map((sheetPlayer) =>
    planPlayer(
      { ...sheetPlayer, participant: sheetPlayer.participant ?? guests.get(sheetPlayer) },
      flightsByPlayer.get(sheetPlayer),
      target,
    ),
  );

  const matchedIds = new Set(plannedPlayers.map((sheetPlayer) => sheetPlayer.participant?.id));
  const missingParticipants = target.participants.filter(({ id }) => !matchedIds.has(id));
  const [removedParticipants, keptParticipants] = partition(missingParticipants, ({ id }) =>
    request.removedParticipantIds.includes(id),
  );
  const sheetPlayers = addFlightSizeProblems(plannedPlayers, keptParticipants);
  const participantCount = sheetPlayers.length + keptParticipants.length;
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
  const plan = {
    ...content,
    sheetPlayers,
    problems,
    flights,
    missingParticipants,
    removedParticipants,
  };
  return {
    ...plan,
    flightCount: uniq(compact(sheetPlayers.map((sheetPlayer) => sheetPlayer.flightKey))).length,
    canImport: !findFirstProblem(plan),
  };
}

export function toPreview({ sheetPlayers, ...plan }: ImportPlan): StartListPreview {
  return { ...plan, entries: sheetPlayers };
}
