import { createFlightProgress } from '@fairpace/domain';
import { omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { Course, CourseSetup, Flight, Message, Scorecard } from '@/api/generated';

// Each parameter has today's type, but lacks the fields that its function assigns.

/** Revision 0 makes the phone download the course again, which replaces these stand-in ids. */
function migrateCourse(course: Course): Course {
  const holes = course.holes.map((hole) => ({
    ...hole,
    id: String(hole.number),
    label: String(hole.number),
  }));
  return { ...course, holes, nines: [], conditions: [], revision: 0 };
}

function migrateFlight(flight: Flight): Flight {
  const { plan, players, progress } = flight;
  const holeLogs = progress.holeLogs.map((log) => ({ ...log, holeId: String(log.holeNumber) }));
  return {
    ...flight,
    plan: { ...plan, groupSize: players.length, usesCarts: false, closedHoleNumbers: [] },
    progress: {
      ...progress,
      holeLogs,
      placement: progress.lastFix ? 'gps' : 'none',
      detector: { ...createFlightProgress().detector, ...progress.detector },
    },
    lastCommand: null,
    removalReason: null,
  };
}

/** The event's rules arrive with the next download of the card. */
function migrateScorecard(scorecard: Scorecard): Scorecard {
  const players = scorecard.players.map((card) => ({
    ...card,
    entries: card.entries.map((entry) => ({ ...entry, contestMeters: null })),
    courseHandicap: null,
    status: 'active' as const,
    hasLeft: false,
    teamNumber: null,
    teammateRoundIds: [],
    division: null,
    confirmedAt: null,
  }));
  return { ...scorecard, players, event: null };
}

function migrateMessages(messages: Message[]): Message[] {
  return messages.map((message) => ({ ...message, senderName: null }));
}

function migrateQueuedOperation(entry: { type: string; rejection?: { code?: string } }): object {
  if (/^(tee_off|set_hole|finish|resume)$/.test(entry.type))
    return { ...entry, commandId: randomUUID() };
  // Version 1 gave up on a score or a message after three server faults.
  const isRequeued =
    entry.rejection?.code === 'internal_error' && /^(score|reply|acknowledge)/.test(entry.type);
  return isRequeued ? omit(entry, ['rejection']) : entry;
}

function migrateStoredCourse(stored: { setup: CourseSetup }): object {
  return { ...stored, setup: { ...stored.setup, holeIds: [] } };
}

const MIGRATIONS: [keyPattern: RegExp, migrate: (state: never) => unknown][] = [
  [/:round:course$/, migrateCourse],
  [/:round:flight$/, migrateFlight],
  [/:round:messages$/, migrateMessages],
  [/:round:scorecard$/, migrateScorecard],
  [/:outbox:\d+$/, migrateQueuedOperation],
  [/:course-setup:/, migrateStoredCourse],
];

/** Converts the value that release 1.1.1 or an earlier one stored under `key`. */
export function migrateVersion1(key: string, state: unknown): unknown {
  const migrate = MIGRATIONS.find(([keyPattern]) => keyPattern.test(key))?.[1];
  // The key determines the type of its value.
  return migrate ? migrate(state as never) : state;
}
