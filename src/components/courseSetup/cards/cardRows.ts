import {
  calculateLineLengthMeters,
  type CardKey,
  type CardRowName,
  type CourseDraft,
  getCardRow,
  getCentreLine,
  holeLengthField,
  parField,
  removeTotals,
  setCardValues,
  strokeIndexField,
} from '@fairpace/domain';
import { isNotNil, round } from 'es-toolkit';

import {
  convertDistance,
  DISTANCE_UNIT_SYMBOLS,
  type DistanceUnit,
  METERS_PER_UNIT,
} from '@/utils';

export interface CardCell {
  /** In the user's unit. */
  value: number | null;
  /** What applies while `value` is null. */
  fallback: number | null;
  errorMessage: string | undefined;
}

export interface CardRow {
  name: CardRowName;
  title: string;
  /** One for each hole of the course. */
  cells: CardCell[];
}

const ROW_FIELDS = { length: holeLengthField, par: parField, strokeIndex: strokeIndexField };

export function listCardRows(course: CourseDraft, key: CardKey, unit: DistanceUnit): CardRow[] {
  const titles = {
    length: `Length, ${DISTANCE_UNIT_SYMBOLS[unit]}`,
    par: 'Par',
    strokeIndex: 'Stroke index',
  };
  return (['length', 'par', 'strokeIndex'] as const).map((name) => {
    const values = getCardRow(course, key, name);
    const convertValue = (value: number | null): number | null =>
      name === 'length' && value !== null ? convertDistance(value, unit) : value;
    const cells = course.holes.map((hole, index) => {
      const value = values[index] ?? null;
      const centreLine = getCentreLine(hole);
      return {
        value: convertValue(value),
        fallback: convertValue(
          name === 'length' ? centreLine && calculateLineLengthMeters(centreLine) : hole[name],
        ),
        errorMessage: ROW_FIELDS[name].nullable().safeParse(value).error?.issues[0]?.message,
      };
    });
    return { name, title: titles[name], cells };
  });
}

export interface CellEdit {
  rowName: CardRowName;
  holeIndex: number;
  /** More than one continues along the row. */
  values: (number | null)[];
}

export function applyCellEdit(
  course: CourseDraft,
  key: CardKey,
  { rowName, holeIndex, values }: CellEdit,
  unit: DistanceUnit,
): CourseDraft {
  const holeValues =
    values.length > 1 ? removeTotals(values.filter(isNotNil).filter(Number.isFinite)) : values;
  const storedValues = holeValues.map((value) =>
    rowName === 'length' && value !== null ? round(value * METERS_PER_UNIT[unit], 1) : value,
  );
  return setCardValues(course, key, rowName, storedValues, holeIndex);
}
