import { randomUUID } from 'node:crypto';

import {
  applyScoreEdit,
  type CardHole,
  createScoreEntry,
  FORMAT_RULES,
  type Timestamp,
} from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';

import { EventEditor } from '#server/events/eventEditor';
import type { CreateEventRequest, EventSettings } from '#server/events/events.schemas';
import { EventsService } from '#server/events/events.service';
import { EventFlightsRepository } from '#server/events/flights/eventFlights.repository';
import { EventFlightsService } from '#server/events/flights/eventFlights.service';
import { ParticipantsService } from '#server/events/participants/participants.service';
import { ScoreEntriesRepository } from '#server/rounds/scores/scoreEntries.repository';

import { holdsCard } from '#server/rounds/scores/scoreRules';
import { drawScore, type SimulatedPlayer } from '../simulation/players.ts';
import { createRandomSource } from '../simulation/random.ts';
import type { SeededClub } from './clubs.ts';

/** A flight that starts on hole 1. */
export interface ScoredFlight {
  teeTime: Timestamp;
  players: (SimulatedPlayer & { id: string; email: string | null; team?: string })[];
  scoredHoles: { hole: CardHole; leftAt: Timestamp }[];
}

type EventValues = Pick<CreateEventRequest, 'name' | 'date' | 'format'> & Partial<EventSettings>;

/** The random key holds no time, so that a player's card is the same whenever the seed runs. */
async function seedScores(
  app: INestApplicationContext,
  eventName: string,
  flight: ScoredFlight,
): Promise<void> {
  const rounds = await app
    .get(EventFlightsRepository)
    .listRounds(flight.players.map(({ id }) => id));
  await app.get(ScoreEntriesRepository).upsertEntries(
    rounds
      .filter(({ id, cardRoundId }) => holdsCard({ roundId: id, cardRoundId }))
      .flatMap((round) => {
        // A team that plays its best shot scores like a scratch golfer.
        const handicap = round.cardRoundId === null ? (round.handicap ?? 0) : 0;
        const random = createRandomSource('scores', eventName, round.guestName ?? '');
        return flight.scoredHoles.map(({ hole, leftAt }) => ({
          roundId: round.id,
          ...applyScoreEdit(createScoreEntry(hole.number), {
            ...drawScore(hole.par, handicap, random),
            editedAt: leftAt,
          }),
        }));
      }),
  );
}

/** Creates a live event, ranked net, and returns its id. */
export async function seedScoredEvent(
  app: INestApplicationContext,
  { course, organiserId }: Pick<SeededClub, 'course' | 'organiserId'>,
  values: EventValues,
  flights: ScoredFlight[],
): Promise<string> {
  const events = app.get(EventsService);
  const { id: eventId } = await events.createEvent(organiserId, {
    ...values,
    id: randomUUID(),
    courseId: course.id,
    teeSetId: course.teeSets[0]?.id ?? null,
    rankingBasis: 'net',
    handicapAllowancePercent: FORMAT_RULES[values.format].defaultAllowancePercent,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: true,
  });
  await app.get(EventEditor).editEvent(eventId, async (context) => {
    const players = flights.flatMap((flight) => flight.players);
    await app.get(ParticipantsService).upsertParticipants(
      context,
      players.map((player) => ({ ...player, teeSetId: null })),
    );
    await app.get(EventFlightsService).replaceFlights(
      context,
      flights.map((flight) => ({ ...flight, startHole: 1, shotgunLabel: null })),
    );
  });
  await events.setStatus(eventId, { status: 'live' });
  for (const flight of flights) await seedScores(app, values.name, flight);
  return eventId;
}
