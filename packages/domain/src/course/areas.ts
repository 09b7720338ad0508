import type { LatLng } from '../geometry/index.ts';
import type { Area } from './types.ts';

export function listRings({ polygon, innerRings }: Area): LatLng[][] {
  return [polygon, ...innerRings];
}
