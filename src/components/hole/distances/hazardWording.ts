import type { HazardDistances } from '@fairpace/domain';
import { capitalize } from 'es-toolkit';

import { type DistanceUnit, formatDistance } from '@/utils';

/** "Bunker left", "Water ahead". */
function formatHazardName({ type, side }: HazardDistances): string {
  return `${capitalize(type)} ${side === 'centre' ? 'ahead' : side}`;
}

/** For screen readers: "Bunker left, reach 43 m, carry 65 m". */
export function describeHazard(hazard: HazardDistances, unit: DistanceUnit): string {
  const reach = formatDistance(hazard.reachMeters, unit);
  const carry = formatDistance(hazard.carryMeters, unit);
  return `${formatHazardName(hazard)}, reach ${reach}, carry ${carry}`;
}
