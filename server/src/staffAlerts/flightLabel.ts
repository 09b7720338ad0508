import type { Timestamp } from '@fairpace/domain';
import { DateTime } from 'luxon';

interface LabelledFlight {
  teeTime: Timestamp;
  shotgunLabel: string | null;
  timeZone: string;
}

/** "9:30", or "7A" in a shotgun start. */
export function formatFlightLabel({ teeTime, shotgunLabel, timeZone }: LabelledFlight): string {
  return shotgunLabel ?? DateTime.fromMillis(teeTime, { zone: timeZone }).toFormat('H:mm');
}
