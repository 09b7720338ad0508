import {
  buildLineOfPlay,
  calculateDistanceMeters,
  calculateGreenDepth,
  calculateLineLengthMeters,
  findPointAlongLine,
  type HazardDistances,
  type Hole,
  type LatLng,
} from '@fairpace/domain';
import { range, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { projectPosition, unprojectOffset } from '@/services/map/camera';
import type { MapCamera, MapLine, MapViewProps } from '@/services/map/types';
import type { MapColors } from '@/theme';
import { convertDistance, type DistanceUnit, formatDistance } from '@/utils';

import { setOpacity } from '../colors';
import { listGreenFramingPoints } from '../layers/holeGeometry';
import { getEnclosingBox, isOverlapping, type LabelBox } from '../markers/labelBoxes';
import { createCentredBox, MARKER_Z_INDEXES } from '../markers/markers';
import { NEAR_GREEN_METERS } from './holeFraming';
import { type LabelRequest, type LabelSpace, layOutLabels } from './labelLayout';
import StackedLabel, { STACKED_LINE_HEIGHT } from './StackedLabel';

export interface FeatureLabelOptions extends Omit<LabelSpace, 'softObstacles'> {
  hole: Hole;
  origin: LatLng;
  flag: LatLng | null;
  hazards: readonly HazardDistances[];
  unit: DistanceUnit;
  camera: MapCamera;
  colors: MapColors;
}

interface FeatureLabel extends LabelRequest {
  id: string;
  content: ReactElement;
  accessibilityLabel?: string;
}

const HAZARD_LABEL_SIZE = { width: 38, height: 2 * STACKED_LINE_HEIGHT + 6 };
const DEPTH_LABEL_WIDTH = 128;
/** More would hide the hole. The rest get a label as the golfer walks past the first. */
const MAX_HAZARD_LABEL_COUNT = 7;
/** A golfer this close to the green's centre sees every hazard that is left. */
const MIN_HAZARD_LABEL_METERS = 30;
/** A hazard that ends within this share of a long shot catches only a mishit. */
const MISHIT_SHARE = 0.4;
const LONG_SHOT_METERS = 220;
/** A larger hazard is labelled where it is nearest to play, and not beside its outline. */
const MAX_TARGET_SIZE = 90;

function getHazardBox(hazard: HazardDistances, { hole, camera }: FeatureLabelOptions): LabelBox {
  const box = getEnclosingBox(hole.hazards[hazard.hazardIndex]?.polygon ?? [hazard.point], camera);
  return Math.max(box.width, box.height) <= MAX_TARGET_SIZE
    ? box
    : getEnclosingBox([hazard.point], camera);
}

export function listHazardBoxes(options: FeatureLabelOptions): LabelBox[] {
  return options.hazards.map((hazard) => getHazardBox(hazard, options));
}

/** Points along the line of play, closer together than a label is high. */
function listLineBoxes({ hole, origin, camera }: FeatureLabelOptions): LabelBox[] {
  const line = buildLineOfPlay(origin, hole);
  const stepMeters = Math.ceil(STACKED_LINE_HEIGHT * camera.metersPerPoint);
  return range(0, calculateLineLengthMeters(line), stepMeters).map((meters) =>
    getEnclosingBox([findPointAlongLine(line, meters)], camera),
  );
}

function listHazardLabels(options: FeatureLabelOptions): FeatureLabel[] {
  const { hole, origin, hazards, unit, camera, colors, bounds } = options;
  const greenMeters = calculateDistanceMeters(origin, hole.greenCentre);
  if (greenMeters < MIN_HAZARD_LABEL_METERS) return [];

  const mishitMeters = MISHIT_SHARE * Math.min(greenMeters, LONG_SHOT_METERS);
  const greenX = projectPosition(hole.greenCentre, camera).x;
  const rankedHazards = sortBy(hazards, [
    ({ type }) => type !== 'water',
    ({ carryMeters }) => carryMeters < mishitMeters,
    'reachMeters',
  ]);
  return rankedHazards
    .map((hazard): FeatureLabel => {
      const target = getHazardBox(hazard, options);
      const { side, type } = hazard;
      const outerSide = target.centre.x > greenX ? 'right' : 'left';
      return {
        id: `hazard-${hazard.hazardIndex}`,
        target,
        size: HAZARD_LABEL_SIZE,
        side: side === 'left' || side === 'right' ? side : outerSide,
        content: (
          <StackedLabel
            upperText={String(convertDistance(hazard.carryMeters, unit))}
            lowerText={String(convertDistance(hazard.reachMeters, unit))}
            lowerColor={colors.hazardText[type]}
          />
        ),
      };
    })
    .filter(({ target }) => isOverlapping(target, bounds, 0))
    .slice(0, MAX_HAZARD_LABEL_COUNT);
}

function buildDepthOverlay(
  { hole, flag, unit, colors }: FeatureLabelOptions,
  greenBox: LabelBox,
): { label: FeatureLabel; line: MapLine } {
  const { front, back, depthMeters, flagDepthMeters } = calculateGreenDepth(hole, flag);
  const upperText = `${formatDistance(depthMeters, unit)} deep`;
  const lowerText =
    flagDepthMeters === null ? null : `Flag ${convertDistance(flagDepthMeters, unit)} from front`;
  return {
    label: {
      id: 'green-depth',
      target: greenBox,
      size: { width: DEPTH_LABEL_WIDTH, height: STACKED_LINE_HEIGHT * (lowerText ? 2 : 1) + 8 },
      side: 'above',
      content: (
        <StackedLabel upperText={upperText} lowerText={lowerText} lowerColor={colors.greenText} />
      ),
      accessibilityLabel: [`Green ${upperText}`, lowerText].filter(Boolean).join('. '),
    },
    line: {
      id: 'green-depth',
      points: [front, back],
      color: setOpacity(colors.label, 0.25),
      width: 1.5,
      isDashed: false,
    },
  };
}

/** Each hazard's carry over its reach, beside it, and near the green its depth. None overlap. */
export function buildFeatureLabels(
  options: FeatureLabelOptions,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const { hole, origin, camera, colors, bounds, obstacles } = options;
  const greenBox = getEnclosingBox(listGreenFramingPoints(hole), camera);
  const isNearGreen = calculateDistanceMeters(origin, hole.greenCentre) <= NEAR_GREEN_METERS;
  const depthOverlays = isNearGreen ? [buildDepthOverlay(options, greenBox)] : [];
  const labels = layOutLabels(
    [...depthOverlays.map(({ label }) => label), ...listHazardLabels(options)],
    {
      bounds,
      obstacles: [...obstacles, greenBox],
      softObstacles: [...listHazardBoxes(options), ...listLineBoxes(options)],
    },
  );

  const leaderLines = labels
    .filter(({ id, placement }) => placement.isDisplaced && id !== 'green-depth')
    .map(({ id, target, placement }) => ({
      id: `leader-${id}`,
      points: [target.centre, placement.centre].map((offset) => unprojectOffset(offset, camera)),
      color: setOpacity(colors.label, 0.8),
      width: 1.25,
      isDashed: false,
    }));
  return {
    lines: [...depthOverlays.map(({ line }) => line), ...leaderLines],
    markers: labels.map(({ id, content, size, placement, accessibilityLabel }) => ({
      id,
      position: unprojectOffset(placement.centre, camera),
      content,
      ...createCentredBox(size.width, size.height),
      zIndex: MARKER_Z_INDEXES.holeNumber,
      accessibilityLabel,
    })),
  };
}
