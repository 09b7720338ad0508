import {
  FIX_INTERVAL_MS,
  type PlayingHole,
  MAX_FIXES_PER_REQUEST,
  MS_PER_MINUTE,
  type Timestamp,
} from '@fairpace/domain';
import { chunk } from 'es-toolkit';

import type { FixBatch, FixBatchResult } from '#server/fixes/fixes.schemas';
import type { FlightCommandRequest } from '#server/flights/schemas/commands.schemas';
import type { Flight } from '#server/flights/schemas/flights.schemas';
import type { PlayerCard } from '#server/rounds/scores/scores.schemas';

import type { ApiClient } from '../apiClient.ts';
import { drawScore } from '../simulation/players.ts';
import { createRandomSource } from '../simulation/random.ts';
import { answerMessage, reportLongWait } from './replies.ts';
import type { PlannedFlight } from './teeSheet.ts';
import { listFixes } from './track.ts';

/** The server finishes a flight only after some fixes away from its last green. */
const TRACKING_AFTER_FINISH_MS = 2 * MS_PER_MINUTE;
const DEFAULT_HANDICAP = 18;

/** Spreads the scores of the first run over several calls, so that positions keep updating. */
const MAX_SCORED_HOLES_PER_CALL = 3;

/** The one phone of a flight. Each call sends what has happened since the previous one. */
export class SimulatedPhone {
  private trackedUntil: Timestamp;
  private scoredHoleCount: number | undefined;
  private version: number;

  constructor(
    private readonly api: ApiClient,
    private readonly plan: PlannedFlight<PlayingHole>,
    private readonly flight: Flight,
  ) {
    const { lastFix, holeLogs } = flight.progress;
    this.trackedUntil = lastFix?.at ?? holeLogs.at(-1)?.enteredAt ?? plan.teeTime - FIX_INTERVAL_MS;
    this.version = flight.version;
  }

  async sendProgress(now: Timestamp): Promise<void> {
    const until = Math.min(now, this.plan.finishedAt + TRACKING_AFTER_FINISH_MS);
    if (until <= this.trackedUntil) return;

    if (this.plan.hasPosition) {
      const fixes = listFixes(this.plan, this.flight.plan.teeSetId, this.trackedUntil, until);
      for (const batch of chunk(fixes, MAX_FIXES_PER_REQUEST))
        await this.uploadBatch({ fixes: batch }, now);
    } else {
      await this.sendHoleChanges(until);
      await this.uploadBatch({ fixes: [], hasPosition: false }, now);
    }
    this.trackedUntil = until;
  }

  async sendScores(now: Timestamp): Promise<void> {
    this.scoredHoleCount ??= await this.countScoredHoles();
    const unscoredHoles = this.plan.playedHoles
      .slice(this.scoredHoleCount, this.scoredHoleCount + MAX_SCORED_HOLES_PER_CALL)
      .filter(({ leftAt }) => leftAt <= now);
    for (const playedHole of unscoredHoles) {
      const { hole, leftAt } = playedHole;
      for (const { roundId, handicap } of this.flight.players) {
        const random = createRandomSource('score', roundId, hole.number);
        await this.api.sendRequest('PUT', `/rounds/${roundId}/scores/${hole.number}`, {
          ...drawScore(hole.par, handicap ?? DEFAULT_HANDICAP, random),
          editedAt: leftAt,
        });
      }
      await reportLongWait(this.api, this.flight.id, playedHole);
      this.scoredHoleCount += 1;
    }
  }

  /** Reads the card of the last player, whose score is sent last on each hole. */
  private async countScoredHoles(): Promise<number> {
    const path = `/rounds/${this.flight.players.at(-1)?.roundId}/scores`;
    const { entries } = await this.api.sendRequest<PlayerCard>('GET', path);
    return entries.length;
  }

  private async uploadBatch(batch: Omit<FixBatch, 'flightId'>, now: Timestamp): Promise<void> {
    const { version, messages } = await this.api.sendRequest<FixBatchResult>('POST', '/fixes', {
      ...batch,
      flightId: this.flight.id,
      version: this.version,
    });
    this.version = version;
    for (const message of messages) await answerMessage(this.api, message, now);
  }

  private async sendHoleChanges(until: Timestamp): Promise<void> {
    const { teeTime, playedHoles, finishedAt } = this.plan;
    const holeChanges = playedHoles.slice(1).map(({ hole, enteredAt }) => ({
      type: 'set_hole' as const,
      at: enteredAt,
      holeNumber: hole.number,
    }));
    const commands: (FlightCommandRequest & { at: Timestamp })[] = [
      { type: 'tee_off', at: teeTime },
      ...holeChanges,
      { type: 'finish', at: finishedAt },
    ];
    for (const command of commands.filter(({ at }) => at > this.trackedUntil && at <= until))
      await this.api.sendRequest('POST', `/flights/${this.flight.id}/commands`, command);
  }
}
