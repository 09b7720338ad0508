import { calculateCoursePace, MS_PER_HOUR, MS_PER_SECOND } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { writeTemporaryFile } from '../../test/support/temporaryFiles.ts';
import { createHeronLakesCourse } from '../demoCourses/index.ts';
import { recordNoisyTrack } from '../simulation/noisyTrack.ts';
import { createRandomSource } from '../simulation/random.ts';
import { simulateDay } from '../simulation/simulateDay.ts';
import { createOneTeeStarts } from '../simulation/starts.ts';
import { readRecordedDay } from './dayFiles.ts';
import { generateSnapshots } from './daySnapshots.ts';

const COURSE = createHeronLakesCourse();
const TRACKS_HEADER = 'flight,tee_time_s,elapsed_s,lat,lng,accuracy_m';

/** Five flights named 00 to 04, of which 02 is slow. Returns the pace after two hours. */
async function replayDay(untrackedName) {
  const starts = createOneTeeStarts({ firstTeeTime: 0, intervalMinutes: 10, flightCount: 5 });
  const flights = simulateDay({
    seed: 1,
    holes: COURSE.holes,
    starts: starts.map((start, index) => ({
      ...start,
      id: `0${index}`,
      paceFactor: index === 2 ? 1.25 : 1,
    })),
  });
  const rows = flights
    .filter(({ id }) => id !== untrackedName)
    .flatMap((flight) => {
      const teeSeconds = flight.teeTime / MS_PER_SECOND;
      return recordNoisyTrack(flight, createRandomSource(flight.id)).map((point) =>
        [
          flight.id,
          teeSeconds,
          teeSeconds + point.elapsedSeconds,
          point.lat,
          point.lng,
          point.accuracyMeters,
        ].join(),
      );
    });
  const tracksFile = await writeTemporaryFile('tracks.csv', [TRACKS_HEADER, ...rows].join('\n'));
  const { groups } = await readRecordedDay(COURSE, tracksFile, undefined);
  const [snapshot] = generateSnapshots(COURSE, groups, [2 * MS_PER_HOUR]);
  const { flights: entries, delaySections } = calculateCoursePace(snapshot);
  const slowFlights = entries.filter(({ pace }) => pace.delayCause === 'own_pace');
  return { slowFlightIds: slowFlights.map(({ flight }) => flight.id), delaySections };
}

describe('a recorded day', () => {
  it('names a tracked slow flight', async () => {
    expect(await replayDay()).toEqual({ slowFlightIds: ['02'], delaySections: [] });
  });

  it('has a section around a slow group without a phone', async () => {
    expect(await replayDay('02')).toMatchObject({
      slowFlightIds: [],
      delaySections: [{ flightAheadId: '01', flightBehindId: '03' }],
    });
  });

  it('is rejected when a flight has two tee times', async () => {
    const content = `${TRACKS_HEADER}\n7,0,0,52,-1,5\n7,600,15,52,-1,5`;
    const tracksFile = await writeTemporaryFile('tracks.csv', content);

    await expect(readRecordedDay(COURSE, tracksFile, undefined)).rejects.toThrow(
      'Flight "7" has more than one tee_time_s: 0, 600',
    );
  });
});
