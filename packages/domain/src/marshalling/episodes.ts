import { intersection, union } from 'es-toolkit';

import type { CoursePace, FlightWithPace } from '../pace/types.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';

/** A cause that disappears sooner alerts nobody. */
const ALERT_DELAY_MS = 2 * MS_PER_MINUTE;

/** A cause that returns sooner, about four holes, continues its episode and alerts no second time. */
export const EPISODE_TIMEOUT_MS = 60 * MS_PER_MINUTE;

export const EPISODE_TYPES = ['slow_flight', 'delay_section'] as const;

/** What the pace model blames at one instant. */
export interface DelaySuspect {
  type: (typeof EPISODE_TYPES)[number];
  /** The slow flight, or the section's id and then its groups. */
  groupIds: string[];
}

/** One delay from its first sign to its last. */
export interface DelayEpisode extends DelaySuspect {
  startedAt: Timestamp;
  lastSeenAt: Timestamp;
  alertedAt: Timestamp | null;
}

/** A named flight alerts again after a section that held it. A section does not after a name. */
function isSameDelay(episode: DelayEpisode, suspect: DelaySuspect): boolean {
  return (
    (episode.type === suspect.type || episode.type === 'slow_flight') &&
    intersection(episode.groupIds, suspect.groupIds).length > 0
  );
}

/**
 * Continues the episode of `suspect` among `episodes`, or starts one. Call it about once a minute.
 * A continued episode keeps the other properties of the stored one.
 */
export function recordSuspect<Episode extends DelayEpisode>(
  episodes: readonly Episode[],
  suspect: DelaySuspect,
  now: Timestamp,
): Episode | DelayEpisode {
  const episode = episodes.find(
    (candidate) =>
      isSameDelay(candidate, suspect) &&
      now - candidate.lastSeenAt < (candidate.alertedAt ? EPISODE_TIMEOUT_MS : ALERT_DELAY_MS),
  );
  if (!episode)
    return {
      type: suspect.type,
      groupIds: suspect.groupIds,
      startedAt: now,
      lastSeenAt: now,
      alertedAt: null,
    };

  return {
    ...episode,
    groupIds:
      episode.type === suspect.type ? union(episode.groupIds, suspect.groupIds) : episode.groupIds,
    lastSeenAt: now,
    alertedAt: episode.alertedAt ?? (now - episode.startedAt >= ALERT_DELAY_MS ? now : null),
  };
}

export function listDelaySuspects(
  pace: Pick<CoursePace, 'flights' | 'delaySections'>,
): DelaySuspect[] {
  return [
    ...pace.flights
      .filter((entry) => entry.pace.delayCause === 'own_pace' && isOnCourse(entry))
      .map(({ flight }): DelaySuspect => ({ type: 'slow_flight', groupIds: [flight.id] })),
    ...pace.delaySections.map(({ id, groupIds }): DelaySuspect => ({
      type: 'delay_section',
      groupIds: union([id], groupIds),
    })),
  ];
}

function isOnCourse({ flight, estimate }: FlightWithPace): boolean {
  return estimate ? estimate.holes.at(-1)?.leftAt === null : flight.status === 'playing';
}
