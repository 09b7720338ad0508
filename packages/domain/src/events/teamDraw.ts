import { groupBy, partition, range } from 'es-toolkit';
import { calculateFlightSizes, drawFlights, type DrawnFlight, type DrawOptions } from './draw.ts';
import { FORMAT_RULES, isTeamFormat } from './formats.ts';
import { getTeamKey } from './teams.ts';
import type { DrawOrder, EventFormat } from './types.ts';

export interface TeamDrawOptions extends DrawOptions {
  event: { format: EventFormat };
  /** With `handicap`, each new team gets low and high handicaps. */
  order: DrawOrder;
  /** The size of the teams that the draw forms. It defaults to the format's largest. */
  teamSize?: number;
  replacesTeams?: boolean;
}

/** Deals `players` back and forth: with two teams, the first and fourth play together. */
function dealPlayers<Player>(players: Player[], teamCount: number): Player[][] {
  return range(teamCount).map((teamIndex) =>
    players.filter((_, index) =>
      [teamIndex, 2 * teamCount - 1 - teamIndex].includes(index % (2 * teamCount)),
    ),
  );
}

function formTeams<Player>(
  players: Player[],
  { event, teamSize = Infinity, order }: TeamDrawOptions,
): Player[][] {
  const sizes = calculateFlightSizes(
    players.length,
    Math.min(teamSize, FORMAT_RULES[event.format].maxTeamSize),
  );
  if (order === 'handicap') return dealPlayers(players, sizes.length);
  const remainingPlayers = [...players];
  return sizes.map((size) => remainingPlayers.splice(0, size));
}

/**
 * Like `drawFlights`, but keeps each team in one flight. Players without a `team` are put into new
 * teams, which get unused numbers.
 */
export function drawTeamFlights<Player extends { team: string | null }>(
  players: readonly Player[],
  options: TeamDrawOptions,
): DrawnFlight<Player>[] | null {
  if (!isTeamFormat(options.event.format)) return drawFlights(players, options);
  const [freePlayers, teamPlayers] = partition(
    players,
    ({ team }) => team === null || options.replacesTeams === true,
  );
  const lastTeamNumber = Math.max(
    0,
    ...teamPlayers.map(({ team }) => Number(team)).filter(Number.isSafeInteger),
  );
  const teams = [
    // The prefix keeps the order of `players`, which integer keys would lose.
    ...Object.values(groupBy(teamPlayers, ({ team }) => `team ${getTeamKey(team ?? '')}`)),
    ...formTeams(freePlayers, options).map((members, index) =>
      members.map((member) => ({ ...member, team: String(lastTeamNumber + index + 1) })),
    ),
  ];
  const largestTeamSize = Math.max(1, ...teams.map((members) => members.length));
  const teamsPerFlight = Math.max(1, Math.floor(options.flightSize / largestTeamSize));
  const flights = drawFlights(teams, { ...options, flightSize: teamsPerFlight });
  return flights?.map((flight) => ({ ...flight, players: flight.players.flat() })) ?? null;
}
