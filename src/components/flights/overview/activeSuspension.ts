import type { LiveFlights, Suspension } from '@/api/generated';

export function findActiveSuspension({ suspensions }: LiveFlights): Suspension | undefined {
  return suspensions.find(({ endedAt }) => endedAt === null);
}
