import { type CourseDraft, MS_PER_SECOND, type Timestamp } from '@fairpace/domain';
import { sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { StartupError } from '#server/config/serverConfig';

import type { RecordedGroup } from './daySnapshots.ts';
import { detectHoles } from './detectHoles.ts';
import { readCsvFile, toTrackPoints, trackRowSchema } from './inputFiles.ts';

const sheetRowSchema = z.object({ flight: z.string().trim().min(1), tee_time_s: z.number() });
type SheetRow = z.infer<typeof sheetRowSchema>;

const tracksRowSchema = trackRowSchema.extend({ ...sheetRowSchema.shape, elapsed_s: z.number() });

function getTeeTime(flight: string, rows: readonly SheetRow[]): Timestamp {
  const [seconds = 0, ...otherSeconds] = uniq(rows.map((row) => row.tee_time_s));
  if (otherSeconds.length > 0) {
    throw new StartupError(
      `Flight "${flight}" has more than one tee_time_s: ${[seconds, ...otherSeconds].join(', ')}`,
    );
  }
  return Math.round(seconds * MS_PER_SECOND);
}

/** The groups of both files by tee time, with their holes detected. Second 0 is timestamp 0. */
export async function readRecordedDay(
  course: CourseDraft,
  tracksFile: string,
  teeSheetFile: string | undefined,
): Promise<{ groups: RecordedGroup[]; lastFixAt: Timestamp }> {
  const trackRows = await readCsvFile(tracksFile, tracksRowSchema);
  const sheetRows = teeSheetFile ? await readCsvFile(teeSheetFile, sheetRowSchema) : [];

  const groups = uniq([...sheetRows, ...trackRows].map((row) => row.flight)).map((id) => {
    const rows = trackRows.filter((row) => row.flight === id);
    const bookings = sheetRows.filter((row) => row.flight === id);
    const teeTime = getTeeTime(id, rows.length > 0 ? rows : bookings);
    const track = toTrackPoints(rows).map((point) => ({
      ...point,
      elapsedSeconds: point.elapsedSeconds - teeTime / MS_PER_SECOND,
    }));
    const steps = detectHoles(course, track, teeTime);
    return { id, teeTime, startHole: 1, isOnTeeSheet: bookings.length > 0, steps };
  });
  const lastSeconds = trackRows.reduce((latest, row) => Math.max(latest, row.elapsed_s), 0);
  return { groups: sortBy(groups, ['teeTime']), lastFixAt: lastSeconds * MS_PER_SECOND };
}
