import { formatOrdinalHole } from '../course/nines.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';

export interface FlightStart {
  teeTime: Timestamp;
  shotgunLabel: string | null;
  startHoleLabel: string;
}

/**
 * What staff call a flight: "7:50", or "7A" in a shotgun start. It is "7:50 (10th)" or
 * "7:50 (Red 1)" when another of `flights` leaves another tee in the same minute.
 */
export function createFlightLabel(
  { teeTime, shotgunLabel, startHoleLabel }: FlightStart,
  flights: readonly FlightStart[],
  formatTime: (time: Timestamp) => string,
): string {
  if (shotgunLabel !== null) return shotgunLabel;
  const needsTee =
    startHoleLabel !== '1' &&
    flights.some(
      (other) =>
        Math.abs(other.teeTime - teeTime) < MS_PER_MINUTE &&
        other.startHoleLabel !== startHoleLabel,
    );
  const time = formatTime(teeTime);
  return needsTee ? `${time} (${formatOrdinalHole(startHoleLabel)})` : time;
}
