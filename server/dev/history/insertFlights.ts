import { createFlightProgress, MS_PER_MINUTE } from '@fairpace/domain';
import { inArray } from 'drizzle-orm';
import { uniq, zip } from 'es-toolkit';

import { generateCode } from '#server/access/tokens';
import type { PublishedCourse } from '#server/courses/courses.schemas';
import type { DrizzleClient } from '#server/database/database';
import {
  bookings,
  flights,
  holeLogs,
  interventions,
  messages,
} from '#server/database/schema/index';
import { createSkipContent } from '#server/messages/skipRequests.service';

import { insertRows } from './insertRows.ts';
import type { HistoryFlight } from './simulatePastDay.ts';

const TRACKED_STATE = { status: 'finished', placement: 'gps' } as const;
/** A booking that nobody marks times out at the end of its day. */
const UNTRACKED_STATE = { status: 'abandoned', placement: 'none' } as const;

const GAP_MESSAGE = {
  body: 'Please close the gap',
  template: 'close_gap',
  skipHoleNumber: null,
  skipAnswer: null,
};

async function generateUnusedCodes(client: DrizzleClient, count: number): Promise<string[]> {
  const codes = uniq(Array.from({ length: count }, () => generateCode()));
  const usedCount = await client.$count(flights, inArray(flights.code, codes));
  return codes.length === count && usedCount === 0 ? codes : generateUnusedCodes(client, count);
}

/** Stores finished flights with their hole logs. */
export async function insertFlights(
  client: DrizzleClient,
  course: PublishedCourse,
  history: HistoryFlight[],
): Promise<void> {
  const codes = await generateUnusedCodes(client, history.length);
  const flightRows = zip(history, codes).map(([flight, code]) => ({
    ...flight,
    code,
    courseId: course.id,
    shotgunLabel: flight.shotgunLabel,
    holeCount: course.holeCount,
    ...(flight.holeLogs.length > 0 ? TRACKED_STATE : UNTRACKED_STATE),
    startedAt: flight.holeLogs.at(0)?.enteredAt,
    finishedAt: flight.holeLogs.at(-1)?.leftAt,
    detector: createFlightProgress().detector,
  }));
  const logRows = history.flatMap((flight) =>
    flight.holeLogs.map((holeLog, sequenceIndex) => ({
      ...holeLog,
      holeId: course.holes[holeLog.holeNumber - 1]?.id ?? holeLog.holeId,
      // They are not measured from fixes, so they must not become the course's norms.
      stageTimes: null,
      flightId: flight.id,
      sequenceIndex,
    })),
  );
  await insertRows(client, flights, flightRows);
  await insertRows(
    client,
    bookings,
    history.map(({ id }) => ({ flightId: id })),
  );
  await insertRows(client, holeLogs, logRows);
}

/** Stores the interventions and their messages. Skip requests are declined, so no hole changes. */
export async function insertInterventions(
  client: DrizzleClient,
  course: PublishedCourse,
  staffId: string,
  history: HistoryFlight[],
): Promise<void> {
  const interventionRows = history.flatMap((flight) =>
    flight.interventions.map((intervention) => ({ ...intervention, flightId: flight.id, staffId })),
  );
  const messageRows = interventionRows
    .filter(({ type }) => type !== 'dispatched')
    .map(({ flightId, type, holeNumber, at }) => ({
      ...(type === 'skip'
        ? { ...createSkipContent(course, holeNumber), skipAnswer: 'declined' as const }
        : GAP_MESSAGE),
      flightId,
      fromUserId: staffId,
      senderRole: 'marshal' as const,
      sentAt: at,
      ackAt: at + MS_PER_MINUTE,
    }));
  await insertRows(client, interventions, interventionRows);
  await insertRows(client, messages, messageRows);
}
