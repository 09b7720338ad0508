import { applyFlightInput, getResumeDeadline, MS_PER_HOUR, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { Session } from '../access/sessions.repository.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { ActiveFlightsService } from './activeFlights.service.ts';
import { validateHoleNumber } from './flightPlans.ts';
import { FlightProgressService } from './flightProgress.service.ts';
import type { FlightCommandRequest } from './flights.schemas.ts';
import type { FlightState } from './flightState.ts';
import { createPrimaryDevice } from './primaryDevice.ts';
import { resolveRecordedTime } from './recordedTime.ts';

const MAX_EARLY_START_MS = 6 * MS_PER_HOUR;

function rejectDraftFlight({ id, isDraft }: FlightState): void {
  if (isDraft) throw new ApiError('flight_not_live', `The event of flight ${id} has status draft`);
}

@Injectable()
export class FlightCommandsService {
  constructor(
    private readonly database: Database,
    private readonly progress: FlightProgressService,
    private readonly activeFlights: ActiveFlightsService,
  ) {}

  /** `playerId` is the sender's user id when the sender plays in the flight. */
  async executeCommand(
    flightId: string,
    request: FlightCommandRequest,
    playerId?: string,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      if (request.type === 'resume' && playerId)
        await this.activeFlights.requireNoOtherFlight(playerId, flightId);

      await this.progress.changeFlight(flightId, (state, context) => {
        rejectDraftFlight(state);
        const now = Date.now();
        const command = { ...request, at: resolveRecordedTime(request.at ?? now, now) };
        if (command.type === 'set_hole') validateHoleNumber(context, command.holeNumber);
        const deadline = getResumeDeadline(state.plan.teeTime, context.utcOffsetMinutes);
        if (command.type === 'resume' && command.at >= deadline)
          throw new ApiError(
            'flight_ended',
            `at ${command.at} is past the resume deadline ${deadline}`,
          );
        return { progress: applyFlightInput(state.progress, command, context) };
      });
    });
  }

  async correctStartTime(flightId: string, startedAt: Timestamp): Promise<void> {
    await this.progress.changeFlight(flightId, (state, context) => {
      rejectDraftFlight(state);
      const { plan, progress } = state;
      const latest = progress.holeLogs[0]?.leftAt ?? Date.now();
      const earliest = Math.min(plan.teeTime, latest) - MAX_EARLY_START_MS;
      if (startedAt < earliest || startedAt > latest) {
        const message = `startedAt ${startedAt} is outside the range ${earliest} to ${latest}`;
        throw new ApiError('invalid_start_time', message, { earliest, latest });
      }
      return {
        progress: applyFlightInput(progress, { type: 'correct_start_time', startedAt }, context),
      };
    });
  }

  async claimPrimaryDevice(flightId: string, session: Session): Promise<void> {
    await this.progress.changeFlight(flightId, () => ({
      primaryDevice: createPrimaryDevice(session, Date.now()),
      isPositionUnavailable: false,
    }));
  }
}
