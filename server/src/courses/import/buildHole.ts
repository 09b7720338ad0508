import {
  calculateDistanceMeters,
  type Hazard,
  type HoleDraft,
  isInsidePolygon,
  type LatLng,
  MAX_SHAPES_PER_HOLE,
  TEE_COLOURS,
  type TeePoint,
} from '@fairpace/domain';

import { parsePar, parseStrokeIndex } from './holeTags.ts';
import type { MatchedHole } from './matchShapes.ts';
import type { Shape } from './shapes.ts';

/** Farther from the end of the line, the centroid lies in another hole's half of a double green. */
const MAX_CENTROID_OFFSET_METERS = 25;

/** Undefined when the hole has no green, or neither candidate is on it. */
function findGreenCentre({ green, isGreenShared, end }: MatchedHole): LatLng | undefined {
  if (!green) return undefined;
  const isDoubleGreen =
    isGreenShared || calculateDistanceMeters(end, green.centroid) > MAX_CENTROID_OFFSET_METERS;
  const candidates = isDoubleGreen ? [end, green.centroid] : [green.centroid, end];
  return candidates.find((point) => isInsidePolygon(point, green.area.polygon));
}

/** From tags such as tee=white;yellow. A tee set's id is its colour. */
function listTeePoints(teeBoxes: Shape[]): TeePoint[] {
  return TEE_COLOURS.flatMap((colour) => {
    const teeBox = teeBoxes.find(({ tags }) =>
      (tags.tee ?? tags.colour)?.toLowerCase().split(/\W+/).includes(colour),
    );
    return teeBox ? { teeSetId: colour, point: teeBox.centroid } : [];
  });
}

/** `loopIndex` is 1 for the second number of a hole that is played twice. */
export function buildHole(hole: MatchedHole, number: number, loopIndex: number): HoleDraft {
  const shapes = hole.shapes.slice(0, MAX_SHAPES_PER_HOLE);
  const teeBoxes = shapes.filter(({ kind }) => kind === 'tee');
  const greenCentre = findGreenCentre(hole);
  return {
    number,
    par: parsePar(hole.tags, loopIndex),
    strokeIndex: parseStrokeIndex(hole.tags, loopIndex),
    parTimeMin: null,
    tee: hole.start,
    teePoints: listTeePoints(teeBoxes),
    teeBoxes: teeBoxes.map(({ area }) => area.polygon),
    centreLine: hole.points,
    greenCentre: greenCentre ?? hole.end,
    greenPolygon: greenCentre && hole.green ? hole.green.area.polygon : null,
    fairways: shapes.filter(({ kind }) => kind === 'fairway').map(({ area }) => area),
    hazards: shapes.flatMap(({ kind, area }): Hazard[] =>
      kind === 'bunker' || kind === 'water' ? [{ type: kind, ...area }] : [],
    ),
  };
}
