import {
  type CourseDraft,
  detachHoleShapes,
  findCourseLocation,
  findMissingPoint,
  findPlacementProblem,
  findUnplacedHole,
  type HoleDraft,
  type LatLng,
  replaceHole,
  roundPoint,
  setHolePart,
} from '@fairpace/domain';
import { useMemo, useState } from 'react';

import { useToast } from '@/components/common';

import type { CourseForm } from '../useCourseForm';
import { type HoleShape, listHoleShapes, type MapTarget } from './holeShapes';
import { placePoints } from './placePoints';
import { useEditHistory } from './useEditHistory';

export interface MapEditor {
  course: CourseDraft;
  /** Undefined while the whole course is shown. */
  hole: HoleDraft | undefined;
  shapes: HoleShape[];
  selectedShape: HoleShape | undefined;
  /** The chosen tool, or else the next required point. */
  target: MapTarget | null;
  isTargetChosen: boolean;
  /** Changes when the camera must be fitted again. */
  cameraVersion: number;
  canUndo: boolean;
  selectHole: (holeNumber: number | null) => void;
  selectShape: (id: string | null) => void;
  chooseTarget: (target: MapTarget | null) => void;
  /** Sets `target`, then moves on to the next hole if that completed a new one. False if refused. */
  setTargetPoints: (points: LatLng[]) => boolean;
  /** Empty `points` remove the shape. */
  setShapePoints: (id: string, points: LatLng[]) => void;
  setPar: (par: number) => void;
  /** Takes the hole off the map, and frees its outlines for any hole. */
  clearHole: () => void;
  undoEdit: () => void;
  fitCamera: () => void;
  showWholeCourse: () => void;
}

function findRequiredTarget(course: CourseDraft, hole: HoleDraft | undefined): MapTarget | null {
  if (!findCourseLocation(course)) return { kind: 'centre' };
  return hole ? findMissingPoint(hole) : null;
}

export function useMapEditor(
  form: CourseForm,
  holeNumber: number | null,
  onSelectHole: (holeNumber: number | null) => void,
): MapEditor {
  const { draft: course } = form;
  const showToast = useToast();
  const { canUndo, applyEdit, undoEdit } = useEditHistory(form);
  const [chosenTarget, setChosenTarget] = useState<MapTarget | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cameraVersion, setCameraVersion] = useState(0);

  const hole = course.holes.find(({ number }) => number === holeNumber);
  const shapes = useMemo(
    () => (hole ? listHoleShapes(hole, course.teeSets) : []),
    [hole, course.teeSets],
  );
  const selectedShape = shapes.find(({ id }) => id === selectedId);
  const target = chosenTarget ?? (selectedShape ? null : findRequiredTarget(course, hole));
  const fitCamera = (): void => setCameraVersion((version) => version + 1);

  function chooseTarget(nextTarget: MapTarget | null): void {
    setChosenTarget(nextTarget);
    setSelectedId(null);
  }

  function selectHole(number: number | null): void {
    chooseTarget(null);
    onSelectHole(number);
  }

  function selectShape(id: string | null): void {
    setSelectedId(id);
    if (id) setChosenTarget(null);
  }

  function setTargetPoints(exactPoints: LatLng[]): boolean {
    if (!target) return false;
    const points = exactPoints.map(roundPoint);
    const problem =
      hole &&
      points[0] &&
      target.kind !== 'centre' &&
      findPlacementProblem(course.holes, hole.number, target, points[0]);
    if (problem) {
      showToast(problem, { isError: true });
      return false;
    }
    const edited = placePoints(course, hole, target, points);
    applyEdit(edited);
    if (chosenTarget) chooseTarget(null);
    else selectHole(findUnplacedHole(edited.holes, hole?.number)?.number ?? null);
    return true;
  }

  function setShapePoints(id: string, points: LatLng[]): void {
    const shape = shapes.find((candidate) => candidate.id === id);
    const isRemoval = points.length === 0;
    if (!hole || !shape || (isRemoval && !shape.isRemovable)) return;
    // A removal shifts the indexes in the other shapes' ids.
    if (isRemoval) setSelectedId(null);
    applyEdit(replaceHole(course, setHolePart(hole, shape.part, points)));
  }

  return {
    course,
    hole,
    shapes,
    selectedShape,
    target,
    isTargetChosen: chosenTarget !== null,
    cameraVersion,
    canUndo,
    selectHole,
    selectShape,
    chooseTarget,
    setTargetPoints,
    setShapePoints,
    setPar: (par) => hole && applyEdit(replaceHole(course, { ...hole, par })),
    clearHole: () => {
      chooseTarget(null);
      if (hole) applyEdit(detachHoleShapes(course, hole));
    },
    undoEdit: () => selectHole(undoEdit()),
    fitCamera,
    showWholeCourse: () => {
      selectHole(null);
      fitCamera();
    },
  };
}
