import * as z from 'zod';

import { type MapFeature, tagsSchema } from './mapFeatures.ts';
import { OsmElements } from './osmElements.ts';
import { parseValue } from './parseJson.ts';

const elementIdSchema = z.union([z.number(), z.string()]).transform(String);

const geometrySchema = z
  .array(
    z
      .object({ lat: z.number(), lon: z.number() })
      .transform(({ lat, lon }) => ({ lat, lng: lon }))
      .nullable(),
  )
  .default([]);

const memberSchema = z.object({
  type: z.string(),
  ref: elementIdSchema,
  role: z.string().default(''),
  geometry: geometrySchema,
});

const elementSchema = z.object({
  type: z.string(),
  id: elementIdSchema.optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  tags: tagsSchema,
  nodes: z.array(elementIdSchema).default([]),
  geometry: geometrySchema,
  members: z.array(memberSchema).default([]),
});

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
      elements.addNode(id, { lat, lng: lon });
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
