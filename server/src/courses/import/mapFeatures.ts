import type { Area, LatLng } from '@fairpace/domain';
import * as z from 'zod';

/** OpenStreetMap tags, with keys in lower case. */
export type Tags = Partial<Record<string, string>>;

const SCENERY_KINDS = ['wood', 'tree', 'path', 'stream'] as const;
export type SceneryKind = (typeof SCENERY_KINDS)[number];
export type PlayKind = 'hole' | 'green' | 'tee' | 'fairway' | 'bunker' | 'water' | 'boundary';
export type FeatureKind = PlayKind | SceneryKind;

/** A feature, in the same form for every file format. */
export interface MapFeature<Kind = FeatureKind> {
  kind: Kind;
  tags: Tags;
  point: LatLng | null;
  lines: LatLng[][];
  /** A ring may repeat its first vertex at the end. */
  areas: Area[];
}

export type PlayFeature = MapFeature<PlayKind>;
export type SceneryFeature = MapFeature<SceneryKind>;

export function isSceneryKind(kind: FeatureKind): kind is SceneryKind {
  return SCENERY_KINDS.some((sceneryKind) => sceneryKind === kind);
}

export function isSceneryFeature(feature: MapFeature): feature is SceneryFeature {
  return isSceneryKind(feature.kind);
}

export function isPlayFeature(feature: MapFeature): feature is PlayFeature {
  return !isSceneryKind(feature.kind);
}

const KINDS_BY_TAG = new Map<string, FeatureKind>([
  ['golf=hole', 'hole'],
  ['golf=green', 'green'],
  ['golf=tee', 'tee'],
  ['golf=fairway', 'fairway'],
  ['golf=bunker', 'bunker'],
  ['golf=water_hazard', 'water'],
  ['golf=lateral_water_hazard', 'water'],
  ['golf=cartpath', 'path'],
  ['golf=path', 'path'],
  ['leisure=golf_course', 'boundary'],
  ['natural=water', 'water'],
  ['natural=wood', 'wood'],
  ['natural=scrub', 'wood'],
  ['natural=tree', 'tree'],
  ['natural=tree_row', 'tree'],
  ['landuse=reservoir', 'water'],
  ['landuse=forest', 'wood'],
  ['waterway=riverbank', 'water'],
  ['waterway=river', 'stream'],
  ['waterway=stream', 'stream'],
  ['waterway=ditch', 'stream'],
  ['waterway=drain', 'stream'],
  ['golf_cart=yes', 'path'],
  ['golf_cart=designated', 'path'],
]);
/** In order of precedence. */
const KIND_KEYS = ['golf', 'leisure', 'natural', 'landuse', 'waterway', 'golf_cart'];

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
  const kind = KIND_KEYS.map((key) => KINDS_BY_TAG.get(`${key}=${tags[key]?.toLowerCase()}`)).find(
    Boolean,
  );
  const isCulvert = kind === 'stream' && tags.tunnel !== undefined && tags.tunnel !== 'no';
  return isCulvert ? undefined : kind;
}
