import { parField, strokeIndexField } from '@fairpace/domain';

import type { Tags } from './mapFeatures.ts';

const PAR_KEYS = ['par', 'par:men', 'golf:par', 'par:women'];
const STROKE_INDEX_KEYS = ['handicap:men', 'handicap', 'golf:handicap', 'stroke_index'];
const COURSE_NAME_KEYS = ['golf:course:name', 'course:name', 'golf:course', 'course'];
/** golf:course usually gives the course's size. */
const COURSE_SIZE_PATTERN = /^\d+[_ -]?holes?$/i;

/** "1;10" and "1/10" mark a hole that is played on both loops of a nine. */
const TWO_LOOP_PATTERN = /^(\d) ?[;/,&+-] ?(1\d)$/;
const HOLE_NUMBER_PATTERNS = [/(?:hole|#) ?(\d\d?)(?!\d)/i, /(?<!\d)(\d\d?)(?!\d)/];
const PAR_IN_NAME_PATTERN = /\bpar ?\d/i;

function getHoleLabel(tags: Tags): string {
  const labels = [tags.ref, tags.hole, tags.name?.replace(PAR_IN_NAME_PATTERN, '')];
  return labels.find((label) => label && /\d/.test(label)) ?? '';
}

export function parseHoleNumbers(tags: Tags): number[] {
  const label = getHoleLabel(tags);
  const [first = 0, second = 0] = TWO_LOOP_PATTERN.exec(label)?.slice(1).map(Number) ?? [];
  if (first > 0 && second === first + 9) return [first, second];

  const number = Number(
    HOLE_NUMBER_PATTERNS.map((pattern) => pattern.exec(label)?.[1]).find(Boolean),
  );
  return number > 0 ? [number] : [];
}

/** The words before the number in "Red 4" or "B4", which can name one of a club's nines. */
export function parseLabelPrefix(tags: Tags): string | undefined {
  return [tags.ref, tags.name]
    .map((label) =>
      /^\p{L}[\p{L} ]*(?=[ #:-]{0,3}\d)/u
        .exec(label ?? '')?.[0]
        .replace(/\bhole\b/i, '')
        .trim(),
    )
    .find(Boolean);
}

export function parseCourseName(tags: Tags): string | undefined {
  return COURSE_NAME_KEYS.map((key) => tags[key]).find(
    (name) => name && !COURSE_SIZE_PATTERN.test(name),
  );
}

/** A tag can list one value for each loop. */
function parseLoopValue(tags: Tags, keys: string[], loopIndex: number): number {
  const values =
    keys
      .map((key) => tags[key])
      .find(Boolean)
      ?.split(/[;/,]/) ?? [];
  return Number(values[loopIndex] ?? values[0]);
}

export function parsePar(tags: Tags, loopIndex: number): number | null {
  return parField.safeParse(parseLoopValue(tags, PAR_KEYS, loopIndex)).data ?? null;
}

export function parseStrokeIndex(tags: Tags, loopIndex: number): number | null {
  return (
    strokeIndexField.safeParse(parseLoopValue(tags, STROKE_INDEX_KEYS, loopIndex)).data ?? null
  );
}
