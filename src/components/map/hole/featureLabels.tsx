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
import { clamp, range, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { projectPosition, unprojectOffset } from '@/services/map/camera';
import type { MapCamera, MapLine, MapViewProps } from '@/services/map/types';
import type { MapColors } from '@/theme';
import { convertDistance, type DistanceUnit, formatDistance } from '@/utils';

import { setOpacity } from '../colors';
import { listGreenFramingPoints } from '../layers/holeGeometry';
import { getEnclosingBox, isOverlapping, type LabelBox } from '../markers/labelBoxes';
import { createCentredBox, MARKER_Z_INDEXES } from '../markers/markers';
import { groupHazards, type HazardGroup } from './hazardGroups';
import { NEAR_GREEN_METERS } from './holeFraming';
import {
  type LabelRequest,
  type LabelSide,
  type LabelSpace,
  layOutLabels,
  listCandidates,
} from './labelLayout';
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
  /** Of the line to its target, which a displaced label gets. */
  leaderColor?: string;
}

const HAZARD_LABEL_SIZE = { width: 38, height: 2 * STACKED_LINE_HEIGHT + 6 };
const DEPTH_LABEL_SIZE = { width: 92, height: STACKED_LINE_HEIGHT + 8 };
const FLAG_DEPTH_LABEL_SIZE = { width: 140, height: 2 * STACKED_LINE_HEIGHT + 8 };
/** More would hide the hole. The rest get a label as the golfer walks past the first. */
const MAX_HAZARD_LABEL_COUNT = 7;
/** A golfer this close to the green's centre sees every hazard that is left. */
const MIN_HAZARD_LABEL_METERS = 30;
/** A hazard that ends within this share of a long shot catches only a mishit. */
const MISHIT_SHARE = 0.4;
const LONG_SHOT_METERS = 220;
/** A map has one label for each this many points above its minimum height, so a low one has none. */
const HEIGHT_PER_HAZARD_LABEL = 48;
const MIN_LABELLED_MAP_HEIGHT = 140;

function getLabelSide(
  { side, box }: HazardGroup,
  { hole, camera }: FeatureLabelOptions,
): LabelSide {
  if (side === 'left' || side === 'right') return side;
  return box.centre.x > projectPosition(hole.greenCentre, camera).x ? 'right' : 'left';
}

function listHazardGroups({ hazards, hole, camera }: FeatureLabelOptions): HazardGroup[] {
  return groupHazards(hazards, hole, camera);
}

export function listHazardBoxes(options: FeatureLabelOptions): LabelBox[] {
  return listHazardGroups(options).map(({ box }) => box);
}

/** Where each hazard's label would be if nothing else were on the map. */
export function listPreferredLabelBoxes(options: FeatureLabelOptions): LabelBox[] {
  return listHazardLabels(options).flatMap((label) => listCandidates(label).slice(0, 1));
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
  const { hole, origin, unit, colors, bounds } = options;
  const greenMeters = calculateDistanceMeters(origin, hole.greenCentre);
  if (greenMeters < MIN_HAZARD_LABEL_METERS) return [];

  const mishitMeters = MISHIT_SHARE * Math.min(greenMeters, LONG_SHOT_METERS);
  const rankedGroups = sortBy(listHazardGroups(options), [
    ({ type }) => type !== 'water',
    ({ carryMeters }) => carryMeters < mishitMeters,
    'reachMeters',
  ]);
  const fittingCount = Math.floor(
    (bounds.height - MIN_LABELLED_MAP_HEIGHT) / HEIGHT_PER_HAZARD_LABEL,
  );
  return rankedGroups
    .map((hazard): FeatureLabel => {
      const { type, box: target } = hazard;
      return {
        id: `hazard-${hazard.hazardIndex}`,
        target,
        size: HAZARD_LABEL_SIZE,
        side: getLabelSide(hazard, options),
        leaderColor: colors.hazardText[type],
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
    .slice(0, clamp(fittingCount, 0, MAX_HAZARD_LABEL_COUNT));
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
      size: lowerText ? FLAG_DEPTH_LABEL_SIZE : DEPTH_LABEL_SIZE,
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
  const { hole, origin, camera, bounds, obstacles } = options;
  const greenBox = getEnclosingBox(listGreenFramingPoints(hole), camera);
  const isNearGreen = calculateDistanceMeters(origin, hole.greenCentre) <= NEAR_GREEN_METERS;
  const depthOverlays = isNearGreen ? [buildDepthOverlay(options, greenBox)] : [];
  const labels = layOutLabels(
    [...depthOverlays.map(({ label }) => label), ...listHazardLabels(options)],
    {
      bounds,
      obstacles: [...obstacles, greenBox],
      softObstacles: [
        getEnclosingBox(hole.greenPolygon, camera),
        ...listHazardBoxes(options),
        ...listLineBoxes(options),
      ],
    },
  );

  const leaderLines = labels.flatMap(({ id, target, placement, leaderColor }) =>
    placement.isDisplaced && leaderColor
      ? {
          id: `leader-${id}`,
          points: [target.centre, placement.centre].map((offset) =>
            unprojectOffset(offset, camera),
          ),
          color: setOpacity(leaderColor, 0.8),
          width: 1,
          isDashed: false,
        }
      : [],
  );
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
