import type { Sponsor } from '@/api/generated';

export function findHoleSponsor(sponsors: Sponsor[], holeNumber: number): Sponsor | undefined {
  return sponsors.find(({ holeNumbers }) => holeNumbers.includes(holeNumber));
}
