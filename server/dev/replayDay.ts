import path from 'node:path';
import { parseArgs } from 'node:util';

import { calculateCoursePace, MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { attempt, range } from 'es-toolkit';

import { runCommand } from '#server/commands/runCommand';
import { StartupError } from '#server/config/serverConfig';

import { readRecordedDay } from './replay/dayFiles.ts';
import { generateSnapshots } from './replay/daySnapshots.ts';
import { readCourseFile } from './replay/inputFiles.ts';

const USAGE =
  'Usage: npm run -s day:replay -- COURSE_FILE TRACKS_FILE [--course NAME] [--tee-sheet FILE]';
const MAX_DURATION_MS = 2 * MS_PER_DAY;

/** npm runs a script in the package's directory, and records the caller's in INIT_CWD. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

await runCommand(async () => {
  const [, args] = attempt(() =>
    parseArgs({
      allowPositionals: true,
      options: { course: { type: 'string' }, 'tee-sheet': { type: 'string' } },
    }),
  );
  const [courseFile, tracksFile, ...extraArguments] = args?.positionals ?? [];
  if (!args || !courseFile || !tracksFile || extraArguments.length > 0)
    throw new StartupError(USAGE);
  const course = await readCourseFile(resolvePath(courseFile), args.values.course);
  const sheetFile = args.values['tee-sheet'];
  const { groups, lastFixAt } = await readRecordedDay(
    course,
    resolvePath(tracksFile),
    sheetFile && resolvePath(sheetFile),
  );

  // A clock that does not start on the day itself, such as Unix time, is read from the first tee time.
  const firstTeeTime = groups[0]?.teeTime ?? 0;
  const startsAt = firstTeeTime < MS_PER_DAY ? 0 : firstTeeTime - (firstTeeTime % MS_PER_MINUTE);
  if (lastFixAt - startsAt > MAX_DURATION_MS)
    throw new StartupError(
      `elapsed_s ${lastFixAt / MS_PER_SECOND} is over two days after the start`,
    );

  const times = range(startsAt, lastFixAt + MS_PER_MINUTE, MS_PER_MINUTE);
  const entries = Array.from(generateSnapshots(course, groups, times), (snapshot) => {
    const { flights, delaySections } = calculateCoursePace(snapshot);
    return {
      elapsedSeconds: snapshot.now / MS_PER_SECOND,
      slowFlights: flights
        .filter(({ pace }) => pace.delayCause === 'own_pace')
        .map(({ flight }) => flight.id),
      delaySections: delaySections.map(({ flightAheadId, flightBehindId }) => ({
        flightAhead: flightAheadId,
        flightBehind: flightBehindId,
      })),
    };
  });
  console.log(JSON.stringify(entries));
});
