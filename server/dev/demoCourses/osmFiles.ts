import { closePolygon, type Hole, type LatLng, toLngLatTuple } from '@fairpace/domain';
import { escapeUTF8 } from 'entities';

// Writes courses in the OpenStreetMap formats, as input for the importer's tests and benchmark.

export interface Way {
  tags: Record<string, string>;
  points: LatLng[];
}

function createAreaWay(golf: string, polygon: LatLng[]): Way {
  return { tags: { golf }, points: closePolygon(polygon) };
}

/** Only the hole's line carries its number, as in OpenStreetMap. */
export function listHoleWays(hole: Hole): Way[] {
  const tags = {
    golf: 'hole',
    ref: `${hole.number}`,
    par: `${hole.par}`,
    handicap: `${hole.strokeIndex}`,
  };
  return [
    { tags, points: hole.centreLine },
    createAreaWay('green', hole.greenPolygon),
    ...hole.teeBoxes.map((polygon) => createAreaWay('tee', polygon)),
    ...hole.fairways.map(({ polygon }) => createAreaWay('fairway', polygon)),
    ...hole.hazards.map(({ type, polygon }) =>
      createAreaWay(type === 'water' ? 'water_hazard' : type, polygon),
    ),
  ];
}

export function serializeGeoJson(ways: Way[]): string {
  const features = ways.map(({ tags, points }) => {
    const positions = points.map(toLngLatTuple);
    const geometry =
      tags.golf === 'hole' || points[0] !== points.at(-1)
        ? { type: 'LineString', coordinates: positions }
        : { type: 'Polygon', coordinates: [positions] };
    return { type: 'Feature', properties: tags, geometry };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function serializeOverpassJson(ways: Way[]): string {
  const elements = ways.map(({ tags, points }, index) => ({
    type: 'way',
    id: index + 1,
    tags,
    geometry: points.map(({ lat, lng }) => ({ lat, lon: lng })),
  }));
  return JSON.stringify({ elements });
}

export function serializeOsmXml(ways: Way[]): string {
  const points = [...new Set(ways.flatMap((way) => way.points))];
  const nodeIds = new Map(points.map((point, index) => [point, index + 1]));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...points.map(
      (point) => `<node id="${nodeIds.get(point)}" lat="${point.lat}" lon="${point.lng}"/>`,
    ),
    ...ways.flatMap((way, index) => [
      `<way id="${index + 1}">`,
      ...way.points.map((point) => `<nd ref="${nodeIds.get(point)}"/>`),
      ...Object.entries(way.tags).map(
        ([key, value]) => `<tag k="${key}" v="${escapeUTF8(value)}"/>`,
      ),
      '</way>',
    ]),
    '</osm>',
  ].join('\n');
}
