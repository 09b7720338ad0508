import type { Area, LatLng } from '@fairpace/domain';
import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import { getFeatureKind, isSceneryKind, type MapFeature, tagsSchema } from '../mapFeatures.ts';
import { coordinateSchema, createListSchema, parseValue } from './parseJson.ts';

const positionSchema = z
  .tuple([coordinateSchema, coordinateSchema], z.unknown())
  .transform(([lng, lat]): LatLng => ({ lat, lng }));
const lineSchema = createListSchema(positionSchema);
const areaSchema = createListSchema(lineSchema).transform(
  ([polygon = [], ...innerRings]): Area => ({ polygon, innerRings }),
);

const singleGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint') }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: createListSchema(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: areaSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: createListSchema(areaSchema) }),
]);
type Geometry = z.infer<typeof singleGeometrySchema>;

const geometriesSchema = z
  .discriminatedUnion('type', [
    singleGeometrySchema,
    z.object({
      type: z.literal('GeometryCollection'),
      geometries: createListSchema(singleGeometrySchema),
    }),
  ])
  .nullish()
  .transform((geometry): Geometry[] => {
    if (!geometry) return [];
    return geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry];
  });

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

function listLines(geometry: Geometry): LatLng[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function listAreas(geometry: Geometry): Area[] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Reads the golf features and the scenery. Only invalid geometry of a golf feature is an error. */
export function readGeoJson(values: unknown[]): MapFeature[] {
  return values.flatMap((value, index) => {
    const { properties, geometry } = parseValue(featureSchema, value, `features.${index}`);
    // Some converters nest the tags in a property of their own.
    const tags = tagsSchema.parse(isPlainObject(properties?.tags) ? properties.tags : properties);
    const kind = getFeatureKind(tags);
    if (!kind) return [];

    const geometries = isSceneryKind(kind)
      ? (geometriesSchema.safeParse(geometry).data ?? [])
      : parseValue(geometriesSchema, geometry, `features.${index}.geometry`);
    return {
      kind,
      tags,
      point: geometries[0]?.type === 'Point' ? geometries[0].coordinates : null,
      lines: geometries.flatMap(listLines),
      areas: geometries.flatMap(listAreas),
    };
  });
}
