import type { Area, LatLng } from '@fairpace/domain';
import * as z from 'zod';

/** OpenStreetMap tags, with keys in lower case. */
export type Tags = Partial<Record<string, string>>;

export type FeatureKind = 'hole' | 'green' | 'tee' | 'fairway' | 'bunker' | 'water' | 'boundary';

/** A golf feature, in the same form for every file format. */
export interface MapFeature {
  kind: FeatureKind;
  tags: Tags;
  lines: LatLng[][];
  /** A ring may repeat its first vertex at the end. */
  areas: Area[];
}

const KINDS_BY_GOLF_TAG = new Map<string | undefined, FeatureKind>([
  ['hole', 'hole'],
  ['green', 'green'],
  ['tee', 'tee'],
  ['fairway', 'fairway'],
  ['bunker', 'bunker'],
  ['water_hazard', 'water'],
  ['lateral_water_hazard', 'water'],
]);

/** GIS programs write numbers, and a null or an empty string for each unset column. */
export const tagsSchema = z
  .record(z.string(), z.unknown())
  .nullish()
  .transform((properties): Tags => {
    const entries = Object.entries(properties ?? {})
      .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
      .map(([key, value]) => [key.toLowerCase(), String(value).trim()] as const);
    return Object.fromEntries(entries.filter(([, value]) => value !== ''));
  });

export function getFeatureKind(tags: Tags): FeatureKind | undefined {
  const golfKind = KINDS_BY_GOLF_TAG.get(tags.golf?.toLowerCase());
  if (golfKind) return golfKind;
  if (tags.leisure === 'golf_course') return 'boundary';
  const isWater =
    tags.natural === 'water' || tags.landuse === 'reservoir' || tags.waterway === 'riverbank';
  return isWater ? 'water' : undefined;
}
