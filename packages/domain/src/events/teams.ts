import { groupBy, sum } from 'es-toolkit';
import { applyAllowance } from '../scoring/index.ts';
import { FORMAT_RULES, isTeamFormat } from './formats.ts';
import type { EventFormat, ParticipantStatus } from './types.ts';

export interface TeamMember {
  playerNumber: number;
  team: string | null;
  flightId: string | null;
}

export type Members<Member> = [Member, ...Member[]];

/** Equal for two spellings of one team's name. */
export function getTeamKey(team: string): string {
  return team.toLowerCase();
}

/**
 * The members of each competitor, by player number. Partners must play together, so a team that
 * is split over two flights is two competitors. A participant without a team competes alone.
 */
export function groupCompetitors<Member extends TeamMember>(
  participants: readonly Member[],
  format: EventFormat,
): Members<Member>[] {
  const members = [...participants].sort(
    (first, second) => first.playerNumber - second.playerNumber,
  );
  if (!isTeamFormat(format)) return members.map((member) => [member]);
  const groups = groupBy(members, ({ team, flightId, playerNumber }) =>
    team === null ? `player ${playerNumber}` : `team ${flightId} ${getTeamKey(team)}`,
  );
  // `groupBy` creates no empty group.
  return Object.values(groups) as Members<Member>[];
}

/** One disqualified member disqualifies the team. Otherwise it plays while any member does. */
export function getCompetitorStatus(
  members: Members<{ status: ParticipantStatus }>,
): ParticipantStatus {
  const statuses = members.map(({ status }) => status);
  if (statuses.includes('disqualified')) return 'disqualified';
  return statuses.includes('active') ? 'active' : members[0].status;
}

/**
 * The playing handicap of a team with one ball, from its unrounded `courseHandicaps`. A member
 * without a handicap counts as scratch. Null when no member has one.
 */
export function calculateTeamHandicap(
  courseHandicaps: readonly (number | null)[],
  format: EventFormat,
  allowancePercent: number,
): number | null {
  if (courseHandicaps.every((handicap) => handicap === null)) return null;
  const percents = FORMAT_RULES[format].handicapPercentsByTeamSize?.[courseHandicaps.length];
  const shares = courseHandicaps
    .map((handicap) => handicap ?? 0)
    .sort((first, second) => first - second)
    .map((handicap, index) => (handicap * (percents?.[index] ?? 100)) / 100);
  return applyAllowance(sum(shares), allowancePercent);
}

/** The draw numbers its teams. Such a label identifies a team, but is not its name. */
export function getTeamName(team: string | null): string | null {
  return team === null || /^\d+$/.test(team) ? null : team;
}

/** The card that `roundId` scores on: its own, or that of its one-ball team. */
export function findOwnCard<Card extends { roundId: string; teammateRoundIds: string[] }>(
  cards: readonly Card[],
  roundId: string,
): Card | undefined {
  return cards.find((card) => card.roundId === roundId || card.teammateRoundIds.includes(roundId));
}
