import type { FlightProgress } from '@fairpace/domain';

/** The status does not tell, because a flight can be abandoned before it has started. */
export function hasFlightStarted({ holeLogs }: Pick<FlightProgress, 'holeLogs'>): boolean {
  return holeLogs.length > 0;
}
