import { getHoleLabel, getPaceStatus, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';

import type { FlightPace } from '@/api/generated';
import { type IconName, PACE_APPEARANCES } from '@/components/common';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import type { ActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import type { Tone } from '@/theme';
import {
  formatAge,
  formatClockTime,
  formatCount,
  formatDelta,
  formatDuration,
  formatTeeName,
  joinDetails,
} from '@/utils';

export interface PaceBannerState {
  cachedFlight: Pick<ActiveFlight, 'course' | 'flight' | 'progress' | 'suspension'>;
  now: Timestamp;
  /** From the phone's clock. `flight.pace` can be 30 s older, so it gives only the cause. */
  deltaMin: number;
  syncedAt: Timestamp | null;
  isOnline: boolean;
  pendingSummary: string | null;
}

export interface PaceBannerContent {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
}

const MAX_DATA_AGE_MS = 2 * MS_PER_MINUTE;
/** This long after the tee time, a waiting flight has probably started without being detected. */
const OVERDUE_START_MS = 10 * MS_PER_MINUTE;

function describeStaleData({ syncedAt, now }: PaceBannerState): string | null {
  const isStale = syncedAt !== null && now - syncedAt > MAX_DATA_AGE_MS;
  return isStale ? `Last update ${formatAge(syncedAt, now)}` : null;
}

function describeConnection({ isOnline, pendingSummary }: PaceBannerState): string {
  return joinDetails(
    isOnline ? 'Reconnecting' : 'Offline',
    pendingSummary ?? 'you can keep scoring',
  );
}

function describeWaiting({ cachedFlight, now }: PaceBannerState): PaceBannerContent {
  const { teeTime, startHole } = cachedFlight.flight.plan;
  if (now - teeTime >= OVERDUE_START_MS) {
    return {
      ...PACE_APPEARANCES.waiting,
      title: 'Already playing?',
      detail: 'Tap Tee off to start your clock',
    };
  }

  const remainingMinutes = Math.ceil((teeTime - now) / MS_PER_MINUTE);
  return {
    ...PACE_APPEARANCES.waiting,
    title:
      remainingMinutes > 0 ? `Tee time in ${formatDuration(remainingMinutes)}` : 'Ready to tee off',
    detail: `Your clock starts on the ${formatTeeName(getHoleLabel(cachedFlight.course, startHole))}`,
  };
}

function describeDelayCause(pace: FlightPace): { summary: string; explanation?: string } {
  const { delayCause, delayEvidence, blockedFlightCount, gapAheadMin } = pace;
  if (delayCause === 'flight_ahead')
    return { summary: 'held up ahead', explanation: 'Not your delay' };
  if (delayCause !== 'own_pace') return { summary: 'over par time' };
  // With a group that has no phone in between, the gap to the tracked flight is not the golfer's.
  const hasOwnGap = gapAheadMin !== null && delayEvidence !== 'slow_play';
  return {
    summary: hasOwnGap ? 'close the gap' : 'please speed up',
    explanation:
      blockedFlightCount > 0 ? `${formatCount(blockedFlightCount, 'flight')} waiting` : undefined,
  };
}

function describePlaying({ cachedFlight, now, deltaMin }: PaceBannerState): PaceBannerContent {
  const { pace, utcOffsetMinutes } = cachedFlight.flight;
  const currentLog = cachedFlight.progress.holeLogs.at(-1);
  if (currentLog?.absences?.at(-1)?.endedAt === null) {
    return {
      tone: 'info',
      icon: 'walk',
      title: 'Play has resumed',
      detail: 'Your clock waits until you are back at your ball',
    };
  }
  if (currentLog?.breakEndsAt && currentLog.breakEndsAt > now) {
    const endTime = formatClockTime(currentLog.breakEndsAt, utcOffsetMinutes);
    return {
      tone: 'info',
      icon: 'coffee-outline',
      title: 'Halfway break',
      detail: `Be on the ${formatTeeName(getHoleLabel(cachedFlight.course, currentLog.holeNumber))} by ${endTime}`,
    };
  }

  if (currentLog?.isAtTurn) {
    return {
      tone: 'info',
      icon: 'coffee-outline',
      title: 'At the turn',
      detail: 'Play on when you are ready, or finish after nine',
    };
  }

  const status = getPaceStatus(deltaMin);
  const { label, icon, tone } = PACE_APPEARANCES[status];
  const cause = status === 'ok' ? null : describeDelayCause(pace);
  const forecast =
    pace.forecastFinishAt !== null &&
    `Finish about ${formatClockTime(Math.max(pace.forecastFinishAt, now), utcOffsetMinutes)}`;
  return {
    tone,
    icon,
    title: joinDetails(label, cause?.summary),
    detail: [cause?.explanation, forecast].filter(Boolean).join('. ') || 'Your clock is running',
  };
}

function describeFlightStatus(state: PaceBannerState): PaceBannerContent {
  switch (state.cachedFlight.progress.status) {
    case 'waiting':
      return describeWaiting(state);
    case 'playing':
      return describePlaying(state);
    case 'abandoned':
      return { tone: 'neutral', icon: 'pause', title: 'Round paused', detail: 'Nothing is lost' };
    case 'finished':
      return {
        tone: 'neutral',
        icon: 'flag-checkered',
        title: 'Round finished',
        detail: 'Tracking has stopped',
      };
  }
}

export function describePace(state: PaceBannerState): PaceBannerContent {
  const staleDataTitle = describeStaleData(state);
  if (state.cachedFlight.suspension) {
    return {
      tone: 'behind',
      icon: 'alert-octagon',
      title: 'Play suspended · clock paused',
      detail: joinDetails(staleDataTitle, state.cachedFlight.suspension.reason),
    };
  }

  const connection = { icon: 'cloud-off-outline', detail: describeConnection(state) } as const;
  if (staleDataTitle) return { ...connection, tone: 'neutral', title: staleDataTitle };
  const content = describeFlightStatus(state);
  return state.isOnline ? content : { ...content, ...connection };
}

/** The delta, or the tee time before the start. Null while play is suspended. */
export function getPaceFigure({
  cachedFlight: { flight, progress, suspension },
  deltaMin,
}: PaceBannerState): { value: string; unit: string } | null {
  if (suspension) return null;
  return hasFlightStarted(progress)
    ? { value: formatDelta(deltaMin), unit: 'min' }
    : { value: formatClockTime(flight.plan.teeTime, flight.utcOffsetMinutes), unit: '' };
}
