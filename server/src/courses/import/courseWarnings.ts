import {
  type CourseDraft,
  type HoleDraft,
  listUnassignedAreas,
  listUnassignedLines,
} from '@fairpace/domain';
import { compact, uniq, zip } from 'es-toolkit';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Writes three or more consecutive numbers as a range: 1, 2 and 4–9. */
function formatNumbers(numbers: number[]): string {
  const firstNumbers = numbers.filter((number) => !numbers.includes(number - 1));
  const lastNumbers = numbers.filter((number) => !numbers.includes(number + 1));
  return LIST_FORMAT.format(
    zip(firstNumbers, lastNumbers).flatMap(([first, last]) =>
      last - first >= 2 ? `${first}–${last}` : uniq([first, last]).map(String),
    ),
  );
}

function describeHoles(holes: Pick<HoleDraft, 'number'>[], finding: string): string | null {
  if (holes.length === 0) return null;
  const numbers = formatNumbers(holes.map(({ number }) => number));
  return `${holes.length === 1 ? 'Hole' : 'Holes'} ${numbers}: ${finding}.`;
}

function describeStrokeIndexes(foundHoles: HoleDraft[]): string | null {
  const advice = "suggested from hole length, so check them against the club's scorecard";
  const unindexedHoles = foundHoles.filter(({ strokeIndex }) => strokeIndex === null);
  return unindexedHoles.length === foundHoles.length
    ? `The file has no stroke indexes. They were ${advice}.`
    : describeHoles(
        unindexedHoles,
        `the stroke index is absent or repeated. New ones were ${advice}`,
      );
}

function describeUnnumberedCourse({ unassignedShapes }: CourseDraft): string {
  const counts: [count: number, singular: string, plural: string][] = [
    [listUnassignedLines(unassignedShapes).length, 'hole line', 'hole lines'],
    [listUnassignedAreas(unassignedShapes, 'green').length, 'green', 'greens'],
    [listUnassignedAreas(unassignedShapes, 'tee').length, 'tee box', 'tee boxes'],
    [listUnassignedAreas(unassignedShapes, 'fairway').length, 'fairway', 'fairways'],
  ];
  const contents = counts
    .filter(([count]) => count > 0)
    .map(([count, singular, plural]) => `${count} ${count === 1 ? singular : plural}`);
  return `The file has ${LIST_FORMAT.format(contents)}, but no hole numbers. You number the holes on the map: each tee, then its green.`;
}

/** `foundHoles` are the holes as the file gives them. The warnings are in the user's words. */
export function listCourseWarnings(
  course: CourseDraft,
  foundHoles: HoleDraft[],
  reversedHoles: Pick<HoleDraft, 'number'>[],
): string[] {
  return compact([
    foundHoles.length > 0
      ? describeHoles(
          course.holes.filter(({ tee }) => tee === null),
          'missing from the file',
        )
      : describeUnnumberedCourse(course),
    describeHoles(
      foundHoles.filter(({ par }) => par === null),
      'no par from 3 to 5 in the file, so you check the one that the length suggests',
    ),
    describeHoles(
      foundHoles.filter(({ greenPolygon }) => greenPolygon === null),
      'no green in the file, so a round outline is used',
    ),
    describeHoles(reversedHoles, 'drawn from the green to the tee, and turned around'),
    foundHoles.length > 0 && describeStrokeIndexes(foundHoles),
    // Only the open sea has a zone that is named after its offset.
    course.timeZone.startsWith('Etc/') &&
      'The course lies in the open sea. Latitude and longitude may be swapped.',
  ]);
}
