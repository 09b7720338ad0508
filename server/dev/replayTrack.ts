import { parseArgs } from 'node:util';

import { FIX_INTERVAL_MS, getFixBucket, MS_PER_SECOND } from '@fairpace/domain';
import { attempt } from 'es-toolkit';

import { runCommand } from '#server/commands/runCommand';
import { StartupError } from '#server/config/serverConfig';

import { ApiClient } from './apiClient.ts';
import { detectHoles } from './replay/detectHoles.ts';
import { readCourseFile, readTrackFile } from './replay/inputFiles.ts';
import { uploadTrack } from './replay/uploadTrack.ts';

const USAGE =
  'Usage: npm run -s track:replay -- COURSE_FILE TRACK_FILE [--course NAME] [--api URL]';

await runCommand(async () => {
  const [, args] = attempt(() =>
    parseArgs({
      allowPositionals: true,
      options: { course: { type: 'string' }, api: { type: 'string' } },
    }),
  );
  const [courseFile, trackFile, ...extraArguments] = args?.positionals ?? [];
  if (!args || !courseFile || !trackFile || extraArguments.length > 0)
    throw new StartupError(USAGE);
  const course = await readCourseFile(courseFile, args.values.course);
  const track = await readTrackFile(trackFile);

  // The tee time starts a throttle interval, so that every run selects the same fixes.
  const durationMs = (track.at(-1)?.elapsedSeconds ?? 0) * MS_PER_SECOND;
  const teeTime = getFixBucket(Date.now() - durationMs) * FIX_INTERVAL_MS;
  const steps = detectHoles(course, track, teeTime);

  const apiUrl = args.values.api;
  const progress = apiUrl
    ? await uploadTrack(new ApiClient(apiUrl), course, steps, teeTime).catch((error: Error) => {
        throw new StartupError(`Replay through --api ${apiUrl} failed: ${error.message}`);
      })
    : steps.at(-1)?.progress;

  const holeLogs = (progress?.holeLogs ?? []).map(({ holeNumber, enteredAt }) => ({
    holeNumber,
    enteredAtSeconds: (enteredAt - teeTime) / MS_PER_SECOND,
  }));
  console.log(JSON.stringify(holeLogs));
});
