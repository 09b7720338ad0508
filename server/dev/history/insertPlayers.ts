import { randomUUID } from 'node:crypto';

import { applyScoreEdit, createScoreEntry, type ScoreChanges } from '@fairpace/domain';
import { inArray } from 'drizzle-orm';
import { range, zip } from 'es-toolkit';

import type { PublishedCourse } from '#server/courses/courses.schemas';
import type { DrizzleClient } from '#server/database/database';
import { rounds, scoreEntries } from '#server/database/schema/index';
import { buildRoundValues } from '#server/flights/cards/roundValues';

import { drawPlayer, drawScore } from '../simulation/players.ts';
import { createRandomSource, drawItem, type RandomSource } from '../simulation/random.ts';
import { insertRows } from './insertRows.ts';
import type { HistoryFlight } from './simulatePastDay.ts';

/** Each value is equally likely. A golfer with an account makes at most a four-ball. */
const GUEST_COUNTS = [2, 3, 3];
/** A golfer plays this much below their handicap from the fairway, and above it from the rough. */
const FAIRWAY_HANDICAP_SHIFT = 6;

function buildRound(
  course: PublishedCourse,
  flight: HistoryFlight,
  handicap: number,
): typeof rounds.$inferInsert & { id: string } {
  const plan = { startHole: 1, holeCount: course.holeCount };
  return {
    ...buildRoundValues(course, plan, { handicap, teeSetId: course.teeSets[0]?.id ?? null }),
    id: randomUUID(),
    flightId: flight.id,
    joinedAt: flight.teeTime,
  };
}

function drawGolferScore(par: number, handicap: number, random: RandomSource): ScoreChanges {
  const score = drawScore(par, handicap, random);
  if (score.fairway === 'na') return score;
  const shift = score.fairway === 'hit' ? -FAIRWAY_HANDICAP_SHIFT : FAIRWAY_HANDICAP_SHIFT;
  return { ...drawScore(par, handicap + shift, random), fairway: score.fairway };
}

/** The random key holds no time, so that the golfer's cards are the same whenever the seed runs. */
function drawCard(
  flight: HistoryFlight,
  flightIndex: number,
  round: typeof rounds.$inferSelect,
): (typeof scoreEntries.$inferInsert)[] {
  const random = createRandomSource('card', flightIndex, round.guestName ?? '');
  return zip(round.holes, flight.holeLogs).map(([hole, holeLog]) => ({
    roundId: round.id,
    ...applyScoreEdit(createScoreEntry(hole.number), {
      ...drawGolferScore(hole.par, round.handicap ?? 0, random),
      penalties: 0,
      editedAt: holeLog.leftAt ?? holeLog.enteredAt,
    }),
  }));
}

/** Names the players of each flight. */
export async function insertGuests(
  client: DrizzleClient,
  course: PublishedCourse,
  history: HistoryFlight[],
): Promise<void> {
  const roundRows = history.flatMap((flight) => {
    const random = createRandomSource('guests', flight.teeTime);
    return range(drawItem(GUEST_COUNTS, random)).map(() => {
      const { name, handicap } = drawPlayer(random);
      return { ...buildRound(course, flight, handicap), guestName: name };
    });
  });
  await insertRows(client, rounds, roundRows);
}

/** Adds the golfer to each flight, and fills in the card for all of its players. */
export async function insertGolferRounds(
  client: DrizzleClient,
  course: PublishedCourse,
  golfer: { id: string; handicap: number | null },
  history: HistoryFlight[],
): Promise<void> {
  const golferRounds = history.map((flight) => ({
    ...buildRound(course, flight, golfer.handicap ?? 0),
    userId: golfer.id,
  }));
  await insertRows(client, rounds, golferRounds);

  const flightIds = history.map((flight) => flight.id);
  const players = await client.select().from(rounds).where(inArray(rounds.flightId, flightIds));
  const entries = history.flatMap((flight, flightIndex) =>
    players
      .filter((round) => round.flightId === flight.id)
      .flatMap((round) => drawCard(flight, flightIndex, round)),
  );
  await insertRows(client, scoreEntries, entries);
}
