import type { Area, Hazard, HoleDraft, LatLng } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { courseSettingsSchema } from '../../courses.schemas.ts';
import { courseDraftSchema, type ImportedCourse } from '../../courseSetup.schemas.ts';
import { courseShapesSchema } from '../../mapShapes.schemas.ts';
import { isClosedLine } from '../geometry/assembleRings.ts';
import { isPlayFeature, type MapFeature, type PlayFeature, type PlayKind } from '../mapFeatures.ts';
import { parseValue } from './parseJson.ts';
import { describeSkippedFeatures } from '../skippedFeatures.ts';

const exportedSettingsSchema = courseSettingsSchema.extend(courseShapesSchema.shape);

function openRing(ring: LatLng[]): LatLng[] {
  return isClosedLine(ring) ? ring.slice(0, -1) : ring;
}

function listAreas({ areas }: PlayFeature): Area[] {
  return areas.map(({ polygon, innerRings }) => ({
    polygon: openRing(polygon),
    innerRings: innerRings.map(openRing),
  }));
}

function parseNumber(text: string | undefined): number | null {
  return text === undefined ? null : Number(text);
}

function readHole(number: number, features: PlayFeature[]): HoleDraft {
  const selectKind = (kind: PlayKind): PlayFeature[] =>
    features.filter((feature) => feature.kind === kind);
  const [hole] = selectKind('hole');
  const tees = selectKind('tee');
  const greens = selectKind('green');
  return {
    number,
    par: parseNumber(hole?.tags.par),
    strokeIndex: parseNumber(hole?.tags.handicap),
    parTimeMin: parseNumber(hole?.tags.par_time),
    tee: tees.find(({ point, tags }) => point && !tags.tee_set)?.point ?? null,
    teePoints: tees.flatMap(({ point, tags }) =>
      point && tags.tee_set ? { teeSetId: tags.tee_set, point } : [],
    ),
    teeBoxes: tees.flatMap(listAreas).map(({ polygon }) => polygon),
    centreLine: hole?.tags.default_line ? null : (hole?.lines[0] ?? null),
    greenCentre: greens.find(({ point }) => point)?.point ?? null,
    greenPolygon: greens.flatMap(listAreas)[0]?.polygon ?? null,
    fairways: selectKind('fairway').flatMap(listAreas),
    hazards: features.flatMap((feature): Hazard[] => {
      const type = feature.kind;
      return type === 'bunker' || type === 'water'
        ? listAreas(feature).map((area) => ({ ...area, type }))
        : [];
    }),
  };
}

/** The inverse of `exportCourse`. Each feature names its hole, so nothing is matched or simplified. */
export function readExportedCourse(
  settingsValue: unknown,
  allFeatures: MapFeature[],
): ImportedCourse {
  const features = allFeatures.filter(isPlayFeature);
  const settings = parseValue(exportedSettingsSchema, settingsValue, 'fairpace');
  const holes = range(1, settings.holeCount + 1).map((number) =>
    readHole(
      number,
      features.filter(({ tags }) => Number(tags.ref) === number),
    ),
  );
  const unassignedFeatures = features.filter(({ tags }) => !holes[Number(tags.ref) - 1]);
  return {
    course: parseValue(courseDraftSchema, { ...settings, holes }, 'course'),
    warnings: describeSkippedFeatures(
      unassignedFeatures.map(({ kind }) => ({ kind, reason: 'no_number' })),
    ),
  };
}
