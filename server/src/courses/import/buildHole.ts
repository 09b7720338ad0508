import {
  type Hazard,
  type HoleDraft,
  MAX_SHAPES_PER_HOLE,
  selectGreenCentre,
  TEE_COLOURS,
  type TeePoint,
} from '@fairpace/domain';

import { parsePar, parseStrokeIndex } from './holeTags.ts';
import type { MatchedHole } from './matchShapes.ts';
import type { Shape } from './shapes.ts';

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
  const { green, end, isGreenShared } = hole;
  const greenCentre =
    green && selectGreenCentre({ ...green.area, centroid: green.centroid }, end, isGreenShared);
  return {
    number,
    par: parsePar(hole.tags, loopIndex),
    strokeIndex: parseStrokeIndex(hole.tags, loopIndex),
    parTimeMin: null,
    tee: hole.start,
    teePoints: listTeePoints(teeBoxes),
    teeBoxes: teeBoxes.map(({ area }) => area.polygon),
    centreLine: hole.points,
    greenCentre: greenCentre ?? end,
    greenPolygon: greenCentre && green ? green.area.polygon : null,
    fairways: shapes.filter(({ kind }) => kind === 'fairway').map(({ area }) => area),
    hazards: shapes.flatMap(({ kind, area }): Hazard[] =>
      kind === 'bunker' || kind === 'water' ? [{ type: kind, ...area }] : [],
    ),
  };
}
