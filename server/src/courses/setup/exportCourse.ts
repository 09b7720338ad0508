import {
  closePolygon,
  type CourseDraft,
  getCentreLine,
  type HoleDraft,
  type LatLng,
  listRings,
  toLngLatTuple,
} from '@fairpace/domain';
import { compact } from 'es-toolkit';
import type { Feature, FeatureCollection, Geometry, Point, Polygon } from 'geojson';

const GOLF_TAGS_BY_HAZARD_TYPE = { bunker: 'bunker', water: 'water_hazard' };

type CourseFeature = Feature<Geometry | null>;

interface ExportedCourse extends FeatureCollection<Geometry | null> {
  fairpace: Omit<CourseDraft, 'holes'>;
}

function createPoint(point: LatLng): Point {
  return { type: 'Point', coordinates: toLngLatTuple(point) };
}

function createPolygon(rings: LatLng[][]): Polygon {
  return {
    type: 'Polygon',
    coordinates: rings.map((ring) => closePolygon(ring).map(toLngLatTuple)),
  };
}

function listHoleFeatures(hole: HoleDraft): CourseFeature[] {
  function createFeature(golf: string, geometry: Geometry | null, tags?: object): CourseFeature {
    return { type: 'Feature', properties: { golf, ref: String(hole.number), ...tags }, geometry };
  }
  const line = getCentreLine(hole);
  return compact([
    createFeature('hole', line && { type: 'LineString', coordinates: line.map(toLngLatTuple) }, {
      par: hole.par,
      handicap: hole.strokeIndex,
      par_time: hole.parTimeMin,
      default_line: hole.centreLine ? null : 'yes',
    }),
    hole.tee && createFeature('tee', createPoint(hole.tee)),
    ...hole.teePoints.map(({ teeSetId, point }) =>
      createFeature('tee', createPoint(point), { tee_set: teeSetId }),
    ),
    ...hole.teeBoxes.map((polygon) => createFeature('tee', createPolygon([polygon]))),
    hole.greenCentre && createFeature('green', createPoint(hole.greenCentre)),
    hole.greenPolygon && createFeature('green', createPolygon([hole.greenPolygon])),
    ...hole.fairways.map((fairway) => createFeature('fairway', createPolygon(listRings(fairway)))),
    ...hole.hazards.map((hazard) =>
      createFeature(GOLF_TAGS_BY_HAZARD_TYPE[hazard.type], createPolygon(listRings(hazard))),
    ),
  ]);
}

/** GeoJSON with OpenStreetMap's golf tags, and the course's settings in a `fairpace` member. */
export function exportCourse({ holes, nines, ...settings }: CourseDraft): ExportedCourse {
  return {
    type: 'FeatureCollection',
    // A nine's id means nothing to another club, so an import identifies it by its greens.
    fairpace: { ...settings, nines: nines?.map(({ name }) => ({ name })) },
    features: holes.flatMap(listHoleFeatures),
  };
}
