import { calculateLineLengthMeters, findPointAlongLine } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { writeTemporaryFile } from '../../test/support/temporaryFiles.ts';
import { createHeronLakesCourse, createSaltmarshLinksCourse } from '../demoCourses/index.ts';
import { detectHoles } from './detectHoles.ts';
import { readTrackFile } from './inputFiles.ts';

function writeTrackFile(content) {
  return writeTemporaryFile('track.csv', content);
}

/** A point every 5 s of a walk at 1 m/s along every centre line. */
function createTrack(course) {
  const line = course.holes.flatMap((hole) => hole.centreLine);
  return range(0, calculateLineLengthMeters(line), 5).map((meters) => ({
    ...findPointAlongLine(line, meters),
    elapsedSeconds: meters,
    accuracyMeters: 5,
  }));
}

describe('readTrackFile', () => {
  it('sorts the points by time', async () => {
    const filePath = await writeTrackFile(
      'elapsed_s,lat,lng,accuracy_m\r\n2,52,-1,8\r\n0.5,51,-2,4\r\n',
    );

    expect(await readTrackFile(filePath)).toEqual([
      { elapsedSeconds: 0.5, lat: 51, lng: -2, accuracyMeters: 4 },
      { elapsedSeconds: 2, lat: 52, lng: -1, accuracyMeters: 8 },
    ]);
  });

  it('names the row and column of an invalid value', async () => {
    const filePath = await writeTrackFile('elapsed_s,lat,lng\n0,52,-1\n1,north,-1\n');

    await expect(readTrackFile(filePath)).rejects.toThrow(/^Invalid row 2 of .* lat: /);
  });
});

describe('detectHoles', () => {
  it.each([createHeronLakesCourse(), createSaltmarshLinksCourse()])(
    'detects every hole of $name',
    (course) => {
      const { progress } = detectHoles(course, createTrack(course), 0).at(-1);

      expect(progress.holeLogs).toMatchObject(
        course.holes.map((hole) => ({ holeNumber: hole.number, source: 'gps' })),
      );
    },
  );

  it('finds the last hole of a track that has no point on the first two', () => {
    const course = createSaltmarshLinksCourse();
    const track = createTrack({ holes: course.holes.slice(2) }).map((point) => ({
      ...point,
      elapsedSeconds: point.elapsedSeconds + 1800,
    }));

    const { progress } = detectHoles(course, track, 0).at(-1);

    expect(progress.holeLogs.at(-1).holeNumber).toBe(9);
  });

  it('reports one fix every 15 s', () => {
    const course = createSaltmarshLinksCourse();

    const steps = detectHoles(course, createTrack(course).slice(0, 8), 0);

    expect(steps.map(({ fix }) => fix.at)).toEqual([0, 15_000, 30_000]);
  });
});
