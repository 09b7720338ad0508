import type { EventDetail, EventHeader, ParticipantStatus, StartSlot } from '@/api/generated';
import { formatClockTime, formatEventFormat, formatLocalDate, joinDetails } from '@/utils';

export const PARTICIPANT_STATUS_LABELS: Record<ParticipantStatus, string> = {
  active: 'Playing',
  withdrawn: 'Withdrawn',
  disqualified: 'Disqualified',
  no_show: 'No-show',
};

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

/** "10", or "7A" in a shotgun start. */
export function formatStartHole({ startHole, shotgunLabel }: Omit<StartSlot, 'teeTime'>): string {
  return shotgunLabel ?? String(startHole);
}

/** "8:00, hole 7A". */
export function formatStart(slot: StartSlot, utcOffsetMinutes: number): string {
  return `${formatClockTime(slot.teeTime, utcOffsetMinutes)}, hole ${formatStartHole(slot)}`;
}
