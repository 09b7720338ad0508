import { type Contest, getHoleLabel, getTeamName, isTeamFormat } from '@fairpace/domain';
import type { ClubhouseRow, EventDetail, EventHeader, StartSlot } from '@/api/generated';
import {
  CONTEST_NAMES,
  formatClockTime,
  formatEventFormat,
  formatHoleName,
  formatLocalDate,
  formatStartHole,
  joinDetails,
  type NamedNines,
} from '@/utils';

/** "Fairway challenge · Heron Lakes · Saturday 12 June". */
export function describeEvent(event: EventHeader): string {
  return joinDetails(
    formatEventFormat(event),
    event.courseName,
    formatLocalDate(event.date, 'long'),
  );
}

export function describeEventStatus({ status, isLiveScoringEnabled }: EventDetail): string {
  if (status === 'live') return `Live scoring ${isLiveScoringEnabled ? 'on' : 'off'}`;
  return status === 'draft' ? 'Draft' : 'Closed';
}

/** "8:00, hole 7A". */
export function formatStart(
  slot: StartSlot & { utcOffsetMinutes: number },
  course: NamedNines,
): string {
  const hole = formatHoleName(formatStartHole(slot, course));
  return `${formatClockTime(slot.teeTime, slot.utcOffsetMinutes)}, ${hole}`;
}

/** "Player", or "Team" in a team format. */
export function getCompetitorNoun({ format }: Pick<EventHeader, 'format'>): string {
  return isTeamFormat(format) ? 'Team' : 'Player';
}

/** The members of a team that has a name of its own. */
export function describeMembers({
  name,
  players,
}: Pick<ClubhouseRow, 'name' | 'players'>): string | undefined {
  const names = players.map((player) => player.name).join(' & ');
  return names === name ? undefined : names;
}

/** "Nearest the pin, hole 7". */
export function formatContest({ type, holeNumber }: Contest, course: NamedNines): string {
  return `${CONTEST_NAMES[type]}, ${formatHoleName(getHoleLabel(course, holeNumber))}`;
}

/** The team's name, or "Team 7" for a number. */
export function formatTeam(team: string): string {
  return getTeamName(team) ?? `Team ${team}`;
}
