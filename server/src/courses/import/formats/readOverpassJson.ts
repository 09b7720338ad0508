import * as z from 'zod';

import { type MapFeature, tagsSchema } from '../mapFeatures.ts';
import { OsmElements } from './osmElements.ts';
import { coordinateSchema, createListSchema, parseValue } from './parseJson.ts';

const elementIdSchema = z.union([z.number(), z.string()]).transform(String);

const elementTypeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['node', 'way', 'relation', 'area', 'count']));

const geometrySchema = createListSchema(
  z
    .object({ lat: coordinateSchema, lon: coordinateSchema })
    .transform(({ lat, lon }) => ({ lat, lng: lon }))
    .nullable(),
).default([]);

const memberSchema = z.object({
  type: elementTypeSchema,
  ref: elementIdSchema,
  role: z.string().default(''),
  geometry: geometrySchema,
});

const elementSchema = z.compile(
  z.object({
    type: elementTypeSchema,
    id: elementIdSchema.optional(),
    lat: coordinateSchema.optional(),
    lon: coordinateSchema.optional(),
    tags: tagsSchema,
    nodes: createListSchema(elementIdSchema).default([]),
    geometry: geometrySchema,
    members: createListSchema(memberSchema).default([]),
  }),
);

export function readOverpassJson(values: unknown[]): MapFeature[] {
  const elements = new OsmElements();
  for (const [index, value] of values.entries()) {
    const path = `elements.${index}`;
    const {
      type,
      id = path,
      lat,
      lon,
      tags,
      nodes,
      geometry,
      members,
    } = parseValue(elementSchema, value, path);
    if (type === 'node' && lat !== undefined && lon !== undefined)
      elements.addNode(id, { lat, lng: lon }, tags);
    if (type === 'way') elements.addWay(id, { tags, nodeIds: nodes, geometry });
    if (type === 'relation') {
      const wayMembers = members
        .filter((member) => member.type === 'way')
        .map((member) => ({ ...member, wayId: member.ref }));
      elements.addRelation(id, { tags, members: wayMembers });
    }
  }
  return elements.listFeatures();
}
