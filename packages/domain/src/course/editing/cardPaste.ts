import { capitalize, round } from 'es-toolkit';

import { type CardKey, type CardRowName, setCardRating, setCardValues } from './cardEdits.ts';
import { parseCardText, type TextRow } from './cardText.ts';
import { holeLengthField, MAX_TEE_SETS, parField, strokeIndexField } from '../courseFields.ts';
import { type CourseDraft, type Gender, TEE_COLOURS, type TeeSet } from '../types.ts';

export interface PastedCard {
  course: CourseDraft;
  /** The labels of the rows that were applied, and of those that were not understood. */
  usedLabels: string[];
  skippedLabels: string[];
}

const ROW_FIELDS = { length: holeLengthField, par: parField, strokeIndex: strokeIndexField };
const WOMEN_PATTERN = /\b(wom[ae]n|lad(y|ies)|damen|dames)|\([wl]\)/i;
const STROKE_INDEX_PATTERN = /\b(s\.?\s?i\b|stroke|index|hcp|hdcp|handicap)/i;

function getRowName(label: string): CardRowName {
  if (/\bpar\b/i.test(label)) return 'par';
  return STROKE_INDEX_PATTERN.test(label) ? 'strokeIndex' : 'length';
}

function hasWord(label: string, word: string): boolean {
  return ` ${label.toLowerCase()} `.includes(` ${word.toLowerCase()} `);
}

function findTeeSet({ teeSets }: CourseDraft, label: string): TeeSet | undefined {
  return (
    teeSets.find(({ name }) => hasWord(label, name)) ??
    teeSets.find(({ colour }) => hasWord(label, colour))
  );
}

/** Adds the tee set of a row that is named after a colour which the course lacks. */
function addMissingTeeSet(course: CourseDraft, { label }: TextRow): CourseDraft {
  const colour = TEE_COLOURS.find((candidate) => hasWord(label, candidate));
  const isIdTaken = course.teeSets.some(({ id }) => id === colour);
  if (!colour || isIdTaken || findTeeSet(course, label) || course.teeSets.length >= MAX_TEE_SETS)
    return course;
  const teeSet = { id: colour, name: capitalize(colour), colour, courseRating: null, slope: null };
  return { ...course, teeSets: [...course.teeSets, teeSet] };
}

/** Without a tee set in the label: the main card, or the women's cards, else the last tee set's. */
function listCardKeys(course: CourseDraft, label: string, gender: Gender): CardKey[] {
  const { teeSets } = course;
  const namedTeeSet = findTeeSet(course, label);
  if (namedTeeSet) return [{ teeSetId: namedTeeSet.id, gender }];
  if (getRowName(label) === 'length') return [];
  const womensTeeSets = teeSets.filter(({ womensCard }) => womensCard);
  const womensTargets = womensTeeSets.length > 0 ? womensTeeSets : teeSets.slice(-1);
  return (gender === 'men' ? teeSets.slice(0, 1) : womensTargets).map(({ id }) => ({
    teeSetId: id,
    gender,
  }));
}

/** Null when the row is not understood, or holds a value that its kind cannot have. */
function applyRow(course: CourseDraft, row: TextRow, metersPerUnit: number): CourseDraft | null {
  const rowName = getRowName(row.label);
  const gender = WOMEN_PATTERN.test(row.label) ? 'women' : 'men';
  const values =
    rowName === 'length' ? row.values.map((value) => round(value * metersPerUnit, 1)) : row.values;
  const keys = listCardKeys(course, row.label, gender);
  const isValid = [...values, ...(row.womensValues ?? [])].every(
    (value) => ROW_FIELDS[rowName].safeParse(value).success,
  );
  if (keys.length === 0 || !isValid) return null;

  let result = course;
  for (const key of keys) {
    result = setCardValues(result, key, rowName, values);
    if (row.rating) result = setCardRating(result, key, null, row.rating);
  }
  if (!row.womensValues || rowName === 'length') return result;
  for (const key of listCardKeys(result, row.label, 'women'))
    result = setCardValues(result, key, rowName, row.womensValues);
  return result;
}

/** Applies the lengths, pars, stroke indexes and ratings ("71.1/129") of a printed card. */
export function pasteCard(course: CourseDraft, text: string, metersPerUnit: number): PastedCard {
  const rows = parseCardText(text).filter(({ label }) => !/^(holes?|no\.?|#)$/i.test(label));
  const result: PastedCard = {
    course: rows.reduce(addMissingTeeSet, course),
    usedLabels: [],
    skippedLabels: [],
  };
  for (const row of rows) {
    const editedCourse = applyRow(result.course, row, metersPerUnit);
    result.course = editedCourse ?? result.course;
    (editedCourse ? result.usedLabels : result.skippedLabels).push(
      row.label || 'A row without a label',
    );
  }
  return result;
}
